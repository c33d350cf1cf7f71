import { createStore, del, delMany, get, promisifyRequest, set, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../../lib/keyValueStore';

const store = createStore('railside', 'values');

export const storage: KeyValueStore = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: (key) => del(key, store),
  entries: (prefix) =>
    store('readonly', async (table) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, values] = await Promise.all([
        promisifyRequest(table.getAllKeys(range)),
        promisifyRequest(table.getAll(range)),
      ]);
      return keys.map((key, index): [string, string] => [String(key), String(values[index])]);
    }),
  setMany: (entries) => setMany(entries, store),
  removeMany: (keys) => delMany(keys, store),
};
