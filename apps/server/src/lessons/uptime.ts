import { randomUUID } from 'node:crypto';
import { DAY, later, SECOND } from '@railside/domain/core';
import { gapsIn, lessonTimes, type Scheduled, type Span } from '@railside/domain/lessons';
import { and, eq, gte, lt, or, sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { serverRuns } from './tables.ts';

const BEAT_MS = 5 * SECOND;
const RUNS_KEPT_MS = 30 * DAY;
const leaseEnd = sql`now() + interval '20 seconds'`;
const leased = sql<boolean | null>`${serverRuns.leasedUntil} > now()`;

/** Records that this process is up, until it stops. Any lapse of its lease starts a new run. */
export async function recordUptime(ctx: Context, stopped: AbortSignal): Promise<void> {
  let id = randomUUID();
  const extend = (leasedUntil: typeof leaseEnd | null) =>
    ctx.db
      .update(serverRuns)
      .set({ lastSeenAt: ctx.clock.now(), leasedUntil })
      .where(and(eq(serverRuns.id, id), leased));

  async function beat(): Promise<void> {
    if ((await extend(leaseEnd)).rowCount === 1 || stopped.aborted) return;
    id = randomUUID();
    const now = ctx.clock.now();
    await ctx.db
      .insert(serverRuns)
      .values({ id, startedAt: now, lastSeenAt: now, leasedUntil: leaseEnd });
  }
  const warn = (error: unknown): void => ctx.log.warn({ err: error }, 'uptime was not recorded');

  await beat();
  const timer = setInterval(() => void beat().catch(warn), BEAT_MS);
  stopped.addEventListener('abort', () => {
    clearInterval(timer);
    extend(null).catch(warn);
  });
}

/** The stretches, from when a lesson's room opened until now, in which no server at all was up. */
export async function outagesOf(ctx: Context, lesson: Scheduled): Promise<Span[]> {
  const since = { from: lessonTimes(lesson).opens, to: ctx.clock.now().getTime() };
  const runs = await ctx.db
    .select({ startedAt: serverRuns.startedAt, lastSeenAt: serverRuns.lastSeenAt, going: leased })
    .from(serverRuns)
    .where(or(gte(serverRuns.lastSeenAt, new Date(since.from)), leased));
  const up = runs.map((run) => ({
    from: run.startedAt.getTime(),
    to: Math.max(run.lastSeenAt.getTime(), run.going ? since.to : 0),
  }));
  return gapsIn(up, since);
}

export async function forgetOldRuns(ctx: Context): Promise<void> {
  const old = lt(serverRuns.lastSeenAt, later(ctx.clock.now(), -RUNS_KEPT_MS));
  await ctx.db.delete(serverRuns).where(and(old, sql`(${leased}) is not true`));
}
