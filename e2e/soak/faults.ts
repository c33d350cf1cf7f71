// Fifty kills, database crashes and a full disk, on a small file system that only this run can see.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { GIB, MIB, SECOND } from '@railside/domain/core';
import { runFaults } from '../../apps/server/src/testing/faults/run.ts';

const DISK_BYTES = 2 * GIB;
const FULL_FOR_MS = 8 * SECOND;
const seed = Number(process.env.SEED ?? 1);

/** Runs this file again in a mount namespace, where the disk vanishes with the process. */
async function enterNamespace(): Promise<void> {
  const disk = await mkdtemp(join(tmpdir(), 'railside-disk-'));
  const asUser = process.getuid?.() === 0 ? [] : ['--map-current-user', '--keep-caps'];
  const command = ['--mount', ...asUser, process.execPath, import.meta.filename, disk];
  const { status, error } = spawnSync('unshare', command, { stdio: 'inherit' });
  await rm(disk, { recursive: true });
  if (error) throw new Error("The fault run needs Linux's unshare.", { cause: error });
  process.exitCode = status ?? 1;
}

async function fillFor(disk: string): Promise<void> {
  const filler = join(disk, 'filler');
  const block = Buffer.alloc(8 * MIB);
  try {
    // Again and again, to take whatever the server frees meanwhile.
    for (const until = Date.now() + FULL_FOR_MS; Date.now() < until; await sleep(50)) {
      const blocks = Array.from({ length: DISK_BYTES / block.length + 1 }, () => block);
      await assert.rejects(writeFile(filler, blocks, { flag: 'a' }), { code: 'ENOSPC' });
    }
  } finally {
    await rm(filler);
  }
}

async function soakOn(disk: string): Promise<void> {
  execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'railside', disk]);
  process.env.TMPDIR = disk;
  const fill = (): Promise<void> => fillFor(disk);
  const plan = { seed, riders: 6, kills: 50, databaseRestarts: 8, others: [fill, fill] };
  const tally = await runFaults(plan);
  assert.ok(tally.retries[507], 'No request met the full disk.');
  console.log(`Seed ${seed}: nothing was lost, and the books balance.`, tally);
}

const [, , disk] = process.argv;
await (disk ? soakOn(disk) : enterNamespace());
