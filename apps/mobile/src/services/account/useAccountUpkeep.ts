import { accountsApi } from '@railside/domain/accounts';
import { notificationsApi } from '@railside/domain/notifications';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { request, sessions } from '../../api/client';
import { useRouteQuery } from '../../api/hooks';
import { useUser } from '../../context/session';
import { signInScope } from '../../device/storage/sessionVault';
import { notifications } from '../../device/system/notifications';
import { useNotificationLocale } from './useNotificationLocale';

async function registerDevice(): Promise<boolean> {
  const body = await notifications.pushToken();
  if (body) await request(notificationsApi.registerDevice, { body });
  return !!body;
}

/** Keeps the device and the server in step about the account. */
export function useAccountUpkeep(): void {
  const { id } = useUser();
  const { data: user } = useRouteQuery('me', accountsApi.me);
  useEffect(() => {
    if (user) void sessions.setUser(user);
  }, [user]);

  useNotificationLocale(user);

  // A query, so that it is tried again on reconnecting and on returning to the app.
  useQuery({
    queryKey: ['me', 'push token'],
    queryFn: registerDevice,
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });

  useQuery({
    queryKey: ['me', 'shared computer'],
    queryFn: () => request(accountsApi.shortenSession).then(() => true),
    enabled: signInScope.isVisit(),
  });

  // The next person to sign in must not get this account's reminders.
  useEffect(
    () => () => {
      if (sessions.current()?.user.id !== id) void notifications.clear();
    },
    [id],
  );
}
