import { MINUTE, Refusal, later } from '@railside/domain/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { only } from '../db/database.ts';
import { throttles } from '../tables.ts';

export interface Allowance {
  tries: number;
  windowMs: number;
  /** Words the refusal, given the minutes until the next try is allowed. */
  refusal?: (minutes: number) => Refusal;
}

function tooManyAttempts(minutes: number): Refusal {
  const message = `Too many attempts. Try again in ${minutes} min.`;
  return new Refusal(429, 'too_many_attempts', message, { minutes });
}

/** Counts a try against `key`, across all processes, and refuses once the allowance is spent. */
export async function throttle(
  ctx: Context,
  key: string,
  { tries, windowMs, refusal = tooManyAttempts }: Allowance,
): Promise<void> {
  const now = ctx.clock.now();
  const lapsed = sql`${throttles.resetAt} <= ${now}`;
  const { count, resetAt } = only(
    await ctx.db
      .insert(throttles)
      .values({ key, count: 1, resetAt: later(now, windowMs) })
      .onConflictDoUpdate({
        target: throttles.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${throttles.count} + 1 end`,
          resetAt: sql`case when ${lapsed} then excluded.reset_at else ${throttles.resetAt} end`,
        },
      })
      .returning(),
  );
  if (count <= tries) return;
  throw refusal(Math.ceil((resetAt.getTime() - now.getTime()) / MINUTE));
}

/** Takes back one counted try, for limits that only count failures. */
export async function forgiveTry(ctx: Context, key: string): Promise<void> {
  await ctx.db
    .update(throttles)
    .set({ count: sql`greatest(${throttles.count} - 1, 0)` })
    .where(eq(throttles.key, key));
}

/** Clears the counts of every key that starts with `prefix`. */
export async function forgetTries(ctx: Context, prefix: string): Promise<void> {
  await ctx.db.delete(throttles).where(sql`starts_with(${throttles.key}, ${prefix})`);
}
