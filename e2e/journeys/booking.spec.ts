import { readFile } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { walletApi } from '@railside/domain/wallet';
import { attend, testLesson } from '../../apps/server/src/testing/lessons.ts';
import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { expectAccessible } from '../support/market.ts';

test('a provider sets hours; a rider in another zone books, moves and cancels', async ({
  server,
  open,
}) => {
  const coach = await testProvider(server, { displayName: 'Test Trainer' });
  const rider = await server.user('rider', { credits: 140, displayName: 'Test Rider' });
  await createRecord(rider, 'horse', { name: 'Juniper' });

  // Neither zone changes its clocks, so the two times below hold all year.
  const coachPage = await open(coach, '/app/lessons', { timezoneId: 'America/Panama' });
  await coachPage.getByRole('button', { name: 'Set your hours' }).click();
  await coachPage.getByRole('button', { name: 'Add hours on Monday' }).click();
  await coachPage.getByRole('button', { name: 'From: 1 h later' }).click();
  for (const name of ['Tue', 'Thu'])
    await coachPage.getByRole('checkbox', { name, exact: true }).click();
  await screenshot(coachPage, 'availability-hours');
  await coachPage.getByRole('button', { name: 'Done' }).click();
  await screenshot(coachPage, 'availability');
  await coachPage.getByRole('button', { name: 'Save' }).click();
  await expect(coachPage.getByText('No lessons booked')).toBeVisible();

  const page = await open(rider, `/app/providers/${coach.id}`, { timezoneId: 'America/Phoenix' });
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const radio = (name: string | RegExp) => page.getByRole('radio', { name });
  await button('Book live lesson').click();
  await radio('45 min · 60').click();
  await expect(radio(/\d:\d\d/).first()).toBeVisible();
  await button('Next week').click();
  await radio(/^Thursday/).click();
  await radio('Afternoon').click();
  await radio(/^1:30\sPM/).click();
  await expect(page.getByText(/Your time \(Phoenix\)\. 3:30\sPM for Test Trainer/)).toBeVisible();
  await expect(radio('Juniper')).toBeChecked();
  await screenshot(page, 'book-lesson');
  await expectAccessible(page);
  await page.getByLabel('What do you want to work on?').fill('She drops her shoulder.');
  await button(/In case of a fall/).click();
  await page.getByLabel('Arena address').fill('North arena');
  await expect(page.getByText('80 left after')).toBeVisible();
  await button(/^Book Thu/).click();

  await expect(page.getByText('Test Trainer · Juniper · 45 min')).toBeVisible();
  expect(await rider.call(walletApi.wallet)).toMatchObject({ available: 80, held: 60 });
  await screenshot(page, 'lesson-booked');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button('Add to calendar').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/DTSTART:\d{8}T203000Z/);
  await expect(
    coachPage.getByRole('button', { name: /3:30\sPM.*Test Rider · Juniper/ }),
  ).toBeVisible();
  await screenshot(coachPage, 'lessons-provider');

  await button('Reschedule').click();
  await radio(/^1:45\sPM/).click();
  await screenshot(page, 'reschedule');
  await button(/^Move to/).click();
  await expect(coachPage.getByRole('button', { name: /3:45\sPM.*Test Rider/ })).toBeVisible();

  await button('Cancel lesson').click();
  await expect(
    page.getByText('Cancelling is free: 60 credits will come back to you.'),
  ).toBeVisible();
  await screenshot(page, 'lesson-cancel');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel lesson' }).click();
  await expect(page.getByText('60 credits returned')).toBeVisible();
  await expect(coachPage.getByText('No lessons booked')).toBeVisible();
});

test('after a lesson, the wrap-up and the reason reach the rider, who reviews it', async ({
  server,
  open,
}) => {
  const coach = await testProvider(server, { displayName: 'Test Trainer' });
  const rider = await server.user('rider', { credits: 80, displayName: 'Test Rider' });
  const horseId = await createRecord(rider, 'horse', {
    name: 'Juniper',
    cautions: 'Spooks at the gate',
  });
  await testLesson(server, rider, coach, { startsInMin: DAY / MINUTE });
  const lesson = await testLesson(server, rider, coach, {
    startsInMin: -19,
    horseId,
    goal: 'Spins',
  });
  await attend(server, lesson, { seats: ['coach'], from: -1, to: 2 });
  await attend(server, lesson, {
    seats: ['camera', 'coach'],
    from: 2,
    to: 18,
    voice: true,
    exit: 'end',
  });
  await coach.call(lessonsApi.saveNote, {
    params: { id: lesson.id, noteId: randomUUID() },
    body: { atSec: 305, kind: 'good', text: '' },
  });

  const path = `/app/lessons/${lesson.id}`;
  const coachPage = await open(coach, path);
  await expect(coachPage.getByText('32 credits earned')).toBeVisible();
  await screenshot(coachPage, 'lesson-wrap-up');
  await coachPage.getByRole('button', { name: /05:05/ }).click();
  await coachPage.getByLabel('What happened').fill('Best spin so far');
  await coachPage.getByRole('button', { name: 'Save' }).click();
  await coachPage.getByLabel('How it went').fill('Much straighter today.');
  await coachPage.getByLabel('Work on next, item 1').fill('Walk circles into each spin');
  await coachPage.getByRole('button', { name: 'Add an item' }).click();
  await coachPage.getByRole('button', { name: 'Send to Test Rider' }).click();
  await expect(coachPage.getByText('Wrap-up sent')).toBeVisible();

  const page = await open(rider, path);
  await expect(page.getByText(/^You talked for 16 minutes\./)).toBeVisible();
  await expect(page.getByText('Much straighter today.', { exact: true })).toBeVisible();
  await screenshot(page, 'lesson-done');
  await expectAccessible(page);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await screenshot(page, 'lesson-review');
  await page.getByRole('button', { name: 'Post review' }).click();
  await expect(coachPage.getByText('The rider’s review')).toBeVisible();
  await page.getByRole('button', { name: 'Show', exact: true }).click();
  await expect(page.getByText('Test Rider ended the lesson')).toBeVisible();
  await page.getByRole('button', { name: 'Book again' }).scrollIntoViewIfNeeded();
  await screenshot(page, 'lesson-attendance');
  await page.getByRole('button', { name: 'See it on the horse’s record' }).click();
  await expect(page.getByText(/05:05 ✓ Best spin so far/).filter({ visible: true })).toBeVisible();
});
