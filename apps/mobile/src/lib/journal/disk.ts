import { stamped, type SyncedRecord } from '@railside/domain/records';
import type { KeyValueStore } from '../keyValueStore';
import { NOTHING_PULLED, type PullProgress, type StoredRecord, type Update } from './state';
import type { OutboxItem } from './types';

/** Raise this when the stored shapes change, and keep opening every older fixture. */
export const JOURNAL_FORMAT = 2;

const JOURNAL = 'journal/';
const FORMAT = `${JOURNAL}format`;
const PROGRESS = `${JOURNAL}progress`;
const RECORD = `${JOURNAL}record/`;
const CHANGE = `${JOURNAL}change/`;

/** The keys of what the server has too. The rest of a journal is unsent work. */
export const PULLED_KEYS = [RECORD, PROGRESS];

export class NewerFormatError extends Error {}

/** Format 1 had no epochs, and its cursor cannot show a restore, so everything is pulled again. */
function decodeProgress(stored: Partial<PullProgress> | null): PullProgress {
  return stored?.epoch
    ? (stored as PullProgress)
    : { ...NOTHING_PULLED, caughtUp: stored?.caughtUp ?? false };
}

function decode(entries: (readonly [string, string | null])[]): Update {
  const records = new Map<string, StoredRecord | null>();
  const outbox = new Map<string, OutboxItem | null>();
  let progress: PullProgress | undefined;
  for (const [key, text] of entries) {
    const value = JSON.parse(text ?? 'null') as object | null;
    if (key.startsWith(RECORD))
      records.set(key.slice(RECORD.length), value && stamped(value as SyncedRecord));
    else if (key.startsWith(CHANGE)) outbox.set(key.slice(CHANGE.length), value as OutboxItem);
    else if (key === PROGRESS) progress = decodeProgress(value);
  }
  return { records, outbox, progress };
}

/** Reads the whole journal: one key a record, one an unsent change. A newer app's is left untouched. */
export async function readJournal(storage: KeyValueStore): Promise<Update> {
  const format = await storage.get(FORMAT);
  if (Number(format) > JOURNAL_FORMAT) throw new NewerFormatError();
  if (Number(format) < JOURNAL_FORMAT) await storage.set(FORMAT, String(JOURNAL_FORMAT));
  return decode(await storage.entries(JOURNAL));
}

export async function readProgress(storage: KeyValueStore): Promise<PullProgress> {
  return (await readKeys(storage, [PROGRESS])).progress ?? NOTHING_PULLED;
}

export async function readKeys(storage: KeyValueStore, keys: string[]): Promise<Update> {
  return decode(await Promise.all(keys.map(async (key) => [key, await storage.get(key)] as const)));
}

/**
 * Returns the keys that it touched. AsyncStorage has no transactions on iOS, so the order is what
 * makes a crash safe: a record is replaced only once what the server lacks of it is in the outbox,
 * and a change leaves the outbox, and the cursor moves, only once their records are stored.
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
  collect(CHANGE, update.outbox);
  collect(RECORD, update.records);

  await storage.setMany(stored);
  await storage.removeMany(removed);
  const keys = [...stored.map(([key]) => key), ...removed];
  if (!update.progress) return keys;
  await storage.set(PROGRESS, JSON.stringify(update.progress));
  return [...keys, PROGRESS];
}

/**
 * Erases the records that the server has, and keeps the outbox. After a restore, a record that is
 * yet to be checked may be the only copy, so it stays too. No journal may be exchanging meanwhile.
 */
export async function eraseSynced(storage: KeyValueStore, newEpoch: string): Promise<void> {
  if (Number(await storage.get(FORMAT)) > JOURNAL_FORMAT) return;
  const { records = [], progress } = decode(await storage.entries(JOURNAL));
  const erased = [...records].flatMap(([id, record]) =>
    progress?.restoring && record?.epoch !== progress.epoch ? [] : [RECORD + id],
  );
  // The cursor goes first: it would hide the erased records from the next pull.
  const afresh = { ...NOTHING_PULLED, epoch: newEpoch, restoring: progress?.restoring };
  if (progress) await writeUpdate(storage, { progress: afresh });
  await storage.removeMany(erased);
}
