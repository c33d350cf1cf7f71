import { accountsApi } from '@railside/domain/accounts';
import { walletApi } from '@railside/domain/wallet';
import { createUser } from '../../apps/server/src/accounts/users.ts';
import { LAPTOP } from '../support/browser.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { act, expectAccessible } from '../support/market.ts';

test('an operator signs in, finds a rider, grants credits and issues a reset code, by keyboard', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const login = { email: `operator-${rider.email}`, password: 'a long password' };
  await createUser(server.ctx, { ...login, displayName: 'Test Operator' }, 'admin');

  const page = await open(null, '/console', LAPTOP);
  await page.getByLabel('Email').fill(login.email);
  await page.getByLabel('Password').fill('the wrong password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await screenshot(page, 'console-sign-in');
  await expectAccessible(page);
  await page.getByLabel('Password').fill(login.password);
  await page.keyboard.press('Enter');

  await page.getByRole('link', { name: 'Users' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Users' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.insertText(rider.email);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('row')).toContainText(['Name', rider.email]);
  await expect(page.getByRole('row')).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Test rider' }).press('Enter');

  const grant = page.getByRole('button', { name: 'Grant credits' });
  await grant.press('Enter');
  await screenshot(page, 'console-dialog');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(grant).toBeFocused();
  await act(page, 'Grant credits', '30', 'Paid by cheque');
  await expect(page.getByRole('row', { name: 'Added Grant 30' })).toBeVisible();
  expect(await rider.call(walletApi.wallet)).toMatchObject({ available: 30 });

  await act(page, 'Issue reset code', 'Rang them back');
  const code = await page.getByRole('code').innerText();
  const body = { email: rider.email, code, newPassword: 'another long password' };
  expect((await server.anonymous.call(accountsApi.resetPassword, { body })).user.id).toBe(rider.id);

  await page.getByRole('button', { name: 'Sign out' }).press('Enter');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
