import { z } from 'zod';
import { idParams, idSchema, instantSchema, route } from '../core/index.ts';
import { lessonNoteSchema, sideSchema } from '../lessons/index.ts';
import { MAX_PIECE_BYTES } from './pieces.ts';

/** A moment in epoch milliseconds, on the server's clock. */
const momentSchema = z.int().min(0).max(8_640_000_000_000_000);
const momentQuery = z.coerce.number<number>().pipe(momentSchema);

/** Whether a rider who asks for a replay should expect one. */
export const REPLAY_OUTLOOKS = [
  'expected',
  /** The coach does not allow replays. */
  'not_allowed',
  /** The coach has stopped the recording of this lesson. */
  'coach_stopped',
  /** The coach last used the phone app, or a browser that cannot record. */
  'no_recorder',
  /** The rider's storage would not hold it. */
  'no_room',
] as const;
export type ReplayOutlook = (typeof REPLAY_OUTLOOKS)[number];

export const REPLAY_STATES = [
  /** Nothing has been recorded, or nothing that can be kept. */
  'none',
  /** Some is recorded. The video is made once the lesson is over. */
  'recording',
  'preparing',
  'ready',
  /** The rider has deleted it, or its ride. */
  'deleted',
  /** For the coach: their access to the lesson has ended. */
  'closed',
] as const;
export type ReplayState = (typeof REPLAY_STATES)[number];

/** A note of the coach's. Its own `atSec` counts from the lesson's start, and `video` is in the replay. */
export const replayMarkSchema = lessonNoteSchema.extend({
  /** Null if that part of the lesson was not recorded. */
  video: z.object({ fromSec: z.number(), atSec: z.number(), toSec: z.number() }).nullable(),
});
export type ReplayMark = z.infer<typeof replayMarkSchema>;

export const replaySchema = z.object({
  /** The rider has asked for a replay, and has not stopped it since. */
  asked: z.boolean(),
  outlook: z.enum(REPLAY_OUTLOOKS),
  /** Since when both have agreed to the recording. Null while either has not. */
  agreedSince: momentSchema.nullable(),
  state: z.enum(REPLAY_STATES),
  /** Null until it is ready. Its `videoKey` changes if pieces arrive late. */
  video: z
    .object({
      /** The lesson's ride, or a ride beside it if the rider had given that one a video. */
      rideId: idSchema,
      videoKey: idSchema,
      thumbnailKey: idSchema.nullable(),
      durationSec: z.number(),
      /** When the coach's access ends. */
      coachUntil: instantSchema,
    })
    .nullable(),
  /** In order of time. Empty until it is ready. */
  marks: z.array(replayMarkSchema),
});
export type Replay = z.infer<typeof replaySchema>;

export const replayStopSchema = z.object({
  /** When Stop was pressed, if that was before this could be sent. */
  at: momentSchema.optional(),
  /** A coach passes on a stop that the rider made while the server was out of reach. */
  side: sideSchema.optional(),
});
export type ReplayStop = z.infer<typeof replayStopSchema>;

export const pieceQuery = z.object({
  from: momentQuery,
  to: momentQuery,
  /** The recording ended or paused with this piece, so the video need not wait for another. */
  last: z.enum(['true', 'false']).default('false'),
});

export const replaySettingsSchema = z.object({
  allowed: z.boolean(),
  /** The device that they last taught from, or allowed replays on, can record. */
  canRecord: z.boolean(),
});
export type ReplaySettings = z.infer<typeof replaySettingsSchema>;

export const replaysApi = {
  get: route({
    method: 'GET',
    path: '/lessons/:id/replay',
    summary: "A lesson's replay: who has agreed, its video, and where each mark is in it",
    access: 'user',
    params: idParams,
    response: replaySchema,
  }),
  agree: route({
    method: 'POST',
    path: '/lessons/:id/replay/agree',
    summary: 'Ask for a replay or, as the coach, undo your stop. It counts from now',
    access: 'user',
    params: idParams,
    response: replaySchema,
  }),
  stop: route({
    method: 'POST',
    path: '/lessons/:id/replay/stop',
    summary: 'Stop the recording. Whatever was recorded after `at` is deleted',
    access: 'user',
    params: idParams,
    body: replayStopSchema,
    response: replaySchema,
  }),
  putPiece: route({
    method: 'PUT',
    path: '/lessons/:id/replay/pieces/:pieceId',
    summary: 'Send a few seconds of the recording, as Matroska. A repeat does nothing',
    access: 'provider',
    params: idParams.extend({ pieceId: idSchema }),
    query: pieceQuery,
    fileBytes: MAX_PIECE_BYTES,
  }),
  remove: route({
    method: 'DELETE',
    path: '/lessons/:id/replay',
    summary: 'Delete the replay for good, and keep its ride',
    access: 'rider',
    params: idParams,
  }),
  outlook: route({
    method: 'GET',
    path: '/providers/:id/replay-outlook',
    summary: 'Whether to expect a replay of a lesson with this provider, if you ask for one',
    access: 'rider',
    params: idParams,
    response: z.object({ outlook: z.enum(REPLAY_OUTLOOKS) }),
  }),
  settings: route({
    method: 'GET',
    path: '/me/replay-settings',
    summary: 'Whether you allow replays of your lessons',
    access: 'provider',
    response: replaySettingsSchema,
  }),
  setSettings: route({
    method: 'PUT',
    path: '/me/replay-settings',
    summary: 'Allow replays of your lessons, or stop allowing them from now',
    access: 'provider',
    body: replaySettingsSchema,
    response: replaySettingsSchema,
  }),
};
