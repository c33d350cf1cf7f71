import { DAY, HOUR, later } from '@railside/domain/core';
import { lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, schedule, UPKEEP, type Job } from './jobs.ts';
import type { Subject } from '../subject.ts';
import { busMessages, idempotencyKeys, throttles } from '../tables.ts';

const IDEMPOTENCY_KEY_LIFE = 30 * DAY;

const tidy: Job<object> = defineJob({
  kind: 'platform.tidy',
  queue: UPKEEP,
  payload: z.object({}),
  async run(ctx) {
    const now = ctx.clock.now();
    await ctx.db.delete(throttles).where(lt(throttles.resetAt, now));
    await ctx.db
      .delete(busMessages)
      .where(lt(busMessages.createdAt, sql`now() - interval '5 minutes'`));
    await ctx.db
      .delete(idempotencyKeys)
      .where(lt(idempotencyKeys.createdAt, later(now, -IDEMPOTENCY_KEY_LIFE)));
    for (const subject of ctx.subjects) await subject.tidy?.(ctx);
    await schedule(ctx, tidy, {}, { dueAt: later(now, HOUR) });
  },
});

/** Removes rows that have outlived their use, once an hour. */
export const housekeeping: Subject = {
  jobs: [tidy],
  start: (ctx) => schedule(ctx, tidy, {}),
};
