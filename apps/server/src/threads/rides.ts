import { later, notFound } from '@railside/domain/core';
import type { RideFields } from '@railside/domain/records';
import {
  RIDE_SHARE_MS,
  rideShareState,
  type RideCard,
  type RideShareState,
  type SharedRide,
} from '@railside/domain/threads';
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { announceToPairs, ofPair, type Pair } from '../accounts/pairs.ts';
import type { MediaRow } from '../media/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { lockRide } from '../records/index.ts';
import { isAnyOf } from '../records/store.ts';
import { records } from '../records/tables.ts';
import { rideShares } from './tables.ts';

const horses = alias(records, 'horses');

function inForce(ctx: Context): SQL | undefined {
  return and(eq(rideShares.state, 'shared'), gt(rideShares.expiresAt, ctx.clock.now()));
}

/** Lets the provider see one of the rider's rides for 14 days from now. */
export async function shareRide(tx: Context, pair: Pair, rideId: string): Promise<void> {
  await lockRide(tx, pair.riderId, rideId);
  const renewed = { state: 'shared', expiresAt: later(tx.clock.now(), RIDE_SHARE_MS) } as const;
  await tx.db
    .insert(rideShares)
    .values({ ...pair, rideId, ...renewed })
    .onConflictDoUpdate({ target: [rideShares.rideId, rideShares.providerId], set: renewed });
  // An earlier card of the same ride has changed too.
  await announceToPairs(tx, [pair], 'messages');
}

/** Whether a file belongs to the video of a ride that the viewer has been sent. It may have come later. */
export async function isSharedVideo(
  ctx: Context,
  { viewerId, file }: { viewerId: string; file: MediaRow },
): Promise<boolean> {
  const found = await ctx.db
    .select({ id: records.id })
    .from(rideShares)
    .innerJoin(records, eq(records.id, rideShares.rideId))
    .where(
      and(
        ofPair(rideShares, { riderId: file.ownerId, providerId: viewerId }),
        inForce(ctx),
        eq(sql`${records.fields} ->> 'videoKey'`, file.rootKey),
      ),
    );
  return found.length > 0;
}

async function closeShares(
  tx: Context,
  which: SQL | undefined,
  state: RideShareState,
): Promise<void> {
  await announceToPairs(
    tx,
    await tx.db.update(rideShares).set({ state }).where(which).returning(),
    'messages',
  );
}

/** Ends these shares for good: lifting the block or suspension does not bring them back. */
export function endShares(tx: Context, which: SQL | undefined): Promise<void> {
  return closeShares(tx, and(which, inForce(tx)), 'ended');
}

export function takeBackRide(ctx: Context, pair: Pair, rideId: string): Promise<void> {
  const share = and(ofPair(rideShares, pair), eq(rideShares.rideId, rideId));
  return transact(ctx, async (tx) => {
    if ((await tx.db.$count(rideShares, share)) === 0) throw notFound('shared ride');
    await closeShares(tx, and(share, inForce(tx)), 'taken_back');
  });
}

export async function forgetDeletedRides(tx: Context, rideIds: string[]): Promise<void> {
  if (rideIds.length > 0) await closeShares(tx, isAnyOf(rideShares.rideId, rideIds), 'deleted');
}

/** A shared ride's card may have changed with the journal: by an edit, or as its video came in. */
export async function followJournal(tx: Context, riderId: string): Promise<void> {
  const shared = and(eq(rideShares.riderId, riderId), inForce(tx));
  await announceToPairs(tx, await tx.db.select().from(rideShares).where(shared), 'messages');
}

async function readShares(ctx: Context, pair: Pair, rideIds: string[]) {
  const { rideId: id, state, expiresAt } = rideShares;
  const rows = await ctx.db
    .select({
      ...{ id, state, expiresAt },
      fields: sql<RideFields>`${records.fields}`,
      horseName: sql<string | null>`${horses.fields} ->> 'name'`,
    })
    .from(rideShares)
    .leftJoin(records, eq(records.id, id))
    .leftJoin(horses, and(eq(horses.id, records.parentId), eq(horses.ownerId, pair.riderId)))
    .where(and(ofPair(rideShares, pair), inArray(id, rideIds)));
  return rows.map((row) => ({ ...row, state: rideShareState(row, +ctx.clock.now()) }));
}

function videoOf(ride: RideFields): Pick<SharedRide, 'videoKey' | 'thumbnailKey'> {
  const { videoKey = null, thumbnailKey = null } = ride.playable ? ride : {};
  return { videoKey, thumbnailKey };
}

export async function rideCards(
  ctx: Context,
  rideIds: string[],
  pair: Pair,
): Promise<Answer<RideCard>[]> {
  return (await readShares(ctx, pair, rideIds)).map(({ fields, horseName, ...share }) => {
    if (share.state !== 'shared') return { kind: 'ride', ...share, ride: null };
    const { rideDate, type, title, exercises } = fields;
    const { thumbnailKey } = videoOf(fields);
    const ride = { rideDate, type, title, exercises, horseName, thumbnailKey };
    return { kind: 'ride', ...share, ride };
  });
}

export async function sharedRide(
  ctx: Context,
  pair: Pair,
  rideId: string,
): Promise<Answer<SharedRide>> {
  const [share] = await readShares(ctx, pair, [rideId]);
  if (share?.state !== 'shared') throw notFound('shared ride');
  const { id, fields, horseName, expiresAt } = share;
  return { ...fields, ...videoOf(fields), id, horseName, expiresAt };
}
