import {
  area,
  boxAround,
  centreOf,
  clamp,
  gapBetween,
  grown,
  intersection,
  mix,
  settling,
  union,
  type Box,
  type Point,
  type Size,
} from '../geometry.ts';
import { breadthOf, colourOf, hasOutline, isSolid, type Blob } from './blobs.ts';
import type { Colour } from './picture.ts';

/** From the side, a horse is about as wide as it is tall. A person is narrower, and a car wider. */
const HORSE_BREADTH = { least: 0.68, most: 2.1 };
/** In pixels of a frame. Anything smaller could as well be a bird. */
const SMALLEST_HORSE = 8;
/** As a share of the picture. A wider horse needs no following, and a fence may pass for one. */
const WIDEST_HORSE = 0.7;
/** A horse that comes straight at the camera is as narrow as a person, so a share will do. */
const HORSE_EVIDENCE = { seconds: 0.9, share: 0.3, shareToStay: 0.12, unbroken: 2 };
/** How long something may be out of sight, in seconds, before it is given up. */
const PATIENCE = {
  unproven: 0.4,
  atTheEdge: 0.4,
  hidden: 2.5,
  inACrowd: 4,
  faded: 8,
  toTravel: 20,
};
/** A horse's blob that is suddenly this many times its size has something else in it. */
const SWOLLEN = 1.6;
/** One that is suddenly under this share of it is only a part, such as a grey's head over pale sand. */
const PARTLY_SEEN = 0.6;

/** How unlike two coats are, from 0 for the same to about 1 for a bay and a grey. */
export function coatDistance(a: Colour, b: Colour): number {
  const [one, other] = [a[0] + a[1] + a[2] + 90, b[0] + b[1] + b[2] + 90];
  const tint = Math.hypot(a[0] / one - b[0] / other, a[2] / one - b[2] / other);
  return Math.abs(Math.log(one / other)) + 4 * tint;
}

/** One moving thing, followed from frame to frame. Lengths are in pixels of a frame. */
export class Track {
  readonly id: number;
  readonly bornAt: number;
  seenAt: number;
  /** Where it is thought to be. */
  box: Box;
  /** Holds all of it. It is larger than `box` while that is a guess. */
  bounds: Box;
  /** Its usual size, which a moment half hidden doesn't change. */
  size: Size;
  coat: Colour;
  /** It has gone somewhere, which leaves and shadows on a wall never do. */
  travelled = false;
  isHorse = false;
  /** Where it stood before it first moved, if it was there when the background was taken. */
  stoodAt: Box | null = null;

  private readonly picture: Size;
  private readonly start: Box;
  /** Its length when it had first travelled. */
  private firstLength: number | undefined;
  private velocity: Point = { x: 0, y: 0 };
  private updatedAt: number;
  private aloneAt: number;
  private outlinedAt: number;
  private solidAt = -Infinity;
  /** Tracks that it has been well apart from, which are therefore no part of it. */
  private readonly strangers = new WeakSet<Track>();
  private pixels: number;
  private seconds = { solid: 0, unsolid: 0, horseShaped: 0, unbroken: 0 };

  constructor(id: number, blob: Blob, t: number, picture: Size) {
    this.id = id;
    this.picture = picture;
    this.bornAt = this.seenAt = this.updatedAt = this.aloneAt = this.outlinedAt = t;
    this.box = this.bounds = this.start = blob.box;
    this.size = { width: blob.box.w, height: blob.box.h };
    this.coat = colourOf(blob);
    this.pixels = blob.sums.pixels;
  }

  private get length(): number {
    return Math.max(this.size.width, this.size.height);
  }

  private get atTheEdge(): boolean {
    const { x, y, w, h } = this.box;
    return x < 3 || y < 3 || x + w > this.picture.width - 3 || y + h > this.picture.height - 3;
  }

  private get standing(): boolean {
    return this.isHorse && Math.hypot(this.velocity.x, this.velocity.y) < this.length / 20;
  }

  expectedAt(t: number): Box {
    const elapsed = Math.min(1, t - this.updatedAt);
    const { box, velocity } = this;
    return { ...box, x: box.x + velocity.x * elapsed, y: box.y + velocity.y * elapsed };
  }

