/** The level that a meter reads with no signal at all. */
export const SILENT_DB = -160;

export interface RecorderStatus {
  /** False once the system has taken the microphone, for a phone call or the like. */
  recording: boolean;
  /** Since the open segment began. */
  elapsedSec: number;
  levelDb: number;
}

/** Records one segment at a time into a draft's files, writing the sound as it comes. */
export interface VoiceRecorder {
  /** Resolves false when the microphone is not allowed. */
  start(segmentId: string): Promise<boolean>;
  status(): RecorderStatus;
  /** Finishes the open segment, and begins the next at once. */
  split(nextId: string): Promise<void>;
  /** Finishes the open segment and lets go of the microphone. */
  stop(): Promise<void>;
  release(): void;
}

export interface DraftAddress {
  userId: string;
  critiqueId: string;
}

/** The files of one account's draft of one critique. */
export interface DraftFiles {
  readText(name: string): Promise<string | null>;
  /** All or nothing. */
  writeText(name: string, text: string): Promise<void>;
  /** How much of a segment has reached the disk, whether or not the recorder finished it. */
  voiceSec(segmentId: string): Promise<number>;
  voiceUri(segmentId: string): Promise<string>;
  voiceBytes(segmentId: string): Promise<ArrayBuffer>;
  removeVoice(segmentId: string): Promise<void>;
  removeAll(): Promise<void>;
}
