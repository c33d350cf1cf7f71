import { z } from 'zod';
import { idParams, idSchema, Refusal, route } from '../core/index.ts';
import { brokenVideoLimit, MAX_VIDEO_SECONDS, videoRefusal } from './limits.ts';

export const MIN_CLIP_SECONDS = 2;
export const MAX_CLIP_SECONDS = MAX_VIDEO_SECONDS;
const MAX_TITLE_LENGTH = 80;

/** The `uploadFault` of a clip that could not be cut. */
export const NOT_CUT = 'not_cut';

/** A stretch of a video. */
export const spanSchema = z.object({ startSec: z.number().min(0), endSec: z.number().min(0) });
export type Span = z.infer<typeof spanSchema>;

/** What a ride's video was cut from. That ride may since have been deleted. */
export const clipOriginSchema = spanSchema.extend({ rideId: idSchema });

export const clipRequestSchema = spanSchema.extend({
  /** The new ride's id. Repeating it cuts nothing more. */
  id: idSchema,
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH).optional(),
});
export type ClipRequest = z.infer<typeof clipRequestSchema>;

/** The part of a span that a video of this length has. Refuses one that can't be a ride's video. */
export function spanToCut({ startSec, endSec: wantedEnd }: Span, durationSec: number): Span {
  const endSec = Math.min(wantedEnd, durationSec);
  // Times come rounded to the millisecond.
  const lengthMs = Math.round((endSec - startSec) * 1000);
  if (lengthMs > MAX_CLIP_SECONDS * 1000) throw videoRefusal('video_too_long');
  if (lengthMs < MIN_CLIP_SECONDS * 1000) {
    const message = `Choose at least ${MIN_CLIP_SECONDS} seconds of the video.`;
    throw new Refusal(422, 'clip_too_short', message, { limit: MIN_CLIP_SECONDS });
  }
  return { startSec, endSec };
}

/**
 * Whether only a part of this ride's video can go for a critique. That holds for a replay of any
 * length, because its video can be remade or deleted while its ride stays.
 */
export function mustBeCut(ride: { replay?: boolean; durationSec?: number | null }): boolean {
  return !!ride.replay || brokenVideoLimit({ durationSec: ride.durationSec }) !== null;
}

export const clipsApi = {
  cut: route({
    method: 'POST',
    path: '/rides/:id/clips',
    summary:
      "Cut up to 10 minutes of a ride's video as a new ride, in the background; safe to repeat",
    access: 'rider',
    params: idParams,
    body: clipRequestSchema,
    response: z.object({ rideId: idSchema }),
  }),
};
