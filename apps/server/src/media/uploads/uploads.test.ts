import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR, MINUTE } from '@railside/domain/core';
import { CHUNK_BYTES, MAX_OPEN_UPLOADS, MAX_VIDEO_BYTES, uploadsApi } from '@railside/domain/media';
import { notificationsApi } from '@railside/domain/notifications';
import { recordsApi } from '@railside/domain/records';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { BlobStoreFull } from '../../platform/blobs/store.ts';
import { transact } from '../../platform/db/database.ts';
import { lockJournal } from '../../records/store.ts';
import { clientFor, type Client } from '../../testing/client.ts';
import { writePaddedClip } from '../../testing/clips.ts';
import { rawChunk, sha256, storedHash } from '../../testing/media.ts';
import { createRecord } from '../../testing/records.ts';
import { startTestServer } from '../../testing/server.ts';
import { findUpload } from './rows.ts';

const server = await startTestServer();
const { blobs, config } = server.ctx;
const SIZE = 2 * CHUNK_BYTES + 100;
const video = await blobs.withScratch(async (folder) =>
  readFile(await writePaddedClip(join(folder, 'ride.mp4'), SIZE)),
);
const chunk = (n: number) => video.subarray(n * CHUNK_BYTES, (n + 1) * CHUNK_BYTES);

async function begin(body: { fileId?: string } = {}) {
  const rider = await server.user('rider');
  const rideId = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
  const open = (extra: object = {}) =>
    rider.call(uploadsApi.open, {
      params: { id: rideId },
      body: { sizeBytes: SIZE, ...body, ...extra },
    });
  const ticket = await open();
  const params = { id: ticket.id };
  const phone = clientFor(server.url, ticket.token);
  return {
    rider,
    rideId,
    ticket,
    params,
    open,
    put: (n: number, file = chunk(n), client: Client = phone) =>
      client.call(uploadsApi.putChunk, { params: { ...params, n }, file }),
    chunks: async () => (await phone.call(uploadsApi.status, { params })).chunks,
    ride: () => rider.call(recordsApi.ride, { params: { id: rideId } }),
  };
}

async function isOnDisk(videoKey = ''): Promise<boolean> {
  const names = await readdir(config.RAILSIDE_DATA, { recursive: true });
  return names.some((name) => name.endsWith(videoKey));
}

