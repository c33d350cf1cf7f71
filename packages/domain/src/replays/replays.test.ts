import { expect, test } from 'vitest';
import { MINUTE, SECOND } from '../core/index.ts';
import {
  agreedSince,
  consentOf,
  mayKeep,
  momentAt,
  placeMark,
  placePieces,
  replayLimits,
  timelineSec,
  videoSecAt,
  type ReplayChoice,
} from './index.ts';

const start = Date.parse('2027-05-04T15:00:00Z');
const lesson = { startAt: new Date(start), durationMin: 30 };
const second = (sec: number) => start + Math.round(sec * SECOND);
const said = (by: ReplayChoice['by'], on: boolean, sec: number) => ({ by, on, at: second(sec) });
const both = [said('setting', true, -900), said('rider', true, -600)];
const keeps = (choices: ReplayChoice[], from: number, to: number) =>
  mayKeep(lesson, consentOf(choices), { from: second(from), to: second(to) });

test('nothing is agreed until the rider has asked and the coach allows it', () => {
  expect(agreedSince(consentOf([]))).toBeNull();
  for (const one of both) expect(agreedSince(consentOf([one]))).toBeNull();
  expect(agreedSince(consentOf(both))).toBe(second(-600));
});

test.each(['rider', 'provider', 'setting'] as const)('only the %s can undo their no', (by) => {
  const others = (['rider', 'provider', 'setting'] as const).filter((other) => other !== by);
  const stopped = [...both, said(by, false, 60), ...others.map((other) => said(other, true, 70))];
  expect(agreedSince(consentOf(stopped))).toBeNull();
  expect(agreedSince(consentOf([...stopped, said(by, true, 90)]))).toBe(second(90));
  expect(agreedSince(consentOf([...both, said(by, false, 60), said(by, true, 60)]))).toBeNull();
});

test('a stop that arrives after a later start leaves out only the time between them', () => {
  const choices = [...both, said('rider', true, 90), said('rider', false, 60)];
  expect(keeps(choices, 56, 59)).toBe(true);
  expect(keeps(choices, 56, 59.001)).toBe(false);
  expect(keeps(choices, 89.999, 93)).toBe(false);
  expect(keeps(choices, 90, 93)).toBe(true);
  expect(keeps(choices, 58, 91)).toBe(false);
});

test('a replay lies between the start and the end of the overrun', () => {
  expect(keeps(both, -0.001, 3)).toBe(false);
  expect(keeps(both, 0, 35 * 60)).toBe(true);
  expect(keeps(both, 0, 35 * 60 + 0.001)).toBe(false);
  expect(replayLimits(lesson).seconds).toBe((35 * MINUTE) / SECOND);
});

/** Sixteen seconds from 1:00, a break, and then 6.4 more from 2:00. */
const timeline = placePieces(
  [60, 63.2, 66.4, 69.6, 72.8, 120, 123.2].map((from) => ({
    from: second(from),
    to: second(from + 3.2),
    packets: 150,
  })),
);

test('time that was not recorded takes none in the video', () => {
  expect(timelineSec(timeline)).toBeCloseTo(22.4);
  const places = [0, 60, 71, 100, 121, 500].map((sec) => videoSecAt(timeline, second(sec)));
  expect(places.map((sec) => Number(sec.toFixed(3)))).toEqual([0, 0, 11, 16, 17, 22.4]);
  expect(momentAt(timeline, 17)).toBeCloseTo(second(121));
});

test.each([
  [72, { fromSec: 2, atSec: 12, toSec: 16 }],
  [63, { fromSec: 0, atSec: 3, toSec: 8 }],
  [80, { fromSec: 10, atSec: 16, toSec: 16 }],
  [122, { fromSec: 16, atSec: 18, toSec: 22.4 }],
])('a mark at second %i plays from 10 seconds of the lesson before it', (sec, place) => {
  expect(placeMark(timeline, second(sec))).toEqual(place);
});

test('a mark whose lead begins in a break starts on the first frame after it', () => {
  // The first piece lasts 12.8 frames, so the second begins with frame 13.
  const broken = placePieces([
    { from: second(0), to: second(0.43), packets: 20 },
    { from: second(60), to: second(63.2), packets: 150 },
  ]);
  expect(placeMark(broken, second(62))?.fromSec).toBe(13 / 30);
});

test('a mark with nothing recorded before it has no place', () => {
  for (const sec of [59, 86, 119, 137]) expect(placeMark(timeline, second(sec))).toBeNull();
});
