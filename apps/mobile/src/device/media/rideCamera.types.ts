import type { Ref } from 'react';
import type { LooseFile } from '../../lib/uploads/intake';

/** Ten minutes come to 600 MB, and a horse across the arena is still sharp. */
export const RIDE_BITS_PER_SECOND = 8_000_000;

export interface RideRecorder {
  /** Resolves when the recording ends: by `stop`, at the limit, or when the app is left. */
  record(maxSeconds: number): Promise<LooseFile>;
  stop(): void;
}

export interface RideCameraProps {
  ref: Ref<RideRecorder>;
  facing: 'front' | 'back';
  onReady(): void;
  onFailed(): void;
}

/** The permission that was refused, if any. Asks for those not yet asked for. */
export type AskToRecord = () => Promise<'camera' | 'microphone' | 'cameraAndMicrophone' | null>;
