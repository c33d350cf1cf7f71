import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../core/index.ts';
import {
  HEARTBEAT_MS,
  isPresent,
  logAttendance,
  nextDeadline,
  settlement,
  tallyOf,
  type AttendanceEvent,
  type AttendanceLog,
  type OutcomeReason,
  type Seat,
  type Span,
} from './index.ts';

const START = Date.parse('2027-03-01T10:00:00Z');
const lesson = { startAt: new Date(START), durationMin: 30 };
const at = (minute: number): number => Math.round(START + minute * MINUTE);
const between = (from: number, to: number): Span => ({ from: at(from), to: at(to) });

type Timed = [at: number, event: AttendanceEvent];
type Exit = 'leave' | 'end' | 'heartbeat';

/** A seat joins, sends its heartbeats, and then leaves, ends the lesson, or just goes silent. */
function stay(seat: Seat, from: number, to: number, exit: Exit = 'leave'): Timed[] {
  const events: Timed[] = [[at(from), { kind: 'join', seat }]];
  for (let time = at(from) + HEARTBEAT_MS; time < at(to); time += HEARTBEAT_MS) {
    events.push([time, { kind: 'heartbeat', seat }]);
  }
  return [...events, [at(to), { kind: exit, seat }]];
}

/** What a seat reports as a stretch of its call finishes. List it before that seat's stay. */
function hears(seat: Seat, from: number, to: number, muted = false): Timed[] {
  return [[at(to), { kind: 'heartbeat', seat, voice: [{ ...between(from, to), muted }] }]];
}

/** Both are in the room and hear each other. The rider goes first. */
function call(from: number, to: number, exit: Exit = 'leave'): Timed[] {
  const seats = ['camera', 'coach'] as const;
  return seats.flatMap((seat) => [...hears(seat, from, to), ...stay(seat, from, to, exit)]);
}

function reports(seat: Seat, minute: number, voice: Span[], endedAt?: number): Timed[] {
  return [[at(minute), { kind: 'report', seat, voice, endedAt }]];
}

function logOf(...events: Timed[][]): AttendanceLog {
  return events
    .flat()
    .sort(([a], [b]) => a - b)
    .reduce<AttendanceLog>((log, [time, event]) => logAttendance(lesson, log, event, time), []);
}

/** The outcome at a moment, given only what had been sent by then. */
function outcome(events: Timed[][], now = at(30), outages: Span[] = []): OutcomeReason | null {
  const log = logOf(events.flat().filter(([time]) => time <= now));
  return settlement(lesson, { log, outages }, now);
}

const tally = (...events: Timed[][]) => tallyOf(lesson, { log: logOf(...events), outages: [] });
const givenMin = (...events: Timed[][]): number => tally(...events).givenMs / MINUTE;

