import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MIB } from '@railside/domain/core';
import { runOnCluster } from '../../platform/db/postgres.ts';
import { auditBooks } from '../../wallet/audit.ts';
import { writePaddedClip } from '../clips.ts';
import { startCluster, temporaryFolder } from '../cluster.ts';
import { seededDice } from '../dice.ts';
import { launchServer } from '../process.ts';
import { startPair, type Tally } from './traffic.ts';

const TWO_CHUNKS = 9 * MIB;

export interface FaultPlan {
  seed: number;
  riders: number;
  kills: number;
  databaseRestarts: number;
  /** More faults, each of which has ended when it resolves. */
  others?: (() => Promise<void>)[];
}

/**
 * Runs mixed traffic while the server is killed and PostgreSQL is stopped under it. Fails if
 * anything acknowledged is lost or doubled, any answer is a 500, or the books do not balance.
 * The seed fixes each rider's actions and the order of faults, but not where a fault strikes.
 */
export async function runFaults({
  seed,
  riders,
  others = [],
  ...counts
}: FaultPlan): Promise<Tally> {
  const dice = seededDice(seed);
  await using cleanup = new AsyncDisposableStack();
  const videoPath = join(await temporaryFolder(cleanup), 'ride.mp4');
  const video = await readFile(await writePaddedClip(videoPath, TWO_CHUNKS));
  await using cluster = await startCluster({ durable: true });
  await using server = await launchServer({
    clusterUrl: cluster.url,
    // The long run's whole disk is no larger than the usual reserve.
    environment: { RAILSIDE_DISK_RESERVE_GB: '0.25' },
  });
  const tally: Tally = { records: 0, chunks: 0, payments: 0, retries: {} };
  const pairs = await Promise.all(
    Array.from({ length: riders }, (_, n) =>
      startPair(server, seededDice(seed + n + 1), video, tally),
    ),
  );

  async function killServer(): Promise<void> {
    await server.kill('SIGKILL');
    await server.start();
  }
  // An immediate stop is a crash: the next start replays the log. The cluster starts itself again.
  const crashDatabase = (): Promise<void> =>
    runOnCluster(cluster.folder, 'pg_ctl', ['stop', '--no-wait', '--mode', 'immediate']);
  const faults = [
    ...Array.from({ length: counts.kills }, () => killServer),
    ...Array.from({ length: counts.databaseRestarts }, () => crashDatabase),
    ...others,
  ];

  let going = true;
  let actions = 0;
  async function keepActing(act: () => Promise<void>): Promise<void> {
    for (; going; actions++) await act();
  }
  async function strike(): Promise<void> {
    while (going && faults.length > 0) {
      await faults.splice(dice.between(0, faults.length - 1), 1)[0]?.();
      // Traffic has to flow again first, so that every fault strikes work in progress.
      for (const enough = actions + 3 * riders; going && actions < enough;) await sleep(20);
      await sleep(dice.between(0, 400));
    }
  }
  const outcomes = await Promise.allSettled(
    [strike(), ...pairs.map(({ act }) => keepActing(act))].map((part) =>
      part.finally(() => (going = false)),
    ),
  );
  for (const outcome of outcomes) {
    if (outcome.status === 'fulfilled') continue;
    const log = server
      .output()
      .split('\n')
      .filter((line) => !/"level":40|due work/.test(line));
    throw new Error(`Seed ${seed} failed. The server's log ends:\n${log.slice(-8).join('\n')}`, {
      cause: outcome.reason,
    });
  }

  await Promise.all(pairs.map(({ verify }) => verify()));
  assert.deepEqual((await auditBooks(server.ctx.db)).faults, []);
  return tally;
}
