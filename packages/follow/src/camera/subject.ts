// Decides whom to follow. The live picture and the close-up of a recording both ask here.
import { gapBetween, centreOf, union, type Box, type Point, type Size } from '../geometry.ts';

/** What the camera is to keep in view. */
export interface Subject {
  box: Box;
  size: Size;
}

/** A camera that has pointed one way for less than this many seconds may be in a hand. */
export const STAND_SECONDS = 4;

/** Someone who films by hand, with the horse this tall, has framed it already. */
const HAND_HELD = { shake: 0.012, horseHeight: 0.26 };
/** A horse with this share of the leading horse's claim may as well be the rider's. */
const RIVAL_SHARE = 0.62;

export function isFramedByHand(shake: number, horseHeight: number): boolean {
  return shake > HAND_HELD.shake && horseHeight > HAND_HELD.horseHeight;
}

/**
 * The horses to follow, given each one's claim: its height, summed over the time it was seen. When
 * it is not clear which is the rider's, all are kept in view.
 */
export function leadingHorses(claims: ReadonlyMap<number, number>): number[] {
  const best = Math.max(...claims.values());
  return [...claims].flatMap(([horse, claim]) => (claim >= RIVAL_SHARE * best ? [horse] : []));
}

export function together(subjects: readonly Subject[]): Subject | null {
  if (subjects.length === 0) return null;
  return subjects.reduce((a, b) => ({
    box: union(a.box, b.box),
    size: a.size.height > b.size.height ? a.size : b.size,
  }));
}

/** How far a tap is from a horse. Of two that it touches, the one with the nearer middle wins. */
export function tapDistance(tap: Point, box: Box): number {
  const middle = centreOf(box);
  const fromEdge = gapBetween({ ...tap, w: 0, h: 0 }, box);
  return fromEdge + Math.hypot(tap.x - middle.x, tap.y - middle.y) / 10;
}
