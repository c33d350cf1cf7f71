import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '../core/index.ts';
import {
  HEARTBEAT_MS,
  isCharged,
  logAttendance,
  nextDeadline,
  outcomeReasonSchema,
  OUTCOMES,
  SEATS,
  settlement,
  type AttendanceEvent,
  type AttendanceLog,
  type HeardSpan,
  type OutcomeReason,
  type Seat,
} from './index.ts';

const SEED = 20_270_301;
const START = Date.parse('2027-03-01T10:00:00Z');
const lesson = { startAt: new Date(START), durationMin: 30 };

/** Time moves a heartbeat at a time, counted from the lesson's start. */
const ticks = (minutes: number): number => (minutes * MINUTE) / HEARTBEAT_MS;
const timeOf = (tick: number): number => START + tick * HEARTBEAT_MS;
const [OPENS, NO_SHOW, HALF, END] = [ticks(-5), ticks(10), ticks(15), ticks(30)];

const ACTIONS = ['join', 'join', 'join', 'leave', 'end', 'mute', 'lose socket'] as const;

const step = fc.record({
  tick: fc.oneof(
    fc.integer({ min: OPENS, max: END - 1 }),
    fc.integer({ min: OPENS, max: NO_SHOW + 1 }),
    fc.constantFrom(-1, 0, 1, ticks(2), NO_SHOW - 1, NO_SHOW, NO_SHOW + 1, HALF),
  ),
  seat: fc.constantFrom<Seat>('coach', 'coach', 'coach', 'camera', 'camera', 'pocket'),
  action: fc.constantFrom(...ACTIONS),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** What really happened, kept apart from the log and from the code that reads it. */
interface Truth {
  talked: number;
  coachAlone: number;
  came: Set<'rider' | 'coach'>;
  coachThereAtNoShow: boolean;
  riderEndedWhileHearing: boolean;
}

/** Plays a lesson through its phones and a server that settles it as the real one does. */
function play(steps: Step[], reportAfterMin: number) {
  const truth: Truth = {
    ...{ talked: 0, coachAlone: 0, came: new Set() },
    ...{ coachThereAtNoShow: false, riderEndedWhileHearing: false },
  };
  const phones = new Map<Seat, { online: boolean; unsent: HeardSpan[] }>();
  let reports: { due: number; event: AttendanceEvent }[] = [];
  let log: AttendanceLog = [];
  let settled: { reason: OutcomeReason; at: number } | undefined;
  let [muted, talking] = [false, false];

  const riderIsIn = (): boolean => phones.has('camera') || phones.has('pocket');
  const inCall = (): boolean => phones.has('coach') && riderIsIn();
  function decide(now: number): void {
    const reason = settled ? null : settlement(lesson, { log, outages: [] }, now);
    if (reason) settled = { reason, at: now };
  }
  function exit(seat: Seat, kind: 'leave' | 'end', now: number): void {
    const phone = phones.get(seat);
    if (!phone) return;
    phones.delete(seat);
    if (kind === 'end' && seat !== 'coach' && talking) truth.riderEndedWhileHearing = true;
    if (phone.online) log = logAttendance(lesson, log, { kind, seat }, now);
    else {
      const endedAt = kind === 'end' ? now : undefined;
      const event = { kind: 'report', seat, voice: phone.unsent, endedAt } as const;
      reports.push({ due: now + reportAfterMin * MINUTE, event });
    }
  }
  /** A phone that gets back into the room has signal, so it sends its waiting report first. */
  function sendReports(now: number, from?: Seat): void {
    const ready = reports.filter(({ due, event }) => due <= now || event.seat === from);
    for (const { event } of ready) log = logAttendance(lesson, log, event, now);
    reports = reports.filter((report) => !ready.includes(report));
  }

  for (let tick = OPENS; tick <= END; tick++) {
    const now = timeOf(tick);
    const note = (): void => {
      if (tick === NO_SHOW && phones.has('coach')) truth.coachThereAtNoShow = true;
      if (tick < 0 || tick > NO_SHOW) return;
      for (const seat of phones.keys()) truth.came.add(seat === 'coach' ? 'coach' : 'rider');
    };
    for (const [seat, phone] of phones) {
      if (!phone.online) continue;
      log = logAttendance(lesson, log, { kind: 'heartbeat', seat, voice: phone.unsent }, now);
      phone.unsent = [];
    }
    note();

    for (const { seat, action } of steps.filter((one) => one.tick === tick)) {
      const phone = phones.get(seat);
      if (action === 'join' && !phone) {
        sendReports(now, seat);
        phones.set(seat, { online: true, unsent: [] });
        log = logAttendance(lesson, log, { kind: 'join', seat }, now);
      } else if (action === 'leave' || action === 'end') exit(seat, action, now);
      else if (action === 'mute' && seat === 'coach') muted = !muted;
      else if (action === 'lose socket' && phone && seat !== 'coach' && talking && inCall()) {
        phone.online = false;
      }
      note();
      // Without its socket, a phone can't call again.
      for (const [other, { online }] of phones) if (!online && !inCall()) exit(other, 'leave', now);
    }
    sendReports(now);
    decide(now);

    if (tick === END) break;
    talking = inCall() && !muted;
    for (const [seat, { unsent }] of inCall() ? phones : []) {
      unsent.push({ from: now, to: timeOf(tick + 1), muted: muted && seat !== 'coach' });
    }
    if (tick >= 0 && talking) truth.talked += 1;
    if (tick >= 0 && phones.has('coach') && !riderIsIn()) truth.coachAlone += 1;
  }

  let now = timeOf(END);
  for (const seat of SEATS) exit(seat, 'leave', now);
  while (!settled && now < Infinity) {
    sendReports(now);
    decide(now);
    now = Math.min(nextDeadline(lesson, [], now), ...reports.map(({ due }) => due));
  }
  return { truth, settled };
}

test('any order of joins, leaves, mutes, ends and lost sockets is settled fairly', () => {
  const reached = new Set<OutcomeReason>();
  const steps = fc.array(step, { maxLength: 16, size: 'max' });
  const fairly = fc.property(steps, fc.constantFrom(0, 3, 600), (order, reportAfterMin) => {
    const { truth, settled } = play(order, reportAfterMin);
    if (!settled) return expect.unreachable('Every lesson settles');
    reached.add(settled.reason);
    const paid = isCharged(settled);

    expect(settled.at, 'Nothing settles before the start').toBeGreaterThanOrEqual(START);
    expect(settled.at, 'nor before the no-show mark').toBeGreaterThanOrEqual(timeOf(NO_SHOW));

    const taught =
      truth.talked > 0 && (truth.talked + truth.coachAlone >= HALF || truth.riderEndedWhileHearing);
    if (!taught && !truth.coachThereAtNoShow) {
      expect(paid, 'No rider pays for a coach who neither taught nor waited').toBe(false);
    }
    if (OUTCOMES[settled.reason].status === 'completed') {
      expect(taught, 'Only a lesson that was taught is completed').toBe(true);
    }

    const cameAfterNoShow = !truth.coachThereAtNoShow && truth.came.size < 2;
    if (truth.talked >= HALF) {
      expect(paid, 'A coach who taught half is paid, unless they came after the no-show').toBe(
        !cameAfterNoShow,
      );
    }
  });
  fc.assert(fairly, { seed: SEED, numRuns: 1000 });

  // The runs above prove little unless they reach every row that attendance alone can decide.
  const rows = outcomeReasonSchema.options.filter(
    (reason) => !OUTCOMES[reason].calledOff && !['server_down', 'taught_late'].includes(reason),
  );
  expect(reached).toEqual(new Set(rows));
}, 120_000);
