import { expect, it } from 'vitest';
import { hourRows, placeAmong, spanInDay } from './week';

const at = (hour: number, minute: number) => ({
  startAt: new Date(2027, 2, 3, hour, minute),
  durationMin: 45,
});

const hoursAround = (lessons: ReturnType<typeof at>[]) => hourRows(lessons).map(({ hour }) => hour);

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

it('draws an empty hour at a quarter of the size', () => {
  const rows = hourRows([at(9, 30), at(17, 15)]);
  expect(rows.map(({ height }) => height)).toEqual([1, 1, ...Array<number>(6).fill(0.25), 1]);
  expect(placeAmong(rows, at(17, 15))).toEqual({ top: 3.75, height: 0.75 });
});
