import { randomUUID } from 'node:crypto';
import { accountsApi } from '@railside/domain/accounts';
import { DAY, HOUR, later, MINUTE } from '@railside/domain/core';
import { MAX_PHOTO_BYTES, mediaApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { BlobMissing } from '../platform/blobs/store.ts';
import type { Client } from '../testing/client.ts';
import { download, playableRide } from '../testing/media.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';
import { endGrants, grantMedia } from './grants.ts';
import { media } from './tables.ts';

const server = await startTestServer();
const { ctx } = server;
const rider = await server.user('rider');
const ride = await playableRide(server, rider);
const [videoKey, thumbnailKey] = [ride.videoKey ?? '', ride.thumbnailKey ?? ''];

const link = (viewer: Client, key = videoKey, copy?: 'original') =>
  viewer.call(mediaApi.link, { params: { key }, query: { copy } });
const statusOf = async (url: string) => (await fetch(url, { method: 'HEAD' })).status;
const NOT_FOUND = { status: 404 };

describe('a signed link', () => {
  test.each([
    ['bytes=0-9', 206, (all: Buffer) => all.subarray(0, 10)],
    ['bytes=100-', 206, (all: Buffer) => all.subarray(100)],
    ['bytes=-7', 206, (all: Buffer) => all.subarray(-7)],
    ['bytes=5-999999999', 206, (all: Buffer) => all.subarray(5)],
    ['bytes=999999999-', 416, () => Buffer.alloc(0)],
    ['furlongs=1-2', 200, (all: Buffer) => all],
  ])('answers Range %s with %i', async (range, status, part) => {
    const answer = await fetch((await link(rider)).url, { headers: { range } });
    expect(answer.status).toBe(status);
    expect(Buffer.from(await answer.arrayBuffer())).toEqual(part(await download(rider, videoKey)));
  });

  test('lasts ten minutes, and opens only the file that it names', async () => {
    const [{ url }, thumbnail] = [await link(rider), await link(rider, thumbnailKey)];
    expect(await statusOf(thumbnail.url.replace(/\?.*/, new URL(url).search))).toBe(403);
    expect(await statusOf(url.replace(/\.(\d{13})\./, '.9$1.'))).toBe(403);
    await server.advance(10 * MINUTE - 1);
    expect(await statusOf(url)).toBe(200);
    await server.advance(1);
    expect(await statusOf(url)).toBe(403);
  });

  test('ends with the sign-in that asked for it, and is never cached', async () => {
    const leaving = await server.user('rider');
    const key = (await playableRide(server, leaving)).videoKey ?? '';
    const [original, copy] = [await link(leaving, key, 'original'), await link(leaving, key)];
    for (const { url } of [original, copy]) {
      const { status, headers } = await fetch(url, { method: 'HEAD' });
      expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
    }
    const { refreshToken } = leaving.session;
    await server.anonymous.call(accountsApi.signOut, { body: { refreshToken } });
    expect([await statusOf(original.url), await statusOf(copy.url)]).toEqual([404, 404]);
  });

  test('is not given to a stranger', async () => {
    await expect(link(server.anonymous)).rejects.toMatchObject({ status: 401 });
    for (const stranger of [await server.user('rider'), await server.user('provider')]) {
      await expect(link(stranger)).rejects.toMatchObject(NOT_FOUND);
      await expect(link(stranger, thumbnailKey)).rejects.toMatchObject(NOT_FOUND);
      await expect(link(stranger, videoKey, 'original')).rejects.toMatchObject(NOT_FOUND);
    }
  });
});

describe('a grant', () => {
  test('opens the copies and never the original, and its links end with it', async () => {
    const provider = await server.user('provider');
    const refId = randomUUID();
    await grantMedia(ctx, {
      ownerId: rider.id,
      keys: [videoKey],
      userId: provider.id,
      refId,
      until: null,
    });
    expect(await statusOf((await link(provider, thumbnailKey)).url)).toBe(200);
    for (const viewer of [provider, await server.user('admin')]) {
      expect(await download(viewer, videoKey)).toEqual(await download(rider, videoKey));
      await expect(link(viewer, videoKey, 'original')).rejects.toMatchObject({ status: 403 });
    }

    const { url } = await link(provider);
    await endGrants(ctx, [refId], later(ctx.clock.now(), MINUTE));
    await endGrants(ctx, [refId], later(ctx.clock.now(), DAY));
    expect(await statusOf(url)).toBe(200);
    await server.advance(MINUTE);
    expect(await statusOf(url)).toBe(404);
    await expect(link(provider)).rejects.toMatchObject(NOT_FOUND);
  });

  test("can't be made of someone else's key", async () => {
    const { id: ownerId } = await server.user('rider');
    const provider = await server.user('provider');
    const keys = [videoKey, 'not a key'];
    await grantMedia(ctx, { ownerId, keys, userId: provider.id, refId: randomUUID(), until: null });
    await expect(link(provider)).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('a photo', async () => {
  const file = await sharp({
    create: { width: 2400, height: 1200, channels: 3, background: 'tan' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const add = async (query = {}, owner: Client = rider) =>
    (await owner.call(mediaApi.addPhoto, { query, file })).key;

  test('is stored upright, resized and without metadata', async () => {
    const stored = await sharp(await download(rider, await add())).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 600, height: 1200 });
    expect(stored.exif).toBeUndefined();
  });

  test('is private unless it is for everyone, and its key cannot be taken over', async () => {
    const stranger = await server.user('rider');
    const key = await add({ key: randomUUID() });
    expect(await add({ key })).toBe(key);
    await expect(add({ key }, stranger)).rejects.toMatchObject({ code: 'key_taken' });
    await expect(link(stranger, key)).rejects.toMatchObject(NOT_FOUND);
    expect((await link(stranger, await add({ audience: 'everyone' }))).video).toBeNull();
  });

  test.each([
    ['text', 'Hay', 415],
    ['a drawing', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 415],
    ['half a photo', file.subarray(0, file.length / 2), 415],
    ['too much', Buffer.alloc(MAX_PHOTO_BYTES + 1), 413],
  ])('is refused if it is %s', async (_, sent, status) => {
    expect((await rider.send(mediaApi.addPhoto, { query: {}, file: sent })).status).toBe(status);
  });

  test('goes with its horse, though a horse cannot take a video with it', async () => {
    const key = await add();
    for (const photoKey of [key, videoKey]) {
      await remove('horse', await createRecord(rider, 'horse', { name: 'Juniper', photoKey }), 1);
    }
    await expect(link(rider, key)).rejects.toMatchObject(NOT_FOUND);
    expect(await statusOf((await link(rider)).url)).toBe(200);
  });
});

function remove(kind: 'horse' | 'ride', recordId: string, baseVersion: number): Promise<unknown> {
  const changes = [{ id: randomUUID(), kind, recordId, baseVersion, deleted: true as const }];
  return rider.call(recordsApi.push, { body: { changes } });
}

test('deleting a ride removes every file made from it', async () => {
  const doomed = await playableRide(server, rider);
  const files = await ctx.db
    .select()
    .from(media)
    .where(eq(media.rootKey, doomed.videoKey ?? ''));
  expect(files.map(({ kind }) => kind).sort()).toEqual(['lean', 'original', 'quick', 'thumbnail']);
  await remove('ride', doomed.id, doomed.version);
  await server.advance(HOUR);
  for (const { key, blobKey } of files) {
    await expect(link(rider, key)).rejects.toMatchObject(NOT_FOUND);
    await expect(ctx.blobs.read(blobKey)).rejects.toThrow(BlobMissing);
  }
});
