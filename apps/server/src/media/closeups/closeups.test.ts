import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { followApi, mediaApi } from '@railside/domain/media';
import { recordsApi, type Ride } from '@railside/domain/records';
import { viewAt } from '@railside/follow';
import { frameTimes, score } from '@railside/follow/testing';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { sweepNow } from '../../platform/jobs/sweep.ts';
import { dueWork } from '../../platform/tables.ts';
import type { Client } from '../../testing/client.ts';
import { testClip } from '../../testing/clips.ts';
import { farClip } from '../../testing/farClip.ts';
import { download, playableRide, uploadVideo } from '../../testing/media.ts';
import { createRecord } from '../../testing/records.ts';
import { startTestServer } from '../../testing/server.ts';
import { endGrants, grantMedia } from '../grants.ts';
import { closeUps, media, uploads } from '../tables.ts';
import { makeCloseUp } from './making.ts';
import { pinCloseUp } from './rows.ts';

const server = await startTestServer();
const { ctx } = server;
const SECONDS = 4;
const twoHorses = await farClip({
  ...{ width: 640, height: 360, seconds: SECONDS },
  actors: [
    { look: 'bay', at: (t) => ({ x: 0.1 + 0.06 * t, y: 0.85, h: 0.18 }) },
    { look: 'grey', at: (t) => ({ x: 0.9 - 0.06 * t, y: 0.65, h: 0.09 }) },
  ],
});
const TAP_ON_GREY = { t: 2, x: 0.78, y: 0.6 };

const ask = (viewer: Client, { id }: Ride) => viewer.call(followApi.closeUp, { params: { id } });
const current = (rider: Client, { id }: Ride) => rider.call(recordsApi.ride, { params: { id } });
const linkTo = (viewer: Client, { videoKey }: Ride) =>
  viewer.call(mediaApi.link, { params: { key: videoKey }, query: { copy: 'close' } });
const used = async (rider: Client) => (await rider.call(mediaApi.storage)).usedBytes;

async function deleteRide(rider: Client, { id: recordId }: Ride) {
  const { items } = await rider.call(recordsApi.pull, { query: {} });
  const baseVersion = items.find((item) => item.recordId === recordId)?.version;
  const change = { id: randomUUID(), kind: 'ride', recordId, baseVersion, deleted: true } as const;
  await rider.call(recordsApi.push, { body: { changes: [change] } });
}

async function settled(rider: Client, ride: Ride) {
  await ask(rider, ride);
  await server.advance();
  return ask(rider, ride);
}

describe('a ride with a small horse', async () => {
  const rider = await server.user('rider');
  const ride = await playableRide(server, rider, { path: twoHorses.path });
  const scored = async (actor: number) => {
    const { views } = await ask(rider, ride);
    const horseAt = (t: number) => twoHorses.horseAt(t, actor);
    return score(frameTimes(0, SECONDS), (t) => viewAt(views, t), horseAt);
  };
  let usedBefore = 0;

  beforeAll(async () => {
    usedBefore = await used(rider);
  });

  test('gets its close-up when asked, and the ride says how that stands', async () => {
    expect(ride.closeUp).toBeUndefined();
    await expect(linkTo(rider, ride)).rejects.toMatchObject({ code: 'not_playable_yet' });
    expect(await ask(rider, ride)).toMatchObject({ state: 'pending', views: [], key: null });
    expect(await current(rider, ride)).toMatchObject({ closeUp: 'pending' });

    expect(await settled(rider, ride)).toMatchObject({ state: 'ready', severalHorses: true });
    expect(await current(rider, ride)).toMatchObject({ closeUp: 'ready' });
    const { miss, size } = await scored(0);
    expect(miss).toBe(0);
    expect(size).toBeGreaterThan(2.5);
    const briefly = { params: { id: ride.id }, query: { views: 'false' } };
    expect(await rider.call(followApi.closeUp, briefly)).toMatchObject({
      state: 'ready',
      views: [],
    });
    const wide = await rider.call(mediaApi.link, { params: { key: ride.videoKey }, query: {} });
    expect((await linkTo(rider, ride)).video).toEqual(wide.video);
  });

  test('shows the horse in its thumbnail, and counts the copy as storage', async () => {
    const { thumbnailKey } = await current(rider, ride);
    const middle = { left: 300, top: 170, width: 40, height: 40 };
    const still = await sharp(await download(rider, thumbnailKey))
      .extract(middle)
      .toBuffer();
    const [red] = (await sharp(still).stats()).channels;
    expect(red.min).toBeLessThan(70);
    const { length } = await download(rider, ride.videoKey, 'close');
    expect(Math.abs((await used(rider)) - usedBefore - length)).toBeLessThan(length / 5);
  });

  test('is seen by whoever may watch the ride, for as long as they may', async () => {
    const coach = await server.user('trainer');
    await expect(ask(coach, ride)).rejects.toMatchObject({ status: 404 });
    await expect(linkTo(coach, ride)).rejects.toMatchObject({ status: 404 });

    const grant = { ownerId: rider.id, keys: [ride.videoKey], refId: ride.id, until: null };
    const friend = await server.user('rider');
    for (const { id } of [coach, friend]) await grantMedia(ctx, { ...grant, userId: id });
    expect(await ask(coach, ride)).toEqual(await ask(rider, ride));
    const { url } = await linkTo(coach, ride);
    expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
    const tap = { params: { id: ride.id }, body: TAP_ON_GREY };
    await expect(friend.call(followApi.choose, tap)).rejects.toMatchObject({ status: 404 });

    await endGrants(ctx, [ride.id]);
    await expect(ask(coach, ride)).rejects.toMatchObject({ status: 404 });
    expect((await fetch(url, { method: 'HEAD' })).status).toBe(404);
  });

  test('follows the horse that is tapped, and keeps the copy that was drawn on', async () => {
    const drawnOn = await pinCloseUp(ctx, ride.videoKey);
    const bytes = await download(rider, drawnOn.key);
    const choose = (body = TAP_ON_GREY) =>
      rider.call(followApi.choose, { params: { id: ride.id }, body });
    await expect(choose({ ...TAP_ON_GREY, t: 60 })).rejects.toMatchObject({ status: 400 });

    expect(await choose()).toMatchObject({ state: 'pending' });
    await server.advance();
    const { miss, size } = await scored(1);
    expect(miss).toBe(0);
    expect(size).toBeGreaterThan(2.5);
    expect(await choose()).toMatchObject({ state: 'ready' });
    expect((await download(rider, drawnOn.key)).equals(bytes)).toBe(true);
    expect((await download(rider, ride.videoKey, 'close')).equals(bytes)).toBe(false);
  });

  test('loses every copy when the ride is deleted', async () => {
    const files = await ctx.db.select().from(media).where(eq(media.ownerId, rider.id));
    expect(files.filter(({ kind }) => kind === 'close')).toHaveLength(2);
    await deleteRide(rider, ride);
    await server.advance();
    expect(await used(rider)).toBe(0);
    expect(await ctx.db.$count(closeUps, eq(closeUps.videoKey, ride.videoKey))).toBe(0);
    for (const { blobKey } of files) {
      await expect(ctx.blobs.withLocalFile(blobKey, stat)).rejects.toThrow();
    }
  });
});

