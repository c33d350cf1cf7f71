import { z } from 'zod';
import { youngRiderSchema } from '../accounts/index.ts';
import { calendarDateSchema, idSchema, instantSchema, pageQuery } from '../core/index.ts';
import { wrapUpSchema } from '../lessons/index.ts';
import { listedProviderSchema } from '../providers/index.ts';
import { rideFieldsSchema } from '../records/index.ts';

export const STUDENT_LIMITS = { search: 80, note: 4000, notes: 1000 } as const;

/** Until the two have had a lesson, a shared journal shows this many days. */
export const SHARED_DAYS_WITHOUT_LESSON = 30;

/** A calendar feed holds every lesson to come, and those of this many past days. */
export const FEED_PAST_DAYS = 90;

const lessonDates = {
  /** The latest lesson that was taught. */
  lastLessonAt: instantSchema.nullable(),
  /** The next booked lesson, or kept week of a standing lesson. */
  nextLessonAt: instantSchema.nullable(),
};

export const studentSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  youngRider: youngRiderSchema,
  /** When they first booked a lesson or asked for a critique. */
  firstAt: instantSchema,
  ...lessonDates,
  unread: z.int(),
  /** Null while the provider may not see the rider's progress. */
  openHomework: z.int().nullable(),
  /** Either has blocked the other. */
  blocked: z.boolean(),
});
export type Student = z.infer<typeof studentSchema>;

export const studentsQuery = pageQuery.extend({
  /** Part of a name, in any case and with or without its accents. */
  q: z.string().trim().max(STUDENT_LIMITS.search).optional(),
});
export type StudentsQuery = z.output<typeof studentsQuery>;

export const coachSchema = listedProviderSchema
  .pick({ userId: true, displayName: true, photoUrl: true })
  .extend(lessonDates);
export type Coach = z.infer<typeof coachSchema>;

export const homeworkSchema = z.object({
  id: idSchema,
  text: z.string(),
  done: z.boolean(),
  createdAt: instantSchema,
  /** The number of rides on which the rider ticked it as practised. */
  practised: z.int(),
  lastPractised: calendarDateSchema.nullable(),
});
export type Homework = z.infer<typeof homeworkSchema>;

export const privateNoteInputSchema = z.object({
  text: z.string().trim().min(1).max(STUDENT_LIMITS.note),
  /** When the note was first written. An edited note keeps it, and so keeps its place. */
  writtenAt: instantSchema,
});
export type PrivateNoteInput = z.infer<typeof privateNoteInputSchema>;

export const privateNoteSchema = privateNoteInputSchema.extend({ id: idSchema });
export type PrivateNote = z.infer<typeof privateNoteSchema>;

export const pastWrapUpSchema = wrapUpSchema.extend({
  lessonId: idSchema,
  startAt: instantSchema,
  horseName: z.string().nullable(),
});
export type PastWrapUp = z.infer<typeof pastWrapUpSchema>;

export const journalShareSchema = z.object({
  horseId: idSchema,
  providerId: idSchema,
  providerName: z.string(),
  sharedAt: instantSchema,
});
export type JournalShare = z.infer<typeof journalShareSchema>;

/** All that a shared journal shows of a ride. */
export const journalRideSchema = z.object({
  ...rideFieldsSchema.pick({
    rideDate: true,
    type: true,
    title: true,
    minutes: true,
    feel: true,
    note: true,
    exercises: true,
    result: true,
  }).shape,
  id: idSchema,
  horseName: z.string(),
  /** Those of this coach's homework items that were practised on the ride. */
  practised: z.array(z.string()),
  /** Null until the ride has a video that plays. */
  videoKey: z.string().nullable(),
  thumbnailKey: z.string().nullable(),
});
export type JournalRide = z.infer<typeof journalRideSchema>;

/** Which rides a coach sees: those of these horses, from this day on. */
export const sharedJournalSchema = z.object({
  horses: z.array(z.object({ id: idSchema, name: z.string() })),
  since: calendarDateSchema,
  /** False until the two have had a lesson. */
  sinceLesson: z.boolean(),
});
export type SharedJournal = z.infer<typeof sharedJournalSchema>;

export const calendarFeedSchema = z.object({
  /** A path on this server, which needs no sign-in. Null while the feed is off. */
  url: z.string().nullable(),
});
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;
