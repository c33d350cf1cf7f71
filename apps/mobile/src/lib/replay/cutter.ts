import { SECOND } from '@railside/domain/core';
import type { Footage, Frame } from '@railside/domain/pieces';
import {
  FEWEST_PACKETS,
  PIECE_SEC,
  REPLAY_FORMAT,
  slotAt,
  type Stretch,
} from '@railside/domain/replays';

const { fps, packetsPerPiece } = REPLAY_FORMAT;
const SLOTS_PER_PIECE = slotAt(packetsPerPiece);
const SLOTS_PER_KEYFRAME = SLOTS_PER_PIECE / 2;

export type Shot = Pick<Frame, 'slot' | 'key'>;
export type Cut = Stretch & Pick<Footage, 'frames' | 'sound'> & { last: boolean };

/**
 * Times a take, and cuts it into pieces. The sound is its only clock: frames are placed by how much
 * has been heard, and each piece notes the server's time afresh, so no error adds up.
 */
export class Cutter {
  private readonly onCut: (cut: Cut) => void;
  /** When each piece that has not yet been cut began. */
  private readonly starts: number[] = [];
  private frames: Frame[] = [];
  private readonly sound: Uint8Array[] = [];
  private lastSlot = -1;
  private piecesCut = 0;
  private latest: number;

  /** No piece is dated before `now`, which is when the take was asked for. */
  constructor(now: number, onCut: (cut: Cut) => void) {
    this.latest = now;
    this.onCut = onCut;
  }

  /**
   * Takes the time, as seconds into the take and on the server's clock, and answers which frames to
   * encode from the picture as it now is. A piece's first is due even if the picture is not `wanted`.
   */
  tick(sec: number, now: number, wanted: boolean): Shot[] {
    const shots: Shot[] = [];
    for (let piece = this.piecesCut + this.starts.length; piece * PIECE_SEC <= sec; piece += 1) {
      this.starts.push(this.stamp(now - (sec - piece * PIECE_SEC) * SECOND));
      this.lastSlot = piece * SLOTS_PER_PIECE;
      shots.push({ slot: this.lastSlot, key: true });
    }
    // Two frames that arrive within one slot are both kept, the second a slot late.
    const slot = Math.max(Math.floor(sec * fps), this.lastSlot + 1);
    const nextPiece = (this.piecesCut + this.starts.length) * SLOTS_PER_PIECE;
    if (shots.length > 0 || !wanted || slot > sec * fps + 1 || slot >= nextPiece) return shots;
    const key = slot - (slot % SLOTS_PER_KEYFRAME) > this.lastSlot;
    this.lastSlot = slot;
    return [{ slot, key }];
  }

  addFrame(frame: Frame): void {
    this.frames.push(frame);
    this.cutWhole();
  }

  addSound(packet: Uint8Array): void {
    this.sound.push(packet);
    this.cutWhole();
  }

  /** Call it once the encoders have given all that they held. `now` is when the take stopped. */
  finish(now: number): void {
    const end = this.stamp(now);
    while (this.starts.length > 0) this.cut(end);
  }

  /** The server's time is read afresh every few seconds, so it can step back a little. */
  private stamp(moment: number): number {
    return (this.latest = Math.max(this.latest + 1, Math.round(moment)));
  }

  /** A piece is whole once both encoders have gone on to the next, and that one can be kept. */
  private cutWhole(): void {
    while (
      this.sound.length >= packetsPerPiece + FEWEST_PACKETS &&
      (this.frames.at(-1)?.slot ?? 0) >= (this.piecesCut + 1) * SLOTS_PER_PIECE
    ) {
      this.cut(this.latest);
    }
  }

  private cut(end: number): void {
    const first = this.piecesCut++ * SLOTS_PER_PIECE;
    const [from = end, to = end] = [this.starts.shift(), this.starts[0]];
    const sound = this.sound.splice(0, packetsPerPiece);
    const own = this.frames.filter(({ slot }) => slot < first + SLOTS_PER_PIECE);
    this.frames = this.frames.slice(own.length);
    // An encoder under strain may skip a frame that was meant to open a piece.
    const opening = own.findIndex(({ key }) => key);
    if (opening < 0 || sound.length < FEWEST_PACKETS) return;
    const frames = own
      .slice(opening)
      .map((frame, index) => ({ ...frame, slot: index === 0 ? 0 : frame.slot - first }));
    this.onCut({ from, to, frames, sound, last: this.sound.length < FEWEST_PACKETS });
  }
}
