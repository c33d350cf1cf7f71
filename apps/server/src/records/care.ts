import {
  repeatsVisit,
  tombstone,
  type CareFields,
  type StampedRecord,
} from '@railside/domain/records';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { withAttachments } from './children.ts';
import { isAnyOf, saveRecords } from './store.ts';
import { records } from './tables.ts';

/** Done, pressed on two phones, is one visit: a new entry that only repeats an older one is deleted. */
export async function dropRepeatedVisits(
  tx: Context,
  ownerId: string,
  written: StampedRecord[],
): Promise<void> {
  const arrived = written.filter(({ kind, version }) => kind === 'care' && version === 1);
  if (arrived.length === 0) return;
  const arrivedIds = new Set(arrived.map(({ recordId }) => recordId));
  const horseIds = arrived.map(({ fields }) => fields.horseId as string);
  const stored = await tx.db
    .select({ id: records.id, fields: records.fields })
    .from(records)
    .where(
      and(
        isAnyOf(records.parentId, horseIds),
        eq(records.kind, 'care'),
        eq(records.ownerId, ownerId),
      ),
    );
  const older = Map.groupBy(
    stored.filter(({ id }) => !arrivedIds.has(id)).map(({ fields }) => fields as CareFields),
    ({ careDate }) => careDate,
  );
  const documented = await withAttachments(tx, ownerId, [...arrivedIds]);
  const repeated = arrived.filter(({ recordId, fields }) => {
    if (documented.has(recordId)) return false;
    const visit = fields as CareFields;
    return older.get(visit.careDate)?.some((other) => repeatsVisit(visit, other));
  });
  await saveRecords(tx, ownerId, repeated.map(tombstone));
}
