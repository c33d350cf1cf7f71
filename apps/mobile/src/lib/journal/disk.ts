import type { SyncedRecord } from '@railside/domain/records';
import type { KeyValueStore } from '../keyValueStore';
import type { PullProgress, Update } from './state';
import type { OutboxItem } from './types';

/** Raise this when the stored shapes change, and keep opening every older fixture. */
export const JOURNAL_FORMAT = 1;

const JOURNAL = 'journal/';
const FORMAT = `${JOURNAL}format`;
const PROGRESS = `${JOURNAL}progress`;
const RECORD = `${JOURNAL}record/`;
const CHANGE = `${JOURNAL}change/`;

export class NewerFormatError extends Error {}

function decode(entries: (readonly [string, string | null])[]): Update {
  const records = new Map<string, SyncedRecord | null>();
  const outbox = new Map<string, OutboxItem | null>();
  let progress: PullProgress | undefined;
  for (const [key, text] of entries) {
    const value: unknown = JSON.parse(text ?? 'null');
    if (key.startsWith(RECORD)) records.set(key.slice(RECORD.length), value as SyncedRecord);
    else if (key.startsWith(CHANGE)) outbox.set(key.slice(CHANGE.length), value as OutboxItem);
    else if (key === PROGRESS) progress = value as PullProgress;
  }
  return { records, outbox, progress };
}

/** Reads the whole journal: one key a record, one an unsent change. A newer app's is left untouched. */
export async function readJournal(storage: KeyValueStore): Promise<Update> {
  const format = await storage.get(FORMAT);
  if (Number(format) > JOURNAL_FORMAT) throw new NewerFormatError();
  if (!format) await storage.set(FORMAT, String(JOURNAL_FORMAT));
  return decode(await storage.entries(JOURNAL));
}

export async function readKeys(storage: KeyValueStore, keys: string[]): Promise<Update> {
  return decode(await Promise.all(keys.map(async (key) => [key, await storage.get(key)] as const)));
}

/**
 * Returns the keys that it touched. AsyncStorage has no transactions on iOS, so the order is what
 * makes a crash safe: a change leaves the outbox, and the cursor moves, only once the records that
 * they stand for are stored.
 */
export async function writeUpdate(storage: KeyValueStore, update: Update): Promise<string[]> {
  const stored: [string, string][] = [];
  const removed: string[] = [];
  const collect = (folder: string, values?: Map<string, object | null>): void => {
    for (const [id, value] of values ?? []) {
      if (value) stored.push([folder + id, JSON.stringify(value)]);
      else removed.push(folder + id);
    }
  };
  collect(RECORD, update.records);
  collect(CHANGE, update.outbox);

  await storage.setMany(stored);
  await storage.removeMany(removed);
  const keys = [...stored.map(([key]) => key), ...removed];
  if (!update.progress) return keys;
  await storage.set(PROGRESS, JSON.stringify(update.progress));
  return [...keys, PROGRESS];
}
