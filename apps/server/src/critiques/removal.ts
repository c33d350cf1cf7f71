import { idSchema, later } from '@railside/domain/core';
import {
  ACCESS_AFTER_DELIVERY,
  EXPIRY_CAUSES,
  isOpenCritique,
  type ExpiryCause,
} from '@railside/domain/critiques';
import { and, eq, gt, inArray, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { ofPeople } from '../accounts/pairs.ts';
import { deleteMedia, endGrants } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { defineJob, runForEach, UPKEEP } from '../platform/jobs/jobs.ts';
import { announce } from '../platform/realtime/announce.ts';
import { hasOpenReport } from '../safety/index.ts';
import { expire, lockCritique, ofCritique } from './moves.ts';
import { involving, isOpen, type Viewer } from './read.ts';
import { linkRide } from './ride.ts';
import { critiqueRequests as requests, critiques } from './tables.ts';

const idsWhere = (ctx: Context, which: SQL) =>
  ctx.db.select({ id: requests.id }).from(requests).where(which);

/** True while a critique of the ride is open, or is the evidence in an open report. */
export async function rideIsUnderCritique(ctx: Context, rideId: string): Promise<boolean> {
  const rows = await ctx.db
    .select({ id: requests.id, status: requests.status })
    .from(requests)
    .where(eq(requests.rideId, rideId));
  for (const { id, status } of rows) {
    if (isOpenCritique(status) || (await hasOpenReport(ctx, id))) return true;
  }
  return false;
}

/** When rides are deleted, their critiques' playback goes with them. The summaries stay. */
export async function deleteCritiquePlayback(
  tx: Context,
  riderId: string,
  rideIds: string[],
): Promise<void> {
  if (rideIds.length === 0) return;
  const rows = await tx.db
    .update(requests)
    .set({ videoKey: null, pinnedVideo: null })
    .where(and(eq(requests.riderId, riderId), inArray(requests.rideId, rideIds)))
    .returning({ id: requests.id, providerId: requests.providerId });
  if (rows.length === 0) return;
  const theirs = inArray(
    critiques.requestId,
    rows.map(({ id }) => id),
  );
  const voices = await tx.db.select({ key: critiques.audioKey }).from(critiques).where(theirs);
  await deleteMedia(
    tx,
    riderId,
    voices.flatMap(({ key }) => key ?? []),
  );
  await tx.db
    .update(critiques)
    .set({ audioKey: null, annotations: [], playback: [], zoom: [] })
    .where(theirs);
  await announce(tx, [riderId, ...new Set(rows.map((row) => row.providerId))], 'critiques');
}

export const endCritique = defineJob({
  kind: 'end-critique',
  queue: UPKEEP,
  payload: ofCritique.extend({ cause: z.enum(EXPIRY_CAUSES) }),
  async run(tx, { critiqueId, cause }) {
    const row = await lockCritique(tx, critiqueId);
    if (isOpenCritique(row.status)) await expire(tx, row, cause);
  },
});

async function expireOpenWork(tx: Context, which: SQL, cause: ExpiryCause): Promise<void> {
  const open = await tx.db
    .select({ critiqueId: requests.id })
    .from(requests)
    .where(and(which, isOpen))
    .orderBy(requests.id)
    .for('no key update');
  await runForEach(
    tx,
    endCritique,
    open.map((row) => ({ ...row, cause })),
  );
}

/** Expires the open work among `which`, and ends its providers' access to all of it at once. */
async function endWork(tx: Context, which: SQL, cause: ExpiryCause): Promise<void> {
  await expireOpenWork(tx, which, cause);
  const now = tx.clock.now();
  const stillSeen = gt(requests.deliveredAt, later(now, -ACCESS_AFTER_DELIVERY));
  const ended = await tx.db
    .update(requests)
    .set({ accessEndedAt: now })
    .where(and(which, or(isOpen, stillSeen), isNull(requests.accessEndedAt)))
    .returning({ id: requests.id, providerId: requests.providerId });
  await endGrants(
    tx,
    ended.map(({ id }) => id),
  );
  await announce(tx, [...new Set(ended.map(({ providerId }) => providerId))], 'critiques');
}

export function endSuspendedWork(tx: Context, providerId: string): Promise<void> {
  return endWork(tx, eq(requests.providerId, providerId), 'suspended');
}

/** Whichever of the two blocks the other, the rider pays for nothing that they have not received. */
export function endWorkBetween(tx: Context, oneId: string, otherId: string): Promise<void> {
  return endWork(tx, ofPeople(requests, [oneId, otherId]), 'blocked');
}

export const relinkRide = defineJob({
  kind: 'relink-ride',
  queue: UPKEEP,
  payload: z.object({ riderId: idSchema, rideId: idSchema }),
  run: linkRide,
});

/** A provider's critiques stay their riders', on rides that no longer name the provider. */
async function eraseProvider(tx: Context, own: SQL): Promise<void> {
  await endWork(tx, own, 'provider_left');
  const rides = await tx.db
    .selectDistinct({ riderId: requests.riderId, rideId: requests.rideId })
    .from(requests)
    .where(and(own, isNotNull(requests.deliveredAt), isNotNull(requests.videoKey)))
    .orderBy(requests.riderId);
  await runForEach(tx, relinkRide, rides);
}

/** A rider's critiques go, leaving bare requests for the ledger. */
export async function eraseCritiquesOf(tx: Context, user: Viewer): Promise<void> {
  const own = involving(user);
  if (user.role === 'provider') return eraseProvider(tx, own);
  await endWork(tx, own, 'rider_left');
  await tx.db.delete(critiques).where(inArray(critiques.requestId, idsWhere(tx, own)));
  const unnamed = { horseId: null, horseName: null, videoKey: null, pinnedVideo: null };
  await tx.db
    .update(requests)
    .set({ ...unnamed, questions: '', declineReason: null })
    .where(own);
}
