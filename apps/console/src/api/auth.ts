import { accountsApi, type Session, type SignIn } from '@railside/domain/accounts';
import { call } from './client.ts';
import { setSession } from './session.ts';

export async function signIn(body: SignIn): Promise<void> {
  const session = await call(accountsApi.signIn, { body });
  if (session.user.role === 'admin') return setSession(session);
  signOut(session);
  throw new Error('This account is not an operator. Riders and providers use the app.');
}

export function signOut({ refreshToken }: Session): void {
  setSession(null);
  // The tab has forgotten the token either way, so being offline does not hold up signing out.
  call(accountsApi.signOut, { body: { refreshToken } }).catch(reportError);
}
