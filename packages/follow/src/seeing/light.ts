// A cloud or the camera's exposure changes a wide stretch of the picture by one factor. A horse
// changes a small one. So the background is relit by the median change of each neighbourhood.
import { TILE } from '../frames.ts';
import { median, type Box } from '../geometry.ts';
import { markBoxes, type Picture } from './picture.ts';

/** In tiles, each way. Anything under half as large as the neighbourhood can't move its median. */
const REACH = 6;
/** Keeps the ratio of two nearly black tiles from being all noise. */
const BLACK_LIFT = 12;
/** Smaller changes are left to ordinary learning, so that errors can't pile up behind a halt. */
const SMALLEST_CHANGE = 0.006;

const sorted = new Float32Array(2 * REACH + 1);

/** The median of each value's neighbours along one line. NaN stands for a value that is unknown. */
function medianAlong(
  values: Float32Array,
  into: Float32Array,
  [first, step, length]: [number, number, number],
): void {
  for (let at = 0; at < length; at += 1) {
    let count = 0;
    const last = Math.min(length - 1, at + REACH);
    for (let near = Math.max(0, at - REACH); near <= last; near += 1) {
      const value = values[first + near * step]!;
      if (Number.isNaN(value)) continue;
      let place = count;
      for (; place > 0 && sorted[place - 1]! > value; place -= 1)
        sorted[place] = sorted[place - 1]!;
      sorted[place] = value;
      count += 1;
    }
    into[first + at * step] =
      count > 2 ? (sorted[count >> 1]! + sorted[(count - 1) >> 1]!) / 2 : NaN;
  }
}

/** How much brighter each tile of one channel has become. */
function gains(seen: Picture, background: Picture, channel: number, hidden: Uint8Array) {
  const [columns, rows] = [seen.width / TILE, seen.height / TILE];
  const ratios = new Float32Array(columns * rows);
  for (let tile = 0; tile < ratios.length; tile += 1) {
    const corner = (Math.floor(tile / columns) * seen.width + (tile % columns)) * TILE;
    let now = 0;
    let before = 0;
    for (let y = 0; y < TILE; y += 3) {
      for (let x = 0; x < TILE; x += 3) {
        const at = (corner + y * seen.width + x) * 3 + channel;
        now += seen.rgb[at]! + BLACK_LIFT;
        before += background.rgb[at]! + BLACK_LIFT;
      }
    }
    ratios[tile] = hidden[tile] ? NaN : now / before;
  }
  const level = new Float32Array(ratios.length);
  for (let row = 0; row < rows; row += 1) medianAlong(ratios, level, [row * columns, 1, columns]);
  for (let at = 0; at < columns; at += 1) medianAlong(level, ratios, [at, columns, rows]);
  if (!ratios.some(Number.isNaN)) return ratios;
  const usual = median([...ratios].filter((ratio) => !Number.isNaN(ratio))) || 1;
  return ratios.map((ratio) => ratio || usual);
}

/**
 * Brings the background into the light of `seen`, also where `movers` hide it. Returns how much
 * each tile changed, since a large change is never followed exactly.
 */
export function relight(background: Picture, seen: Picture, movers: Box[]): Float32Array {
  const { width, height, rgb } = background;
  const columns = width / TILE;
  const hidden = new Uint8Array((columns * height) / TILE);
  markBoxes(hidden, columns, TILE, movers);
  const changes = new Float32Array(hidden.length);
  for (let channel = 0; channel < 3; channel += 1) {
    const gainOf = gains(seen, background, channel, hidden);
    for (let tile = 0; tile < gainOf.length; tile += 1) {
      const gain = gainOf[tile]!;
      if (Math.abs(gain - 1) < SMALLEST_CHANGE) continue;
      changes[tile] = Math.max(changes[tile]!, Math.abs(gain - 1));
      const corner = (Math.floor(tile / columns) * width + (tile % columns)) * TILE;
      const lift = BLACK_LIFT * (gain - 1);
      for (let y = 0; y < TILE; y += 1) {
        let at = (corner + y * width) * 3 + channel;
        for (let x = 0; x < TILE; x += 1, at += 3) {
          const lit = rgb[at]! * gain + lift;
          rgb[at] = lit > 255 ? 255 : lit < 0 ? 0 : lit;
        }
      }
    }
  }
  return changes;
}
