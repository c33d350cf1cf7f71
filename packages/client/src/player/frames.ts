import { clamp } from '@railside/domain/core';

export interface Footage {
  fps: number;
  durationSec: number;
}

/** Keeps a time that names a frame's start from rounding down into the frame before. */
const FRAME_EPSILON = 1e-4;

export function frameAt(sec: number, { fps, durationSec }: Footage): number {
  const last = Math.max(0, Math.round(durationSec * fps) - 1);
  return clamp(Math.floor(sec * fps + FRAME_EPSILON), 0, last);
}

/** The middle of the frame showing at `sec`. A seek to a frame's edge may land on its neighbour. */
export function frameMiddle(sec: number, footage: Footage): number {
  return (frameAt(sec, footage) + 0.5) / footage.fps;
}
