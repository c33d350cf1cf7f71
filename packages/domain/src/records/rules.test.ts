import { describe, expect, test } from 'vitest';
import { startOfWeek } from './dates.ts';
import { horseFieldsSchema, type RideFields } from './fields.ts';
import { birthYearFrom, cmToHands, handsToCm } from './horses.ts';
import { weeklyFigures, weeklyWorkload } from './trends.ts';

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

  test('a name is cleaned of what cannot be seen, and must show something', () => {
    const names = [' \u202EJuni\u200Bper ', '\u200B'];
    expect(names.map((name) => horseFieldsSchema.safeParse({ name }).data?.name)).toEqual([
      'Juniper',
      undefined,
    ]);
  });

  test('hands count inches after the point', () => {
    expect(['15.1', '15,3', '16', '15.4'].map(handsToCm)).toEqual([154.9, 160, 162.6, null]);
    expect([154.9, 160, 162].map(cmToHands)).toEqual(['15.1', '15.3', '16.0']);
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

  const figures = (today: string, ...oldestFirst: RideFields[]) =>
    weeklyFigures(weeklyWorkload(oldestFirst.reverse(), today, 12));

  test('feel is averaged over rides, however they fall into weeks', () => {
    const days = ['22', '23', '28', '29', '30', '31', '31'];
    const rides = [5, 1, 5, 5, 5, 5, 5].map((feel, n) => ({
      rideDate: `2026-12-${days[n]}`,
      feel,
    }));
    expect(figures(WEDNESDAY, ...rides).feel).toBeCloseTo(31 / 7);
  });

  test('a first week that began before the first ride is left out of the averages', () => {
    const sundays = ['2026-12-27', '2027-01-03'].map((rideDate) => ({ rideDate, minutes: 40 }));
    expect(figures(WEDNESDAY, ...sundays)).toMatchObject({ averaged: true, restDays: 6 });
    const saturday = { rideDate: '2027-01-02', minutes: 60 };
    expect(figures(WEDNESDAY, sundays[0]!, saturday, sundays[1]!).minutes).toBe(100);
  });

  test('before a whole week has passed there are only totals', () => {
    const sundays = ['2026-12-27', '2027-01-03'].map((rideDate) => ({ rideDate, minutes: 40 }));
    expect(figures('2027-01-03', ...sundays)).toMatchObject({
      averaged: false,
      minutes: 80,
      restDays: 6,
    });
  });

  test('a week off counts as seven rest days, and two rides on a day as one day ridden', () => {
    const monday = { rideDate: '2026-12-21', minutes: 30 };
    expect(figures(WEDNESDAY, monday, monday)).toMatchObject({ minutes: 30, restDays: 6.5 });
  });
});
