import { walletApi } from '@railside/domain/wallet';
import { button, shown } from '../support/controls.ts';
import { riderAndProvider } from '../support/critiques.ts';
import { expect, test } from '../support/fixtures.ts';

test('check 2: a 20-credit request leaves 30 of 50 available', async ({ server, open }) => {
  const { rider, provider } = await riderAndProvider(server, { credits: 50 });
  const page = await open(rider, `/app/request-critique?providerId=${provider.id}`);
  await expect(shown(page, '30 left after')).toBeVisible();
  await button(page, 'Send request').click();
  await expect(shown(page, 'Requested')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, '30 credits')).toBeVisible();
  expect(await rider.call(walletApi.wallet)).toEqual({ balance: 50, held: 20, available: 30 });
});
