import { randomUUID } from 'node:crypto';
import {
  settleChanges,
  type Change,
  type PullAnswer,
  type StampedRecord,
  type SyncedRecord,
} from '@railside/domain/records';
import type { KeyValueStore } from '../../keyValueStore';
import { Journal } from '../journal';
import { NO_PEERS } from '../peers';
import type { JournalDevices, JournalServer } from '../types';

/** Writes one key at a time, as AsyncStorage does on iOS, and can die between any two. */
export class MemoryStorage implements KeyValueStore {
  writesLeft = Infinity;
  readonly values: Map<string, string>;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  get(key: string): Promise<string | null> {
    return Promise.resolve(this.values.get(key) ?? null);
  }

  entries(prefix: string): Promise<[string, string][]> {
    return Promise.resolve([...this.values].filter(([key]) => key.startsWith(prefix)));
  }

  set(key: string, value: string): Promise<void> {
    return this.setMany([[key, value]]);
  }

  remove(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  setMany(entries: [string, string][]): Promise<void> {
    return this.each(entries, ([key, value]) => this.values.set(key, value));
  }

  removeMany(keys: string[]): Promise<void> {
    return this.each(keys, (key) => this.values.delete(key));
  }

  private async each<T>(items: T[], write: (item: T) => unknown): Promise<void> {
    for (const item of items) {
      if (this.writesLeft-- <= 0) throw new Error('The disk stopped.');
      write(item);
    }
    await Promise.resolve();
  }
}

function synced({ kind, recordId, version, fields, deleted }: StampedRecord): SyncedRecord {
  return structuredClone({ kind, recordId, version, fields, deleted });
}

/** The server's own merge over maps in place of tables. Its pages are tiny, to exercise paging. */
export class MemoryServer implements JournalServer {
  online = true;
  readonly records = new Map<string, StampedRecord>();
  readonly inUse = new Set<string>();
  private readonly applied = new Set<string>();
  private readonly log: string[] = [];

  async push(changes: Change[]): ReturnType<JournalServer['push']> {
    await this.reach();
    const { records, applied, inUse } = this;
    const facts = { records, applied, inUse, foreign: new Set<string>() };
    const { results, written, newlyApplied, refusal } = settleChanges(changes, facts, new Date(0));
    if (refusal) return { refused: { code: refusal.code, message: refusal.message } };
    newlyApplied.forEach((id) => applied.add(id));
    written.forEach((record, id) => records.set(id, record));
    this.log.push(...written.keys());
    return { results, records: this.read(changes.map((change) => change.recordId)) };
  }

  async pull(cursor: string): Promise<PullAnswer> {
    await this.reach();
    const ids = this.log.slice(Number(cursor), Number(cursor) + 3);
    const next = Number(cursor) + ids.length;
    const nextCursor = ids.length > 0 ? String(next) : null;
    return { items: this.read(ids), nextCursor, more: next < this.log.length };
  }

  private read(ids: string[]): SyncedRecord[] {
    return ids.flatMap((id) => this.records.get(id) ?? []).map(synced);
  }

  private reach(): Promise<void> {
    return this.online ? Promise.resolve() : Promise.reject(new Error('No signal.'));
  }
}

export async function openJournal(
  devices: Pick<JournalDevices, 'server'> & Partial<JournalDevices>,
): Promise<Journal> {
  const journal = new Journal({
    storage: new MemoryStorage(),
    peers: NO_PEERS,
    newId: randomUUID,
    now: () => new Date(),
    setTimer: () => () => undefined,
    ...devices,
  });
  await journal.open();
  return journal;
}
