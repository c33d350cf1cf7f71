import type { User } from '@railside/domain/accounts';
import { createContext, use, useMemo } from 'react';
import { signInScope } from '../device/storage/sessionVault';
import { storage } from '../device/storage/storage';
import { withCopiesIn } from '../lib/account/copies';
import { storeOfAccount, type KeyValueStore } from '../lib/keyValueStore';

/** Null on the screens that come before sign-in. */
export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser needs a signed-in user above it.');
  return user;
}

/** What a shared computer keeps off its disk, by account. */
export const copiesInMemory = new Map<string, Map<string, string>>();

/** An account's own storage. Unsent work in it outlives signing out, and is erased with the account. */
export function accountStorage(userId: string): KeyValueStore {
  const disk = storeOfAccount(storage, userId);
  if (!signInScope.isVisit()) return disk;
  const memory = copiesInMemory.get(userId) ?? new Map<string, string>();
  copiesInMemory.set(userId, memory);
  return withCopiesIn(memory, disk);
}

export function useAccountStorage(): KeyValueStore {
  const { id } = useUser();
  return useMemo(() => accountStorage(id), [id]);
}
