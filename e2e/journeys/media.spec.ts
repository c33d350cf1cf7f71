import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import { MIB } from '@railside/domain/core';
import { recordsApi } from '@railside/domain/records';
import sharp from 'sharp';
import { testClip, writePaddedClip } from '../../apps/server/src/testing/clips.ts';
import { playableRide, sha256, storedHash } from '../../apps/server/src/testing/media.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { button, press, shown, write } from '../support/controls.ts';
import { drag, look, picture, scrubTo } from '../support/critiques.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { chooseFile, chooseVideo, holdChunks } from '../support/media.ts';
import { fieldsOnServer, loseSignal } from '../support/records.ts';

const rideDate = '2026-05-04';

function secondsInto(ride: Locator): Promise<number> {
  return ride.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test('a ride filmed with no signal plays at once, and uploads when there is some', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider');
  await createRecord(rider, 'horse', { name: 'Juniper' });
  const page = await open(rider);
  await press(page, 'Upload a ride');
  await expect(page.getByRole('radio', { name: 'Juniper' })).toBeVisible();
  const regainSignal = await loseSignal(page);

  await chooseVideo(page, { name: 'ride.mp4', mimeType: 'video/mp4', buffer: Buffer.from('Hay') });
  await expect(page.getByRole('alert')).toContainText("This file isn't a video");
  await screenshot(page, 'upload-refused');
  await chooseVideo(page, await testClip());
  await expect(shown(page, 'Ready to upload')).toBeVisible();
  await screenshot(page, 'upload-form');
  await press(page, 'Save ride');
  await expect(page.getByTestId('upload-row')).toContainText('Waiting for signal');
  await screenshot(page, 'upload-home');

  await page.reload();
  await page.getByTestId('upload-row').click();
  await press(page, /^Play the ride/);
  await scrubTo(page, 12, 60);
  await expect.poll(async () => Math.floor((await look(page)).frame / 30)).toBe(12);

  await regainSignal();
  await expect(shown(page, 'Your ride is in')).toBeVisible();
  await expect.poll(() => fieldsOnServer(rider, 'ride')).toMatchObject([{ playable: true }]);
  await expect(picture(page).locator('video')).toHaveAttribute('src', /\/media\//);
});

test('killing the app and the server mid-upload loses no stored chunk', async ({
  server,
  open,
}, testInfo) => {
  const rider = await server.user('rider');
  const rideId = await createRecord(rider, 'ride', { rideDate });
  const video = await writePaddedClip(testInfo.outputPath('ride.mp4'), 17 * MIB);
  const page = await open(rider, `/app/rides/${rideId}`);
  const gate = await holdChunks(page, 1);
  const stored = page.waitForResponse('**/chunks/0');
  await chooseVideo(page, video);
  await stored;

  await server.kill();
  await server.start();
  const triedBefore = gate.tried.length;
  await press(page, 'Pause');
  await expect(shown(page, /^Paused · 8 of 17/)).toBeVisible();
  await screenshot(page, 'upload-paused');
  await page.reload();
  gate.open();
  await press(page, 'Resume');

  await expect(shown(page, 'Your ride is in')).toBeVisible();
  expect(gate.tried.slice(triedBefore).sort()).toEqual([1, 2]);
  expect(await storedHash(rider, rideId)).toBe(sha256(await readFile(video)));
});

test('a ride recorded in the app is uploaded and plays', async ({ server, open }) => {
  const rider = await server.user('rider');
  const id = await createRecord(rider, 'ride', { rideDate });
  const page = await open(rider, `/app/rides/${id}`);
  await screenshot(page, 'ride-no-video');
  await press(page, 'Record');
  await expect(button(page, 'Start recording')).toBeEnabled();
  await screenshot(page, 'record-idle');
  await press(page, 'Start recording');
  await expect(page.getByRole('timer')).toContainText(/0:0[1-9]/);
  await screenshot(page, 'record-running');
  await press(page, 'Stop recording');

  await expect
    .poll(() => rider.call(recordsApi.ride, { params: { id } }))
    .toMatchObject({ uploadState: 'uploaded', playable: true });
  await expect(button(page, /^Play the ride/)).toBeVisible();
});

test('the player steps, zooms, bookmarks and compares', async ({ server, open }) => {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  const path = await testClip({ seconds: 20 });
  const [ride] = await Promise.all([
    playableRide(server, rider, { horseId, path, title: 'Stops' }),
    playableRide(server, rider, { horseId, path, title: 'Circles' }),
  ]);
  const page = await open(rider, `/app/rides/${ride.id}/play`);
  const frame = async (): Promise<number> => (await look(page)).frame;
  // The zoom button covers the frame number's highest bits, which are zero and so dark anyway.
  await scrubTo(page, 12, 20);
  await expect.poll(async () => Math.floor((await frame()) / 30)).toBe(12);
  const marked = await frame();

  await press(page, 'Bookmark');
  await write(page, 'Note', 'Leans in here');
  await screenshot(page, 'player-note');
  await press(page, 'Done');
  await press(page, 'Next frame');
  await expect.poll(frame).toBe(marked + 1);
  await page.getByText('Leans in here').click();
  await expect.poll(frame).toBe(marked);
  await expect
    .poll(() => fieldsOnServer(rider, 'bookmark'))
    .toMatchObject([{ note: 'Leans in here' }]);

  const whole = await picture(page).boundingBox();
  await press(page, 'Zoom: 1×');
  await drag(page, page.getByTestId('zoom-area'), [0.1, 0.5], [0.9, 0.5]);
  const magnified = await picture(page).boundingBox();
  expect(magnified?.width).toBeCloseTo(2 * (whole?.width ?? 0), 0);
  expect(magnified?.x).toBeCloseTo(whole?.x ?? 0, -1);

  await press(page, 'Compare');
  await page.getByRole('button', { name: /^Circles/ }).click();
  const rides = page.getByRole('group', { name: /^(Stops|Circles)/ });
  const [first, second] = [rides.first(), rides.last()];
  await drag(page, second.getByRole('slider'), [0.9, 0.5], [0.26, 0.5]);
  await expect.poll(() => secondsInto(second)).toBeGreaterThan(4);
  const lead = (await secondsInto(second)) - (await secondsInto(first));
  await press(page, 'Play');
  await expect.poll(() => secondsInto(first)).toBeGreaterThan(0.5);
  await press(page, 'Pause');
  await expect
    .poll(async () => (await secondsInto(second)) - (await secondsInto(first)))
    .toBeCloseTo(lead, 1);
  await press(page, 'Back to the starting points');
  await expect.poll(() => secondsInto(first)).toBeLessThan(0.1);
});

test("a horse's photo picked with no signal shows, and is sent later", async ({ server, open }) => {
  const rider = await server.user('rider');
  const page = await open(rider, '/app/horse-form');
  await write(page, 'Name', 'Juniper');
  const regainSignal = await loseSignal(page);
  const create = { width: 64, height: 64, channels: 3, background: '#5A3119' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await chooseFile(page, 'Add a photo', { name: 'juniper.png', mimeType: 'image/png', buffer });
  const preview = page.getByTestId('photo-preview').locator('img');
  await expect(preview).toHaveAttribute('src', /^blob:/);

  await regainSignal();
  await expect(preview.last()).toHaveAttribute('src', /\/media\//);
  await press(page, 'Save horse');
  await expect
    .poll(() => fieldsOnServer(rider, 'horse'))
    .toMatchObject([{ photoKey: expect.any(String) }]);
});
