// Eases a whole recording's shots at once. It sees ahead, so it starts each move in good time.
import { LOOKS_PER_SECOND } from '../frames.ts';
import { clamp, type Point, type View } from '../geometry.ts';
import { viewAround, type Shot } from './operator.ts';

const looks = (seconds: number): number => Math.round(seconds * LOOKS_PER_SECOND);

/** Each is how far to look either way. A closer view that lasts under twice `hold` is not taken. */
const REACH = { hold: looks(2), zoom: looks(1), pan: looks(0.85), tilt: looks(1.5) };
const CORRECTIONS = 12;

function overWindows(values: number[], reach: number, pick: (...all: number[]) => number) {
  return values.map((_, at) => pick(...values.slice(Math.max(0, at - reach), at + reach + 1)));
}

/** A weighted mean under a raised cosine. Past each end, the end's value goes on. */
function smoothed(values: number[], reach: number): number[] {
  return values.map((_, at) => {
    let sum = 0;
    for (let step = -reach; step <= reach; step += 1) {
      const weight = 1 + Math.cos((Math.PI * step) / (reach + 1));
      sum += weight * values[clamp(at + step, 0, values.length - 1)]!;
    }
    return sum / (2 * reach + 2);
  });
}

/** Never closer than a shot asks, because each span is spread as far as it is then smoothed. */
function easedSpans(shots: readonly Shot[]): number[] {
  const zooms = shots.map(({ span }) => Math.log(span));
  const held = overWindows(overWindows(zooms, REACH.hold, Math.max), REACH.hold, Math.min);
  return smoothed(overWindows(held, REACH.zoom, Math.max), REACH.zoom).map(Math.exp);
}

function easedMiddles(shots: readonly Shot[], spans: number[], axis: keyof Point): number[] {
  const allowed = (middle: number, at: number): number => {
    const half = spans[at]! / 2;
    const { keep } = shots[at]!;
    if (keep) {
      const end = keep[axis] + keep[axis === 'x' ? 'w' : 'h'];
      const [one, other] = [end - half, keep[axis] + half];
      middle = clamp(middle, Math.min(one, other), Math.max(one, other));
    }
    return clamp(middle, half, 1 - half);
  };
  const wanted = shots.map(({ centre }, at) => allowed(centre[axis], at));
  let middles = smoothed(wanted, axis === 'x' ? REACH.pan : REACH.tilt);
  // Where smoothing has cut a corner too far, the path is pushed back, and the push is smoothed.
  for (let round = 0; round < CORRECTIONS; round += 1) {
    const pushes = middles.map((middle, at) => allowed(middle, at) - middle);
    const eased = smoothed(pushes, REACH.pan);
    middles = middles.map((middle, at) => middle + 1.5 * eased[at]!);
  }
  return middles.map(allowed);
}

/** A view for each of the shots, which are `LOOKS_PER_SECOND` apart. */
export function glide(shots: readonly Shot[]): View[] {
  const spans = easedSpans(shots);
  const [across, down] = [easedMiddles(shots, spans, 'x'), easedMiddles(shots, spans, 'y')];
  return spans.map((span, at) => viewAround({ x: across[at]!, y: down[at]! }, span));
}
