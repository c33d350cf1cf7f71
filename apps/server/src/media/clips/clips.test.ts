import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { later, MINUTE } from '@railside/domain/core';
import { critiquesApi } from '@railside/domain/critiques';
import { clipsApi, mediaApi, NOT_CUT } from '@railside/domain/media';
import { recordsApi, type Ride } from '@railside/domain/records';
import { replaysApi } from '@railside/domain/replays';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { dueWork } from '../../platform/tables.ts';
import { frameNumber, HEVC, testClip } from '../../testing/clips.ts';
import { playableRide, uploadVideo } from '../../testing/media.ts';
import { createRecord } from '../../testing/records.ts';
import { readyReplay } from '../../testing/replays.ts';
import { startTestServer, type TestUser } from '../../testing/server.ts';
import { makeCloseUp } from '../closeups/making.ts';
import { bestCopy, findMedia } from '../library.ts';
import { media } from '../tables.ts';
import { runFfmpeg } from '../video/ffmpeg.ts';

const server = await startTestServer({
  environment: { LOG_LEVEL: 'silent' },
  skipping: [makeCloseUp],
});
const { ctx } = server;
const path = await testClip({ seconds: 8 });

const rideOf = (rider: TestUser, id: string) => rider.call(recordsApi.ride, { params: { id } });
const used = async (rider: TestUser) => (await rider.call(mediaApi.storage)).usedBytes;
const isStored = (blobKey: string) =>
  ctx.blobs
    .withLocalFile(blobKey, (file) => stat(file))
    .then(
      () => true,
      () => false,
    );

async function filmed(file = path): Promise<{ rider: TestUser; ride: Ride }> {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  return { rider, ride: await playableRide(server, rider, { horseId, path: file }) };
}

async function cut(
  rider: TestUser,
  from: string,
  startSec: number,
  endSec: number,
  id: string = randomUUID(),
) {
  const body = { id, startSec, endSec };
  return (await rider.call(clipsApi.cut, { params: { id: from }, body })).rideId;
}

function deleteRide(rider: TestUser, { id, version }: Ride) {
  const change = { id: randomUUID(), kind: 'ride', recordId: id, baseVersion: version } as const;
  return rider.call(recordsApi.push, { body: { changes: [{ ...change, deleted: true }] } });
}

/** The number that is drawn into the first frame that one of a video's files shows. */
async function firstFrame(blobKey: string | undefined): Promise<number> {
  return ctx.blobs.withScratch(async (folder) => {
    const still = join(folder, 'still.png');
    await ctx.blobs.withLocalFile(blobKey ?? '', (file) =>
      runFfmpeg({ inputs: [file], args: ['-frames:v', '1', still], timeoutMs: MINUTE }),
    );
    const { data, info } = await sharp(still)
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return frameNumber(
      (x, y) => data[Math.floor(y * info.height) * info.width + Math.floor(x * info.width)] ?? 0,
    );
  });
}

it('makes a ride of the same horse and day, which starts on the chosen frame in every copy', async () => {
  const { rider, ride } = await filmed();
  const before = await used(rider);
  const id = await cut(rider, ride.id, 2.5, 6.5);
  expect(await rideOf(rider, id)).toMatchObject({ uploadState: 'queued', playable: false });
  expect((await used(rider)) - before).toBeCloseTo((ride.sizeBytes ?? 0) / 2, -1);

  await server.advance(0);
  const clip = await rideOf(rider, id);
  const { horseId, rideDate } = ride;
  expect(clip).toMatchObject({ horseId, rideDate, playable: true, durationSec: 4 });
  expect(clip.minutes).toBeUndefined();
  const files = await ctx.db
    .select()
    .from(media)
    .where(eq(media.rootKey, clip.videoKey ?? ''));
  const videos = files.filter(({ kind }) => ['original', 'quick', 'lean'].includes(kind));
  expect(await Promise.all(videos.map(({ blobKey }) => firstFrame(blobKey)))).toEqual([75, 75, 75]);
  const kept = files.filter(({ kind }) => kind !== 'quick');
  expect((await used(rider)) - before).toBe(kept.reduce((sum, file) => sum + file.sizeBytes, 0));
});

