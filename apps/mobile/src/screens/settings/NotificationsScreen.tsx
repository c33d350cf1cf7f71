import type { AppNotification, NotificationTarget } from '@railside/domain/notifications';
import type { ReactElement } from 'react';
import { useMarkRead, useNotifications, useUnreadCount } from '../../api/notifications';
import {
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Pill,
  Row,
  Screen,
  Text,
  toast,
  type IconName,
} from '../../components';
import { useTranslation } from '../../i18n';
import { formatDayTime } from '../../i18n/format';
import { openTarget } from '../../navigation/openTarget';
import type { ScreenProps } from '../../navigation/routes';
import { NotificationPermission } from './NotificationPermission';

const ICONS: Record<NotificationTarget['kind'], IconName> = {
  ride: 'cloud-done-outline',
  horse: 'horse',
  critique: 'videocam-outline',
  lesson: 'headset-outline',
  series: 'repeat-outline',
  proposal: 'calendar-outline',
  reported_review: 'flag-outline',
  reported_profile: 'flag-outline',
  reported_message: 'flag-outline',
  thread: 'chatbubble-outline',
  provider_status: 'shield-checkmark-outline',
  wallet: 'wallet-outline',
  earnings: 'cash-outline',
  reviews: 'star-outline',
};

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const query = useNotifications();
  const unread = useUnreadCount();
  const markRead = useMarkRead();

  function open({ id, read, target }: AppNotification): void {
    if (!read) markRead.mutate({ body: { id } });
    openTarget(navigation, target);
  }

  const markAll = unread > 0 && (
    <IconButton
      icon="checkmark-done-outline"
      label={t('account.notifications.markAllRead')}
      onPress={() => markRead.mutate({ body: {} }, { onError: toast.error })}
    />
  );
  return (
    <Screen title={t('common.notifications')} actions={markAll} scroll={false}>
      <PagedList
        ruled
        query={query}
        keyOf={({ id }) => id}
        header={<NotificationPermission />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('account.notifications.empty')}
            message={t('account.notifications.emptyHint')}
          />
        }
        renderItem={(item) => (
          <ListRow
            variant="ruled"
            icon={ICONS[item.target.kind]}
            iconColor={item.read ? 'secondary' : 'accent'}
            title={item.title}
            subtitle={item.body}
            onPress={() => open(item)}
          >
            <Row wrap gap="sm">
              <Text variant="caption" color="idleTab">
                {formatDayTime(item.createdAt)}
              </Text>
              {!item.read && <Pill label={t('account.notifications.unread')} />}
            </Row>
          </ListRow>
        )}
      />
    </Screen>
  );
}
