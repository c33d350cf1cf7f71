import { notificationsApi, type AppNotification } from '@railside/domain/notifications';
import { useQuery } from '@tanstack/react-query';
import { notifications, type NotificationPermission } from '../device/system/notifications';
import { useAction, usePagedQuery, useRouteQuery, type Action, type PagedQuery } from './hooks';
import { invalidate } from './queryClient';

export function useNotifications(): PagedQuery<AppNotification> {
  return usePagedQuery('notifications', notificationsApi.list, { query: {} });
}

export function useUnreadCount(): number {
  return useRouteQuery('notifications', notificationsApi.unread).data?.count ?? 0;
}

export function useMarkRead(): Action<typeof notificationsApi.markRead> {
  return useAction(notificationsApi.markRead, { invalidates: ['notifications'] });
}

/** Never fresh, so that it is read again on the way back from the system's Settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return useQuery({
    queryKey: ['me', 'notification permission'],
    queryFn: notifications.permission,
    staleTime: 0,
  }).data;
}

/** Whether the system shows a scheduled reminder on time. Never fresh, for the same reason. */
export function usePunctualReminders(): boolean | undefined {
  return useQuery({
    queryKey: ['me', 'punctual reminders'],
    queryFn: notifications.punctual,
    staleTime: 0,
  }).data;
}

export function askForPunctualReminders(): Promise<void> {
  return notifications.requestPunctuality().then(() => invalidate('me'));
}

export function askToNotify(): Promise<void> {
  return notifications.requestPermission().then(() => invalidate('me'));
}
