import {
  currentEdits,
  keptKey,
  type Change,
  type RecordKind,
  type StampedRecord,
} from '@railside/domain/records';
import { SortedLists } from './lists';
import type { Entry, OutboxItem, Problem } from './types';

const SYNCED: readonly string[] = [];

/** A step from one stored state to the next, by id. Null removes. */
export interface Update {
  records?: Map<string, StoredRecord | null>;
  outbox?: Map<string, OutboxItem | null>;
  progress?: PullProgress;
}

/** A deleted record is stored too, so that a restored server can be told of its deletion. */
export interface StoredRecord extends StampedRecord {
  /** The `PullProgress.epoch` in which the server confirmed it. */
  epoch?: string;
}

export interface PullProgress {
  /** Names one pull from the journal's start. A record of an earlier epoch is yet to be checked. */
  epoch: string;
  cursor: string;
  /** The server's latest mark. It vouches for every stored record of this epoch. */
  mark?: string;
  caughtUp: boolean;
  restoring?: boolean;
}

export const NOTHING_PULLED: PullProgress = { epoch: 'first', cursor: '', caughtUp: false };

export function sameProgress(a: PullProgress, b: PullProgress): boolean {
  const names = ['epoch', 'cursor', 'mark', 'caughtUp', 'restoring'] as const;
  return names.every((name) => a[name] === b[name]);
}

function confirmedEntry(record: StampedRecord | undefined): Entry | undefined {
  if (!record || record.deleted) return undefined;
  const { fields, recordId: id, kind, version } = record;
  const seen = currentEdits(record);
  const own = { id, kind, version, seen: seen.length > 0 ? seen : undefined, unsynced: SYNCED };
  return Object.assign(own, fields) as Entry;
}

/** The edits that the rider had seen at every one of these changes. */
function seenThroughout(pending: OutboxItem[]): string[] | undefined {
  return pending
    .map(({ change }) => change.seen)
    .reduce((common, seen) => seen && common?.filter((id) => seen.includes(id)));
}

function pendingEntry(record: StampedRecord | undefined, pending: OutboxItem[]): Entry | undefined {
  let entry = confirmedEntry(record);
  // Unsent changes can hide newer text from the server, so the rider has seen only what they saw.
  const version = pending.reduce(
    (oldest, { change }) => Math.min(oldest, change.baseVersion ?? 0),
    Infinity,
  );
  const seen = seenThroughout(pending);
  // An earlier change that lost a clash no longer shows in its field, so no edit now replaces it.
  const lost = new Set(entry?.keptText?.map(({ editId }) => editId));
  const standing = ({ after = [], id }: Change) => [...after.filter((each) => !lost.has(each)), id];
  const unsynced = [...new Set(pending.flatMap(({ change }) => standing(change)))];
  for (const { change, before } of pending) {
    if (change.deleted) return undefined;
    // An edit alone is not a record: its subject was deleted elsewhere, or never accepted.
    if (!entry && before) continue;
    const { kind, recordId: id, fields, dismissed } = change;
    entry = { ...entry, ...fields, id, kind, version, seen, unsynced } as Entry;
    if (dismissed) entry.keptText = entry.keptText?.filter((k) => !dismissed.includes(keptKey(k)));
  }
  return entry;
}

/** The journal in memory: what the server confirmed, what waits to go, and the two combined. */
export class JournalState {
  progress = NOTHING_PULLED;
  /** Oldest first. */
  waiting: readonly OutboxItem[] = [];
  problems: readonly Problem[] = [];
  /** The entries that keep a value from another phone's edit. */
  clashes: readonly Entry[] = [];
  readonly lists = new SortedLists();

  private readonly confirmed = new Map<string, StoredRecord>();
  private readonly outbox = new Map<string, OutboxItem>();
  private readonly entries = new Map<string, Entry>();
  private waitingByRecord = new Map<string, OutboxItem[]>();
  private lastOrder = 0;

  entry<K extends RecordKind>(kind: K, id: string): Entry<K> | undefined {
    const entry = this.entries.get(id);
    return entry?.kind === kind ? (entry as Entry<K>) : undefined;
  }

  record(id: string): StoredRecord | undefined {
    return this.confirmed.get(id);
  }

  /** Whether the record is stored, but from before the server was restored or the app upgraded. */
  isUnchecked(id: string): boolean {
    const record = this.confirmed.get(id);
    return !!record && record.epoch !== this.progress.epoch;
  }

  unchecked(): StoredRecord[] {
    return [...this.confirmed.values()].filter(({ epoch }) => epoch !== this.progress.epoch);
  }

  /** Takes all that storage holds in place of what is in memory. */
  replace({ records = new Map(), outbox = new Map(), progress = NOTHING_PULLED }: Update): void {
    for (const id of this.confirmed.keys()) if (!records.has(id)) records.set(id, null);
    for (const id of this.outbox.keys()) if (!outbox.has(id)) outbox.set(id, null);
    this.apply({ records, outbox, progress });
  }

  nextOrder(): number {
    return ++this.lastOrder;
  }

  apply({ records, outbox, progress }: Update): void {
    const touched = new Set(records?.keys());
    records?.forEach((record, id) => {
      if (record) this.confirmed.set(id, record);
      else this.confirmed.delete(id);
    });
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
      const next = pending ? pendingEntry(record, pending) : confirmedEntry(record);
      if (previous) removed.push(previous);
      if (next) {
        added.push(next);
        this.entries.set(id, next);
      } else {
        this.entries.delete(id);
      }
    }
    this.lists.replace(removed, added);
    this.clashes = [...this.clashes.filter(({ id }) => !ids.has(id)), ...added]
      .filter(({ keptText }) => keptText?.length)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  }
}
