import { notFound } from '@railside/domain/core';
import { eq, or } from 'drizzle-orm';
import type { Account } from '../accounts/events.ts';
import { announceToPairs, ofPair, type Pair } from '../accounts/pairs.ts';
import type { Context } from '../platform/context.ts';
import { coachings } from './tables.ts';

/** Refuses two people who have had no work together. */
export async function assertCoaching(ctx: Context, pair: Pair): Promise<void> {
  if ((await ctx.db.$count(coachings, ofPair(coachings, pair))) === 0) throw notFound('person');
}

/** Takes the account off everyone's lists. Private notes and shared journals go with it. */
export async function eraseCoachings(tx: Context, { id }: Account): Promise<void> {
  const ended = await tx.db
    .delete(coachings)
    .where(or(eq(coachings.providerId, id), eq(coachings.riderId, id)))
    .returning();
  await announceToPairs(tx, ended, 'students');
}
