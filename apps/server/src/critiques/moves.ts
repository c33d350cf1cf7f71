import { notFound, idSchema } from '@railside/domain/core';
import {
  critiqueDeadline,
  critiqueStatusAfter,
  isOpenCritique,
  isOverdue,
  providerAccessUntil,
  type CritiqueMove,
  type ExpiryCause,
} from '@railside/domain/critiques';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { endGrants, grantMedia } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { emit } from '../platform/events.ts';
import { announce } from '../platform/realtime/announce.ts';
import { DEADLINES, defineJob, schedule, unschedule } from '../platform/jobs/jobs.ts';
import { assertActiveProvider } from '../providers/index.ts';
import { releaseHold } from '../wallet/ledger.ts';
import { critiqueMoved } from './events.ts';
import { tellOf } from './notices.ts';
import { linkRide } from './ride.ts';
import { critiqueRequests, voiceSegments, type CritiqueRow } from './tables.ts';

/** Every move takes this lock first, so of two that race, the second sees what the first did. */
export async function lockCritique(tx: Context, id: string): Promise<CritiqueRow> {
  const [row] = await tx.db
    .select()
    .from(critiqueRequests)
    .where(eq(critiqueRequests.id, id))
    .for('no key update');
  if (!row) throw notFound('critique');
  return row;
}

/** Past its deadline a critique counts as expired, swept yet or not. */
function asOfNow(tx: Context, row: CritiqueRow): CritiqueRow {
  return isOverdue(row, tx.clock.now()) ? { ...row, status: 'expired' } : row;
}

export async function lockOwnRequest(
  tx: Context,
  riderId: string,
  id: string,
): Promise<CritiqueRow> {
  const row = await lockCritique(tx, id);
  if (row.riderId !== riderId) throw notFound('critique');
  return asOfNow(tx, row);
}

export async function lockOwnWork(
  tx: Context,
  providerId: string,
  id: string,
): Promise<CritiqueRow> {
  const row = await lockCritique(tx, id);
  if (row.providerId !== providerId) throw notFound('critique');
  await assertActiveProvider(tx, providerId);
  // A block or deletion that ends many critiques takes away access first, and expires them after.
  if (row.accessEndedAt && isOpenCritique(row.status)) return { ...row, status: 'expired' };
  return asOfNow(tx, row);
}

/** Lets the provider see these files for as long as the critique's status allows. */
export async function shareWithProvider(
  tx: Context,
  row: CritiqueRow,
  key: string | null,
): Promise<void> {
  const until = providerAccessUntil(row);
  if (!until || !key) return endGrants(tx, [row.id]);
  const grant = { ownerId: row.riderId, userId: row.providerId, refId: row.id };
  await grantMedia(tx, { ...grant, keys: [key], until });
}

/** Brings everything that follows from a critique's status into line with it. */
export async function followStatus(tx: Context, row: CritiqueRow): Promise<void> {
  const deadline = critiqueDeadline(row);
  if (deadline) {
    await schedule(tx, expiry, { critiqueId: row.id }, { dueAt: deadline });
  } else {
    await unschedule(tx, expiry, { critiqueId: row.id });
    await tx.db.delete(voiceSegments).where(eq(voiceSegments.requestId, row.id));
  }
  await shareWithProvider(tx, row, row.videoKey);
  await linkRide(tx, row);
  await announce(tx, [row.riderId, row.providerId], 'critiques');
}

/** Moves a locked critique, or refuses. */
export async function move(
  tx: Context,
  row: CritiqueRow,
  how: CritiqueMove,
  details: Partial<CritiqueRow> = {},
): Promise<CritiqueRow> {
  const change = { ...details, status: critiqueStatusAfter(row.status, how) };
  await tx.db.update(critiqueRequests).set(change).where(eq(critiqueRequests.id, row.id));
  const moved = { ...row, ...change };
  await followStatus(tx, moved);
  await emit(tx, critiqueMoved, moved);
  return moved;
}

/** Ends open work undelivered: releases its hold, and says why. */
export async function expire(
  tx: Context,
  row: CritiqueRow,
  expiryCause: ExpiryCause,
  declineReason: string | null = null,
): Promise<void> {
  const details = { expiryCause, declineReason, closedAt: tx.clock.now() };
  const expired = await move(tx, row, 'expire', details);
  await releaseHold(tx, row.id);
  await tellOf(tx, expiryCause, expired);
}

export const ofCritique = z.object({ critiqueId: idSchema });

export const expiry = defineJob({
  kind: 'expire-critique',
  queue: DEADLINES,
  payload: ofCritique,
  async run(tx, { critiqueId }) {
    const row = await lockCritique(tx, critiqueId);
    if (!isOverdue(row, tx.clock.now())) return;
    await expire(tx, row, row.acceptedAt ? 'undelivered' : 'unanswered');
  },
});
