import { later } from '@railside/domain/core';
import { ACCESS_AFTER_DELIVERY, isOpenCritique } from '@railside/domain/critiques';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { deleteMedia, endGrants } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/events.ts';
import { hasOpenReport } from '../safety/index.ts';
import { expire } from './moves.ts';
import { involving, isOpen, type Viewer } from './read.ts';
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
    .set({ audioKey: null, annotations: [], playback: [] })
    .where(theirs);
  await announce(tx, [riderId, ...new Set(rows.map((row) => row.providerId))], 'critiques');
}

async function expireOpenWork(tx: Context, user: Viewer): Promise<void> {
  const open = await tx.db
    .select()
    .from(requests)
    .where(and(involving(user), isOpen))
    .orderBy(requests.id)
    .for('no key update');
  const why = user.role === 'provider' ? 'providerGone' : 'riderGone';
  for (const row of open) await expire(tx, row, why);
}

/** Expires a provider's open work, and ends their access to what they have delivered. */
export async function withdrawProvider(tx: Context, providerId: string): Promise<void> {
  await expireOpenWork(tx, { id: providerId, role: 'provider' });
  const now = tx.clock.now();
  const stillSeen = gt(requests.deliveredAt, later(now, -ACCESS_AFTER_DELIVERY));
  const ended = await tx.db
    .update(requests)
    .set({ accessEndedAt: now })
    .where(and(eq(requests.providerId, providerId), stillSeen))
    .returning({ id: requests.id });
  for (const { id } of ended) await endGrants(tx, id);
}

/** A rider's critiques go, leaving bare requests for the ledger. A provider's stay their riders'. */
export async function eraseCritiquesOf(tx: Context, user: Viewer): Promise<void> {
  if (user.role === 'provider') return withdrawProvider(tx, user.id);
  await expireOpenWork(tx, user);
  const own = involving(user);
  await tx.db.delete(critiques).where(inArray(critiques.requestId, idsWhere(tx, own)));
  const unnamed = { horseId: null, horseName: null, videoKey: null, pinnedVideo: null };
  await tx.db
    .update(requests)
    .set({ ...unnamed, questions: '', declineReason: null })
    .where(own);
}
