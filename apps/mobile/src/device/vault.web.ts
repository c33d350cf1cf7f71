import type { Vault } from '../lib/sessionStore';

const KEY = 'railside.session';

/** Session storage is per tab, so two tabs can be two people. */
export const vault: Vault = {
  read: async () => sessionStorage.getItem(KEY),
  write: async (value) => sessionStorage.setItem(KEY, value),
  clear: async () => sessionStorage.removeItem(KEY),
};
