import { later, MINUTE } from '@railside/domain/core';
import { ACCESS_AFTER_DELIVERY, providerAccessUntil } from '@railside/domain/critiques';
import { ACCESS_AFTER_MS, LESSON_DURATIONS, providerHasAccess } from '@railside/domain/lessons';
import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import type { PairColumns } from '../accounts/pairs.ts';
import { isOpen } from '../critiques/read.ts';
import { critiqueRequests as requests } from '../critiques/tables.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { isAnyOf } from '../records/store.ts';
import { notBlocked } from '../safety/blocks.ts';
import { journalShares } from './tables.ts';

const LESSON_COUNTS_FOR_MS = ACCESS_AFTER_MS + Math.max(...LESSON_DURATIONS) * MINUTE;

/**
 * Those of these riders whose progress the provider may see now: the two have open work, or had
 * some in the last 14 days, or the rider is sharing a journal.
 */
export async function ridersInView(
  ctx: Context,
  providerId: string,
  riderIds: string[],
): Promise<Set<string>> {
  const now = ctx.clock.now();
  const theirs = (table: PairColumns): SQL | undefined =>
    and(
      eq(table.providerId, providerId),
      isAnyOf(table.riderId, riderIds),
      notBlocked(providerId, table.riderId),
    );
  const { riderId, startAt, durationMin, reason, refunded, accessEnded, talkedSec } = lessons;
  const [recentLessons, recentCritiques, shares] = await Promise.all([
    ctx.db
      .select({ riderId, startAt, durationMin, reason, refunded, accessEnded, talkedSec })
      .from(lessons)
      .where(and(theirs(lessons), gt(startAt, later(now, -LESSON_COUNTS_FOR_MS)))),
    ctx.db
      .select()
      .from(requests)
      .where(
        and(
          theirs(requests),
          or(isOpen, gt(requests.deliveredAt, later(now, -ACCESS_AFTER_DELIVERY))),
        ),
      ),
    ctx.db.select().from(journalShares).where(theirs(journalShares)),
  ]);
  const grounds = [
    ...recentLessons.filter((lesson) => providerHasAccess(lesson, now.getTime())),
    ...recentCritiques.filter((critique) => now < (providerAccessUntil(critique) ?? now)),
    ...shares,
  ];
  return new Set(grounds.map((ground) => ground.riderId));
}
