import { HOUR, SECOND, later } from '@railside/domain/core';
import {
  DrizzleQueryError,
  and,
  eq,
  inArray,
  isNull,
  lt,
  lte,
  notInArray,
  or,
  sql,
} from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../context.ts';
import { transact } from '../db/database.ts';
import type { Job, Queue } from './jobs.ts';
import { dueWork } from '../tables.ts';
import { Turns } from './turns.ts';

const LEASE_RENEWAL_MS = 3 * SECOND;
const leaseEnd = sql`now() + interval '15 seconds'`;

type Due = typeof dueWork.$inferSelect;
type JobsByKind = ReadonlyMap<string, Job>;

/** Takes and runs one due row. False when there was none. */
export type Worker = (signal: AbortSignal) => Promise<boolean>;

function isNextDue(ctx: Context, jobs: JobsByKind, passedOver: string[]) {
  const next = ctx.db
    .select({ id: dueWork.id })
    .from(dueWork)
    .where(
      and(
        inArray(dueWork.kind, [...jobs.keys()]),
        lte(dueWork.dueAt, ctx.clock.now()),
        isNull(dueWork.deadAt),
        or(isNull(dueWork.leasedUntil), lt(dueWork.leasedUntil, sql`now()`)),
        or(isNull(dueWork.accountId), notInArray(dueWork.accountId, passedOver)),
      ),
    )
    .orderBy(dueWork.dueAt, dueWork.id)
    .limit(1)
    .for('update', { skipLocked: true });
  return eq(dueWork.id, next);
}

function jobOf(jobs: JobsByKind, { kind }: Due): Job {
  const job = jobs.get(kind);
  if (!job) throw new Error(`No job is named ${kind}.`);
  return job;
}

async function run(ctx: Context, job: Job, due: Due, signal: AbortSignal): Promise<void> {
  await job.run(ctx, job.payload.parse(due.payload), { attempt: due.attempts + 1, signal });
}

/** Has the job wait twice as long as last time, or sets it aside if it has had its tries. */
async function recordFailure(ctx: Context, job: Job, due: Due, error: unknown): Promise<void> {
  const now = ctx.clock.now();
  const attempts = due.attempts + 1;
  const dead = attempts >= job.tries;
  const { kind, id } = due;
  ctx.log.error({ err: error, kind, id, attempts }, dead ? 'a job is dead' : 'a job failed');
  await ctx.db
    .update(dueWork)
    .set({
      attempts,
      dueAt: later(now, Math.min(2 ** attempts * SECOND, HOUR)),
      deadAt: dead ? now : null,
      // A failed query's own message lists its values, which may be personal.
      lastError: String(error instanceof DrizzleQueryError ? error.cause : error),
      leasedUntil: null,
    })
    .where(eq(dueWork.id, id));
}

function transactionWorker(ctx: Context, jobs: JobsByKind): Worker {
  const turns = new Turns(1);
  return async (signal) => {
    let due: Due | undefined;
    try {
      await transact(ctx, async (tx) => {
        due = await turns.next(async (passedOver) => {
          const next = isNextDue(tx, jobs, passedOver);
          return (await tx.db.delete(dueWork).where(next).returning())[0];
        });
        const taken = due;
        if (taken)
          await run(tx, jobOf(jobs, taken), taken, signal).finally(() => turns.finish(taken));
      });
    } catch (error) {
      if (!due) throw error;
      await recordFailure(ctx, jobOf(jobs, due), due, error);
    }
    return due !== undefined;
  };
}

/** Long work holds a lease, not a lock: if its process dies, the lease lapses and another takes over. */
async function runLeased(ctx: Context, job: Job, due: Due, signal: AbortSignal): Promise<void> {
  const row = eq(dueWork.id, due.id);
  const renewal = setInterval(() => {
    ctx.db
      .update(dueWork)
      .set({ leasedUntil: leaseEnd })
      .where(row)
      .catch((error: unknown) => ctx.log.warn({ err: error }, 'a lease was not renewed'));
  }, LEASE_RENEWAL_MS);
  try {
    if (due.attempts >= job.tries) throw new Error('Its process ended each time that it ran.');
    await run(ctx, job, due, signal);
    await ctx.db.delete(dueWork).where(row);
  } catch (error) {
    if (signal.aborted) await ctx.db.update(dueWork).set({ leasedUntil: null }).where(row);
    else await recordFailure(ctx, job, due, error);
  } finally {
    clearInterval(renewal);
  }
}

function leaseWorkers(ctx: Context, jobs: JobsByKind, slots: number): Worker[] {
  const turns = new Turns(slots);
  const oneAtATime = pLimit(1);
  // A lease that is still on a due row has lapsed, so the try that held it counts as failed.
  const attempts = sql`${dueWork.attempts} + (${dueWork.leasedUntil} is not null)::int`;
  const take = async (passedOver: string[]): Promise<Due | undefined> => {
    const next = isNextDue(ctx, jobs, passedOver);
    const lease = { leasedUntil: leaseEnd, attempts };
    return (await ctx.db.update(dueWork).set(lease).where(next).returning())[0];
  };
  const work: Worker = async (signal) => {
    const due = await oneAtATime(() => turns.next(take));
    if (due) await runLeased(ctx, jobOf(jobs, due), due, signal).finally(() => turns.finish(due));
    return due !== undefined;
  };
  return Array.from({ length: slots }, () => work);
}

/** One worker for each of the queue's slots. */
export function workersOf(ctx: Context, queue: Queue, jobs: Job[]): Worker[] {
  const byKind = new Map(jobs.map((job) => [job.kind, job]));
  return queue.slots ? leaseWorkers(ctx, byKind, queue.slots) : [transactionWorker(ctx, byKind)];
}
