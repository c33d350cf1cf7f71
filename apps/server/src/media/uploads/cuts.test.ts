import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { accountsApi } from '@railside/domain/accounts';
import { DAY, HOUR, later, MIB } from '@railside/domain/core';
import { CHUNK_BYTES, contentRange, uploadsApi } from '@railside/domain/media';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DEMO_EMAILS } from '../../demo/people.ts';
import { BlobMissing } from '../../platform/blobs/store.ts';
import { sweepNow } from '../../platform/jobs/sweep.ts';
import { clientFor } from '../../testing/client.ts';
import { writePaddedClip } from '../../testing/clips.ts';
import { FIXTURE_PASSWORD, startFromFormat } from '../../testing/earlier-format.ts';
import { openEmptyUpload, rawChunk, sha256, storedHash } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';
import { uploadPieces } from '../tables.ts';
import { clearAbandonedUploads } from './discard.ts';
import { deleteSpentPieces, SMALLEST_PIECE } from './pieces.ts';

const PATIENTLY = { timeout: 30_000 };
const server = await startTestServer();
const { blobs, db, config } = server.ctx;
const SIZE = CHUNK_BYTES + 100;
const video = await blobs.withScratch(async (folder) =>
  readFile(await writePaddedClip(join(folder, 'ride.mp4'), SIZE)),
);
// The padding is all alike, and would hide bytes that were written in the wrong place.
for (let at = MIB; at < CHUNK_BYTES; at += 4) video.writeUInt32BE(at, at);
const rangeFrom = (from: number) => ({
  'content-range': contentRange({ from, length: CHUNK_BYTES - from }),
});

/** An upload that lacks only its first chunk. */
async function begin() {
  const rider = await server.user('rider');
  const ticket = await openEmptyUpload(rider, SIZE);
  const params = { id: ticket.id };
  const phone = clientFor(server.url, ticket.token);
  const put = (n: number, file: Uint8Array<ArrayBuffer>, headers = {}) =>
    phone.call(uploadsApi.putChunk, { params: { ...params, n }, file, headers });
  await put(1, video.subarray(CHUNK_BYTES));
  const status = () => phone.call(uploadsApi.status, { params });
  const kept = async () => (await status()).partial[0]?.bytes ?? 0;
  const pieces = () =>
    db
      .select()
      .from(uploadPieces)
      .where(eq(uploadPieces.uploadId, ticket.id))
      .orderBy(uploadPieces.startsAt);

  function start(from: number, more = {}) {
    const headers = { 'content-length': CHUNK_BYTES - from, ...rangeFrom(from), ...more };
    const request = rawChunk(server.url, ticket, 0, { connection: 'keep-alive', ...headers });
    onTestFinished(() => void request.sending.destroy());
    return request;
  }

  /** Sends these bytes of chunk 0, and leaves the connection open and silent. */
  async function stall(from: number, to: number, bytes = video) {
    const request = start(from);
    request.sending.write(bytes.subarray(from, to));
    await expect.poll(kept, PATIENTLY).toBe(to);
    for (const { blobKey } of await pieces()) {
      await expect.poll(() => isStored(blobKey), PATIENTLY).toBe(true);
    }
    return request;
  }

  return {
    ...{ rider, params, put, status, kept, pieces, start, stall },
    resume: (from: number) => put(0, video.subarray(from, CHUNK_BYTES), rangeFrom(from)),
    expectWhole: async () =>
      expect(await storedHash(rider, (await status()).rideId)).toBe(sha256(video)),
  };
}

/** Moves the clock and cleans up. `server.advance` would also convert every video sent so far. */
async function tidyAfter(milliseconds = 0): Promise<void> {
  server.clock.set(later(server.clock.now(), milliseconds));
  await clearAbandonedUploads(server.ctx);
  await sweepNow(server.ctx, [deleteSpentPieces]);
}

async function isStored(blobKey: string): Promise<boolean> {
  const found = await blobs.read(blobKey).catch((error: unknown) => {
    if (!(error instanceof BlobMissing)) throw error;
  });
  return !!found?.destroy();
}