describe('a no-show', () => {
  it('is decided at 10 minutes and not before', () => {
    expect(outcome([], at(10) - 1)).toBeNull();
    expect(outcome([], at(10))).toBe('provider_absent');
    expect(outcome([stay('camera', 0, 30), stay('coach', 10.01, 30)])).toBe('provider_absent');
    expect(outcome([stay('camera', 0, 11), stay('coach', 10, 11)], at(11))).toBeNull();
  });

  it('pays for an absent rider only if the provider is there at 10 minutes', () => {
    const atTen = (coach: Timed[]) => outcome([coach], at(10));
    expect(atTen(stay('coach', 9, 11))).toBe('rider_absent');
    expect(atTen(stay('coach', 0, 9.9))).toBe('rider_absent_provider_left');
    expect(atTen(stay('coach', 0, 9, 'heartbeat'))).toBe('rider_absent_provider_left');
  });

  it('takes a look in before the start for not coming', () => {
    expect(outcome([stay('camera', -4, -3.95), stay('coach', 0, 12)], at(10))).toBe('rider_absent');
    expect(outcome([stay('coach', -4, -0.01), stay('camera', 0, 12)], at(10))).toBe(
      'provider_absent',
    );
  });

  it('is released at the end when both came, missed each other, and the provider was late', () => {
    const events = [stay('camera', 8.83, 8.9), stay('coach', 9.5, 30)];
    expect(outcome(events, at(30) - 1)).toBeNull();
    expect(outcome(events)).toBe('missed');
  });

  it('is captured when the rider leaves a waiting provider before sound connects', () => {
    expect(outcome([stay('coach', 0, 12), stay('camera', 3, 3.1, 'end')])).toBe(
      'missed_provider_waited',
    );
  });

  it.each([
    ['came at 2 minutes', [stay('coach', 2, 10.1)], 'missed_provider_waited'],
    ['came just after that', [stay('coach', 2.01, 30)], 'missed'],
    ['left just before 10 minutes', [stay('coach', 0, 9.99)], 'missed'],
    [
      'lost signal for 2 minutes',
      [stay('coach', 0, 4), stay('coach', 6, 11)],
      'missed_provider_waited',
    ],
    ['went away for longer', [stay('coach', 0, 4), stay('coach', 6.1, 11)], 'missed'],
  ])('after a missed meeting with a provider who %s', (_, coach, reason) => {
    expect(outcome([stay('camera', 0.5, 0.6), ...coach])).toBe(reason);
  });

  it('becomes a cancellation once they have been together for a minute without talking', () => {
    const coach = stay('coach', 0, 30);
    expect(outcome([coach, stay('camera', 3, 3.99)])).toBe('missed_provider_waited');
    expect(outcome([coach, stay('camera', 3, 4)])).toBe('never_talked');
  });
});

describe('a lesson that was held', () => {
  it('completes at exactly half the booked time', () => {
    expect(outcome([call(0, 15)])).toBe('given');
    expect(outcome([call(0, 14.99)])).toBe('too_little_given');
  });

  it('is released when the provider was muted throughout', () => {
    const muted = [hears('camera', 0, 29, true), hears('coach', 0, 29)];
    expect(outcome([...muted, stay('camera', 0, 29, 'end'), stay('coach', 0, 29)])).toBe(
      'never_talked',
    );
  });

  it('is not settled, or made, by a sound check', () => {
    const check = call(-4, -3, 'end');
    expect([-3, 0, 9].map((minute) => outcome([check], at(minute)))).toEqual([null, null, null]);
    expect(outcome([check], at(10))).toBe('provider_absent');
    expect(tally(check)).toMatchObject({ talkedMs: 0, togetherMs: 0, givenMs: 0 });
  });

  it('survives both hanging up to call again', () => {
    const events = [call(0, 1, 'end'), call(1.5, 29)];
    expect(outcome(events, at(1.2))).toBeNull();
    expect(outcome(events)).toBe('given');
    expect(tally(...events)).toMatchObject({ talkedMs: 28.5 * MINUTE, endedEarly: false });
  });

  it('settles early only once both have ended it after talking for half', () => {
    expect(outcome([call(0, 15, 'end')], at(15))).toBe('given');
    expect(outcome([call(0, 14.99, 'end')], at(29))).toBeNull();
    expect(outcome([call(0, 20)], at(29))).toBeNull();
    const back = [call(0, 5, 'end'), hears('camera', 6, 21), stay('camera', 6, 22)];
    expect(outcome([...back, stay('coach', 6, 21, 'end')], at(23))).toBeNull();
  });
});

