import { TILE, type Frame } from '../frames.ts';
import { grown, settling, type Box } from '../geometry.ts';
import { measureLight, type Light } from './light.ts';
import { blankPicture, markBoxes, unlikeness, type Picture } from './picture.ts';

/** What a pixel of a frame is, compared with the background. */
export const SAME = 0;
/** It differs, but as an edge or a leaf that has shifted would. */
export const SHIFTED = 1;
export const FOREIGN = 2;

/** A pixel differs past this many levels, plus a multiple of its usual unrest. */
const LEAST_DIFFERENCE = 9;
const UNREST_MULTIPLE = 3;
const FIRST_UNREST = 2.5;
/** Above this, a pixel is taken for foliage. */
const RESTLESS = 5;
/** The share of a change of light that is learnt. Learning none would let small errors pile up. */
const LIGHT_LEARNT = 0.15;

const SECONDS = { learn: 2, absorb: 15, unrestRises: 1.2, unrestFalls: 8 };

/** The arena with nobody in it, and how much each of its pixels moves by itself. */
export class Background {
  /** How it looks in the light of the frame that was last compared. */
  readonly picture: Picture;
  /** `SAME`, `SHIFTED` or `FOREIGN` for each pixel of that frame. */
  readonly verdicts: Uint8Array;
  /** Red, green, blue and unrest for each pixel, in a light of its own that changes only slowly. */
  private readonly levels: Float32Array;
  private readonly held: Uint8Array;
  private light: Light | null = null;
  private lessons = 0;

  constructor(first: Frame) {
    this.picture = blankPicture(first);
    this.picture.data.set(first.data);
    this.levels = new Float32Array(first.data);
    for (let at = 3; at < this.levels.length; at += 4) this.levels[at] = FIRST_UNREST;
    this.verdicts = new Uint8Array(first.width * first.height);
    this.held = new Uint8Array(first.width * first.height);
  }

  isCalm = (pixel: number): boolean => this.levels[pixel * 4 + 3]! < 2 * RESTLESS;

  /** Fills `picture` and `verdicts`, and returns the share of the frame that is foreign. */
  compare(seen: Picture): number {
    const light = (this.light = measureLight(seen, this.levels));
    if (!light) return 1;
    const { verdicts } = this;
    verdicts.fill(SAME);
    for (let tile = 0; tile < light.doubts.length; tile += 1) this.compareTile(seen, light, tile);
    let foreign = 0;
    for (let at = verdicts.indexOf(SHIFTED); at >= 0; at = verdicts.indexOf(SHIFTED, at + 1)) {
      if (this.isNearby(seen, at)) continue;
      verdicts[at] = FOREIGN;
      foreign += 1;
    }
    return foreign / verdicts.length;
  }

  private cornerOf(tile: number): number {
    const { width } = this.picture;
    const columns = width / TILE;
    return (Math.floor(tile / columns) * width + (tile % columns)) * TILE;
  }

  private compareTile({ data: seen, width }: Picture, light: Light, tile: number): void {
    const { levels, verdicts } = this;
    const lit = this.picture.data;
    const { gains, offsets } = light;
    const redGain = gains[tile * 3]!;
    const greenGain = gains[tile * 3 + 1]!;
    const blueGain = gains[tile * 3 + 2]!;
    // The halves make `| 0` round to the nearest level.
    const redOffset = offsets[tile * 3]! + 0.5;
    const greenOffset = offsets[tile * 3 + 1]! + 0.5;
    const blueOffset = offsets[tile * 3 + 2]! + 0.5;
    const doubt = light.doubts[tile]!;
    const corner = this.cornerOf(tile);
    for (let first = corner; first < corner + TILE * width; first += width) {
      for (let pixel = first, at = first * 4; pixel < first + TILE; pixel += 1, at += 4) {
        const red = toByte(levels[at]! * redGain + redOffset);
        const green = toByte(levels[at + 1]! * greenGain + greenOffset);
        const blue = toByte(levels[at + 2]! * blueGain + blueOffset);
        lit[at] = red;
        lit[at + 1] = green;
        lit[at + 2] = blue;
        const reds = seen[at]! - red;
        const greens = seen[at + 1]! - green;
        const blues = seen[at + 2]! - blue;
        // Nearly every pixel is settled by this one test.
        if (reds * reds + greens * greens + blues * blues <= LEAST_DIFFERENCE ** 2 * 2) continue;
        const usual =
          LEAST_DIFFERENCE + UNREST_MULTIPLE * levels[at + 3]! + doubt * levels[at + 1]!;
        if (differsBy(seen, at, lit, levels) > usual) verdicts[pixel] = SHIFTED;
      }
    }
  }

