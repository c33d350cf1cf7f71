import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { accountsApi } from '@railside/domain/accounts';
import { GIB, KIB, MIB, routePath, type ErrorBody, type Route } from '@railside/domain/core';
import { critiquesApi } from '@railside/domain/critiques';
import { importsApi } from '@railside/domain/imports';
import { mediaApi, uploadsApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { statusApi } from '@railside/domain/status';
import { afterAll, expect, inject, test } from 'vitest';
import { testClip } from './testing/clips.ts';
import { uploadVideo } from './testing/media.ts';
import type { TestUser } from './testing/people.ts';
import { launchServer } from './testing/process.ts';
import { testProvider } from './testing/providers.ts';
import { createRecord } from './testing/records.ts';
import { openSocket } from './testing/socket.ts';

const HEAP_CAP_MB = 192;
const RESIDENT_CAP = 600 * MIB;

const server = await launchServer({
  clusterUrl: inject('postgresUrl'),
  nodeOptions: [`--max-old-space-size=${HEAP_CAP_MB}`],
});
afterAll(() => server[Symbol.asyncDispose]());
const rider = await server.user('rider');
const provider = await testProvider(server);
const newRide = (): Promise<string> => createRecord(rider, 'ride', { rideDate: '2026-05-04' });
const upload = await rider.call(uploadsApi.open, {
  params: { id: await newRide() },
  body: { sizeBytes: 9 * MIB },
});

/** Sends `bytes` of a body that never ends, so an answer can only be one that did not wait for it. */
async function answerTo(
  user: TestUser,
  route: Route,
  bytes: number,
  stated?: number,
): Promise<string> {
  const path = routePath(route, { id: upload.id, n: 0, segmentId: randomUUID() });
  const sending = request(server.url + path, {
    method: route.method,
    agent: false,
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      ...(stated && { 'content-length': stated }),
    },
  });
  sending.write(Buffer.alloc(bytes, ' '));
  const [response] = (await once(sending, 'response')) as [IncomingMessage];
  const { error } = (await json(response)) as ErrorBody;
  sending.on('error', () => undefined).destroy();
  return `${response.statusCode} ${error.message}`;
}

test.each<[string, TestUser, Route, number, string]>([
  ['a JSON body', rider, recordsApi.push, MIB, '1 MB'],
  ['a critique', provider, critiquesApi.deliver, 5 * MIB, '5 MB'],
  ['a photo', rider, mediaApi.addPhoto, 25 * MIB, '25 MB'],
  ['a ride log', rider, importsApi.importRides, 20_000_000, '20 MB'],
  ['a chunk', rider, uploadsApi.putChunk, 8 * MIB, '8 MB'],
])(
  '%s is refused by its stated length, or at the first byte too many',
  async (_what, user, route, limit, named) => {
    const refusal = `413 That is over the limit of ${named}.`;
    expect(await answerTo(user, route, 1, 100 * GIB)).toBe(refusal);
    expect(await answerTo(user, route, limit + 1)).toBe(refusal);
  },
);

test('a video is refused by size before any chunk, and by length once read', async () => {
  const params = { id: await newRide() };
  await expect(
    rider.call(uploadsApi.open, { params, body: { sizeBytes: 4 * GIB + 1 } }),
  ).rejects.toThrow('4 GB');
  const long = await testClip({ seconds: 603, fps: 1, silent: true });
  const { id } = await uploadVideo(rider, params.id, long);
  await expect(rider.call(uploadsApi.complete, { params: { id } })).rejects.toThrow('10 minutes');
});

test('a narration is refused past 60 minutes and their slack, or 2,000 drawings', async () => {
  const drawing = { tStart: 0, tEnd: 1, pausedAtSec: 0, shape: 'line' as const, color: '#ff0000' };
  const deliver = (drawings: number, durationSec: number): Promise<unknown> =>
    provider.call(critiquesApi.deliver, {
      params: { id: randomUUID() },
      body: {
        summary: 'A summary that is long enough.',
        playback: [{ t: 0, rideSec: 0, rate: 1 }],
        segments: [{ id: randomUUID(), durationSec }],
        annotations: Array.from({ length: drawings }, () => ({
          ...drawing,
          points: [
            [0, 0],
            [1, 1],
          ],
        })),
      },
    });
  await expect(deliver(2001, 1)).rejects.toThrow(/^400 .*2000/);
  await expect(deliver(1, 61 * 60 + 1)).rejects.toThrow(/^400 .*durationSec/);
});

test('a ride log is refused past 50,000 rows, however short they are', async () => {
  for (const rows of [50_001, 1_400_000]) {
    const file = `Date,Horse\n${'2026-05-04,A\n'.repeat(rows)}`;
    await expect(rider.call(importsApi.importRides, { query: {}, file })).rejects.toThrow('50,000');
  }
});

test('a body that is within its limit, but all faults, is refused', async () => {
  const faults = Array<number>(2_500_000).fill(0) as never;
  await expect(
    provider.call(critiquesApi.deliver, {
      params: { id: randomUUID() },
      body: { annotations: faults } as never,
    }),
  ).rejects.toMatchObject({ status: 400 });
});

test('a socket message past 64 KB closes its socket', async () => {
  const socket = await openSocket(server.url, rider.token);
  socket.send({ type: 'ping', filler: 'x'.repeat(64 * KIB) });
  expect(await socket.closed).toBe(1009);
});

test('a flood of wrong passwords is cut off', async () => {
  const body = { email: 'nobody@example.com', password: 'not the password' };
  const answers = Array.from({ length: 60 }, () =>
    server.anonymous.send(accountsApi.signIn, { body }),
  );
  const statuses = (await Promise.all(answers)).map(({ status }) => status);
  expect(statuses.sort()).toEqual([...Array<number>(10).fill(401), ...Array<number>(50).fill(429)]);
});

test('through all of that, the server stayed up and within its memory', async () => {
  expect(await server.anonymous.call(statusApi.ready)).toEqual({ status: 'ok' });
  expect(server.output()).toBe('');
  expect(await server.peakMemory()).toBeLessThan(RESIDENT_CAP);
});