test('a video of 720 lines is looked at unasked, and one with no horse gets none', async () => {
  const rider = await server.user('rider');
  const path = await testClip({ seconds: 0.5, width: 1280, height: 720 });
  const ride = await playableRide(server, rider, { path });
  expect(await current(rider, ride)).toMatchObject({ closeUp: 'none' });
  expect(await ask(rider, ride)).toMatchObject({ state: 'none', reason: 'not_needed', views: [] });
});

test('asking early starts nothing until the ride plays', async () => {
  const rider = await server.user('rider');
  const ride = { id: await createRecord(rider, 'ride', { rideDate: '2026-05-04' }) } as Ride;
  expect(await ask(rider, ride)).toMatchObject({ state: 'none' });
  await uploadVideo(rider, ride.id, await testClip({ seconds: 1 }));
  expect(await ask(rider, ride)).toMatchObject({ state: 'pending' });
  expect(await ctx.db.$count(dueWork, eq(dueWork.kind, makeCloseUp.kind))).toBe(0);
  await sweepNow(ctx);
  expect(await current(rider, ride)).toMatchObject({ playable: true, closeUp: 'none' });
});

test('a full account gets its close-up once it has room', async () => {
  const rider = await server.user('rider');
  const ride = await playableRide(server, rider, { path: twoHorses.path });
  const { RAILSIDE_STORAGE_GB } = ctx.config;
  const restore = () => void Object.assign(ctx.config, { RAILSIDE_STORAGE_GB });
  onTestFinished(restore);
  Object.assign(ctx.config, { RAILSIDE_STORAGE_GB: (await used(rider)) / 2 ** 30 });
  expect(await settled(rider, ride)).toMatchObject({ state: 'none', reason: 'storage_full' });
  restore();
  expect(await ask(rider, ride)).toMatchObject({ state: 'pending' });
  await deleteRide(rider, ride);
});

test('work that keeps failing is given up, and tried again when asked an hour later', async () => {
  const rider = await server.user('rider');
  const ride = await playableRide(server, rider);
  await ask(rider, ride);
  const [upload] = await ctx.db.select().from(uploads).where(eq(uploads.rideId, ride.id));
  const fifthTry = { attempt: 5, signal: new AbortController().signal };
  await makeCloseUp.run(ctx, { uploadId: upload.id }, fifthTry);
  expect(await settled(rider, ride)).toMatchObject({ state: 'none', reason: 'failed' });
  await ctx.db.update(closeUps).set({ changedAt: new Date(0) });
  expect(await ask(rider, ride)).toMatchObject({ state: 'pending' });
});
