import { LOOKS_PER_SECOND, type Frame } from '../frames.ts';
import { median, union, type Point, type TimedView, type View } from '../geometry.ts';
import { Watcher, type Sighting } from '../seeing/watcher.ts';
import { glide } from './glide.ts';
import { Operator } from './operator.ts';
import { isFramedByHand, leadingHorses, STAND_SECONDS, tapDistance, together } from './subject.ts';
import { pathOf, type Path, type Stir, type Trail } from './trails.ts';

export interface CloseUpOptions {
  maxZoom: number;
  /** A tap on the horse to follow: a time, and a point of the whole picture. */
  choice?: (Point & { t: number }) | null;
}

export interface CloseUpPlan {
  /** Empty if a close-up would add nothing: the horse is large, filmed by hand, or not found. */
  views: TimedView[];
  /** A moment at which the horse is shown well, for a thumbnail. */
  bestSec: number;
  severalHorses: boolean;
}

/** A close-up is worth having if it is this close for a share of the ride, or for long enough. */
const WORTHWHILE = { span: 0.62, share: 0.15, seconds: 30 };
/** How much is kept of a track that is not yet known to be a horse. */
const UNPROVEN_LOOKS = 120 * LOOKS_PER_SECOND;
/** A horse that was in view this many seconds from a tap is as far as one a picture away. */
const TAP_SECONDS = 5;
const DECIMALS = 1e5;

function rounded({ x, y, w }: View, look: number): TimedView {
  const span = Math.round(w * DECIMALS);
  const corner = (at: number): number =>
    Math.min(Math.round(at * DECIMALS), DECIMALS - span) / DECIMALS;
  const t = Math.round((look / LOOKS_PER_SECOND) * 1000) / 1000;
  return { t, x: corner(x), y: corner(y), w: span / DECIMALS, h: span / DECIMALS };
}

function withoutRepeats(views: TimedView[]): TimedView[] {
  const same = (a: View, b?: View): boolean => a.x === b?.x && a.y === b.y && a.w === b.w;
  return views.filter((view, at) => !same(view, views[at - 1]) || !same(view, views[at + 1]));
}

function tappedHorse(paths: Map<number, Path>, tap: Point & { t: number }): number[] {
  let best = { horses: [] as number[], distance: Infinity };
  for (const [horse, path] of paths) {
    path.forEach((subject, look) => {
      if (!subject) return;
      const late = Math.abs(look / LOOKS_PER_SECOND - tap.t) / TAP_SECONDS;
      const distance = tapDistance(tap, subject.box) + late;
      if (distance < best.distance) best = { horses: [horse], distance };
    });
  }
  return best.horses;
}

/** Watches a recording from start to end, and then plans its close-up. It keeps no frames. */
export class RideFollower {
  private readonly watcher = new Watcher();
  private readonly shakes: number[] = [];
  private readonly crowdedLooks = new Set<number>();
  private readonly sceneLengths = new Map<number, number>();
  private readonly stirs: Stir[] = [];
  private open = new Map<number, Trail>();
  private readonly horseTrails = new Map<Trail, number>();

  /** Takes the next frame. The first is at 0 seconds, and there are `LOOKS_PER_SECOND` a second. */
  see(frame: Frame): Sighting {
    const look = this.shakes.length;
    const sighting = this.watcher.see(frame, look / LOOKS_PER_SECOND);
    const { sceneStart, shake, crowded, movers } = sighting;
    const sceneFirst = Math.round(sceneStart * LOOKS_PER_SECOND);
    this.shakes.push(shake);
    if (crowded) this.crowdedLooks.add(look);
    this.sceneLengths.set(sceneFirst, look - sceneFirst + 1);
    const open = new Map<number, Trail>();
    for (const mover of movers) {
      const trail = this.open.get(mover.track) ?? { first: look, sceneFirst, movers: [] };
      trail.movers.push(mover);
      open.set(mover.track, trail);
      if (mover.horse !== null) this.horseTrails.set(trail, mover.horse);
      else if (trail.movers.length > UNPROVEN_LOOKS && !this.horseTrails.has(trail)) {
        trail.movers.shift();
        trail.first += 1;
      }
    }
    for (const [track, trail] of this.open) {
      if (open.has(track) || this.horseTrails.has(trail)) continue;
      const boxes = trail.movers.filter(({ seen }) => seen).map(({ box }) => box);
      if (boxes.length > 1) this.stirs.push({ look, box: boxes.reduce(union) });
    }
    this.open = open;
    return sighting;
  }

  plan({ maxZoom, choice }: CloseUpOptions): CloseUpPlan {
    const paths = this.paths();
    const claim = (path: Path): number =>
      path.reduce((sum, subject) => sum + (subject?.size.height ?? 0), 0);
    const claims = new Map([...paths].map(([horse, path]) => [horse, claim(path)]));
    const horses = choice ? tappedHorse(paths, choice) : leadingHorses(claims);
    const severalHorses = paths.size > 1;

    const subjects = this.shakes.map((_, look) =>
      !choice && this.crowdedLooks.has(look)
        ? null
        : together(horses.flatMap((horse) => paths.get(horse)?.[look] ?? [])),
    );
    const heights = subjects.flatMap((subject) => (subject ? [subject.size.height] : []));
    const byHand = isFramedByHand(median(this.shakes), median(heights));
    const operator = new Operator(maxZoom);
    const views = glide(
      subjects.map((each, look) => operator.frame(look / LOOKS_PER_SECOND, each)),
    );

    const close = views.flatMap((view, look) => (view.w <= WORTHWHILE.span ? [look] : []));
    const enough = Math.min(WORTHWHILE.share * views.length, WORTHWHILE.seconds * LOOKS_PER_SECOND);
    if (byHand || close.length <= enough) return { views: [], bestSec: 0, severalHorses };
    // Side on, where its box is widest for its height, and in the middle of the view.
    const merit = (look: number): number => {
      const [{ box }, view] = [subjects[look]!, views[look]!];
      const offCentre = Math.abs(box.x + box.w / 2 - view.x - view.w / 2);
      return (Math.min(box.w, box.h) - offCentre / 2) / view.w;
    };
    const best = close.reduce((a, b) => (merit(b) > merit(a) ? b : a));
    return {
      views: withoutRepeats(views.map(rounded)),
      bestSec: best / LOOKS_PER_SECOND,
      severalHorses,
    };
  }

  /** Each horse's path, from the stretches in which the camera stood. */
  private paths(): Map<number, Path> {
    const looks = this.shakes.length;
    const standing = Math.min(looks, STAND_SECONDS * LOOKS_PER_SECOND);
    const trails = new Map<number, Trail[]>();
    for (const [trail, horse] of this.horseTrails) {
      if ((this.sceneLengths.get(trail.sceneFirst) ?? 0) < standing) continue;
      trails.set(horse, [...(trails.get(horse) ?? []), trail]);
    }
    return new Map([...trails].map(([horse, its]) => [horse, pathOf(its, this.stirs, looks)]));
  }
}
