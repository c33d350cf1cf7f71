import { notificationsApi } from '@railside/domain/notifications';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { erasureDue, deletionStarted } from '../accounts/events.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import { announce } from '../platform/realtime/announce.ts';
import { pageBy } from '../platform/db/paging.ts';
import type { Subject } from '../platform/subject.ts';
import { eraseMentions, eraseNotifications } from './erasure.ts';
import { forgetDeadPushes, pushAfterCommit, sendPush } from './push.ts';
import { deviceTokens, notifications } from './tables.ts';

const unreadOf = (userId: string): SQL | undefined =>
  and(eq(notifications.userId, userId), not(notifications.read));

export const notificationList: Subject = {
  routes: [
    serve(notificationsApi.list, async (ctx, { user, query }) => {
      const pager = pageBy(query, 'desc', notifications.sequence);
      const rows = await ctx.db
        .select()
        .from(notifications)
        .where(and(eq(notifications.userId, user.id), pager.after))
        .orderBy(...pager.orderBy)
        .limit(pager.limit);
      return pager.page(rows, (row) => [row.sequence]);
    }),
    serve(notificationsApi.unread, async (ctx, { user }) => ({
      count: await ctx.db.$count(notifications, unreadOf(user.id)),
    })),
    serve(notificationsApi.markRead, async (ctx, { user, body }) => {
      await ctx.db
        .update(notifications)
        .set({ read: true })
        .where(and(unreadOf(user.id), body.id ? eq(notifications.id, body.id) : undefined));
      await announce(ctx, [user.id], 'notifications');
    }),
    serve(notificationsApi.registerDevice, async (ctx, { user, body: { token, platform } }) => {
      const owner = { userId: user.id, sessionId: user.sessionId, platform };
      await ctx.db
        .insert(deviceTokens)
        .values({ token, ...owner })
        .onConflictDoUpdate({ target: deviceTokens.token, set: owner });
    }),
  ],
  jobs: [sendPush],
  tidy: forgetDeadPushes,
  listeners: [
    pushAfterCommit,
    on(deletionStarted, eraseMentions),
    on(erasureDue, eraseNotifications),
  ],
};
