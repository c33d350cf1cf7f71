interface Options {
  keychainAccessible?: number;
}

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** As on iOS: an item keeps the class of its first write, and by default is unreadable while locked. */
export const keychain = { locked: false, items: new Map<string, { value: string } & Options>() };

export async function getItemAsync(key: string): Promise<string | null> {
  const item = keychain.items.get(key);
  if (item && keychain.locked && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw new Error('User interaction is not allowed.');
  }
  return item?.value ?? null;
}

export async function setItemAsync(key: string, value: string, options?: Options): Promise<void> {
  keychain.items.set(key, { ...(keychain.items.get(key) ?? options), value });
}

export async function deleteItemAsync(key: string): Promise<void> {
  keychain.items.delete(key);
}
