// Paints small frames of an arena in which everything's place is known.
import type { Frame } from '../frames.ts';
import { clamp, mix, type Box, type Point, type Size } from '../geometry.ts';
import type { Colour } from '../seeing/picture.ts';

/** Where a figure's feet are, and how tall it is, as shares of the picture. */
export interface Place extends Point {
  h: number;
}

export interface Figure {
  kind: 'horse' | 'person';
  colour: Colour;
  /** Null while it is not there. */
  at(t: number): Place | null;
}

export interface Arena {
  figures: Figure[];
  /** Frames are smaller than `analysisSize` unless told, which makes tests quick. */
  size?: Size;
  /** The camera's turn, as shares of the picture. */
  camera?(t: number): Point;
  /** How bright a point is, with 1 for the usual light. */
  light?(t: number, x: number, y: number): number;
  /** How far the trees sway, in pixels. */
  wind?: number;
  /** The most that noise adds to or takes from a level. */
  noise?: number;
  /** Whether the picture is blurred, as it is while a call has a poor link. */
  blurred?(t: number): boolean;
  /** Things that stand in front of the figures, such as a jump. */
  obstacles?: Box[];
}

export const BAY: Colour = [92, 52, 28];
export const GREY: Colour = [214, 216, 220];
export const RED_COAT: Colour = [170, 40, 45];

/** Moves evenly through places, each with its time, and waits at the first and the last. */
export function through(...stops: [t: number, x: number, y: number, h: number][]): Figure['at'] {
  return (t) => {
    const next = stops.findIndex(([at]) => at > t);
    const to = stops.at(next)!;
    const from = next < 0 ? to : stops[Math.max(0, next - 1)]!;
    const share = from === to ? 0 : (t - from[0]) / (to[0] - from[0]);
    const part = (index: 1 | 2 | 3): number => mix(from[index], to[index], share);
    return { x: part(1), y: part(2), h: part(3) };
  };
}

/** Rides round an oval, and is larger on its near side. */
export function circling(seconds: number, far: number, near = far, phase = 0): Figure['at'] {
  return (t) => {
    const angle = 2 * Math.PI * (t / seconds + phase);
    const depth = (1 + Math.cos(angle)) / 2;
    return { x: 0.5 + 0.33 * Math.sin(angle), y: 0.6 + 0.2 * depth, h: mix(far, near, depth) };
  };
}

const SMALL: Size = { width: 320, height: 180 };
const WIDTHS = { horse: 1.15, person: 0.34 };

export function boxOf(arena: Arena, figure: Figure, t: number): Box | null {
  const place = figure.at(t);
  if (!place) return null;
  const { width, height } = arena.size ?? SMALL;
  const w = (place.h * WIDTHS[figure.kind] * height) / width;
  const turn = arena.camera?.(t) ?? { x: 0, y: 0 };
  return { x: place.x - w / 2 - turn.x, y: place.y - place.h - turn.y, w, h: place.h };
}

/** A fixed scatter from -1 to 1. */
function scatter(a: number, b: number): number {
  let bits = Math.imul(a, 374761393) + Math.imul(b, 668265263);
  bits = Math.imul(bits ^ (bits >>> 13), 1274126177);
  return ((bits ^ (bits >>> 16)) & 0xffff) / 0x8000 - 1;
}

const GROUND = { width: 1024, height: 512 };
const BANDS = { trees: 0.22, fence: 0.44, sand: 0.5 };
const grounds = new Map<number, Float32Array>();

function groundColour(x: number, y: number, down: number): Colour {
  const grain = (size: number): number => scatter(Math.floor(x / size), Math.floor(y / size));
  if (down < BANDS.trees + 0.04 * scatter(Math.floor(x / 14), 0)) return [150, 180, 215];
  const [leaf, sand] = [22 * grain(2) + 16 * grain(5), 5 * grain(1) + 6 * grain(4)];
  if (down < BANDS.fence) return [62 + leaf, 96 + leaf, 54 + leaf];
  if (down < BANDS.sand) return x % 32 < 2 || y % 8 < 2 ? [238, 238, 232] : [104, 136, 78];
  return [192 + sand, 162 + sand, 116 + sand];
}

/** The empty arena, for a frame of this height. It repeats sideways, so that a camera can pan. */
function ground(height: number): Float32Array {
  let rgb = grounds.get(height);
  if (rgb) return rgb;
  rgb = new Float32Array(GROUND.width * GROUND.height * 3);
  for (let y = 0; y < GROUND.height; y += 1) {
    for (let x = 0; x < GROUND.width; x += 1) {
      rgb.set(groundColour(x, y, y / height), (y * GROUND.width + x) * 3);
    }
  }
  grounds.set(height, rgb);
  return rgb;
}

type Limb = [from: Point, to: Point, radius: number, colour: Colour];

/** A figure as thick lines, in a box that is 1 high and has its middle at x = 0. */
function limbsOf({ kind, colour }: Figure, stride: number): Limb[] {
  const at = (x: number, y: number): Point => ({ x, y });
  const leg = (x: number, top: number, swing: number, ink: Colour): Limb => [
    at(x, top),
    at(x + 0.12 * swing * Math.sin(stride), 0.97),
    0.03,
    ink,
  ];
  const dark: Colour = [30, 34, 62];
  if (kind === 'person') {
    return [
      [at(0, 0.07), at(0, 0.08), 0.07, [214, 165, 130]],
      [at(0, 0.25), at(0, 0.48), 0.11, colour],
      ...[1, -1].map((swing) => leg(0.02 * swing, 0.55, swing, dark)),
    ];
  }
  return [
    [at(-0.06, 0.06), at(-0.06, 0.36), 0.06, dark],
    [at(-0.3, 0.53), at(0.17, 0.53), 0.13, colour],
    [at(0.2, 0.48), at(0.42, 0.28), 0.07, colour],
    [at(0.43, 0.28), at(0.53, 0.42), 0.045, colour],
    [at(-0.42, 0.46), at(-0.55, 0.72), 0.025, dark],
    ...[1, -1].flatMap((swing) => [leg(-0.32, 0.6, swing, colour), leg(0.2, 0.6, -swing, colour)]),
  ];
}

