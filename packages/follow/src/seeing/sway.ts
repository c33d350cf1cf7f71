// Measures how far the camera has turned from where it first pointed, and takes that out.
import { gapBetween, median, type Box, type Point } from '../geometry.ts';
import type { Picture } from './picture.ts';

/** Where the background's centre is in a frame, in pixels from the frame's, and its roll. */
export interface Pose extends Point {
  roll: number;
}

/** A sharp edge in the background, with its slope in brightness across and down. */
export interface Landmark extends Point {
  across: number;
  down: number;
  brightness: number;
}

const SPACING = 15;
const FAINTEST_EDGE = 4;
/** Fewer landmarks than this could all be on the horse, so they can't show that the camera moved. */
const FEWEST = 16;
/** In pixels, from one frame to the next. */
const SEARCH_REACH = 10;
const MATCHED = { well: 0.85, atAll: 0.4 };
const REFINEMENTS = 4;
/** In pixels. A turn that moves nothing by more than this is left in. */
const UNNOTICED = 0.2;

/** The sharpest edge in each patch of the background, leaving out leaves and whatever moves. */
export function findLandmarks(
  { width, height, data }: Picture,
  isCalm: (pixel: number) => boolean,
  movers: Box[],
): Landmark[] {
  const landmarks: Landmark[] = [];
  const row = width * 4;
  for (let top = SPACING / 3; top + SPACING < height; top += SPACING) {
    for (let left = SPACING / 3; left + SPACING < width; left += SPACING) {
      const patch = { x: left, y: top, w: SPACING, h: SPACING };
      if (movers.some((box) => gapBetween(box, patch) === 0)) continue;
      // Patches take turns to prefer upright and level edges, so that both directions are pinned.
      const upright = Math.floor((top + left) / SPACING) % 2 ? 1 : 0.2;
      let best: Landmark | undefined;
      let bestScore = 0;
      for (let y = top; y < top + SPACING; y += 1) {
        for (let x = left; x < left + SPACING; x += 1) {
          const green = y * row + x * 4 + 1;
          const across = (data[green + 4]! - data[green - 4]!) / 2;
          const down = (data[green + row]! - data[green - row]!) / 2;
          const score = across * across * upright + down * down * (1.2 - upright);
          if (score <= bestScore || !isCalm(y * width + x)) continue;
          bestScore = score;
          best = { x, y, across, down, brightness: data[green]! };
        }
      }
      if (best && Math.hypot(best.across, best.down) >= FAINTEST_EDGE) landmarks.push(best);
    }
  }
  return landmarks;
}

function placed({ width, height }: Picture, pose: Pose, { x, y }: Point): Point {
  return {
    x: x + pose.x - pose.roll * (y - height / 2),
    y: y + pose.y + pose.roll * (x - width / 2),
  };
}

/** Green stands in for brightness. Outside the frame it is NaN. */
function brightnessAt({ width, height, data }: Picture, x: number, y: number): number {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return NaN;
  const right = x - (x | 0);
  const at = ((y | 0) * width + (x | 0)) * 4 + 1;
  const below = at + width * 4;
  const upper = data[at]! + (data[at + 4]! - data[at]!) * right;
  const lower = data[below]! + (data[below + 4]! - data[below]!) * right;
  return upper + (lower - upper) * (y - (y | 0));
}

/** The share of the landmarks whose edge is where `pose` says. Slopes outlast a change of light. */
function matchedShare(frame: Picture, landmarks: Landmark[], pose: Pose): number {
  let matched = 0;
  for (const landmark of landmarks) {
    const { x, y } = placed(frame, pose, landmark);
    const across = (brightnessAt(frame, x + 1, y) - brightnessAt(frame, x - 1, y)) / 2;
    const down = (brightnessAt(frame, x, y + 1) - brightnessAt(frame, x, y - 1)) / 2;
    const error = (across - landmark.across) ** 2 + (down - landmark.down) ** 2;
    if (error < 0.45 * (landmark.across ** 2 + landmark.down ** 2)) matched += 1;
  }
  return matched / landmarks.length;
}

/** The best whole-pixel step from `from`. A longer step must match more to be believed. */
function searched(frame: Picture, landmarks: Landmark[], from: Pose): Pose {
  const some = landmarks.filter((_, at) => at % Math.ceil(landmarks.length / 70) === 0);
  let best = from;
  let bestScore = matchedShare(frame, some, from) + FEWEST / 2 / landmarks.length;
  for (let down = -SEARCH_REACH; down <= SEARCH_REACH; down += 1) {
    for (let across = -SEARCH_REACH; across <= SEARCH_REACH; across += 1) {
      const pose = { x: from.x + across, y: from.y + down, roll: from.roll };
      const score = matchedShare(frame, some, pose) - 0.004 * Math.hypot(across, down);
      if (score > bestScore) [best, bestScore] = [pose, score];
    }
  }
  return best;
}

