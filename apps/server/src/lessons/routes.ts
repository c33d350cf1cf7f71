import { lessonsApi } from '@railside/domain/lessons';
import { dealingsIn } from '../accounts/dealings.ts';
import { erasureDue } from '../accounts/events.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { providerSuspended } from '../providers/events.ts';
import { listedProvider } from '../providers/index.ts';
import { recordsEdited } from '../records/events.ts';
import { personBlocked } from '../safety/events.ts';
import { itemsAsked } from '../wallet/items.ts';
import { readLog } from './attendance-log.ts';
import { reportAttendance } from './attendance.ts';
import { availabilityOf, setAvailability } from './availability.ts';
import { book, changePlan, lastPlan, reschedule } from './booking.ts';
import { calendarBehindLink, calendarLink } from './calendar.ts';
import {
  callOff,
  cancel,
  closePastLessons,
  eraseFromLessons,
  withdrawFromLessons,
} from './cancelling.ts';
import { followHorses } from './horse.ts';
import { lessonItems } from './items.ts';
import { briefOf, changeNote, notesOf, sendWrapUp } from './notes.ts';
import { listLessons, readLesson, viewOf } from './reading.ts';
import { waiveFee } from './refunds.ts';
import { lessonJobs } from './settling.ts';
import { listSlots, nextFreeSlots } from './slots.ts';
import { lessons } from './tables.ts';
import { forgetOldRuns, recordUptime } from './uptime.ts';
import { namedZones } from './zones.ts';

export const liveLessons: Subject = {
  routes: [
    serve(lessonsApi.availability, (ctx, { user }) => availabilityOf(ctx, user.id)),
    serve(lessonsApi.setAvailability, (ctx, { user, body }) => setAvailability(ctx, user.id, body)),
    serve(lessonsApi.timeZones, (_ctx, { query }) => ({
      items: namedZones(query.language),
      nextCursor: null,
    })),
    serve(lessonsApi.slots, async (ctx, { user, params, query }) => {
      await listedProvider(ctx, params.id, user.id);
      return listSlots(ctx, params.id, user.id, query);
    }),
    serve(lessonsApi.nextSlots, async (ctx, { user, query }) => ({
      items: await nextFreeSlots(ctx, query.providerIds, user.id),
      nextCursor: null,
    })),
    serve(lessonsApi.lastPlan, (ctx, { user }) => lastPlan(ctx, user.id)),
    serve(lessonsApi.book, (ctx, { user, body }) => book(ctx, user.id, body)),
    serve(lessonsApi.list, (ctx, { user, query }) => listLessons(ctx, user, query)),
    serve(lessonsApi.get, (ctx, { user, params }) => viewOf(ctx, params.id, user)),
    serve(lessonsApi.changePlan, (ctx, { user, params, body }) =>
      changePlan(ctx, user, params.id, body),
    ),
    serve(lessonsApi.reschedule, (ctx, { user, params, body }) =>
      reschedule(ctx, user, params.id, new Date(body.startAt)),
    ),
    serve(lessonsApi.cancel, (ctx, { user, params, body }) =>
      cancel(ctx, user, params.id, body ?? {}),
    ),
    serve(lessonsApi.waive, (ctx, { user, params }) => waiveFee(ctx, user, params.id)),
    serve(lessonsApi.calendarLink, async (ctx, { user, params }) => ({
      url: await calendarLink(ctx, user, params.id),
    })),
    serve(lessonsApi.calendarFile, async (ctx, { params, query, reply }) => {
      const file = await calendarBehindLink(ctx, params.id, query.token);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'inline; filename="lesson.ics"')
        .send(file);
    }),
    serve(lessonsApi.attendance, async (ctx, { user, params }) => {
      const { id } = await readLesson(ctx, user, params.id);
      return { items: await readLog(ctx, id), nextCursor: null };
    }),
    serve(lessonsApi.reportAttendance, (ctx, { user, params, body }) =>
      reportAttendance(ctx, user, params.id, body),
    ),
    serve(lessonsApi.brief, (ctx, { user, params }) => briefOf(ctx, user, params.id)),
    serve(lessonsApi.notes, async (ctx, { user, params }) => ({
      items: await notesOf(ctx, user, params.id),
      nextCursor: null,
    })),
    serve(lessonsApi.saveNote, async (ctx, { user, params, body }) => {
      const note = { ...body, id: params.noteId };
      await changeNote(ctx, user, params, note);
      return note;
    }),
    serve(lessonsApi.deleteNote, (ctx, { user, params }) => changeNote(ctx, user, params)),
    serve(lessonsApi.wrapUp, (ctx, { user, params, body }) =>
      sendWrapUp(ctx, user, params.id, body),
    ),
  ],
  jobs: [...lessonJobs, callOff],
  start: recordUptime,
  tidy: forgetOldRuns,
  listeners: [
    dealingsIn(lessons),
    on(itemsAsked, lessonItems),
    on(erasureDue, eraseFromLessons),
    on(providerSuspended, withdrawFromLessons),
    on(personBlocked, closePastLessons),
    on(recordsEdited, (tx, { ownerId, edits }) => followHorses(tx, ownerId, edits)),
  ],
};
