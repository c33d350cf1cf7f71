import { readFile } from 'node:fs/promises';
import { MIB } from '@railside/domain/core';
import { writePaddedClip } from '../../apps/server/src/testing/clips.ts';
import { sha256, storedHash } from '../../apps/server/src/testing/media.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { chooseVideo, holdChunks } from '../support/media.ts';

test('check 4: an upload resumes from its last chunk after airplane mode', async ({
  server,
  open,
}, testInfo) => {
  const rider = await server.user('rider');
  const rideId = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
  const video = await writePaddedClip(testInfo.outputPath('ride.mp4'), 26 * MIB);
  const page = await open(rider, `/app/rides/${rideId}`);
  const gate = await holdChunks(page, 2);
  const answered = Promise.all([0, 1].map((n) => page.waitForResponse(`**/chunks/${n}`)));

  await chooseVideo(page, video);
  await answered;
  await expect(page.getByText(/^Uploading 16 of 26/).filter({ visible: true })).toBeVisible();
  await screenshot(page, 'upload-going');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Waiting for signal · 16 of 26/).last()).toBeVisible();
  const triedBefore = gate.tried.length;
  gate.open();
  await page.context().setOffline(false);

  await expect(page.getByText('Your ride is in', { exact: true })).toBeVisible();
  expect(gate.tried.slice(triedBefore).sort()).toEqual([2, 3]);
  expect(await storedHash(rider, rideId)).toBe(sha256(await readFile(video)));
});
