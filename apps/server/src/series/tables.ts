import type { LessonDuration, LessonPlan } from '@railside/domain/lessons';
import type { Interval, ProposalStatus, SeriesEnding, WeekState } from '@railside/domain/series';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';
import { instant, primaryId } from '../platform/db/columns.ts';

export const lessonSeries = pgTable(
  'lesson_series',
  {
    id: primaryId(),
    riderId: userId(),
    providerId: userId(),
    /** What the coach's clock reads at the first lesson, written as if it were UTC. */
    firstWall: instant().notNull(),
    /** The coach's zone. It follows their availability. */
    timezone: text().notNull(),
    everyWeeks: integer().$type<Interval>().notNull(),
    durationMin: integer().$type<LessonDuration>().notNull(),
    /** The most that the rider has agreed to pay for a week. */
    priceCredits: integer().notNull(),
    plan: jsonb().$type<Partial<LessonPlan>>().notNull(),
    endedBy: text().$type<SeriesEnding>(),
    endMessage: text().notNull().default(''),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.riderId, t.createdAt), index().on(t.providerId, t.createdAt)],
);
export type SeriesRow = typeof lessonSeries.$inferSelect;

/**
 * A week that becomes a booking gives the lesson its id, and from then on the lesson has the true
 * time. While its state is one of `KEEPING_STATES`, a trigger keeps its time in `taken_times`.
 */
export const seriesWeeks = pgTable(
  'series_weeks',
  {
    id: primaryId(),
    seriesId: uuid()
      .notNull()
      .references(() => lessonSeries.id),
    /** Counts the series' lessons, from 0. */
    number: integer().notNull(),
    riderId: userId(),
    providerId: userId(),
    startAt: instant().notNull(),
    durationMin: integer().$type<LessonDuration>().notNull(),
    state: text().$type<WeekState>().notNull(),
    moved: boolean().notNull().default(false),
    /** Counts changes, as a lesson's does, and the lesson goes on from it. */
    revision: integer().notNull().default(0),
  },
  (t) => [
    unique().on(t.seriesId, t.number),
    index().on(t.riderId, t.startAt, t.id),
    index().on(t.providerId, t.startAt, t.id),
  ],
);
export type WeekRow = typeof seriesWeeks.$inferSelect;

export const lessonProposals = pgTable(
  'lesson_proposals',
  {
    id: primaryId(),
    riderId: userId(),
    providerId: userId(),
    startAt: instant().notNull(),
    durationMin: integer().$type<LessonDuration>().notNull(),
    message: text().notNull(),
    priceCredits: integer(),
    fromAt: instant(),
    /** A lesson's id or a week's. */
    lessonId: uuid(),
    /** A row that says `open` may have lapsed: see `statusNow`. */
    status: text().$type<ProposalStatus>().notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.riderId, t.startAt, t.id), index().on(t.providerId, t.startAt, t.id)],
);
export type ProposalRow = typeof lessonProposals.$inferSelect;
