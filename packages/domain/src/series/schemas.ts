import { z } from 'zod';
import { idSchema, instantSchema } from '../core/index.ts';
import {
  bookingSchema,
  cancelSchema,
  durationSchema,
  LESSON_LIMITS,
  lessonSchema,
} from '../lessons/index.ts';
import { INTERVALS, WEEK_STATES } from './rules.ts';

export const intervalSchema = z.literal(INTERVALS);

const people = lessonSchema.pick({
  riderId: true,
  riderName: true,
  youngRider: true,
  providerId: true,
  providerName: true,
});

export const seriesBookingSchema = bookingSchema.extend({ everyWeeks: intervalSchema.default(1) });
export type SeriesBooking = z.output<typeof seriesBookingSchema>;

/** One lesson of a series. The booking that it becomes has the same id. */
export const weekSchema = people.extend({
  id: idSchema,
  seriesId: idSchema,
  startAt: instantSchema,
  durationMin: durationSchema,
  state: z.enum(WEEK_STATES),
  /** It was put at another time than the series' usual one. */
  moved: z.boolean(),
  /** It has become a lesson, which may since have been cancelled. */
  hasLesson: z.boolean(),
});
export type Week = z.infer<typeof weekSchema>;

export const SERIES_ENDINGS = ['rider', 'provider', 'unavailable'] as const;
export type SeriesEnding = (typeof SERIES_ENDINGS)[number];

export const seriesSchema = people.extend({
  id: idSchema,
  /** The usual time, on the coach's clock. Weekday 0 is Sunday. */
  weekday: z.int(),
  time: z.string(),
  timezone: z.string(),
  /** When that time next comes round. */
  usualAt: instantSchema,
  everyWeeks: intervalSchema,
  durationMin: durationSchema,
  /** The most that the rider has agreed to pay for a week. */
  priceCredits: z.int(),
  /** What the coach asks today. */
  askedCredits: z.int(),
  /** Who ended it. `unavailable` is a block, a suspension or a deleted account. */
  endedBy: z.enum(SERIES_ENDINGS).nullable(),
  endMessage: z.string(),
  /** The weeks that are not over, soonest first. */
  weeks: z.array(weekSchema),
});
export type Series = z.infer<typeof seriesSchema>;

export const seriesPreviewSchema = z.object({
  priceCredits: z.int(),
  timezone: z.string(),
  weeks: z.array(weekSchema.pick({ startAt: true, state: true })),
});
export type SeriesPreview = z.infer<typeof seriesPreviewSchema>;

export const seriesEndSchema = cancelSchema.extend({
  /** Leaves booked a week that it would cost credits to cancel. */
  keepLate: z.boolean().optional(),
});
export type SeriesEnd = z.infer<typeof seriesEndSchema>;

const offer = z.object({
  startAt: instantSchema,
  message: z.string().trim().max(LESSON_LIMITS.cancelMessage).default(''),
});

/** A new lesson for a rider, or a new time for a lesson or for a week of a series. */
export const newProposalSchema = z.union([
  offer.extend({ lessonId: idSchema }),
  offer.extend({ riderId: idSchema, durationMin: durationSchema }),
]);
export type NewProposal = z.output<typeof newProposalSchema>;

export const PROPOSAL_STATUSES = ['open', 'accepted', 'declined', 'withdrawn', 'lapsed'] as const;
export type ProposalStatus = (typeof PROPOSAL_STATUSES)[number];

export const proposalSchema = people.extend({
  id: idSchema,
  startAt: instantSchema,
  durationMin: durationSchema,
  message: z.string(),
  /** What accepting holds. Null for a new time, which keeps its lesson's price. */
  priceCredits: z.int().nullable(),
  /** The start that a new time would replace. Null for a new lesson. */
  fromAt: instantSchema.nullable(),
  /** The lesson or week to move, or the lesson that accepting booked. */
  lessonId: idSchema.nullable(),
  /** The series, for as long as `lessonId` names a week that has not become a lesson. */
  seriesId: idSchema.nullable(),
  /** It lapses once its time has passed, or its lesson has been moved or called off. */
  status: z.enum(PROPOSAL_STATUSES),
  createdAt: instantSchema,
});
export type Proposal = z.infer<typeof proposalSchema>;
