import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { frameNumber, testClip, type ClipOptions } from '../../apps/server/src/testing/clips.ts';
import { testCritique, type CritiqueStage } from '../../apps/server/src/testing/critiques.ts';
import { playableRide } from '../../apps/server/src/testing/media.ts';
import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { signInTab } from './browser.ts';
import { button, shown } from './controls.ts';
import { expect, type ServerProcess, type TestUser } from './fixtures.ts';

export interface Pair {
  rider: TestUser;
  provider: TestUser;
  rideId: string;
}

/** A rider with one playable ride, and a provider who charges 20 credits. */
export async function riderAndProvider(
  server: ServerProcess,
  { credits = 50, clip = { seconds: 1 } }: { credits?: number; clip?: ClipOptions } = {},
): Promise<Pair> {
  const rider = await server.user('rider', { credits, displayName: 'Test Rider' });
  const provider = await testProvider(server, { displayName: 'Test Trainer' });
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper', discipline: 'reining' });
  const ride = await playableRide(server, rider, { horseId, path: await testClip(clip) });
  return { rider, provider, rideId: ride.id };
}

export async function critiqueAt(
  server: ServerProcess,
  stage: CritiqueStage,
  clip?: ClipOptions,
): Promise<Pair & { id: string }> {
  const pair = await riderAndProvider(server, { clip });
  return { ...pair, id: await testCritique(pair, stage) };
}

export const picture = (page: Page): Locator =>
  page.getByTestId('video-picture').filter({ visible: true });

/** A place on the picture, from 0 to 1 each way. */
export type Spot = [x: number, y: number];

export async function drag(page: Page, over: Locator, ...spots: Spot[]): Promise<void> {
  const box = await over.boundingBox();
  if (!box) throw new Error('There is nothing to drag over.');
  for (const [index, [x, y]] of spots.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: index ? 6 : 1 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** Draws in the studio, which takes no stroke until the frame under it has arrived. */
export async function draw(page: Page, ...spots: Spot[]): Promise<void> {
  await expect
    .poll(() =>
      picture(page)
        .locator('video')
        .evaluate((video: HTMLVideoElement) => video.readyState > 1 && !video.seeking),
    )
    .toBe(true);
  await expect(shown(page, 'Loading the video')).toBeHidden();
  await drag(page, picture(page), ...spots);
}

/** Drags the timeline to the middle of a second, of a video this many seconds long. */
export async function scrubTo(page: Page, second: number, seconds: number): Promise<void> {
  const timeline = page.getByRole('slider', { name: 'Timeline' });
  await drag(page, timeline, [0.97, 0.5], [(second + 0.5) / seconds, 0.5]);
  await expect(timeline).toHaveAttribute('aria-valuenow', String(second));
}

/** The studio's recording badge covers the lower part of a clip's number strip. */
const ABOVE_THE_BADGE = 0.025;

export interface Look {
  /** The number that the test clip has drawn into this frame. */
  frame: number;
  /** Whether the red pen has been over a spot. */
  isRed(spot: Spot): boolean;
}

/** What is really on the screen, read from its pixels. */
export async function look(page: Page): Promise<Look> {
  const shot = await picture(page).screenshot();
  const { data, info } = await sharp(shot).raw().toBuffer({ resolveWithObject: true });
  const pixel = (x: number, y: number): number[] => {
    const at =
      (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    return [...data.subarray(at, at + 3)];
  };
  const pen = [0xff, 0x00, 0x5e];
  return {
    frame: frameNumber((x) => pixel(x, ABOVE_THE_BADGE)[1] ?? 0),
    isRed: ([x, y]) => pixel(x, y).every((value, n) => Math.abs(value - (pen[n] ?? 0)) < 24),
  };
}

/** The narration's length so far, as the studio shows it. */
export async function narrationSeconds(page: Page): Promise<number> {
  const badge = await page.getByText(/^(Recording|Paused) \d/).textContent();
  const [, minutes, seconds] = /(\d+):(\d+)/.exec(badge ?? '') ?? [];
  return Number(minutes) * 60 + Number(seconds);
}

export async function narrateUntil(page: Page, seconds: number): Promise<void> {
  const patience = { timeout: (seconds + 30) * 1000, intervals: [100] };
  await expect.poll(() => narrationSeconds(page), patience).toBeGreaterThanOrEqual(seconds);
}

/** Crashes a page's process, with no chance to save, and opens the same address on the same device. */
export async function crashAndReopen(page: Page, user: TestUser): Promise<Page> {
  const url = page.url();
  const crashed = page.waitForEvent('crash');
  const devTools = await page.context().newCDPSession(page);
  // The page dies before it can answer.
  devTools.send('Page.crash').catch(() => undefined);
  await crashed;
  await page.close();
  const reopened = await page.context().newPage();
  await signInTab(reopened, user.session);
  await reopened.goto(url);
  return reopened;
}

export async function finishAndSend(page: Page, summary: string): Promise<void> {
  await button(page, 'Finish').click();
  await page.getByRole('textbox', { name: 'Summary' }).fill(summary);
  await button(page, 'Send critique').click();
}

/** Decodes the voice that the page's player has loaded, and gives its loudest sample. */
export function voicePeak(page: Page): Promise<number> {
  return page.locator('audio').evaluate(async (audio: HTMLAudioElement) => {
    const bytes = await (await fetch(audio.src)).arrayBuffer();
    const sound = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(bytes);
    return sound.getChannelData(0).reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  });
}
