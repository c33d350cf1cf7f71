import type { RecordKind, SyncedRecord } from '@railside/domain/records';
import { SortedLists } from './lists';
import type { Entry, OutboxItem, Problem } from './types';

const SYNCED: readonly string[] = [];

/** A step from one stored state to the next, by id. Null removes. */
export interface Update {
  records?: Map<string, SyncedRecord | null>;
  outbox?: Map<string, OutboxItem | null>;
  progress?: PullProgress;
}

export interface PullProgress {
  cursor: string;
  caughtUp: boolean;
}

function confirmedEntry({ fields, recordId, kind, version }: SyncedRecord): Entry {
  return { id: recordId, kind, version, unsynced: SYNCED, ...fields } as Entry;
}

function pendingEntry(record: SyncedRecord | undefined, pending: OutboxItem[]): Entry | undefined {
  let entry = record && confirmedEntry(record);
  // Unsent changes can hide newer text from the server, so the rider has seen only what they saw.
  const version = pending.reduce(
    (oldest, { change }) => Math.min(oldest, change.baseVersion ?? 0),
    Infinity,
  );
  const unsynced = [
    ...new Set(pending.flatMap(({ change }) => [...(change.after ?? []), change.id])),
  ];
  for (const { change, before } of pending) {
    if (change.deleted) return undefined;
    // An edit alone is not a record: its subject was deleted elsewhere, or never accepted.
    if (!entry && before) continue;
    const { kind, recordId: id, fields } = change;
    entry = { ...entry, ...fields, id, kind, version, unsynced } as Entry;
  }
  return entry;
}

/** The journal in memory: what the server confirmed, what waits to go, and the two combined. */
export class JournalState {
  progress: PullProgress = { cursor: '', caughtUp: false };
  /** Oldest first. */
  waiting: readonly OutboxItem[] = [];
  problems: readonly Problem[] = [];
  readonly lists = new SortedLists();

  private readonly confirmed = new Map<string, SyncedRecord>();
  private readonly outbox = new Map<string, OutboxItem>();
  private readonly entries = new Map<string, Entry>();
  private waitingByRecord = new Map<string, OutboxItem[]>();
  private lastOrder = 0;

  entry<K extends RecordKind>(kind: K, id: string): Entry<K> | undefined {
    const entry = this.entries.get(id);
    return entry?.kind === kind ? (entry as Entry<K>) : undefined;
  }

  record(id: string): SyncedRecord | undefined {
    return this.confirmed.get(id);
  }

  nextOrder(): number {
    return ++this.lastOrder;
  }

  apply({ records, outbox, progress }: Update): void {
    const touched = new Set(records?.keys());
    for (const [id, record] of records ?? []) {
      if (record) this.confirmed.set(id, record);
      else this.confirmed.delete(id);
    }
    for (const [id, item] of outbox ?? []) {
      const recordId = (item ?? this.outbox.get(id))?.change.recordId;
      if (recordId) touched.add(recordId);
      if (item) this.outbox.set(id, item);
      else this.outbox.delete(id);
    }
    if (outbox?.size) this.sortOutbox();
    this.progress = progress ?? this.progress;
    this.redraw(touched);
  }

  private sortOutbox(): void {
    const items = [...this.outbox.values()].sort((a, b) => a.order - b.order);
    this.lastOrder = Math.max(this.lastOrder, items.at(-1)?.order ?? 0);
    this.waiting = items.filter((item) => !item.rejection);
    this.problems = items.filter((item): item is Problem => Boolean(item.rejection));
    this.waitingByRecord = new Map();
    for (const item of this.waiting) {
      const { recordId } = item.change;
      this.waitingByRecord.set(recordId, [...(this.waitingByRecord.get(recordId) ?? []), item]);
    }
  }

  private redraw(ids: Set<string>): void {
    const [removed, added]: [Entry[], Entry[]] = [[], []];
    for (const id of ids) {
      const previous = this.entries.get(id);
      const [record, pending] = [this.confirmed.get(id), this.waitingByRecord.get(id)];
      const next = pending ? pendingEntry(record, pending) : record && confirmedEntry(record);
      if (previous) removed.push(previous);
      if (next) {
        added.push(next);
        this.entries.set(id, next);
      } else {
        this.entries.delete(id);
      }
    }
    this.lists.replace(removed, added);
  }
}
