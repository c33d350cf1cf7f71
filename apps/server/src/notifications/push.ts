import type { NotificationTarget } from '@railside/domain/notifications';
import type { Context } from '../platform/context.ts';
import { announce, sendToUser } from '../platform/events.ts';
import { notifications } from './tables.ts';

/** What a push opens. Pushes that share `once` are one event, however many paths announce it. */
export type PushData = NotificationTarget & { once?: string };

export interface PushSender {
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
}

/** Logs a push, adds it to the notification list and shows it in the user's open apps. */
export function localPushSender(ctx: Context): PushSender {
  return {
    async send(userId, title, body, data) {
      const { once: onceKey, ...target } = data;
      const [added] = await ctx.db
        .insert(notifications)
        .values({ userId, title, body, target, onceKey, createdAt: ctx.clock.now() })
        .onConflictDoNothing()
        .returning({ id: notifications.id });
      if (!added) return;
      ctx.log.info({ userId, target }, 'push');
      await sendToUser(ctx, userId, {
        type: 'push',
        title,
        body,
        data: { ...data, notificationId: added.id },
      });
      await announce(ctx, [userId], 'notifications');
    },
  };
}