describe('a chunk carries on from its kept bytes', () => {
  test('after its connection closes', async () => {
    const { start, kept, resume, expectWhole } = await begin();
    const { sending } = start(0);
    sending.write(video.subarray(0, 7 * MIB), () => sending.socket?.end());
    await expect.poll(kept, PATIENTLY).toBeGreaterThan(6 * MIB);
    expect(await resume(await kept())).toMatchObject({ state: 'uploaded' });
    await expectWhole();
  });

  test('over several connections that the server still takes for alive', async () => {
    const { stall, status, resume, expectWhole } = await begin();
    await stall(0, MIB + 1);
    await stall(MIB + 1, 3 * MIB);
    await stall(3 * MIB, CHUNK_BYTES - 1);
    await resume(CHUNK_BYTES - 1);
    expect(await status()).toMatchObject({ chunks: [0, 1], partial: [] });
    await expectWhole();
  });

  test('from before their end, and no byte is kept twice', async () => {
    const { stall, pieces, resume, expectWhole } = await begin();
    await stall(0, 2 * MIB);
    await stall(0, 3 * MIB);
    await stall(MIB, 4 * MIB);
    const lengths = (await pieces()).map(({ startsAt, endsAt }) => endsAt - startsAt);
    expect(lengths.reduce((sum, length) => sum + length)).toBe(4 * MIB);
    await resume(2.5 * MIB);
    await expectWhole();
  });

  test('that are listed, but still on their way to the store', async () => {
    const { start, kept, resume, expectWhole } = await begin();
    const putFile = blobs.putFile.bind(blobs);
    const read = vi.spyOn(blobs, 'read');
    const slow = vi.spyOn(blobs, 'putFile').mockImplementationOnce(async (key, path) => {
      await vi.waitUntil(() => read.mock.settledResults[0]?.type === 'rejected', PATIENTLY);
      await putFile(key, path);
    });
    onTestFinished(() => [read, slow].forEach((spy) => spy.mockRestore()));
    start(0).sending.write(video.subarray(0, MIB));
    await expect.poll(kept, PATIENTLY).toBe(MIB);
    await resume(MIB);
    await expectWhole();
  });
});

describe('a connection that was taken for dead spoils nothing', () => {
  test('when it ends well after its successor', async () => {
    const { stall, resume, expectWhole } = await begin();
    const old = await stall(0, MIB);
    const older = await stall(MIB, 2 * MIB);
    await resume(2 * MIB);
    old.sending.end(video.subarray(MIB, CHUNK_BYTES));
    older.sending.end(video.subarray(2 * MIB, CHUNK_BYTES));
    expect([await old.status, await older.status]).toEqual([200, 200]);
    await expectWhole();
  });

  test('when it ends well before its successor', async () => {
    const { stall, expectWhole } = await begin();
    const old = await stall(0, MIB);
    const successor = await stall(MIB, 2 * MIB);
    old.sending.end(video.subarray(MIB, CHUNK_BYTES));
    expect(await old.status).toBe(200);
    await tidyAfter();
    successor.sending.end(video.subarray(2 * MIB, CHUNK_BYTES));
    expect(await successor.status).toBe(200);
    await expectWhole();
  });

  test('when it carries other bytes, even after the video is finished', async () => {
    const { stall, put, pieces, expectWhole } = await begin();
    const junk = Buffer.alloc(CHUNK_BYTES, 'x');
    const old = await stall(0, MIB, junk);
    await put(0, video.subarray(0, CHUNK_BYTES));
    old.sending.end(junk.subarray(MIB));
    expect(await old.status).toBe(409);
    expect(await pieces()).toEqual([]);
    await expectWhole();
  });
});

