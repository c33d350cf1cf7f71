export const MAX_ZOOM = 5;

export interface Point {
  x: number;
  y: number;
}

/** How a picture is magnified about its middle, and then how far it is moved, in points. */
export interface Zoom extends Point {
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The middle of the fingers that are down, measured from the picture's middle, and their span. */
export interface Grip extends Point {
  span: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };

const within = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

export function gripOf([first, second]: [Point, Point?], { width, height }: Size): Grip {
  const other = second ?? first;
  return {
    x: (first.x + other.x - width) / 2,
    y: (first.y + other.y - height) / 2,
    span: Math.hypot(first.x - other.x, first.y - other.y),
  };
}

/** Keeps what was under the fingers under them, without ever showing past the picture's edge. */
export function dragZoom(zoom: Zoom, from: Grip, to: Grip, { width, height }: Size): Zoom {
  const scale = within(
    from.span > 0 ? (zoom.scale * to.span) / from.span : zoom.scale,
    1,
    MAX_ZOOM,
  );
  const growth = scale / zoom.scale;
  const slack = (scale - 1) / 2;
  return {
    scale,
    x: within(to.x - (from.x - zoom.x) * growth, -slack * width, slack * width),
    y: within(to.y - (from.y - zoom.y) * growth, -slack * height, slack * height),
  };
}

/** For a mouse, or one free thumb: 2×, then 3×, then back to the whole arena. */
export function nextZoom(zoom: Zoom, size: Size): Zoom {
  if (zoom.scale >= 3) return UNZOOMED;
  const middle = { x: 0, y: 0 };
  const span = Math.floor(zoom.scale) + 1;
  return dragZoom(zoom, { ...middle, span: zoom.scale }, { ...middle, span }, size);
}
