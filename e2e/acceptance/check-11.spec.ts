import { createRecord } from '../../apps/server/src/testing/records.ts';
import { press } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { fieldsOnServer } from '../support/records.ts';

test('check 11: a deleted horse\'s ride remains, labelled "Horse removed"', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  await createRecord(rider, 'ride', { horseId, rideDate: '2027-01-05', note: 'Good stops' });

  const page = await open(rider, `/app/horses/${horseId}`);
  await press(page, 'Edit horse');
  await press(page, 'Delete horse');
  await expect(page.getByText('The ride stays in your journal')).toBeVisible();
  await press(page, 'Delete');

  await expect(page.getByRole('button', { name: /Horse removed.*Good stops/ })).toBeVisible();
  await expect.poll(() => fieldsOnServer(rider, 'horse')).toEqual([]);
  expect(await fieldsOnServer(rider, 'ride')).toMatchObject([{ note: 'Good stops' }]);

  await press(page, /Horse removed.*1 ride kept/);
  await press(page, /Good stops/);
  await expect(page.getByRole('heading', { name: 'Horse removed' })).toBeVisible();
});
