import type { User } from '@railside/domain/accounts';
import { createContext, use, useMemo } from 'react';
import { storage } from '../device/storage/storage';
import { storeOfAccount, type KeyValueStore } from '../lib/keyValueStore';

/** Null on the screens that come before sign-in. */
export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser needs a signed-in user above it.');
  return user;
}

/** An account's own storage. Unsent work in it outlives signing out, and is erased with the account. */
export function accountStorage(userId: string): KeyValueStore {
  return storeOfAccount(storage, userId);
}

export function useAccountStorage(): KeyValueStore {
  const { id } = useUser();
  return useMemo(() => accountStorage(id), [id]);
}
