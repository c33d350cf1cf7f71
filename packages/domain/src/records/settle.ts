import { notFound, Refusal } from '../core/index.ts';
import type { Change, ChangeOutcome } from './api.ts';
import { parentOf } from './fields.ts';
import { blankRecord, mergeDelete, mergeEdit, type StampedRecord } from './merge.ts';

/** What the server knows of the ids that a batch of changes names. */
export interface JournalFacts {
  records: ReadonlyMap<string, StampedRecord>;
  /** Changes that an earlier request applied. */
  applied: ReadonlySet<string>;
  /** Records of other accounts. */
  foreign: ReadonlySet<string>;
  /** Rides under an open critique or report. */
  inUse: ReadonlySet<string>;
}

export interface Settlement {
  results: ChangeOutcome[];
  /** The last state of each record that changed. */
  written: Map<string, StampedRecord>;
  newlyApplied: Set<string>;
  /** Set when every change was rejected. */
  refusal?: Refusal;
}

function applyChange(
  existing: StampedRecord | undefined,
  change: Change,
  facts: JournalFacts,
  now: Date,
): StampedRecord {
  const isNew = !change.baseVersion && !change.deleted;
  if (facts.foreign.has(change.recordId) || (existing ? existing.kind !== change.kind : !isNew)) {
    throw notFound(change.kind);
  }
  const record = existing ?? blankRecord(change.kind, change.recordId);

  if (change.deleted) {
    if (record.deleted) return record;
    if (facts.inUse.has(record.recordId)) {
      throw new Refusal(409, 'ride_in_use', 'This ride is under an open critique or report.');
    }
    return mergeDelete(record, change);
  }

  if (record.deleted) throw new Refusal(410, 'record_deleted', 'This record has been deleted.');
  const merged = mergeEdit(record, change, now);
  const parent = parentOf(merged.fields);
  if (parent && facts.foreign.has(parent)) {
    throw notFound(change.kind === 'bookmark' ? 'ride' : 'horse');
  }
  return merged;
}

/** Applies a batch in order. A rejected change is reported and blocks nothing behind it. */
export function settleChanges(changes: Change[], facts: JournalFacts, now: Date): Settlement {
  const written = new Map<string, StampedRecord>();
  const newlyApplied = new Set<string>();
  const refusals: Refusal[] = [];

  const results = changes.map((change): ChangeOutcome => {
    const { id, recordId } = change;
    if (facts.applied.has(id) || newlyApplied.has(id)) return { id, status: 'applied' };
    try {
      const existing = written.get(recordId) ?? facts.records.get(recordId);
      const record = applyChange(existing, change, facts, now);
      if (record !== existing) written.set(recordId, record);
      newlyApplied.add(id);
      return { id, status: 'applied' };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.push(error);
      const { code, message, details } = error;
      return { id, status: 'rejected', error: { code, message, details } };
    }
  });

  const refusal = refusals.length === changes.length ? refusals[0] : undefined;
  return { results, written, newlyApplied, refusal };
}
