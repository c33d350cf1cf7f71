import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { testClip } from '../../apps/server/src/testing/clips.ts';
import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { LAPTOP } from '../support/browser.ts';
import { button, choose, shown, write } from '../support/controls.ts';
import {
  critiqueAt,
  draw,
  finishAndSend,
  look,
  narrateUntil,
  narrationSeconds,
  scrubTo,
  voicePeak,
  type Spot,
} from '../support/critiques.ts';
import { expect, test } from '../support/fixtures.ts';
import { chooseVideo } from '../support/media.ts';

const SUMMARY = 'Sit deeper into the stop, and keep your eyes high.';
const [TAIL, MIDDLE, TIP]: [Spot, Spot, Spot] = [
  [0.8, 0.3],
  [0.6, 0.4],
  [0.4, 0.5],
];
const FPS = 30;

/** Talks over the start of the ride, then draws an arrow at 0:12. Returns the frame drawn on. */
async function narrate(studio: Page, rideSeconds: number): Promise<number> {
  await button(studio, 'Record voice').click();
  await button(studio, 'Play').click();
  await narrateUntil(studio, 1);
  await button(studio, 'Pause').click();
  await scrubTo(studio, 12, rideSeconds);
  await draw(studio, TAIL, TIP);
  await expect.poll(async () => Math.floor((await look(studio)).frame / FPS)).toBe(12);
  await narrateUntil(studio, (await narrationSeconds(studio)) + 2);
  const { frame } = await look(studio);
  await finishAndSend(studio, SUMMARY);
  await expect(shown(studio, 'Delivered')).toBeVisible();
  return frame;
}

/** Plays a critique that `narrate` made from start to end, where its arrow is still showing. */
async function expectArrowWithVoice(page: Page, frame: number): Promise<void> {
  await expect(shown(page, 'Delivered')).toBeVisible();
  await expect(shown(page, SUMMARY)).toBeVisible();
  await expect(button(page, 'Ride 0:12')).toBeVisible();
  expect((await look(page)).isRed(MIDDLE)).toBe(false);
  await button(page, 'Play').click();
  await expect
    .poll(
      async () => {
        const seen = await look(page);
        return {
          frame: seen.frame,
          arrow: [TAIL, MIDDLE, TIP].every(seen.isRed),
          elsewhere: seen.isRed([0.6, 0.6]),
        };
      },
      { intervals: [100] },
    )
    .toEqual({ frame, arrow: true, elsewhere: false });
  const voice = page.locator('audio');
  expect(
    await voice.evaluate((audio: HTMLAudioElement) => !audio.muted && audio.played.end(0)),
  ).toBeGreaterThan(1);
  expect(await voicePeak(page)).toBeGreaterThan(0.05);
}

test('check 7: from sign-up to earning, the rider sees the arrow at 0:12 with the voice', async ({
  server,
  open,
}) => {
  const displayName = `Test Cutter ${randomUUID().slice(0, 4)}`;
  const provider = await testProvider(server, { displayName, disciplines: ['cutting'] });
  const page = await open(null);

  await test.step('a rider signs up, adds a horse and uploads a ride', async () => {
    await button(page, 'Create account').click();
    await write(page, 'Your name', 'Test Rider');
    await write(page, 'Email', `${randomUUID()}@example.com`);
    await write(page, 'Password', 'correct horse');
    await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
    await button(page, 'Create account').click();
    await choose(page, /^Rider/);
    await button(page, 'Continue').click();
    await button(page, 'Add a horse').click();
    await write(page, 'Name', 'Juniper');
    await button(page, 'Save horse').click();
    await page.waitForURL((url) => !url.pathname.endsWith('horse-form'));
    await page.goto('/app/home');
    await button(page, 'Upload a ride').click();
    await chooseVideo(page, await testClip());
    await expect(shown(page, /1:00/)).toBeVisible();
    await button(page, 'Save ride').click();
    await expect(shown(page, 'Your ride is in')).toBeVisible();
  });

  await test.step('buys credits, finds a provider by discipline and asks', async () => {
    await page.goto('/app/wallet');
    await button(page, 'Buy 50 credits').click();
    await expect(button(page, '50 credits')).toBeVisible();
    await page.getByRole('tab', { name: 'Find' }).click();
    await choose(page, 'Cutting');
    await button(page, new RegExp(displayName)).click();
    await button(page, 'Request critique').click();
    await write(page, 'Your questions', 'Am I leaning forward?');
    await button(page, 'Send request').click();
    await expect(shown(page, 'Requested')).toBeVisible();
  });

  const studio = await open(provider);
  await studio.getByTestId('critique-row').click();
  await button(studio, 'Accept').click();
  await expect(shown(page, 'Accepted')).toBeVisible();
  await button(studio, 'Open the studio').click();
  await expect(shown(page, 'In review')).toBeVisible();
  await expectArrowWithVoice(page, await narrate(studio, 60));

  await expect(shown(page, '20 credits paid')).toBeVisible();
  await button(studio, 'Back').click();
  await studio.getByRole('tab', { name: 'Earnings' }).click();
  await expect(shown(studio, '+16')).toBeVisible();
});

test('check 7: a portrait ride drawn on at a laptop keeps its arrow on a small phone @long', async ({
  server,
  open,
}) => {
  const { rider, provider, id } = await critiqueAt(server, 'accepted', {
    seconds: 15,
    width: 180,
    height: 320,
  });
  const frame = await narrate(await open(provider, `/app/critiques/${id}/studio`, LAPTOP), 15);
  const page = await open(rider, `/app/critiques/${id}`, { viewport: { width: 320, height: 640 } });
  await expectArrowWithVoice(page, frame);

  await button(page, 'Full screen').click();
  await page.setViewportSize({ width: 640, height: 320 });
  await expect.poll(async () => [TAIL, TIP].every((await look(page)).isRed)).toBe(true);
});
