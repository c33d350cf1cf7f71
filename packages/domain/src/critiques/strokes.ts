import { clamp } from '../core/index.ts';
import { MAX_STROKE_POINTS, type Annotation, type Point } from './narration.ts';

export type Stroke = Pick<Annotation, 'shape' | 'points' | 'color'>;

export interface Size {
  width: number;
  height: number;
}

const ARROW_HEAD_ANGLE = Math.PI / 6;
const ARROW_HEAD_WIDTHS = 5;
const POINT_PRECISION = 10_000;

/** Keeps a point on the picture, and short to store. */
export function picturePoint(x: number, y: number, picture: Size): Point {
  const fraction = (value: number): number =>
    Math.round(clamp(value, 0, 1) * POINT_PRECISION) / POINT_PRECISION;
  return [fraction(x / picture.width), fraction(y / picture.height)];
}

/** Scales with the picture, so that a drawing looks the same on every screen. */
export function strokeWidth({ width, height }: Size): number {
  return Math.max(3, Math.max(width, height) / 110);
}

/** Evenly spaced points, with both ends kept. */
export function thinPoints(points: Point[]): Point[] {
  if (points.length <= MAX_STROKE_POINTS) return points;
  const step = (points.length - 1) / (MAX_STROKE_POINTS - 1);
  const kept = new Set(Array.from({ length: MAX_STROKE_POINTS }, (_, n) => Math.round(n * step)));
  return points.filter((_, index) => kept.has(index));
}

function between([x1, y1]: Point, [x2, y2]: Point, share: number): Point {
  return [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share];
}

function partOf({ shape, color, points }: Stroke, share: number): Stroke {
  const [first = [0, 0]] = points;
  const drawn =
    shape === 'freehand'
      ? points.slice(0, Math.ceil(points.length * share))
      : [first, between(first, points.at(-1) ?? first, share)];
  return { shape, color, points: drawn };
}

/** The drawings on screen at narration time `t`, each as far as it had been drawn. */
export function strokesAt(annotations: readonly Annotation[], t: number): Stroke[] {
  return annotations
    .filter(({ tStart, tEnd }) => tStart <= t && t < tEnd)
    .map((drawing) => {
      const share = drawing.drawSec ? (t - drawing.tStart) / drawing.drawSec : 1;
      return share < 1 ? partOf(drawing, share) : drawing;
    });
}

/** A stroke as an SVG path over a picture of this size; empty until it has some length. */
export function strokePath({ shape, points }: Stroke, picture: Size): string {
  const scaled = points.map(([x, y]): Point => [x * picture.width, y * picture.height]);
  const from = scaled[0];
  const to = scaled.at(-1);
  if (!from || !to) return '';
  const at = ([x, y]: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

  if (shape === 'freehand') {
    const curves = scaled.map(
      (point, n) => `Q${at(point)} ${at(between(point, scaled[n + 1] ?? point, 0.5))}`,
    );
    return `M${at(from)}${curves.join('')}`;
  }

  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  if (length < 1) return '';
  if (shape === 'circle') {
    const [left, right] = [at([from[0] - length, from[1]]), at([from[0] + length, from[1]])];
    const arc = `A${at([length, length])} 0 1 0`;
    return `M${left}${arc} ${right}${arc} ${left}Z`;
  }

  const shaft = `M${at(from)}L${at(to)}`;
  if (shape === 'line') return shaft;
  const heading = Math.atan2(to[1] - from[1], to[0] - from[0]);
  const head = Math.min(length / 2, strokeWidth(picture) * ARROW_HEAD_WIDTHS);
  const barb = (side: number): string => {
    const angle = heading + side * ARROW_HEAD_ANGLE;
    return at([to[0] - head * Math.cos(angle), to[1] - head * Math.sin(angle)]);
  };
  return `${shaft}M${barb(1)}L${at(to)}L${barb(-1)}`;
}
