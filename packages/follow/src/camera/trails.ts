// Keeps what was seen of each horse in a recording, and fills in what only hindsight shows.
import { LOOKS_PER_SECOND } from '../frames.ts';
import {
  area,
  gapBetween,
  grown,
  intersection,
  median,
  mixBoxes,
  union,
  type Box,
} from '../geometry.ts';
import type { Mover } from '../seeing/watcher.ts';
import type { Subject } from './subject.ts';

/** One track's movers, one for each look from `first` on. */
export interface Trail {
  first: number;
  /** The first look of its scene. */
  sceneFirst: number;
  movers: Mover[];
}

/** A place where something moved without being known for a horse, and the look at which it ended. */
export interface Stir {
  look: number;
  box: Box;
}

/** Where one horse is at each look of the recording, if that is known. */
export type Path = (Subject | undefined)[];

/** A horse that is out of sight for longer than this may have gone anywhere. */
const LONGEST_GAP = 3 * LOOKS_PER_SECOND;
/** Trees stir everywhere until the background has learnt them. */
const SETTLING_LOOKS = 3 * LOOKS_PER_SECOND;
/** As a multiple of the area of a horse's box, both just before and just after. */
const SWOLLEN = 2;
const SIZE_REACH = 1.5 * LOOKS_PER_SECOND;

function isAtTheEdge({ x, y, w, h }: Box): boolean {
  return Math.min(x, y, 1 - x - w, 1 - y - h) < 0.01;
}

/** Until it has walked clear of its own image in the background, only parts of a horse show. */
function withItsStart(
  { first, sceneFirst, movers }: Trail,
  stirs: readonly Stir[],
  path: Path,
): void {
  const stoodAt = movers.at(-1)?.stoodAt;
  const knownAt = movers.findIndex(({ horse }) => horse !== null);
  const size = movers[knownAt]?.size;
  if (!stoodAt || !size) return;
  const room = size.width * size.height;
  const isHorseSized = (box: Box): boolean => area(box) > room / 4 && area(box) < 5 * room;
  if (!isHorseSized(stoodAt)) return;
  const clear = movers.findIndex(({ box }) => gapBetween(box, stoodAt) > 0);
  // Its first box may hold a passer-by, so only as much counts as a horse could fill.
  const spare = (length: number, filled: number): number => Math.max(0, 1.2 * length - filled);
  const reach = grown(stoodAt, spare(size.width, stoodAt.w), spare(size.height, stoodAt.h));
  const stood = intersection(reach, union(stoodAt, movers[0]!.box));
  for (const [at, mover] of movers.slice(0, clear < 0 ? undefined : clear).entries()) {
    // It covers a length behind its leading edge, and no more than the place that it left.
    const { box } = mover;
    const itsSize = at > knownAt ? mover.size : size;
    const both = union(box, stood);
    const w = Math.min(both.w, Math.max(box.w, 1.2 * itsSize.width));
    const forwards = box.x + box.w / 2 > stood.x + stood.w / 2;
    const x = forwards ? both.x + both.w - w : both.x;
    path[first + at] = { box: { ...both, x, w }, size: itsSize };
  }
  // It may have shuffled about unrecognised before it set off.
  const waited = stirs
    .filter(({ look }) => look > sceneFirst + SETTLING_LOOKS && look <= first)
    .map(({ box }) => box)
    .filter((box) => gapBetween(box, stood) < size.width && isHorseSized(box))
    .reduce(union, stood);
  for (let at = first - 1; at >= sceneFirst && !path[at]; at -= 1) path[at] = { box: waited, size };
}

/** For a moment, a horse may be joined to a fence or a hedge. Its place is then as good as unseen. */
function dropSwellings(path: Path): void {
  const areas = path.map((subject) => subject && area(subject.box));
  const usual = (from: number, to: number): number =>
    median(areas.slice(Math.max(0, from), to).filter((each) => each !== undefined)) || Infinity;
  for (const [at, itsArea = 0] of areas.entries()) {
    const around = Math.max(usual(at - LONGEST_GAP, at), usual(at + 1, at + 1 + LONGEST_GAP));
    if (itsArea > SWOLLEN * around) path[at] = undefined;
  }
}

function bridgeGaps(path: Path): void {
  let last: number | undefined;
  path.forEach((to, at) => {
    if (!to) return;
    const from = last === undefined ? undefined : path[last];
    if (from && last !== undefined && at - last <= LONGEST_GAP) {
      const leftThePicture = isAtTheEdge(from.box) && at - last > LONGEST_GAP / 3;
      for (let gap = last + 1; gap < at && !leftThePicture; gap += 1) {
        path[gap] = { box: mixBoxes(from.box, to.box, (gap - last) / (at - last)), size: to.size };
      }
    }
    last = at;
  });
}

/** A track's size lags its horse, and is wrong while the track is young. Hindsight mends both. */
function withSteadySizes(path: Path): Path {
  return path.map((subject, at) => {
    if (!subject) return subject;
    const near = path.slice(at, at + SIZE_REACH).flatMap((each) => (each ? [each.size] : []));
    const width = median(near.map((size) => size.width));
    return { ...subject, size: { width, height: median(near.map((size) => size.height)) } };
  });
}

/** Joins one horse's trails, in the order of their starts, into its path through `looks` looks. */
export function pathOf(trails: readonly Trail[], stirs: readonly Stir[], looks: number): Path {
  const path: Path = Array.from({ length: looks });
  for (const [place, trail] of trails.entries()) {
    for (const [at, mover] of trail.movers.entries())
      if (mover.seen) path[trail.first + at] = mover;
    // A horse that was seen to go elsewhere has not been standing here since the scene began.
    const earlier = trails[place - 1];
    const lastSeen = earlier?.sceneFirst === trail.sceneFirst ? earlier.movers.at(-1) : undefined;
    if (!lastSeen || gapBetween(lastSeen.box, trail.movers[0]!.box) === 0)
      withItsStart(trail, stirs, path);
  }
  dropSwellings(path);
  bridgeGaps(path);
  return withSteadySizes(path);
}
