import { PULLED_KEYS } from '../journal/disk';
import type { KeyValueStore } from '../keyValueStore';
import { SEEN } from '../threads/kept';

/** The key in an account's storage. It never changes, so no release leaves its answers behind. */
export const REMEMBERED_QUERIES = 'queries/1';

const COPIES = [...PULLED_KEYS, SEEN, REMEMBERED_QUERIES];

const isCopy = (key: string): boolean => COPIES.some((prefix) => key.startsWith(prefix));

/**
 * An account's storage on a shared computer. Copies of what the server has go with the page, and
 * only unsent work reaches the disk.
 */
export function withCopiesIn(memory: Map<string, string>, disk: KeyValueStore): KeyValueStore {
  async function setMany(entries: [string, string][]): Promise<void> {
    await disk.setMany(entries.filter(([key]) => !isCopy(key)));
    for (const [key, value] of entries) if (isCopy(key)) memory.set(key, value);
  }

  async function removeMany(keys: string[]): Promise<void> {
    await disk.removeMany(keys.filter((key) => !isCopy(key)));
    for (const key of keys) memory.delete(key);
  }

  return {
    get: async (key) => (isCopy(key) ? (memory.get(key) ?? null) : disk.get(key)),
    set: (key, value) => setMany([[key, value]]),
    remove: (key) => removeMany([key]),
    entries: async (prefix) => [
      ...(await disk.entries(prefix)).filter(([key]) => !isCopy(key)),
      ...[...memory].filter(([key]) => key.startsWith(prefix)),
    ],
    setMany,
    removeMany,
  };
}
