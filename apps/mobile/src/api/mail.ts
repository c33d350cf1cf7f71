import type { Route } from '@railside/domain/core';
import { mailApi, type MailSettings } from '@railside/domain/mail';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerInfo } from './account';
import { useAction, useRouteQuery, type Action } from './hooks';
import { queryClient } from './queryClient';

export function useMailSettings(): UseQueryResult<MailSettings> {
  return useRouteQuery('me', mailApi.settings);
}

/** Undefined until they are known, and on a server that sends no mail. */
export function useMailSettingsIfAny(): MailSettings | undefined {
  const enabled = useServerInfo().data?.mail === true;
  const { data } = useRouteQuery('me', mailApi.settings, {}, { enabled });
  return enabled ? data : undefined;
}

/** Any of the routes that answer with the new settings. */
export function useMailAction<R extends Route & { response: typeof mailApi.settings.response }>(
  route: R,
): Action<R> {
  return useAction(route, {
    invalidates: ['me'],
    onSuccess: (settings) => queryClient.setQueryData(['me', mailApi.settings.path, {}], settings),
  });
}
