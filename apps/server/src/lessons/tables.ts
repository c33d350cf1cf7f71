import type {
  AttendanceEntry,
  LessonDuration,
  LessonNote,
  LessonStatus,
  OutcomeReason,
  Seat,
  Side,
  WeeklyWindow,
  WrapUp,
} from '@railside/domain/lessons';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';
import { instant, primaryId } from '../platform/db/columns.ts';

export const availabilities = pgTable('availabilities', {
  providerId: userId().primaryKey(),
  timezone: text().notNull(),
  slots: jsonb().$type<WeeklyWindow[]>().notNull(),
  noticeMin: integer().notNull(),
  gapMin: integer().notNull(),
  daysOff: jsonb().$type<string[]>().notNull(),
});

/** Two exclusion constraints keep a person's unsettled lessons from overlapping. */
export const lessons = pgTable(
  'lessons',
  {
    id: primaryId(),
    riderId: userId(),
    providerId: userId(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    durationMin: integer().$type<LessonDuration>().notNull(),
    priceCredits: integer().notNull(),
    roomName: text().notNull().unique(),
    status: text().$type<LessonStatus>().notNull().default('booked'),
    horseId: uuid(),
    horseName: text(),
    goal: text().notNull().default(''),
    arenaAddress: text().notNull().default(''),
    emergencyContact: text().notNull().default(''),
    /** The rider asked for a replay when booking. What they have said since is in `replay_choices`. */
    replayAsked: boolean().notNull().default(false),
    /** These four sum up the attendance log, so that a list of lessons need not read it. */
    metAt: instant(),
    endedBy: jsonb().$type<Side[]>().notNull().default([]),
    talkedSec: integer().notNull().default(0),
    togetherSec: integer().notNull().default(0),
    /** When each side was last told that the other had entered the room. */
    riderCalledAt: instant(),
    providerCalledAt: instant(),
    notes: jsonb().$type<LessonNote[]>().notNull().default([]),
    wrapUp: jsonb().$type<WrapUp>(),
    reason: text().$type<OutcomeReason>(),
    cancelMessage: text().notNull().default(''),
    /** These three are what the lesson was settled on, and do not change afterwards. */
    givenSec: integer(),
    waitedSec: integer().notNull().default(0),
    endedEarly: boolean().notNull().default(false),
    settledAt: instant(),
    /** A suspension or a block ends the provider's access to a settled lesson for good. */
    accessEnded: boolean().notNull().default(false),
    refunded: boolean().notNull().default(false),
    /** The refund was the provider's own doing. */
    waived: boolean().notNull().default(false),
    rideId: uuid(),
    seriesId: uuid(),
    /** Counts moves and the cancellation, so that a calendar replaces its copy of the event. */
    revision: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.riderId, t.startAt, t.id),
    index().on(t.providerId, t.startAt, t.id),
    index().on(t.riderId, t.createdAt),
    index().on(t.riderId, t.providerId, t.startAt),
    index().on(t.settledAt),
  ],
);
export type LessonRow = typeof lessons.$inferSelect;

/**
 * The times of unsettled lessons and of the weeks that standing lessons keep. Only triggers write
 * it, and its two exclusion constraints refuse any overlap for a provider or for a rider.
 */
export const takenTimes = pgTable(
  'taken_times',
  {
    id: uuid().primaryKey(),
    riderId: uuid().notNull(),
    providerId: uuid().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    /** A week that is not a lesson yet. */
    kept: boolean().notNull(),
  },
  (t) => [
    index()
      .on(t.riderId, t.startAt)
      .where(sql`kept`),
    index()
      .on(t.providerId, t.startAt)
      .where(sql`kept`),
  ],
);

/** One row for each line of a lesson's attendance log. */
export const attendance = pgTable(
  'attendance',
  {
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id),
    seat: text().$type<Seat>().notNull(),
    kind: text().$type<AttendanceEntry['kind']>().notNull(),
    fromAt: instant().notNull(),
    toAt: instant().notNull(),
    open: boolean().notNull().default(false),
    reported: boolean().notNull().default(false),
  },
  (t) => [primaryKey({ columns: [t.lessonId, t.seat, t.kind, t.fromAt] })],
);

/** Each unbroken stretch in which a server process was up and could reach the database. */
export const serverRuns = pgTable(
  'server_runs',
  {
    id: primaryId(),
    startedAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
    /** By the database's own clock. Until then the run counts as still going. */
    leasedUntil: instant(),
  },
  (t) => [index().on(t.lastSeenAt)],
);
