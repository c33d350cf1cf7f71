import type { Ref } from 'react';
import type { LooseFile } from '../../lib/uploads/intake';
import type { RecordingLimits } from '../../lib/uploads/recordingLimits';

export interface RideRecorder {
  /** Resolves when the recording ends: by `stop`, at a limit, or when the app is left. */
  record(limits: RecordingLimits): Promise<LooseFile>;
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
