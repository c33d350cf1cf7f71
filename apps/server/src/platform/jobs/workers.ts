import { HOUR, SECOND, later } from '@railside/domain/core';
import { DrizzleQueryError, and, eq, inArray, isNull, lt, lte, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../context.ts';
import { databaseError, transact } from '../db/database.ts';
import type { Job, Queue } from './jobs.ts';
import { dueWork } from '../tables.ts';
import { Turns, type Accounts } from './turns.ts';

const LEASE_RENEWAL_MS = 3 * SECOND;
const leaseEnd = sql`now() + interval '15 seconds'`;

/** Under PostgreSQL's second for finding a deadlock, so it is the job that gives way, not a request. */
const limitLockWaits = sql`set local lock_timeout = '250ms'`;
/** A commit that notifies waits in line for one lock, and on a slow disk would never get through. */
const allowLockWaits = sql`set local lock_timeout to default`;
const LOCK_TIMED_OUT = '55P03';

type Due = typeof dueWork.$inferSelect;

/** A queue, and those of its jobs that these workers run. */
interface Line {
  queue: Queue;
  jobs: ReadonlyMap<string, Job>;
}

/** Takes and runs one due row. False when there was none. */
export type Worker = (signal: AbortSignal) => Promise<boolean>;

function isNextDue(ctx: Context, { queue, jobs }: Line, inTurn: Accounts[]): SQL {
  const isDue = and(
    eq(dueWork.queue, queue.name),
    inArray(dueWork.kind, [...jobs.keys()]),
    lte(dueWork.dueAt, ctx.clock.now()),
    isNull(dueWork.deadAt),
    or(isNull(dueWork.leasedUntil), lt(dueWork.leasedUntil, sql`now()`)),
  );
  const firsts = inTurn.map((accounts) =>
    ctx.db
      .select({ id: dueWork.id })
      .from(dueWork)
      .where(and(isDue, accounts))
      .orderBy(dueWork.accountId, dueWork.dueAt, dueWork.id)
      .limit(1)
      .for('update', { skipLocked: true }),
  );
  // `coalesce` stops at the first search that finds a row, so only that row is locked.
  return eq(dueWork.id, sql`coalesce(${sql.join(firsts, sql`, `)})`);
}

/** A job's row, unless a later try has it. So a worker whose lease has lapsed changes nothing. */
function isThisTry({ id, attempts }: Due): SQL | undefined {
  return and(eq(dueWork.id, id), eq(dueWork.attempts, attempts));
}

function jobOf({ jobs }: Line, { kind }: Due): Job {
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
  await ctx.jobsDb
    .update(dueWork)
    .set({
      attempts,
      dueAt: later(now, Math.min(2 ** attempts * SECOND, HOUR)),
      deadAt: dead ? now : null,
      // A failed query's own message lists its values, which may be personal.
      lastError: String(error instanceof DrizzleQueryError ? error.cause : error),
      leasedUntil: null,
    })
    .where(isThisTry(due));
}

/** A job that finds its rows locked has not failed. It lets the others that are due go first. */
async function sendToBack(ctx: Context, due: Due): Promise<void> {
  await ctx.jobsDb.update(dueWork).set({ dueAt: ctx.clock.now() }).where(isThisTry(due));
}

function transactionWorker(ctx: Context, line: Line): Worker {
  const turns = new Turns(1);
  return async (signal) => {
    let due: Due | undefined;
    try {
      await transact({ ...ctx, db: ctx.jobsDb }, async (tx) => {
        const taken = await turns.next(async (inTurn) => {
          const next = isNextDue(tx, line, inTurn);
          return (await tx.db.delete(dueWork).where(next).returning())[0];
        });
        due = taken;
        if (!taken) return;
        try {
          await tx.db.execute(limitLockWaits);
          await run(tx, jobOf(line, taken), taken, signal);
          await tx.db.execute(allowLockWaits);
        } finally {
          turns.finish(taken);
        }
      });
    } catch (error) {
      if (!due) throw error;
      if (databaseError(error)?.code === LOCK_TIMED_OUT) await sendToBack(ctx, due);
      else await recordFailure(ctx, jobOf(line, due), due, error);
    }
    return due !== undefined;
  };
}

/** Long work holds a lease, not a lock: if its process dies, the lease lapses and another takes over. */
async function runLeased(ctx: Context, job: Job, due: Due, signal: AbortSignal): Promise<void> {
  const leaseUntil = (leasedUntil: SQL | null) =>
    ctx.jobsDb.update(dueWork).set({ leasedUntil }).where(isThisTry(due));
  const renewal = setInterval(() => {
    leaseUntil(leaseEnd).catch((err: unknown) => ctx.log.warn({ err }, 'a lease was not renewed'));
  }, LEASE_RENEWAL_MS);
  try {
    if (due.attempts >= job.tries) throw new Error('Its process ended each time that it ran.');
    await run(ctx, job, due, signal);
    await ctx.jobsDb.delete(dueWork).where(eq(dueWork.id, due.id));
  } catch (error) {
    if (signal.aborted) await leaseUntil(null);
    else await recordFailure(ctx, job, due, error);
  } finally {
    clearInterval(renewal);
  }
}

function leaseWorkers(ctx: Context, line: Line, slots: number): Worker[] {
  const turns = new Turns(slots);
  const oneAtATime = pLimit(1);
  // A lease that is still on a due row has lapsed, so the try that held it counts as failed.
  const attempts = sql`${dueWork.attempts} + (${dueWork.leasedUntil} is not null)::int`;
  const take = async (inTurn: Accounts[]): Promise<Due | undefined> => {
    const next = isNextDue(ctx, line, inTurn);
    const lease = { leasedUntil: leaseEnd, attempts };
    return (await ctx.jobsDb.update(dueWork).set(lease).where(next).returning())[0];
  };
  const work: Worker = async (signal) => {
    const due = await oneAtATime(() => turns.next(take));
    if (due) await runLeased(ctx, jobOf(line, due), due, signal).finally(() => turns.finish(due));
    return due !== undefined;
  };
  return Array.from({ length: slots }, () => work);
}

/** One worker for each of the queue's slots. */
export function workersOf(ctx: Context, queue: Queue, jobs: Job[]): Worker[] {
  const line = { queue, jobs: new Map(jobs.map((job) => [job.kind, job])) };
  return queue.slots ? leaseWorkers(ctx, line, queue.slots) : [transactionWorker(ctx, line)];
}
