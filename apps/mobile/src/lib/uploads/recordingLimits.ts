import { GIB } from '@railside/domain/core';
import { MAX_VIDEO_SECONDS } from '@railside/domain/media';
import { SPARE_BYTES } from './intake';

/** Ten minutes come to 600 MB, and a horse across the arena is still sharp. */
export const RIDE_BITS_PER_SECOND = 8_000_000;
/** With a tenth more, for the sound and for an encoder that overshoots. */
const BYTES_PER_SECOND = (1.1 * RIDE_BITS_PER_SECOND) / 8;
/** Android's camera takes its size limit as a 32-bit integer. */
const MOST_BYTES = 2 * GIB - 1;

/** A recording stops at whichever it reaches first. */
export interface RecordingLimits {
  /** Zero if there is no room to record. */
  seconds: number;
  bytes: number;
}

/** A recording has to stop before it fills the phone, or there would be no room to save and send it. */
export function recordingLimits(freeBytes: number): RecordingLimits {
  const bytes = Math.min(Math.max(0, freeBytes - SPARE_BYTES), MOST_BYTES);
  return { bytes, seconds: Math.min(Math.floor(bytes / BYTES_PER_SECOND), MAX_VIDEO_SECONDS) };
}
