// Decides how to frame the subject. Its decisions jump; the live and recorded cameras ease them.
import { centreOf, clamp, grown, mix, settling, type Box, type Point } from '../geometry.ts';
import type { Subject } from './subject.ts';

/** What the operator wants at one moment. */
export interface Shot {
  centre: Point;
  /** The view's width and height, as a share of the picture's. */
  span: number;
  /** How fast the subject moves, in pictures a second. */
  velocity: Point;
  /** What must not be cut off. Null for the whole picture. */
  keep: Box | null;
}

export const WIDE_SHOT: Shot = {
  centre: { x: 0.5, y: 0.5 },
  span: 1,
  velocity: { x: 0, y: 0 },
  keep: null,
};

/** The share of the view that a horse usually fills, and the most that its box ever may. */
const FILL = { usual: 0.58, usualWidth: 0.62, most: 0.76 };
/** The zoom stays as it is while the right span is between these multiples of it. */
const HOLD = { least: 0.86, most: 1.08 };
/** How many seconds a wish to widen, or to close in, must last. */
const WAIT = { widen: 0.3, closeIn: 2 };
/** A view larger than this gains too little over the whole picture. */
const WIDEST_CLOSE_UP = 0.7;
/** Room ahead: where the horse will be in a moment, up to a share of the room that is spare. */
const LEAD = { seconds: 0.6, mostOfSpare: 0.35 };
/** The subject may stray this share of the view before the camera stirs. */
const SLACK = { x: 0.02, y: 0.04 };

/** How far to zoom in on a picture whose shorter side has this many pixels. */
export function zoomLimit(lines: number): number {
  return clamp(lines / 270, 3, 6);
}

export class Operator {
  maxZoom: number;
  /** Seconds of the subject's travel to leave room for, in a camera that can't see ahead. */
  private readonly reaction: number;
  private last: { t: number; middle: Point; shot: Shot; span: number; lead: number } | undefined;
  /** The spans that the last few seconds called for. */
  private wishes: { t: number; span: number }[] = [];

  constructor(maxZoom: number, reaction = 0) {
    this.maxZoom = maxZoom;
    this.reaction = reaction;
  }

  /** Forgets the subject's movement, so that a change of subject is not taken for a gallop. */
  cut(): void {
    this.last = undefined;
    this.wishes = [];
  }

  frame(t: number, subject: Subject | null): Shot {
    if (!subject) {
      this.cut();
      return WIDE_SHOT;
    }
    const { box } = subject;
    const last = this.last && this.last.t < t ? this.last : undefined;
    const middle = centreOf(box);
    const elapsed = last ? t - last.t : 0;
    const speed = (axis: keyof Point, seconds: number): number => {
      if (!last) return 0;
      const now = (middle[axis] - last.middle[axis]) / elapsed;
      return mix(last.shot.velocity[axis], now, settling(elapsed, seconds));
    };
    const velocity = { x: speed('x', 0.35), y: speed('y', 1) };

    const span = this.holdZoom(t, this.spanFor(subject, velocity), last?.span);
    const spare = (LEAD.mostOfSpare * Math.max(0, span - box.w)) / 2;
    const wantedLead = clamp(velocity.x * LEAD.seconds, -spare, spare);
    const lead = mix(last?.lead ?? 0, wantedLead, settling(elapsed, 0.7));
    const aim = (axis: keyof Point, wanted: number): number => {
      const slack = SLACK[axis] * span;
      return clamp(last?.shot.centre[axis] ?? wanted, wanted - slack, wanted + slack);
    };
    const shot = {
      // A little above the middle, because a rider's head is the part most easily missed.
      centre: { x: aim('x', middle.x + lead), y: aim('y', middle.y - 0.02 * span) },
      span: span > WIDEST_CLOSE_UP ? 1 : span,
      velocity,
      keep: grown(box, 0.08 * span),
    };
    this.last = { t, middle, shot, span, lead };
    return shot;
  }

  private spanFor({ box, size }: Subject, velocity: Point): number {
    const travel = 2 * this.reaction * Math.abs(velocity.x);
    return Math.max(
      1 / this.maxZoom,
      size.height / FILL.usual,
      size.width / FILL.usualWidth,
      Math.max(box.w + travel, box.h) / FILL.most,
    );
  }

  private holdZoom(t: number, span: number, held = span): number {
    this.wishes = [...this.wishes.filter((wish) => wish.t >= t - WAIT.closeIn), { t, span }];
    const since = (seconds: number): number[] =>
      this.wishes.filter((wish) => wish.t >= t - seconds).map((wish) => wish.span);
    const least = Math.min(...since(WAIT.widen));
    const most = Math.max(...since(WAIT.closeIn));
    if (least > held * HOLD.most) return least;
    return most < held * HOLD.least ? most : held;
  }
}

/** The view of a given span that is centred as near to a point as the picture allows. */
export function viewAround({ x, y }: Point, span: number): Box {
  const corner = (middle: number): number => clamp(middle - span / 2, 0, 1 - span);
  return { x: corner(x), y: corner(y), w: span, h: span };
}
