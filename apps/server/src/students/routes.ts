import { calendarFeedApi, journalSharesApi, studentsApi } from '@railside/domain/students';
import { erasureDue } from '../accounts/events.ts';
import { pairOf } from '../accounts/pairs.ts';
import { mediaAccessAsked } from '../media/events.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { providerSuspended } from '../providers/events.ts';
import { journalChanged, recordsEdited } from '../records/events.ts';
import { personBlocked } from '../safety/events.ts';
import { eraseCoachings } from './coachings.ts';
import { feedBehindLink, feedOf, revokeFeed, turnOnFeed } from './feed.ts';
import { lastWrapUp } from './history.ts';
import { listHomework } from './homework.ts';
import { addNote, deleteNote, listNotes } from './notes.ts';
import { listCoaches, listStudents, studentOf } from './roster.ts';
import { isSharedVideo, listSharedRides, sharedJournal, sharedRide } from './shared-rides.ts';
import {
  announceToSharers,
  endSharesBetween,
  endSharesOfDeletedHorses,
  endSharesWith,
  listShares,
  shareJournal,
  takeBack,
} from './shares.ts';

export const students: Subject = {
  routes: [
    serve(studentsApi.list, (ctx, { user, query }) => listStudents(ctx, user.id, query)),
    serve(studentsApi.get, (ctx, { user, params }) => studentOf(ctx, pairOf(user, params.userId))),
    serve(studentsApi.homework, (ctx, { user, params, query }) =>
      listHomework(ctx, pairOf(user, params.userId), query),
    ),
    serve(studentsApi.notes, (ctx, { user, params, query }) =>
      listNotes(ctx, pairOf(user, params.userId), query),
    ),
    serve(studentsApi.addNote, (ctx, { user, params, body }) =>
      addNote(ctx, pairOf(user, params.userId), { ...body, id: params.noteId }),
    ),
    serve(studentsApi.deleteNote, (ctx, { user, params }) =>
      deleteNote(ctx, pairOf(user, params.userId), params.noteId),
    ),
    serve(studentsApi.coaches, (ctx, { user, query }) => listCoaches(ctx, user.id, query)),
    serve(studentsApi.lastWrapUp, async (ctx, { user, params }) => ({
      wrapUp: await lastWrapUp(ctx, user, params.id),
    })),

    serve(journalSharesApi.list, async (ctx, { user }) => ({
      items: await listShares(ctx, user.id),
      nextCursor: null,
    })),
    serve(journalSharesApi.share, (ctx, { user, params }) =>
      shareJournal(ctx, { ...params, riderId: user.id }),
    ),
    serve(journalSharesApi.takeBack, (ctx, { user, params }) =>
      takeBack(ctx, { ...params, riderId: user.id }),
    ),
    serve(journalSharesApi.journal, (ctx, { user, params }) =>
      sharedJournal(ctx, pairOf(user, params.userId)),
    ),
    serve(journalSharesApi.rides, (ctx, { user, params, query }) =>
      listSharedRides(ctx, pairOf(user, params.userId), query),
    ),
    serve(journalSharesApi.ride, (ctx, { user, params }) =>
      sharedRide(ctx, pairOf(user, params.userId), params.rideId),
    ),

    serve(calendarFeedApi.get, (ctx, { user }) => feedOf(ctx, user.id)),
    serve(calendarFeedApi.turnOn, (ctx, { user }) => turnOnFeed(ctx, user.id)),
    serve(calendarFeedApi.revoke, (ctx, { user }) => revokeFeed(ctx, user.id)),
    serve(calendarFeedApi.file, async (ctx, { query, reply }) => {
      const file = await feedBehindLink(ctx, query.token);
      return reply.type('text/calendar; charset=utf-8').send(file);
    }),
  ],
  listeners: [
    on(mediaAccessAsked, isSharedVideo),
    on(journalChanged, announceToSharers),
    on(recordsEdited, (tx, { ownerId, edits }) => endSharesOfDeletedHorses(tx, ownerId, edits)),
    on(personBlocked, (tx, { blockerId, blockedId }) =>
      endSharesBetween(tx, [blockerId, blockedId]),
    ),
    on(providerSuspended, endSharesWith),
    on(erasureDue, eraseCoachings),
    on(erasureDue, (tx, { id }) => revokeFeed(tx, id)),
  ],
};
