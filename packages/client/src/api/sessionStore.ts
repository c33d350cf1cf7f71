import { sessionSchema, type Session, type User } from '@railside/domain/accounts';
import { createListeners } from '../state/index.ts';

/** Where the session rests between launches. */
export interface Vault {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface SessionStore {
  /** Undefined until the vault has been read; null when signed out. */
  current: () => Session | null | undefined;
  /** Reads the vault once. A failed read rejects and signs nobody out: the next call tries again. */
  restore: () => Promise<Session | null>;
  set: (session: Session | null) => Promise<void>;
  setUser: (user: User) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

export function createSessionStore(vault: Vault): SessionStore {
  const changes = createListeners();
  let session: Session | null | undefined;

  async function set(next: Session | null): Promise<void> {
    session = next;
    changes.emit();
    await (next ? vault.write(JSON.stringify(next)) : vault.clear());
  }

  return {
    current: () => session,
    async restore() {
      if (session !== undefined) return session;
      const saved = await vault.read();
      session ??= saved === null ? null : (sessionSchema.safeParse(JSON.parse(saved)).data ?? null);
      changes.emit();
      return session;
    },
    set,
    async setUser(user) {
      if (session?.user.id === user.id) await set({ ...session, user });
    },
    subscribe: changes.add,
  };
}
