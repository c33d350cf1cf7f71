import { brokenVideoLimit, MIN_CLIP_SECONDS, type Span } from '@railside/domain/media';
import type { LocalVideo } from './types';

/** The whole file's length, if this device can tell. */
export function lengthOf({ shape, statedSec }: LocalVideo): number | undefined {
  return shape?.durationSec ?? statedSec;
}

/** Trimming deletes the app's copy of the rest, and a recording has no other. */
export function canBeTrimmed(video: LocalVideo): boolean {
  return !video.recorded && (lengthOf(video) ?? 0) > MIN_CLIP_SECONDS;
}

/** It is over a limit, and nothing of it is sent until the rider has chosen a part. */
export function mustBeTrimmed(video: LocalVideo): boolean {
  if (video.span || !canBeTrimmed(video)) return false;
  // The server can cut only what it can be sent.
  if (brokenVideoLimit({ sizeBytes: video.sizeBytes })) return !!video.cuttable;
  return !!brokenVideoLimit({ durationSec: lengthOf(video) });
}

/** About how much is uploaded to keep this span. */
export function bytesToSend(video: LocalVideo, { startSec, endSec }: Span): number {
  const share = video.cuttable ? (endSec - startSec) / (lengthOf(video) ?? endSec) : 1;
  return Math.ceil(video.sizeBytes * share);
}

/** A file that is still to be cut does not, as a bookmark or a split would land on the wrong moment. */
export function playsAsTheRide(video: LocalVideo | undefined): boolean {
  return !!video?.shape && !video.span && !mustBeTrimmed(video);
}
