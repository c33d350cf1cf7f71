// Joins the foreign pixels of a frame into things, and measures each.
import { area, gapBetween, union, type Box } from '../geometry.ts';
import { SAME, type Background } from './background.ts';
import { unlikeness, type Colour, type Picture } from './picture.ts';

/** Sums over a thing's pixels. They add up when two pieces are joined. */
const NO_SUMS = {
  pixels: 0,
  /** How much its pixels differ from the background, and from the frame before. */
  difference: 0,
  change: 0,
  /** Steps across its outline, and their total contrast in the frame and in the background. */
  outline: 0,
  outlineSeen: 0,
  outlineBehind: 0,
  /** Its pixels, with those that look like shadow counting for little, and their moments. */
  body: 0,
  x: 0,
  y: 0,
  xx: 0,
  yy: 0,
  red: 0,
  green: 0,
  blue: 0,
};
type Sums = typeof NO_SUMS;
const SUM_NAMES = Object.keys(NO_SUMS) as (keyof Sums)[];

export interface Blob {
  box: Box;
  sums: Sums;
}

const SMALLEST_PIECE = 5;
const SMALLEST_THING = 20;
/** Bounds the work on a frame that is full of rain or leaves. */
const MOST_PIECES = 80;
const SHADOW_WEIGHT = 0.1;

/** Whether a pixel is the background, only dimmer. */
function isShadow(seen: Uint8Array, behind: Uint8Array, at: number): boolean {
  const red = seen[at]! / (behind[at]! + 1);
  const green = seen[at + 1]! / (behind[at + 1]! + 1);
  const blue = seen[at + 2]! / (behind[at + 2]! + 1);
  return green > 0.45 && green < 1 && Math.abs(red - green) < 0.07 && Math.abs(blue - green) < 0.12;
}

/** Finds the connected pieces of a frame. It keeps its working memory from one frame to the next. */
export class PieceFinder {
  private readonly background: Background;
  private readonly visited: Uint8Array;
  private readonly queue: Int32Array;

  constructor(background: Background) {
    this.background = background;
    this.visited = new Uint8Array(background.verdicts.length);
    this.queue = new Int32Array(background.verdicts.length);
  }

  /** The pieces that are made of pixels with one verdict, largest first. */
  find(verdict: number, seen: Picture, before: Picture): Blob[] {
    const { verdicts } = this.background;
    const pieces: Blob[] = [];
    this.visited.fill(0);
    for (let at = verdicts.indexOf(verdict); at >= 0; at = verdicts.indexOf(verdict, at + 1)) {
      if (this.visited[at]) continue;
      const count = this.flood(at);
      if (count >= SMALLEST_PIECE) pieces.push(this.measure(count, seen, before));
    }
    return pieces.sort((a, b) => b.sums.pixels - a.sums.pixels).slice(0, MOST_PIECES);
  }

  /** Queues the pixels like `first` that are joined to it, across gaps of one, and counts them. */
  private flood(first: number): number {
    const { visited, queue } = this;
    const { verdicts, picture } = this.background;
    const { width, height } = picture;
    let count = 1;
    queue[0] = first;
    visited[first] = 1;
    for (let next = 0; next < count; next += 1) {
      const x = queue[next]! % width;
      const y = (queue[next]! - x) / width;
      for (let row = Math.max(0, y - 2); row <= Math.min(height - 1, y + 2); row += 1) {
        const last = row * width + Math.min(width - 1, x + 2);
        for (let near = row * width + Math.max(0, x - 2); near <= last; near += 1) {
          if (verdicts[near] !== verdicts[first] || visited[near]) continue;
          visited[near] = 1;
          queue[count++] = near;
        }
      }
    }
    return count;
  }

