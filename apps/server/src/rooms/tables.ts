import type { Seat } from '@railside/domain/lessons';
import type { Mute } from '@railside/domain/rooms';
import { integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';

/** The one room that each person last sat down in, and which device holds each of their seats. */
export const roomStays = pgTable('room_stays', {
  userId: userId().primaryKey(),
  lessonId: uuid().notNull(),
  sessions: jsonb().$type<Partial<Record<Seat, string>>>().notNull(),
  /** Unlike a session, a device's name lasts across a reload. Null where it gave none. */
  devices: jsonb().$type<Partial<Record<Seat, string | null>>>().notNull().default({}),
  /** The person's mute in this lesson, for whichever device they join with next. */
  mute: jsonb().$type<Mute>(),
  /** Counts this person's joins, so that every process agrees on which socket is the newest. */
  claim: integer().notNull().default(1),
});
