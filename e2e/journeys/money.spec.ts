import type { Page } from '@playwright/test';
import { notificationsApi } from '@railside/domain/notifications';
import { operatorApi } from '@railside/domain/operator';
import { providersApi } from '@railside/domain/providers';
import { reviewsApi } from '@railside/domain/reviews';
import { safetyApi } from '@railside/domain/safety';
import { walletApi } from '@railside/domain/wallet';
import { testCritique } from '../../apps/server/src/testing/critiques.ts';
import { REASON, chargedLesson } from '../../apps/server/src/testing/market.ts';
import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { button, shown } from '../support/controls.ts';
import { critiqueAt } from '../support/critiques.ts';
import { reloadAfterTyping } from '../support/drafts.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { layoutFaults } from '../support/layout.ts';
import { loseNextAnswer } from '../support/lostAnswer.ts';
import { act, expectAccessible, openConsole } from '../support/market.ts';
import { doubleTap } from '../support/taps.ts';

const reviewText = (page: Page) =>
  page.getByLabel('What should other riders know?').filter({ visible: true });

test('a pack is bought once, through a double tap, a lost answer and a reload', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const page = await open(rider, '/app/wallet');
  const available = page.getByTestId('headline-credits');
  const purchases = async () =>
    (await rider.call(walletApi.history)).items.map(({ credits }) => credits);

  await doubleTap(button(page, 'Buy 50 credits'));
  await expect(available).toHaveText('50');
  await expect(button(page, 'Buy 100 credits')).toBeEnabled();
  expect(await purchases()).toEqual([50]);

  // The server credits the receipt every time, and the phone never hears so.
  await page.route('**/wallet/topups', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await button(page, 'Buy 100 credits').click();
  await expect(shown(page, 'Your purchase is safe')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  const handedIn = page.waitForResponse('**/wallet/topups');
  await page.reload();
  expect((await handedIn).ok()).toBe(true);
  await expect(available).toHaveText('150');
  await expect(shown(page, 'Your purchase is safe')).toBeHidden();
  expect(await purchases()).toEqual([100, 50]);
});

test('a review stays with its critique through a tapped notification and a reload', async ({
  server,
  open,
}) => {
  const { rider, rideId, id: first } = await critiqueAt(server, 'delivered');
  const page = await open(rider, `/app/critiques/${first}`);
  await page.getByRole('radio', { name: '2 stars' }).click();
  await reviewText(page).fill('About the first one.');

  const provider = await testProvider(server, { displayName: 'Second Trainer' });
  // The banner goes by itself, so the tap is waiting for it before it comes.
  const [second] = await Promise.all([
    testCritique({ rider, provider, rideId }, 'delivered'),
    page.getByText('Your critique is ready').click(),
  ]);
  await expect(page).toHaveURL(new RegExp(second));
  await expect(reviewText(page)).toHaveValue('');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await button(page, 'Post review').click();
  await expect(button(page, 'Edit review')).toBeVisible();

  await page.goto(`/app/critiques/${first}`);
  await expect(reviewText(page)).toHaveValue('About the first one.');
  await loseNextAnswer(page, '/reviews');
  await button(page, 'Post review').click();
  await expect(button(page, 'Edit review')).toBeVisible();
  const reviewOf = async (itemId: string) =>
    (await rider.call(reviewsApi.ofItem, { query: { itemId } })).items;
  expect(await reviewOf(first)).toMatchObject([{ stars: 2, text: 'About the first one.' }]);
  expect(await reviewOf(second)).toMatchObject([{ stars: 5, text: '' }]);
});

test('a refund gives the rider its reason, ends reporting and leaves the review theirs @long', async ({
  server,
  open,
}) => {
  const { rider, provider, rideId, id } = await critiqueAt(server, 'delivered');
  const other = await testProvider(server, { displayName: 'Second Trainer' });
  await testCritique({ rider, provider: other, rideId }, 'delivered');
  await rider.call(reviewsApi.post, { body: { itemId: id, stars: 4, text: 'Mostly useful.' } });

  const app = await open(rider, `/app/critiques/${id}`, SMALL_PHONE);
  await button(app, 'Report a problem').click();
  await app.getByLabel('What went wrong?').fill('Half of it has no s');
  await screenshot(app, 'money-report');
  await reloadAfterTyping(app, 'Half of it has no s');
  await expect(app.getByLabel('What went wrong?')).toHaveValue('Half of it has no s');
  await app.goto(`/app/critiques/${id}`);
  await expect(button(app, 'Report a problem')).toBeVisible();

  const desk = await openConsole(open, await server.user('admin'), `/users/${rider.id}`);
  const charge = desk.getByRole('row', { name: /Charged .* Test Trainer/ });
  await expect(charge).toBeVisible();
  await screenshot(desk, 'money-console-ledger');
  await charge.getByRole('link', { name: /Critique requested/ }).press('Enter');
  await button(desk, 'Play').press('Enter');
  await expect(desk.getByRole('slider', { name: 'Narration' })).toHaveValue(/^(1\.9|2)/);
  await expect(button(desk, 'Play')).toBeVisible();
  await screenshot(desk, 'money-console-critique');
  await expectAccessible(desk);
  await act(desk, 'Refund', 'Half of the sound was missing.');
  await expect(desk.getByText('Half of the sound was missing.')).toBeVisible();
  await expect(button(desk, 'Refund')).toBeHidden();

  await expect(shown(app, 'Half of the sound was missing.')).toBeVisible();
  await expect(button(app, 'Report a problem')).toBeHidden();
  await expect(app.getByText('The refund does not remove your review.')).toBeVisible();
  await shown(app, 'Half of the sound was missing.').scrollIntoViewIfNeeded();
  await screenshot(app, 'money-refunded');
  await button(app, 'Edit review').click();
  await app.getByRole('radio', { name: '2 stars' }).click();
  await button(app, 'Save').click();
  await expect(button(app, 'Edit review')).toBeVisible();
  const profile = await rider.call(providersApi.get, { params: provider });
  expect(profile).toMatchObject({ ratingCount: 1, ratingAvg: 2 });
});

test.describe(() => {
  // A week has one payout batch.
  test.use({ ownServer: {} });

  test('Earnings follows a report, a payout and a refund', async ({ server, open }) => {
    const operator = await server.user('admin');
    const rider = await server.user('rider', { credits: 80, displayName: 'Test Rider' });
    const provider = await testProvider(server);
    const itemId = await chargedLesson(server, rider, provider);
    await chargedLesson(server, rider, provider);
    const page = await open(provider, '/app/earnings', SMALL_PHONE);
    const latestNotice = async () => (await provider.call(notificationsApi.list)).items[0]?.title;
    const line = (label: string) => shown(page, label).first().locator('..');
    await expect(shown(page, 'Your next weekly payout will be 64 credits.')).toBeVisible();

    const report = await rider.call(safetyApi.report, {
      body: { kind: 'lesson', targetId: itemId, reason: REASON },
    });
    await expect(shown(page, '32 credits are held back')).toBeVisible();
    await expect(page.getByText('Earn 18 more for the next one.')).toBeVisible();
    await expect(shown(page, 'Reported')).toHaveCount(1);
    await screenshot(page, 'money-held-back');
    expect(await layoutFaults(page)).toEqual([]);

    const body = { outcome: 'dismissed', note: REASON } as const;
    await operator.call(operatorApi.decideReport, { params: report, body });
    const { week } = await operator.call(operatorApi.runBatch);
    expect(await latestNotice()).toBe('Your payout is on its way');
    await expect(line('On its way')).toContainText('64 credits');

    const desk = await openConsole(open, operator, `/payouts/${week}`);
    await act(desk, 'Mark sent');
    expect(await latestNotice()).toBe('You have been paid');
    await expect(line('Paid out')).toContainText('64 credits');

    await operator.call(operatorApi.refund, { body: { kind: 'lesson', itemId, note: REASON } });
    await expect(page.getByText('32 credits come out of your next earnings.')).toBeVisible();
    await screenshot(page, 'money-below-zero');
  });
});
