import { z } from 'zod';
import type { KeyValueStore } from '../keyValueStore';
import { DEVICE_KINDS } from './devices';

const STORAGE_KEY = 'call/preferences';

const schema = z.object({
  devices: z.partialRecord(z.enum(DEVICE_KINDS), z.string()).default({}),
  follow: z.boolean().default(false),
});
export type Preferences = z.infer<typeof schema>;

/** How a person likes their lessons on this device. */
export interface PreferenceStore {
  value: Preferences;
  change(change: Partial<Preferences>): void;
}

/** Storage that fails costs the preferences, and never the lesson. */
export async function loadPreferences(storage: KeyValueStore): Promise<PreferenceStore> {
  const value = await storage
    .get(STORAGE_KEY)
    .then((text) => schema.parse(JSON.parse(text ?? '{}')))
    .catch(() => schema.parse({}));
  const store: PreferenceStore = {
    value,
    change(change) {
      store.value = { ...store.value, ...change };
      storage.set(STORAGE_KEY, JSON.stringify(store.value)).catch(() => undefined);
    },
  };
  return store;
}
