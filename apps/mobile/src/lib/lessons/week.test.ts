import { expect, it } from 'vitest';
import { hoursAround, spanInDay } from './week';

const at = (hour: number, minute: number) => ({
  startAt: new Date(2027, 2, 3, hour, minute),
  durationMin: 45,
});

it('gives a week the usual hours, and any more that its lessons touch', () => {
  expect(hoursAround([])).toEqual([9, 10, 11, 12, 13, 14, 15]);
  expect(hoursAround([at(15, 15)]).at(-1)).toBe(15);
  const stretched = hoursAround([at(6, 45), at(15, 30)]);
  expect([stretched[0], stretched.at(-1)]).toEqual([6, 16]);
});

it('cuts a lesson at midnight', () => {
  expect(spanInDay(at(23, 30))).toEqual({ from: 23 * 60 + 30, to: 24 * 60 });
  expect(hoursAround([at(23, 30)]).at(-1)).toBe(23);
});
