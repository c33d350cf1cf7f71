import { execFileSync } from 'node:child_process';
import { constants, getPriority } from 'node:os';
import { MINUTE } from '@railside/domain/core';
import { recordsApi } from '@railside/domain/records';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sweepNow, startSweeping } from '../../platform/jobs/sweep.ts';
import { HEVC, testClip } from '../../testing/clips.ts';
import { uploadVideo } from '../../testing/media.ts';
import { createRecord } from '../../testing/records.ts';
import { startTestServer, type TestUser } from '../../testing/server.ts';
import { COPY_JOBS, firstTranscode } from './copies.ts';
import * as ffmpeg from './ffmpeg.ts';

const server = await startTestServer();
const clip = await testClip({ seconds: 1, encode: HEVC });
const patiently = { timeout: MINUTE };

async function sendClip(rider: TestUser) {
  const id = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
  await uploadVideo(rider, id, clip);
  return () => rider.call(recordsApi.ride, { params: { id } });
}

test("one rider's 16 HEVC clips do not hold up another's, however long they take", async () => {
  const [prolific, other] = [await server.user('rider'), await server.user('rider')];
  const many = await Promise.all(Array.from({ length: 16 }, () => sendClip(prolific)));
  const theirRides = () => Promise.all(many.map((ride) => ride()));
  const theirKeys = (await theirRides()).map(({ videoKey }) => videoKey);

  const [{ runFfmpeg }, release] = [ffmpeg, Promise.withResolvers<void>()];
  let underWay = 0;
  vi.spyOn(ffmpeg, 'runFfmpeg').mockImplementation(async (run) => {
    if (theirKeys.some((key) => run.inputs[0].includes(key))) {
      underWay++;
      await release.promise;
    }
    return runFfmpeg(run);
  });
  const stop = startSweeping(server.ctx, COPY_JOBS);
  try {
    await expect.poll(() => underWay, patiently).toBeGreaterThan(0);
    await expect.poll(await sendClip(other), patiently).toMatchObject({ playable: true });
    expect(underWay).toBe(1);
  } finally {
    vi.restoreAllMocks();
    release.resolve();
    await stop();
  }

  await sweepNow(server.ctx, [firstTranscode]);
  expect((await theirRides()).filter(({ playable }) => playable)).toHaveLength(16);
}, 120_000);

test.each([
  ['below the server', false, constants.priority.PRIORITY_BELOW_NORMAL],
  ['last of all when nobody is waiting', true, constants.priority.PRIORITY_LOW],
])('ffmpeg runs %s', async (_, idle, priority) => {
  const stopping = new AbortController();
  const marker = `title=${crypto.randomUUID()}`;
  const args = [
    '-re',
    '-f',
    'lavfi',
    '-i',
    'nullsrc=s=16x16',
    '-metadata',
    marker,
    '-f',
    'null',
    '-',
  ];
  const running = ffmpeg
    .runFfmpeg({ inputs: [], args, idle, timeoutMs: MINUTE, signal: stopping.signal })
    .catch(() => undefined);
  onTestFinished(async () => {
    stopping.abort();
    await running;
  });
  const pid = await vi.waitUntil(() => {
    const processes = execFileSync('ps', ['-A', '-ww', '-o', 'pid=,args='], { encoding: 'utf8' });
    return parseInt(processes.split('\n').find((line) => line.includes(marker)));
  }, 30_000);
  // A higher number is a lower priority.
  expect(getPriority(pid)).toBeGreaterThanOrEqual(priority);
});
