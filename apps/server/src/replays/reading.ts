import { later, SECOND } from '@railside/domain/core';
import {
  ACCESS_AFTER_MS,
  LESSON_DURATIONS,
  providerHasAccess,
  type Scheduled,
} from '@railside/domain/lessons';
import {
  agreedSince,
  placeMark,
  replayLimits,
  timelineSec,
  type Replay,
  type ReplayOutlook,
  type ReplayState,
} from '@railside/domain/replays';
import { readLesson, viewOf, type Person } from '../lessons/reading.ts';
import type { LessonRow } from '../lessons/tables.ts';
import { storageUse } from '../media/storage.ts';
import type { MediaRow, UploadRow } from '../media/tables.ts';
import { notify, worded } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { findRecord } from '../records/index.ts';
import { consentFor } from './choices.ts';
import { settingsOf } from './consent.ts';
import { isOver } from './making.ts';
import { announceReplay, findReplay, piecesOf, replayWithVideo, timelineOf } from './rows.ts';
import type { ReplayRow } from './tables.ts';

/** Whether a rider who asks this coach for a replay of a lesson this long should expect one. */
export async function outlookWith(
  ctx: Context,
  { riderId, providerId }: Pick<LessonRow, 'riderId' | 'providerId'>,
  lesson: Scheduled = { startAt: ctx.clock.now(), durationMin: Math.max(...LESSON_DURATIONS) },
): Promise<ReplayOutlook> {
  const { allowed, canRecord } = await settingsOf(ctx, providerId);
  if (!allowed) return 'not_allowed';
  const { usedBytes, limitBytes } = await storageUse(ctx, riderId);
  if (usedBytes + replayLimits(lesson).bytes > limitBytes) return 'no_room';
  return canRecord ? 'expected' : 'no_recorder';
}

function stateOf(ctx: Context, lesson: LessonRow, replay?: ReplayRow): ReplayState {
  if (replay?.deleted) return 'deleted';
  if (!replay || (!replay.videoKey && replay.madeRevision === replay.revision)) return 'none';
  if (!isOver(lesson, ctx.clock.now())) return 'recording';
  return lesson.rideId || lesson.talkedSec > 0 ? 'preparing' : 'none';
}

/** The video and its marks, if it plays. */
async function watchable(
  ctx: Context,
  lesson: LessonRow,
  { ownerId, rideId, videoKey }: ReplayRow,
): Promise<Answer<Pick<Replay, 'state' | 'video' | 'marks'>> | undefined> {
  if (!rideId || !videoKey) return undefined;
  const timeline = timelineOf(await piecesOf(ctx, lesson.id));
  // Read last, so that a video that was made again meanwhile is not given the other one's marks.
  const ride = await findRecord(ctx, ownerId, 'ride', rideId);
  if (!ride?.playable || ride.videoKey !== videoKey) return undefined;
  return {
    state: 'ready',
    video: {
      ...{ rideId, videoKey, thumbnailKey: ride.thumbnailKey ?? null },
      durationSec: timelineSec(timeline),
      coachUntil: later(lesson.endAt, ACCESS_AFTER_MS).toISOString(),
    },
    marks: lesson.notes.map((note) => ({
      ...note,
      video: placeMark(timeline, +lesson.startAt + note.atSec * SECOND),
    })),
  };
}

export async function replayOf(ctx: Context, person: Person, id: string): Promise<Answer<Replay>> {
  const lesson = await readLesson(ctx, person, id);
  const view = await viewOf(ctx, id);
  const consent = await consentFor(ctx, lesson);
  const replay = await findReplay(ctx, id);
  const { rider: asked, provider: notStopped } = consent.standing;
  const outlook = view.accessEnded ? 'not_allowed' : await outlookWith(ctx, lesson, lesson);
  const state = stateOf(ctx, lesson, replay);
  const shut =
    person.id === lesson.providerId &&
    state !== 'none' &&
    !providerHasAccess({ ...lesson, accessEnded: view.accessEnded }, ctx.clock.now().getTime());
  return {
    asked,
    outlook: outlook === 'not_allowed' || notStopped ? outlook : 'coach_stopped',
    agreedSince: view.accessEnded || replay?.deleted ? null : agreedSince(consent),
    ...{ state: shut ? 'closed' : state, video: null, marks: [] },
    ...(replay && !shut && (await watchable(ctx, lesson, replay))),
  };
}

/** A coach can watch a replay for as long as they have access to its lesson. */
export async function isCoachsToWatch(
  ctx: Context,
  { viewerId, file }: { viewerId: string; file: MediaRow },
): Promise<boolean> {
  const replay = await replayWithVideo(ctx, file.rootKey);
  if (!replay) return false;
  const lesson = await viewOf(ctx, replay.lessonId);
  return lesson.providerId === viewerId && providerHasAccess(lesson, ctx.clock.now().getTime());
}

/** Tells the rider, once for each lesson, that its replay plays. */
export async function tellIfReplay(tx: Context, { videoKey }: UploadRow): Promise<void> {
  const replay = await replayWithVideo(tx, videoKey);
  if (!replay) return;
  const lesson = await viewOf(tx, replay.lessonId);
  await announceReplay(tx, lesson);
  await notify(tx, lesson.riderId, {
    data: { kind: 'lesson', id: lesson.id, once: `replay-ready/${lesson.id}` },
    text: worded('video.replayReady'),
  });
}
