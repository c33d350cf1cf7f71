// A rider under 18 is recorded only with a parent's consent to that one lesson, so their standing
// lessons never ask for replays.
import type { LessonPlan } from '@railside/domain/lessons';
import { eq, sql } from 'drizzle-orm';
import type { Account } from '../accounts/events.ts';
import { userById } from '../accounts/users.ts';
import type { Context } from '../platform/context.ts';
import { lessonSeries } from './tables.ts';

/** The rider's account must be locked, or a child could be named meanwhile. */
export async function allowedPlan(
  tx: Context,
  riderId: string,
  plan: Partial<LessonPlan>,
): Promise<Partial<LessonPlan>> {
  const forChild = plan.replay && (await userById(tx, riderId)).youngRider !== null;
  return forChild ? { ...plan, replay: false } : plan;
}

export async function stopAskingForReplays(tx: Context, { id }: Account): Promise<void> {
  await tx.db
    .update(lessonSeries)
    .set({ plan: sql`${lessonSeries.plan} - 'replay'` })
    .where(eq(lessonSeries.riderId, id));
}
