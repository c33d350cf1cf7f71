import { expect, test } from 'vitest';
import { scaleOver } from '../chartScale';
import { rideFormSchema } from './forms';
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
  const { nextTime, ...fields } = rideFormSchema.parse(rideValues(journal, ride));
  await journal.update(ride, fields);
  expect(journal.status.waiting).toBe(0);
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
