import { describe, expect, it } from 'vitest';
import { DAY, MINUTE, SECOND } from '../core/index.ts';
import {
  canJoin,
  canReschedule,
  cancellation,
  givenMs,
  HEARTBEAT_MS,
  isPresent,
  lessonPrice,
  logAttendance,
  settlement,
  type AttendanceEntry,
  type AttendanceEvent,
  type OutcomeReason,
  type Seat,
} from './index.ts';

const START = Date.parse('2027-03-01T10:00:00Z');
const lesson = { startAt: new Date(START), durationMin: 30, reason: null };
const at = (minute: number): number => START + minute * MINUTE;

type Timed = [at: number, event: AttendanceEvent];

/** A seat joins, sends its heartbeats, and then leaves, ends the lesson, or just goes silent. */
function stay(
  seat: Seat,
  from: number,
  to: number,
  exit: 'leave' | 'end' | 'heartbeat' = 'leave',
): Timed[] {
  const events: Timed[] = [[at(from), { kind: 'join', seat }]];
  for (let time = at(from) + HEARTBEAT_MS; time < at(to); time += HEARTBEAT_MS) {
    events.push([time, { kind: 'heartbeat', seat }]);
  }
  return [...events, [at(to), { kind: exit, seat }]];
}

function hears(seat: Seat, from: number, to: number): Timed[] {
  return [[at(to) - 1, { kind: 'heartbeat', seat, voice: [{ from: at(from), to: at(to) }] }]];
}

function logOf(...events: Timed[][]): AttendanceEntry[] {
  return events
    .flat()
    .sort(([a], [b]) => a - b)
    .reduce<AttendanceEntry[]>((log, [time, event]) => logAttendance(log, event, time), []);
}

function outcome(
  log: AttendanceEntry[],
  now = at(30),
  serverWasDown = false,
): OutcomeReason | null {
  return settlement(lesson, { log, serverWasDown }, now);
}

const givenMin = (log: AttendanceEntry[]): number => Math.round(givenMs(lesson, log) / MINUTE);

describe('prices and times', () => {
  it('charges one and a half times for 45 minutes, rounded up', () => {
    expect([lessonPrice(41, 30), lessonPrice(41, 45), lessonPrice(40, 45)]).toEqual([41, 62, 60]);
  });

  it('takes joins from 5 minutes before the start until the end', () => {
    const times = [at(-5) - 1, at(-5), at(30) - 1, at(30)];
    expect(times.map((now) => canJoin(lesson, now))).toEqual([false, true, true, false]);
  });

  it('keeps the room after a no-show, but not after a cancellation', () => {
    expect(canJoin({ ...lesson, reason: 'provider_absent' }, at(12))).toBe(true);
    expect(canJoin({ ...lesson, reason: 'provider_cancelled' }, at(12))).toBe(false);
  });

  it('lets a rider reschedule until 24 hours before', () => {
    expect(canReschedule(lesson, START - DAY)).toBe(true);
    expect(canReschedule(lesson, START - DAY + 1)).toBe(false);
  });
});

describe('cancelling', () => {
  it.each([
    ['rider', START - DAY, 'rider_cancelled'],
    ['rider', START - DAY + 1, 'rider_cancelled_late'],
    ['rider', START - 1, 'rider_cancelled_late'],
    ['rider', START, null],
    ['provider', at(20), 'provider_cancelled'],
  ] as const)('by the %s at %d is %s', (by, now, reason) => {
    expect(cancellation(lesson, by, now)).toBe(reason);
  });

  it('is over once the lesson has settled', () => {
    expect(cancellation({ ...lesson, reason: 'given' }, 'provider', at(20))).toBeNull();
  });
});

