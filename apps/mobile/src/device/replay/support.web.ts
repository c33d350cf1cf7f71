import { REPLAY_SIZES, type ReplaySize } from '@railside/domain/replays';
import { encoderConfig } from './encoderConfig';

let found: ReplaySize | null = null;

async function findSize(): Promise<void> {
  for (const size of REPLAY_SIZES) {
    const { supported } = await VideoEncoder.isConfigSupported(encoderConfig(size));
    if (supported) found ??= size;
  }
}

// It takes a moment, and is long done when a lesson is opened. Without WebCodecs it throws.
findSize().catch(() => undefined);

/** The size at which this browser records a replay. Null if it cannot encode H.264. */
export function recordingSize(): ReplaySize | null {
  return found;
}
