import { MINUTE, SECOND } from '@railside/domain/core';
import { expect, test } from 'vitest';
import { Lanes } from './lanes';

const TICK = SECOND / 10;

/** Sends over a link, given in Mbit/s, and returns the count that was in use for longest. */
function usualCount(lanes: Lanes, link: number, eachConnection: number, startAt = 0): number {
  const ticks = new Map<number, number>();
  for (let now = startAt; now < startAt + 20 * MINUTE; now += TICK) {
    const megabits = Math.min(link, lanes.count * eachConnection);
    lanes.record(now, (megabits * 1e6 * TICK) / 8 / SECOND, lanes.count);
    ticks.set(lanes.count, (ticks.get(lanes.count) ?? 0) + 1);
  }
  return [...ticks].sort(([, a], [, b]) => b - a)[0]![0];
}

test.each([
  { link: 0.2, eachConnection: Infinity, count: 2 },
  { link: 2, eachConnection: Infinity, count: 2 },
  { link: 6, eachConnection: 2, count: 3 },
  { link: 8, eachConnection: 2, count: 4 },
  { link: 100, eachConnection: 1, count: 5 },
  { link: 100, eachConnection: 28, count: 5 },
])('$link Mbit/s, at $eachConnection a connection, gets $count lanes', (expected) => {
  expect(usualCount(new Lanes(), expected.link, expected.eachConnection)).toBe(expected.count);
});

test('lanes are given up when a fast link turns thin', () => {
  const lanes = new Lanes();
  expect(usualCount(lanes, 100, 28)).toBe(5);
  expect(usualCount(lanes, 2, Infinity, 20 * MINUTE)).toBe(2);
});