  private measure(count: number, { data: rgb }: Picture, before: Picture): Blob {
    const { verdicts, picture } = this.background;
    const { width, height, data: behind } = picture;
    const sums = { ...NO_SUMS, pixels: count };
    const steps = [-2, 2, -2 * width, 2 * width];
    let [left, top, right, bottom] = [width, height, 0, 0];
    for (const pixel of this.queue.subarray(0, count)) {
      const x = pixel % width;
      const y = (pixel - x) / width;
      const at = pixel * 4;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
      sums.difference += unlikeness(rgb, at, behind, at);
      sums.change += unlikeness(rgb, at, before.data, at);

      const weight = isShadow(rgb, behind, at) ? SHADOW_WEIGHT : 1;
      sums.body += weight;
      sums.x += weight * x;
      sums.y += weight * y;
      sums.xx += weight * x * x;
      sums.yy += weight * y * y;
      sums.red += weight * rgb[at]!;
      sums.green += weight * rgb[at + 1]!;
      sums.blue += weight * rgb[at + 2]!;

      if (x < 2 || y < 2 || x >= width - 2 || y >= height - 2) continue;
      for (const step of steps) {
        if (verdicts[pixel + step] !== SAME) continue;
        sums.outline += 1;
        sums.outlineSeen += unlikeness(rgb, at, rgb, at + step * 4);
        sums.outlineBehind += unlikeness(behind, at, behind, at + step * 4);
      }
    }
    return { box: { x: left, y: top, w: right - left + 1, h: bottom - top + 1 }, sums };
  }
}

/** A ghost is the place that something has left: it is still, and its outline is the background's. */
export function isGhost({ sums }: Blob): boolean {
  const outlined = sums.outlineBehind > 1.4 * sums.outlineSeen + 2 * sums.outline;
  return outlined && sums.change < 0.5 * sums.difference;
}

/** A solid thing has a sharp outline of its own. Leaves, a cloud and its shadow have none. */
export function isSolid({ box, sums }: Blob): boolean {
  const outlined = sums.outlineSeen > 1.3 * sums.outlineBehind + 8 * sums.outline;
  return outlined && sums.pixels > 0.15 * area(box);
}

/** Whether the frame shows anything there. It doesn't where only the background is wrong. */
export function hasOutline({ sums }: Blob): boolean {
  return sums.outlineSeen > sums.outlineBehind + 3 * sums.outline;
}

/** Width over height, from the spread of its pixels, so that an arm or a tail hardly counts. */
export function breadthOf({ sums }: Blob): number {
  const spread = (squares: number, total: number): number =>
    squares / sums.body - (total / sums.body) ** 2 + 1 / 12;
  return Math.sqrt(spread(sums.xx, sums.x) / spread(sums.yy, sums.y));
}

export function colourOf({ sums }: Blob): Colour {
  return [sums.red / sums.body, sums.green / sums.body, sums.blue / sums.body];
}

/** Two tall pieces side by side are more likely two things than one above another are. */
function belongTogether(a: Box, b: Box): boolean {
  const [one, other] = [Math.max(a.w, a.h), Math.max(b.w, b.h)];
  const abreast = Math.min(a.h, b.h) > 0.6 * union(a, b).h;
  const reach = (abreast ? 0.12 : 0.25) * Math.max(one, other);
  return gapBetween(a, b) <= 1 + Math.min(reach, 0.7 * Math.min(one, other));
}

function joined(a: Blob, b: Blob): Blob {
  const sums = { ...a.sums };
  for (const name of SUM_NAMES) sums[name] += b.sums[name];
  return { box: union(a.box, b.box), sums };
}

/** A rail, or breeches of the sand's colour, cuts a horse into pieces. This joins them again. */
export function joinPieces(pieces: Blob[]): Blob[] {
  let groups: Blob[][] = [];
  for (const piece of pieces) {
    const near = groups.filter((group) => group.some(({ box }) => belongTogether(box, piece.box)));
    groups = [...groups.filter((group) => !near.includes(group)), [...near.flat(), piece]];
  }
  return groups
    .map((group) => group.reduce(joined))
    .filter(({ sums }) => sums.pixels >= SMALLEST_THING);
}
