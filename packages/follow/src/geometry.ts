export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle, by its top left corner and its size. */
export interface Box extends Point {
  w: number;
  h: number;
}

/** The part of the picture to show, from 0 to 1. It has the picture's shape, so `w` equals `h`. */
export type View = Box;

/** A view at `t` seconds. */
export interface TimedView extends View {
  t: number;
}

export const WHOLE: View = { x: 0, y: 0, w: 1, h: 1 };

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** How far a value that settles over `seconds` moves towards its target in `elapsed` seconds. */
export function settling(elapsed: number, seconds: number): number {
  return 1 - Math.exp(-elapsed / seconds);
}

export function median(values: readonly number[]): number {
  return Float64Array.from(values).sort()[values.length >> 1] ?? 0;
}

export function centreOf({ x, y, w, h }: Box): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

export function boxAround({ x, y }: Point, w: number, h: number): Box {
  return { x: x - w / 2, y: y - h / 2, w, h };
}

export function grown(box: Box, across: number, down = across): Box {
  return boxAround(centreOf(box), box.w + 2 * across, box.h + 2 * down);
}

export function union(a: Box, b: Box): Box {
  const [x, y] = [Math.min(a.x, b.x), Math.min(a.y, b.y)];
  return { x, y, w: Math.max(a.x + a.w, b.x + b.w) - x, h: Math.max(a.y + a.h, b.y + b.h) - y };
}

/** What two boxes share. It has no area if they are apart. */
export function intersection(a: Box, b: Box): Box {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const w = Math.max(0, Math.min(a.x + a.w, b.x + b.w) - x);
  return { x, y, w, h: Math.max(0, Math.min(a.y + a.h, b.y + b.h) - y) };
}

export function area({ w, h }: Box): number {
  return w * h;
}

/** The distance between the nearest edges of two boxes, or 0 if they touch. */
export function gapBetween(a: Box, b: Box): number {
  const across = Math.max(0, a.x - b.x - b.w, b.x - a.x - a.w);
  return Math.hypot(across, Math.max(0, a.y - b.y - b.h, b.y - a.y - a.h));
}

export function mixBoxes(from: Box, to: Box, share: number): Box {
  const part = (key: keyof Box): number => mix(from[key], to[key], share);
  return { x: part('x'), y: part('y'), w: part('w'), h: part('h') };
}

/** Whether `view` shows all of `box` that is inside the picture. */
export function shows(view: View, box: Box): boolean {
  const visible = intersection(box, WHOLE);
  return area(intersection(view, visible)) >= area(visible) * (1 - 1e-6);
}

/** The view at any moment of a list in time order. Between two views it moves evenly. */
export function viewAt(views: readonly TimedView[], t: number): View {
  let [low, high] = [0, views.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((views[middle]?.t ?? 0) <= t) low = middle;
    else high = middle;
  }
  const [from, to] = [views[low], views[high]];
  if (!from || !to) return WHOLE;
  return mixBoxes(from, to, to.t > from.t ? clamp((t - from.t) / (to.t - from.t), 0, 1) : 0);
}
