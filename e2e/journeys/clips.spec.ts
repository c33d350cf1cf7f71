import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { runFfmpeg } from '../../apps/server/src/media/video/ffmpeg.ts';
import { cachedClip, testClip, type ClipOptions } from '../../apps/server/src/testing/clips.ts';
import { shownFrames } from '../../apps/server/src/testing/frames.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { button, fill, press, shown } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { chooseVideo } from '../support/media.ts';
import { fieldsOnServer, loseSignal } from '../support/records.ts';

const PLACE = '+51.4779-000.0015/';

/** A clip as a phone saves it, with when and where it was filmed. */
function filmed(time: string, options: ClipOptions): Promise<string> {
  return cachedClip([time, options, PLACE], 'mov', async (folder) => {
    const path = join(folder, 'run.mov');
    const tags = [`creation_time=2026-05-04T${time}:00Z`, `location=${PLACE}`];
    const args = ['-c', 'copy', ...tags.flatMap((tag) => ['-metadata', tag]), path];
    await runFfmpeg({ inputs: [await testClip(options)], args, timeoutMs: 60_000 });
    return path;
  });
}

async function save(page: Page, copy: RegExp): Promise<{ name: string; path: string }> {
  await press(page, 'Save or share video');
  await screenshot(page, 'share-video');
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, copy)]);
  return { name: file.suggestedFilename(), path: await file.path() };
}

/** From 0:05 to 0:12, by the buttons alone. */
async function chooseSevenSeconds(page: Page): Promise<void> {
  await expect(page.getByTestId('endSec')).toHaveText('10:00');
  await press(page, 'End here');
  await press(page, /^End .* later/);
  await press(page, /^End .* later/);
  await press(page, /^Start .* later/);
  await expect(page.getByTestId('startSec')).toHaveText('0:05');
}

test("with no signal, an outing's clips become runs, one is trimmed and one is shared", async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  await createRecord(rider, 'horse', { name: 'Dash', discipline: 'barrel_racing' });
  const clips = await Promise.all([
    filmed('15:40', { seconds: 3 }),
    filmed('09:05', { seconds: 2, fps: 60 }),
    filmed('12:20', { seconds: 1500, fps: 1, silent: true }),
  ]);
  const page = await open(rider, '/app/home', SMALL_PHONE);
  await press(page, 'Upload a ride');
  await expect(page.getByRole('radio', { name: 'Dash' })).toBeVisible();
  const regainSignal = await loseSignal(page);

  await chooseVideo(page, clips);
  const rows = page.getByTestId('clip-row');
  await expect(rows).toContainText(['0:02', '25:00', '0:03']);
  await fill(page, { Venue: 'Lazy E' });
  for (const [index, time] of ['17.482', '16.9', '17.105'].entries()) {
    await page.getByRole('textbox', { name: `Run ${index + 1}` }).fill(time);
  }
  await screenshot(page, 'outing');
  await press(page, 'Trim video · Run 2');
  await chooseSevenSeconds(page);
  await screenshot(page, 'trim');

  await page.reload();
  await expect(page.getByTestId('endSec')).toHaveText('0:12');
  await press(page, 'Keep this part');
  await press(page, /need a ride/);
  await expect(rows).toContainText(['0:02', '0:07', '0:03']);
  await expect(page.getByRole('textbox', { name: 'Run 2' })).toHaveValue('16.9');
  await press(page, 'Save 3 runs');
  await expect(page.getByTestId('upload-row')).toHaveCount(3);

  await page.getByTestId('upload-row').first().click();
  const [sent, kept] = [await save(page, /^Video/), await save(page, /^Original/)];
  expect([sent.name, kept.name].join()).toMatch(/^[\d-]+ Dash Show\.mp4,[\d-]+ Dash Show\.mov$/);
  expect(await shownFrames(sent.path)).toHaveLength(120);
  expect(await readFile(sent.path, 'latin1')).not.toContain(PLACE);
  expect((await readFile(kept.path)).equals(await readFile(clips[1]))).toBe(true);
  await press(page, /^Play the ride/);
  await press(page, 'Stopwatch');
  await press(page, 'Mark the start');
  await press(page, 'Back');

  await regainSignal();
  const rides = async () =>
    (await fieldsOnServer(rider, 'ride')).toSorted((a, b) =>
      String(a.createdAt).localeCompare(String(b.createdAt)),
    );
  const run = (value: number, durationSec: number) => ({
    ...{ type: 'show', playable: true, durationSec },
    result: { value, venue: 'Lazy E' },
  });
  await expect.poll(rides).toMatchObject([run(17.482, 2), run(16.9, 7), run(17.105, 3)]);
  expect((await rides()).map(({ minutes }) => minutes ?? 0)).toEqual([45, 0, 0]);
  expect((await rides())[0]).toMatchObject({ timing: { fps: 60 } });
});

test('the server cuts a file that the device cannot, and the part can be saved', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  const rideId = await createRecord(rider, 'ride', { rideDate: '2026-05-04', title: 'Poles: 1/2' });
  const page = await open(rider, `/app/rides/${rideId}`, SMALL_PHONE);
  await chooseVideo(page, await testClip({ seconds: 603, fps: 1, silent: true, extension: 'mkv' }));
  await expect(shown(page, /can't cut this file/)).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /^Play the ride/)).toHaveCount(0);
  await screenshot(page, 'trim-needed');
  await press(page, 'Trim video');
  await chooseSevenSeconds(page);
  await press(page, 'Keep this part');

  await expect(button(page, 'Play the ride, 0:07')).toBeVisible();
  const { name, path } = await save(page, /^Original/);
  expect(name).toBe('2026-05-04 Poles 1 2.mp4');
  expect(await shownFrames(path)).toEqual([5, 6, 7, 8, 9, 10, 11]);
});
