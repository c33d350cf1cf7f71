import type { Size } from './geometry.ts';

/** A small picture as RGBA bytes, such as a canvas's `ImageData`. */
export interface Frame extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** How often the engine wants a frame. Times may be uneven, and frames may be skipped. */
export const LOOKS_PER_SECOND = 6;

/** The side of the squares in which light is measured. A frame is a whole number of them. */
export const TILE = 10;

const PIXELS = 480 * 270;
const LONGEST_SHAPE = 4;

/**
 * The size to scale a picture to. It depends only on the picture's shape, so a call that changes
 * its resolution goes on giving frames that can be compared.
 */
export function analysisSize({ width, height }: Size): Size {
  const shape = Math.min(LONGEST_SHAPE, Math.max(1 / LONGEST_SHAPE, width / height));
  const inTiles = (side: number): number => TILE * Math.round(side / TILE);
  return { width: inTiles(Math.sqrt(PIXELS * shape)), height: inTiles(Math.sqrt(PIXELS / shape)) };
}
