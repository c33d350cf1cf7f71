import type { Stretch } from '@railside/domain/replays';
import type { Stream, Track } from '../call/ports';

/** What is to be recorded at this moment. It is asked for many times a second. */
export interface Sources {
  /** Null while there is only voice. */
  picture: Stream | null;
  voices: Track[];
}

export interface RecordedPiece extends Stretch {
  /** The recording ended with it. */
  last: boolean;
  bytes: ArrayBuffer;
}

export interface TakeOptions {
  sources(): Sources;
  /** The server's time. */
  now(): number;
  onPiece(piece: RecordedPiece): Promise<void>;
  /** The take has broken down, and must be stopped. */
  onFault(error: unknown): void;
}

/** One unbroken run of recording. */
export interface Take {
  /** Resolves once `onPiece` has dealt with all that was recorded. */
  stop(): Promise<void>;
}

export type StartTake = (options: TakeOptions) => Take;

/** A piece that waits on this device. */
export interface KeptPiece extends Omit<RecordedPiece, 'bytes'> {
  id: string;
  lessonId: string;
}

/** One account's unsent pieces. */
export interface PieceStore {
  /** The oldest first. */
  list(): Promise<KeptPiece[]>;
  put(piece: KeptPiece, bytes: ArrayBuffer): Promise<void>;
  read(piece: KeptPiece): Promise<ArrayBuffer | undefined>;
  remove(piece: KeptPiece): Promise<void>;
}
