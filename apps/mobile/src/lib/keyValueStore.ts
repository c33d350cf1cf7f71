export interface KeyValueStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  /** Every key that starts with `prefix`, with its value. */
  entries: (prefix: string) => Promise<[string, string][]>;
  setMany: (entries: [string, string][]) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

/** One account's share of a store, so that two people on one phone never see each other's data. */
export function storeOfAccount(store: KeyValueStore, userId: string): KeyValueStore {
  return storeUnder(store, `account/${userId}/`);
}

export function storeUnder(store: KeyValueStore, scope: string): KeyValueStore {
  return {
    get: (key) => store.get(scope + key),
    set: (key, value) => store.set(scope + key, value),
    remove: (key) => store.remove(scope + key),
    entries: async (prefix) =>
      (await store.entries(scope + prefix)).map(([key, value]) => [key.slice(scope.length), value]),
    setMany: (entries) => store.setMany(entries.map(([key, value]) => [scope + key, value])),
    removeMany: (keys) => store.removeMany(keys.map((key) => scope + key)),
  };
}
