import { z } from 'zod';
import {
  idParams,
  idSchema,
  instantSchema,
  languageSchema,
  pageOf,
  pageQuery,
  route,
} from '../core/index.ts';
import { horseCardSchema } from '../records/index.ts';
import { attendanceEntrySchema, attendanceReportSchema } from './attendance.ts';
import { availabilityChangeSchema, availabilitySchema, namedZoneSchema } from './availability.ts';
import {
  bookingSchema,
  cancelSchema,
  durationSchema,
  emergencyDetailsSchema,
  lessonNoteSchema,
  lessonPlanSchema,
  lessonSchema,
  noteInputSchema,
  wrapUpSchema,
} from './schemas.ts';

const noteParams = idParams.extend({ noteId: idSchema });

export const lessonBriefSchema = z.object({
  horse: horseCardSchema.nullable(),
  goal: z.string(),
  /** Null for the provider, except from when the rider joins until the room closes. */
  emergency: emergencyDetailsSchema.nullable(),
});
export type LessonBrief = z.infer<typeof lessonBriefSchema>;

export const slotsQuery = z.object({
  from: instantSchema.optional(),
  to: instantSchema.optional(),
  durationMin: z.coerce.number<number>().pipe(durationSchema).default(30),
  /** A lesson being moved: its own time counts as free. */
  lessonId: idSchema.optional(),
  /** At most this many, the earliest. */
  limit: z.coerce.number<number>().int().min(1).optional(),
});
export type SlotsQuery = z.output<typeof slotsQuery>;

export const lessonsQuery = pageQuery.extend({
  /** `upcoming` runs soonest first and `past` latest first. `all` runs in order of time. */
  when: z.enum(['upcoming', 'past', 'all']).default('all'),
  /** Only the lessons with this rider. */
  riderId: idSchema.optional(),
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});
export type LessonsQuery = z.output<typeof lessonsQuery>;

