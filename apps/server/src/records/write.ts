import { randomUUID } from 'node:crypto';
import {
  blankRecord,
  withFields,
  type FieldsByKind,
  type RecordKind,
  type StampedRecord,
} from '@railside/domain/records';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { announceRecords, loadRecords, lockJournal, saveRecords } from './store.ts';

/** Bounds the size of a statement, and how long other requests wait for the event loop. */
export const WRITES_AT_ONCE = 200;

export type RecordWrite = {
  [Kind in RecordKind]: { kind: Kind; recordId: string; fields: Partial<FieldsByKind[Kind]> };
}[RecordKind];

/**
 * Creates records, or merges fields into those that exist, and tells the rider's phones. The caller
 * vouches for the fields. A deleted record stays deleted. Returns how many records were written.
 */
export function writeRecords(
  ctx: Context,
  ownerId: string,
  writes: readonly RecordWrite[],
  { skipExisting = false } = {},
): Promise<number> {
  return transact(ctx, async (tx) => {
    await lockJournal(tx, ownerId);
    const now = tx.clock.now();
    const createdAt = now.toISOString();
    const edit = { id: randomUUID(), madeAt: now.getTime() };
    let written = 0;
    for (let start = 0; start < writes.length; start += WRITES_AT_ONCE) {
      const batch = writes.slice(start, start + WRITES_AT_ONCE);
      const ids = batch.map((write) => write.recordId);
      const { records, foreign } = await loadRecords(tx, ownerId, ids);
      const saved = new Map<string, StampedRecord>();
      for (const { kind, recordId, fields } of batch) {
        const existing = saved.get(recordId) ?? records.get(recordId);
        if (foreign.has(recordId)) continue;
        if (existing && (skipExisting || existing.deleted || existing.kind !== kind)) continue;
        const record = existing
          ? withFields(existing, fields, edit)
          : withFields(blankRecord(kind, recordId), { createdAt, ...fields }, edit);
        saved.set(recordId, record);
      }
      await saveRecords(tx, ownerId, [...saved.values()]);
      written += saved.size;
    }
    if (written > 0) await announceRecords(tx, ownerId);
    return written;
  });
}
