import { createRecord } from '../../apps/server/src/testing/records.ts';
import { signInTab } from '../support/browser.ts';
import { choose, press, write } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { fieldsOnServer, loseSignal } from '../support/records.ts';

test('the journal works with no signal from a cold start, in two tabs, and then syncs', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  await createRecord(rider, 'horse', { name: 'Atlas', retired: true });
  const page = await open(rider, '/app/horses');
  await expect(page.getByRole('button', { name: /Atlas/ })).toBeVisible();

  const regainSignal = await loseSignal(page);
  await page.reload();
  await press(page, 'Add a horse');
  await write(page, 'Name', 'Juniper');
  await choose(page, 'Barrel racing');
  await press(page, 'Save horse');

  // Three taps.
  await press(page, 'Log a ride');
  await choose(page, 'Good, 4 of 5');
  await press(page, 'Save ride');
  await expect(page.getByText('2 changes are saved on this device')).toBeVisible();

  const secondTab = await page.context().newPage();
  await signInTab(secondTab, rider.session);
  await loseSignal(secondTab);
  await secondTab.goto('/app/horses');
  await press(secondTab, 'Log a ride');
  await choose(secondTab, 'Show');
  await write(secondTab, 'Time in seconds', '15,82');
  await choose(secondTab, '1');
  await press(secondTab, 'Save ride');
  await expect(page.getByRole('button', { name: /Not synced yet.*20.82 s/ })).toBeVisible();
  await secondTab.close();

  await page.reload();
  await expect(page.getByText('3 changes are saved on this device')).toBeVisible();
  await regainSignal();
  await expect(page.getByText('Not synced yet')).toHaveCount(0);
  expect(await fieldsOnServer(rider, 'ride')).toMatchObject([
    { type: 'schooling', minutes: 45, feel: 4 },
    { type: 'show', result: { discipline: 'barrel_racing', value: 15.82, penaltySec: 5 } },
  ]);
});

test('two phones: a note written on both is kept twice, and a stale deletion is shown', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const rideId = await createRecord(rider, 'ride', { rideDate: '2027-01-05' });
  const [barn, home] = [
    await open(rider, `/app/rides/${rideId}`),
    await open(rider, `/app/rides/${rideId}`),
  ];
  await press(barn, 'Add a note');
  let regainSignal = await loseSignal(barn);
  await write(barn, 'Note', 'Stiff to the left');
  await press(barn, 'Save ride');
  await press(home, 'Add a note');
  await write(home, 'Note', 'Call the farrier');
  await press(home, 'Save ride');
  await expect
    .poll(() => fieldsOnServer(rider, 'ride'))
    .toMatchObject([{ note: 'Call the farrier' }]);

  await regainSignal();
  await expect(barn.getByText('Note: another version')).toBeVisible();
  regainSignal = await loseSignal(barn);
  await press(home, 'Keep both');
  const both = [{ note: 'Stiff to the left\n\nCall the farrier', keptText: [] }];
  await expect.poll(() => fieldsOnServer(rider, 'ride')).toMatchObject(both);

  await press(barn, 'Delete ride');
  await press(barn, 'Delete');
  await regainSignal();
  await press(barn, 'Review');
  await expect(barn.getByText('This ride changed on another device')).toBeVisible();
  await press(barn, 'Delete anyway');
  await press(barn, 'Delete');
  await expect(barn.getByText('Everything is synced')).toBeVisible();
  expect(await fieldsOnServer(rider, 'ride')).toEqual([]);
});