function spyOnStore<Method extends 'freeBytes' | 'writePart' | 'finishParts'>(method: Method) {
  const spy = vi.spyOn(blobs, method);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

describe('chunks', () => {
  test('neither wait for the rider’s journal nor write to it', async () => {
    const { rider, put, ride } = await begin();
    const { version } = await ride();
    await transact(server.ctx, async (tx) => {
      await lockJournal(tx, rider.id);
      await Promise.all([put(0), put(2)]);
    });
    expect(await ride()).toMatchObject({ version, uploadedBytes: CHUNK_BYTES + 100 });
  });

  test('arrive in any order, at once and again, on two servers, and the last completes', async () => {
    const { rider, rideId, ticket, params, put, chunks, ride } = await begin();
    const elsewhere = clientFor((await server.another()).url, rider.token);
    expect(ticket.chunkBytes).toBe(CHUNK_BYTES);

    await Promise.all([put(2), put(2, chunk(2), elsewhere), put(0, chunk(0), elsewhere)]);
    expect(await chunks()).toEqual([0, 2]);
    expect(await ride()).toMatchObject({
      uploadState: 'uploading',
      uploadedBytes: CHUNK_BYTES + 100,
    });
    await expect(rider.call(uploadsApi.complete, { params })).rejects.toMatchObject({
      code: 'chunks_missing',
      details: { missing: 1 },
    });

    const outcomes = await Promise.all([put(1), put(1, chunk(1), elsewhere)]);
    expect(outcomes.map(({ state }) => state)).toEqual(['uploaded', 'uploaded']);
    expect(await put(2)).toEqual({ state: 'uploaded', fault: null });
    expect(await rider.call(uploadsApi.complete, { params })).toMatchObject({ chunks: [0, 1, 2] });
    expect(await ride()).toMatchObject({
      uploadState: 'uploaded',
      sizeBytes: SIZE,
      durationSec: 1,
    });
    expect(await storedHash(rider, rideId)).toBe(sha256(video));
    const { items } = await rider.call(notificationsApi.list, { query: {} });
    expect(items).toMatchObject([{ title: 'Your ride is in', target: { id: rideId } }]);
  });

  test('of the wrong length or number are refused and not listed', async () => {
    const { ticket, put, chunks } = await begin();
    await expect(put(0, chunk(2))).rejects.toMatchObject({ status: 400, code: 'wrong_length' });
    await expect(put(3, chunk(2))).rejects.toMatchObject({ status: 400, code: 'no_such_chunk' });
    for (const length of [99, 101]) {
      const { sending, status } = rawChunk(server.url, ticket, 2, {
        'transfer-encoding': 'chunked',
      });
      sending.end(Buffer.alloc(length));
      expect(await status).toBe(400);
    }
    expect(await chunks()).toEqual([]);
  });

  test('that break off, or come again with other bytes, spoil nothing', async () => {
    const { rider, rideId, ticket, put, chunks } = await begin();
    await put(2);
    for (const n of [1, 2]) {
      const { sending, status } = rawChunk(server.url, ticket, n, {
        'content-length': chunk(n).length,
      });
      sending.write(Buffer.alloc(50, 'x'), () => sending.destroy());
      await status;
    }
    await expect(put(2, Buffer.alloc(100, 'x'))).rejects.toMatchObject({ code: 'chunk_differs' });
    expect(await chunks()).toEqual([2]);
    await put(0);
    await put(1);
    expect(await storedHash(rider, rideId)).toBe(sha256(video));
  });

  test('are kept when the disk fills, which is named as the cause', async () => {
    const { put, chunks } = await begin();
    await put(2);
    spyOnStore('writePart').mockRejectedValueOnce(new BlobStoreFull());
    await expect(put(0)).rejects.toMatchObject({ status: 507, code: 'server_full' });
    expect(await chunks()).toEqual([2]);
  });

  test('are finished by due work if the server fails just after the last one', async () => {
    const { put, ride } = await begin();
    await Promise.all([put(0), put(1)]);
    spyOnStore('finishParts').mockRejectedValueOnce(new BlobStoreFull());
    await expect(put(2)).rejects.toThrow();
    await server.advance(MINUTE);
    expect(await ride()).toMatchObject({ uploadState: 'uploaded', playable: true });
  });
});

describe('opening', () => {
  test.each([
    [{ sizeBytes: MAX_VIDEO_BYTES + 1 }, 413, 'video_too_large'],
    [{ durationSec: 602.1 }, 422, 'video_too_long'],
    [{ sizeBytes: 0 }, 400, 'invalid'],
    [{ unlessReplaced: true }, 409, 'replaced'],
  ])('%j is refused, and leaves the upload under way alone', async (body, status, code) => {
    const { open, put, chunks } = await begin();
    await put(2);
    await expect(open(body)).rejects.toMatchObject({ status, code });
    expect(await chunks()).toEqual([2]);
  });

  test('is refused before any byte is sent if the server has no room', async () => {
    const { open } = await begin();
    spyOnStore('freeBytes').mockResolvedValue(SIZE - 1);
    await expect(open()).rejects.toMatchObject({ code: 'server_full' });
  });

  test('again gives the same upload for the same file, and replaces it for another', async () => {
    const { ticket, open, chunks } = await begin({ fileId: randomUUID() });
    expect(await open()).toEqual(ticket);
    expect((await open({ fileId: randomUUID() })).id).not.toBe(ticket.id);
    await expect(chunks()).rejects.toMatchObject({ status: 404 });
  });

  test('is limited by the number of unfinished uploads', async () => {
    const { rider } = await begin();
    const another = async () => {
      const id = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
      return rider.call(uploadsApi.open, { params: { id }, body: { sizeBytes: 1 } });
    };
    for (let open = 1; open < MAX_OPEN_UPLOADS; open += 1) await another();
    await expect(another()).rejects.toMatchObject({ code: 'too_many_uploads' });
  });

  test('never replaces a video that has arrived', async () => {
    const { rider, params, open, put } = await begin();
    await Promise.all([put(0), put(1), put(2)]);
    await expect(open()).rejects.toMatchObject({ code: 'ride_has_video' });
    await expect(rider.call(uploadsApi.cancel, { params })).rejects.toMatchObject({ status: 409 });
  });
});

test('a stranger reaches no part of an upload, and its token opens nothing else', async () => {
  const { rideId, ticket, params, chunks } = await begin();
  const other = await begin();
  const strangers: [Client, number][] = [
    [other.rider, 404],
    [await server.user('provider'), 404],
    [clientFor(server.url, other.ticket.token), 401],
    [server.anonymous, 401],
  ];
  for (const [stranger, status] of strangers) {
    const answers = await Promise.all([
      stranger.send(uploadsApi.status, { params }),
      stranger.send(uploadsApi.putChunk, { params: { ...params, n: 2 }, file: chunk(2) }),
      stranger.send(uploadsApi.complete, { params }),
      stranger.send(uploadsApi.cancel, { params }),
    ]);
    expect(answers.map((answer) => answer.status)).toEqual([status, status, status, status]);
  }
  const ride = { params: { id: rideId } };
  const opened = await other.rider.send(uploadsApi.open, { ...ride, body: { sizeBytes: 1 } });
  expect(opened.status).toBe(404);
  expect((await clientFor(server.url, ticket.token).send(recordsApi.ride, ride)).status).toBe(401);
  expect(await chunks()).toEqual([]);
});

describe('an unfinished upload frees its space', () => {
  test('when it is cancelled, and the ride stays', async () => {
    const { rider, params, ride } = await begin();
    const videoKey = (await findUpload(server.ctx, params.id))?.videoKey;
    expect(await isOnDisk(videoKey)).toBe(true);
    await rider.call(uploadsApi.cancel, { params });
    await server.advance();
    expect(await isOnDisk(videoKey)).toBe(false);
    expect(await ride()).toMatchObject({ uploadState: null, uploadedBytes: 0 });
  });

  test('after a week in which nothing arrived', async () => {
    const { params, put, chunks } = await begin();
    const videoKey = (await findUpload(server.ctx, params.id))?.videoKey;
    await server.advance(6 * DAY);
    await put(2);
    await server.advance(7 * DAY - HOUR);
    expect(await chunks()).toEqual([2]);
    await server.advance(2 * HOUR);
    await expect(chunks()).rejects.toMatchObject({ status: 404 });
    expect(await isOnDisk(videoKey)).toBe(false);
  });
});
