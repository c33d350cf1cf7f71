import type { Seat } from '@railside/domain/lessons';
import { integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';

/** The one room that each person last sat down in, and which device holds each of their seats. */
export const roomStays = pgTable('room_stays', {
  userId: userId().primaryKey(),
  lessonId: uuid().notNull(),
  sessions: jsonb().$type<Partial<Record<Seat, string>>>().notNull(),
  /** Counts this person's joins, so that every process agrees on which socket is the newest. */
  claim: integer().notNull().default(1),
});