describe('the rest of a chunk is refused', () => {
  test('if it would leave a gap, or its range is not to the end', async () => {
    const { stall, put, resume, kept } = await begin();
    const from = CHUNK_BYTES - 10;
    await stall(0, SMALLEST_PIECE);
    await expect(resume(from)).rejects.toMatchObject({
      status: 409,
      code: 'cannot_resume',
      details: { from: SMALLEST_PIECE },
    });
    const ten = video.subarray(0, 10);
    await expect(
      put(0, ten, { 'content-range': `bytes 0-9/${CHUNK_BYTES}` }),
    ).rejects.toMatchObject({ status: 400, code: 'wrong_range' });
    await expect(put(0, ten, rangeFrom(5))).rejects.toMatchObject({ code: 'wrong_length' });
    expect(await kept()).toBe(SMALLEST_PIECE);
  });

  test('if it starts before the kept bytes more often than its sender allows, but not for ever', async () => {
    const { stall, start, kept } = await begin();
    const from = CHUNK_BYTES - 2 * SMALLEST_PIECE;
    await stall(0, from + SMALLEST_PIECE);
    const refusal = async (allowed: number) => {
      const { sending } = start(from, { 'max-restarts': allowed });
      sending.flushHeaders();
      const [{ statusCode, headers }] = (await once(sending, 'response')) as [IncomingMessage];
      return [statusCode, headers.connection];
    };
    expect(await refusal(0)).toEqual([409, 'close']);
    expect(await refusal(1)).toEqual([409, 'close']);
    expect(await kept()).toBe(from + SMALLEST_PIECE);
    const third = start(from, { 'max-restarts': 1 });
    third.sending.end(video.subarray(from, CHUNK_BYTES));
    expect(await third.status).toBe(200);
  });

  test('if the store has lost a piece, and it is then taken from before the loss', async () => {
    const { stall, pieces, resume, kept, expectWhole } = await begin();
    for (const at of [0, MIB, 2 * MIB]) await stall(at, at + MIB);
    const lost = (await pieces()).find(({ startsAt }) => startsAt === MIB);
    await blobs.delete(lost?.blobKey ?? '');
    await expect(resume(3 * MIB)).rejects.toMatchObject({ details: { from: MIB } });
    await resume(await kept());
    await expectWhole();
  });
});

type Upload = Awaited<ReturnType<typeof begin>>;

test.each<[string, (upload: Upload) => Promise<unknown>]>([
  ['its chunk is stored', ({ resume }) => resume(MIB)],
  ['its upload is cancelled', ({ rider, params }) => rider.call(uploadsApi.cancel, { params })],
  ['its upload is abandoned', () => tidyAfter(8 * DAY)],
])('a piece and its spool are deleted when %s', async (_, end) => {
  const upload = await begin();
  (await upload.stall(0, MIB)).sending.destroy();
  const [piece] = await upload.pieces();
  const blobKey = piece?.blobKey ?? '';
  const scratch = () => readdir(join(config.RAILSIDE_DATA, 'blobs/scratch'));
  await expect.poll(scratch, PATIENTLY).toEqual([]);
  await end(upload);
  await tidyAfter();
  expect(await isStored(blobKey)).toBe(false);
  expect(await db.$count(uploadPieces, eq(uploadPieces.blobKey, blobKey))).toBe(0);
});

test('an upload that gets only part of a chunk in a week is not taken for abandoned', async () => {
  const { stall, kept } = await begin();
  await tidyAfter(6 * DAY);
  await stall(0, MIB);
  await tidyAfter(7 * DAY - HOUR);
  expect(await kept()).toBe(MIB);
});

test('an upload that 0.1.0 left half done finishes', async () => {
  const [id, key] = [randomUUID(), randomUUID()];
  const old = await startFromFormat(
    5,
    `insert into uploads (id, owner_id, ride_id, video_key, handle, size_bytes, chunk_bytes, stored_bytes, active_at)
       select '${id}', owner_id, records.id, '${key}', '${key}', ${SIZE}, ${CHUNK_BYTES}, 100, now()
       from records join users on users.id = owner_id
       where email = '${DEMO_EMAILS.rider}' and kind = 'ride'
         and records.id not in (select ride_id from uploads) limit 1;
     insert into upload_chunks values ('${id}', 1, ${crc32(video.subarray(CHUNK_BYTES))}, '1')`,
  );
  // That release wrote chunks in place as they came, so a cut one left bytes that it never listed.
  const folder = join(old.ctx.config.RAILSIDE_DATA, 'blobs/partial');
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, key), Buffer.from(video).fill(0, MIB, CHUNK_BYTES));

  const body = { email: DEMO_EMAILS.rider, password: FIXTURE_PASSWORD };
  const { accessToken } = await old.anonymous.call(accountsApi.signIn, { body });
  const rider = clientFor(old.url, accessToken);
  const status = await rider.call(uploadsApi.status, { params: { id } });
  expect(status).toMatchObject({ chunks: [1], partial: [] });
  const file = video.subarray(0, CHUNK_BYTES);
  await rider.call(uploadsApi.putChunk, { params: { id, n: 0 }, file });
  expect(await storedHash(rider, status.rideId)).toBe(sha256(video));
});
