import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { expect, test } from '../support/fixtures.ts';
import { providerCards } from '../support/market.ts';

test.use({ ownServer: {} });

test('check 6: filtering by reining lists only the reining provider', async ({ server, open }) => {
  await testProvider(server, { displayName: 'Test Reiner', disciplines: ['reining'] });
  await testProvider(server, { displayName: 'Test Dressage Coach', disciplines: ['dressage'] });
  const page = await open(await server.user('rider'));

  await page.getByRole('tab', { name: 'Find' }).click();
  await expect(providerCards(page)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Reining' }).click();
  await expect(providerCards(page)).toHaveText([/Test Reiner/]);
});