/** One step of Lucas and Kanade's method, in which landmarks that disagree count for little. */
function refined(frame: Picture, landmarks: Landmark[], pose: Pose): Pose {
  const seen = landmarks.flatMap((landmark) => {
    const { x, y } = placed(frame, pose, landmark);
    const brightness = brightnessAt(frame, x, y);
    return brightness >= 0 ? [{ landmark, brightness }] : [];
  });
  const gain = median(seen.map((each) => (each.brightness + 1) / (each.landmark.brightness + 1)));
  const radius = Math.hypot(frame.width, frame.height) / 4;
  const clues = seen.map(({ landmark, brightness }) => {
    const slope = Math.hypot(landmark.across, landmark.down);
    const [x, y] = [landmark.across / slope, landmark.down / slope];
    const roll =
      (y * (landmark.x - frame.width / 2) - x * (landmark.y - frame.height / 2)) / radius;
    const offBy = (landmark.brightness + 1 - (brightness + 1) / gain) / slope;
    return { x, y, roll, offBy, weight: 1 / (1 + 4 * offBy * offBy) };
  });

  const next = { ...pose };
  for (const axis of ['x', 'y', 'roll'] as const) {
    let [pull, firmness, support] = [0, 0, 0];
    for (const clue of clues) {
      pull += clue.weight * clue[axis] * clue.offBy;
      firmness += clue.weight * clue[axis] ** 2;
      support += clue[axis] ** 2;
    }
    if (support < FEWEST / 2) continue;
    const step = pull / (firmness + 1);
    for (const clue of clues) clue.offBy -= step * clue[axis];
    next[axis] += axis === 'roll' ? step / radius : step;
  }
  return next;
}

/** The camera's pose in this frame, or null if the background can't be found in it. */
export function findPose(frame: Picture, landmarks: Landmark[], last: Pose): Pose | null {
  if (landmarks.length < FEWEST) return last;
  const near = matchedShare(frame, landmarks, last) >= MATCHED.well;
  let pose = near ? last : searched(frame, landmarks, last);
  for (let step = 0, moved = Infinity; step < REFINEMENTS && moved > UNNOTICED / 4; step += 1) {
    const next = refined(frame, landmarks, pose);
    moved = Math.hypot(next.x - pose.x, next.y - pose.y, (next.roll - pose.roll) * frame.width);
    pose = next;
  }
  return matchedShare(frame, landmarks, pose) >= MATCHED.atAll ? pose : null;
}

/** Two of a pixel's four bytes, which can be multiplied together without running into each other. */
const LANES = 0x00ff00ff;

/** Mixes two pixels, with `share` 256ths of the second. */
function blend(a: number, b: number, share: number): number {
  const rest = 256 - share;
  const even = (Math.imul(a & LANES, rest) + Math.imul(b & LANES, share) + 0x800080) | 0;
  const odd =
    (Math.imul((a >> 8) & LANES, rest) + Math.imul((b >> 8) & LANES, share) + 0x800080) | 0;
  return ((even >> 8) & LANES) | (odd & ~LANES);
}

/** Redraws a frame as if the camera had not moved. What it no longer shows is the background's. */
export function steady(frame: Picture, pose: Pose, background: Picture, into: Picture): void {
  const { width, height, pixels } = frame;
  if (Math.hypot(pose.x, pose.y) + (Math.abs(pose.roll) * width) / 2 < UNNOTICED) {
    into.pixels.set(pixels);
    return;
  }
  for (let y = 0, to = 0; y < height; y += 1) {
    const start = placed(frame, pose, { x: 0, y });
    const left = Math.floor(start.x);
    const across = Math.floor((start.x - left) * 256);
    for (let x = 0; x < width; x += 1, to += 1) {
      const fromX = left + x;
      const fromY = start.y + x * pose.roll;
      if (fromX < 0 || fromY < 0 || fromX >= width - 1 || fromY >= height - 1) {
        into.pixels[to] = background.pixels[to]!;
        continue;
      }
      const at = (fromY | 0) * width + fromX;
      const upper = blend(pixels[at]!, pixels[at + 1]!, across);
      const lower = blend(pixels[at + width]!, pixels[at + width + 1]!, across);
      into.pixels[to] = blend(upper, lower, (fromY * 256) & 255);
    }
  }
}
