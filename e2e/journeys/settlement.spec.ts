import { MINUTE } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { safetyApi } from '@railside/domain/safety';
import { attend } from '../../apps/server/src/testing/lessons.ts';
import { bookedPair, type Booked } from '../../apps/server/src/testing/rooms.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { expectVoice, holdToEnd, openSeat } from '../support/call.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import type { Open, ServerProcess, TestUser } from '../support/fixtures.ts';
import { expectAccessible, openConsole } from '../support/market.ts';

/** Opens the lesson's page on a phone whose clock agrees with the server's. */
function openLesson(server: ServerProcess, open: Open, { lesson }: Booked, user: TestUser) {
  return open(user, `/app/lessons/${lesson.id}`, {
    ...SMALL_PHONE,
    prepare: (page) => page.clock.setSystemTime(server.ctx.clock.now()),
  });
}

test('a rider who ends a real call early is told why the price stands @long', async ({
  server,
  open,
}) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const params = { id: booked.lesson.id };
  const read = () => booked.rider.call(lessonsApi.get, { params });
  const [stand, room] = await Promise.all([
    openSeat(open, booked, 'camera'),
    openSeat(open, booked, 'coach'),
  ]);
  await expectVoice(stand, room);
  await expect.poll(async () => (await read()).talkedSec, { timeout: 30_000 }).toBeGreaterThan(0);

  const coach = await openLesson(server, open, booked, booked.provider);
  await expect(coach.getByRole('button', { name: 'Join' })).toBeVisible();
  await expect(coach.getByRole('button', { name: 'Cancel lesson' })).toBeHidden();

  await holdToEnd(stand);
  const rider = await openLesson(server, open, booked, booked.rider);
  await expect(rider.getByText('You ended this lesson')).toBeVisible();
  await expect(rider.getByRole('button', { name: 'Join' })).toBeHidden();
  await expect(rider.getByRole('button', { name: 'Back to the room' })).toBeVisible();
  await screenshot(rider, 'settlement-ended');

  await server.advance(30 * MINUTE);
  await expect(rider.getByText('40 credits charged')).toBeVisible();
  await expect(
    rider.getByText(/You ended the lesson early, so the full price stands/),
  ).toBeVisible();
  await expect(coach.getByText(/Test Rider ended the lesson early/)).toBeVisible();
  await screenshot(rider, 'settlement-ended-early');
});

test('a late rider pays, is taught, and can then review the lesson', async ({ server, open }) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  await attend(server, booked.lesson, { seats: ['coach'], from: 0, to: 12 });
  await server.advance(11 * MINUTE);
  const page = await openLesson(server, open, booked, booked.rider);
  await expect(page.getByText(/You did not come in the first 10 minutes/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
  await expect(page.getByRole('radio', { name: '5 stars' })).toBeHidden();
  await screenshot(page, 'settlement-no-show');

  await attend(server, booked.lesson, {
    ...{ seats: ['camera', 'coach'], from: 12, to: 29 },
    ...{ voice: true, exit: 'end' },
  });
  await expect(page.getByText(/still taught you\. You talked for 17 minutes\./)).toBeVisible();
  await expect(page.getByText('Completed', { exact: true })).toBeVisible();
  await screenshot(page, 'settlement-taught-late');
  await expectAccessible(page);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('button', { name: 'Post review' }).click();
  await page.getByRole('button', { name: 'See it on the horse’s record' }).click();
  await expect(page.getByText('17 min', { exact: true })).toBeVisible();
});

test('time on mute shows to the coach and the operator', async ({ server, open }) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const seats = ['camera' as const, 'coach' as const];
  await attend(
    server,
    booked.lesson,
    { seats: ['coach'], from: -1, to: 9 },
    { seats: ['camera'], from: 9, to: 20, voice: 'muted' },
    { seats: ['coach'], from: 9, to: 20, voice: true },
    { seats, from: 20, to: 27, voice: true },
  );
  await server.advance(31 * MINUTE);
  const page = await openLesson(server, open, booked, booked.provider);
  await expect(
    page.getByText(/You talked for 7 minutes\. You also waited 9 minutes/),
  ).toBeVisible();
  await screenshot(page, 'settlement-waited');
  await page.getByRole('button', { name: 'Show', exact: true }).click();
  await page.getByText('Test Trainer was muted').scrollIntoViewIfNeeded();
  await screenshot(page, 'settlement-log');

  await booked.rider.call(safetyApi.report, {
    body: { kind: 'lesson', targetId: booked.lesson.id, reason: 'I could hardly hear my coach.' },
  });
  const desk = await openConsole(open, await server.user('admin'), '/reports');
  await desk
    .getByRole('row', { name: /hardly hear/ })
    .getByRole('link')
    .first()
    .press('Enter');
  await expect(desk.getByText(/The time that the provider waited alone counted/)).toBeVisible();
  await expect(desk.getByRole('row', { name: /other side muted 9:00 20:00/ })).toBeVisible();
  await screenshot(desk, 'settlement-console');
});
