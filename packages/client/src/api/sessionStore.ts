import { sessionSchema, type Session, type User } from '@railside/domain/accounts';
import { createListeners } from '../state/index.ts';

/** Where the session rests between launches. */
export interface Vault {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  clear: () => Promise<void>;
  /** Only a vault that other tabs write too has this. It calls back when they may have. */
  watch?: (onChange: () => void) => void;
}

export interface SessionStore {
  /** Undefined until the vault has been read; null when signed out. */
  current: () => Session | null | undefined;
  /** Reads the vault once. A failed read rejects and signs nobody out: the next call tries again. */
  restore: () => Promise<Session | null>;
  /** Takes up what another tab has stored. A sleeping tab may not have heard of it. */
  catchUp: () => Promise<void>;
  set: (session: Session | null) => Promise<void>;
  setUser: (user: User) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

function parse(saved: string | null): Session | null {
  return saved === null ? null : (sessionSchema.safeParse(JSON.parse(saved)).data ?? null);
}

export function createSessionStore(vault: Vault): SessionStore {
  const changes = createListeners();
  let session: Session | null | undefined;

  async function set(next: Session | null): Promise<void> {
    session = next;
    changes.emit();
    await (next ? vault.write(JSON.stringify(next)) : vault.clear());
  }

  async function catchUp(): Promise<void> {
    const before = session;
    if (!vault.watch || before === undefined) return;
    const stored = parse(await vault.read());
    if (session !== before || JSON.stringify(stored) === JSON.stringify(before)) return;
    session = stored;
    changes.emit();
  }

  vault.watch?.(() => void catchUp());

  return {
    current: () => session,
    async restore() {
      if (session !== undefined) return session;
      const saved = await vault.read();
      session ??= parse(saved);
      changes.emit();
      return session;
    },
    catchUp,
    set,
    async setUser(user) {
      await catchUp();
      if (session?.user.id === user.id) await set({ ...session, user });
    },
    subscribe: changes.add,
  };
}
