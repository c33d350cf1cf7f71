import {
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import type { PairColumns } from '../accounts/pairs.ts';
import { userId } from '../accounts/tables.ts';
import { instant } from '../platform/db/columns.ts';

/**
 * One row for each provider and rider who have had work together, so that a list of students need
 * not read their lessons. Triggers add to it, whichever way a lesson, a series or a critique is made.
 */
export const coachings = pgTable(
  'coachings',
  {
    providerId: userId(),
    riderId: userId(),
    /** When their first piece of work was booked or asked for, and their latest. */
    firstAt: instant().notNull(),
    latestAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.providerId, t.riderId] }),
    index().on(t.providerId, t.latestAt, t.riderId),
    index().on(t.riderId, t.latestAt, t.providerId),
  ],
);

/** Deleting either account deletes the pair's row, and with it these. */
function goesWithPair(name: string, t: PairColumns): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [t.providerId, t.riderId],
    foreignColumns: [coachings.providerId, coachings.riderId],
  }).onDelete('cascade');
}

/** A note never changes. An edit is a new note, so edits from two devices are both kept. */
export const privateNotes = pgTable(
  'private_notes',
  {
    providerId: uuid().notNull(),
    riderId: uuid().notNull(),
    id: uuid().notNull(),
    /** Null once it is deleted. The row stays, so that a repeated request cannot bring it back. */
    text: text(),
    writtenAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.providerId, t.riderId, t.id] }),
    goesWithPair('private_notes_pair', t),
  ],
);

export const journalShares = pgTable(
  'journal_shares',
  {
    riderId: uuid().notNull(),
    providerId: uuid().notNull(),
    horseId: uuid().notNull(),
    sharedAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.riderId, t.providerId, t.horseId] }),
    index().on(t.providerId),
    goesWithPair('journal_shares_pair', t),
  ],
);

export const calendarFeeds = pgTable('calendar_feeds', {
  userId: userId().primaryKey(),
  token: text().notNull().unique(),
});
