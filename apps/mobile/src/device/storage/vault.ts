import type { Vault } from '@railside/client/api';
import * as SecureStore from 'expo-secure-store';

// Uploads finish while the phone is locked, when the default keychain class cannot be read.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function vaultFor(key: string): Vault {
  return {
    read: () => SecureStore.getItemAsync(key, options),
    write: (value) => SecureStore.setItemAsync(key, value, options),
    clear: () => SecureStore.deleteItemAsync(key, options),
  };
}
