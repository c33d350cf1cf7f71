import { critiquesApi } from '@railside/domain/critiques';
import { providersApi } from '@railside/domain/providers';
import { safetyApi } from '@railside/domain/safety';
import { walletApi } from '@railside/domain/wallet';
import { testCritique } from '../../apps/server/src/testing/critiques.ts';
import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { createRecord, editRecord } from '../../apps/server/src/testing/records.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { button, press, shown, write } from '../support/controls.ts';
import { critiqueAt, riderAndProvider } from '../support/critiques.ts';
import { reloadAfterTyping } from '../support/drafts.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { layoutFaults } from '../support/layout.ts';
import { loseNextAnswer } from '../support/lostAnswer.ts';

test('a request whose answer was lost is shown, held once, and can be withdrawn', async ({
  server,
  open,
}) => {
  const { rider, provider, rideId } = await riderAndProvider(server);
  const page = await open(
    rider,
    `/app/request-critique?providerId=${provider.id}&rideId=${rideId}`,
    SMALL_PHONE,
  );
  const questions = page.getByRole('textbox', { name: 'Your questions' });
  await questions.fill('Is my leg too far back?');
  await expect(button(page, 'Send request')).toBeEnabled();
  await reloadAfterTyping(page, 'Is my leg too far back?');
  await expect(questions).toHaveValue('Is my leg too far back?');

  await loseNextAnswer(page, '/critiques');
  await press(page, 'Send request');
  await expect(shown(page, 'This provider already has this ride')).toBeVisible();
  await screenshot(page, 'request-already-open');
  await page.reload();
  await expect(questions).toHaveValue('Is my leg too far back?');
  await expect(button(page, 'Send request')).toBeHidden();
  await press(page, 'See the request');
  await expect(page.getByTestId('critique-status')).toContainText('20 credits held');
  expect(await rider.call(walletApi.wallet)).toEqual({ balance: 50, held: 20, available: 30 });

  await button(page, 'Withdraw request').scrollIntoViewIfNeeded();
  await screenshot(page, 'request-open');
  await press(page, 'Withdraw request');
  await screenshot(page, 'request-withdraw');
  await press(page, 'Withdraw');
  await expect(shown(page, 'You withdrew this request')).toBeVisible();
  expect(await rider.call(walletApi.wallet)).toEqual({ balance: 50, held: 0, available: 50 });
  await page.goto('/app/wallet');
  await expect(button(page, /Returned.*Withdrawn/)).toBeVisible();
  await button(page, /Returned.*Withdrawn/).scrollIntoViewIfNeeded();
  await screenshot(page, 'request-wallet');
});

test('a ride that is handed back goes to someone else with its questions', async ({
  server,
  open,
}) => {
  const { rider, provider, id } = await critiqueAt(server, 'in_review');
  const other = await testProvider(server, { displayName: `Other ${id.slice(0, 8)}` });
  const coach = await open(provider, `/app/critiques/${id}`, SMALL_PHONE);
  await press(coach, 'Hand this ride back');
  await write(coach, 'Reason', 'I broke my wrist.');
  await screenshot(coach, 'request-hand-back');
  await reloadAfterTyping(coach, 'I broke my wrist.');
  await press(coach, 'Hand this ride back');
  await expect(coach.getByRole('textbox', { name: 'Reason' })).toHaveValue('I broke my wrist.');
  await press(coach, 'Hand back');
  await expect(shown(coach, 'You handed this ride back')).toBeVisible();
  await screenshot(coach, 'request-handed-back-provider');

  // A shared server lists many providers, so the page is given only these two.
  const page = await open(rider, `/app/critiques/${id}`, {
    ...SMALL_PHONE,
    prepare: (tab) =>
      tab.route(/\/providers(\?|$)/, async (route) => {
        const items = await Promise.all(
          [provider, other].map((each) =>
            rider.call(providersApi.get, { params: { id: each.id } }),
          ),
        );
        await route.fulfill({ json: { items, nextCursor: null } });
      }),
  });
  await expect(shown(page, 'Test Trainer handed this ride back')).toBeVisible();
  await expect(shown(page, 'I broke my wrist.')).toBeVisible();
  expect(await layoutFaults(page)).toEqual([]);
  await screenshot(page, 'request-handed-back');
  await press(page, 'Ask someone else');
  await expect(button(page, /Other /)).toBeVisible();
  await expect(button(page, /Test Trainer/)).toBeHidden();
  await press(page, /Other /);
  await screenshot(page, 'request-instead');
  await press(page, 'Send request');
  await expect
    .poll(async () => (await other.call(critiquesApi.queue, { query: {} })).items)
    .toMatchObject([{ questions: 'Am I leaning forward?' }]);
});

test('a ride shows all its critiques, and its horse and a block reach the provider', async ({
  server,
  open,
}) => {
  const { rider, rideId } = await critiqueAt(server, 'delivered');
  await rider.call(walletApi.topUp, { body: { receipt: `credits_50:${rideId}` } });
  const judge = await testProvider(server, { displayName: 'Test Judge' });
  const busy = await testProvider(server);
  const id = await testCritique({ rider, provider: judge, rideId }, 'accepted');
  const params = { id: await testCritique({ rider, provider: busy, rideId }) };
  await busy.call(critiquesApi.decline, { params, body: { reason: 'Away.' } });

  const page = await open(rider, `/app/rides/${rideId}`, SMALL_PHONE);
  await expect(button(page, /Critique ready.*Test Trainer/)).toBeVisible();
  await button(page, /Critique ready/).scrollIntoViewIfNeeded();
  await screenshot(page, 'request-ride');
  await press(page, /Test Judge/);

  const coach = await open(judge, `/app/critiques/${id}`);
  await expect(shown(coach, 'Juniper')).toBeVisible();
  const horseId = await createRecord(rider, 'horse', { name: 'Atlas', cautions: 'Kicks' });
  await editRecord(rider, 'ride', rideId, { horseId });
  await expect(shown(coach, 'Kicks')).toBeVisible();

  await rider.call(safetyApi.block, { params: { id: judge.id } });
  await expect(shown(coach, 'You and Test Rider can no longer work together')).toBeVisible();
  await expect(shown(coach, 'Kicks')).toBeHidden();
  await expect(coach.locator('video')).toHaveCount(0);
  await expect(page.getByTestId('critique-status')).toContainText(/20 credits returned.*Cancelled/);
  await screenshot(page, 'request-blocked');
});
