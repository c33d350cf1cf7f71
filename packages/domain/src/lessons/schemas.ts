import { z } from 'zod';
import { youngRiderSchema } from '../accounts/index.ts';
import { idSchema, instantSchema } from '../core/index.ts';
import { sideSchema } from './attendance.ts';
import { wallTime } from './availability.ts';
import { LESSON_STATUSES, outcomeReasonSchema } from './outcomes.ts';
import { LESSON_DURATIONS } from './timing.ts';

export const LESSON_LIMITS = {
  goal: 500,
  arenaAddress: 300,
  emergencyContact: 200,
  cancelMessage: 300,
  note: 120,
  notes: 60,
  summary: 2000,
  homeworkItem: 200,
  homeworkItems: 10,
} as const;

export const durationSchema = z.literal(LESSON_DURATIONS);

/** Where the rider is and whom to call, should they fall. */
export const emergencyDetailsSchema = z.object({
  arenaAddress: z.string().trim().max(LESSON_LIMITS.arenaAddress),
  emergencyContact: z.string().trim().max(LESSON_LIMITS.emergencyContact),
});

export const lessonPlanSchema = emergencyDetailsSchema.extend({
  horseId: idSchema.nullable(),
  goal: z.string().trim().max(LESSON_LIMITS.goal),
  /** The rider asks for a replay. Once a lesson is booked, that is changed through its replay's routes. */
  replay: z.boolean().optional(),
});
export type LessonPlan = z.infer<typeof lessonPlanSchema>;

export const BLANK_PLAN: LessonPlan = {
  horseId: null,
  goal: '',
  arenaAddress: '',
  emergencyContact: '',
  replay: false,
};

export const bookingSchema = lessonPlanSchema.partial().extend({
  providerId: idSchema,
  startAt: instantSchema,
  durationMin: durationSchema,
  /** The price that the rider saw. */
  priceCredits: z.int().optional(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const cancelSchema = z.object({
  /** The cost that the rider was warned of. A cancellation that costs more is refused. */
  costCredits: z.int().min(0).optional(),
  message: z.string().trim().max(LESSON_LIMITS.cancelMessage).optional(),
});
export type CancelRequest = z.infer<typeof cancelSchema>;

export const NOTE_KINDS = ['good', 'fix', 'note'] as const;

export type NoteKind = (typeof NOTE_KINDS)[number];

/** How each kind of note is marked in plain text, in any language. */
export const NOTE_MARKS: Record<NoteKind, string> = { good: '✓', fix: '→', note: '•' };

/** A note's time as `mm:ss`. */
export function noteTime(atSec: number): string {
  return wallTime(atSec);
}

/** A note may be a bare mark: one tap, with the words added afterwards or never. */
export const noteInputSchema = z.object({
  /** Seconds from the lesson's scheduled start. */
  atSec: z.int().min(0).max(3600),
  kind: z.enum(NOTE_KINDS),
  text: z.string().trim().max(LESSON_LIMITS.note),
});
export type NoteInput = z.infer<typeof noteInputSchema>;

export const lessonNoteSchema = noteInputSchema.extend({ id: idSchema });
export type LessonNote = z.infer<typeof lessonNoteSchema>;

export const wrapUpSchema = z.object({
  summary: z.string().trim().max(LESSON_LIMITS.summary),
  homework: z
    .array(z.string().trim().min(1).max(LESSON_LIMITS.homeworkItem))
    .max(LESSON_LIMITS.homeworkItems),
});
export type WrapUp = z.infer<typeof wrapUpSchema>;

export const lessonSchema = z.object({
  id: idSchema,
  riderId: idSchema,
  riderName: z.string(),
  youngRider: youngRiderSchema,
  riderTimezone: z.string(),
  providerId: idSchema,
  providerName: z.string(),
  providerTimezone: z.string(),
  startAt: instantSchema,
  durationMin: durationSchema,
  priceCredits: z.int(),
  roomName: z.string(),
  status: z.enum(LESSON_STATUSES),
  horseId: idSchema.nullable(),
  horseName: z.string().nullable(),
  goal: z.string(),
  /** When the two were first in the room together. */
  metAt: instantSchema.nullable(),
  /** Why the lesson ended as it did. Null until it settles. */
  reason: outcomeReasonSchema.nullable(),
  cancelMessage: z.string(),
  /** The sides that have pressed End, and not been back since. */
  endedBy: z.array(sideSchema),
  /** Time talked and time in the room together. In a call under way they lag behind. */
  talkedSec: z.int(),
  togetherSec: z.int(),
  /** Given time when the lesson settled, and the part of it in which the provider waited alone. */
  givenSec: z.int().nullable(),
  waitedSec: z.int(),
  /** The rider ended it while voice was working, so the rest of the booked time counted. */
  endedEarly: z.boolean(),
  settledAt: instantSchema.nullable(),
  refunded: z.boolean(),
  /** The provider gave back a late-cancellation fee. Such a lesson is `refunded` too. */
  waived: z.boolean(),
  /** The standing lesson that this is a week of. */
  seriesId: idSchema.nullable(),
  /** A suspension, a block or the rider's deleted account has come between the two people. */
  accessEnded: z.boolean(),
  /** The ride that the lesson became on the horse's record. */
  rideId: idSchema.nullable(),
  wrapUp: wrapUpSchema.nullable(),
});
export type Lesson = z.infer<typeof lessonSchema>;
