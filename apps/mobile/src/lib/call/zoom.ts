// The part of the rider's picture that the coach sees. It is kept as a `View`, in shares of the
// picture, so it stays on its spot when the window or the resolution changes.
import { clamp } from '@railside/domain/core';
import type { Box, View } from '@railside/follow';
import { gripBetween, keptInView, type Grip, type Point, type Size, type Zoom } from '../zoom';

export const MAX_ZOOM = 5;

/** A picture of some shape, shown as large as it fits in a stage. */
export interface Framing {
  picture: Size;
  stage: Size;
}

/** The grip of fingers that are measured from the stage's top left corner. */
export function gripOf(fingers: readonly Point[], { width, height }: Size): Grip {
  const { x, y, span } = gripBetween(fingers);
  return { x: x - width / 2, y: y - height / 2, span };
}

/** The picture's size on the screen. */
export function shownSize({ picture, stage }: Framing, scale = 1): Size {
  const fit = scale * Math.min(stage.width / picture.width, stage.height / picture.height);
  return { width: picture.width * fit, height: picture.height * fit };
}

/** Shows all of `view`, and never anything past the picture's edge that it can help. */
export function zoomFor({ x, y, w, h }: View, framing: Framing): Zoom {
  const { width, height } = shownSize(framing, 1 / w);
  const centred = { scale: 1 / w, x: (0.5 - x - w / 2) * width, y: (0.5 - y - h / 2) * height };
  return keptInView(centred, framing.picture, framing.stage);
}

/** The point of the picture that shows at a point measured from the stage's middle. */
export function pointAt({ x, y }: Point, zoom: Zoom, framing: Framing): Point {
  const { width, height } = shownSize(framing, zoom.scale);
  return { x: 0.5 + (x - zoom.x) / width, y: 0.5 + (y - zoom.y) / height };
}

export function viewAround({ x, y }: Point, scale: number): View {
  const w = 1 / clamp(scale, 1, MAX_ZOOM);
  return { x: clamp(x - w / 2, 0, 1 - w), y: clamp(y - w / 2, 0, 1 - w), w, h: w };
}

/** All of the picture that shows. It is more than the view where the stage has another shape. */
export function visiblePart(zoom: Zoom, framing: Framing): Box {
  const { width, height } = framing.stage;
  const corner = (side: number): Point => {
    const { x, y } = pointAt({ x: (side * width) / 2, y: (side * height) / 2 }, zoom, framing);
    return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
  };
  const [from, to] = [corner(-1), corner(1)];
  return { ...from, w: to.x - from.x, h: to.y - from.y };
}
