/** The level that a meter reads with no signal at all. */
export const SILENT_DB = -160;

export interface RecorderStatus {
  /** False once the system has taken the microphone, for a phone call or the like. */
  recording: boolean;
  /** Since the open segment began. */
  elapsedSec: number;
  levelDb: number;
}

/** Records one segment at a time. A segment can be played only once it is finished. */
export interface VoiceRecorder {
  /** Resolves false when the microphone is not allowed. */
  start(): Promise<boolean>;
  status(): RecorderStatus;
  /** Finishes the open segment, begins the next at once, and gives the finished one's address. */
  split(): Promise<string>;
  /** Finishes the open segment and lets go of the microphone. */
  stop(): Promise<string>;
  release(): void;
}

/** The files of one account's draft of one critique. */
export interface DraftFiles {
  readText(name: string): Promise<string | null>;
  /** All or nothing. */
  writeText(name: string, text: string): Promise<void>;
  /** Takes over a segment that the recorder has finished. */
  keepVoice(segmentId: string, recordedUri: string): Promise<void>;
  voiceUri(segmentId: string): Promise<string>;
  voiceBytes(segmentId: string): Promise<ArrayBuffer>;
  removeAll(): Promise<void>;
}
