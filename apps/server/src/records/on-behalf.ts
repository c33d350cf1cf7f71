// Edits and deletions that a rider asks for in bulk. Other subjects follow them as they do a phone's.
import { tombstone, type AnyFields, type StampedRecord } from '@railside/domain/records';
import type { Context } from '../platform/context.ts';
import { emit } from '../platform/events.ts';
import { recordsEdited, type RecordEdit } from './events.ts';
import { announceRecords, loadRecords, saveRecords } from './store.ts';
import { WRITES_AT_ONCE, writeRecords, type RecordWrite } from './write.ts';

function* batchesOf<T>(items: readonly T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += WRITES_AT_ONCE) {
    yield items.slice(start, start + WRITES_AT_ONCE);
  }
}

function editOf({ kind, recordId, fields }: StampedRecord, after: AnyFields | null): RecordEdit {
  return { kind, recordId, before: fields, after };
}

/** Changes records of a locked journal. */
export async function editRecords(
  tx: Context,
  ownerId: string,
  writes: readonly RecordWrite[],
): Promise<void> {
  for (const batch of batchesOf(writes)) {
    const { records } = await loadRecords(
      tx,
      ownerId,
      batch.map(({ recordId }) => recordId),
    );
    await writeRecords(tx, ownerId, batch);
    const edits = batch.flatMap(({ recordId, fields }) => {
      const before = records.get(recordId);
      return before ? editOf(before, { ...before.fields, ...fields }) : [];
    });
    await emit(tx, recordsEdited, { ownerId, edits });
  }
}

/** Deletes records of a locked journal. The caller vouches that nothing hangs from them. */
export async function deleteRecords(tx: Context, ownerId: string, ids: string[]): Promise<void> {
  for (const batch of batchesOf(ids)) {
    const gone = [...(await loadRecords(tx, ownerId, batch)).records.values()];
    await saveRecords(tx, ownerId, gone.map(tombstone));
    await emit(tx, recordsEdited, { ownerId, edits: gone.map((record) => editOf(record, null)) });
  }
  if (ids.length > 0) await announceRecords(tx, ownerId);
}
