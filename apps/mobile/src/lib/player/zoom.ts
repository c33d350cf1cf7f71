import { clamp } from '@railside/client/player';

export const MAX_ZOOM = 6;
const BUTTON_ZOOMS = [2, 4];

export interface Point {
  x: number;
  y: number;
}

/** The picture is scaled about its middle, then moved by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

interface Size {
  width: number;
  height: number;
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

function grip([first = NO_ZOOM, second = first]: readonly Point[]): Point & { spread: number } {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Follows one finger or two, given from the box's middle. What was under them stays under them. */
export function followFingers(zoom: Zoom, before: readonly Point[], now: readonly Point[]): Zoom {
  if (before.length !== now.length) return zoom;
  const [from, to] = [grip(before), grip(now)];
  const scale = clamp(zoom.scale * (from.spread ? to.spread / from.spread : 1), 1, MAX_ZOOM);
  const growth = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * growth, y: to.y - (from.y - zoom.y) * growth };
}

/** For gloves, which can't pinch: 2×, 4×, then the whole picture again. */
export function nextZoom(zoom: Zoom): Zoom {
  const scale = BUTTON_ZOOMS.find((step) => step > zoom.scale);
  if (!scale) return NO_ZOOM;
  return { scale, x: (zoom.x * scale) / zoom.scale, y: (zoom.y * scale) / zoom.scale };
}