function paintFigure(
  { width, height, data }: Frame,
  arena: Arena,
  figure: Figure,
  t: number,
): void {
  const box = boxOf(arena, figure, t);
  if (!box) return;
  const here = figure.at(t)!;
  const facing = (figure.at(t + 0.05) ?? here).x < here.x ? -1 : 1;
  const tall = box.h * height;
  for (const [from, to, radius, colour] of limbsOf(figure, (6 * here.x * width) / tall)) {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const bottom = Math.min(height, (box.y + box.h) * height);
    const right = Math.min(width, (box.x + box.w) * width);
    for (let y = Math.max(0, Math.floor(box.y * height)); y < bottom; y += 1) {
      for (let x = Math.max(0, Math.floor(box.x * width)); x < right; x += 1) {
        const u = (facing * (x + 0.5 - (box.x + box.w / 2) * width)) / tall - from.x;
        const v = (y + 0.5 - box.y * height) / tall - from.y;
        const along = clamp((u * dx + v * dy) / (dx * dx + dy * dy), 0, 1);
        const inside = radius - Math.sqrt((u - along * dx) ** 2 + (v - along * dy) ** 2);
        const cover = clamp(inside * tall + 0.5, 0, 1);
        for (let channel = 0; channel < 3 && cover > 0; channel += 1) {
          const at = (y * width + x) * 4 + channel;
          data[at] = mix(data[at]!, colour[channel]!, cover);
        }
      }
    }
  }
}

function paintGround({ width, height, data }: Frame, arena: Arena, t: number, box: Box): void {
  const rgb = ground(height);
  const turn = arena.camera?.(t) ?? { x: 0, y: 0 };
  const gusts = Array.from(
    { length: width },
    (_, x) => (arena.wind ?? 0) * Math.sin(t * 5 + x / 23) * (0.6 + 0.4 * Math.sin(t / 2 + x / 90)),
  );
  for (let y = Math.floor(box.y * height); y < (box.y + box.h) * height; y += 1) {
    const fromY = clamp(y + turn.y * height, 0, GROUND.height - 2);
    const down = fromY % 1;
    const leafy = fromY / height < BANDS.fence - 0.01 ? 1 : 0;
    for (let x = Math.floor(box.x * width); x < (box.x + box.w) * width; x += 1) {
      const fromX = (x + turn.x * width + leafy * gusts[x]! + 64) % (GROUND.width - 1);
      const right = fromX % 1;
      let at = (Math.floor(fromY) * GROUND.width + Math.floor(fromX)) * 3;
      for (let channel = 0; channel < 3; channel += 1, at += 1) {
        const under = at + GROUND.width * 3;
        const upper = rgb[at]! + (rgb[at + 3]! - rgb[at]!) * right;
        const lower = rgb[under]! + (rgb[under + 3]! - rgb[under]!) * right;
        data[(y * width + x) * 4 + channel] = upper + (lower - upper) * down;
      }
    }
  }
}

function blur({ width, data }: Frame): void {
  for (const step of [4, width * 4]) {
    const sharp = data.slice();
    for (let at = step; at < data.length - step; at += 1) {
      data[at] = (sharp[at - step]! + sharp[at]! + sharp[at + step]!) / 3;
    }
  }
}

const stillArenas = new WeakMap<Size, Uint8ClampedArray>();

function emptyArena(arena: Arena, t: number): Uint8ClampedArray {
  const size = arena.size ?? SMALL;
  const still = !arena.camera && !arena.wind;
  const painted = still && stillArenas.get(size);
  if (painted) return painted.slice();
  const data = new Uint8ClampedArray(size.width * size.height * 4).fill(255);
  paintGround({ ...size, data }, arena, t, { x: 0, y: 0, w: 1, h: 1 });
  if (still) stillArenas.set(size, data.slice());
  return data;
}

/** The frame that the engine would be given at `t` seconds. */
export function paint(arena: Arena, t: number): Frame {
  const { width, height } = arena.size ?? SMALL;
  const data = emptyArena(arena, t);
  const frame = { width, height, data };
  const nearness = (figure: Figure): number => figure.at(t)?.y ?? 0;
  for (const figure of [...arena.figures].sort((a, b) => nearness(a) - nearness(b))) {
    paintFigure(frame, arena, figure, t);
  }
  for (const box of arena.obstacles ?? []) paintGround(frame, arena, t, box);

  if (arena.blurred?.(t)) blur(frame);

  const { light, noise = 0 } = arena;
  const seed = Math.round(t * 1000);
  for (let pixel = 0, gain = 1; pixel < width * height && (light || noise); pixel += 1) {
    if (light && pixel % 2 === 0) gain = light(t, (pixel % width) / width, pixel / width / height);
    const grain = noise * scatter(pixel, seed);
    for (let at = pixel * 4; at < pixel * 4 + 3; at += 1) data[at] = data[at]! * gain + grain;
  }
  return frame;
}
