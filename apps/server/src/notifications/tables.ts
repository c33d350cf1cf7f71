import type { NotificationTarget } from '@railside/domain/notifications';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { sessions, userId } from '../accounts/tables.ts';
import { instant, primaryId } from '../platform/db/columns.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    sequence: bigserial({ mode: 'number' }).notNull(),
    userId: userId(),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<NotificationTarget>().notNull(),
    onceKey: text(),
    read: boolean().notNull().default(false),
    /** Its item has been on the reader's screen since, so it needs no mail. */
    seen: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** When it, or one that it replaced, was last mailed. */
    mailedAt: instant(),
  },
  (t) => [
    index().on(t.userId, t.sequence),
    index('notifications_unread')
      .on(t.userId)
      .where(sql`not ${t.read}`),
    uniqueIndex().on(t.userId, t.onceKey),
  ],
);

/** A token goes with its session, so a signed-out phone gets no more of the account's pushes. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: userId(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text().notNull(),
  },
  (t) => [index().on(t.userId), index().on(t.sessionId)],
);
