import {
  followGrip,
  gripBetween,
  keptInView,
  NO_ZOOM,
  type Grip,
  type Point,
  type Size,
  type Zoom,
} from '../zoom';

export const MAX_ZOOM = 5;

/** The grip of fingers that are measured from the picture's top left corner. */
export function gripOf(fingers: readonly Point[], { width, height }: Size): Grip {
  const { x, y, span } = gripBetween(fingers);
  return { x: x - width / 2, y: y - height / 2, span };
}

/** Keeps what was under the fingers under them, without ever showing past the picture's edge. */
export function dragZoom(zoom: Zoom, from: Grip, to: Grip, size: Size): Zoom {
  return keptInView(followGrip(zoom, from, to, MAX_ZOOM), size, size);
}

/** For a mouse, or one free thumb: 2×, then 3×, then back to the whole arena. */
export function nextZoom(zoom: Zoom, size: Size): Zoom {
  if (zoom.scale >= 3) return NO_ZOOM;
  const middle = { x: 0, y: 0 };
  const span = Math.floor(zoom.scale) + 1;
  return dragZoom(zoom, { ...middle, span: zoom.scale }, { ...middle, span }, size);
}
