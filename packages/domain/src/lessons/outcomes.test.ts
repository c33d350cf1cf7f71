import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '../core/index.ts';
import {
  canJoin,
  cancellation,
  canReschedule,
  canWrapUp,
  completesLate,
  endingCosts,
  lessonPrice,
  talkedMinutes,
  whyPriceStands,
} from './index.ts';

const START = Date.parse('2027-03-01T10:00:00Z');
const lesson = {
  ...{ startAt: new Date(START), durationMin: 30, reason: null, refunded: false, wrapUp: null },
  accessEnded: false,
  ...{ talkedSec: 0, waitedSec: 0, endedEarly: false },
};
const at = (minute: number): number => START + minute * MINUTE;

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

  it('warns that ending costs only in the booked time of an open lesson with working voice', () => {
    const times = [START - 1, START, at(30) - 1, at(30)];
    expect(times.map((now) => endingCosts(lesson, now, true))).toEqual([false, true, true, false]);
    expect(endingCosts(lesson, at(6), false)).toBe(false);
    expect(endingCosts({ ...lesson, reason: 'provider_absent' }, at(12), true)).toBe(false);
  });
});

describe('cancelling', () => {
  it.each([
    ['rider', START - DAY, 'rider_cancelled'],
    ['rider', START - DAY + 1, 'rider_cancelled_late'],
    ['rider', START - 1, 'rider_cancelled_late'],
    ['rider', START, null],
    ['provider', at(30) - 1, 'provider_cancelled'],
    ['provider', at(30), null],
  ] as const)('by the %s at %d is %s', (by, now, reason) => {
    expect(cancellation(lesson, by, now)).toBe(reason);
  });

  it('is over once the lesson has settled, or the provider has taught', () => {
    expect(cancellation({ ...lesson, reason: 'given' }, 'provider', at(20))).toBeNull();
    expect(cancellation({ ...lesson, talkedSec: 1 }, 'provider', at(20))).toBeNull();
  });
});

describe('talking after a no-show', () => {
  it.each([
    ['rider_absent', 299, false, false],
    ['rider_absent', 300, true, true],
    ['rider_absent_provider_left', 300, true, false],
    ['provider_absent', 300, true, false],
  ] as const)('%s with %d s: wrap-up %s, completed %s', (reason, talkedSec, wrapUp, completed) => {
    const late = { ...lesson, reason, talkedSec };
    expect([canWrapUp(late, at(25)), completesLate(late)]).toEqual([wrapUp, completed]);
  });

  it('does not complete one that was refunded', () => {
    const refunded = { ...lesson, reason: 'rider_absent', talkedSec: 600, refunded: true } as const;
    expect(completesLate(refunded)).toBe(false);
  });
});

describe('telling an outcome', () => {
  it('rounds the minutes talked, but never up to a mark that was missed', () => {
    expect(talkedMinutes({ reason: 'given', talkedSec: 358 })).toBe(6);
    expect(talkedMinutes({ reason: 'too_little_given', talkedSec: 899 })).toBe(14);
    expect(talkedMinutes({ reason: 'rider_absent', talkedSec: 299 })).toBe(4);
  });

  it.each([
    [{ talkedSec: 28 * 60, endedEarly: true }, null],
    [{ talkedSec: 20 * 60, endedEarly: true }, 'half_given'],
    [{ talkedSec: 6 * 60, waitedSec: 24 * 60, endedEarly: true }, 'ended_early'],
    [{ talkedSec: 7 * 60, waitedSec: 9 * 60 }, 'waited'],
  ])('gives the reason for the full price of %o as %s', (figures, why) => {
    expect(whyPriceStands({ ...lesson, ...figures, reason: 'given' })).toBe(why);
  });
});
