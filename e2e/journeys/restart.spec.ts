import { accountsApi } from '@railside/domain/accounts';
import { expect, test } from '../support/fixtures.ts';

test('a signed-in rider outlasts a killed server', async ({ server, open }) => {
  const rider = await server.user('rider', { displayName: 'Restart Rider' });
  const page = await open(rider);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await server.kill();
  await server.start();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await rider.call(accountsApi.me)).toMatchObject({ displayName: 'Restart Rider' });
});
