import { randomUUID } from 'node:crypto';
import { ApiError } from '@railside/client/api';
import {
  applyChanges,
  JOURNAL_RESTORED,
  pushSchema,
  syncedRecordSchema,
  withFields,
  type AnyFields,
  type PullAnswer,
  type Push,
  type StampedRecord,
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

interface Database {
  records: Map<string, StampedRecord>;
  applied: Set<string>;
  /** The id of each record written, in order. */
  log: string[];
  marks: string[];
}

/** The server's own merge over maps in place of tables. Its pages are tiny, to exercise paging. */
export class MemoryServer implements JournalServer {
  online = true;
  now = (): Date => new Date();
  readonly inUse = new Set<string>();
  private database: Database = { records: new Map(), applied: new Set(), log: [], marks: [] };

  get records(): Map<string, StampedRecord> {
    return this.database.records;
  }

  /** Returns a function that restores the backup. */
  backUp(): () => void {
    const backup = structuredClone(this.database);
    return () => (this.database = structuredClone(backup));
  }

  /** As the real server does with marks that were replaced long ago. */
  forgetEarlierMarks(): void {
    this.database.marks.splice(0, this.database.marks.length - 1);
  }

  /** A write of the server's own, such as a video's arrival. */
  write(recordId: string, fields: AnyFields): void {
    const record = this.records.get(recordId) as StampedRecord;
    this.save([withFields(record, fields, { id: randomUUID(), madeAt: this.now().getTime() })]);
  }

  async push(push: Push): ReturnType<JournalServer['push']> {
    await Promise.resolve();
    this.admit(push.mark);
    const { records, applied, marks } = this.database;
    const facts = { records, applied, inUse: this.inUse, foreign: new Set<string>() };
    const sent = pushSchema.parse(JSON.parse(JSON.stringify(push)));
    const { results, written, newlyApplied, refusal } = applyChanges(sent, facts, this.now());
    if (refusal) return { refused: { code: refusal.code, message: refusal.message } };
    newlyApplied.forEach((id) => applied.add(id));
    this.save([...written.values()]);
    const named = this.read(push.changes.map((change) => change.recordId));
    return { results, records: named, mark: marks.at(-1) };
  }

  async pull({ cursor, mark }: Parameters<JournalServer['pull']>[0]): Promise<PullAnswer> {
    await Promise.resolve();
    this.admit(mark);
    const { log, marks } = this.database;
    const ids = log.slice(Number(cursor), Number(cursor) + 3);
    const next = Number(cursor) + ids.length;
    const nextCursor = ids.length > 0 ? String(next) : null;
    return { items: this.read(ids), nextCursor, more: next < log.length, mark: marks.at(-1) };
  }

  private save(written: StampedRecord[]): void {
    const { records, log, marks } = this.database;
    for (const record of written) {
      records.set(record.recordId, JSON.parse(JSON.stringify(record)) as StampedRecord);
      log.push(record.recordId);
      marks.push(randomUUID());
    }
  }

  private read(ids: string[]): PullAnswer['items'] {
    const found = [...new Set(ids)].flatMap((id) => this.records.get(id) ?? []);
    return found.map((record) => syncedRecordSchema.parse(record));
  }

  private admit(mark: string | undefined): void {
    if (!this.online) throw new Error('No signal.');
    if (mark && !this.database.marks.includes(mark)) {
      throw new ApiError(409, JOURNAL_RESTORED, 'The server was restored.');
    }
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
