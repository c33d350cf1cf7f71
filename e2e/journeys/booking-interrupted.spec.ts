import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { DAY, MINUTE } from '@railside/domain/core';
import { lessonsApi, lessonTimes } from '@railside/domain/lessons';
import { providersApi } from '@railside/domain/providers';
import { safetyApi } from '@railside/domain/safety';
import { walletApi } from '@railside/domain/wallet';
import { decide } from '../../apps/server/src/providers/profiles.ts';
import {
  completedLesson,
  openAllHours,
  testLesson,
} from '../../apps/server/src/testing/lessons.ts';
import { portraitBytes } from '../../apps/server/src/testing/market.ts';
import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { button } from '../support/controls.ts';
import { reloadAfterTyping } from '../support/drafts.ts';
import { expect, screenshot, test, type ServerProcess } from '../support/fixtures.ts';
import { loseNextAnswer } from '../support/lostAnswer.ts';
import { expectAccessible, providerCards } from '../support/market.ts';
import { doubleTap } from '../support/taps.ts';

test.use({ ...SMALL_PHONE, timezoneId: 'UTC' });

const text = (page: Page, words: string | RegExp): Locator =>
  page.getByText(words).filter({ visible: true });

async function pair(server: ServerProcess) {
  const coach = await testProvider(server, { displayName: 'Test Trainer' });
  await openAllHours(coach);
  return { coach, rider: await server.user('rider', { credits: 200, displayName: 'Test Rider' }) };
}

