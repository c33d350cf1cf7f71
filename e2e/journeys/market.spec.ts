import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { DAY } from '@railside/domain/core';
import { critiquesApi, type Delivery } from '@railside/domain/critiques';
import { lessonsApi } from '@railside/domain/lessons';
import { operatorApi } from '@railside/domain/operator';
import { safetyApi } from '@railside/domain/safety';
import { walletApi } from '@railside/domain/wallet';
import { hashPassword } from '../../apps/server/src/accounts/hashing.ts';
import { users } from '../../apps/server/src/accounts/tables.ts';
import { demoPdf } from '../../apps/server/src/demo/papers.ts';
import { playableRide } from '../../apps/server/src/testing/media.ts';
import {
  readyDelivery,
  testCritique,
  type CritiqueStage,
} from '../../apps/server/src/testing/critiques.ts';
import { attend, testLesson } from '../../apps/server/src/testing/lessons.ts';
import { AWKWARD_TEXT, REASON, portraitBytes } from '../../apps/server/src/testing/market.ts';
import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { auditBooks } from '../../apps/server/src/wallet/audit.ts';
import { press } from '../support/controls.ts';
import {
  expect,
  screenshot,
  test,
  type ServerProcess,
  type TestUser,
} from '../support/fixtures.ts';
import { act, expectAccessible, openConsole, providerCards } from '../support/market.ts';

// A week has one payout batch, so these tests cannot share a server.
test.use({ ownServer: {} });

test.afterEach(async ({ server }) => {
  expect((await auditBooks(server.ctx.db)).faults).toEqual([]);
});

async function inspect(page: Page, name: string): Promise<void> {
  await screenshot(page, name);
  await expectAccessible(page);
}

async function critiqueAt(
  stage: CritiqueStage,
  server: ServerProcess,
  rider: TestUser,
  provider: TestUser,
): Promise<string> {
  return testCritique({ rider, provider, rideId: (await playableRide(server, rider)).id }, stage);
}

test('a provider goes from application to first payout', async ({ server, open }) => {
  const provider = await server.user('provider', { displayName: AWKWARD_TEXT });
  const app = await open(provider);
  await app.getByRole('checkbox', { name: 'Cutting' }).click();
  await screenshot(app, 'application-1');
  await press(app, 'Continue');
  const chooser = app.waitForEvent('filechooser');
  await app.getByRole('button', { name: /photo/i }).click();
  await (
    await chooser
  ).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: await portraitBytes() });
  await expect(app.locator('img')).toBeVisible();
  await app.getByLabel('Background').fill('Starts young horses on cattle.');
  await inspect(app, 'application-2');
  await press(app, 'Continue');
  await app.getByLabel('Credentials').fill('Licence 0000, for a test.');
  const papers = app.waitForEvent('filechooser');
  await press(app, 'Attach a photo or PDF');
  const licence = Buffer.from(demoPdf(['A test licence']));
  await (
    await papers
  ).setFiles({ name: 'Licence.pdf', mimeType: 'application/pdf', buffer: licence });
  await expect(app.getByRole('button', { name: 'Remove Licence.pdf' })).toBeVisible();
  await screenshot(app, 'application-3');
  await press(app, 'Send application');
  await expect(app.getByText('Your application is pending')).toBeVisible();
  await screenshot(app, 'application-pending');

  const desk = await openConsole(open, await server.user('admin'), '/providers');
  const application = desk.getByRole('article', { name: AWKWARD_TEXT });
  await expect(application).toContainText('Licence 0000');
  await expect(application.getByRole('img')).toHaveJSProperty('naturalWidth', 96);
  const certificate = application.getByRole('link', { name: 'Licence.pdf' });
  const sent = await desk.request.get(String(await certificate.getAttribute('href')));
  expect(await sent.body()).toEqual(licence);
  await inspect(desk, 'console-providers');
  await act(application, 'Approve', 'Licence, photo and a call');

  await app.getByLabel('Critique price').fill('70');
  await app.getByLabel('Live price per 30 minutes').fill('90');
  await press(app, 'Save prices');
  await press(app, 'Not now');
  await app.getByRole('tab', { name: 'You' }).click();
  await expect(app.getByRole('heading', { name: AWKWARD_TEXT })).toBeVisible();
  await screenshot(app, 'you');

  const passwordHash = await hashPassword('correct horse');
  await server.ctx.db.update(users).set({ passwordHash });
  await app.getByRole('tab', { name: 'Earnings' }).click();
  await press(app, /^How you are paid/);
  await app.getByLabel('Details').fill('Account 00123');
  await app.getByLabel('Your Railside password', { exact: true }).fill('correct horse');
  await screenshot(app, 'payout-method');
  await press(app, 'Save');
  await expect(app.getByRole('button', { name: /How you are paid.*Bank transfer/ })).toBeVisible();

  const rider = await server.user('rider', { credits: 70 });
  await critiqueAt('delivered', server, rider, provider);

  await desk.getByRole('link', { name: 'Payouts' }).press('Enter');
  await act(desk, 'Run batch');
  await expect(desk.getByRole('row', { name: AWKWARD_TEXT })).toContainText('56.00 USD');
  await inspect(desk, 'console-batch');
  const download = desk.waitForEvent('download');
  await press(desk, 'Export CSV');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(`"'=1+1, ""Zoë""`);
  expect(csv).toContain('"Bank transfer: Account 00123"');
  await act(desk, 'Mark sent');
  await expect(desk.getByRole('cell', { name: 'Sent', exact: true })).toBeVisible();
  await desk.getByRole('link', { name: 'Log' }).press('Enter');
  await expect(desk.getByRole('row')).toContainText([
    'When',
    'Payout sent',
    'Export payouts',
    'Run payouts',
    'Licence, photo and a call',
  ]);
  await inspect(desk, 'console-log');

  await app.getByRole('tab', { name: 'Earnings' }).click();
  await expect(app.getByText('Paid out', { exact: true }).locator('..')).toContainText(
    '56 credits',
  );
});

