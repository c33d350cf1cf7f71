import type { Vault } from '@railside/client/api';

/** Each tab has its own, which lasts until the tab is closed. */
export function vaultFor(name: string): Vault {
  const key = `railside.${name}`;
  return {
    read: async () => sessionStorage.getItem(key),
    write: async (value) => sessionStorage.setItem(key, value),
    clear: async () => sessionStorage.removeItem(key),
  };
}
