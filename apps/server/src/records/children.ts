// What becomes of the records that hang from a deleted one.
import {
  outlivesHorse,
  parentOf,
  tombstone,
  type AttachmentFields,
  type StampedRecord,
} from '@railside/domain/records';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { deleteRecords } from './on-behalf.ts';
import { isAnyOf, loadRecords, saveRecords, syncedColumns } from './store.ts';
import { records } from './tables.ts';
import { writeRecords } from './write.ts';

const idsOf = (some: StampedRecord[] = []): string[] => some.map(({ recordId }) => recordId);

/** A horse takes its care, plans and checklist with it, and a ride its bookmarks. Rides and open homework stay. */
export async function deleteChildren(
  tx: Context,
  ownerId: string,
  gone: StampedRecord[],
  seenAttachments: ReadonlySet<string>,
): Promise<void> {
  if (gone.length === 0) return;
  const children = await tx.db
    .select(syncedColumns)
    .from(records)
    .where(
      and(
        isAnyOf(records.parentId, idsOf(gone)),
        ne(records.kind, 'ride'),
        eq(records.ownerId, ownerId),
      ),
    );
  const {
    seen,
    unseen = [],
    others = [],
  } = Object.groupBy(
    children.filter(({ fields }) => !outlivesHorse(fields)),
    ({ kind, recordId }) => {
      if (kind !== 'attachment') return 'others';
      return seenAttachments.has(recordId) ? 'seen' : 'unseen';
    },
  );
  await saveRecords(tx, ownerId, others.map(tombstone));
  await deleteRecords(tx, ownerId, idsOf(seen));
  await settleUnseenAttachments(tx, ownerId, unseen);
  await deleteChildren(
    tx,
    ownerId,
    others.filter(({ kind }) => kind === 'care'),
    seenAttachments,
  );
}

/** An attachment whose entry was deleted by a phone that never saw it is kept for the horse, if that is still there. */
export async function settleUnseenAttachments(
  tx: Context,
  ownerId: string,
  written: StampedRecord[],
): Promise<void> {
  const ids = idsOf(written.filter(({ kind }) => kind === 'attachment'));
  if (ids.length === 0) return;
  const arrived = [...(await loadRecords(tx, ownerId, ids)).records.values()];
  const horseOf = ({ fields }: StampedRecord): string | null =>
    (fields as AttachmentFields).horseId ?? null;
  const named = arrived.flatMap((record) => [parentOf(record.fields), horseOf(record)]);
  const known = (
    await loadRecords(
      tx,
      ownerId,
      named.filter((id) => id !== null),
    )
  ).records;
  const { kept = [], lost } = Object.groupBy(
    arrived.filter(({ fields }) => known.get(parentOf(fields) ?? '')?.deleted),
    (record) => (known.get(horseOf(record) ?? '')?.deleted === false ? 'kept' : 'lost'),
  );
  const fields = { careId: null, rideId: null };
  await writeRecords(
    tx,
    ownerId,
    kept.map(({ recordId }) => ({ kind: 'attachment', recordId, fields })),
  );
  await deleteRecords(tx, ownerId, idsOf(lost));
}

/** Those of these care entries and rides that have an attachment. */
export async function withAttachments(
  ctx: Context,
  ownerId: string,
  ids: string[],
): Promise<Set<string | null>> {
  const rows = await ctx.db
    .selectDistinct({ id: records.parentId })
    .from(records)
    .where(
      and(
        isAnyOf(records.parentId, ids),
        eq(records.kind, 'attachment'),
        eq(records.ownerId, ownerId),
      ),
    );
  return new Set(rows.map(({ id }) => id));
}
