// A new deployment's first day, with only the installed command, browsers and mailboxes.
import { expect, test, type BrowserContextOptions, type Page } from '@playwright/test';
import { MINUTE } from '@railside/domain/core';
import { demoPdf } from '../../apps/server/src/demo/papers.ts';
import { temporaryFolder } from '../../apps/server/src/testing/cluster.ts';
import type { Mailpit, ReceivedMail } from '../../apps/server/src/testing/mailpit.ts';
import { portraitBytes } from '../../apps/server/src/testing/market.ts';
import { LAPTOP, SMALL_PHONE } from '../support/browser.ts';
import { button, choose, fill, press, shown, write } from '../support/controls.ts';
import { prepareDeployment } from '../support/deployment.ts';
import { screenshot } from '../support/fixtures.ts';
import { act, providerCards } from '../support/market.ts';
import { startBrowser } from '../support/webApp.ts';

const FOUNDER = 'founder@example.com';
const COACH = 'coach@example.com';
const RIDER = 'rider@example.com';

/** News is mailed half a minute after its notification. */
async function mailTo(mailpit: Mailpit, address: string, about: RegExp): Promise<ReceivedMail> {
  const find = async () => (await mailpit.mailTo(address)).find((mail) => about.test(mail.subject));
  await expect.poll(find, { timeout: 2 * MINUTE, message: `mail ${about}` }).toBeDefined();
  return (await find()) as ReceivedMail;
}

async function followLink(page: Page, mail: ReceivedMail, name: string): Promise<void> {
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await screenshot(page, `deployment-mail-${mail.subject.replace(/\W+/g, '-')}`);
  await page.getByRole('link', { name, exact: true }).click();
}

async function signUp(page: Page, name: string, Email: string, role: RegExp): Promise<void> {
  await page.goto('/');
  await press(page, 'Create account');
  await fill(page, { 'Your name': name, Email, Password: 'correct horse' });
  await page.getByRole('checkbox', { name: /I accept the terms/ }).click();
  await screenshot(page, 'deployment-sign-up');
  await press(page, 'Create account');
  await choose(page, role);
  await press(page, 'Continue');
}

async function pickFile(page: Page, control: RegExp, name: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, control);
  const mimeType = name.endsWith('.pdf') ? 'application/pdf' : 'image/png';
  await (await chooser).setFiles({ name, mimeType, buffer });
}

