import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { invalidate } from '../../api/queryClient';
import { Button, Notice, PermissionNotice } from '../../components';
import { notifications } from '../../device/notifications';
import { useTranslation } from '../../i18n';

/** Offers to turn notifications on, for as long as they are off. */
export function NotificationPermission(): ReactElement | null {
  const { t } = useTranslation();
  // Never fresh, so that it is read again on the way back from the system's Settings.
  const { data } = useQuery({
    queryKey: ['me', 'notification permission'],
    queryFn: notifications.permission,
    staleTime: 0,
  });
  const reason = t('account.settings.notificationsReason');
  if (data === 'denied') return <PermissionNotice permission="notifications" reason={reason} />;
  if (data !== 'undetermined') return null;
  const ask = (): Promise<void> => notifications.requestPermission().then(() => invalidate('me'));
  return (
    <Notice
      icon="notifications-outline"
      title={t('common.permission.notifications')}
      message={reason}
    >
      <Button small label={t('account.settings.allowNotifications')} onPress={ask} />
    </Notice>
  );
}
