/** How long after a tap, and how near to it in points, another one is taken for an accident. */
export const DOUBLE_TAP = { ms: 500, reach: 30 };

export interface Tap {
  x: number;
  y: number;
  /** In milliseconds, as stamped by the system: a busy app still sees how close two taps were. */
  at: number;
}

/** Whether `tap` is the unintended second half of a double tap, such as a glove's bounce. */
export function isSecondTap(first: Tap | undefined, tap: Tap): boolean {
  if (!first) return false;
  const apart = Math.max(Math.abs(tap.x - first.x), Math.abs(tap.y - first.y));
  return apart <= DOUBLE_TAP.reach && Math.abs(tap.at - first.at) < DOUBLE_TAP.ms;
}
