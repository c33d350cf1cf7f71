import { describe, expect, test } from 'vitest';
import { careDue } from './care.ts';
import { startOfWeek } from './dates.ts';
import type { CareFields, RideFields } from './fields.ts';
import { birthYearFrom, cmToHands, handsToCm } from './horses.ts';
import { resultTrends, weeklyWorkload } from './trends.ts';

const WEDNESDAY = '2027-01-06';

describe('horses', () => {
  test.each([
    ['9', 2018],
    ['0', 2027],
    ['2018', 2018],
    ['60', 1967],
    ['61', null],
    ['2028', null],
    ['nine', null],
  ])('an age or year of %s is born in %s', (typed, year) => {
    expect(birthYearFrom(typed, 2027)).toBe(year);
  });

  test('hands count inches after the point', () => {
    expect(['15.1', '15,3', '16', '15.4'].map(handsToCm)).toEqual([154.9, 160, 162.6, null]);
    expect([154.9, 160, 162].map(cmToHands)).toEqual(['15.1', '15.3', '16.0']);
  });
});

describe('care', () => {
  const care = (fields: Partial<CareFields>): CareFields => ({
    horseId: 'juniper',
    type: 'farrier',
    careDate: '2026-11-20',
    repeat: { count: 6, unit: 'week' },
    ...fields,
  });
  const due = (...entries: CareFields[]) =>
    careDue(entries, WEDNESDAY).map(({ dueDate, daysLeft }) => [dueDate, daysLeft]);

  test('the latest visit sets the next, and one with no repeat ends the schedule', () => {
    expect(due(care({}), care({ careDate: '2026-10-01' }))).toEqual([['2027-01-01', -5]]);
    expect(due(care({}), care({ careDate: WEDNESDAY, repeat: null }))).toEqual([]);
  });

  test('a month ends on its last day', () => {
    const entry = care({ careDate: '2026-08-31', repeat: { count: 6, unit: 'month' } });
    expect(due(entry)).toEqual([['2027-02-28', 53]]);
  });

  test('the nearest appointment replaces an overdue date', () => {
    const visits = ['2026-11-20', '2027-01-08', '2027-02-19'].map((careDate) => care({ careDate }));
    expect(due(...visits)).toEqual([['2027-01-08', 2]]);
  });

  test('each vaccine keeps its own schedule', () => {
    const shots = ['Flu', 'flu ', 'Tetanus'].map((title) => care({ type: 'vaccination', title }));
    expect(due(...shots)).toHaveLength(2);
  });
});

describe('trends', () => {
  test('weeks run from Monday to Sunday', () => {
    expect(['2027-01-03', '2027-01-04'].map(startOfWeek)).toEqual(['2026-12-28', '2027-01-04']);
  });

  test('minutes add up by type, and rest days run from the first ride to yesterday', () => {
    const rides: RideFields[] = [
      { rideDate: '2027-01-04', type: 'trail', minutes: 45, feel: 5 },
      { rideDate: '2027-01-04', minutes: 30, feel: 2 },
      { rideDate: '2027-01-01', type: 'show' },
    ];
    expect(weeklyWorkload(rides, WEDNESDAY, 3)).toMatchObject([
      { from: '2026-12-21', rides: 0, restDays: 0 },
      { rides: 1, minutes: 0, restDays: 2, feel: null },
      { minutes: 75, minutesByType: { trail: 45, schooling: 30 }, restDays: 1, feel: 3.5 },
    ]);
  });

  test('a barrel time counts its penalties, and lower is better', () => {
    const discipline = 'barrel_racing';
    const rides: RideFields[] = [
      { rideDate: '2027-01-05', result: { discipline, value: 16.2 } },
      { rideDate: '2027-01-02', result: { discipline, value: 15.1, penaltySec: 5 } },
      { rideDate: '2026-12-01', result: { discipline: 'reining', value: 70 } },
      { rideDate: '2026-06-01', result: { discipline, value: 15.9 } },
      { rideDate: '2026-05-01', result: { discipline: 'reining', value: 68 } },
    ];
    expect(resultTrends(rides, '2027-01-01')).toMatchObject([
      { discipline, gain: 3.9, best: rides[3], rides: [rides[1], rides[0]] },
      { discipline: 'reining', gain: 2, best: rides[2], rides: [] },
    ]);
  });
});