  /** Whether a pixel's colour lies among those of the background just around it. */
  private isNearby({ data: seen }: Picture, pixel: number): boolean {
    const { width, height, data } = this.picture;
    const x = pixel % width;
    const y = (pixel - x) / width;
    const reach = this.levels[pixel * 4 + 3]! > RESTLESS ? 2 : 1;
    const right = Math.min(width - 1, x + reach);
    const bottom = Math.min(height - 1, y + reach);
    for (let channel = 0; channel < 3; channel += 1) {
      let low = 255;
      let high = 0;
      for (let row = Math.max(0, y - reach); row <= bottom; row += 1) {
        for (let column = Math.max(0, x - reach); column <= right; column += 1) {
          const level = data[(row * width + column) * 4 + channel]!;
          if (level < low) low = level;
          if (level > high) high = level;
        }
      }
      const level = seen[pixel * 4 + channel]!;
      if (level < low - LEAST_DIFFERENCE || level > high + LEAST_DIFFERENCE) return false;
    }
    return true;
  }

  /**
   * Learns from the frame that was last compared. Nothing in `movers` is learnt, however long it
   * stands. Odd and even rows take turns, which halves the work.
   */
  learn(seen: Picture, before: Picture, elapsed: number, movers: Box[]): void {
    const { verdicts, levels, held, light } = this;
    const { width, height, data: lit } = this.picture;
    if (!light) return;
    markBoxes(
      held,
      seen,
      movers.map((box) => grown(box, 2)),
    );
    const learn = settling(2 * elapsed, SECONDS.learn);
    const absorb = settling(2 * elapsed, SECONDS.absorb);
    const rises = settling(2 * elapsed, SECONDS.unrestRises);
    const falls = settling(2 * elapsed, SECONDS.unrestFalls);
    const now = seen.data;
    this.lessons += 1;
    for (let y = this.lessons % 2; y < height; y += 2) {
      const firstTile = Math.floor(y / TILE) * (width / TILE);
      for (let x = 0, pixel = y * width; x < width; x += 1, pixel += 1) {
        const at = pixel * 4;
        const difference = unlikeness(now, at, lit, at);
        if (held[pixel] && difference > LEAST_DIFFERENCE) continue;
        const usual = levels[at + 3]!;
        if (difference <= LEAST_DIFFERENCE || difference <= usual) {
          levels[at + 3] = usual + falls * (difference - usual);
        } else if (!held[pixel]) {
          // Leaves keep changing. Something that has come to stay differs without changing.
          const change = 2 * unlikeness(now, at, before.data, at);
          const stir = Math.min(difference, change, 2.5 * usual + 6);
          if (stir > usual) levels[at + 3] = usual + rises * (stir - usual);
        }
        const rate = verdicts[pixel] === SAME ? learn : absorb;
        const gain = light.gains[(firstTile + ((x / TILE) | 0)) * 3 + 1]!;
        this.moveTowards(
          now,
          at,
          rate / Math.max(0.5, gain),
          held[pixel] ? 0 : rate * LIGHT_LEARNT,
        );
      }
    }
  }

  /** Takes on a share of what the light doesn't explain of a pixel, and a share of the light. */
  private moveTowards(seen: Uint8Array, at: number, unexplained: number, ofLight: number): void {
    const { levels } = this;
    const lit = this.picture.data;
    for (let channel = at; channel < at + 3; channel += 1) {
      const level = levels[channel]!;
      const shown = lit[channel]!;
      const relit = shown === 255 ? 0 : ofLight * (shown - level);
      levels[channel] = level + unexplained * (seen[channel]! - shown) + relit;
    }
  }

  /** Takes part of a frame as the background at once, apart from where the last `movers` were. */
  replace(seen: Picture, box: Box): void {
    const { width, height } = this.picture;
    for (let y = Math.max(0, box.y); y < Math.min(height, box.y + box.h); y += 1) {
      for (let x = Math.max(0, box.x); x < Math.min(width, box.x + box.w); x += 1) {
        if (this.held[y * width + x]) continue;
        const tile = Math.floor(y / TILE) * (width / TILE) + Math.floor(x / TILE);
        const gain = this.light?.gains[tile * 3 + 1] ?? 1;
        this.moveTowards(seen.data, (y * width + x) * 4, 1 / Math.max(0.5, gain), 0);
        // Boxes overlap, and a pixel that was moved twice would be as wrong the other way.
        this.picture.pixels[y * width + x] = seen.pixels[y * width + x]!;
      }
    }
  }
}

function toByte(level: number): number {
  const whole = level | 0;
  return whole > 255 ? 255 : whole < 0 ? 0 : whole;
}

/** As `unlikeness`, but what was too bright for the background to record may be any brighter now. */
function differsBy(seen: Uint8Array, at: number, lit: Uint8Array, levels: Float32Array): number {
  let most = 0;
  for (let channel = at; channel < at + 3; channel += 1) {
    const brighter = seen[channel]! - lit[channel]!;
    most = Math.max(most, -brighter, levels[channel]! > 245 ? 0 : brighter);
  }
  return most;
}
