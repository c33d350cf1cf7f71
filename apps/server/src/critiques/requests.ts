import { Refusal } from '@railside/domain/core';
import { assertCanMove, type CritiqueRequest } from '@railside/domain/critiques';
import { mustBeCut } from '@railside/domain/media';
import { assertPriceUnchanged } from '@railside/domain/wallet';
import { and, eq } from 'drizzle-orm';
import { playbackCopy } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { bookableProvider } from '../providers/index.ts';
import { findRecord, lockRide } from '../records/index.ts';
import { holdCredits, releaseHold } from '../wallet/ledger.ts';
import { critiqueMoved } from './events.ts';
import { expire, followStatus, lockOwnRequest, lockOwnWork, move } from './moves.ts';
import { tellOf } from './notices.ts';
import { isOpen } from './read.ts';
import { critiqueRequests } from './tables.ts';

function videoNotReady(): Refusal {
  return new Refusal(409, 'video_not_ready', "The ride's video is still being prepared.");
}

async function alreadyOpen(tx: Context, rideId: string, providerId: string): Promise<Refusal> {
  const [open] = await tx.db
    .select({ critiqueId: critiqueRequests.id })
    .from(critiqueRequests)
    .where(
      and(eq(critiqueRequests.rideId, rideId), eq(critiqueRequests.providerId, providerId), isOpen),
    );
  return new Refusal(409, 'already_requested', 'This provider already has this ride.', open);
}

/** Holds the price and puts the ride in the provider's queue. Returns the critique's id. */
export function requestCritique(
  ctx: Context,
  riderId: string,
  { providerId, rideId, questions, priceCredits: seenPrice }: CritiqueRequest,
): Promise<string> {
  return transact(ctx, async (tx) => {
    const { critiquePrice: priceCredits } = await bookableProvider(tx, providerId, riderId);
    assertPriceUnchanged(seenPrice, priceCredits);
    const ride = await lockRide(tx, riderId, rideId);
    const { videoKey, uploadState, uploadFault, rideDate, horseId } = ride;
    if (!videoKey || uploadState !== 'uploaded') {
      throw new Refusal(409, 'ride_not_uploaded', "This ride's video has not been uploaded.");
    }
    if (mustBeCut(ride)) {
      throw new Refusal(
        409,
        'cut_first',
        'Cut up to 10 minutes of this replay, and send that ride.',
      );
    }
    if (uploadFault) throw videoNotReady();
    const horse = horseId ? await findRecord(tx, riderId, 'horse', horseId) : undefined;
    const [row] = await tx.db
      .insert(critiqueRequests)
      .values({
        ...{ riderId, providerId, rideId, rideDate, videoKey, questions, priceCredits },
        horseId: horse?.id,
        horseName: horse?.name,
        status: 'requested',
        requestedAt: tx.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!row) throw await alreadyOpen(tx, rideId, providerId);
    await holdCredits(tx, {
      userId: riderId,
      credits: priceCredits,
      refKind: 'critique',
      refId: row.id,
    });
    await followStatus(tx, row);
    await emit(tx, critiqueMoved, row);
    await tellOf(tx, 'requested', row);
    return row.id;
  });
}

export function acceptCritique(ctx: Context, providerId: string, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockOwnWork(tx, providerId, id);
    await tellOf(tx, 'accepted', await move(tx, row, 'accept', { acceptedAt: tx.clock.now() }));
  });
}

export function declineCritique(
  ctx: Context,
  providerId: string,
  id: string,
  declineReason: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockOwnWork(tx, providerId, id);
    const declined = await move(tx, row, 'decline', { declineReason, closedAt: tx.clock.now() });
    await releaseHold(tx, id);
    await tellOf(tx, 'declined', declined);
  });
}

export function withdrawCritique(ctx: Context, riderId: string, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockOwnRequest(tx, riderId, id);
    if (row.expiryCause === 'withdrawn') return;
    assertCanMove(row.status, 'withdraw');
    await expire(tx, row, 'withdrawn');
  });
}

export function handBackCritique(
  ctx: Context,
  providerId: string,
  id: string,
  reason: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockOwnWork(tx, providerId, id);
    if (row.expiryCause === 'handed_back') return;
    assertCanMove(row.status, 'hand back');
    await expire(tx, row, 'handed_back', reason);
  });
}

/** The first opening fixes the copy that is drawn on, since another may number its frames apart. */
export function openStudio(ctx: Context, providerId: string, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockOwnWork(tx, providerId, id);
    if (row.status === 'in_review') return;
    assertCanMove(row.status, 'open');
    const pinnedVideo = row.videoKey ? await playbackCopy(tx, row.videoKey) : null;
    if (!pinnedVideo) throw videoNotReady();
    await move(tx, row, 'open', { pinnedVideo });
  });
}
