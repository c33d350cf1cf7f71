import { and, eq } from 'drizzle-orm';
import type { Config } from '../platform/config.ts';
import { countDeadJobs, isDead, retryDeadJobs } from '../platform/jobs/jobs.ts';
import { dueWork } from '../platform/tables.ts';
import { openContext } from '../server.ts';
import { assertInstalled } from './data.ts';

export async function listDeadJobs(config: Config): Promise<void> {
  assertInstalled(config);
  await using cleanup = new AsyncDisposableStack();
  const kinds = await countDeadJobs(await openContext(config, cleanup));
  for (const { kind, jobs, error } of kinds) console.log(`${kind}: ${jobs} dead. ${error}`);
  if (kinds.length === 0) console.log('No job is dead.');
}

export async function retryJobs(config: Config, kind?: string): Promise<void> {
  assertInstalled(config);
  await using cleanup = new AsyncDisposableStack();
  const jobs = await retryDeadJobs(await openContext(config, cleanup), kind);
  console.log(`Dead jobs that will run again: ${jobs}.`);
}

/** For work that can never succeed. The kind must be named, since some kinds release credits. */
export async function discardJobs(config: Config, kind: string): Promise<void> {
  assertInstalled(config);
  await using cleanup = new AsyncDisposableStack();
  const { db } = await openContext(config, cleanup);
  const { rowCount } = await db.delete(dueWork).where(and(isDead, eq(dueWork.kind, kind)));
  console.log(`Dead jobs discarded: ${rowCount}.`);
}