describe('given time', () => {
  it('adds the time that the provider waited alone, from the start', () => {
    expect(tally(stay('coach', -5, 9), call(9, 16))).toMatchObject({
      ...{ talkedMs: 7 * MINUTE, togetherMs: 7 * MINUTE },
      ...{ waitedMs: 9 * MINUTE, givenMs: 16 * MINUTE },
    });
  });

  it('leaves out the time that the provider was muted', () => {
    const heard = [hears('camera', 0, 4), hears('camera', 4, 24, true), hears('camera', 24, 30)];
    expect(givenMin(...heard, stay('coach', 0, 30), stay('camera', 0, 30))).toBe(10);
  });

  it('counts voice once when both of the rider’s phones hear it', () => {
    const seats = [stay('coach', 0, 12), stay('camera', 0, 12), stay('pocket', 0, 12)];
    expect(givenMin(hears('camera', 0, 8), hears('pocket', 4, 12), ...seats)).toBe(12);
  });

  it('takes no word of the provider’s for what the rider heard', () => {
    expect(givenMin(hears('coach', 0, 30), stay('coach', 0, 30), stay('camera', 0, 30))).toBe(0);
  });

  it('counts the rest when the rider ends while voice is working', () => {
    expect(tally(call(0, 6, 'end'))).toMatchObject({
      ...{ talkedMs: 6 * MINUTE, togetherMs: 6 * MINUTE },
      ...{ endedEarly: true, givenMs: 30 * MINUTE },
    });
  });

  it.each([
    [
      'voice had stopped',
      [hears('camera', 0, 5), stay('camera', 0, 6, 'end'), stay('coach', 0, 6)],
    ],
    [
      'the provider had just muted',
      [
        hears('camera', 0, 5),
        hears('camera', 5, 5.05, true),
        stay('camera', 0, 5.05, 'end'),
        stay('coach', 0, 5.05),
      ],
    ],
    [
      'the provider ended first',
      [hears('camera', 0, 5), stay('coach', 0, 5, 'end'), stay('camera', 0, 5.02, 'end')],
    ],
    ['the rider came back', [call(0, 5, 'end'), stay('camera', 6, 7)]],
    [
      'they talked on through the other phone',
      [
        hears('pocket', 0, 2),
        stay('pocket', 0, 2, 'end'),
        hears('camera', 2, 5),
        stay('camera', 0, 5),
        stay('coach', 0, 5),
      ],
    ],
  ])('does not count the rest when %s', (_, events) => {
    expect(givenMin(...events)).toBe(5);
  });
});

describe('a phone that loses its socket under a working call', () => {
  const coach = [hears('coach', 0, 29), stay('coach', 0, 29, 'end')];
  const cutOff = [hears('camera', 0, 3), stay('camera', 0, 3, 'heartbeat'), ...coach];

  it('holds the outcome back until it reports', () => {
    const events = [...cutOff, reports('camera', 90, [between(3, 29)])];
    expect(outcome(events, at(89))).toBeNull();
    expect(outcome(events, at(90))).toBe('given');
  });

  it('settles on what is known once it has nothing to add, or after 24 hours', () => {
    expect(outcome([...cutOff, reports('camera', 31, [])], at(31))).toBe('too_little_given');
    expect(outcome(cutOff, at(30) + DAY - 1)).toBeNull();
    expect(outcome(cutOff, at(30) + DAY)).toBe('too_little_given');
  });

  it('holds nothing back when its report could change nothing', () => {
    expect(outcome([hears('camera', 0, 16), stay('camera', 0, 16, 'heartbeat'), ...coach])).toBe(
      'given',
    );
    const died = [hears('camera', 0, 3), stay('camera', 0, 3, 'heartbeat')];
    expect(outcome([...died, hears('coach', 0, 3), stay('coach', 0, 5)])).toBe('too_little_given');
  });

  it('is not absent, and the provider is not waiting alone', () => {
    const events = [stay('camera', -4, -3, 'heartbeat'), hears('coach', -4, 10), ...coach];
    expect(outcome(events, at(10))).toBeNull();
    expect(tally(...events).waitedMs).toBe(0);
  });

  it('is no no-show when both lose theirs before the start', () => {
    const events = [call(-4, -3, 'heartbeat'), reports('camera', 32, [between(-3, 31)])];
    expect([10, 30, 32].map((minute) => outcome(events, at(minute)))).toEqual([
      null,
      null,
      'given',
    ]);
    expect(outcome([call(-4, -3, 'heartbeat')], at(35))).toBe('provider_absent');
  });

  it('reports an end that the room never heard, unless its rider has been back', () => {
    const call = [hears('coach', 0, 6), stay('coach', 0, 6), stay('camera', 0, 3, 'heartbeat')];
    const report = reports('camera', 20, [between(0, 6)], at(6));
    expect(givenMin(...call, report)).toBe(30);
    const evening = [...call, reports('camera', 200, [between(0, 6)], at(6))];
    expect([outcome(evening), outcome(evening, at(200))]).toEqual([null, 'given']);
    expect(givenMin(...call, stay('camera', 8, 9), report)).toBe(6);
  });
});

