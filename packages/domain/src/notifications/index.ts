import { z } from 'zod';
import { idSchema, instantSchema, pageOf, pageQuery, route } from '../core/index.ts';

/** The screen that a notification opens. `id` names the item, for the kinds that have one. */
export const notificationTargetSchema = z.object({
  kind: z.enum([
    'ride',
    'horse',
    'critique',
    'lesson',
    'series',
    'proposal',
    'provider_status',
    'wallet',
    'earnings',
    'reviews',
    'reported_review',
    'reported_profile',
    'reported_message',
    'thread',
  ]),
  id: idSchema.optional(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** The address of that screen, from the app's root. */
export function targetPath({ kind, id = '' }: NotificationTarget): string {
  const paths: Record<NotificationTarget['kind'], string> = {
    ride: `rides/${id}`,
    horse: `horses/${id}`,
    critique: `critiques/${id}`,
    lesson: `lessons/${id}`,
    series: `standing/${id}`,
    proposal: `proposals/${id}`,
    provider_status: 'you',
    wallet: 'wallet',
    earnings: 'earnings',
    reviews: 'you',
    reported_review: `report/review/${id}`,
    reported_profile: `report/profile/${id}`,
    reported_message: `report/message/${id}`,
    thread: `messages/${id}`,
  };
  return paths[kind];
}

export const notificationSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
  read: z.boolean(),
  createdAt: instantSchema,
});
export type AppNotification = z.infer<typeof notificationSchema>;

export const notificationsApi = {
  list: route({
    method: 'GET',
    path: '/notifications',
    summary: 'Notifications, newest first',
    access: 'user',
    query: pageQuery,
    response: pageOf(notificationSchema),
  }),
  unread: route({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many notifications are unread',
    access: 'user',
    response: z.object({ count: z.int() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one notification as read, or all of them',
    access: 'user',
    body: z.object({ id: idSchema.optional() }),
  }),
  registerDevice: route({
    method: 'POST',
    path: '/devices',
    summary: "Register this device's push token",
    access: 'user',
    body: z.object({ token: z.string().min(1).max(1000), platform: z.string().min(1).max(20) }),
  }),
};
