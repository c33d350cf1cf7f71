// A cloud, or the camera's exposure, multiplies the levels of a tile by one factor and leaves its
// pattern and its hue alone. A horse does not. So each tile that has kept both says how it is lit,
// and the others are taken to be lit as their neighbours are.
import { TILE } from '../frames.ts';
import { clamp, median } from '../geometry.ts';
import type { Picture } from './picture.ts';

/** A level of the background is now seen as `level * gain + offset`. */
export interface Light {
  /** Red, green and blue for each tile. */
  gains: Float32Array;
  offsets: Float32Array;
  /** For each tile, how far off its gain may be, because the light changes across it. */
  doubts: Float32Array;
}

/** Keeps the ratio of two nearly black levels from being all noise. */
const LIFT = 10;
/** A level above this may have been cut off, and so says nothing of the light. */
const CLIPPED = 250;
/** Where a tile is sampled, across and down. */
const SPOTS = [1, 3, 6, 8];
const SAMPLES = SPOTS.length ** 2;
/** A tile has kept its pattern if this many of its samples agree, to within the tolerance. */
const AGREEING = 11;
const TOLERANCE = { levels: 5, share: 0.05 };
/** The most that a tile's light may differ from the whole picture's, in brightness and in hue. */
const MOST = { shade: 3, tint: 0.09, offset: 60 };
const CONTRAST_FOR_OFFSET = 45;

const ratios = new Float32Array(SAMPLES);

/** The byte at which each tile starts, and each sample's bytes from there. */
function layout({ width, height }: Picture): { corners: number[]; spots: number[] } {
  const corners: number[] = [];
  for (let y = 0; y < height; y += TILE) {
    for (let x = 0; x < width; x += TILE) corners.push((y * width + x) * 4);
  }
  return { corners, spots: SPOTS.flatMap((y) => SPOTS.map((x) => (y * width + x) * 4)) };
}

/** What glare or a tone curve has added to every level, from tiles with both dark and light in them. */
function offsetWithinTiles(
  seen: Uint8Array,
  levels: Float32Array,
  corners: number[],
  spots: number[],
) {
  const offsets: number[] = [];
  for (const corner of corners) {
    let dark = corner + spots[0]! + 1;
    let light = dark;
    for (let sample = 1; sample < SAMPLES; sample += 1) {
      const green = corner + spots[sample]! + 1;
      if (levels[green]! < levels[dark]!) dark = green;
      if (levels[green]! > levels[light]!) light = green;
    }
    const contrast = levels[light]! - levels[dark]!;
    if (contrast < CONTRAST_FOR_OFFSET || Math.max(seen[light]!, levels[light]!) > CLIPPED)
      continue;
    const gain = (seen[light]! - seen[dark]!) / contrast;
    offsets.push(seen[dark]! + LIFT - gain * (levels[dark]! + LIFT));
  }
  return offsets.length < 20 ? 0 : clamp(median(offsets), -MOST.offset, MOST.offset);
}

/** The same, from how the darkest tiles have changed against the lightest. */
function offsetBetweenTiles(
  seen: Uint8Array,
  levels: Float32Array,
  corners: number[],
  spots: number[],
) {
  const mean = (of: Uint8Array | Float32Array, corner: number): number =>
    spots.reduce((sum, spot) => sum + of[corner + spot + 1]!, 0) / SAMPLES;
  const tiles = corners
    .filter((_, tile) => tile % 5 === 0)
    .map((corner) => ({ was: mean(levels, corner), now: mean(seen, corner) }))
    .filter(({ was, now }) => Math.max(was, now) < CLIPPED)
    .sort((a, b) => a.was - b.was);
  const usual = (some: typeof tiles) => ({
    was: median(some.map(({ was }) => was)),
    change: median(some.map(({ was, now }) => now - was)),
  });
  const few = Math.ceil(tiles.length / 6);
  const [dark, light] = [usual(tiles.slice(0, few)), usual(tiles.slice(-few))];
  const slope = (light.change - dark.change) / Math.max(1, light.was - dark.was);
  return dark.change - slope * (dark.was + LIFT);
}

