import { hash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountsApi } from '@railside/domain/accounts';
import { DAY, MIB, MINUTE } from '@railside/domain/core';
import { critiquesApi } from '@railside/domain/critiques';
import { lessonsApi } from '@railside/domain/lessons';
import { contentRange, mediaApi, missingSlices, uploadsApi } from '@railside/domain/media';
import { notificationsApi } from '@railside/domain/notifications';
import { recordsApi } from '@railside/domain/records';
import { walletApi } from '@railside/domain/wallet';
import { afterAll, expect, inject, test, vi } from 'vitest';
import { uploadPieces } from './media/tables.ts';
import { railside } from './testing/cli.ts';
import { clientFor } from './testing/client.ts';
import { writePaddedClip } from './testing/clips.ts';
import { temporaryFolder } from './testing/cluster.ts';
import { rawChunk } from './testing/media.ts';
import { launchServer } from './testing/process.ts';
import { testProvider } from './testing/providers.ts';
import { createRecord } from './testing/records.ts';
import { bookedPair, description, sitDown } from './testing/rooms.ts';
import { startS3 } from './testing/s3.ts';
import { auditBooks } from './wallet/audit.ts';

const PATIENTLY = { timeout: 50_000 };

// Two processes with a data folder each, which share only the database and the bucket.
const cleanup = new AsyncDisposableStack();
afterAll(() => cleanup.disposeAsync());
const shared = { ...(await startS3(cleanup)), RAILSIDE_VIDEO_WORK: 'off' };
const one = cleanup.use(
  await launchServer({ environment: shared, clusterUrl: inject('postgresUrl') }),
);
const { RAILSIDE_DATA: _ownFolder, ...environment } = one.environment;
const two = cleanup.use(await launchServer({ environment }));

test("a lesson's two people meet across servers", async () => {
  const booked = await bookedPair(one);
  const coach = await sitDown(one.url, booked, 'coach');
  const camera = await sitDown(two.url, booked, 'camera');
  await coach.next('join');

  // Longer than a NOTIFY payload, as a real offer is.
  const sdp = `v=0${'a'.repeat(12_000)}`;
  camera.send(description('offer', 'camera', 'coach', sdp));
  expect(await coach.next('offer')).toMatchObject({ from: 'camera', sdp });
  coach.send(description('answer', 'coach', 'camera'));
  expect(await camera.next('answer')).toMatchObject({ from: 'coach' });
  const lesson = await booked.rider.call(lessonsApi.get, { params: { id: booked.lesson.id } });
  expect(lesson.status).toBe('live');
});

test('failed sign-ins count together', async () => {
  const body = { email: `${randomUUID()}@example.com`, password: 'not the password' };
  const statuses: number[] = [];
  for (let attempt = 0; attempt < 12; attempt++) {
    const server = attempt % 2 ? two : one;
    statuses.push((await server.anonymous.send(accountsApi.signIn, { body })).status);
  }
  expect(statuses).toEqual([...Array<number>(10).fill(401), 429, 429]);
});

test('chunks alternate between servers, a worker makes the copy, and each deadline fires once', async () => {
  const rider = await one.user('rider', { credits: 200 });
  const riderOnTwo = clientFor(two.url, rider.token);
  const id = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
  const video = await readFile(
    await writePaddedClip(join(await temporaryFolder(cleanup), 'ride.mp4'), 17 * MIB),
  );
  const body = { sizeBytes: video.length };
  const ticket = await rider.call(uploadsApi.open, { params: { id }, body });
  // Chunk 0 goes silent on the first server, and the second is sent the rest of it.
  const dead = rawChunk(one.url, ticket, 0, { 'content-length': ticket.chunkBytes }).sending;
  dead.write(video.subarray(0, 3 * MIB));
  const status = () => riderOnTwo.call(uploadsApi.status, { params: { id: ticket.id } });
  await expect.poll(status, PATIENTLY).toMatchObject({ partial: [{ index: 0, bytes: 3 * MIB }] });
  cleanup.defer(() => void dead.destroy());
  // A piece is listed before it is stored, and a new bucket's first writes can be very slow.
  for (const { blobKey } of await two.ctx.db.select().from(uploadPieces)) {
    await vi.waitFor(async () => (await two.ctx.blobs.read(blobKey)).destroy(), PATIENTLY);
  }
  const chunks = missingSlices(await status());
  expect(chunks).toHaveLength(3);
  for (const { index, from, offset, length } of chunks) {
    await (index % 2 ? rider : riderOnTwo).call(uploadsApi.putChunk, {
      headers: { 'content-range': contentRange({ from, length }) },
      params: { id: ticket.id, n: index },
      file: video.subarray(offset, offset + length),
    });
  }
  const ride = await rider.call(recordsApi.ride, { params: { id } });
  expect(ride).toMatchObject({ uploadState: 'uploaded', playable: false });
  const link = await riderOnTwo.call(mediaApi.link, {
    params: { key: ride.videoKey ?? '' },
    query: { copy: 'original' },
  });
  const { pathname, search } = new URL(link.url, two.url);
  const stored = await (await fetch(one.url + pathname + search)).bytes();
  expect(hash('sha256', stored)).toBe(hash('sha256', video));

  const worker = railside(['worker'], one.environment);
  cleanup.defer(async () => void (await worker.stop()));
  await expect
    .poll(() => riderOnTwo.call(recordsApi.ride, { params: { id } }), PATIENTLY)
    .toMatchObject({ playable: true });
  expect((await worker.stop()).code).toBe(0);
  const { DATABASE_URL, RAILSIDE_DATA } = one.environment;
  expect(await railside(['worker'], { DATABASE_URL, RAILSIDE_DATA }).ended).toMatchObject({
    code: 1,
    output: expect.stringContaining("This database's media is not in"),
  });

  const requests: string[] = [];
  for (let count = 0; count < 10; count++) {
    const providerId = (await testProvider(one)).id;
    requests.push(
      (await rider.call(critiquesApi.request, { body: { providerId, rideId: id } })).id,
    );
  }
  await Promise.all([one, two].map((server) => server.advance(3 * DAY + MINUTE)));
  await expect
    .poll(() => rider.call(walletApi.wallet), PATIENTLY)
    .toEqual({ balance: 200, held: 0, available: 200 });
  const { items } = await rider.call(notificationsApi.list, { query: { limit: 100 } });
  const told = items
    .filter(({ target }) => target.kind === 'critique')
    .map(({ target }) => target.id);
  expect(told.sort()).toEqual(requests.sort());
  expect((await auditBooks(one.ctx.db)).faults).toEqual([]);
  expect(one.output() + two.output()).toBe('');
});