test('a critique is reported and refunded after its payout @long', async ({ server, open }) => {
  const operator = await server.user('admin');
  const rider = await server.user('rider', { credits: 70 });
  const provider = await testProvider(server, { critiquePrice: 70 });
  const id = await critiqueAt('in_review', server, rider, provider);
  const body: Delivery = {
    ...(await readyDelivery(provider, id)),
    playback: [{ t: 0, rideSec: 0.5, rate: 0 }],
    annotations: [
      {
        tStart: 0.5,
        tEnd: 2,
        pausedAtSec: 0.5,
        shape: 'arrow',
        color: '#FF005E',
        points: [
          [0.8, 0.2],
          [0.5, 0.6],
        ],
      },
    ],
  };
  await provider.call(critiquesApi.deliver, { params: { id }, body });
  await operator.call(operatorApi.runBatch);

  const app = await open(rider, `/app/critiques/${id}`);
  await press(app, 'Report a problem');
  await app.getByLabel('What went wrong?').fill(AWKWARD_TEXT);
  await inspect(app, 'report');
  await press(app, 'Send report');
  await press(app, 'See your report');

  const desk = await openConsole(open, operator, '/reports');
  await expect(desk.getByRole('cell', { name: AWKWARD_TEXT })).toBeVisible();
  await desk.getByRole('link', { name: 'Critique' }).press('Enter');
  await expect(desk.locator('audio')).toHaveJSProperty('readyState', 4);
  await desk.getByRole('slider', { name: 'Narration' }).fill('1');
  await expect(desk.locator('svg path')).toHaveCount(1);
  const shownSec = await desk.locator('video').evaluate((it: HTMLVideoElement) => it.currentTime);
  expect(shownSec).toBeCloseTo(0.5, 1);
  await inspect(desk, 'console-report');
  await act(desk, 'Refund', 'The critique was of another ride.');

  await expect(app.getByText('The critique was of another ride.').last()).toBeVisible();
  expect(await rider.call(walletApi.wallet)).toMatchObject({ available: 70 });
  expect(await provider.call(walletApi.earnings)).toMatchObject({ pending: -56 });
});

test('a provider is suspended with open work @long', async ({ server, open }) => {
  const rider = await server.user('rider', { credits: 100 });
  const provider = await testProvider(server, { displayName: 'Test Trainer' });
  const missed = await testLesson(server, rider, provider);
  await attend(server, missed, { seats: ['coach'], from: 0, to: 12 });
  await server.advance(DAY);
  await rider.call(safetyApi.report, {
    body: { kind: 'lesson', targetId: missed.id, reason: REASON },
  });
  const lesson = await testLesson(server, rider, provider, { startsInMin: 120 });
  const critique = { id: await critiqueAt('accepted', server, rider, provider) };

  const find = await open(rider, '/app/find');
  await providerCards(find).click();
  await expect(find.getByRole('button', { name: 'Request critique' })).toBeVisible();
  await inspect(find, 'provider');
  const app = await open(provider);
  await expect(app.getByRole('tab', { name: 'Queue' })).toBeVisible();

  const desk = await openConsole(open, await server.user('admin'), '/reports');
  await desk.getByRole('link', { name: 'Lesson' }).press('Enter');
  await expect(desk.getByRole('row', { name: 'Provider In the room 0:00 12:00' })).toBeVisible();
  await screenshot(desk, 'console-lesson');
  await desk.getByRole('link', { name: 'Test Trainer' }).press('Enter');
  await expect(desk.getByRole('region', { name: 'Ledger' })).toBeVisible();
  await inspect(desk, 'console-user');
  await act(desk, 'Suspend', 'Your licence has lapsed.');

  await expect(app.getByRole('heading', { name: 'Your profile is suspended' })).toBeVisible();
  await screenshot(app, 'suspended');
  expect(await rider.call(lessonsApi.get, { params: lesson })).toMatchObject({
    status: 'cancelled',
  });
  expect(await rider.call(critiquesApi.get, { params: critique })).toMatchObject({
    status: 'expired',
  });
  expect(await rider.call(walletApi.wallet)).toMatchObject({ available: 60, held: 0 });
  await find.goto('/app/find');
  await expect(find.getByText('No providers yet.')).toBeVisible();
  await inspect(find, 'find-empty');
});