  /** How badly a blob fits this track. Infinity if it can't be the same thing. */
  misfit(blob: Blob, t: number): number {
    const expected = this.expectedAt(t);
    const reach = this.length * (0.3 + 0.6 * (t - this.seenAt));
    if (gapBetween(expected, blob.box) > reach) return Infinity;
    if (blob.sums.pixels < 0.1 * this.pixels && !this.atTheEdge) return Infinity;
    const [here, there] = [centreOf(expected), centreOf(blob.box)];
    return (
      Math.hypot(here.x - there.x, here.y - there.y) / this.length +
      Math.abs(Math.log(blob.box.h / this.size.height)) +
      0.5 * Math.abs(Math.log(blob.sums.pixels / this.pixels)) +
      2 * coatDistance(this.coat, colourOf(blob))
    );
  }

  /** Whether it is expected to be a part of this blob. */
  isWithin(blob: Blob, t: number): boolean {
    const expected = this.expectedAt(t);
    return area(intersection(expected, blob.box)) > 0.4 * area(expected);
  }

  /** Whether to keep it from being learnt as background. A slow horse needs a while to travel. */
  isReal(t: number): boolean {
    if (this.travelled) return t - this.outlinedAt < PATIENCE.faded;
    return t - this.solidAt < PATIENCE.hidden && t - this.bornAt < PATIENCE.toTravel;
  }

  /** `bounds`, with whatever has always been beside it: legs can pass for a small horse. */
  boundsWithParts(tracks: readonly Track[], t: number): Box {
    let whole = this.bounds;
    for (const other of tracks) {
      if (other === this || this.strangers.has(other)) continue;
      const gap = gapBetween(this.box, other.box) / Math.max(this.length, other.length);
      if (gap > 1) this.strangers.add(other);
      const substantial = other.seenAt === t && other.isReal(t) && other.pixels > this.pixels / 3;
      if (gap < 0.5 && substantial) whole = union(whole, other.box);
    }
    return whole;
  }

  /** It was seen, in a blob that no other track claims. */
  see(blob: Blob, t: number): void {
    if (hasOutline(blob)) this.outlinedAt = t;
    const swollen = blob.box.w > SWOLLEN * this.length || blob.box.h > SWOLLEN * this.size.height;
    if (this.isHorse && swollen && t - this.aloneAt < PATIENCE.inACrowd) this.seeInCrowd(blob, t);
    else this.seeAlone(blob, t);
  }

  private seeAlone(blob: Blob, t: number): void {
    const elapsed = t - this.updatedAt;
    const last = this.box;
    const wasAlone = this.aloneAt === this.updatedAt;
    this.moveTo(blob.box, t, wasAlone);
    this.bounds = blob.box;
    this.seenAt = this.aloneAt = t;

    const steady = Math.abs(Math.log(blob.box.h / last.h)) < 0.3;
    if (isSolid(blob)) this.solidAt = t;
    this.weigh(blob, steady && this.solidAt === t, Math.min(elapsed, 0.5));
    if (this.isHorse && this.atTheEdge && blob.sums.pixels < this.pixels) return;
    const { width, height } = this.size;
    const inPart =
      this.isHorse &&
      blob.box.h < PARTLY_SEEN * height &&
      blob.sums.pixels < PARTLY_SEEN * this.pixels;
    if (inPart) this.bounds = grown(blob.box, 0, height - blob.box.h);
    // A horse that stands can't change its size: it is being hidden, or joined by someone.
    const share = settling(elapsed, this.standing ? 20 : inPart ? 4 : this.isHorse ? 0.8 : 0.25);
    this.size = { width: mix(width, blob.box.w, share), height: mix(height, blob.box.h, share) };
    this.pixels = mix(this.pixels, blob.sums.pixels, share);
    const [red, green, blue] = colourOf(blob);
    const fade = this.isHorse ? settling(elapsed, 3) : share;
    const [r, g, b] = this.coat;
    this.coat = [mix(r, red, fade), mix(g, green, fade), mix(b, blue, fade)];
  }

