import { REPLAY_FORMAT, type ReplaySize } from '@railside/domain/replays';

/** More lines than this, encoded in software, would take the processor from the call. */
const MOST_LINES_IN_SOFTWARE = 720;

export function encoderConfig({ width, height, bitsPerSecond }: ReplaySize): VideoEncoderConfig {
  return {
    // Constrained Baseline, which every encoder offers, and in which frames are never reordered.
    codec: 'avc1.42e028',
    ...{ width, height, bitrate: bitsPerSecond, framerate: REPLAY_FORMAT.fps },
    hardwareAcceleration: height > MOST_LINES_IN_SOFTWARE ? 'prefer-hardware' : 'no-preference',
    latencyMode: 'realtime',
  };
}
