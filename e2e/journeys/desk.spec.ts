import { randomUUID } from 'node:crypto';
import { testLesson } from '../../apps/server/src/testing/lessons.ts';
import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { accessibilityFaults } from '../support/axe.ts';
import { LAPTOP, SMALL_SIDEWAYS, TABLET } from '../support/browser.ts';
import { button, choose, fill, press, shown, write } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

const DAY_MIN = 24 * 60;

test('a list stays beside its detail through a reload, Back and a resized window', async ({
  open,
  server,
}) => {
  const coach = await testProvider(server);
  const lessons = [];
  for (const [day, displayName] of ['Ana', 'Bea'].entries()) {
    const rider = await server.user('rider', { displayName, credits: 40 });
    const plan = { startsInMin: (day + 2) * DAY_MIN, goal: `The goal of ${displayName}` };
    lessons.push(await testLesson(server, rider, coach, plan));
  }
  const page = await open(coach, `/app/lessons/${lessons[1]?.id}`, LAPTOP);
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });
  const bea = button(page, /Bea/).and(page.locator('[aria-current]'));
  await expect(tab('Lessons')).toHaveAttribute('aria-selected', 'true');
  await expect(bea).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, /Ana/).first().press('Enter');
  await expect(shown(page, 'The goal of Ana')).toBeVisible();
  await expect(bea).toBeHidden();
  await page.goBack();
  await expect(shown(page, 'The goal of Bea')).toBeVisible();
  await page.reload();
  await expect(bea).toBeVisible();

  await page.setViewportSize(SMALL_SIDEWAYS.viewport);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(shown(page, 'The goal of Bea')).toBeVisible();
  await page.setViewportSize(TABLET.viewport);
  await expect(bea).toBeVisible();

  await tab('You').press('Space');
  await press(page, /^Edit profile/);
  await write(page, 'Background', 'Typed on a tablet, and not saved yet.');
  await tab('Queue').click();
  await press(page, 'Keep editing');
  await page.setViewportSize(SMALL_SIDEWAYS.viewport);
  await expect(page.getByRole('textbox', { name: 'Background' })).toHaveValue(/^Typed on a tablet/);
});

test("a coach's link leads a new student through sign-up to her profile, reloads and all", async ({
  open,
  server,
}) => {
  const surname = randomUUID().slice(0, 8);
  const coach = await testProvider(server, { displayName: `Inés ${surname}` });
  const hers = await open(coach, '/app/you');
  await press(hers, /^Public page/);
  await hers.getByRole('switch', { name: 'Show my public page' }).click();
  const link = await hers.getByTestId('page-link').innerText();

  const inSpanish = await open(null, link);
  await inSpanish.getByRole('link', { name: 'Español' }).click();
  await inSpanish.getByRole('link', { name: 'Crear cuenta' }).click();
  await expect(button(inSpanish, 'Crear cuenta')).toBeVisible();

  const page = await open(null, link);
  await expect(page.getByRole('heading', { name: `Inés ${surname}` })).toBeVisible();
  await expect(page.locator('script')).toHaveCount(0);
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByRole('link', { name: 'Create account' }).click();
  await press(page, 'Read the terms and privacy text');
  await page.reload();
  await press(page, 'Back');
  await press(page, 'Create account');
  await fill(page, {
    'Your name': 'New student',
    Email: `${surname}@example.com`,
    Password: 'a long password',
  });
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
  await press(page, 'Create account');
  await expect(page).toHaveURL(/\/app\/role/);
  await page.reload();
  await choose(page, /^Rider/);
  await press(page, 'Continue');
  await expect(button(page, 'Book live lesson')).toBeVisible();
  await expect(page).toHaveURL(`/app/providers/${coach.id}`);

  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Find' }).click();
  await write(page, 'Search by name', `${surname.slice(2)} INES`);
  await expect(button(page, /Checked trainer/)).toHaveText([new RegExp(`Inés ${surname}`)]);
});
