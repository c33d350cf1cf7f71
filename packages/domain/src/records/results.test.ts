import { describe, expect, test } from 'vitest';
import { gapsToWinner, isPersonalBest, recentNames, resultTrends } from './bests.ts';
import { planFieldsSchema, rideFieldsSchema } from './fields.ts';
import { rideIdOfPlan, rideOfPlan } from './plans.ts';
import { divisionOf, resultSchema } from './results.ts';
import { accuracySec, compareRuns, splitsOf, withMark } from './stopwatch.ts';

const discipline = 'barrel_racing';
const run = (rideDate, value, rest = {}) => ({ rideDate, result: { discipline, value, ...rest } });

describe('bests', () => {
  test('a barrel time counts its penalties, and lower is better', () => {
    const rides = [
      run('2027-01-05', 16.2),
      run('2027-01-02', 15.1, { penaltySec: 5 }),
      run('2026-12-01', 70, { discipline: 'reining' }),
      run('2026-06-01', 15.9),
      run('2026-05-01', 68, { discipline: 'reining' }),
    ];
    expect(resultTrends(rides, '2027-01-01')).toMatchObject([
      { discipline, name: null, gain: 3.9, best: rides[3], rides: [rides[1], rides[0]] },
      { discipline: 'reining', gain: 2, best: rides[2], rides: [] },
    ]);
  });

  test("a small arena's time is no best for a large one, and a no-time is no time", () => {
    const rides = [
      run('2026-09-27', null, { venue: 'Expo Center', noTime: true }),
      run('2026-09-20', 17.482, { venue: 'Expo Center', winningSec: 17.1 }),
      run('2026-09-13', 14.911, { venue: 'Small indoor', winningSec: 14.2 }),
      run('2026-09-06', 17.9, { venue: ' expo  center.' }),
    ];
    expect(resultTrends(rides, '2026-01-01')).toMatchObject([
      { name: 'Expo Center', best: rides[1], gain: 0.418, rides: [rides[3], rides[1]] },
      { name: 'Small indoor', best: rides[2], gain: null },
    ]);
    expect(rides.map((ride) => isPersonalBest(ride, rides))).toEqual([false, true, false, false]);
    expect(gapsToWinner(rides).map(({ gapSec }) => gapSec)).toEqual([0.382, 0.711]);
    expect(recentNames(rides, (ride) => ride.result.venue, 5)).toEqual([
      'Expo Center',
      'Small indoor',
    ]);
  });

  test("scores go by test, wherever it was ridden, and a show's title names its test", () => {
    const score = (value, rest) => run('2026-09-01', value, { discipline: 'dressage', ...rest });
    const rides = [
      score(66, { test: 'First 1', venue: 'Home' }),
      { ...score(72), type: 'show', title: 'Training 3' },
      { ...score(64, { venue: 'Away' }), type: 'show', title: 'FIRST-1' },
      { ...score(70), type: 'schooling', title: 'Good day' },
    ];
    expect(resultTrends(rides, '2026-01-01').map(({ name, gain }) => [name, gain])).toEqual([
      ['First 1', 2],
      ['Training 3', null],
      [null, null],
    ]);
  });
});

test.each([
  [{ value: 15.1, winningSec: 15.1 }, 1],
  [{ value: 15.599, winningSec: 15.1 }, 1],
  [{ value: 15.6, winningSec: 15.1 }, 2],
  [{ value: 17.099, winningSec: 15.1 }, 4],
  [{ value: 15.2, winningSec: 15.1, penaltySec: 5 }, 5],
  [{ value: 16.7, winningSec: 15.1, divisionGapsSec: [0.5, 1, 2] }, 3],
  [{ value: 16.7, division: 2 }, 2],
  [{ value: null, noTime: true, winningSec: 15.1 }, null],
])('%o is in division %s', (fields, division) => {
  expect(divisionOf(resultSchema.parse({ discipline, ...fields }))).toBe(division);
});

test.each([
  [{ value: 15, winningSec: 15.001 }, 'winningSec'],
  [{ value: 15, noTime: true }, 'value'],
  [{ value: 0 }, 'value'],
  [{ value: 15, divisionGapsSec: [1, 0.5] }, 'divisionGapsSec'],
  [{ value: 70, discipline: 'dressage', winningSec: 15 }, 'winningSec'],
  [{ value: 101, discipline: 'dressage' }, 'value'],
])('%o is refused for its %s', (fields, field) => {
  expect(resultSchema.safeParse({ discipline, ...fields }).error.issues[0].path).toEqual([field]);
});

describe('the stopwatch', () => {
  const timing = (fps, ...frames) => ({ fps, marksSec: frames.map((frame) => frame / fps) });

  test('legs add up to the total, though each is rounded', () => {
    expect(splitsOf(timing(30, 10, 11, 12, 13))).toEqual([
      { legSec: 0.03, totalSec: 0.03 },
      { legSec: 0.04, totalSec: 0.07 },
      { legSec: 0.03, totalSec: 0.1 },
    ]);
    expect([25, 29.97, 60, 240].map((fps) => accuracySec({ fps }))).toEqual([
      0.04, 0.04, 0.02, 0.01,
    ]);
  });

  test('a mark takes its place in time, once', () => {
    expect(withMark(timing(25, 10, 50), 30 / 25)).toEqual(timing(25, 10, 30, 50));
    expect(withMark(timing(25, 10, 50), 10.2 / 25)).toEqual(timing(25, 10, 50));
  });

  test('two runs are compared only if their legs match', () => {
    const [first, second] = [timing(25, 0, 100, 200), timing(50, 70, 260, 480)];
    expect(compareRuns(first, second).map(({ lostSec }) => lostSec)).toEqual([0.2, -0.4]);
    expect(compareRuns(first, timing(25, 0, 200))).toBeNull();
  });
});

test('a plan becomes the same valid ride on every phone, and keeps its venue', () => {
  const id = '0f1e2d3c-0000-4000-8000-000000000001';
  expect(rideIdOfPlan(id)).toBe('f0e1d2c3-0000-4000-8000-000000000001');
  const plan = planFieldsSchema.parse({ planDate: '2027-01-09', venue: 'Expo', note: 'At 9' });
  expect(rideFieldsSchema.parse(rideOfPlan(plan, discipline))).toEqual({
    rideDate: '2027-01-09',
    note: 'At 9',
    result: { discipline, value: null, venue: 'Expo' },
  });
  expect(rideOfPlan(plan, null).note).toBe('Expo\nAt 9');
});