export const lessonsApi = {
  availability: route({
    method: 'GET',
    path: '/me/availability',
    summary: 'Your weekly hours, notice, gap and days off',
    access: 'provider',
    response: availabilitySchema,
  }),
  setAvailability: route({
    method: 'PUT',
    path: '/me/availability',
    summary: 'Set your weekly hours. Booked lessons stay',
    access: 'provider',
    body: availabilityChangeSchema,
    response: availabilitySchema,
  }),
  timeZones: route({
    method: 'GET',
    path: '/time-zones',
    summary: 'The time zones that weekly hours can be set in, each with its everyday name',
    access: 'provider',
    query: z.object({ language: languageSchema.default('en') }),
    response: pageOf(namedZoneSchema),
  }),
  slots: route({
    method: 'GET',
    path: '/providers/:id/slots',
    summary: "A provider's free start times, from `from` up to `to`",
    access: 'user',
    params: idParams,
    query: slotsQuery,
    response: pageOf(z.string()).extend({ timezone: z.string() }),
  }),
  nextSlots: route({
    method: 'GET',
    path: '/slots/next',
    summary: 'The next free 30-minute start of up to 100 providers, for those who have one',
    access: 'user',
    query: z.object({
      providerIds: z
        .string()
        .transform((ids) => ids.split(','))
        .pipe(z.array(idSchema).max(100)),
    }),
    response: pageOf(z.object({ providerId: idSchema, startAt: instantSchema })),
  }),
  lastPlan: route({
    method: 'GET',
    path: '/me/lesson-plan',
    summary: 'The horse, arena address and emergency contact of your last booking',
    access: 'rider',
    response: lessonPlanSchema.omit({ goal: true, replay: true }),
  }),
  book: route({
    method: 'POST',
    path: '/lessons',
    summary: 'Book a live lesson and hold its price',
    access: 'rider',
    idempotent: true,
    body: bookingSchema,
    response: lessonSchema,
  }),
  list: route({
    method: 'GET',
    path: '/lessons',
    summary: 'Your lessons',
    access: 'user',
    query: lessonsQuery,
    response: pageOf(lessonSchema),
  }),
  get: route({
    method: 'GET',
    path: '/lessons/:id',
    summary: 'One lesson',
    access: 'user',
    params: idParams,
    response: lessonSchema,
  }),
  changePlan: route({
    method: 'PATCH',
    path: '/lessons/:id',
    summary: "Change a lesson's horse, goal, arena address or emergency contact",
    access: 'rider',
    params: idParams,
    body: lessonPlanSchema.omit({ replay: true }).partial(),
    response: lessonSchema,
  }),
  reschedule: route({
    method: 'POST',
    path: '/lessons/:id/reschedule',
    summary: 'Move a lesson, keeping its length and price',
    access: 'rider',
    params: idParams,
    idempotent: true,
    body: z.object({ startAt: instantSchema }),
    response: lessonSchema,
  }),
  cancel: route({
    method: 'POST',
    path: '/lessons/:id/cancel',
    summary: 'Cancel a lesson',
    access: 'user',
    idempotent: true,
    params: idParams,
    body: cancelSchema.nullish(),
    response: lessonSchema,
  }),
  waive: route({
    method: 'POST',
    path: '/lessons/:id/waive',
    summary: "Give back the fee for a rider's late cancellation",
    access: 'provider',
    idempotent: true,
    params: idParams,
    response: lessonSchema,
  }),
  calendarLink: route({
    method: 'GET',
    path: '/lessons/:id/calendar-link',
    summary: "A short-lived path to the lesson's calendar file, for the system to open",
    access: 'user',
    params: idParams,
    response: z.object({ url: z.string() }),
  }),
  calendarFile: route({
    method: 'GET',
    path: '/lessons/:id/calendar.ics',
    summary: 'The lesson as an iCalendar file, through a signed link',
    access: 'public',
    params: idParams,
    query: z.object({ token: z.string().max(200) }),
  }),
  attendance: route({
    method: 'GET',
    path: '/lessons/:id/attendance',
    summary: 'Who was in the room and when voice got through, for both people and operators',
    access: 'user',
    params: idParams,
    response: pageOf(attendanceEntrySchema),
  }),
  reportAttendance: route({
    method: 'POST',
    path: '/lessons/:id/attendance',
    summary: 'What a phone heard and could not report from the room. A repeat is safe',
    access: 'user',
    params: idParams,
    body: attendanceReportSchema,
  }),
  brief: route({
    method: 'GET',
    path: '/lessons/:id/brief',
    summary: "The horse's card, the goal, and the rider's emergency details",
    access: 'user',
    params: idParams,
    response: lessonBriefSchema,
  }),
  notes: route({
    method: 'GET',
    path: '/lessons/:id/notes',
    summary:
      "The provider's notes, which the rider sees once the lesson has settled or has its ride",
    access: 'user',
    params: idParams,
    response: pageOf(lessonNoteSchema),
  }),
  saveNote: route({
    method: 'PUT',
    path: '/lessons/:id/notes/:noteId',
    summary: 'Add or change a note. The phone makes its id, so a repeat is safe',
    access: 'provider',
    params: noteParams,
    body: noteInputSchema,
    response: lessonNoteSchema,
  }),
  deleteNote: route({
    method: 'DELETE',
    path: '/lessons/:id/notes/:noteId',
    summary: 'Delete a note',
    access: 'provider',
    params: noteParams,
  }),
  wrapUp: route({
    method: 'PUT',
    path: '/lessons/:id/wrap-up',
    summary: 'Send the rider a summary and what to work on next',
    access: 'provider',
    params: idParams,
    body: wrapUpSchema,
    response: lessonSchema,
  }),
};

/** Served in demo mode only. */
export const demoLessonsApi = {
  start: route({
    method: 'POST',
    path: '/demo/lessons',
    summary: 'Book a lesson that starts now, with the other demo account unless one is named',
    access: 'user',
    body: z
      .object({
        withUserId: idSchema.optional(),
        startsInSec: z.int().min(0).max(3600).optional(),
        durationMin: durationSchema.optional(),
      })
      .nullish(),
    response: lessonSchema,
  }),
};
