import type { Vault } from '@railside/client/api';
import { vaultFor } from './vault';

/** How far a sign-in reaches: the whole device, or one tab of a browser. */
export interface SignInScope {
  /** Null on a phone, which is not asked. The answer stays for whoever signs in next. */
  sharedComputer: { get: () => boolean; set: (shared: boolean) => void } | null;
  /** Whether this tab last signed in on a shared computer. */
  isVisit: () => boolean;
  spansTabs: () => boolean;
  /** Call just before a new session is stored. */
  begin: (options: { tabOnly: boolean }) => void;
  /** This tab stops following the other tabs' session, and leaves it as it is. */
  standApart: () => void;
}

export const sessionVault: Vault = vaultFor('session');

export const signInScope: SignInScope = {
  sharedComputer: null,
  isVisit: () => false,
  spansTabs: () => false,
  begin: () => undefined,
  standApart: () => undefined,
};
