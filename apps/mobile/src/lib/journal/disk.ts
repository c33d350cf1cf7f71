import type { SyncedRecord } from '@railside/domain/records';
import type { PullProgress, Update } from './state.ts';
import type { JournalStorage, OutboxItem } from './types.ts';

/** Raise this when the stored shapes change, and keep opening every older fixture. */
export const JOURNAL_FORMAT = 1;

const FORMAT = 'format';
const PROGRESS = 'progress';
const RECORD = 'record/';
const CHANGE = 'change/';

export class NewerFormatError extends Error {}

export function journalPrefix(accountId: string): string {
  return `journal/${accountId}/`;
}

/** One account's journal in storage: one key a record, and one key an unsent change. */
export class JournalDisk {
  private readonly storage: JournalStorage;
  private readonly prefix: string;

  constructor(storage: JournalStorage, accountId: string) {
    this.storage = storage;
    this.prefix = journalPrefix(accountId);
  }

  /** Reads everything. A newer app's journal is refused untouched. */
  async open(): Promise<Update> {
    const [format] = await this.storage.getMany([this.prefix + FORMAT]);
    if (Number(format) > JOURNAL_FORMAT) throw new NewerFormatError();
    if (!format) await this.storage.setMany([[this.prefix + FORMAT, String(JOURNAL_FORMAT)]]);
    return this.read(await this.storage.keys(this.prefix));
  }

  async read(keys: string[]): Promise<Update> {
    const values = await this.storage.getMany(keys);
    const records = new Map<string, SyncedRecord | null>();
    const outbox = new Map<string, OutboxItem | null>();
    let progress: PullProgress | undefined;
    keys.forEach((key, index) => {
      const name = key.slice(this.prefix.length);
      const value: unknown = JSON.parse(values[index] ?? 'null');
      if (name.startsWith(RECORD)) records.set(name.slice(RECORD.length), value as SyncedRecord);
      else if (name.startsWith(CHANGE)) outbox.set(name.slice(CHANGE.length), value as OutboxItem);
      else if (name === PROGRESS) progress = value as PullProgress;
    });
    return { records, outbox, progress };
  }

  /**
   * Returns the keys that it touched. AsyncStorage has no transactions on iOS, so the order is what
   * makes a crash safe: a change leaves the outbox, and the cursor moves, only once the records
   * that they stand for are stored.
   */
  async write({ records, outbox, progress }: Update): Promise<string[]> {
    const stored: [string, string][] = [];
    const removed: string[] = [];
    const collect = (folder: string, values?: Map<string, object | null>): void => {
      for (const [id, value] of values ?? []) {
        if (value) stored.push([this.prefix + folder + id, JSON.stringify(value)]);
        else removed.push(this.prefix + folder + id);
      }
    };
    collect(RECORD, records);
    collect(CHANGE, outbox);

    if (stored.length > 0) await this.storage.setMany(stored);
    if (removed.length > 0) await this.storage.removeMany(removed);
    const keys = [...stored.map(([key]) => key), ...removed];
    if (!progress) return keys;
    await this.storage.setMany([[this.prefix + PROGRESS, JSON.stringify(progress)]]);
    return [...keys, this.prefix + PROGRESS];
  }
}