/** Writes a tile's three gains, and returns whether it has kept its pattern. */
function measureTile(
  seen: Uint8Array,
  levels: Float32Array,
  [corner, spots, lift]: [number, number[], number],
  gains: Float32Array,
): boolean {
  for (let sample = 0; sample < SAMPLES; sample += 1) {
    const green = corner + spots[sample]! + 1;
    const ratio = (seen[green]! + lift) / (levels[green]! + LIFT);
    let place = sample;
    for (; place > 0 && ratios[place - 1]! > ratio; place -= 1) ratios[place] = ratios[place - 1]!;
    ratios[place] = ratio;
  }
  const usual = ratios[SAMPLES / 2]!;
  let agreeing = 0;
  let [red, green, blue, redWas, greenWas, blueWas] = [0, 0, 0, 0, 0, 0];
  for (let sample = 0; sample < SAMPLES; sample += 1) {
    const at = corner + spots[sample]!;
    const expected = usual * (levels[at + 1]! + LIFT);
    const tolerance = TOLERANCE.levels + TOLERANCE.share * expected + levels[at + 3]!;
    if (seen[at + 1]! > CLIPPED || Math.abs(seen[at + 1]! + lift - expected) > tolerance) continue;
    agreeing += 1;
    red += seen[at]! + lift;
    green += seen[at + 1]! + lift;
    blue += seen[at + 2]! + lift;
    redWas += levels[at]! + LIFT;
    greenWas += levels[at + 1]! + LIFT;
    blueWas += levels[at + 2]! + LIFT;
  }
  gains[0] = red / redWas;
  gains[1] = green / greenWas;
  gains[2] = blue / blueWas;
  return agreeing >= AGREEING;
}

function forNeighbours(
  tile: number,
  columns: number,
  tiles: number,
  visit: (near: number) => void,
) {
  const column = tile % columns;
  for (let row = tile - columns; row <= tile + columns; row += columns) {
    if (row < 0 || row >= tiles) continue;
    if (column > 0) visit(row - 1);
    if (row !== tile) visit(row);
    if (column < columns - 1) visit(row + 1);
  }
}

/** Gives each tile that is not `known` the mean gains of its known neighbours, from the edges inwards. */
function fillIn(gains: Float32Array, known: boolean[], columns: number): void {
  let waiting = known.flatMap((isKnown, tile) => (isKnown ? [] : [tile]));
  while (waiting.length > 0) {
    const filled = waiting.filter((tile) => {
      let [count, red, green, blue] = [0, 0, 0, 0];
      forNeighbours(tile, columns, known.length, (near) => {
        if (!known[near]) return;
        count += 1;
        red += gains[near * 3]!;
        green += gains[near * 3 + 1]!;
        blue += gains[near * 3 + 2]!;
      });
      if (count > 0) gains.set([red / count, green / count, blue / count], tile * 3);
      return count > 0;
    });
    for (const tile of filled) known[tile] = true;
    waiting = waiting.filter((tile) => !known[tile]);
  }
}

/**
 * How `seen` is lit, against the background's `levels`: red, green, blue and unrest for each pixel.
 * Null if the two have too little in common to say.
 */
export function measureLight(seen: Picture, levels: Float32Array): Light | null {
  const { corners, spots } = layout(seen);
  const [columns, tiles] = [seen.width / TILE, corners.length];
  // Wind or blur misleads the first measure, and a cloud the second, so only what both show counts.
  const offset = median([
    0,
    offsetWithinTiles(seen.data, levels, corners, spots),
    offsetBetweenTiles(seen.data, levels, corners, spots),
  ]);
  const gains = new Float32Array(tiles * 3);
  const measured = new Float32Array(3);
  const kept = corners.map((corner, tile) => {
    const keptPattern = measureTile(seen.data, levels, [corner, spots, LIFT - offset], measured);
    gains.set(measured, tile * 3);
    return keptPattern;
  });

  const some = kept.flatMap((isKept, tile) => (isKept && tile % 5 === 0 ? [tile * 3] : []));
  const usual = (value: (at: number) => number): number => median(some.map(value));
  const brightness = usual((at) => gains[at + 1]!);
  const red = usual((at) => gains[at]! / gains[at + 1]!);
  const blue = usual((at) => gains[at + 2]! / gains[at + 1]!);
  const plausible = kept.map((isKept, tile) => {
    const green = gains[tile * 3 + 1]!;
    const shade = Math.abs(Math.log(green / brightness));
    const tint = Math.max(
      Math.abs(gains[tile * 3]! / green - red),
      Math.abs(gains[tile * 3 + 2]! / green - blue),
    );
    return isKept && shade < Math.log(MOST.shade) && tint < MOST.tint * (1 + shade);
  });
  // Light falls on wide stretches. A few tiles that differ from all around them are a plain coat.
  const known = plausible.map((isPlausible, tile) => {
    let alike = 0;
    forNeighbours(tile, columns, tiles, (near) => {
      if (plausible[near] && Math.abs(gains[near * 3 + 1]! / gains[tile * 3 + 1]! - 1) < 0.15)
        alike += 1;
    });
    return isPlausible && alike >= 3;
  });
  if (known.filter(Boolean).length < tiles / 10) return null;
  fillIn(gains, known, columns);

  const doubts = new Float32Array(tiles);
  for (let tile = 0; tile < tiles; tile += 1) {
    let steepest = 0;
    forNeighbours(tile, columns, tiles, (near) => {
      steepest = Math.max(steepest, Math.abs(gains[near * 3 + 1]! - gains[tile * 3 + 1]!));
    });
    doubts[tile] = steepest / 2;
  }
  return { gains, doubts, offsets: gains.map((gain) => offset + LIFT * (gain - 1)) };
}
