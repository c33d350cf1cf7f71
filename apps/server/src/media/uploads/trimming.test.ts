import { stat } from 'node:fs/promises';
import { GIB } from '@railside/domain/core';
import { uploadsApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { expect, it } from 'vitest';
import { testClip } from '../../testing/clips.ts';
import { shownFrames } from '../../testing/frames.ts';
import { uploadVideo } from '../../testing/media.ts';
import { createRecord } from '../../testing/records.ts';
import { startTestServer } from '../../testing/server.ts';
import { findMedia } from '../library.ts';
import { findUpload } from './rows.ts';

const server = await startTestServer();
const { ctx } = server;
const rider = await server.user('rider');
const newRide = () => createRecord(rider, 'ride', { rideDate: '2026-05-04' });
const rideOf = (id) => rider.call(recordsApi.ride, { params: { id } });
const open = (id, body) => rider.call(uploadsApi.open, { params: { id }, body });

it('keeps only the chosen part of a 25-minute upload', async () => {
  const path = await testClip({ seconds: 1500, fps: 1, silent: true });
  const [id, { size: sizeBytes }] = [await newRide(), await stat(path)];
  const body = { fileId: id, durationSec: 1500, span: { startSec: 1210, endSec: 1214 } };
  const whole = await findUpload(ctx, (await open(id, { ...body, sizeBytes })).id);
  const ticket = await uploadVideo(rider, id, path, body);
  const again = await rider.call(uploadsApi.complete, { params: { id: ticket.id } });
  expect(again.state).toBe('uploaded');
  await server.advance(0);

  const ride = await rideOf(id);
  expect(ride).toMatchObject({ playable: true, durationSec: 4, sizeBytes });
  expect(await ctx.blobs.withLocalFile(ride.videoKey, shownFrames)).toEqual([
    1210, 1211, 1212, 1213,
  ]);
  expect((await findMedia(ctx, ride.videoKey)).sizeBytes).toBeLessThan(sizeBytes / 20);
  await expect(ctx.blobs.withLocalFile(whole.videoKey, stat)).rejects.toThrow();
});

it.each([
  ['VP8', 'webm', ['-c:v', 'libvpx', '-g', '10', '-c:a', 'libopus']],
  ['ProRes', 'mov', ['-c:v', 'prores', '-c:a', 'pcm_s16le']],
  ['Motion JPEG', 'avi', ['-c:v', 'mjpeg', '-pix_fmt', 'yuvj420p', '-c:a', 'pcm_s16le']],
  ['AVCHD', 'ts', ['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '5', '-c:a', 'aac']],
])('cuts %s, which no device does', async (_, extension, encode) => {
  const id = await newRide();
  const path = await testClip({ seconds: 5, fps: 10, extension, encode });
  await uploadVideo(rider, id, path, { span: { startSec: 2, endSec: 4 } });
  const frames = await ctx.blobs.withLocalFile((await rideOf(id)).videoKey, shownFrames);
  expect(Math.abs(frames[0] - 20)).toBeLessThanOrEqual(1);
  expect(Math.abs(frames.at(-1) - 39)).toBeLessThanOrEqual(1);
});

it('fails an upload whose span lies past its end', async () => {
  const id = await newRide();
  await uploadVideo(rider, id, await testClip({ seconds: 1 }), {
    span: { startSec: 50, endSec: 60 },
  });
  expect(await rideOf(id)).toMatchObject({ uploadState: 'failed', videoKey: null });
});

it.each([
  [{ span: { startSec: 0, endSec: 600.01 } }, 'video_too_long'],
  [{ span: { startSec: 9, endSec: 3 } }, 'clip_too_short'],
  [{ span: { startSec: 700, endSec: 720 }, durationSec: 700 }, 'clip_too_short'],
  [{ span: { startSec: 0, endSec: 5 }, sizeBytes: 4 * GIB + 1 }, 'video_too_large'],
])('refuses %j before a byte is sent', async (body, code) => {
  await expect(open(await newRide(), { sizeBytes: 100, ...body })).rejects.toMatchObject({ code });
});
