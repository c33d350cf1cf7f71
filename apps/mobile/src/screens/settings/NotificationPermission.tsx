import type { ReactElement } from 'react';
import {
  askForPunctualReminders,
  askToNotify,
  useNotificationPermission,
  usePunctualReminders,
} from '../../api/notifications';
import { Button, Notice, PermissionNotice } from '../../components';
import { useTranslation } from '../../i18n';

function PunctualReminders(): ReactElement | null {
  const { t } = useTranslation();
  if (usePunctualReminders() !== false) return null;
  return (
    <Notice
      icon="alarm-outline"
      title={t('account.settings.punctual.title')}
      message={t('account.settings.punctual.reason')}
    >
      <Button
        small
        label={t('account.settings.punctual.allow')}
        onPress={askForPunctualReminders}
      />
    </Notice>
  );
}

/** Offers to turn notifications on while they are off, and then to have reminders come on time. */
export function NotificationPermission(): ReactElement | null {
  const { t } = useTranslation();
  const data = useNotificationPermission();
  const reason = t('account.settings.notificationsReason');
  if (data === 'denied') return <PermissionNotice permission="notifications" reason={reason} />;
  if (data === 'granted') return <PunctualReminders />;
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
