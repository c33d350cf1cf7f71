import { accountsApi, type User } from '@railside/domain/accounts';
import type { Language } from '@railside/domain/core';
import { useQuery } from '@tanstack/react-query';
import { request, sessions } from '../../api/client';
import { currentLanguage, useTranslation } from '../../i18n';
import { deviceTimeZone } from '../../i18n/format';
import type { KeyValueStore } from '../../lib/keyValueStore';
import { useAccountStorage } from '../../context/session';

const LAST_SHOWN = 'language-shown';

/** Only a change of language on this device moves the account's: signing in on another does not. */
async function reportLanguage(store: KeyValueStore, language: Language): Promise<Language> {
  const last = await store.get(LAST_SHOWN);
  if (last && last !== language) {
    await sessions.setUser(await request(accountsApi.changeProfile, { body: { language } }));
  }
  await store.set(LAST_SHOWN, language);
  return language;
}

/**
 * Tells the server the language and time zone to word notifications in. The writes are queries so
 * that they are tried again on reconnecting and on returning to the app.
 */
export function useNotificationLocale(user: User | undefined): void {
  useTranslation();
  const store = useAccountStorage();
  const [language, timezone] = [currentLanguage(), deviceTimeZone()];
  useQuery({
    queryKey: ['device language', language],
    queryFn: () => reportLanguage(store, language),
    staleTime: 'static',
    gcTime: 0,
  });
  useQuery({
    queryKey: ['device time zone', timezone],
    queryFn: () => request(accountsApi.changeProfile, { body: { timezone } }),
    enabled: !!user && user.timezone !== timezone,
    staleTime: 'static',
    gcTime: 0,
  });
}
