import { randomUUID } from 'node:crypto';
import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { GIB, HOUR, MIB } from '@railside/domain/core';
import { importsApi } from '@railside/domain/imports';
import { CHUNK_BYTES, MAX_VIDEO_BYTES, mediaApi, uploadsApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import type { Client, RefusedError } from '../testing/client.ts';
import { HEVC, testClip } from '../testing/clips.ts';
import { deepPng } from '../testing/images.ts';
import { openEmptyUpload, playableRide, uploadVideo } from '../testing/media.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';
import { appendEntry } from '../wallet/ledger.ts';
import { media } from './tables.ts';

const disk = { freeBytes: 2 ** 50 };
const statfs = vi
  .spyOn(files, 'statfs')
  .mockImplementation(() => Promise.resolve({ bavail: disk.freeBytes, bsize: 1 } as never));
syncBuiltinESMExports();
afterAll(() => {
  statfs.mockRestore();
  syncBuiltinESMExports();
});

const RESERVE = 2 * GIB;
const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const used = async (user: Client) => (await user.call(mediaApi.storage)).usedBytes;
const addPhoto = (user: Client, key?: string) =>
  user.call(mediaApi.addPhoto, { query: { key }, file: deepPng(64, 64) });

/** Opens a 4 GiB upload for each rider at once, and counts the answers. */
async function openLargest(riders: Client[]): Promise<Record<string, number>> {
  const answers = await Promise.all(
    riders.map((rider) =>
      openEmptyUpload(rider, MAX_VIDEO_BYTES).then(
        () => 'open',
        (error: RefusedError) => error.code,
      ),
    ),
  );
  const counts: Record<string, number> = {};
  for (const answer of answers) counts[answer] = (counts[answer] ?? 0) + 1;
  return counts;
}

describe("an account's storage", () => {
  test('takes five of twenty 4 GiB uploads, and more once it has had credits', async () => {
    const rider = await server.user('rider');
    expect(await openLargest(Array<Client>(20).fill(rider))).toEqual({ open: 5, storage_full: 15 });
    await expect(openEmptyUpload(rider, 1)).rejects.toThrow("this account's 20 GB");
    await expect(addPhoto(rider)).rejects.toMatchObject({ status: 413, code: 'storage_full' });

    const grant = { type: 'topup', credits: 1, refKind: 'grant', refId: randomUUID() } as const;
    await appendEntry(server.ctx, { userId: rider.id, ...grant });
    await addPhoto(rider);
    expect(await rider.call(mediaApi.storage)).toMatchObject({ limitBytes: 500 * GIB });
  });

  test('counts what is kept, and gets back what a deleted ride or cancelled upload took', async () => {
    const rider = await server.user('rider');
    const ride = await playableRide(server, rider);
    const { key } = await addPhoto(rider);
    const { id } = await openEmptyUpload(rider, GIB);
    await server.advance();
    const files = await server.ctx.db.select().from(media).where(eq(media.ownerId, rider.id));
    const kept = files.filter(({ kind }) => kind !== 'quick');
    expect(kept.map(({ kind }) => kind).sort()).toEqual(['lean', 'original', 'photo', 'thumbnail']);
    expect(await used(rider)).toBe(kept.reduce((sum, file) => sum + file.sizeBytes, GIB));

    await rider.call(uploadsApi.cancel, { params: { id } });
    const deletion = {
      kind: 'ride',
      recordId: ride.id,
      baseVersion: ride.version,
      deleted: true,
    } as const;
    await rider.call(recordsApi.push, { body: { changes: [{ id: randomUUID(), ...deletion }] } });
    expect(await used(rider)).toBe(files.find((file) => file.key === key)?.sizeBytes);
  });

  test("is the operator's to set, and a repeat of what fitted still succeeds", async () => {
    const environment = { RAILSIDE_STORAGE_GB: '0.5', RAILSIDE_STORAGE_WITH_CREDITS_GB: '3' };
    const rider = await (await startTestServer({ environment })).user('rider');
    const { key } = await addPhoto(rider, randomUUID());
    const params = { id: await createRecord(rider, 'ride', { rideDate: '2026-05-04' }) };
    const body = { sizeBytes: GIB / 2 - (await used(rider)), fileId: randomUUID() };
    const ticket = await rider.call(uploadsApi.open, { params, body });
    expect(await rider.call(mediaApi.storage)).toEqual({
      usedBytes: GIB / 2,
      limitBytes: GIB / 2,
      limitWithCreditsBytes: 3 * GIB,
    });
    expect(await rider.call(uploadsApi.open, { params, body })).toEqual(ticket);
    expect(await addPhoto(rider, key)).toEqual({ key });
    await expect(addPhoto(rider)).rejects.toMatchObject({ details: { gigabytes: 0.5 } });
  });
});

describe('the disk', () => {
  function leaveFree(bytes: number): void {
    disk.freeBytes = bytes;
    onTestFinished(() => void (disk.freeBytes = 2 ** 50));
  }

  test('is promised once, to uploads that are still being sent', async () => {
    await server.advance(HOUR);
    leaveFree(RESERVE + 3 * MAX_VIDEO_BYTES);
    const riders = await Promise.all(Array.from({ length: 8 }, () => server.user('rider')));
    expect(await openLargest(riders)).toEqual({ open: 3, server_full: 5 });
    await server.advance(HOUR);
    expect(await openLargest(riders.slice(0, 1))).toEqual({ open: 1 });
  });

  test('keeps its reserve from chunks, photos and imports, while records still save', async () => {
    const rider = await server.user('rider');
    const { id } = await openEmptyUpload(rider, 2 * CHUNK_BYTES);
    const put = () =>
      rider.call(uploadsApi.putChunk, { params: { id, n: 0 }, file: new Uint8Array(CHUNK_BYTES) });
    const importLog = () =>
      rider.call(importsApi.importRides, { query: {}, file: 'Date\n2026-05-04' });

    leaveFree(RESERVE - 1);
    for (const send of [put, () => addPhoto(rider), importLog]) {
      await expect(send()).rejects.toMatchObject({ status: 507, code: 'server_full' });
    }
    await createRecord(rider, 'horse', { name: 'Juniper' });

    leaveFree(RESERVE + 100 * MIB);
    await put();
    expect((await rider.call(uploadsApi.status, { params: { id } })).chunks).toEqual([0]);
  });

  test('keeps its reserve from a transcode, which waits for room', async () => {
    const rider = await server.user('rider');
    const params = { id: await createRecord(rider, 'ride', { rideDate: '2026-05-04' }) };
    const path = await testClip({ seconds: 1, encode: HEVC });
    await uploadVideo(rider, params.id, path);
    leaveFree(RESERVE);
    for (const wait of [0, HOUR, HOUR, HOUR]) await server.advance(wait);
    expect(await rider.call(recordsApi.ride, { params })).toMatchObject({
      uploadState: 'uploaded',
      uploadFault: 'not_converted',
    });
    expect(await used(rider)).toBe((await files.stat(path)).size);

    leaveFree(RESERVE + 100 * MIB);
    await server.advance(HOUR);
    expect(await rider.call(recordsApi.ride, { params })).toMatchObject({ playable: true });
  });
});
