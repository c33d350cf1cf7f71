import { z } from 'zod';
import { idParams, idSchema, pageOf, pageQuery, route } from '../core/index.ts';
import {
  calendarFeedSchema,
  coachSchema,
  homeworkSchema,
  journalRideSchema,
  journalShareSchema,
  pastWrapUpSchema,
  privateNoteInputSchema,
  privateNoteSchema,
  sharedJournalSchema,
  studentSchema,
  studentsQuery,
} from './schemas.ts';

/** The other person: a provider's student, or a rider's coach. */
const userParams = z.object({ userId: idSchema });
const noteParams = userParams.extend({ noteId: idSchema });
const shareParams = z.object({ horseId: idSchema, providerId: idSchema });

export const studentsApi = {
  list: route({
    method: 'GET',
    path: '/me/students',
    summary: 'The riders who have booked you or sent you a ride, the most recent first',
    access: 'provider',
    query: studentsQuery,
    response: pageOf(studentSchema),
  }),
  get: route({
    method: 'GET',
    path: '/me/students/:userId',
    summary: 'One of your students',
    access: 'provider',
    params: userParams,
    response: studentSchema,
  }),
  homework: route({
    method: 'GET',
    path: '/me/students/:userId/homework',
    summary: 'The homework that you set a student, newest first, and how often it was practised',
    access: 'provider',
    params: userParams,
    query: pageQuery.extend({ state: z.enum(['open', 'done']).default('open') }),
    response: pageOf(homeworkSchema),
  }),
  notes: route({
    method: 'GET',
    path: '/me/students/:userId/notes',
    summary: 'Your private notes on a student, newest first',
    access: 'provider',
    params: userParams,
    query: pageQuery,
    response: pageOf(privateNoteSchema),
  }),
  addNote: route({
    method: 'PUT',
    path: '/me/students/:userId/notes/:noteId',
    summary: 'Add a private note. A repeated id does nothing: to edit, add one and delete the old',
    access: 'provider',
    params: noteParams,
    body: privateNoteInputSchema,
  }),
  deleteNote: route({
    method: 'DELETE',
    path: '/me/students/:userId/notes/:noteId',
    summary: 'Delete a private note',
    access: 'provider',
    params: noteParams,
  }),
  coaches: route({
    method: 'GET',
    path: '/me/coaches',
    summary: 'The listed providers whom you have booked or sent a ride, the most recent first',
    access: 'rider',
    query: pageQuery,
    response: pageOf(coachSchema),
  }),
  lastWrapUp: route({
    method: 'GET',
    path: '/lessons/:id/last-wrap-up',
    summary: 'The latest wrap-up between the same two people before this lesson, or null',
    access: 'user',
    params: idParams,
    response: z.object({ wrapUp: pastWrapUpSchema.nullable() }),
  }),
};

export const journalSharesApi = {
  list: route({
    method: 'GET',
    path: '/me/journal-shares',
    summary: "Which of your horses' journals are shared, and with whom",
    access: 'rider',
    response: pageOf(journalShareSchema),
  }),
  share: route({
    method: 'PUT',
    path: '/horses/:horseId/shares/:providerId',
    summary: "Share a horse's journal with one of your coaches",
    access: 'rider',
    params: shareParams,
  }),
  takeBack: route({
    method: 'DELETE',
    path: '/horses/:horseId/shares/:providerId',
    summary: "Stop sharing a horse's journal. Links to its videos stop working at once",
    access: 'rider',
    params: shareParams,
  }),
  journal: route({
    method: 'GET',
    path: '/shared-journals/:userId',
    summary: 'The horses shared between you and this person, and from which day',
    access: 'user',
    params: userParams,
    response: sharedJournalSchema,
  }),
  rides: route({
    method: 'GET',
    path: '/shared-journals/:userId/rides',
    summary: 'The shared rides since your last lesson, newest first. Both people get the same',
    access: 'user',
    params: userParams,
    query: pageQuery,
    response: pageOf(journalRideSchema),
  }),
  ride: route({
    method: 'GET',
    path: '/shared-journals/:userId/rides/:rideId',
    summary: 'One of those rides',
    access: 'user',
    params: userParams.extend({ rideId: idSchema }),
    response: journalRideSchema,
  }),
};

export const calendarFeedApi = {
  get: route({
    method: 'GET',
    path: '/me/calendar-feed',
    summary: 'The address of your private calendar feed',
    access: 'user',
    response: calendarFeedSchema,
  }),
  turnOn: route({
    method: 'PUT',
    path: '/me/calendar-feed',
    summary: 'Turn on your calendar feed. If it is on, its address stays',
    access: 'user',
    response: calendarFeedSchema,
  }),
  revoke: route({
    method: 'DELETE',
    path: '/me/calendar-feed',
    summary: 'Turn off your calendar feed. Its address never works again',
    access: 'user',
  }),
  file: route({
    method: 'GET',
    path: '/calendar/lessons.ics',
    summary: "One person's lessons in iCalendar form, for a calendar to subscribe to",
    access: 'public',
    query: z.object({ token: z.string().max(200) }),
  }),
};
