import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MIB } from '@railside/domain/core';
import { MAX_VIDEO_BYTES } from '@railside/domain/media';
import { writeRecords } from '../../apps/server/src/records/index.ts';
import { archiveUrl } from '../../apps/server/src/testing/archive.ts';
import { temporaryFolder } from '../../apps/server/src/testing/cluster.ts';
import { playableRide } from '../../apps/server/src/testing/media.ts';
import { editRecord } from '../../apps/server/src/testing/records.ts';
import { expect, test } from '../support/fixtures.ts';

const unzip = async (...words: string[]) =>
  (await promisify(execFile)('unzip', words, { env: { ...process.env, LC_ALL: 'C.UTF-8' } }))
    .stdout;

test.use({ ownServer: {} });

test('the largest video and 200 MB of notes make a sound archive in little memory', async ({
  server,
}) => {
  await using cleanup = new AsyncDisposableStack();
  const rider = await server.user('rider');
  const largest = await playableRide(server, rider, { title: 'Largest' });
  await editRecord(rider, 'ride', largest.id, { rideDate: '2025-01-01' });
  await playableRide(server, rider, { title: 'Después' });
  const fields = { rideDate: '2024-01-01', note: 'Steady. '.repeat(1250) };
  const rides = Array.from({ length: 20_000 }, () => ({
    kind: 'ride' as const,
    recordId: randomUUID(),
    fields,
  }));
  await writeRecords(server.ctx, rider.id, rides);
  await server.ctx.blobs.withLocalFile(largest.videoKey ?? '', (path) =>
    truncate(path, MAX_VIDEO_BYTES),
  );

  const before = await server.peakMemory();
  const path = join(await temporaryFolder(cleanup), 'archive.zip');
  await writeFile(path, (await fetch(await archiveUrl(server, rider))).body ?? '');
  const after = await server.peakMemory();
  console.log(
    `Peak memory: ${Math.round(before / MIB)} MiB before, ${Math.round(after / MIB)} MiB after`,
  );

  expect(after - before).toBeLessThan(200 * MIB);
  expect(await unzip('-tq', path)).toContain('No errors detected');
  expect(await unzip('-l', path)).toMatch(/4294967296 .+Largest\.mp4\n.+Después\.mp4/);
});