describe('settling', () => {
  it('waits for the end after an outage, since the two may still connect', () => {
    expect(outcome([], at(10), true)).toBeNull();
    expect(outcome(logOf(stay('coach', 0, 30)), at(30), true)).toBe('server_down');
  });

  it('ignores an outage once the two have connected', () => {
    const log = logOf(stay('coach', 4, 30), stay('camera', 4, 30), hears('camera', 4, 30));
    expect(outcome(log, at(30), true)).toBe('given');
  });

  it('calls a no-show at 10 minutes and not before', () => {
    expect(outcome([], at(10) - 1)).toBeNull();
    expect(outcome([], at(10))).toBe('provider_absent');
    expect(outcome(logOf(stay('camera', 0, 30), stay('coach', 10.01, 30)))).toBe('provider_absent');
    expect(outcome(logOf(stay('camera', 0, 11), stay('coach', 10, 11)), at(11))).toBeNull();
  });

  it('pays for an absent rider only if the provider is there waiting', () => {
    expect(outcome(logOf(stay('coach', 9, 11)))).toBe('rider_absent');
    expect(outcome(logOf(stay('coach', 0, 9.9)))).toBe('rider_absent_provider_left');
    expect(outcome(logOf(stay('coach', 0, 9, 'heartbeat')))).toBe('rider_absent_provider_left');
  });

  it('completes at exactly half the booked time', () => {
    const lessonOf = (minutes: number): AttendanceEntry[] =>
      logOf(stay('coach', 0, 16), stay('camera', 0, 30), [
        [at(16), { kind: 'heartbeat', seat: 'camera', voice: [{ from: START, to: at(minutes) }] }],
      ]);
    expect(outcome(lessonOf(15))).toBe('given');
    expect(outcome(lessonOf(14.99))).toBe('too_little_given');
  });

  it('settles early only once both have ended, and a rejoin takes an end back', () => {
    const call = [stay('coach', 0, 20, 'end'), hears('camera', 0, 20)];
    expect(outcome(logOf(...call, stay('camera', 0, 20)), at(21))).toBeNull();
    expect(outcome(logOf(...call, stay('camera', 0, 20, 'end')), at(21))).toBe('given');
    const back = logOf(...call, stay('camera', 0, 5, 'end'), stay('camera', 6, 21));
    expect(outcome(back, at(21))).toBeNull();
  });
});

describe('given time', () => {
  it('adds the time that the provider waited alone, from the start', () => {
    const log = logOf(stay('coach', -5, 16), stay('camera', 9, 16), hears('camera', 9, 16));
    expect(givenMin(log)).toBe(16);
  });

  it('counts no waiting when the two met and voice never arrived', () => {
    expect(givenMin(logOf(stay('coach', 0, 30), stay('camera', 2, 4)))).toBe(0);
  });

  it('counts waiting when the rider left before the provider came', () => {
    expect(givenMin(logOf(stay('camera', -5, -3), stay('coach', 0, 20)))).toBe(20);
  });

  it('counts voice once when both of the rider’s phones hear it', () => {
    const seats = [stay('coach', 0, 12), stay('camera', 0, 12), stay('pocket', 0, 12)];
    expect(givenMin(logOf(...seats, hears('camera', 0, 8), hears('pocket', 4, 12)))).toBe(12);
  });

  it('takes no word of the provider’s for what the rider heard', () => {
    const log = logOf(stay('coach', 0, 30), stay('camera', 0, 30), hears('coach', 0, 30));
    expect(givenMin(log)).toBe(0);
  });

  it('counts the rest when the rider ends while voice is working', () => {
    const call = [stay('coach', 0, 6), hears('camera', 0, 5)];
    expect(givenMin(logOf(...call, stay('camera', 0, 5, 'end')))).toBe(30);
    expect(givenMin(logOf(...call, stay('camera', 0, 6, 'end')))).toBe(5);
  });

  it('does not count the rest when the provider ended first', () => {
    const log = logOf(
      stay('coach', 0, 5, 'end'),
      hears('camera', 0, 5),
      stay('camera', 0, 5.02, 'end'),
    );
    expect(givenMin(log)).toBe(5);
  });

  it('counts voice that a phone reports after its socket comes back', () => {
    const sockets = [stay('coach', 0, 1), stay('camera', 0, 1), stay('camera', 25, 26)];
    expect(givenMin(logOf(...sockets, hears('camera', 0, 26)))).toBe(26);
  });
});

describe('the log', () => {
  it('holds one line for a long stay', () => {
    expect(logOf(stay('coach', 0, 30))).toEqual([
      { kind: 'present', seat: 'coach', from: START, to: at(30), open: false },
    ]);
  });

  it('takes no voice from before both came or from the future', () => {
    const log = logAttendance(
      logOf(stay('coach', 0, 3), stay('camera', 2, 3)),
      { kind: 'heartbeat', seat: 'camera', voice: [{ from: at(-60), to: at(60) }] },
      at(3),
    );
    expect(log.filter((entry) => entry.kind === 'voice')).toMatchObject([
      { from: at(2), to: at(3) },
    ]);
  });

  it('treats a silent seat as gone after 30 seconds', () => {
    const log = logOf(stay('coach', 0, 1, 'heartbeat'));
    expect(isPresent(log, 'provider', at(1) + 30 * SECOND)).toBe(true);
    expect(isPresent(log, 'provider', at(1) + 31 * SECOND)).toBe(false);
  });
});
