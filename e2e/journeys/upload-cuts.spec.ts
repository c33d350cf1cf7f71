import { readFile } from 'node:fs/promises';
import { MIB } from '@railside/domain/core';
import { writePaddedClip } from '../../apps/server/src/testing/clips.ts';
import { sha256, storedHash } from '../../apps/server/src/testing/media.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { shown } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { chooseVideo } from '../support/media.ts';
import { startUplink } from '../support/network/uplink.ts';

test('a video goes up over a link on which no connection lasts for half a chunk', async ({
  server,
  open,
}, testInfo) => {
  const rider = await server.user('rider');
  const rideId = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
  const video = await writePaddedClip(testInfo.outputPath('ride.mp4'), 17 * MIB);
  await using link = await startUplink(
    { megabitsPerSecond: 100, roundTripMs: 100, windowBytes: MIB, resetAfterBytes: 3 * MIB },
    Number(new URL(server.url).port),
  );
  const page = await open(rider, `http://127.0.0.1:${link.port}/app/rides/${rideId}`);

  await chooseVideo(page, video);
  await expect(shown(page, 'Your ride is in')).toBeVisible({ timeout: 60_000 });
  expect(await storedHash(rider, rideId)).toBe(sha256(await readFile(video)));
});
