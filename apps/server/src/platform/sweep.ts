import { HOUR, SECOND, later } from '@railside/domain/core';
import { and, eq, inArray, isNull, lt, lte, or, sql } from 'drizzle-orm';
import type { Context } from './context.ts';
import { transact } from './database.ts';
import { WORK_DUE, type Job } from './jobs.ts';
import { dueWork } from './tables.ts';

const POLL_MS = SECOND;
const LEASE_RENEWAL_MS = 3 * SECOND;
const leaseEnd = sql`now() + interval '15 seconds'`;

type Due = typeof dueWork.$inferSelect;

/** Takes and runs one due row. False when there was none. */
type Worker = (signal: AbortSignal) => Promise<boolean>;

function isNextDue(ctx: Context, jobs: Job[]) {
  const next = ctx.db
    .select({ id: dueWork.id })
    .from(dueWork)
    .where(
      and(
        inArray(
          dueWork.kind,
          jobs.map((job) => job.kind),
        ),
        lte(dueWork.dueAt, ctx.clock.now()),
        or(isNull(dueWork.leasedUntil), lt(dueWork.leasedUntil, sql`now()`)),
      ),
    )
    .orderBy(dueWork.dueAt, dueWork.id)
    .limit(1)
    .for('update', { skipLocked: true });
  return eq(dueWork.id, next);
}

async function retryLater(ctx: Context, due: Due, attempts: number, error: unknown): Promise<void> {
  ctx.log.error({ err: error, kind: due.kind, key: due.key, attempts }, 'a job failed');
  const dueAt = later(ctx.clock.now(), Math.min(2 ** attempts * SECOND, HOUR));
  await ctx.db
    .update(dueWork)
    .set({ dueAt, attempts, leasedUntil: null })
    .where(eq(dueWork.id, due.id));
}

function deadlineWorker(ctx: Context, jobs: Job[]): Worker {
  return async (signal) => {
    let due: Due | undefined;
    try {
      await transact(ctx, async (tx) => {
        [due] = await tx.db.delete(dueWork).where(isNextDue(tx, jobs)).returning();
        if (!due) return;
        const { kind, key, attempts } = due;
        await jobs
          .find((job) => job.kind === kind)
          ?.run(tx, key, { attempt: attempts + 1, signal });
      });
    } catch (error) {
      if (!due) throw error;
      await retryLater(ctx, due, due.attempts + 1, error);
    }
    return due !== undefined;
  };
}

/** Long work holds a lease, not a lock: if its process dies, the lease lapses and another takes over. */
function longWorker(ctx: Context, job: Job): Worker {
  return async (signal) => {
    const [due] = await ctx.db
      .update(dueWork)
      .set({ leasedUntil: leaseEnd })
      .where(isNextDue(ctx, [job]))
      .returning();
    if (!due) return false;
    const row = eq(dueWork.id, due.id);
    const renewal = setInterval(() => {
      ctx.db
        .update(dueWork)
        .set({ leasedUntil: leaseEnd })
        .where(row)
        .catch((error: unknown) => ctx.log.warn({ err: error }, 'a lease was not renewed'));
    }, LEASE_RENEWAL_MS);
    try {
      await job.run(ctx, due.key, { attempt: due.attempts + 1, signal });
      await ctx.db.delete(dueWork).where(row);
    } catch (error) {
      if (signal.aborted) await ctx.db.update(dueWork).set({ leasedUntil: null }).where(row);
      else await retryLater(ctx, due, due.attempts + 1, error);
    } finally {
      clearInterval(renewal);
    }
    return true;
  };
}

function workersFor(ctx: Context, jobs: Job[]): Worker[] {
  return [
    deadlineWorker(
      ctx,
      jobs.filter((job) => !job.slots),
    ),
    ...jobs.flatMap((job) => Array.from({ length: job.slots ?? 0 }, () => longWorker(ctx, job))),
  ];
}

export function allJobs(ctx: Context): Job[] {
  return ctx.subjects.flatMap((subject) => subject.jobs ?? []);
}

/** Runs everything that is due, and whatever that makes due, to the end. */
export async function sweepNow(ctx: Context, jobs: Job[] = allJobs(ctx)): Promise<void> {
  const { signal } = new AbortController();
  const workers = workersFor(ctx, jobs);
  while ((await Promise.all(workers.map((work) => work(signal)))).includes(true));
}

/** Keeps running due work. The returned function stops it, handing back long work in progress. */
export function startSweeping(ctx: Context, jobs: Job[] = allJobs(ctx)): () => Promise<void> {
  const stopping = new AbortController();
  let woken = Promise.withResolvers<undefined>();
  const wake = (): void => {
    woken.resolve(undefined);
    woken = Promise.withResolvers();
  };
  const poll = setInterval(wake, POLL_MS);
  const unsubscribe = ctx.bus.subscribe(WORK_DUE, wake);

  const loops = workersFor(ctx, jobs).map(async (work) => {
    while (!stopping.signal.aborted) {
      // Taken before looking, so that a wake during the look is not missed.
      const nextWake = woken.promise;
      const worked = await work(stopping.signal).catch((error: unknown) => {
        ctx.log.error({ err: error }, 'due work could not be read');
        return false;
      });
      if (!worked) await nextWake;
    }
  });

  return async () => {
    stopping.abort();
    clearInterval(poll);
    unsubscribe();
    wake();
    await Promise.all(loops);
  };
}