test('a packed install behind Caddy opens for business', async () => {
  test.setTimeout(15 * MINUTE);
  await using cleanup = new AsyncDisposableStack();
  const site = await prepareDeployment(cleanup);
  const { mailpit } = site;
  const errors: Error[] = [];

  /** Gives the way to start one person's browser, again and again. */
  async function computer(options: BrowserContextOptions): Promise<() => Promise<Page>> {
    const profile = await temporaryFolder(cleanup);
    return async () => {
      const starting = startBrowser(profile, { ...options, baseURL: site.url }, [site.trustFlag]);
      const page = await cleanup.use(await starting).newPage();
      return page.on('pageerror', (error) => errors.push(error));
    };
  }
  const [openCoach, openRider] = [await computer(SMALL_PHONE), await computer(SMALL_PHONE)];
  const desk = await (await computer(LAPTOP))();

  const added = await site.railside('operator', 'add', FOUNDER).ended;
  const serving = site.railside('serve');
  await serving.printed(/Set RAILSIDE_CONTACT[^]*Railside is serving/);

  await test.step('the founder sets prices and terms', async () => {
    await desk.goto('/console');
    await desk.getByLabel('Email').fill(FOUNDER);
    await desk.getByLabel('Password').fill(/Password: (\S+)/.exec(added.output)?.[1] ?? '');
    await press(desk, 'Sign in');
    await expect(desk.getByText(/There is no contact/)).toBeInViewport();
    await expect(desk.getByText(/no mail server|plain HTTP/)).toBeHidden();
    await screenshot(desk, 'deployment-overview-new');
    await desk.getByRole('link', { name: 'Set prices' }).click();
    await desk.getByLabel(/^50 credits/).fill('55');
    await desk.getByLabel('How to pay, in English').fill('Bank transfer to account 00123.');
    await screenshot(desk, 'deployment-prices');
    await act(desk, 'Save prices');
    await button(desk, 'Terms').press('Enter');
    await desk.getByLabel('Terms, in English').fill('Wear a helmet.');
    await desk.getByLabel('Privacy, in English').fill('Your videos are yours.');
    await screenshot(desk, 'deployment-terms');
    await act(desk, 'Publish');
  });

  await test.step('a coach applies, and confirms their address by its link', async () => {
    const page = await openCoach();
    await signUp(page, 'Test Coach', COACH, /^Provider/);
    await page.getByRole('checkbox', { name: 'Dressage' }).click();
    await press(page, 'Continue');
    await pickFile(page, /photo/i, 'me.png', await portraitBytes());
    await expect(page.locator('img')).toBeVisible();
    await page.getByLabel('Background').fill('Starts young horses under saddle.');
    await press(page, 'Continue');
    await page.getByLabel('Credentials').fill('Licence 0000, for a test.');
    await pickFile(page, /^Attach/, 'Licence.pdf', Buffer.from(demoPdf(['A test licence'])));
    await expect(button(page, 'Remove Licence.pdf')).toBeVisible();
    await screenshot(page, 'deployment-certificates');
    await press(page, 'Send application');
    await expect(button(page, /^Confirm your email/)).toBeVisible();
    await screenshot(page, 'deployment-pending');
    await followLink(page, await mailTo(mailpit, COACH, /^Confirm/), 'Confirm my email');
    await press(page, 'Confirm my email');
    await expect(shown(page, 'Your email is confirmed')).toBeVisible();
    await screenshot(page, 'deployment-confirmed');
    await page.getByRole('main').getByRole('link').first().click();
    await expect(shown(page, 'Your application is pending')).toBeVisible();
    await page.context().close();
  });

  await test.step('the founder approves', async () => {
    await desk.goto('/console');
    await desk.getByRole('link', { name: /^1 Application/ }).click();
    const application = desk.getByRole('article', { name: 'Test Coach' });
    const download = desk.waitForEvent('download');
    await application.getByRole('link', { name: 'Licence.pdf' }).press('Enter');
    expect(await (await download).failure()).toBeNull();
    await screenshot(desk, 'deployment-application');
    await act(application, 'Approve', 'Licence and a call');
  });

  const rider = await test.step('a rider signs up, confirms by code and adds a horse', async () => {
    const page = await openRider();
    await signUp(page, 'Test Rider', RIDER, /^Rider/);
    await screenshot(page, 'deployment-home');
    await press(page, /^Confirm your email/);
    await screenshot(page, 'deployment-code');
    await write(page, 'Confirmation code', (await mailTo(mailpit, RIDER, /^Confirm/)).code);
    await press(page, 'Continue');
    await page.getByRole('tab', { name: 'Horses' }).click();
    await press(page, 'Add a horse');
    await write(page, 'Name', 'Juniper');
    await press(page, 'Save horse');
    await press(page, 'Log a ride');
    await write(page, 'Note', 'Soft in the left rein');
    await press(page, 'Save ride');
    await expect(button(page, /Soft in the left rein/)).toBeVisible();
    return page;
  });

  await test.step('the rider orders credits, and the founder confirms the payment', async () => {
    await rider.goto('/');
    await press(rider, '0 credits');
    await screenshot(rider, 'deployment-wallet');
    await press(rider, '50 credits $55.00');
    await press(rider, 'Place order');
    const order = rider.getByRole('dialog').filter({ hasText: 'account 00123' });
    const reference = await order.getByText(/^RF/).innerText();
    await screenshot(rider, 'deployment-order');
    await desk.getByRole('link', { name: 'Orders' }).press('Enter');
    await desk.getByRole('link', { name: reference }).press('Enter');
    await act(desk, 'Confirm payment');
    await screenshot(desk, 'deployment-paid');
    await expect(rider.getByTestId('headline-credits')).toHaveText('50');
  });

  await test.step("the approval's mail leads the coach to prices and hours", async () => {
    const page = await openCoach();
    await followLink(page, await mailTo(mailpit, COACH, /approved/i), 'Open Railside');
    await page.getByLabel('Critique price').fill('20');
    await page.getByLabel('Live price per 30 minutes').fill('30');
    await press(page, 'Save prices');
    await press(page, 'Add hours on Monday');
    await press(page, 'Done');
    await press(page, 'Save');
    await expect(page.getByRole('tab', { name: 'Lessons' })).toBeVisible();
    await page.context().close();
  });

  await test.step('the rider books, and the coach gets the mail', async () => {
    await rider.goto('/');
    await rider.getByRole('tab', { name: 'Find' }).click();
    await providerCards(rider).click();
    await press(rider, /^Book live lesson/);
    const times = rider.getByRole('radio', { name: /\d:\d\d/ });
    await times.first().click();
    await press(rider, /^Book (Mon|to)/i);
    await expect(rider.getByText('Test Coach · Juniper · 30 min')).toBeVisible();

    const booking = await mailTo(mailpit, COACH, /book|lesson/i);
    expect(booking.text).toContain('Test Rider');
    expect(booking.files).toEqual([expect.stringContaining('BEGIN:VEVENT')]);
    const page = await openCoach();
    await followLink(page, booking, 'Open Railside');
    await expect(shown(page, 'Test Rider · Juniper · 30 min')).toBeVisible();
    await followLink(page, booking, 'Unsubscribe');
    await screenshot(page, 'deployment-unsubscribe');
    await press(page, 'Stop emails about lessons');
    await page.getByRole('link', { name: 'Continue in this browser' }).click();
    await expect(page.getByRole('switch', { name: /^Lessons/ })).not.toBeChecked();
    await screenshot(page, 'deployment-topics');
    await page.context().close();
  });

  await test.step('the rider resets a forgotten password, and closes the browser', async () => {
    await rider.goto('/');
    await press(rider, 'Settings');
    await press(rider, 'Sign out');
    await rider.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await press(rider, 'Sign in');
    await write(rider, 'Email', RIDER);
    await press(rider, 'Forgot your password?');
    await press(rider, 'Email me a code');
    await followLink(rider, await mailTo(mailpit, RIDER, /^Reset/), 'Choose a new password');
    await write(rider, 'New password', 'battery staple');
    await screenshot(rider, 'deployment-reset');
    await press(rider, 'Set password and sign in');
    await expect(button(rider, '20 credits')).toBeVisible();
    await rider.getByRole('tab', { name: 'Horses' }).click();
    await expect(button(rider, /^Juniper/).first()).toBeVisible();
    await rider.context().close();
  });

  await test.step("the founder's figures and books agree", async () => {
    await desk.getByRole('link', { name: 'Overview' }).press('Enter');
    await expect(desk.getByRole('row', { name: /^Paid for orders.*55\.00 USD/ })).toBeVisible();
    await screenshot(desk, 'deployment-overview');
    expect((await site.railside('audit').ended).output).toContain('The books balance');
    const { code, output } = await serving.stop();
    expect(code).toBe(0);
    expect(output).not.toMatch(/@example\.com|"level":(50|60|"error")/);
  });

  await test.step('the journal opens with no signal', async () => {
    const page = await openRider();
    await page.context().setOffline(true);
    await page.goto('/');
    await page.getByRole('tab', { name: 'Horses' }).click();
    await button(page, /^Juniper/)
      .first()
      .click();
    await expect(button(page, /Soft in the left rein/)).toBeVisible();
    await screenshot(page, 'deployment-offline');
  });
  expect(errors).toEqual([]);
});
