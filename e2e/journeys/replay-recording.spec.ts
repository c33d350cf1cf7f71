import type { Page } from '@playwright/test';
import { MINUTE, SECOND } from '@railside/domain/core';
import { MARK_LEAD_SEC } from '@railside/domain/replays';
import { bookedPair } from '../../apps/server/src/testing/rooms.ts';
import { LAPTOP, SMALL_PHONE, SMALL_SIDEWAYS } from '../support/browser.ts';
import { expectSpoken, holdToEnd } from '../support/call.ts';
import { button } from '../support/controls.ts';
import { expect, screenshot, type Open, type ServerProcess } from '../support/fixtures.ts';
import type { Arena } from '../support/network/arena.ts';
import { test } from '../support/relayed.ts';
import {
  callOut,
  expectRecorded,
  mark,
  msBetween,
  openOnStage,
  replayWhenReady,
  voiceDelayMs,
  watch,
} from '../support/replay.ts';

/** The number that is read from a stretch in which only the voice came through. */
const NO_PICTURE = 0;

/** The rider asks in the arena check, the coach allows it, and they join. */
async function recordedLesson(server: ServerProcess, open: Open, arena?: Arena) {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const { lesson } = booked;
  const path = `/app/arena-check?lessonId=${lesson.id}`;
  const [rider, coach] = await Promise.all([
    openOnStage(open, booked, 'camera', { path, arena, ...SMALL_SIDEWAYS }),
    openOnStage(open, booked, 'coach', { path, ...LAPTOP }),
  ]);
  await rider.getByRole('switch', { name: 'Record a replay' }).click();
  await expect(rider.getByText('Don’t expect a replay')).toBeVisible();
  await coach.getByRole('switch', { name: 'Allow replays' }).click();
  await expect(rider.getByText('Expect a replay, as long as')).toBeVisible();
  await screenshot(rider, 'replay-arena-check');
  await screenshot(coach, 'replay-coach-check');
  for (const page of [rider, coach]) await button(page, 'Join lesson').click();
  await expectSpoken(rider, 'This lesson is being recorded for your replay.');
  for (const page of [rider, coach]) {
    await expect(page.getByText('Recording', { exact: true })).toBeVisible();
  }
  await expectRecorded(server, booked);
  await screenshot(rider, 'replay-rider-room');
  await screenshot(coach, 'replay-coach-room');
  return { booked, rider, coach };
}

async function stopAndHangUp(server: ServerProcess, rider: Page, coach: Page): Promise<void> {
  // A piece that ends within a second of a stop is not kept.
  await coach.waitForTimeout(SECOND);
  await button(rider, 'Stop recording').click();
  await expectSpoken(rider, 'Recording has stopped.');
  await expect(coach.getByText('The rider stopped the recording')).toBeVisible();
  await screenshot(rider, 'replay-stopped');
  await Promise.all([rider, coach].map(holdToEnd));
  await screenshot(rider, 'replay-ended');
  await server.advance(MINUTE);
}

test('a lesson is recorded with both their consent, in a file that phones play', async ({
  server,
  open,
}) => {
  const { booked, rider, coach } = await recordedLesson(server, open);
  await stopAndHangUp(server, rider, coach);
  const { video } = await replayWhenReady(booked);
  expect((await watch(server, booked, video?.videoKey ?? '')).riderHeard).toContain(true);
});

test('after a dropped link and a reload, a mark plays its moment with the voice in time @long', async ({
  server,
  open,
  arena,
}) => {
  const { booked, rider, coach } = await recordedLesson(server, open, arena);

  await test.step('the link drops, and the coach reloads', async () => {
    const cutAt = Date.now();
    arena.link.cut();
    await expect(coach.getByText('Replay on')).toBeVisible();
    arena.link.restore();
    await expectSpoken(rider, 'Link is back.');
    await expectRecorded(server, booked, cutAt);
    await coach.reload();
    await expect(coach.getByText('Recording', { exact: true })).toBeVisible();
    await expectRecorded(server, booked);
  });

  const seen = await callOut(coach);
  const pressed = await mark(coach);
  await expectRecorded(server, booked);

  await stopAndHangUp(server, rider, coach);

  const { video, marks } = await replayWhenReady(booked);
  const watched = await watch(server, booked, video?.videoKey ?? '');
  const atMark = watched.frames[Math.round((marks[0]?.video?.atSec ?? NaN) * 30)] ?? NaN;
  expect(Math.abs(msBetween(atMark, pressed))).toBeLessThan(1.5 * SECOND);
  expect(Math.abs(voiceDelayMs(watched, seen))).toBeLessThanOrEqual(150);
  expect(watched.riderHeard).toContain(true);

  await test.step('a tap on the mark plays what was filmed 10 seconds before it', async () => {
    await rider.setViewportSize(SMALL_PHONE.viewport);
    await rider.goto(`/app/lessons/${booked.lesson.id}`);
    const row = button(rider, /^\d\d:\d\d.*Good/);
    await expect(row).toBeVisible();
    const [shown] = await Promise.all([rider.evaluate(() => stage.firstPlayed()), row.click()]);
    await expect(rider.getByTestId('mark-words')).toHaveText('Good');

    // A mark's time is rounded down to a second, and its lead may begin in one of the breaks.
    const [earliest, latest] = [-MARK_LEAD_SEC - 2, -MARK_LEAD_SEC + 1].map((sec) =>
      watched.frames.find(
        (frame) => frame !== NO_PICTURE && msBetween(pressed, frame) >= sec * SECOND,
      ),
    );
    // Around a break the coach sees one frame stand still, and that is what is recorded.
    const stoodStill = watched.frames.filter((frame) => frame === shown).length > 5;
    const next = watched.frames
      .slice(watched.frames.lastIndexOf(shown) + 1)
      .find((frame) => frame !== NO_PICTURE);
    expect(msBetween(earliest ?? NaN, stoodStill ? (next ?? NaN) : shown)).toBeGreaterThanOrEqual(
      0,
    );
    expect(msBetween(shown, latest ?? NaN)).toBeGreaterThanOrEqual(0);
  });
});
