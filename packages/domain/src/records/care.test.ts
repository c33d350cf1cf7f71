import { describe, expect, test } from 'vitest';
import {
  careDue,
  careStatus,
  isDueSoon,
  repeatsVisit,
  visitDone,
  costsByYear,
  dayOfCourse,
} from './care.ts';
import type { CareFields } from './fields.ts';

const TODAY = '2027-01-06';

const care = (fields: Partial<CareFields> = {}): CareFields => ({
  horseId: 'juniper',
  type: 'farrier',
  careDate: '2026-11-20',
  repeat: { count: 6, unit: 'week' },
  status: 'done',
  ...fields,
});
const dueOn = (today: string, ...entries: CareFields[]) =>
  careDue(entries, today).map(({ dueDate, daysLeft }) => [dueDate, daysLeft]);
const done = (entry: CareFields, today = TODAY) => visitDone(careDue([entry], today)[0]!, today);

describe('a schedule', () => {
  test('follows its latest visit', () => {
    expect(dueOn(TODAY, care(), care({ careDate: '2026-10-01' }))).toEqual([['2027-01-01', -5]]);
  });

  test('is left alone by a one-off visit, whether done or booked', () => {
    const lostShoe = care({ careDate: '2026-12-10', title: 'Lost shoe', repeat: null });
    expect(dueOn(TODAY, care(), lostShoe)).toEqual([['2027-01-01', -5]]);
    expect(dueOn(TODAY, care(), { ...lostShoe, careDate: '2027-01-08', status: 'booked' })).toEqual(
      [
        ['2027-01-01', -5],
        ['2027-01-08', 2],
      ],
    );
  });

  test('stops at a visit that says so, and starts again with the next that repeats', () => {
    const last = care({ careDate: '2026-12-10', repeat: null, endsSchedule: true });
    expect(dueOn(TODAY, care(), last)).toEqual([]);
    expect(dueOn(TODAY, care(), last, care({ careDate: TODAY }))).toEqual([['2027-02-17', 42]]);
  });

  test('in months ends on the last day of a short month', () => {
    const entry = care({ careDate: '2026-08-31', repeat: { count: 6, unit: 'month' } });
    expect(dueOn(TODAY, entry)).toEqual([['2027-02-28', 53]]);
  });

  test('is kept for each vaccine', () => {
    const shots = ['Flu', 'flu ', 'Tetanus'].map((title) => care({ type: 'vaccination', title }));
    expect(dueOn(TODAY, ...shots)).toHaveLength(2);
  });

  test.each([
    [1, '2027-01-09', '2027-01-10'],
    [2, '2027-01-12', '2027-01-13'],
    [6, '2027-02-02', '2027-02-03'],
  ])('of %d weeks is not near on %s, and is on %s', (count, before, from) => {
    const entry = care({ careDate: TODAY, repeat: { count, unit: 'week' } });
    const near = (today: string) => careDue([entry], today).some(isDueSoon);
    expect([TODAY, before, from].map(near)).toEqual([false, false, true]);
  });
});

describe('an appointment', () => {
  const booked = care({ careDate: '2027-01-08', status: 'booked' });

  test('takes the place of the due date, and stays due, then overdue, until it is marked', () => {
    expect(dueOn(TODAY, care(), booked)).toEqual([['2027-01-08', 2]]);
    expect(dueOn('2027-01-08', care(), booked)).toEqual([['2027-01-08', 0]]);
    expect(dueOn('2027-03-01', care(), booked)).toEqual([['2027-01-08', -52]]);
    expect(dueOn('2027-01-09', care(), done(booked, '2027-01-09'))).toEqual([['2027-02-19', 41]]);
  });

  test('is not hidden by a later one', () => {
    const next = { ...booked, careDate: '2027-02-19' };
    expect(dueOn('2027-01-09', booked, next).map(([date]) => date)).toEqual([
      '2027-01-08',
      '2027-02-19',
    ]);
  });

  test('marked early is done today', () => {
    expect(done(booked)).toMatchObject({ careDate: TODAY, status: 'done' });
  });

  test('saved with no status is known by having been entered ahead of its day', () => {
    const createdAt = new Date('2027-01-06T23:30').toISOString();
    const statusOn = (careDate: string) =>
      careStatus(care({ status: undefined, createdAt, careDate }));
    expect(['2027-01-05', TODAY, '2027-01-07'].map(statusOn)).toEqual(['done', 'done', 'booked']);
  });
});

test('Done carries a title forward only where it names the schedule', () => {
  expect(done(care({ title: 'Pulled a shoe' })).title).toBeNull();
  expect(done(care({ type: 'vaccination', title: 'Flu' })).title).toBe('Flu');
});

test('a visit repeats another only if it adds nothing', () => {
  const first = care({ note: 'Sound' });
  expect(repeatsVisit(care(), first)).toBe(true);
  const others = [
    { note: 'Sore' },
    { title: 'Studs' },
    { careDate: TODAY },
    { type: 'worming' },
    { horseId: 'atlas' },
    { repeat: null },
  ] as const;
  expect(others.filter((fields) => repeatsVisit(care(fields), first))).toEqual([]);
});

test("a year's cost adds up to the cent, and leaves out what is only booked", () => {
  const entry = (careDate, type, cost, status = 'done') => ({ careDate, type, cost, status });
  const entries = [
    entry('2027-01-01', 'farrier', 0.1),
    entry('2027-01-02', 'farrier', 0.2),
    entry('2027-01-03', 'bodywork', 95),
    entry('2027-02-01', 'vet', 300, 'booked'),
    entry('2026-12-31', 'vet', 410.55),
    entry('2025-06-01', 'vet', null),
  ];
  expect(costsByYear(entries)).toEqual([
    {
      year: '2027',
      total: 95.3,
      byType: [
        ['bodywork', 95],
        ['farrier', 0.3],
      ],
    },
    { year: '2026', total: 410.55, byType: [['vet', 410.55]] },
  ]);
});

test('a course of medication counts its days from its own', () => {
  const bute = { careDate: '2026-12-31', course: { dose: '1 g', days: 2, times: [] } };
  const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'];
  expect(dates.map((date) => dayOfCourse(bute, date))).toEqual([null, 1, 2, null]);
});
