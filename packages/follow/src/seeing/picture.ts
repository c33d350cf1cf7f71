import type { Box, Size } from '../geometry.ts';

/** Red, green and blue for each pixel, row by row. */
export interface Picture extends Size {
  rgb: Float32Array;
}

export type Colour = readonly [red: number, green: number, blue: number];

export function blankPicture({ width, height }: Size): Picture {
  return { width, height, rgb: new Float32Array(width * height * 3) };
}

/** How unlike two pixels are: the most that any one channel differs. */
export function unlikeness(a: Float32Array, atA: number, b: Float32Array, atB: number): number {
  const red = Math.abs(a[atA]! - b[atB]!);
  const green = Math.abs(a[atA + 1]! - b[atB + 1]!);
  const blue = Math.abs(a[atA + 2]! - b[atB + 2]!);
  const most = red > green ? red : green;
  return most > blue ? most : blue;
}

/** Sets to 1 the places of a grid that the boxes touch, and the rest to 0. */
export function markBoxes(grid: Uint8Array, columns: number, step: number, boxes: Box[]): void {
  grid.fill(0);
  const rows = grid.length / columns;
  for (const { x, y, w, h } of boxes) {
    const left = Math.max(0, Math.floor(x / step));
    const right = Math.min(columns, Math.ceil((x + w) / step));
    const bottom = Math.min(rows, Math.ceil((y + h) / step));
    for (let row = Math.max(0, Math.floor(y / step)); row < bottom && left < right; row += 1) {
      grid.fill(1, row * columns + left, row * columns + right);
    }
  }
}
