import type { CardKind, EntryKind, RideShareState } from '@railside/domain/threads';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userId, users } from '../accounts/tables.ts';
import { instant, primaryId } from '../platform/db/columns.ts';

/** One row for each pair. Every writer locks it, so positions are handed out in the order of commits. */
export const threads = pgTable(
  'threads',
  {
    id: primaryId(),
    riderId: userId(),
    providerId: userId(),
    /** The two have had work together, or the provider has written. */
    established: boolean().notNull(),
    lastPosition: integer().notNull(),
    lastAt: instant().notNull(),
    riderReadPosition: integer().notNull().default(0),
    providerReadPosition: integer().notNull().default(0),
    riderUnread: integer().notNull().default(0),
    providerUnread: integer().notNull().default(0),
  },
  (t) => [
    uniqueIndex().on(t.providerId, t.riderId),
    index().on(t.riderId, t.lastAt, t.id),
    index().on(t.providerId, t.lastAt, t.id),
    index('threads_rider_unread')
      .on(t.riderId)
      .where(sql`${t.riderUnread} > 0`),
    index('threads_provider_unread')
      .on(t.providerId)
      .where(sql`${t.providerUnread} > 0`),
  ],
);
export type ThreadRow = typeof threads.$inferSelect;

/** A thread's entries: what people wrote, and what happened between them. */
export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    kind: text().$type<EntryKind>().notNull(),
    senderId: uuid().references(() => users.id),
    text: text().notNull().default(''),
    removed: boolean().notNull().default(false),
    /** Only names the card's item. The card is read from the item each time, so it stays true. */
    cardKind: text().$type<CardKind>(),
    cardId: uuid(),
    atSec: doublePrecision(),
    startAt: instant(),
    formerStartAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [uniqueIndex().on(t.threadId, t.position)],
);
export type MessageRow = typeof messages.$inferSelect;

/** A ride that was attached for a provider. Attaching it again renews the same row. */
export const rideShares = pgTable(
  'ride_shares',
  {
    /** No foreign key: the row outlasts the ride, to say that it was deleted. */
    rideId: uuid().notNull(),
    riderId: userId(),
    providerId: userId(),
    state: text().$type<RideShareState>().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.rideId, t.providerId] }),
    index().on(t.riderId, t.expiresAt),
    index().on(t.providerId),
  ],
);
