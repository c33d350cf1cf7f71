import * as SecureStore from 'expo-secure-store';
import type { Vault } from '../lib/sessionStore';

const KEY = 'session';

// Uploads finish while the phone is locked, when the default keychain class cannot be read.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (value) => SecureStore.setItemAsync(KEY, value, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