test('hours change on each ticked day, cross midnight and outlast a reload; a day off warns', async ({
  server,
  open,
}) => {
  const { coach, rider } = await pair(server);
  const slots = [1, 3, 5].map((weekday) => ({ weekday, startTime: '09:00', endTime: '17:00' }));
  await coach.call(lessonsApi.setAvailability, { body: { timezone: 'UTC', slots } });
  const lesson = await testLesson(server, rider, coach, { startsInMin: DAY / MINUTE });
  const page = await open(coach, '/app/availability');

  await button(page, /^Monday, 9:00/).click();
  await button(page, 'Until: 1 h earlier').click({ clickCount: 2 });
  for (const name of ['Wed', 'Fri'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Done').click();
  await button(page, 'Add hours on Saturday').click();
  await button(page, 'From: 1 h later').click({ clickCount: 13 });
  await button(page, 'From: 15 min later').click({ clickCount: 2 });
  await button(page, 'Until: 1 h later').click({ clickCount: 3 });
  await expect(text(page, 'Until, the next day')).toBeVisible();
  await screenshot(page, 'hours-night');
  await button(page, 'Done').click();

  await reloadAfterTyping(page, '22:30');
  await expect(button(page, /^Saturday, 10:30\sPM – Sun 2:00\sAM/)).toBeVisible();
  await screenshot(page, 'hours-restored');
  if (lesson.startAt.getUTCDate() === 1) await button(page, 'Next month').click();
  const day = lesson.startAt.toLocaleDateString('en-US', { dateStyle: 'full', timeZone: 'UTC' });
  await page.getByLabel(day).click();
  await expect(text(page, 'A lesson falls on a day off. It stays booked')).toBeVisible();
  await button(page, /Test Rider/).scrollIntoViewIfNeeded();
  await screenshot(page, 'day-off-warning');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Saved')).toBeVisible();
  expect(await coach.call(lessonsApi.availability)).toMatchObject({
    daysOff: [lesson.startAt.toISOString().slice(0, 10)],
    slots: [
      { weekday: 0, startTime: '00:00', endTime: '02:00' },
      ...slots.map((hours) => ({ ...hours, endTime: '15:00' })),
      { weekday: 6, startTime: '22:30', endTime: '24:00' },
    ],
  });
  await page.goto('/app/availability');
  await expect(button(page, 'Save')).toBeDisabled();
});

test('a booking outlasts a reload and lost answers, and a block ends rescheduling', async ({
  server,
  open,
}) => {
  const { coach, rider } = await pair(server);
  await openAllHours(coach, { noticeMin: 48 * 60 });
  const page = await open(rider, '/app/find');
  await expect(providerCards(page).filter({ hasText: 'Next free lesson' }).first()).toContainText(
    /Trainer · Reining.*Critique\d+ credits.*Live, 30 min\d+ credits/,
  );
  await screenshot(page, 'find-labels');

  await page.goto(`/app/providers/${coach.id}/book`);
  const goal = page.getByLabel('What do you want to work on?');
  await goal.fill('She drops her shoulder.');
  await reloadAfterTyping(page, 'She drops her shoulder.');
  await expect(goal).toHaveValue('She drops her shoulder.');
  const times = page.getByRole('radio', { name: /^\d+:\d\d/ }).filter({ visible: true });
  await times.first().click();
  await loseNextAnswer(page, '/lessons');
  await doubleTap(button(page, /^Book /));
  await expect(button(page, 'Reschedule')).toBeVisible();
  const { items } = await rider.call(lessonsApi.list, { query: {} });
  expect(items).toMatchObject([{ goal: 'She drops her shoulder.' }]);
  expect(await rider.call(walletApi.wallet)).toMatchObject({ held: 40 });
  const params = { id: items[0]?.id ?? '' };

  await button(page, 'Edit').click();
  await goal.fill('Spins instead.');
  await reloadAfterTyping(page, 'Spins instead.');
  await button(page, 'Edit').click();
  await expect(goal).toHaveValue('Spins instead.');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Reschedule').click();
  await expect(times.first()).toBeVisible();
  await button(page, 'Next week').click();
  await times.first().click();
  await loseNextAnswer(page, `/lessons/${params.id}/reschedule`);
  await button(page, /^Move to/).click();
  await expect(button(page, 'Add to calendar')).toBeVisible();
  const moved = await rider.call(lessonsApi.get, { params });
  expect(moved.goal).toBe('Spins instead.');
  expect(moved.startAt).not.toBe(items[0]?.startAt);

  await page.goto(`/app/providers/${coach.id}/book`);
  await expect(text(page, /You already have a lesson with Test Trainer/)).toBeVisible();
  await expect(goal).toHaveValue('');
  await screenshot(page, 'book-already');

  await page.goto(`/app/lessons/${params.id}`);
  await button(page, 'Reschedule').click();
  await expect(times.first()).toBeVisible();
  await coach.call(safetyApi.block, { params: { id: rider.id } });
  await expect(text(page, 'This lesson can’t be moved')).toBeVisible();
  await screenshot(page, 'move-blocked');
  await button(page, 'Back').click();
  await expect(button(page, 'Cancel lesson')).toBeVisible();
  await expect(button(page, 'Reschedule')).toBeHidden();
});

test('a corrected horse reaches the coach, whose wrap-up stays when its time runs out', async ({
  server,
  open,
}) => {
  const { coach, rider } = await pair(server);
  await createRecord(rider, 'horse', { name: 'Atlas', cautions: 'Spooks at the gate' });
  const lesson = await completedLesson(server, rider, coach);
  const path = `/app/lessons/${lesson.id}`;
  const page = await open(coach, path);
  await page.getByLabel('How it went').fill('Much straighter today.');
  await button(page, 'Add an item').click();
  await page.getByLabel('Work on next, item 2').fill('Halt square');

  const riderPage = await open(rider, path);
  await button(riderPage, 'Change horse').click();
  await riderPage.getByRole('radio', { name: 'Atlas' }).click();
  await screenshot(riderPage, 'change-horse');
  await button(riderPage, 'Save').click();
  await expect(text(page, 'Spooks at the gate')).toBeVisible();

  await page.clock.setFixedTime(lessonTimes(lesson).end + 15 * DAY);
  await expect(text(page, 'The time to send a wrap-up is over')).toBeVisible();
  await expect(page.getByLabel('Work on next, item 2')).toBeFocused();
  await reloadAfterTyping(page, 'Halt square');
  await expect(page.getByLabel('How it went')).toHaveValue('Much straighter today.');
  await expect(page.getByLabel('Work on next, item 2')).toHaveValue('Halt square');
  await expect(button(page, 'Send to Test Rider')).toBeHidden();
  await page.getByLabel('How it went').scrollIntoViewIfNeeded();
  await screenshot(page, 'wrap-up-closed');
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByLabel('How it went')).toBeHidden();
});

test('words put to a note outlast a reload, and a block that refuses them', async ({
  server,
  open,
}) => {
  const { coach, rider } = await pair(server);
  const { id } = await completedLesson(server, rider, coach);
  const params = { id, noteId: randomUUID() };
  await coach.call(lessonsApi.saveNote, { params, body: { atSec: 60, kind: 'good', text: '' } });
  const page = await open(coach, `/app/lessons/${id}`);
  await button(page, /^01:00/).click();
  await page.getByLabel('What happened').fill('Best halt so far');
  await reloadAfterTyping(page, 'Best halt so far');
  await button(page, /^01:00/).click();
  await expect(page.getByLabel('What happened')).toHaveValue('Best halt so far');

  await rider.call(safetyApi.block, { params: { id: coach.id } });
  await button(page, 'Save').click();
  await expect(text(page, 'Not sent: only on this device')).toBeVisible();
  await expect(text(page, 'Best halt so far')).toBeVisible();
  await screenshot(page, 'note-refused');
  expect((await rider.call(lessonsApi.notes, { params: { id } })).items).toMatchObject([
    { text: '' },
  ]);
});

test('an application outlasts a reload and a double tap, and each decision shows its reason @long', async ({
  server,
  open,
}) => {
  const provider = await server.user('provider', { displayName: 'Test Trainer' });
  const page = await open(provider, '/app/', {
    prepare: (tab) => tab.route('**/me/provider', (route) => route.fulfill({ status: 500 })),
  });
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(text(page, 'Your queue is clear')).toBeHidden();
  await screenshot(page, 'profile-failed');
  await page.unrouteAll();
  await button(page, 'Retry').click();

  await page.getByRole('checkbox', { name: 'Cutting' }).click();
  await button(page, 'Continue').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /photo/i }).click();
  await (
    await chooser
  ).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: await portraitBytes() });
  await expect(page.locator('img')).toBeVisible();
  await page.getByLabel('Background').fill('Starts young horses on cattle.');
  await button(page, 'Continue').click();
  await page.getByLabel('Credentials').fill('A licence, somewhere.');
  await reloadAfterTyping(page, 'A licence, somewhere.');
  await expect(page.getByRole('checkbox', { name: 'Cutting' })).toBeChecked();
  await button(page, 'Continue').click();
  await expect(page.getByLabel('Background')).toHaveValue('Starts young horses on cattle.');
  await button(page, 'Continue').click();
  await button(page, 'Send application').click();
  await expect(text(page, 'Your application is pending')).toBeVisible();

  await decide(server.ctx, provider.id, 'reject', 'No licence number.');
  await button(page, 'Apply again').click();
  await button(page, 'Continue').click();
  await expect(page.getByLabel('Background')).toBeVisible();
  await doubleTap(button(page, 'Continue'));
  await expect(text(page, 'Why it was not approved').locator('..')).toContainText(
    'No licence number.',
  );
  await screenshot(page, 'application-again');
  await page.getByLabel('Credentials').fill('Licence 0000, for a test.');
  await button(page, 'Send application').click();
  await expect(text(page, 'Your application is pending')).toBeVisible();
  expect(await provider.call(providersApi.mine)).toMatchObject({
    profile: { credentials: 'Licence 0000, for a test.' },
  });

  await decide(server.ctx, provider.id, 'approve', 'Licence');
  await provider.call(providersApi.setPrices, { body: { critiquePrice: 20, livePricePer30: 40 } });
  async function openNotification(title: RegExp): Promise<void> {
    await page.getByRole('tab', { name: 'Earnings' }).click();
    await button(page, /^Notifications/).click();
    await button(page, title).click();
  }
  await expect(text(page, 'Your queue is clear')).toBeVisible();
  await decide(server.ctx, provider.id, 'suspend', 'A report is being checked.');
  await button(page, 'Continue').click();
  await openNotification(/Your profile is suspended/);
  await expect(page.getByRole('tab', { name: 'You' })).toHaveAttribute('aria-selected', 'true');
  await expect(text(page, /^Reason$/).locator('..')).toContainText('A report is being checked.');
  await decide(server.ctx, provider.id, 'reinstate', 'Cleared');
  await openNotification(/Your profile is active again/);
  await expect(text(page, 'Active: riders can find you')).toBeVisible();
  await screenshot(page, 'you-active');
});
