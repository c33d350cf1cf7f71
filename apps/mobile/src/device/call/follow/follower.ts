import type { Stream } from '../../../lib/call/ports';
import type { Follower } from '../../../lib/call/viewfinder';

export interface RunningFollower extends Follower {
  /** Takes the rider's picture, or null while there is none. What it has learnt is kept. */
  watch(stream: Stream | null): void;
  stop(): void;
}

export type StartFollower = (onFault: (error: unknown) => void) => Promise<RunningFollower>;

/** Null, because react-native-webrtc gives JavaScript no frames to look at. */
export const startFollower: StartFollower | null = null as StartFollower | null;
