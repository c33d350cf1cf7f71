import { replaysApi } from '@railside/domain/replays';
import { erasureDue, youngRiderNamed } from '../accounts/events.ts';
import { attendanceChanged, lessonChanged } from '../lessons/events.ts';
import { mediaAccessAsked, videoPlayable } from '../media/events.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { listedProvider } from '../providers/index.ts';
import { recordsEdited } from '../records/events.ts';
import { seatTaken } from '../rooms/events.ts';
import { agree, askParentAfresh, followSeat, setSettings, settingsOf, stop } from './consent.ts';
import { addPiece } from './intake.ts';
import { makeReplay, reconsider } from './making.ts';
import { isCoachsToWatch, outlookWith, replayOf, tellIfReplay } from './reading.ts';
import { eraseFromReplays, removeReplay, removeWithRides } from './removal.ts';

export const lessonReplays: Subject = {
  routes: [
    serve(replaysApi.get, (ctx, { user, params }) => replayOf(ctx, user, params.id)),
    serve(replaysApi.agree, async (ctx, { user, params }) => {
      await agree(ctx, user, params.id);
      return replayOf(ctx, user, params.id);
    }),
    serve(replaysApi.stop, async (ctx, { user, params, body }) => {
      await stop(ctx, user, params.id, body);
      return replayOf(ctx, user, params.id);
    }),
    serve(replaysApi.putPiece, (ctx, { user, params, query, file }) =>
      addPiece(ctx, user, {
        ...{ lessonId: params.id, pieceId: params.pieceId },
        ...{ from: query.from, to: query.to, last: query.last === 'true' },
        bytes: ctx.blobs.disk.guard(file),
      }),
    ),
    serve(replaysApi.remove, (ctx, { user, params }) => removeReplay(ctx, user, params.id)),
    serve(replaysApi.outlook, async (ctx, { user, params }) => {
      await listedProvider(ctx, params.id, user.id);
      return { outlook: await outlookWith(ctx, { riderId: user.id, providerId: params.id }) };
    }),
    serve(replaysApi.settings, (ctx, { user }) => settingsOf(ctx, user.id)),
    serve(replaysApi.setSettings, (ctx, { user, body }) => setSettings(ctx, user.id, body)),
  ],
  jobs: [makeReplay],
  listeners: [
    on(lessonChanged, async (tx, { lesson, what }) => {
      if (what === 'settled') await reconsider(tx, lesson);
    }),
    on(attendanceChanged, reconsider),
    on(youngRiderNamed, (tx, { id }) => askParentAfresh(tx, id)),
    on(seatTaken, followSeat),
    on(videoPlayable, tellIfReplay),
    on(mediaAccessAsked, isCoachsToWatch),
    on(recordsEdited, (tx, { ownerId, edits }) => removeWithRides(tx, ownerId, edits)),
    on(erasureDue, (tx, { id }) => eraseFromReplays(tx, id)),
  ],
};
