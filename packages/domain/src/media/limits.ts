import { DAY, GIB, MIB, MINUTE, Refusal, SECOND, type RefusalStatus } from '../core/index.ts';

export const MAX_VIDEO_SECONDS = 600;
/** Cameras overrun a recording limit slightly. */
export const VIDEO_SLACK_SECONDS = 2;
export const MAX_VIDEO_BYTES = 4 * GIB;
export const MAX_PHOTO_BYTES = 25 * MIB;
/** Above the largest phone sensor. Kinds of image that take more memory to read have lower limits. */
export const MAX_PHOTO_MEGAPIXELS = 210;
/** Above the widest phone panorama. */
export const MAX_PHOTO_SIDE = 32_768;
/** Why a file can't be a photo. Sending the same file again would not help. */
export const PHOTO_FAULTS = ['not_a_photo', 'photo_too_large', 'photo_too_long'] as const;
export const MEDIA_LINK_LIFE = 10 * MINUTE;

/** An upload that receives nothing for this long is removed. Its token lasts until then. */
export const UPLOAD_IDLE_LIMIT = 7 * DAY;
export const MAX_OPEN_UPLOADS = 20;

/** The waits before an upload's three retries. */
export const UPLOAD_RETRY_DELAYS = [2 * SECOND, 8 * SECOND, 30 * SECOND] as const;

/** Why a file can't be a ride's video. Sending the same file again would not help. */
export const VIDEO_FAULTS = [
  'video_too_long',
  'video_too_large',
  'not_a_video',
  'video_damaged',
] as const;
export type VideoFault = (typeof VIDEO_FAULTS)[number];

/** The `uploadFault` of a ride whose original is safe, but has so far defeated the server's transcode. */
export const NOT_CONVERTED = 'not_converted';

const FAULT_ANSWERS: Record<VideoFault, [RefusalStatus, string]> = {
  video_too_long: [422, 'The video is too long. The limit is 10 minutes.'],
  video_too_large: [413, 'The video is too large. The limit is 4 GB.'],
  not_a_video: [415, 'The file is not a video.'],
  video_damaged: [422, 'The video is damaged or incomplete.'],
};

export function videoRefusal(fault: VideoFault): Refusal {
  const [status, message] = FAULT_ANSWERS[fault];
  return new Refusal(status, fault, message);
}

export function isVideoFault(code: string): code is VideoFault {
  return VIDEO_FAULTS.some((fault) => fault === code);
}

/** The limit that a video breaks, judged on what is known of it so far. */
export function brokenVideoLimit(video: {
  sizeBytes?: number | undefined;
  durationSec?: number | null | undefined;
}): VideoFault | null {
  if ((video.durationSec ?? 0) > MAX_VIDEO_SECONDS + VIDEO_SLACK_SECONDS) return 'video_too_long';
  if ((video.sizeBytes ?? 0) > MAX_VIDEO_BYTES) return 'video_too_large';
  return null;
}
