import type { ReplaySize } from '@railside/domain/replays';

/** Always null, because react-native-webrtc has no recorder and gives JavaScript no frames. */
export function recordingSize(): ReplaySize | null {
  return null;
}
