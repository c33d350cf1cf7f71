import { readFile } from 'node:fs/promises';
import { DAY, HOUR, MINUTE } from '@railside/domain/core';
import { NOT_CONVERTED, uploadsApi } from '@railside/domain/media';
import { notificationsApi } from '@railside/domain/notifications';
import { recordsApi } from '@railside/domain/records';
import { afterEach, expect, test, vi } from 'vitest';
import { retryDeadJobs } from '../../platform/jobs/jobs.ts';
import { testClip } from '../../testing/clips.ts';
import { sha256, storedHash, uploadVideo } from '../../testing/media.ts';
import { createRecord } from '../../testing/records.ts';
import { startTestServer } from '../../testing/server.ts';
import * as ffmpeg from './ffmpeg.ts';

const { MediaTimeout, UnreadableMedia } = ffmpeg;
const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const clip = await testClip({ seconds: 1 });
afterEach(() => vi.restoreAllMocks());

async function newRide() {
  const rider = await server.user('rider');
  const id = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
  return { rider, id, ride: () => rider.call(recordsApi.ride, { params: { id } }) };
}

test.each([
  ['time out', new MediaTimeout()],
  ['fail', new UnreadableMedia()],
  ['cannot start', new Error('spawn ffmpeg ENOENT')],
])('when transcodes %s, the original is kept, and plays once the server can', async (_, fault) => {
  const { rider, id, ride } = await newRide();
  vi.spyOn(ffmpeg, 'runFfmpeg').mockRejectedValue(fault);
  await uploadVideo(rider, id, clip);
  for (const wait of [0, MINUTE, MINUTE, HOUR, DAY]) await server.advance(wait);

  expect(await ride()).toMatchObject({
    uploadState: 'uploaded',
    uploadFault: NOT_CONVERTED,
    playable: false,
  });
  await expect(uploadVideo(rider, id, clip)).rejects.toMatchObject({ code: 'ride_has_video' });
  expect(await storedHash(rider, id)).toBe(sha256(await readFile(clip)));

  vi.restoreAllMocks();
  await server.advance(7 * DAY);
  expect(await ride()).toMatchObject({ uploadFault: null, playable: true });
  const { items } = await rider.call(notificationsApi.list, { query: {} });
  expect(items.map(({ title }) => title)).toEqual([
    'Your video now plays',
    "Your video isn't ready to play yet",
    'Your ride is in',
  ]);
});

test('a video that never converts is set aside after its tries, until the operator retries it', async () => {
  const { rider, id, ride } = await newRide();
  const tries = vi.spyOn(ffmpeg, 'runFfmpeg').mockRejectedValue(new UnreadableMedia());
  await uploadVideo(rider, id, clip);
  for (let day = 0; day < 25; day += 1) await server.advance(DAY);

  tries.mockClear();
  await server.advance(30 * DAY);
  expect(tries).not.toHaveBeenCalled();
  expect(await ride()).toMatchObject({ uploadFault: NOT_CONVERTED, playable: false });

  vi.restoreAllMocks();
  expect(await retryDeadJobs(server.ctx, 'first-transcode')).toBe(1);
  await server.advance();
  expect(await ride()).toMatchObject({ uploadFault: null, playable: true });
});

test('a file that the server has no time to inspect is neither refused nor cleared away', async () => {
  const { rider, id, ride } = await newRide();
  const file = await readFile(clip);
  const params = await rider.call(uploadsApi.open, {
    params: { id },
    body: { sizeBytes: file.length },
  });
  vi.spyOn(ffmpeg, 'runFfprobe').mockRejectedValue(new MediaTimeout());
  await expect(
    rider.call(uploadsApi.putChunk, { params: { ...params, n: 0 }, file }),
  ).rejects.toMatchObject({ status: 503 });
  await server.advance(8 * DAY);
  expect(await ride()).toMatchObject({ uploadState: 'uploading', uploadFault: null });

  vi.restoreAllMocks();
  await server.advance(HOUR);
  expect(await ride()).toMatchObject({ playable: true });
  expect(await storedHash(rider, id)).toBe(sha256(file));
});
