import { accountsApi, type Session } from '@railside/domain/accounts';
import { SECOND, type Route } from '@railside/domain/core';
import { statusApi, type ServerInfo } from '@railside/domain/status';
import type { UseQueryResult } from '@tanstack/react-query';
import { serverAddress } from '../device/serverAddress';
import { http, request, sessions } from './client';
import { useAction, useRouteQuery, type Action } from './hooks';
import { queryClient } from './queryClient';

export function useServerInfo(): UseQueryResult<ServerInfo> {
  return useRouteQuery('me', statusApi.info, {}, { enabled: serverAddress.get() !== '' });
}

/** Points the app at a server, once a Railside server has answered there. */
export async function connectTo(address: string): Promise<void> {
  const origin = address.replace(/\/+$/, '');
  const { data } = await http.get<unknown>(origin + statusApi.info.path, { timeout: 10 * SECOND });
  statusApi.info.response.parse(data);
  await serverAddress.set(origin);
  await queryClient.resetQueries();
}

/** Any of the routes that answer with a session. */
export function useSignInBy<R extends Route & { response: typeof accountsApi.signIn.response }>(
  route: R,
): Action<R> {
  return useAction(route, { onSuccess: (session) => sessions.set(session as Session) });
}

export function useChooseRole(): Action<typeof accountsApi.chooseRole> {
  return useAction(accountsApi.chooseRole, { onSuccess: sessions.setUser });
}

export function useChangeProfile(): Action<typeof accountsApi.changeProfile> {
  return useAction(accountsApi.changeProfile, { onSuccess: sessions.setUser });
}

export async function signOut(): Promise<void> {
  const session = sessions.current();
  await sessions.set(null);
  if (!session) return;
  // With no signal the server is not told, and ends the session itself once it has sat idle.
  await request(accountsApi.signOut, { body: { refreshToken: session.refreshToken } }).catch(
    () => undefined,
  );
}
