import { accountsApi } from '@railside/domain/accounts';
import { clientFor } from '../../apps/server/src/testing/client.ts';
import { bookedPair } from '../../apps/server/src/testing/rooms.ts';
import { LAPTOP, SMALL_PHONE, SMALL_SIDEWAYS } from '../support/browser.ts';
import { button, press, shown, write } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';

test('an account that was made without the question is asked it once', async ({ server, open }) => {
  const body = { email: 'unasked@example.com', password: 'a long password', displayName: 'Dana' };
  const signedUp = await server.anonymous.call(accountsApi.signUp, { body });
  const client = clientFor(server.url, signedUp.accessToken);
  const user = await client.call(accountsApi.chooseRole, { body: { role: 'rider' } });
  const rider = { ...client, ...user, token: signedUp.accessToken, session: { ...signedUp, user } };
  const page = await open(rider, '/app/', SMALL_PHONE);
  await expect(button(page, 'Continue')).toBeDisabled();
  await screenshot(page, 'young-ask-once');
  for (const box of await page.getByRole('checkbox').all()) await box.click();
  await press(page, 'Continue');
  await expect(shown(page, 'Add your first horse')).toBeVisible();
  expect(await client.call(accountsApi.me)).toMatchObject({ adult: true });
});

test('a parent names their child, the coach sees it at once, and a replay is a consent', async ({
  server,
  open,
}) => {
  const { rider, provider, lesson } = await bookedPair(server, { startsInMin: 120 });
  const coach = await open(provider, `/app/lessons/${lesson.id}`, SMALL_PHONE);
  const parent = await open(rider, '/app/settings', SMALL_PHONE);
  await press(parent, /^Rider under 18/);
  await write(parent, 'Their name', 'Mia');
  await screenshot(parent, 'young-sheet');
  await press(parent, 'Save');
  await expect(shown(coach, 'Mia, under 18')).toBeVisible();

  await parent.goto(`/app/lessons/${lesson.id}`);
  await parent.getByRole('switch', { name: 'I agree to Mia being recorded' }).click();
  await expect(shown(coach, /has asked for a replay/)).toBeVisible();
  await screenshot(parent, 'young-consent');
  await screenshot(coach, 'young-lesson');
  await coach.goto(`/app/messages/${rider.id}`);
  await expect(shown(coach, 'Mia is under 18. You are writing to their parent.')).toBeVisible();
  await screenshot(coach, 'young-thread');
  await coach.setViewportSize(SMALL_SIDEWAYS.viewport);
  await screenshot(coach, 'young-thread-sideways');
});

test.describe('the demo', () => {
  test.use({ ownServer: { demoData: true } });

  test('has a child in the trainer’s queue and among their students', async ({ open }) => {
    const page = await open(null, '/app/', LAPTOP);
    await press(page, 'Demo trainer');
    for (const tab of ['Queue', 'Students']) {
      await page.getByRole('tab', { name: tab }).click();
      await shown(page, 'Sam, under 18').click();
      await expect(shown(page, 'The rider is Sam, who is under 18')).toBeVisible();
      await screenshot(page, `young-demo-${tab}`);
    }
  });
});
