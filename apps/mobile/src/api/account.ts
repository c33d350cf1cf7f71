import { accountsApi, type Session } from '@railside/domain/accounts';
import { SECOND, type Route } from '@railside/domain/core';
import { statusApi, type ServerInfo } from '@railside/domain/status';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { network } from '../device/network';
import { serverAddress } from '../device/serverAddress';
import { vaultFor } from '../device/vault';
import { createSignOuts } from '../lib/signOuts';
import { http, sessions } from './client';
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

const signOuts = createSignOuts(vaultFor('signOuts'), ({ origin, refreshToken }) =>
  http.post(origin + accountsApi.signOut.path, { refreshToken }, { timeout: 10 * SECOND }),
);

export async function signOut(): Promise<void> {
  const refreshToken = sessions.current()?.refreshToken;
  await sessions.set(null);
  if (refreshToken) await signOuts.keep({ origin: serverAddress.get(), refreshToken });
  await signOuts.deliver();
}

/** Ends the sessions that were signed out with no signal: at launch, and when the network changes. */
export function useLateSignOuts(): void {
  useEffect(() => {
    const deliver = (): void => void signOuts.deliver().catch(console.warn);
    deliver();
    return network.subscribe(deliver);
  }, []);
}