describe('an outage', () => {
  const waiting = [stay('coach', 0, 30)];

  it('releases a lesson only after more than a minute of the first 10, and at the end', () => {
    expect(outcome(waiting, at(10), [between(3, 4)])).toBe('rider_absent');
    expect(outcome(waiting, at(20), [between(-4, 0.9), between(10.5, 15)])).toBe('rider_absent');
    expect(outcome(waiting, at(29), [between(3, 3.5), between(5, 5.51)])).toBeNull();
    expect(outcome(waiting, at(30), [between(3, 3.5), between(5, 5.51)])).toBe('server_down');
  });

  it('is ignored once they have talked', () => {
    expect(outcome([call(4, 30)], at(30), [between(0, 4)])).toBe('given');
  });

  it('makes no no-show of those whom it kept out, who are settled on what they then do', () => {
    const down = [between(0, 12)];
    expect(outcome([call(12, 13)], at(13), down)).toBeNull();
    expect(outcome([call(12, 30)], at(30), down)).toBe('given');
    expect(outcome([call(12, 20)], at(30), down)).toBe('too_little_given');
    const coachWasIn = [stay('coach', 0, 1, 'heartbeat'), call(12, 30)];
    expect(outcome(coachWasIn, at(30), [between(1, 12)])).toBe('given');
  });

  it('does not make a waiting provider absent when it is only a restart', () => {
    const restart = [between(9.4, 10.2)];
    const events = [stay('coach', 0, 9.2, 'heartbeat'), stay('coach', 10.4, 12)];
    expect(outcome(events, at(10.2), restart)).toBeNull();
    expect(nextDeadline(lesson, restart, at(10.2))).toBe(at(11.2));
    expect(outcome(events, at(10.4), restart)).toBe('rider_absent');
    expect(outcome(events.slice(0, 1), at(11.2), restart)).toBe('rider_absent_provider_left');
  });
});

describe('the log', () => {
  it('holds one line for a long stay', () => {
    expect(logOf(stay('coach', 0, 30))).toEqual([
      { kind: 'present', seat: 'coach', from: START, to: at(30), open: false },
    ]);
  });

  it('takes no voice from before both came, from the future, or from after the room closed', () => {
    const voiceBy = (minute: number) =>
      logOf(
        stay('coach', 0, 3),
        stay('camera', 2, 3),
        reports('camera', minute, [between(-60, 600)]),
      ).filter(({ kind }) => kind === 'voice');
    expect(voiceBy(3)).toMatchObject([between(2, 3)]);
    expect(voiceBy(HOUR / MINUTE)).toMatchObject([between(2, 35)]);
  });

  it('takes no report from a seat that was never in the room', () => {
    const stays = [stay('coach', 0, 3), stay('camera', 0, 3)];
    expect(logOf(...stays, reports('pocket', 4, [between(0, 3)], at(3)))).toEqual(logOf(...stays));
  });

  it('is the same however often a report is repeated', () => {
    const events = [call(0, 3, 'heartbeat'), reports('camera', 9, [between(2, 8)], at(8))];
    expect(logOf(...events, reports('camera', 20, [between(2, 8)], at(8)))).toEqual(
      logOf(...events),
    );
  });

  it('lets no report about an earlier stay close the present one', () => {
    const log = logOf(stay('coach', 9, 9.9, 'heartbeat'), reports('coach', 9.95, [], at(5)));
    expect(settlement(lesson, { log, outages: [] }, at(10))).toBe('rider_absent');
  });

  it('treats a silent seat as gone after 30 seconds', () => {
    const log = logOf(stay('coach', 0, 1, 'heartbeat'));
    expect(isPresent(log, 'provider', at(1) + 30 * SECOND)).toBe(true);
    expect(isPresent(log, 'provider', at(1) + 31 * SECOND)).toBe(false);
  });
});
