// The studio's ways to zoom and pan. Each takes the framing that shows, and gives the next.
import { framingShift, MAX_ZOOM, type Framing } from '@railside/domain/critiques';
import { followGrip, gripBetween, type Grip, type Point, type Size, type Zoom } from '../zoom';

export type Move = (framing: Framing) => Framing;

const STEPS = [1, 2, 3, 4, MAX_ZOOM];
/** The share of what is showing that one press of a key moves it by. */
const KEY_PAN = 0.1;

/** A framing as a transform of a picture of this size. */
export function zoomOf(framing: Framing, { width, height }: Size): Zoom {
  const [across, down] = framingShift(framing);
  return { scale: framing.scale, x: across * width, y: down * height };
}

/** The grips are measured from the picture's top left corner. */
function regrip(from: Grip, to: Grip, picture: Size): Move {
  const { width, height } = picture;
  const centred = (grip: Grip): Grip => ({
    ...grip,
    x: grip.x - width / 2,
    y: grip.y - height / 2,
  });
  return (framing) => {
    const { x, y, scale } = followGrip(
      zoomOf(framing, picture),
      centred(from),
      centred(to),
      MAX_ZOOM,
    );
    return { x: 0.5 - x / (scale * width), y: 0.5 - y / (scale * height), scale };
  };
}

/** One finger pans and two pinch. What was under them stays under them. */
export function dragBy(before: readonly Point[], now: readonly Point[], picture: Size): Move {
  if (before.length !== now.length) return (framing) => framing;
  return regrip(gripBetween(before), gripBetween(now), picture);
}

/** For a wheel: what is under the pointer stays under it. */
export function growAt(pointer: Point, growth: number, picture: Size): Move {
  return regrip({ ...pointer, span: 1 }, { ...pointer, span: growth }, picture);
}

export const zoomIn: Move = (framing) => ({
  ...framing,
  scale: STEPS.find((step) => step > framing.scale) ?? MAX_ZOOM,
});

export const zoomOut: Move = (framing) => ({
  ...framing,
  scale: STEPS.findLast((step) => step < framing.scale) ?? 1,
});

export function panBy(across: number, down: number): Move {
  return ({ x, y, scale }) => ({
    x: x + (across * KEY_PAN) / scale,
    y: y + (down * KEY_PAN) / scale,
    scale,
  });
}
