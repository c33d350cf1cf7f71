import { isDeliveredCritique, isOpenCritique } from '@railside/domain/critiques';
import type { RideCritique } from '@railside/domain/records';
import { and, desc, eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/realtime/announce.ts';
import type { RecordEdit } from '../records/events.ts';
import { findRecord, moveHomework, writeRecords } from '../records/index.ts';
import { isAnyOf, lockJournal } from '../records/store.ts';
import { critiqueRequests as requests, type CritiqueRow } from './tables.ts';

async function critiquesOf(tx: Context, rideId: string): Promise<RideCritique[]> {
  const { id, status, providerId } = requests;
  const rows = await tx.db
    .select({ id, status, providerId, providerName: users.displayName })
    .from(requests)
    .innerJoin(users, eq(users.id, providerId))
    .where(eq(requests.rideId, rideId))
    .orderBy(desc(requests.requestedAt), id);
  return rows.filter((row) => isOpenCritique(row.status) || isDeliveredCritique(row.status));
}

/** Writes on a ride every critique of it that is open or delivered. */
export async function linkRide(
  tx: Context,
  { riderId, rideId }: Pick<CritiqueRow, 'riderId' | 'rideId'>,
): Promise<void> {
  // Taken before reading, so that of two critiques that move at once, the second sees the first.
  await lockJournal(tx, riderId);
  const ride = await findRecord(tx, riderId, 'ride', rideId);
  if (!ride) return;
  const critiques = await critiquesOf(tx, rideId);
  const foremost = critiques.find(({ status }) => isOpenCritique(status)) ?? critiques[0];
  const fields = {
    critiques,
    critiqueId: foremost?.id ?? null,
    critiqueStatus: foremost?.status ?? null,
    // A lesson's ride keeps the name of the coach who taught it.
    ...(!ride.lessonId && { coachName: foremost?.providerName ?? null }),
  };
  await writeRecords(tx, riderId, [{ kind: 'ride', recordId: rideId, fields }]);
}

/** Brings a critique's copy of its ride's date and horse up to date, and moves its homework along. */
export async function followRide(tx: Context, row: CritiqueRow): Promise<void> {
  const { id, riderId, providerId } = row;
  const ride = await findRecord(tx, riderId, 'ride', row.rideId);
  if (!ride) return;
  const horse = ride.horseId ? await findRecord(tx, riderId, 'horse', ride.horseId) : undefined;
  const sameHorse = (ride.horseId ?? null) === row.horseId;
  const horseId = sameHorse ? row.horseId : (horse?.id ?? null);
  // A horse that has been deleted is still the one in the video, so its name stays.
  const horseName = horse?.name ?? (sameHorse ? row.horseName : null);
  await tx.db
    .update(requests)
    .set({ rideDate: ride.rideDate, horseId, horseName })
    .where(eq(requests.id, id));
  if (horseId !== row.horseId) await moveHomework(tx, riderId, { critiqueId: id }, horseId);
  await announce(tx, [riderId, providerId], 'critiques');
}

function idsWithNew(edits: readonly RecordEdit[], kind: string, ...fields: string[]): string[] {
  return edits
    .filter((edit) => edit.kind === kind)
    .filter(({ before, after }) => after && fields.some((name) => before[name] !== after[name]))
    .map(({ recordId }) => recordId);
}

/** Passes a corrected ride, or a renamed horse, on to its critiques. */
export async function followEdits(
  tx: Context,
  riderId: string,
  edits: readonly RecordEdit[],
): Promise<void> {
  const corrected = [
    [requests.rideId, idsWithNew(edits, 'ride', 'horseId', 'rideDate')],
    [requests.horseId, idsWithNew(edits, 'horse', 'name')],
  ] as const;
  for (const [column, ids] of corrected) {
    if (ids.length === 0) continue;
    const rows = await tx.db
      .select()
      .from(requests)
      .where(and(eq(requests.riderId, riderId), isAnyOf(column, ids)))
      .orderBy(requests.id)
      .for('no key update');
    for (const row of rows) await followRide(tx, row);
  }
}
