import { SECOND } from '../core/index.ts';
import type { Stretch } from './consent.ts';
import { PACKET_SEC, REPLAY_FORMAT } from './pieces.ts';

/** A mark plays from this long before the moment at which the coach made it. */
export const MARK_LEAD_SEC = 10;
/** As a highlight it runs on this long, for the end of what the coach was saying. */
const MARK_TAIL_SEC = 5;

/** When a piece was recorded, and how many packets of sound it holds. */
export interface TimedPiece extends Stretch {
  packets: number;
}

/** A piece with the number of packets that come before it in the video. */
export type Placed<Piece extends TimedPiece = TimedPiece> = Piece & { firstPacket: number };

/** Lays pieces end to end, in the order given. Time that was not recorded takes none in the video. */
export function placePieces<Piece extends TimedPiece>(pieces: readonly Piece[]): Placed<Piece>[] {
  const placed: Placed<Piece>[] = [];
  for (const piece of pieces) {
    const last = placed.at(-1);
    placed.push({ ...piece, firstPacket: last ? last.firstPacket + last.packets : 0 });
  }
  return placed;
}

export function timelineSec(timeline: readonly Placed[]): number {
  const last = timeline.at(-1);
  return last ? (last.firstPacket + last.packets) * PACKET_SEC : 0;
}

/** Where a moment of the lesson is in the video. One that was not recorded is at the cut that skips it. */
export function videoSecAt(timeline: readonly Placed[], moment: number): number {
  const piece = timeline.findLast(({ from }) => from <= moment);
  if (!piece) return 0;
  const into = Math.min((moment - piece.from) / SECOND, piece.packets * PACKET_SEC);
  return piece.firstPacket * PACKET_SEC + into;
}

/** The moment of the lesson that the video shows at this second. */
export function momentAt(timeline: readonly Placed[], videoSec: number): number {
  const piece = timeline.findLast(({ firstPacket }) => firstPacket * PACKET_SEC <= videoSec);
  return piece ? piece.from + (videoSec - piece.firstPacket * PACKET_SEC) * SECOND : 0;
}

export interface MarkPlace {
  /** Where playing starts: 10 seconds of the lesson before the mark. */
  fromSec: number;
  atSec: number;
  /** Where its highlight ends: 5 seconds of the lesson after the mark. */
  toSec: number;
}

/** Where a mark that was made at this moment is in the video. Null if nothing of its lead was recorded. */
export function placeMark(timeline: readonly Placed[], moment: number): MarkPlace | null {
  const lead = moment - MARK_LEAD_SEC * SECOND;
  // A mark's time is in whole seconds, so the coach made it at some point in the second that follows.
  if (!timeline.some(({ from, to }) => from < moment + SECOND && to > lead)) return null;
  // A cut in the picture is at the nearest frame, and the one before it may be minutes older.
  const { fps } = REPLAY_FORMAT;
  const onFrame = (at: number): number => Math.round(videoSecAt(timeline, at) * fps) / fps;
  const tail = moment + MARK_TAIL_SEC * SECOND;
  return { fromSec: onFrame(lead), atSec: onFrame(moment), toSec: onFrame(tail) };
}
