import { expect, test } from 'vitest';
import { scaleOver } from '../chartScale';
import { editBasis } from './editBasis';
import { careFormSchema, rideFormSchema } from './forms';
import { followChoice, newRideValues, rideValues } from './rideDraft';
import { EVERY_RIDE, REMOVED_HORSES, RideFinder, type RideQuery } from './search';
import { MemoryServer, openJournal } from './testing/memory';
import type { RideEntry } from './types';

const TODAY = '2027-01-06';

async function barn() {
  const journal = await openJournal({ server: new MemoryServer() });
  const juniper = await journal.create('horse', { name: 'Juniper', discipline: 'reining' });
  const atlas = await journal.create('horse', { name: 'Atlas', discipline: 'dressage' });
  await journal.create('ride', { horseId: juniper, rideDate: '2027-01-05', minutes: 40 });
  await journal.create('ride', {
    horseId: juniper,
    rideDate: '2027-01-02',
    type: 'trail',
    minutes: 90,
  });
  await journal.create('ride', {
    horseId: atlas,
    rideDate: '2027-01-03',
    minutes: 60,
    result: { discipline: 'dressage', value: 66 },
  });
  await journal.sync();
  return { journal, juniper, atlas };
}

test('a new ride offers the horse ridden last, then the one still to go today', async () => {
  const { journal, juniper, atlas } = await barn();
  expect(newRideValues(journal, TODAY, {})).toMatchObject({ horseId: juniper, minutes: 40 });
  await journal.create('ride', { horseId: juniper, rideDate: TODAY });
  expect(newRideValues(journal, TODAY, {})).toMatchObject({ horseId: atlas, minutes: 60 });
});

test('minutes follow the horse and type until the rider sets them', async () => {
  const { journal, atlas } = await barn();
  const values = newRideValues(journal, TODAY, {});
  expect(followChoice(journal, values, { type: 'trail' }, true).minutes).toBe(90);
  expect(followChoice(journal, { ...values, minutes: 25 }, { horseId: atlas }, true)).toMatchObject(
    {
      minutes: 25,
      resultDiscipline: 'dressage',
    },
  );
});

test('saving an untouched form sends nothing', async () => {
  const { journal, atlas } = await barn();
  const ride = journal.list('ride', atlas)[0] as RideEntry;
  const { nextTime, runs: _runs, ...fields } = rideFormSchema.parse(rideValues(journal, ride));
  await journal.update(ride, fields);
  expect(journal.status.waiting).toBe(0);
});

test('a class typed under Show is saved only while the ride is a show', async () => {
  const { journal } = await barn();
  const titleAs = (type: 'show' | 'trail', values: object) =>
    rideFormSchema.parse({ ...newRideValues(journal, TODAY, {}), ...values, type }).title;
  expect(titleAs('show', { showClass: 'Non Pro' })).toBe('Non Pro');
  expect(titleAs('trail', { showClass: 'Non Pro' })).toBe('');
  expect(titleAs('trail', { showClass: 'x'.repeat(81) })).toBe('');
  const saved = rideValues(journal, { rideDate: TODAY, type: 'show', title: 'Non Pro' });
  expect(titleAs('trail', saved)).toBe('');
});

test("a care form's hidden fields are neither checked nor saved", async () => {
  const { juniper } = await barn();
  const values = {
    horseId: juniper,
    type: 'vet',
    careDate: '2020-01-01',
    status: 'done',
    unit: 'week',
    dose: '',
    days: NaN,
    times: [],
  };
  expect(careFormSchema.parse({ ...values, repeats: false, count: NaN }).repeat).toBeNull();
  expect(careFormSchema.safeParse({ ...values, repeats: true, count: NaN }).success).toBe(false);
  expect(
    careFormSchema.parse({
      ...values,
      careDate: '2199-01-01',
      repeats: true,
      count: 6,
      endsSchedule: true,
    }),
  ).toMatchObject({ status: 'booked', endsSchedule: false });
});

test('a chart of percentages stops at 100', () => {
  expect(scaleOver([55, 99], 100)).toEqual({ low: 50, high: 100 });
  expect(scaleOver([100, 100], 100)).toEqual({ low: 98, high: 100 });
});

test("a restored draft sends the rider's changes as of its beginning, and no others", async () => {
  const { journal, atlas } = await barn();
  const original = { ...journal.list('ride', atlas)[0]!, feel: 3 };
  const opened = { ...original, version: 9, minutes: 70, note: 'Theirs', feel: 4, title: 'Theirs' };
  // The note is the draft's, and the rider has just put the feel back and cleared the title.
  const values = { minutes: 70, note: 'Mine', feel: 3, title: '' };
  const basis = editBasis<RideEntry>(original, opened, values);
  expect(basis).toMatchObject({ version: original.version, minutes: 70, feel: 4, title: 'Theirs' });
  expect(basis.note).toBeUndefined();
});

test('filters narrow a search, and find the rides of removed horses', async () => {
  const { journal, juniper } = await barn();
  const finder = new RideFinder(new Set([juniper]), () => '');
  const minutesOf = (query: Partial<RideQuery>) =>
    finder.find(journal.list('ride'), { ...EVERY_RIDE, ...query }).map((ride) => ride.minutes);
  expect(minutesOf({ horseIds: [REMOVED_HORSES] })).toEqual([60]);
  expect(minutesOf({ horseIds: [juniper], types: ['schooling'] })).toEqual([40]);
  expect(minutesOf({ marks: ['result'] })).toEqual([60]);
  expect(minutesOf({ from: '2027-01-03' })).toEqual([40, 60]);
});

test.each([
  [[0, 205], 0, 250],
  [[0, 3], 0, 4],
  [[67.5, 70.5], 67, 71],
  [[70, 70], 70, 72],
])('a chart of %j runs from %d to %d', (values, low, high) => {
  expect(scaleOver(values)).toEqual({ low, high });
});
