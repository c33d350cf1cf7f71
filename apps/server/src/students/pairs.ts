import { notFound } from '@railside/domain/core';
import { and, eq, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Account } from '../accounts/events.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/realtime/announce.ts';
import { coachings, type Pair } from './tables.ts';

type PairColumns = Record<keyof Pair, PgColumn>;

/** The condition that a table's row is between these two, who may be columns of an outer query. */
export function ofPair(table: PairColumns, pair: Pair | PairColumns): SQL | undefined {
  return and(eq(table.providerId, pair.providerId), eq(table.riderId, pair.riderId));
}

export function pairOf(caller: Account, otherId: string): Pair {
  return caller.role === 'provider'
    ? { providerId: caller.id, riderId: otherId }
    : { providerId: otherId, riderId: caller.id };
}

/** Refuses two people who have had no work together. */
export async function assertCoaching(ctx: Context, pair: Pair): Promise<void> {
  if ((await ctx.db.$count(coachings, ofPair(coachings, pair))) === 0) throw notFound('person');
}

export function announceToPairs(ctx: Context, pairs: readonly Pair[]): Promise<void> {
  const people = new Set(pairs.flatMap(({ riderId, providerId }) => [riderId, providerId]));
  return announce(ctx, [...people], 'students');
}

/** Takes the account off everyone's lists. Private notes and shared journals go with it. */
export async function eraseCoachings(tx: Context, { id }: Account): Promise<void> {
  const ended = await tx.db
    .delete(coachings)
    .where(or(eq(coachings.providerId, id), eq(coachings.riderId, id)))
    .returning();
  await announceToPairs(tx, ended);
}
