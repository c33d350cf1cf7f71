import { userByEmail } from '../../apps/server/src/accounts/users.ts';
import { AWKWARD_TEXT } from '../../apps/server/src/testing/market.ts';
import { button, fill, press, shown } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { act, openConsole } from '../support/market.ts';

test.use({ ownServer: { demo: false } });

test("the operator's terms are read before signing up, and accepted once by everyone", async ({
  server,
  open,
}) => {
  const earlier = await server.user('rider');
  const desk = await openConsole(open, await server.user('admin'), '/settings/terms');
  await desk.getByLabel('Terms, in English').fill(`# Our rules\n${AWKWARD_TEXT}`);
  await desk.getByLabel('Privacy, in Spanish').fill('Solo en español.');
  await screenshot(desk, 'console-terms');
  await act(desk, 'Publish');

  const [Email, Password] = ['new@example.com', 'correct horse'];
  const page = await open(null, '/app/sign-up');
  await fill(page, { 'Your name': 'New Rider', Email, Password });
  await press(page, 'Read the terms and privacy text');
  await expect(page.getByRole('heading', { name: 'Our rules' })).toBeVisible();
  await expect(shown(page, AWKWARD_TEXT)).toBeVisible();
  await screenshot(page, 'terms');
  await shown(page, 'Privacy').click();
  await expect(shown(page, 'Solo en español.')).toBeVisible();
  await expect(page).toHaveURL('/app/terms/privacy');
  await press(page, 'Back');
  await page.getByRole('checkbox', { name: /I accept the terms/ }).click();
  await press(page, 'Create account');
  await press(page, 'Delete account');
  expect((await userByEmail(server.ctx, Email))?.acceptedTerms).toMatchObject([{ version: 1 }]);

  // The account has no role yet.
  await fill(page, { Password });
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await userByEmail(server.ctx, Email)).toBeUndefined();

  const app = await open(earlier);
  await app.getByRole('checkbox', { name: /I accept the terms/ }).click();
  await screenshot(app, 'terms-asked');
  await press(app, 'Continue');
  await expect(button(app, 'Continue')).toBeHidden();
  await desk.goto(`/console/#/users/${earlier.id}`);
  await desk.getByRole('link', { name: 'Version 1' }).click();
  await expect(desk.getByText(AWKWARD_TEXT)).toBeVisible();
});
