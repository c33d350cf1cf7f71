import type { RefCallback } from 'react';

/** `pointer` is measured from the view's top left corner. A `growth` above 1 zooms in. */
export type WheelListener = (pointer: { x: number; y: number }, growth: number) => void;

/** A phone has no wheel. */
export function useWheel(_listener: WheelListener): RefCallback<unknown> | undefined {
  return undefined;
}
