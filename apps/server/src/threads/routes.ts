import { threadsApi as api } from '@railside/domain/threads';
import { dealingsAsked, erasureDue } from '../accounts/events.ts';
import { pairOf } from '../accounts/pairs.ts';
import { critiqueMoved } from '../critiques/events.ts';
import { lessonChanged } from '../lessons/events.ts';
import { mediaAccessAsked } from '../media/events.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { providerSuspended } from '../providers/events.ts';
import { journalChanged, recordsEdited } from '../records/events.ts';
import { deletedIds } from '../records/index.ts';
import { personBlocked, reportTargetAsked } from '../safety/events.ts';
import {
  acquaintanceAsked,
  proposalChanged,
  seriesChanged,
  weekChanged,
} from '../series/events.ts';
import { correspondentsOf, endSharesWith, endThread, eraseMessages } from './ending.ts';
import {
  recordCritique,
  recordLesson,
  recordProposal,
  recordSeries,
  recordWeek,
} from './history.ts';
import { hasThread, listMessages, listThreads, threadWith } from './reading.ts';
import { reportedMessage } from './reported.ts';
import {
  followJournal,
  forgetDeletedRides,
  isSharedVideo,
  sharedRide,
  takeBackRide,
} from './rides.ts';
import { sendMessage } from './sending.ts';
import { markRead, unreadCount } from './unread.ts';

export const messageThreads: Subject = {
  routes: [
    serve(api.list, (ctx, { user, query }) => listThreads(ctx, user, query)),
    serve(api.unread, async (ctx, { user }) => ({ count: await unreadCount(ctx, user) })),
    serve(api.get, (ctx, { user, params }) => threadWith(ctx, user, params.userId)),
    serve(api.messages, (ctx, { user, params, query }) =>
      listMessages(ctx, user, params.userId, query),
    ),
    serve(api.send, (ctx, { user, params, body }) => sendMessage(ctx, user, params.userId, body)),
    serve(api.markRead, (ctx, { user, params, body }) =>
      markRead(ctx, user, params.userId, body.position),
    ),
    serve(api.ride, (ctx, { user, params }) =>
      sharedRide(ctx, pairOf(user, params.userId), params.rideId),
    ),
    serve(api.takeBackRide, (ctx, { user, params }) =>
      takeBackRide(ctx, pairOf(user, params.userId), params.rideId),
    ),
  ],
  listeners: [
    on(lessonChanged, recordLesson),
    on(seriesChanged, recordSeries),
    on(weekChanged, recordWeek),
    on(proposalChanged, recordProposal),
    on(acquaintanceAsked, hasThread),
    on(critiqueMoved, recordCritique),
    on(mediaAccessAsked, isSharedVideo),
    on(recordsEdited, (tx, { edits }) => forgetDeletedRides(tx, deletedIds(edits, 'ride'))),
    on(journalChanged, followJournal),
    on(reportTargetAsked, reportedMessage),
    on(personBlocked, endThread),
    on(providerSuspended, endSharesWith),
    on(dealingsAsked, correspondentsOf),
    on(erasureDue, eraseMessages),
  ],
};
