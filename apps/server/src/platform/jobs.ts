import { and, eq, inArray } from 'drizzle-orm';
import { publish } from './bus.ts';
import type { Context } from './context.ts';
import { dueWork } from './tables.ts';

/** The bus topic that tells idle workers to look for work now. */
export const WORK_DUE = 'work-due';

/**
 * Work that falls due at a time. It may run just after the thing that it watches has changed, so it
 * checks that thing's state first. If it throws, it runs again later.
 */
export interface Job {
  kind: string;
  /**
   * Set for long work such as ffmpeg: how many run at once in a process. Such a job runs outside
   * any transaction, at least once. Any other runs in the transaction that removes it: exactly once.
   */
  slots?: number;
  run(ctx: Context, key: string, run: { attempt: number; signal: AbortSignal }): Promise<void>;
}

export function defineJob(job: Job): Job {
  return job;
}

/** Sets when `job` runs for `key` (usually an item's id), replacing any earlier time. */
export async function schedule(
  ctx: Context,
  job: Job,
  key: string,
  dueAt: Date = ctx.clock.now(),
): Promise<void> {
  await unschedule(ctx, job, key);
  await ctx.db.insert(dueWork).values({ kind: job.kind, key, dueAt });
  if (dueAt <= ctx.clock.now()) await publish(ctx, WORK_DUE);
}

export async function unschedule(ctx: Context, job: Job, key: string): Promise<void> {
  // A running job holds its row and may want the caller's: waiting for it would deadlock.
  const waiting = ctx.db
    .select({ id: dueWork.id })
    .from(dueWork)
    .where(and(eq(dueWork.kind, job.kind), eq(dueWork.key, key)))
    .for('update', { skipLocked: true });
  await ctx.db.delete(dueWork).where(inArray(dueWork.id, waiting));
}
