import { clamp } from '../core/index.ts';
import { eventIndexAt, MAX_ZOOM, type Point, type ZoomEvent } from './narration.ts';
import type { Stroke } from './strokes.ts';

/**
 * The part of a picture that is showing. It has the picture's own shape and is given in fractions
 * of the picture, so every screen shows the same part.
 */
export type Framing = Omit<ZoomEvent, 't'>;

export const WHOLE_PICTURE: Framing = { x: 0.5, y: 0.5, scale: 1 };

/** A step of a zoom button reaches the rider as a move that takes this long. */
const GLIDE_SEC = 0.25;

const round = (value: number, precision: number): number =>
  Math.round(value * precision) / precision;

/** Keeps a framing within the picture's edges and the zoom's limit, and short to store. */
export function withinPicture(framing: Framing): Framing {
  const scale = round(clamp(framing.scale, 1, MAX_ZOOM), 1000);
  const half = 0.5 / scale;
  const middle = (value: number): number => round(clamp(value, half, 1 - half), 10_000);
  return { x: middle(framing.x), y: middle(framing.y), scale };
}

/** Moves the edges of what shows at an even pace, so that a place in both framings stays in view. */
function between(from: Framing, to: Framing, share: number): Framing {
  const mix = (a: number, b: number): number => a + (b - a) * share;
  return {
    x: mix(from.x, to.x),
    y: mix(from.y, to.y),
    scale: 1 / mix(1 / from.scale, 1 / to.scale),
  };
}

/** What shows at narration time `t`. The picture glides into each event, arriving at its time. */
export function framingAt(zoom: readonly ZoomEvent[], t: number): Framing {
  const index = t < (zoom[0]?.t ?? 0) ? -1 : eventIndexAt(zoom, t);
  const last = zoom[index] ?? { ...WHOLE_PICTURE, t: 0 };
  const next = zoom[index + 1];
  if (!next) return withinPicture(last);
  const setsOff = Math.max(last.t, next.t - GLIDE_SEC);
  return withinPicture(
    t > setsOff ? between(last, next, (t - setsOff) / (next.t - setsOff)) : last,
  );
}

/** The place on the picture that shows at a place on the screen, both from 0 to 1. */
export function pointUnder([across, down]: Point, { x, y, scale }: Framing): Point {
  return [x + (across - 0.5) / scale, y + (down - 0.5) / scale];
}

/** A stroke where it falls on the screen. It is moved, not magnified, so its line stays as thin. */
export function framedStroke(stroke: Stroke, { x, y, scale }: Framing): Stroke {
  const points = stroke.points.map(([across, down]): Point => [
    0.5 + (across - x) * scale,
    0.5 + (down - y) * scale,
  ]);
  return { shape: stroke.shape, color: stroke.color, points };
}

/** How far to move a picture that has been scaled about its middle, in fractions of its own size. */
export function framingShift({ x, y, scale }: Framing): Point {
  return [(0.5 - x) * scale, (0.5 - y) * scale];
}
