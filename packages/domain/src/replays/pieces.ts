import { DAY, MIB, SECOND } from '../core/index.ts';
import { lessonTimes, OVERRUN_MS, type Scheduled } from '../lessons/index.ts';

/**
 * A replay is recorded in pieces: Matroska files of H.264 and mono AAC that each start on a
 * keyframe. A piece lasts exactly as long as its sound, and its frames are timed within that. So
 * pieces can be joined without being decoded, and voice and picture cannot drift apart.
 */
export const REPLAY_FORMAT = {
  fps: 30,
  sampleRate: 48_000,
  /** Fixed by AAC. */
  samplesPerPacket: 1024,
  /** 3.2 seconds, which is a whole number of frames too. Only the last piece of a run is shorter. */
  packetsPerPiece: 150,
} as const;

export const PACKET_SEC = REPLAY_FORMAT.samplesPerPacket / REPLAY_FORMAT.sampleRate;
export const PIECE_SEC = REPLAY_FORMAT.packetsPerPiece * PACKET_SEC;

/** A piece must span a frame's slot wherever it falls in the video. */
export const FEWEST_PACKETS = 2;

/** The frame's slot at which the picture of this packet of sound starts. */
export function slotAt(packet: number): number {
  return Math.round(packet * PACKET_SEC * REPLAY_FORMAT.fps);
}

/** The sizes that a replay can have, the largest first, with the rate at which each is encoded. */
export const REPLAY_SIZES = [
  { width: 1920, height: 1080, bitsPerSecond: 3_500_000 },
  { width: 1280, height: 720, bitsPerSecond: 2_000_000 },
] as const;
export type ReplaySize = (typeof REPLAY_SIZES)[number];

export const MAX_PIECE_BYTES = 4 * MIB;
/** Pieces that a coach's browser could not send are taken for this long after the lesson. */
export const PIECES_WITHIN_MS = 14 * DAY;

/** Half as much again as the largest size's rate, since an encoder overshoots. */
const MAX_BYTES_PER_SECOND = (1.5 * REPLAY_SIZES[0].bitsPerSecond) / 8;

export interface ReplayLimits {
  seconds: number;
  bytes: number;
  pieces: number;
}

/** A replay is at most its lesson's length and overrun. */
export function replayLimits(lesson: Scheduled): ReplayLimits {
  const { start, end } = lessonTimes(lesson);
  const seconds = (end + OVERRUN_MS - start) / SECOND;
  return {
    seconds,
    bytes: seconds * MAX_BYTES_PER_SECOND,
    // Each break in the call leaves a short piece.
    pieces: 2 * Math.ceil(seconds / PIECE_SEC),
  };
}
