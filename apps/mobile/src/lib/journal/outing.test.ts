import { expect, test } from 'vitest';
import { rideFormSchema, type RideFormValues } from './forms';
import { followClips, laterRun, type RunValues } from './outing';
import { resultValues } from './resultForm';

const form: RideFormValues = {
  ...{ rideDate: '2026-05-04', horseId: null, type: 'show', minutes: 40, note: 'Deep ground' },
  ...{ title: '', showClass: '', nextTime: '', runs: [] },
  ...resultValues(null, 'barrel_racing'),
  venue: 'Lazy E',
};

function outing(...runs: Partial<RunValues>[]) {
  const values = followClips(form, ['a', 'b', 'c']);
  return { ...values, runs: values.runs.map((run, index) => ({ ...run, ...runs[index] })) };
}

test('each run has its own result, at the one venue', () => {
  const { result, title, runs } = rideFormSchema.parse(
    outing({ resultValue: 17.2, test: 'Open' }, { resultValue: 16.9, penaltySec: 5 }, {}),
  );
  const shared = { discipline: 'barrel_racing', venue: 'Lazy E' };
  expect(runs).toEqual([
    { clipId: 'a', title: 'Open', result: { ...shared, value: 17.2 } },
    { clipId: 'b', title: '', result: { ...shared, value: 16.9, penaltySec: 5 } },
    { clipId: 'c', title: '', result: { ...shared, value: null } },
  ]);
  expect({ clipId: 'a', title, result }).toEqual(runs[0]);
});

test("a slip is shown beside its own run, and a shared field's beside that field", () => {
  const where = (values: unknown) =>
    rideFormSchema.safeParse(values).error?.issues[0]?.path.join('.');
  expect(where(outing({}, { resultValue: NaN }))).toBe('runs.1.resultValue');
  expect(where(outing({}, {}, { test: 'x'.repeat(81) }))).toBe('runs.2.test');
  expect(where({ ...outing(), venue: 'x'.repeat(81) })).toBe('venue');
});

test('what was typed stays with its clip as clips come and go', () => {
  const picked = followClips({ ...form, resultValue: 15.1, showClass: 'Youth' }, ['a', 'b']);
  expect(picked.runs).toMatchObject([{ resultValue: 15.1, test: 'Youth' }, { resultValue: null }]);

  const three = outing({ resultValue: 17 }, { resultValue: 18 }, { resultValue: 19, test: 'Open' });
  expect(followClips(three, ['a', 'b', 'c'])).toBe(three);
  expect(followClips(three, ['b', 'c']).runs.map((run) => run.resultValue)).toEqual([18, 19]);
  expect(followClips(three, ['c'])).toMatchObject({ resultValue: 19, showClass: 'Open', runs: [] });
});

test('a later run counts no minutes again, and sorts after the first', () => {
  const first = { ...form, createdAt: '2026-05-04T10:00:00.000Z' };
  expect(laterRun(first, { clipId: 'c', title: 'Open', result: null }, 2)).toEqual({
    ...{ rideDate: '2026-05-04', horseId: null, type: 'show', title: 'Open', result: null },
    createdAt: '2026-05-04T10:00:00.002Z',
  });
});

test('a later run is at the venue that the first took from its plan', () => {
  const result = { discipline: 'barrel_racing', value: 16.9 } as const;
  const first = { ...form, result: { ...result, value: 17.2, placing: 1, venue: 'Expo' } };
  expect(laterRun(first, { clipId: 'b', title: '', result }, 1).result).toEqual({
    ...result,
    venue: 'Expo',
  });
});
