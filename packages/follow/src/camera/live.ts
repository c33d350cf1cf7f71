import { centreOf, clamp, type Box, type Point, type View } from '../geometry.ts';
import type { Mover, Sighting } from '../seeing/watcher.ts';
import { Operator, viewAround, WIDE_SHOT, zoomLimit, type Shot } from './operator.ts';
import { isFramedByHand, leadingHorses, STAND_SECONDS, tapDistance, together } from './subject.ts';

export interface LiveStatus {
  /** False while the view is, or is easing out to, the whole picture. */
  following: boolean;
  /** Every horse in view. With more than one, a tap chooses. */
  horses: Box[];
}

type Horse = Mover & { horse: number };

const REACTION_SECONDS = 0.3;
/** How stiff each movement's spring is, in radians a second. */
const STIFFNESS = { pan: 3.2, tilt: 2.2, widen: 3, closeIn: 1.5 };
const STEP_SECONDS = 1 / 60;
/** A shot is carried forward at the horse's speed for this long, and no longer if frames stop. */
const SHOT_LASTS_SECONDS = 0.5;
/** How long the followed horse may be away before another is taken up, unless a tap chose it. */
const LOYALTY_SECONDS = 10;
/** The reach of a tap, as a share of the picture. */
const TAP_REACH = 0.15;

/** A critically damped spring: the quickest way to a target that never overshoots it. */
class Spring {
  value: number;
  private speed = 0;

  constructor(value: number) {
    this.value = value;
  }

  pull(target: number, stiffness: number, seconds: number): void {
    const gap = this.value - target;
    const push = (this.speed + stiffness * gap) * seconds;
    const decay = Math.exp(-stiffness * seconds);
    this.value = target + (gap + push) * decay;
    this.speed = (this.speed - stiffness * push) * decay;
  }
}

/** Turns sightings into a moving view as they arrive. All its times are on one clock, in seconds. */
export class LiveCamera {
  status: LiveStatus = { following: false, horses: [] };

  private readonly operator = new Operator(zoomLimit(720), REACTION_SECONDS);
  private shot: Shot = WIDE_SHOT;
  private shotAt = 0;
  private shownAt: number | undefined;
  private firstScene: number | undefined;
  private horses: Horse[] = [];
  private readonly claims = new Map<number, { claim: number; seenAt: number }>();
  private chosen: number | undefined;
  private followed = '';
  private x = new Spring(0.5);
  private y = new Spring(0.5);
  /** The logarithm of the span, so that a zoom looks even. */
  private zoom = new Spring(0);

  get maxZoom(): number {
    return this.operator.maxZoom;
  }

  set maxZoom(zoom: number) {
    this.operator.maxZoom = zoom;
  }

  aim({ t, sceneStart, shake, crowded, movers }: Sighting): void {
    this.firstScene ??= sceneStart;
    const onAStand = sceneStart === this.firstScene || t - sceneStart >= STAND_SECONDS;
    this.horses = onAStand ? movers.filter((each): each is Horse => each.horse !== null) : [];
    const wanted = crowded && this.chosen === undefined ? [] : this.wantedHorses(t);
    const shown = this.horses.filter(({ horse }) => wanted.includes(horse));
    const followed = shown.map(({ horse }) => horse).join();
    if (followed !== this.followed) this.operator.cut();
    this.followed = followed;

    const subject = together(shown);
    this.shot = this.operator.frame(
      t,
      subject && isFramedByHand(shake, subject.size.height) ? null : subject,
    );
    this.shotAt = t;
    this.status = { following: this.shot.span < 1, horses: this.horses.map(({ box }) => box) };
  }

  /** Follows the horse at a point of the whole picture from now on. False if there is none there. */
  choose(tap: Point): boolean {
    const distance = ({ box }: Horse): number => tapDistance(tap, box);
    const [nearest] = [...this.horses].sort((a, b) => distance(a) - distance(b));
    if (!nearest || distance(nearest) > TAP_REACH) return false;
    this.chosen = nearest.horse;
    return true;
  }

  /** Carries on from a view that someone set by hand. */
  startFrom(view: View): void {
    const { x, y } = centreOf(view);
    [this.x, this.y, this.zoom] = [new Spring(x), new Spring(y), new Spring(Math.log(view.w))];
    this.shownAt = undefined;
  }

  /** Where to look. Ask for each frame that is drawn. */
  viewAt(t: number): View {
    const elapsed = clamp(t - (this.shownAt ?? t), 0, 2);
    const steps = Math.ceil(elapsed / STEP_SECONDS);
    for (let left = steps - 1; left >= 0; left -= 1) {
      this.move(t - (left * elapsed) / steps, elapsed / steps);
    }
    this.shownAt = t;
    return viewAround({ x: this.x.value, y: this.y.value }, this.span);
  }

  private get span(): number {
    return this.zoom.value > -1e-3 ? 1 : Math.exp(this.zoom.value);
  }

  private move(t: number, seconds: number): void {
    const { centre, velocity, keep } = this.shot;
    const age = Math.max(0, t - this.shotAt);
    // A spring trails a moving target by 2 / stiffness seconds, so it aims that far ahead.
    const ahead = (stiffness: number): number =>
      age < SHOT_LASTS_SECONDS ? age + 2 / stiffness : 0;
    const target = {
      x: centre.x + velocity.x * ahead(STIFFNESS.pan),
      y: centre.y + velocity.y * ahead(STIFFNESS.tilt),
    };
    // While the camera is behind the horse, it widens to keep it in.
    const reach = (start: number, length: number, middle: number): number =>
      2 * Math.max(middle - Math.max(0, start), Math.min(1, start + length) - middle);
    const needed = keep
      ? Math.max(reach(keep.x, keep.w, this.x.value), reach(keep.y, keep.h, this.y.value))
      : 1;
    const zoom = Math.log(Math.min(1, Math.max(this.shot.span, needed)));
    this.zoom.pull(zoom, zoom > this.zoom.value ? STIFFNESS.widen : STIFFNESS.closeIn, seconds);

    // With no subject it widens where it is, and the picture's edges bring it to the middle.
    const aim = keep ? target : { x: this.x.value, y: this.y.value };
    const { x, y } = centreOf(viewAround(aim, Math.min(this.span, this.shot.span)));
    this.x.pull(x, STIFFNESS.pan, seconds);
    this.y.pull(y, STIFFNESS.tilt, seconds);
  }

  /** Only the horses that it follows add to their claims, so a newcomer never takes the picture. */
  private wantedHorses(t: number): number[] {
    const { claims } = this;
    for (const [horse, { seenAt }] of claims)
      if (t - seenAt > LOYALTY_SECONDS) claims.delete(horse);
    const elapsed = clamp(t - this.shotAt, 0, 1);
    const settled = [...claims.values()].some(({ claim }) => claim > 0.3);
    for (const { horse, size } of this.horses) {
      const known = claims.get(horse);
      if (!known && settled) continue;
      // Each starts with a few seconds' claim, so that being noticed a moment sooner decides nothing.
      const claim = (known?.claim ?? 2 * size.height) + elapsed * size.height;
      claims.set(horse, { claim, seenAt: t });
    }
    if (this.chosen !== undefined) return [this.chosen];
    return leadingHorses(new Map([...claims].map(([horse, { claim }]) => [horse, claim])));
  }
}
