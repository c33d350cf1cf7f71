import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { accountsApi, type Session } from '@railside/domain/accounts';
import { walletApi } from '@railside/domain/wallet';
import { issueResetCode } from '../../apps/server/src/accounts/reset-codes.ts';
import { endSessionsOf } from '../../apps/server/src/accounts/sessions.ts';
import { notify } from '../../apps/server/src/notifications/notify.ts';
import { worded } from '../../apps/server/src/notifications/notify.ts';
import { fill } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

const PASSWORD = 'correct horse';

const press = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();

test('a rider signs up, buys credits, and is told what deleting the account loses', async ({
  open,
  server,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await open(null);
  await press(page, 'Create account');
  await fill(page, { 'Your name': '<b>Test</b> 🐎', Email: email, Password: 'short' });
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText([
    'Use at least 8 characters.',
    'Confirm your age and accept the terms to continue.',
  ]);
  await fill(page, { Password: PASSWORD });
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
  await press(page, 'Create account');
  await page.getByRole('radio', { name: /^Rider/ }).click();
  await press(page, 'Continue');
  await expect(page.getByText('Add your first horse')).toBeVisible();
  await expect(page.getByText('<b>Test</b> 🐎')).toBeVisible();

  await press(page, '0 credits');
  await press(page, 'Buy 50 credits');
  await expect(page.getByText('+50')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('headline-credits')).toHaveText('50');

  await press(page, 'Settings');
  await press(page, 'Delete account');
  await expect(page.getByText('You will lose 50 credits')).toBeVisible();
  await fill(page, { Password: PASSWORD });
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  const signIn = await server.anonymous.send(accountsApi.signIn, {
    body: { email, password: PASSWORD },
  });
  expect(signIn.status).toBe(401);
});

test('a reset code, a wrong password and no signal each get their answer at sign-in', async ({
  open,
  server,
}) => {
  const rider = await server.user('rider');
  const page = await open(null, '/app/reset-password');
  const { code } = await issueResetCode(server.ctx, rider.id);
  await fill(page, { Email: rider.email, 'Reset code': code, 'New password': PASSWORD });
  await press(page, 'Set password and sign in');
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();

  await page.goto('/app/delete-account');
  await press(page, 'Sign in');
  await fill(page, { Email: rider.email, Password: 'wrong' });
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Wrong email or password.');
  await fill(page, { Password: PASSWORD });
  await page.context().setOffline(true);
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await page.context().setOffline(false);
  await press(page, 'Retry');
  // The link that was followed while signed out.
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeVisible();
});

test('a stale token is refreshed once, and an ended session returns to Welcome', async ({
  open,
  server,
}) => {
  const rider = await server.user('rider', { credits: 70 });
  const session: Session = { ...rider.session, accessToken: 'stale' };
  const refreshes: string[] = [];
  const page = await open({ ...rider, session }, '/app/wallet', {
    prepare: async (tab) =>
      tab.on('request', (request) => {
        if (request.url().endsWith(accountsApi.refresh.path)) refreshes.push(request.url());
      }),
  });
  await expect(page.getByText('+70')).toBeVisible();
  expect(refreshes).toHaveLength(1);

  await endSessionsOf(server.ctx, rider.id);
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
});

test('a purchase whose answer is lost is credited once, and the balance opens with no server', async ({
  open,
  server,
}) => {
  const rider = await server.user('rider');
  const page = await open(rider, '/app/wallet');
  await page.route(`**${walletApi.topUp.path}`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await press(page, 'Buy 100 credits');
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await Promise.all([page.waitForResponse(`**${walletApi.topUp.path}`), page.reload()]);
  await expect(page.getByText('+100')).toHaveCount(1);
  expect(await rider.call(walletApi.wallet)).toMatchObject({ balance: 100 });

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByTestId('headline-credits')).toHaveText('100');
  await expect(page.getByText("You're offline").first()).toBeVisible();
});

test('a notification arrives live, in the chosen language, and opens its item', async ({
  open,
  server,
}) => {
  const rider = await server.user('rider');
  const page = await open(rider, '/app/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect.poll(async () => (await rider.call(accountsApi.me)).language).toBe('es');
  await press(page, 'Atrás');

  await notify(server.ctx, rider.id, {
    data: { kind: 'wallet' },
    text: worded('money.granted', { credits: 10 }),
  });
  await press(page, 'Notificaciones, 1 sin leer');
  await page.getByRole('button', { name: /Créditos añadidos.*Nuevo/ }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Cartera' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notificaciones', exact: true })).toBeVisible();
});
