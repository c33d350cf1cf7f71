import { MAX_ZOOM } from '@railside/domain/critiques';
import { followGrip, gripBetween, NO_ZOOM, type Point, type Zoom } from '../zoom';

const BUTTON_ZOOMS = [2, 4];

/** Follows one finger or two, given from the box's middle. What was under them stays under them. */
export function followFingers(zoom: Zoom, before: readonly Point[], now: readonly Point[]): Zoom {
  if (before.length !== now.length) return zoom;
  return followGrip(zoom, gripBetween(before), gripBetween(now), MAX_ZOOM);
}

/** For gloves, which can't pinch: 2×, 4×, then the whole picture again. */
export function nextZoom(zoom: Zoom): Zoom {
  const scale = BUTTON_ZOOMS.find((step) => step > zoom.scale);
  if (!scale) return NO_ZOOM;
  return { scale, x: (zoom.x * scale) / zoom.scale, y: (zoom.y * scale) / zoom.scale };
}