  /** It is somewhere in a blob that it shares. It is taken to carry on as it was going. */
  seeInCrowd(blob: Blob, t: number): void {
    if (hasOutline(blob)) this.outlinedAt = t;
    const crowd = blob.box;
    const w = Math.min(this.size.width, crowd.w);
    const h = Math.min(this.size.height, crowd.h);
    const { x, y } = boxAround(centreOf(this.expectedAt(t)), w, h);
    const box = {
      x: clamp(x, crowd.x, crowd.x + crowd.w - w),
      y: clamp(y, crowd.y, crowd.y + crowd.h - h),
    };
    this.moveTo({ ...box, w, h }, t, true);
    const hidden = t - this.aloneAt;
    const doubt = 0.1 + 0.3 * hidden * Math.max(1, hidden);
    this.bounds = intersection(crowd, grown(this.box, w * doubt, (h * doubt) / 4));
    this.seenAt = t;
  }

  /** It was not seen, so it is taken to carry on as it was going, less and less surely. */
  miss(t: number): void {
    this.box = this.expectedAt(t);
    this.updatedAt = t;
    const { width, height } = this.size;
    const doubt = 0.3 * (t - this.seenAt);
    this.bounds = boxAround(centreOf(this.box), width * (1 + 2 * doubt), height * (1 + doubt));
  }

  /** Notes a ghost, if this is what left it. */
  claim(ghost: Box): void {
    const reach = this.firstLength ?? this.length;
    if (gapBetween(ghost, this.start) > reach / 2 || gapBetween(this.box, this.start) > 2 * reach)
      return;
    if (Math.max(ghost.w, ghost.h) > 1.5 * reach) return;
    this.stoodAt = union(this.stoodAt ?? ghost, ghost);
  }

  isLost(t: number): boolean {
    if (!this.isHorse && t - this.aloneAt > PATIENCE.inACrowd) return true;
    const hidden = this.atTheEdge ? PATIENCE.atTheEdge : PATIENCE.hidden;
    return t - this.seenAt > (this.travelled ? hidden : PATIENCE.unproven);
  }

  private moveTo(box: Box, t: number, measured: boolean): void {
    const elapsed = t - this.updatedAt;
    const [from, to] = [centreOf(this.box), centreOf(box)];
    const share = measured ? settling(elapsed, Math.min(0.5, t - this.bornAt)) : 0;
    this.velocity = {
      x: mix(this.velocity.x, (to.x - from.x) / elapsed, share),
      y: mix(this.velocity.y, (to.y - from.y) / elapsed, share / 2),
    };
    this.box = box;
    this.updatedAt = t;
  }

  /** Gathers the evidence that it is a thing, and that the thing is a horse. */
  private weigh(blob: Blob, solid: boolean, elapsed: number): void {
    const { seconds, start, box } = this;
    if (this.standing) return;
    if (!solid) {
      seconds.unsolid += elapsed;
      return;
    }
    seconds.solid += elapsed;
    const breadth = breadthOf(blob);
    const shaped = breadth > HORSE_BREADTH.least && breadth < HORSE_BREADTH.most;
    const sized = box.h >= SMALLEST_HORSE && box.w < WIDEST_HORSE * this.picture.width;
    const likeAHorse = shaped && sized && !this.atTheEdge;
    if (likeAHorse) seconds.horseShaped += elapsed;
    seconds.unbroken = likeAHorse ? seconds.unbroken + elapsed : 0;

    // Both sides must have moved the same way, since a blob that only grows has gone nowhere.
    const moved = (near: number, far: number): number =>
      near * far > 0 ? Math.min(Math.abs(near), Math.abs(far)) : 0;
    const distance = Math.hypot(
      moved(box.x - start.x, box.x + box.w - start.x - start.w),
      moved(box.y - start.y, box.y + box.h - start.y - start.h),
    );
    const mostlySolid = seconds.solid > Math.min(2, 0.4 + seconds.unsolid / 2);
    this.travelled ||= mostlySolid && distance > Math.max(5, 0.3 * box.h);
    if (this.travelled) this.firstLength ??= this.length;
    const share = this.isHorse ? HORSE_EVIDENCE.shareToStay : HORSE_EVIDENCE.share;
    const enough = Math.max(HORSE_EVIDENCE.seconds, share * seconds.solid);
    this.isHorse =
      this.travelled &&
      (seconds.horseShaped > enough || seconds.unbroken > HORSE_EVIDENCE.unbroken);
  }
}
