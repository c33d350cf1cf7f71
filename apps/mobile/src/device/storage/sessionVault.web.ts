// A session is in local storage, where every tab finds it, unless a tab has its own in session
// storage. A tab has its own on a shared computer, in the demo, and if release 0.1.0 signed it in.
import type { Vault } from '@railside/client/api';
import { SECOND } from '@railside/domain/core';
import type { SignInScope } from './sessionVault';

const SESSION = 'railside.session';
const SHARED_COMPUTER = 'railside.sharedComputer';
/** Set for a sign-in on a shared computer: when its page was left, or 0 while it is open. */
const VISIT = 'railside.visit';
const CLOCK_SLACK = SECOND;

const isVisit = (): boolean => sessionStorage.getItem(VISIT) !== null;
const isShared = (): boolean => localStorage.getItem(SHARED_COMPUTER) !== null;

/**
 * A browser gives session storage back to a closed tab that is reopened, perhaps by the next person.
 * So a visit outlasts only a load that began before its last page was left, as a reload does.
 */
function reviewVisit(loadBeganAt: number): void {
  if (!isVisit()) return;
  const leftAt = Number(sessionStorage.getItem(VISIT));
  if (loadBeganAt > leftAt + CLOCK_SLACK) sessionStorage.removeItem(SESSION);
  sessionStorage.setItem(VISIT, '0');
}

reviewVisit(Date.now() - performance.now());
addEventListener('pageshow', ({ persisted }) => persisted && reviewVisit(Date.now()));
addEventListener('pagehide', () => isVisit() && sessionStorage.setItem(VISIT, String(Date.now())));

let home = sessionStorage.getItem(SESSION) ? sessionStorage : localStorage;

export const sessionVault: Vault = {
  read: async () => home.getItem(SESSION),
  write: async (value) => home.setItem(SESSION, value),
  clear: async () => home.removeItem(SESSION),
  watch(onChange) {
    addEventListener('storage', onChange);
    addEventListener('pageshow', onChange);
  },
};

export const signInScope: SignInScope = {
  sharedComputer: {
    get: isShared,
    set(shared) {
      if (shared) localStorage.setItem(SHARED_COMPUTER, 'yes');
      else localStorage.removeItem(SHARED_COMPUTER);
    },
  },
  isVisit: () => home === sessionStorage && isVisit(),
  spansTabs: () => home === localStorage,
  begin({ tabOnly }) {
    const besideAnother = home === sessionStorage && localStorage.getItem(SESSION) !== null;
    home = tabOnly || besideAnother || isShared() ? sessionStorage : localStorage;
    sessionStorage.removeItem(SESSION);
    if (isShared()) sessionStorage.setItem(VISIT, '0');
    else sessionStorage.removeItem(VISIT);
  },
  standApart() {
    home = sessionStorage;
  },
};
