import { notFound } from '@railside/domain/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import type { Reporting, ReportTarget } from '../safety/events.ts';
import { reviews } from './tables.ts';

export async function reportedReview(
  tx: Context,
  { kind, targetId }: Reporting,
): Promise<ReportTarget | null> {
  if (kind !== 'review') return null;
  const [review] = await tx.db.select().from(reviews).where(eq(reviews.id, targetId));
  if (!review || review.hidden) throw notFound('review');
  return { subjectId: review.riderId, excerpt: `${'★'.repeat(review.stars)} ${review.text}` };
}
