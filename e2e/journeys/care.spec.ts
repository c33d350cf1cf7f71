import type { Page } from '@playwright/test';
import { shiftDate, startOfWeek, type CareFields } from '@railside/domain/records';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { choose, press, write } from '../support/controls.ts';
import { expect, screenshot, test, type TestUser } from '../support/fixtures.ts';
import { fieldsOnServer, loseSignal } from '../support/records.ts';
import { doubleTap } from '../support/taps.ts';

const TODAY = new Date().toISOString().slice(0, 10);
const day = (offset: number): string => shiftDate(TODAY, offset, 'day');

/** A small phone, whose clock stands at midday so that no test meets midnight by chance. */
const PHONE = {
  timezoneId: 'UTC',
  ...SMALL_PHONE,
  prepare: (page: Page) => page.clock.setSystemTime(`${TODAY}T12:00:00Z`),
};

async function horseWith(
  rider: TestUser,
  name: string,
  care: Omit<CareFields, 'horseId'>,
): Promise<string> {
  const horseId = await createRecord(rider, 'horse', { name });
  await createRecord(rider, 'care', { horseId, ...care });
  return horseId;
}

const weekly = (careDate: string) =>
  ({ type: 'worming', careDate, title: 'Half dose', repeat: { count: 1, unit: 'week' } }) as const;

test('two taps on Done log one visit for one horse, and Undo takes it back', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const juniper = await horseWith(rider, 'Juniper', weekly(day(-8)));
  await horseWith(rider, 'Atlas', weekly(day(-7)));
  const page = await open(rider, '/app/', PHONE);
  const done = (name: string) =>
    page.getByRole('button', { name: `Mark done: Worming for ${name}` });
  const logged = async () => (await fieldsOnServer(rider, 'care')).slice(2);

  await doubleTap(done('Juniper'));
  await expect(page.getByText('Worming done for Juniper')).toBeVisible();
  await expect(done('Juniper')).toBeHidden();
  await expect(done('Atlas')).toBeVisible();
  await expect.poll(logged).toMatchObject([{ horseId: juniper, careDate: TODAY, status: 'done' }]);
  expect((await logged())[0]).not.toHaveProperty('title');
  await screenshot(page, 'care-undo');

  await press(page, 'Undo');
  await expect(done('Juniper')).toBeVisible();
  await expect.poll(logged).toEqual([]);

  const other = await open(rider, '/app/', PHONE);
  await expect(other.getByText('Worming 1 day overdue')).toBeVisible();
  const regainSignal = await loseSignal(other);
  await press(other, 'Mark done: Worming for Juniper');
  await done('Juniper').click();
  await expect.poll(logged).toHaveLength(1);
  const pushed = other.waitForResponse((response) => response.request().method() === 'POST');
  await regainSignal();
  await pushed;
  expect(await logged()).toHaveLength(1);
});

test('an appointment stays on Home until it is marked, and a one-off leaves the schedule alone', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const farrier = {
    type: 'farrier',
    careDate: day(-21),
    repeat: { count: 6, unit: 'week' },
  } as const;
  const horseId = await horseWith(rider, 'Juniper', farrier);
  const page = await open(rider, `/app/horses/${horseId}?tab=care`, PHONE);
  await press(page, 'Add care');
  await choose(page, 'Booked');
  await write(page, 'What for', 'Lost shoe');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await expect(page.getByText(/^A one-off. The regular visit stays due/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Stop repeating' }).scrollIntoViewIfNeeded();
  await screenshot(page, 'care-form');
  await press(page, 'Save');
  await expect(
    page.getByRole('button', { name: /Farrier today.*Booked.*Lost shoe/ }),
  ).toBeVisible();
  await page.getByText('History').scrollIntoViewIfNeeded();
  await screenshot(page, 'care-tab');

  await page.clock.setSystemTime(`${day(2)}T00:05:00Z`);
  await page.goto('/app/');
  await expect(page.getByText('Farrier 2 days overdue')).toBeVisible();
  await press(page, 'Mark done: Farrier for Juniper');
  await expect(page.getByText('Care due')).toBeHidden();
  await expect
    .poll(() => fieldsOnServer(rider, 'care'))
    .toMatchObject([farrier, { title: 'Lost shoe', careDate: TODAY, status: 'done' }]);

  await page.clock.setSystemTime(`${day(21)}T12:00:00Z`);
  await page.reload();
  await expect(page.getByText('Farrier today')).toBeVisible();
});

test('trends average over rides and whole weeks', async ({ server, open }) => {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  const lastSunday = shiftDate(startOfWeek(TODAY), -1, 'day');
  for (const [n, feel] of [5, 1, 5, 5, 5, 5, 5].entries()) {
    const rideDate = shiftDate(lastSunday, n < 2 ? -7 : 0, 'day');
    await createRecord(rider, 'ride', { horseId, rideDate, feel, minutes: 30 });
  }
  const page = await open(rider, `/app/horses/${horseId}?tab=trends`, PHONE);
  await expect(page.getByText(/^4\.4\s*of 5 on average$/)).toBeVisible();
  await expect(page.getByText(/^6\s*on average$/)).toBeVisible();
  const restChart = page.getByRole('img', { name: /^Rest days a week/ });
  await expect(restChart).toHaveText(/^73\.50/);
  await restChart.scrollIntoViewIfNeeded();
  await screenshot(page, 'trends-rest');
});
