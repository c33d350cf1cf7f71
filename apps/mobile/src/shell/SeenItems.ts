import { mailApi } from '@railside/domain/mail';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { request } from '../api/client';
import { useMailSettingsIfAny } from '../api/mail';
import { useUnreadCount } from '../api/notifications';
import { navigationRef } from './Navigation';

function reportOpenItem(): void {
  const params = (navigationRef.getCurrentRoute()?.params ?? {}) as Partial<Record<string, string>>;
  const itemId = params.lessonId ?? params.critiqueId ?? params.seriesId ?? params.proposalId;
  if (!itemId || AppState.currentState !== 'active') return;
  // If this is lost, the only cost is a mail.
  request(mailApi.seen, { body: { itemId } }).catch(() => undefined);
}

/** Tells the server which item is on screen, so that it does not mail the news of it too. */
export function SeenItems(): null {
  const settings = useMailSettingsIfAny();
  const getsMail = !!settings?.confirmed && settings.topics.length > 0;
  const unread = useUnreadCount();
  useEffect(() => {
    if (!getsMail || unread === 0) return undefined;
    reportOpenItem();
    return navigationRef.addListener('state', reportOpenItem);
  }, [getsMail, unread]);
  return null;
}
