import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { MINUTE, SECOND } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { replaysApi } from '@railside/domain/replays';
import { piecesOf } from '../../apps/server/src/replays/rows.ts';
import { agreedLesson } from '../../apps/server/src/testing/replays.ts';
import { onSecondPhone } from '../../apps/server/src/testing/rooms.ts';
import { LAPTOP, signInTab } from '../support/browser.ts';
import { expectSpoken, holdToEnd, roomPath } from '../support/call.ts';
import { button, shown } from '../support/controls.ts';
import { expect } from '../support/fixtures.ts';
import { test } from '../support/relayed.ts';
import {
  callOut,
  expectRecorded,
  frameFilmedAt,
  mark,
  msBetween,
  openOnStage,
  replayWhenReady,
  setStage,
  voiceDelayMs,
  watch,
} from '../support/replay.ts';

/** How long the lesson then goes on undisturbed, to show that nothing drifts. */
const MINUTES = Number(process.env.REPLAY_MINUTES ?? 20);
const PIECES = '**/replay/pieces/*';

test(`a replay comes through every break, and ${MINUTES} minutes more`, async ({
  server,
  open,
  arena,
}) => {
  test.setTimeout((2 * MINUTES + 12) * MINUTE);
  const booked = await agreedLesson(server, 0);
  const { lesson } = booked;
  const params = { id: lesson.id };
  const rider = await openOnStage(open, booked, 'camera', { arena });
  let coach = await openOnStage(open, booked, 'coach', LAPTOP);
  const marked: { name: string; calls: number[]; pressed: number }[] = [];

  async function expectRecording(): Promise<void> {
    await expect(shown(coach, 'Recording')).toBeVisible({ timeout: MINUTE });
    await expectRecorded(server, booked);
  }
  /** Once `disturb` is over the recording goes on, and the coach calls out and marks the moment. */
  async function after(name: string, disturb: () => Promise<unknown>): Promise<void> {
    await test.step(name, async () => {
      await disturb();
      await expectRecording();
      marked.push({ name, calls: await callOut(coach), pressed: await mark(coach) });
      await expectRecorded(server, booked);
    });
  }
  async function anotherTab(path: string): Promise<Page> {
    const tab = await coach.context().newPage();
    await signInTab(tab, (await onSecondPhone(server, booked, 'provider')).provider.session);
    await setStage(tab, 'coach');
    await tab.goto(path);
    return tab;
  }
  const resize = (width: number, height: number): Promise<unknown> =>
    rider.evaluate((size) => void Object.assign(stage.canvas, size), { width, height });
  const stretch = async (during: () => Promise<unknown>): Promise<{ from: number; to: number }> => {
    const from = Date.now();
    await during();
    return { from, to: Date.now() };
  };
  const recordedIn = async ({ from, to }: { from: number; to: number }): Promise<number> =>
    (await piecesOf(server.ctx, lesson.id)).reduce(
      (ms, piece) => ms + Math.max(0, Math.min(to, piece.to) - Math.max(from, piece.from)),
      0,
    );

  await after('the start', () => Promise.resolve());
  await after('a dropped link', async () => {
    arena.link.cut();
    await expect(shown(coach, 'Replay on')).toBeVisible();
    arena.link.restore();
  });
  await after('a reload', () => coach.reload());
  await after('an upright picture, and a larger one', async () => {
    await resize(180, 320);
    await expectRecorded(server, booked);
    await resize(640, 360);
  });

  let restart = { from: 0, to: 0 };
  await after('a server restart', async () => {
    restart = await stretch(async () => {
      await server.kill();
      await sleep(8 * SECOND);
      await server.start();
    });
  });
  expect(await recordedIn(restart)).toBe(restart.to - restart.from);

  await after('a pocket phone', async () => {
    const pocket = await openOnStage(open, await onSecondPhone(server, booked), 'pocket');
    await expectSpoken(pocket, 'This lesson is being recorded for your replay.');
    await expectRecorded(server, booked);
    await pocket.close();
  });
  await after('a stretch of voice only', async () => {
    arena.link.set({ kbps: 90 });
    await expectSpoken(rider, "Weak signal. Voice only: your coach can't see you.");
    await expectRecorded(server, booked);
    arena.link.set({ kbps: Infinity });
    const back = (): Promise<string[]> => rider.evaluate(() => callProbe.spoken);
    await expect.poll(back, { timeout: 3 * MINUTE }).toContain('Your coach can see you again.');
  });

  let muted = { from: 0, to: 0 };
  await after('the rider muting', async () => {
    await button(rider, 'Mute').click();
    await expect(coach.getByText('Rider muted')).toBeVisible();
    muted = await stretch(() => sleep(4 * SECOND));
    await button(rider, 'Unmute').click();
  });

  let stopped = { from: 0, to: 0 };
  await after('a stop with the server down, and a new start', async () => {
    await server.kill();
    // A piece that ends within a second of a stop is not kept, and the last mark is in one.
    await sleep(2 * SECOND);
    await button(rider, 'Stop recording').click();
    stopped = await stretch(async () => {
      await expect(shown(coach, 'The rider stopped the recording')).toBeVisible();
      await sleep(4 * SECOND);
      await server.start();
      const asked = async (): Promise<boolean> =>
        (await booked.rider.call(replaysApi.get, { params })).asked;
      await expect.poll(asked).toBe(false);
    });
    await button(rider, 'Record again').click();
  });
  expect(await recordedIn(stopped)).toBe(0);

  await after('a second tab', async () => {
    const [first, second] = [coach, await anotherTab(roomPath(booked, 'coach'))];
    await button(second, 'Use this device instead').click();
    await expect(shown(first, 'Recording')).toBeHidden();
    coach = second;
  });
  await after(`${MINUTES} minutes`, () => sleep(MINUTES * MINUTE));

  const context = coach.context();
  const unsent = await test.step('the browser dies with pieces unsent', async () => {
    await context.route(PIECES, (route) => route.abort());
    await context.route(`${PIECES}?*`, (route) => route.abort());
    const lost = await stretch(() => sleep(15 * SECOND));
    await Promise.all(context.pages().map((page) => page.close()));
    await holdToEnd(rider);
    await server.advance(30 * MINUTE);
    return lost;
  });
  const first = await replayWhenReady(booked);
  expect(await booked.rider.call(lessonsApi.get, { params })).toMatchObject({
    rideId: first.video?.rideId,
  });

  await test.step('they go when the coach next opens the app', async () => {
    expect(await recordedIn(unsent)).toBeLessThan(4 * SECOND);
    await context.unrouteAll();
    await anotherTab('/app/');
    const length = async (): Promise<number | undefined> =>
      (await booked.rider.call(replaysApi.get, { params })).video?.durationSec ?? 0;
    await server.advance(MINUTE);
    await expect
      .poll(length, { timeout: 5 * MINUTE })
      .toBeGreaterThan(first.video?.durationSec ?? 0);
    expect(unsent.to - unsent.from - (await recordedIn(unsent))).toBeLessThan(10 * SECOND);
  });

  const { video, marks } = await replayWhenReady(booked);
  const watched = await watch(server, booked, video?.videoKey ?? '');
  const found = marked.map(({ name, calls, pressed }, index) => {
    const frame = watched.frames[Math.round((marks[index]?.video?.atSec ?? NaN) * 30)] ?? NaN;
    const markMs = Math.round(msBetween(frame, pressed));
    return { name, markMs, voiceMs: Math.round(voiceDelayMs(watched, calls)) };
  });
  console.table(found);
  for (const { name, markMs, voiceMs } of found) {
    // A mark's time is rounded down to a second.
    expect(Math.abs(markMs), name).toBeLessThan(1.5 * SECOND);
    expect(Math.abs(voiceMs), name).toBeLessThanOrEqual(150);
  }

  const heardAt = (moment: number): boolean | undefined => {
    const at = watched.frames.findIndex((frame) => {
      const since = msBetween(frameFilmedAt(moment), frame);
      return since >= 0 && since < SECOND;
    });
    return watched.riderHeard[at];
  };
  const [before, during] = [muted.from - 3 * SECOND, muted.from + 2 * SECOND];
  expect([heardAt(before), heardAt(during)]).toEqual([true, false]);
});