it('cuts a video that had to be converted, with no sound', async () => {
  const { rider, ride } = await filmed(await testClip({ seconds: 4, encode: HEVC, silent: true }));
  const id = await cut(rider, ride.id, 1, 99);
  await server.advance(0);
  const clip = await rideOf(rider, id);
  expect(clip.durationSec).toBe(3);
  expect(await firstFrame((await bestCopy(ctx, clip.videoKey ?? ''))?.blobKey)).toBe(30);
});

it('cuts once however often it is asked, and takes no id that is in use', async () => {
  const { rider, ride } = await filmed();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => cut(rider, ride.id, 0, 3, id)));
  await server.advance(0);
  const [clip, bytes] = [await rideOf(rider, id), await used(rider)];
  await cut(rider, ride.id, 0, 3, id);
  await server.advance(0);
  expect([await rideOf(rider, id), await used(rider)]).toEqual([clip, bytes]);

  const stranger = await server.user('rider');
  const theirs = await createRecord(stranger, 'ride', { rideDate: '2026-05-04' });
  for (const taken of [ride.id, theirs, id]) {
    await expect(cut(rider, ride.id, 4, 7, taken)).rejects.toMatchObject({ code: 'id_taken' });
  }
  await expect(cut(stranger, theirs, 0, 3)).rejects.toMatchObject({ code: 'not_playable_yet' });
});

it('refuses a clip that does not fit the account, counting those that are still to be cut', async () => {
  const { rider, ride } = await filmed();
  const { limitBytes, usedBytes } = await rider.call(mediaApi.storage);
  const filler = limitBytes - usedBytes - Math.ceil((ride.sizeBytes ?? 0) * 0.7);
  await ctx.db
    .update(media)
    .set({ sizeBytes: sql`${media.sizeBytes} + ${filler}` })
    .where(eq(media.key, ride.thumbnailKey ?? ''));
  await cut(rider, ride.id, 0, 4);
  await expect(cut(rider, ride.id, 4, 8)).rejects.toMatchObject({ code: 'storage_full' });
});

it('leaves nothing of a clip whose ride is deleted, and leaves a ride its own upload', async () => {
  const { rider, ride } = await filmed();
  const before = await used(rider);
  await deleteRide(rider, await rideOf(rider, await cut(rider, ride.id, 0, 3)));
  await server.advance(0);
  expect(await used(rider)).toBe(before);

  const id = await cut(rider, ride.id, 0, 3);
  await uploadVideo(rider, id, path);
  await server.advance(0);
  expect(await rideOf(rider, id)).toMatchObject({ playable: true, durationSec: 8 });
});

it('says so when the source cannot be read, and frees the space', async () => {
  const { rider, ride } = await filmed();
  const before = await used(rider);
  const id = await cut(rider, ride.id, 0, 3);
  await ctx.blobs.delete((await findMedia(ctx, ride.videoKey ?? ''))?.blobKey ?? '');
  await server.advance(0);
  expect(await rideOf(rider, id)).toMatchObject({ uploadState: 'failed', uploadFault: NOT_CUT });
  expect(await used(rider)).toBe(before);
});

it('sends a part of a replay for a critique, though the replay was deleted before it was cut', async () => {
  const { rider, provider, lesson, replay } = await readyReplay(server, 2);
  const { rideId, videoKey } = replay.video;
  const ask = (id: string) =>
    rider.call(critiquesApi.request, { body: { providerId: provider.id, rideId: id } });
  await expect(ask(rideId)).rejects.toMatchObject({ code: 'cut_first' });

  const source = (await findMedia(ctx, videoKey))?.blobKey ?? '';
  const id = await cut(rider, rideId, 4, 6.2);
  await ctx.db
    .update(dueWork)
    .set({ dueAt: later(ctx.clock.now(), MINUTE / 2) })
    .where(eq(dueWork.kind, 'cut-clip'));
  await rider.call(replaysApi.remove, { params: { id: lesson.id } });
  await server.advance(0);
  expect(await isStored(source)).toBe(true);
  await server.advance(MINUTE / 2);
  await server.advance(MINUTE);
  expect(await isStored(source)).toBe(false);

  const clip = await rideOf(rider, id);
  expect(clip).toMatchObject({ type: 'lesson', playable: true });
  expect(await firstFrame((await bestCopy(ctx, clip.videoKey ?? ''))?.blobKey)).toBe(120);
  expect(await ask(id)).toMatchObject({ status: 'requested' });
});
