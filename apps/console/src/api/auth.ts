import { accountsApi, type Session, type SignIn } from '@railside/domain/accounts';
import { Refusal } from '@railside/domain/core';
import { useSyncExternalStore } from 'react';
import { request, sessions } from './client.ts';

/** Null when signed out, and undefined until the tab's storage has been read. */
export function useSession(): Session | null | undefined {
  return useSyncExternalStore(sessions.subscribe, sessions.current);
}

export async function signIn(body: SignIn): Promise<void> {
  const session = await request(accountsApi.signIn, { body });
  if (session.user.role === 'admin') return sessions.set(session);
  await signOut(session);
  const message = 'This account is not an operator. Riders and providers use the app.';
  throw new Refusal(403, 'not_an_operator', message);
}

export async function signOut({ refreshToken }: Session): Promise<void> {
  await sessions.set(null);
  // The tab has forgotten the token either way, so being offline does not hold up signing out.
  request(accountsApi.signOut, { body: { refreshToken } }).catch(reportError);
}
