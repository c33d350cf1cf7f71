import { afterAll, expect, it, vi } from 'vitest';
import { clockShifts, sameTimeNextWeek } from './weekly';

vi.stubEnv('TZ', 'Europe/Madrid');
afterAll(() => vi.unstubAllEnvs());

it.each([
  ['just after the lesson', '2027-03-19T16:00Z', '2027-03-26T15:00:00.000Z'],
  ['before a lesson that was cancelled', '2027-03-10T16:00Z', '2027-03-26T15:00:00.000Z'],
  ['a week on, across a clock change', '2027-03-26T15:00Z', '2027-04-02T14:00:00.000Z'],
  ['months later', '2027-07-01T00:00Z', '2027-07-02T14:00:00.000Z'],
])('finds the same time next week %s', (_, now, next) => {
  expect(sameTimeNextWeek('2027-03-19T15:00:00.000Z', Date.parse(now))).toBe(next);
});

it('finds the weeks in which 9 in Denver shifts for a rider in Madrid', () => {
  const starts = ['03-12T16', '03-19T15', '03-26T15', '04-02T15'].map((at) => `2027-${at}:00Z`);
  expect(clockShifts(starts)).toEqual([starts[1], starts[3]]);
});
