import { accountsApi } from '@railside/domain/accounts';
import { providersApi } from '@railside/domain/providers';
import { walletApi } from '@railside/domain/wallet';
import { createUser } from '../../apps/server/src/accounts/users.ts';
import { REASON, applicationOf, decideOn } from '../../apps/server/src/testing/market.ts';
import { LAPTOP } from '../support/browser.ts';
import { button } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { loseNextAnswer } from '../support/lostAnswer.ts';
import { act, expectAccessible, openConsole } from '../support/market.ts';
import { doubleTap } from '../support/taps.ts';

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

test('a grant is made once after a lost answer or a double click, and the next goes through', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const page = await openConsole(open, await server.user('admin'), `/users/${rider.id}`);
  const dialog = page.getByRole('dialog');
  const confirm = dialog.getByRole('button', { name: 'Grant credits' });
  const grants = async () =>
    (await rider.call(walletApi.history)).items.map(({ credits }) => credits).reverse();
  async function begin(credits: string, reason = 'Paid by cheque'): Promise<void> {
    await button(page, 'Grant credits').first().press('Enter');
    await dialog.getByLabel('Credits').fill(credits);
    await dialog.getByLabel('Reason').fill(reason);
  }
  async function sendUnanswered(credits: string): Promise<void> {
    await begin(credits);
    await loseNextAnswer(page, '/grants');
    await confirm.click();
    await expect(dialog.getByRole('alert')).toContainText('It may have gone through.');
  }

  await sendUnanswered('30');
  await screenshot(page, 'console-lost-answer');
  await confirm.click();
  await expect(dialog).toBeHidden();
  expect(await grants()).toEqual([30]);

  await sendUnanswered('40');
  await page.keyboard.press('Escape');
  await begin('50');
  await doubleTap(confirm);
  await expect(dialog).toBeHidden();
  expect(await grants()).toEqual([30, 40, 50]);

  await begin('60', '  ');
  await confirm.click();
  await expect(dialog.getByLabel('Reason')).toHaveJSProperty(
    'validationMessage',
    'Write a few words.',
  );
});

test('a double click does not confirm the dialog that it opens', async ({ server, open }) => {
  const page = await openConsole(open, await server.user('admin'), '/payouts');
  const opener = button(page, 'Run batch').first();
  const dialog = page.getByRole('dialog');
  await opener.press('Enter');
  const spot = await dialog.getByRole('button', { name: 'Run batch' }).boundingBox();
  await page.keyboard.press('Escape');
  // Some window size puts any row's button where its dialog's will be.
  await opener.evaluate((element, box) => {
    element.style.cssText = `position: fixed; left: ${box?.x}px; top: ${box?.y}px`;
  }, spot);

  const sent: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(request.url()));
  await doubleTap(opener);
  await expect(dialog).toBeVisible();
  expect(sent).toEqual([]);
});

test('the console shows an earlier rejection, and words its faults', async ({ server, open }) => {
  const operator = await server.user('admin');
  const applicant = await server.user('provider');
  const body = await applicationOf(applicant);
  await applicant.call(providersApi.apply, { body });
  await decideOn(operator, applicant, 'reject');
  await applicant.call(providersApi.apply, { body });

  const page = await openConsole(open, operator, `/users/${applicant.id}`);
  await expect(page.getByRole('article')).toContainText('Rejected before');
  await expect(page.getByText('Rejected by Test admin').locator('..')).toContainText(REASON);
  await screenshot(page, 'console-rejected-before');

  await page.goto('/console/#/users/nobody');
  await expect(page.getByRole('alert')).toHaveText('There is nothing at this address.');
  await page.route('**/operator/actions*', (route) => route.fulfill({ status: 502, body: 'Bad' }));
  await page.getByRole('link', { name: 'Log' }).press('Enter');
  await expect(page.getByRole('alert')).toHaveText(
    'The server has a problem just now. Try again in a moment.',
  );
});
