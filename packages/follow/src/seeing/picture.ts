import type { Box, Size } from '../geometry.ts';

/** RGBA bytes, row by row. `pixels` is the same memory, a whole pixel at a time. */
export interface Picture extends Size {
  data: Uint8Array;
  pixels: Int32Array;
}

export type Colour = readonly [red: number, green: number, blue: number];

export function blankPicture({ width, height }: Size): Picture {
  const pixels = new Int32Array(width * height);
  return { width, height, pixels, data: new Uint8Array(pixels.buffer) };
}

/** `Math.max` for whole numbers, without the branch that noise would make the processor guess wrong. */
function larger(a: number, b: number): number {
  return a - ((a - b) & ((a - b) >> 31));
}

/** How unlike two pixels are: the most that any one channel differs. */
export function unlikeness(a: Uint8Array, atA: number, b: Uint8Array, atB: number): number {
  const red = Math.abs(a[atA]! - b[atB]!);
  const green = Math.abs(a[atA + 1]! - b[atB + 1]!);
  return larger(larger(red, green), Math.abs(a[atA + 2]! - b[atB + 2]!));
}

/** Sets to 1 the pixels that the boxes touch, and the rest to 0. */
export function markBoxes(marks: Uint8Array, { width, height }: Size, boxes: Box[]): void {
  marks.fill(0);
  for (const { x, y, w, h } of boxes) {
    const [left, right] = [Math.max(0, Math.floor(x)), Math.min(width, Math.ceil(x + w))];
    const bottom = Math.min(height, Math.ceil(y + h));
    for (let row = Math.max(0, Math.floor(y)); row < bottom && left < right; row += 1) {
      marks.fill(1, row * width + left, row * width + right);
    }
  }
}
