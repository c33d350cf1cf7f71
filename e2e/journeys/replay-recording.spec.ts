import { MINUTE, SECOND } from '@railside/domain/core';
import { bookedPair } from '../../apps/server/src/testing/rooms.ts';
import { LAPTOP, SMALL_SIDEWAYS } from '../support/browser.ts';
import { expectSpoken, holdToEnd } from '../support/call.ts';
import { button } from '../support/controls.ts';
import { expect, screenshot } from '../support/fixtures.ts';
import { test } from '../support/relayed.ts';
import {
  callOut,
  expectRecorded,
  frameFilmedAt,
  msBetween,
  openOnStage,
  replayWhenReady,
  voiceDelayMs,
  watch,
} from '../support/replay.ts';

test('a lesson with a dropped link and a reload becomes its replay', async ({
  server,
  open,
  arena,
}) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const { lesson } = booked;
  const path = `/app/arena-check?lessonId=${lesson.id}`;
  const [rider, coach] = await Promise.all([
    openOnStage(open, booked, 'camera', { path, arena, ...SMALL_SIDEWAYS }),
    openOnStage(open, booked, 'coach', { path, ...LAPTOP }),
  ]);

  coach.on(
    'response',
    async (r) =>
      r.url().includes('/pieces/') &&
      console.log(
        'DBG',
        r.status(),
        r.url().split('?')[1],
        Date.now() - Number(/to=(\d+)/.exec(r.url())?.[1]),
      ),
  );
  coach.on('console', (m) => console.log('DBG', m.text()));
  await test.step('the rider asks in the arena check, and the coach allows it', async () => {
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
  });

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
  await button(coach, 'Mark this moment: Good').click();
  await expectRecorded(server, booked);

  // A piece that ends within a second of a stop is not kept.
  await coach.waitForTimeout(SECOND);

  await test.step('the rider stops it, and they hang up', async () => {
    await button(rider, 'Stop recording').click();
    await expectSpoken(rider, 'Recording has stopped.');
    await expect(coach.getByText('The rider stopped the recording')).toBeVisible();
    await screenshot(rider, 'replay-stopped');
    await Promise.all([rider, coach].map(holdToEnd));
    await server.advance(30 * MINUTE);
  });

  const { video, marks } = await replayWhenReady(booked);
  const [mark] = marks;
  if (!video || !mark?.video) throw new Error('The mark is not in the replay.');
  const watched = await watch(server, booked, video.videoKey);
  const shown = watched.frames[Math.round(mark.video.atSec * 30)] ?? NaN;
  const marked = frameFilmedAt(+lesson.startAt + mark.atSec * SECOND);
  console.log(
    'DBG',
    voiceDelayMs(watched, seen),
    new Set(watched.frames).size,
    watched.frames.length,
  );
  // The coach marks what has reached them, which was filmed a moment earlier.
  expect(Math.abs(msBetween(shown, marked))).toBeLessThan(SECOND);
  expect(Math.abs(voiceDelayMs(watched, seen))).toBeLessThanOrEqual(150);
  expect(watched.riderHeard).toContain(true);
});
