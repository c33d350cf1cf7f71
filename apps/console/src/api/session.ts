import { sessionSchema, type Session } from '@railside/domain/accounts';
import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'railside.console.session';
const listeners = new Set<() => void>();

// Kept per tab, so that closing the tab signs the operator out of a shared computer.
let current =
  sessionSchema.safeParse(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null')).data ?? null;

export function currentSession(): Session | null {
  return current;
}

export function setSession(session: Session | null): void {
  current = session;
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  listeners.forEach((listener) => listener());
}

export function watchSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSession(): Session | null {
  return useSyncExternalStore(watchSession, currentSession);
}
