/** A file that is read a piece at a time. */
export interface ByteSource {
  sizeBytes: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

/** A file that is written a piece at a time. A write appends, or replaces bytes that are there. */
export interface ByteSink {
  write(position: number, data: Uint8Array<ArrayBuffer>): Promise<void>;
}

/** Long work that a rider watches, and may cancel. */
export interface Watched {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}

/** What a video's index says, whether or not this device can decode it. */
export interface FileFacts {
  durationSec: number;
  /** Null for a single frame. */
  fps: number | null;
  /** Its picture and sound can be copied into an MP4 as they are. */
  cuttable: boolean;
}
