import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { accountsApi } from '@railside/domain/accounts';
import { mailApi } from '@railside/domain/mail';
import { clientFor } from '../../apps/server/src/testing/client.ts';
import { button, fill, press, shown } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

const PASSWORD = 'correct horse';

/** Waits for an address's nth mail on the demo's page. */
async function mailTo(inbox: Page, email: string, nth: number): Promise<Locator> {
  const mail = inbox.getByRole('article').filter({ hasText: email });
  await expect.poll(() => inbox.goto('/demo/mail').then(() => mail.count())).toBe(nth);
  return mail.first();
}

test('a new rider mends a mistyped address, confirms it and chooses their mail', async ({
  open,
  server,
}) => {
  const email = `${randomUUID()}@example.com`;
  const session = await server.anonymous.call(accountsApi.signUp, {
    body: {
      email: `typo-${randomUUID()}@example.com`,
      password: PASSWORD,
      displayName: 'Ada',
      adult: true,
      acceptsTerms: true,
    },
  });
  const rider = clientFor(server.url, session.accessToken);
  const user = await rider.call(accountsApi.chooseRole, { body: { role: 'rider' } });
  const page = await open({
    ...rider,
    ...user,
    token: session.accessToken,
    session: { ...session, user },
  });

  await press(page, /^Confirm your email/);
  await press(page, 'Use a different email');
  await fill(page, { 'New email': email, 'Current password': PASSWORD });
  await press(page, 'Email me a code');
  const mail = await mailTo(await page.context().newPage(), email, 1);
  await fill(page, { 'Confirmation code': await mail.getByText(/^\d{6}$/).innerText() });
  await press(page, 'Continue');
  await expect(button(page, /^Confirm your email/)).toBeHidden();

  await press(page, 'Settings');
  await expect(shown(page, email)).toBeVisible();
  await press(page, 'Email');
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect
    .poll(async () => (await rider.call(mailApi.settings)).topics)
    .not.toContain('messages');
});

test('a forgotten password is reset by its link, signed out or signed in', async ({
  open,
  server,
}) => {
  const { email } = await server.user('rider');
  const page = await open(null, '/app/sign-in');
  async function resetByLink(nth: number): Promise<void> {
    await (await mailTo(page, email, nth)).getByRole('link').click();
    await fill(page, { 'New password': `${PASSWORD} ${nth}` });
    await press(page, 'Set password and sign in');
    await expect(shown(page, 'Add your first horse')).toBeVisible();
  }

  await fill(page, { Email: email });
  await press(page, 'Forgot your password?');
  await press(page, 'Email me a code');
  await expect(shown(page, /^If that email has an account/)).toBeVisible();
  await resetByLink(1);

  await server.anonymous.call(mailApi.forgotPassword, { body: { email } });
  await resetByLink(2);
  await page.reload();
  await expect(shown(page, 'Add your first horse')).toBeVisible();
});
