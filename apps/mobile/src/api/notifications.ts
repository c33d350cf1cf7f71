import { notificationsApi, type AppNotification } from '@railside/domain/notifications';
import { useAction, usePagedQuery, useRouteQuery, type Action, type PagedQuery } from './hooks';

export function useNotifications(): PagedQuery<AppNotification> {
  return usePagedQuery('notifications', notificationsApi.list, { query: {} });
}

export function useUnreadCount(): number {
  return useRouteQuery('notifications', notificationsApi.unread).data?.count ?? 0;
}

export function useMarkRead(): Action<typeof notificationsApi.markRead> {
  return useAction(notificationsApi.markRead, { invalidates: ['notifications'] });
}
