import type { DeadJobs } from '@railside/domain/operator';
import { and, count, eq, inArray, isNotNull, lt, max, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { publish } from '../realtime/bus.ts';
import type { Context } from '../context.ts';
import { dueWork } from '../tables.ts';

/** The bus topic that tells a queue's idle workers to look for work now. */
export const workDueTopic = (queue: Queue): string => `work-due:${queue.name}`;

/** A line of jobs with workers of its own, so that no other line can hold it up. */
export interface Queue {
  name: string;
  /**
   * Set for work that waits on something besides the database: how many jobs run at once in a
   * process. These run outside any transaction, at least once. Without it, each job runs in the
   * transaction that removes it: exactly once.
   */
  slots?: number;
  /** Left to `railside worker` processes by a server that is told to do no video work. */
  forWorkers?: true;
}

/**
 * Things that must happen on time, and take a moment: reminders, expiries and settlements. They are
 * scheduled for no account, so they run in the order in which they fall due.
 */
export const DEADLINES: Queue = { name: 'deadlines' };
/** Database work that may take a while, and can wait. */
export const UPKEEP: Queue = { name: 'upkeep' };

/** With the waits between them, these last about nine hours. */
const USUAL_TRIES = 20;

export interface JobRun {
  /** From 1. */
  attempt: number;
  /** Aborts when the process stops. */
  signal: AbortSignal;
}

/**
 * Work that falls due at a time. It may run just after the thing that it watches has changed, so it
 * checks that thing's state first. If it throws, it runs again later.
 */
export interface Job<Payload = unknown> {
  kind: string;
  queue: Queue;
  /** Stored as JSON. A change of its shape, or of the job's kind or queue, needs a migration. */
  payload: z.ZodType<Payload>;
  /** After this many failures the job is set aside as dead, until an operator retries it. */
  tries: number;
  run(ctx: Context, payload: Payload, run: JobRun): Promise<void>;
}

export function defineJob<Payload>(
  job: Omit<Job<Payload>, 'tries'> & { tries?: number },
): Job<Payload> {
  return { tries: USUAL_TRIES, ...job };
}

export interface Timing {
  /** Now, if left out. */
  dueAt?: Date;
  /** Whose work it is. Accounts take turns in a queue. */
  accountId?: string;
}

/** Adds a job for each payload, in one statement. Unlike `schedule`, it replaces none. */
export async function enqueue<Payload>(
  ctx: Context,
  { queue, kind }: Job<Payload>,
  payloads: NoInfer<Payload>[],
  { dueAt = ctx.clock.now(), accountId }: Timing = {},
): Promise<void> {
  if (payloads.length === 0) return;
  await ctx.db.execute(sql`
    insert into ${dueWork} (queue, kind, account_id, due_at, payload)
    select ${queue.name}, ${kind}, ${accountId ?? null}, ${dueAt}, value
    from jsonb_array_elements(${JSON.stringify(payloads)})`);
  if (dueAt <= ctx.clock.now()) await publish(ctx, workDueTopic(queue));
}

/** Sets when `job` runs for `payload`, replacing any earlier time. It commits with `ctx`. */
export async function schedule<Payload>(
  ctx: Context,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  timing?: Timing,
): Promise<void> {
  await unschedule(ctx, job, payload);
  await enqueue(ctx, job, [payload], timing);
}

export async function unschedule<Payload>(
  ctx: Context,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  // A running job holds its row and may want the caller's: waiting for it would deadlock.
  const waiting = ctx.db
    .select({ id: dueWork.id })
    .from(dueWork)
    .where(and(eq(dueWork.kind, job.kind), eq(dueWork.payload, payload)))
    .for('update', { skipLocked: true });
  await ctx.db.delete(dueWork).where(inArray(dueWork.id, waiting));
}

export const isDead: SQL = isNotNull(dueWork.deadAt);

export function countDeadJobs({ db }: Context): Promise<DeadJobs[]> {
  return db
    .select({ kind: dueWork.kind, jobs: count(), error: max(dueWork.lastError) })
    .from(dueWork)
    .where(isDead)
    .groupBy(dueWork.kind)
    .orderBy(dueWork.kind);
}

/** Gives dead jobs, of one kind or of all, their tries again. Returns how many there were. */
export async function retryDeadJobs(ctx: Context, kind?: string): Promise<number> {
  const { rowCount } = await ctx.db
    .update(dueWork)
    .set({ deadAt: null, attempts: 0, dueAt: ctx.clock.now() })
    .where(and(isDead, kind === undefined ? undefined : eq(dueWork.kind, kind)));
  return rowCount ?? 0;
}

/** For a job that is of no use late: gives up on those that died before `diedBefore`. */
export async function dropDeadJobs(ctx: Context, job: Job, diedBefore: Date): Promise<void> {
  await ctx.db
    .delete(dueWork)
    .where(and(eq(dueWork.kind, job.kind), lt(dueWork.deadAt, diedBefore)));
}

/** Enough for nearly every real case, and for all of one provider's lessons in any 24 hours. */
const AT_ONCE = 50;

/**
 * Runs a job for each payload: the first few in this transaction, and any others just after it, in
 * the caller's turn. So a change that reaches thousands of items still answers quickly.
 */
export async function runForEach<Payload>(
  tx: Context,
  job: Job<Payload>,
  payloads: NoInfer<Payload>[],
): Promise<void> {
  const first = { attempt: 1, signal: new AbortController().signal };
  for (const payload of payloads.slice(0, AT_ONCE)) await job.run(tx, payload, first);
  await enqueue(tx, job, payloads.slice(AT_ONCE), { accountId: tx.accountId });
}
