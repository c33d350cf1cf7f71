import type { MailTopic } from '@railside/domain/mail';
import type { NotificationTarget } from '@railside/domain/notifications';
import { and, eq, type SQL } from 'drizzle-orm';
import { userById } from '../accounts/users.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { announce, sendToUser } from '../platform/realtime/announce.ts';
import { defineEvent, emit } from '../platform/events.ts';
import type { PushData } from '../platform/push-sender.ts';
import { translatorFor, type NoticeKey, type Translate, type Values } from '../texts/translate.ts';
import { notifications } from './tables.ts';

export type NotificationRow = typeof notifications.$inferSelect;

/** What a notice's mail needs, beyond what follows from its target. */
export interface MailHint {
  /** In place of its target's usual topic. Null for news that is not worth a mail. */
  topic?: MailTopic | null;
  /** The revision of the lesson whose time it tells. A later change overtakes the mail. */
  revision?: number;
  /** Mailed at once, even if read or turned off: whoever has the password can do both. */
  warning?: true;
}

/** Each way of reaching a closed app listens for this, and schedules its own delivery. */
export const notificationAdded = defineEvent<NotificationRow & { mail?: MailHint }>(
  'notifications.added',
);

export function pushDataOf({ id, target, onceKey }: NotificationRow): PushData {
  return { ...target, once: onceKey ?? undefined, notificationId: id };
}

export interface Notice {
  /** What it opens. Notices that share `once` are one event, however many paths announce it. */
  data: NotificationTarget & { once?: string };
  /** It takes the place of an earlier notice with the same `once`, and is announced afresh. */
  replaces?: true;
  mail?: MailHint;
  text: (t: Translate) => [title: string, body: string];
}

/** The text of a notice whose title and body are one entry of the catalogue. */
export function worded(key: NoticeKey, values?: Values): Notice['text'] {
  return (t) => [t(`${key}.title`, values), t(`${key}.body`, values)];
}

function noticeOf(userId: string, once: string): SQL | undefined {
  return and(eq(notifications.userId, userId), eq(notifications.onceKey, once));
}

/** Adds to a user's notification list. It commits with `ctx`, and nothing is sent before that. */
export async function notify(ctx: Context, userId: string, notice: Notice): Promise<void> {
  const { data, text, replaces, mail } = notice;
  const reader = await userById(ctx, userId);
  if (reader.deletedAt) return;
  const [title, body] = text(translatorFor(reader));
  const { once: onceKey, ...target } = data;
  await transact(ctx, async (tx) => {
    const [earlier] =
      replaces && onceKey
        ? await tx.db.delete(notifications).where(noticeOf(userId, onceKey)).returning()
        : [];
    const times = { createdAt: tx.clock.now(), mailedAt: earlier?.mailedAt };
    const [added] = await tx.db
      .insert(notifications)
      .values({ userId, title, body, target, onceKey, ...times })
      .onConflictDoNothing()
      .returning();
    if (!added) return;
    await sendToUser(tx, userId, { type: 'push', title, body, data: pushDataOf(added) });
    await announce(tx, [userId], 'notifications');
    await emit(tx, notificationAdded, { ...added, mail });
  });
}

/** Takes a notice off a user's list. */
export async function withdrawNotice(ctx: Context, userId: string, once: string): Promise<void> {
  await ctx.db.delete(notifications).where(noticeOf(userId, once));
  await announce(ctx, [userId], 'notifications');
}
