import type { Vault } from '@railside/client/api';

/** Session storage is per tab, so two tabs can be two people. */
export function vaultFor(name: string): Vault {
  const key = `railside.${name}`;
  return {
    read: async () => sessionStorage.getItem(key),
    write: async (value) => sessionStorage.setItem(key, value),
    clear: async () => sessionStorage.removeItem(key),
  };
}

export const vault = vaultFor('session');
