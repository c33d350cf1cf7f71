import { accountsApi } from '@railside/domain/accounts';
import { notificationsApi } from '@railside/domain/notifications';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { request, sessions } from '../api/client';
import { useRouteQuery } from '../api/hooks';
import { notifications } from '../device/notifications';
import { currentLanguage, useTranslation } from '../i18n';
import { deviceTimeZone } from '../i18n/format';

async function registerDevice(): Promise<boolean> {
  const body = await notifications.pushToken();
  if (body) await request(notificationsApi.registerDevice, { body });
  return !!body;
}

/**
 * Keeps the device and the server in step about the account. The two writes are queries so that
 * they are tried again on reconnecting and on returning to the app.
 */
export function useAccountUpkeep(): void {
  useTranslation();
  const { data: user } = useRouteQuery('me', accountsApi.me);
  useEffect(() => {
    if (user) void sessions.setUser(user);
  }, [user]);

  // The server words notifications in this language and zone.
  const body = { language: currentLanguage(), timezone: deviceTimeZone() };
  useQuery({
    queryKey: ['device locale', body],
    queryFn: () => request(accountsApi.changeProfile, { body }),
    enabled: !!user && (user.language !== body.language || user.timezone !== body.timezone),
    staleTime: 'static',
    gcTime: 0,
  });

  useQuery({
    queryKey: ['me', 'push token'],
    queryFn: registerDevice,
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });

  // The next person to sign in must not get this account's reminders.
  useEffect(
    () => () => {
      if (sessions.current() === null) void notifications.clear();
    },
    [],
  );
}
