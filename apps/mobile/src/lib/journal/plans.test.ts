import { HOUR, MINUTE } from '@railside/domain/core';
import { expect, test } from 'vitest';
import { logRide, openPlans, rideAsPlanned } from './plans';
import { newRideValues } from './rideDraft';
import { MemoryStorage } from './testing/memory';
import { Phone, World } from './testing/world';
import {
  changeStoredTimer,
  isLeftRunning,
  pauseTimer,
  resumeTimer,
  startTimer,
  timedMinutes,
} from './timer';

const planDate = '2027-01-05';

async function planned() {
  const world = new World();
  const [phone, other] = [await Phone.open(world), await Phone.open(world)];
  await phone.journal.create('horse', { name: 'Biscuit' });
  const horseId = await phone.journal.create('horse', {
    name: 'Dash',
    discipline: 'barrel_racing',
  });
  const fields = {
    planDate,
    horseId,
    type: 'show',
    venue: 'Expo',
    note: 'Draw 14',
    minutes: 20,
  } as const;
  await phone.journal.create('plan', fields);
  await phone.sync();
  await other.sync();
  return { world, phone, other, horseId, planOf: ({ journal }: Phone) => openPlans(journal)[0]! };
}

test('a plan that is ticked off on two phones is one ride, with nothing to decide', async () => {
  const { phone, other, planOf } = await planned();
  expect(phone.journal.list('ride')).toEqual([]);
  for (const each of [phone, other]) await rideAsPlanned(each.journal, planOf(each));
  for (const each of [phone, other, phone]) await each.sync();
  for (const { journal } of [phone, other]) {
    expect(journal.list('ride')).toMatchObject([{ rideDate: planDate, result: { venue: 'Expo' } }]);
    expect(journal.list('plan')).toEqual([]);
    expect(journal.status).toMatchObject({ problems: [], clashes: [] });
  }
});

test('"Rode it" on a second phone does not replace the time that the first logged', async () => {
  const { world, phone, other, horseId, planOf } = await planned();
  const result = { discipline: 'barrel_racing', value: 16.2 } as const;
  world.tick();
  await logRide(phone.journal, { rideDate: planDate, horseId, type: 'show', minutes: 5, result });
  world.tick();
  await rideAsPlanned(other.journal, planOf(other));
  for (const each of [phone, other]) await each.sync();
  expect(other.journal.list('ride')).toMatchObject([{ minutes: 5, result }]);
});

test('undoing brings the plan back, and it can be ticked off again', async () => {
  const { phone, planOf } = await planned();
  const { undo } = await rideAsPlanned(phone.journal, planOf(phone));
  await phone.sync();
  await undo();
  expect(phone.journal.list('ride')).toEqual([]);
  await rideAsPlanned(phone.journal, planOf(phone));
  await phone.sync();
  expect(phone.journal.list('ride')).toMatchObject([{ note: 'Draw 14', unsynced: [] }]);
});

test("the form opens on the plan, and saving it takes the plan's place", async () => {
  const { phone, horseId } = await planned();
  const { journal } = phone;
  const ride = { rideDate: planDate, horseId };
  expect(newRideValues(journal, planDate, {})).toMatchObject({
    ...ride,
    type: 'show',
    minutes: 20,
  });
  await logRide(journal, { ...ride, type: 'trail' });
  expect(openPlans(journal)).toHaveLength(1);

  const result = { discipline: 'barrel_racing', value: 16.2 } as const;
  const id = await logRide(journal, { ...ride, type: 'show', note: 'Wide on two', result });
  expect(journal.get('ride', id)).toMatchObject({
    note: 'Draw 14\nWide on two',
    result: { value: 16.2, venue: 'Expo' },
  });
  expect(openPlans(journal)).toEqual([]);
});

test('the timer leaves out pauses, and asks only after three hours untouched', () => {
  const started = startTimer(null, HOUR);
  const resumed = resumeTimer(pauseTimer(started, HOUR + 20 * MINUTE), 2 * HOUR);
  expect(timedMinutes(resumed, 2 * HOUR + 25 * MINUTE)).toBe(45);
  expect([5 * HOUR - 1, 5 * HOUR].map((now) => isLeftRunning(resumed, now))).toEqual([false, true]);
  expect(isLeftRunning(resumeTimer(resumed, 5 * HOUR), 6 * HOUR)).toBe(false);
  // A clock that is set back loses no time already ridden.
  expect(timedMinutes(resumed, 0)).toBe(20);
  expect(timedMinutes(started, 30 * HOUR)).toBeNull();
});

test('of two tests planned for one show, logging the second leaves the first', async () => {
  const { phone, horseId } = await planned();
  const { journal } = phone;
  await journal.create('plan', { planDate, horseId, type: 'show', title: 'Youth' });
  await journal.create('plan', { planDate, horseId, type: 'show', title: 'Open 4D' });
  await logRide(journal, { rideDate: planDate, horseId, type: 'show', title: 'youth' });
  expect(new Set(openPlans(journal).map(({ title }) => title))).toEqual(
    new Set([undefined, 'Open 4D']),
  );
});

test("a second tab neither restarts the first's timer nor stops one that has been saved", async () => {
  const [store, started] = [new MemoryStorage(), startTimer(null, HOUR)];
  await changeStoredTimer(store, null, () => started);
  expect(await changeStoredTimer(store, null, () => startTimer(null, 2 * HOUR))).toEqual(started);
  await changeStoredTimer(store, started, () => null);
  expect(await changeStoredTimer(store, started, (each) => pauseTimer(each, 2 * HOUR))).toBeNull();
});

test('after a weekend of runs, the form does not open on a show', async () => {
  const { phone, horseId } = await planned();
  for (const type of ['trail', 'show', 'show', 'show'] as const)
    await logRide(phone.journal, { rideDate: '2027-01-02', horseId, type });
  expect(newRideValues(phone.journal, '2027-01-04', { horseId }).type).toBe('trail');
});
