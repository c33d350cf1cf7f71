import type { ReactElement } from 'react';
import { askToNotify, useNotificationPermission } from '../../api/notifications';
import { Button, Notice, PermissionNotice } from '../../components';
import { useTranslation } from '../../i18n';

/** Offers to turn notifications on, for as long as they are off. */
export function NotificationPermission(): ReactElement | null {
  const { t } = useTranslation();
  const data = useNotificationPermission();
  const reason = t('account.settings.notificationsReason');
  if (data === 'denied') return <PermissionNotice permission="notifications" reason={reason} />;
  if (data !== 'undetermined') return null;
  return (
    <Notice
      icon="notifications-outline"
      title={t('common.permission.notifications')}
      message={reason}
    >
      <Button small label={t('account.settings.allowNotifications')} onPress={askToNotify} />
    </Notice>
  );
}
