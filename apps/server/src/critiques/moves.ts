import { notFound } from '@railside/domain/core';
import {
  critiqueDeadline,
  critiqueStatusAfter,
  isOverdue,
  providerAccessUntil,
  type CritiqueMove,
} from '@railside/domain/critiques';
import { eq } from 'drizzle-orm';
import { userById } from '../accounts/users.ts';
import { endGrants, grantMedia } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/events.ts';
import { defineJob, schedule, unschedule } from '../platform/jobs.ts';
import { assertActiveProvider } from '../providers/index.ts';
import { findRecord, writeRecords } from '../records/index.ts';
import { releaseHold } from '../wallet/ledger.ts';
import { tellOf, type CritiqueEvent } from './notices.ts';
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

/** A provider's own critique. Past its deadline it counts as expired, swept yet or not. */
export async function lockOwnWork(
  tx: Context,
  providerId: string,
  id: string,
): Promise<CritiqueRow> {
  const row = await lockCritique(tx, id);
  if (row.providerId !== providerId) throw notFound('critique');
  await assertActiveProvider(tx, providerId);
  return isOverdue(row, tx.clock.now()) ? { ...row, status: 'expired' } : row;
}

async function markRide(tx: Context, row: CritiqueRow): Promise<void> {
  const ride = await findRecord(tx, row.riderId, 'ride', row.rideId);
  if (row.status !== 'requested' && ride?.critiqueId !== row.id) return;
  const { displayName: coachName } = await userById(tx, row.providerId);
  const fields = { critiqueId: row.id, critiqueStatus: row.status, coachName };
  await writeRecords(tx, row.riderId, [{ kind: 'ride', recordId: row.rideId, fields }]);
}

/** Lets the provider see these files for as long as the critique's status allows. */
export async function shareWithProvider(
  tx: Context,
  row: CritiqueRow,
  key: string | null,
): Promise<void> {
  const until = providerAccessUntil(row);
  if (!until || !key) return endGrants(tx, row.id);
  const grant = { ownerId: row.riderId, userId: row.providerId, refId: row.id };
  await grantMedia(tx, { ...grant, keys: [key], until });
}

/** Brings everything that follows from a critique's status into line with it. */
export async function settleStatus(tx: Context, row: CritiqueRow): Promise<void> {
  const deadline = critiqueDeadline(row);
  if (deadline) await schedule(tx, expiry, row.id, deadline);
  else {
    await unschedule(tx, expiry, row.id);
    await tx.db.delete(voiceSegments).where(eq(voiceSegments.requestId, row.id));
  }
  await shareWithProvider(tx, row, row.videoKey);
  await markRide(tx, row);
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
  await settleStatus(tx, moved);
  return moved;
}

export async function expire(tx: Context, row: CritiqueRow, why: CritiqueEvent): Promise<void> {
  const expired = await move(tx, row, 'expire', { closedAt: tx.clock.now() });
  await releaseHold(tx, row.id);
  await tellOf(tx, why, expired);
}

export const expiry = defineJob({
  kind: 'expire-critique',
  async run(tx, id) {
    const row = await lockCritique(tx, id);
    if (!isOverdue(row, tx.clock.now())) return;
    await expire(tx, row, row.acceptedAt ? 'undelivered' : 'unanswered');
  },
});
