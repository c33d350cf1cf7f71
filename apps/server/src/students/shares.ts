import { notFound } from '@railside/domain/core';
import type { JournalShare } from '@railside/domain/students';
import { and, eq, type SQL } from 'drizzle-orm';
import { announceToPairs, ofPair, ofPeople, type Pair } from '../accounts/pairs.ts';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { bookableProvider } from '../providers/index.ts';
import type { RecordEdit } from '../records/events.ts';
import { deletedIds, findRecord } from '../records/index.ts';
import { isAnyOf, lockJournal } from '../records/store.ts';
import { assertCoaching } from './coachings.ts';
import { journalShares as shares } from './tables.ts';

type Share = Pair & { horseId: string };

export function listShares(ctx: Context, riderId: string): Promise<Answer<JournalShare>[]> {
  const { horseId, providerId, sharedAt } = shares;
  return ctx.db
    .select({ horseId, providerId, sharedAt, providerName: users.displayName })
    .from(shares)
    .innerJoin(users, eq(users.id, providerId))
    .where(eq(shares.riderId, riderId))
    .orderBy(sharedAt, providerId);
}

/** Whatever would end the share waits for these locks, and so cannot miss it. */
export function shareJournal(ctx: Context, share: Share): Promise<void> {
  const { riderId, providerId, horseId } = share;
  return transact(ctx, async (tx) => {
    await bookableProvider(tx, providerId, riderId);
    await assertCoaching(tx, share);
    await lockJournal(tx, riderId);
    if (!(await findRecord(tx, riderId, 'horse', horseId))) throw notFound('horse');
    await tx.db
      .insert(shares)
      .values({ ...share, sharedAt: tx.clock.now() })
      .onConflictDoNothing();
    await announceToPairs(tx, [share], 'students');
  });
}

/** An ended share stays ended: lifting a block or a suspension does not bring it back. */
async function endShares(tx: Context, which: SQL | undefined): Promise<void> {
  await announceToPairs(tx, await tx.db.delete(shares).where(which).returning(), 'students');
}

export function takeBack(ctx: Context, share: Share): Promise<void> {
  const which = and(ofPair(shares, share), eq(shares.horseId, share.horseId));
  return transact(ctx, (tx) => endShares(tx, which));
}

export function endSharesWith(tx: Context, providerId: string): Promise<void> {
  return endShares(tx, eq(shares.providerId, providerId));
}

export function endSharesBetween(tx: Context, people: string[]): Promise<void> {
  return endShares(tx, ofPeople(shares, people));
}

export async function endSharesOfDeletedHorses(
  tx: Context,
  riderId: string,
  edits: readonly RecordEdit[],
): Promise<void> {
  const horseIds = deletedIds(edits, 'horse');
  if (horseIds.length === 0) return;
  await endShares(tx, and(eq(shares.riderId, riderId), isAnyOf(shares.horseId, horseIds)));
}

/** Keeps the open screens of a rider's coaches true to a journal that they share. */
export async function announceToSharers(tx: Context, riderId: string): Promise<void> {
  await announceToPairs(
    tx,
    await tx.db.select().from(shares).where(eq(shares.riderId, riderId)),
    'students',
  );
}
