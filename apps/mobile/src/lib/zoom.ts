// Magnifying a picture, in the ride player and in the coach's view of a lesson.
import { clamp } from '@railside/domain/core';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The picture is scaled about its middle, then moved by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** The middle of the fingers that are down, measured from the picture's middle, and their span. */
export interface Grip extends Point {
  span: number;
}

/** Keeps the picture's edges from coming inside the box that shows it. */
export function keptInView({ scale, x, y }: Zoom, video: Size, box: Size): Zoom {
  const fit = Math.min(box.width / video.width, box.height / video.height);
  const slack = (side: keyof Size): number =>
    Math.max(0, (video[side] * fit * scale - box[side]) / 2);
  const within = (shift: number, side: keyof Size): number =>
    clamp(shift, 0 - slack(side), slack(side));
  return { scale, x: within(x, 'width'), y: within(y, 'height') };
}

export function gripBetween([first = NO_ZOOM, second = first]: readonly Point[]): Grip {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Keeps what was under the fingers under them. */
export function followGrip(zoom: Zoom, from: Grip, to: Grip, maxScale: number): Zoom {
  const scale = clamp(from.span > 0 ? (zoom.scale * to.span) / from.span : zoom.scale, 1, maxScale);
  const growth = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * growth, y: to.y - (from.y - zoom.y) * growth };
}
