import { randomUUID } from 'node:crypto';
import { accountsApi } from '@railside/domain/accounts';
import { issueResetCode } from '../../apps/server/src/accounts/reset-codes.ts';
import { button, fill } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { loseNextAnswer } from '../support/lostAnswer.ts';
import { doubleTap } from '../support/taps.ts';

test('signing up and changing the password both survive a lost answer', async ({
  open,
  server,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await open(null, '/app/sign-up');
  await fill(page, { 'Your name': 'Test \u202erider', Email: email, Password: 'first password' });
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText(/a character that can't be seen/);
  await fill(page, { 'Your name': 'Test rider' });
  await loseNextAnswer(page, '/auth/signup');
  await button(page, 'Create account').click();
  await button(page, 'Retry').click();
  await page.getByRole('radio', { name: /^Rider/ }).click();
  await button(page, 'Continue').click();

  await button(page, 'Settings').click();
  await button(page, 'Change password').click();
  await fill(page, { 'Current password': 'first password', 'New password': 'second password' });
  await loseNextAnswer(page, '/me/password');
  await button(page, 'Save').click();
  await button(page, 'Retry').click();
  await expect(page.getByText(/^Password changed/)).toBeVisible();
  const body = { email, password: 'second password' };
  expect((await server.anonymous.call(accountsApi.signIn, { body })).user.email).toBe(email);
});

test('a reset whose answer was lost still signs in', async ({ open, server }) => {
  const rider = await server.user('rider');
  const { code } = await issueResetCode(server.ctx, rider.id);
  const page = await open(null, '/app/reset-password');
  await fill(page, { Email: rider.email, 'Reset code': code, 'New password': 'a new password' });
  await loseNextAnswer(page, '/auth/reset');
  await button(page, 'Set password and sign in').click();
  await button(page, 'Retry').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a second phone leaves notifications in Spanish, and says so', async ({ open, server }) => {
  const rider = await server.user('rider');
  await rider.call(accountsApi.changeProfile, { body: { language: 'es' } });
  const page = await open(rider, '/app/settings', { timezoneId: 'America/Denver' });
  const account = () => rider.call(accountsApi.me);
  await expect(page.getByText('Your notifications come in Spanish.')).toBeVisible();
  await expect.poll(account).toMatchObject({ language: 'es', timezone: 'America/Denver' });
  await screenshot(page, 'settings-other-language');

  await button(page, 'Send them in English').click();
  await expect(page.getByText('Your notifications come in')).toBeHidden();
  expect((await account()).language).toBe('en');
});

test('a double tap opens a question without answering or closing it', async ({ open, server }) => {
  const page = await open(await server.user('rider'), '/app/settings');
  // The storage meter moves the button down when it loads.
  await expect(page.getByText(/GB used/)).toBeVisible();
  await doubleTap(button(page, 'Sign out'));
  await button(page, 'Stay signed in').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
