import { TILE, type Frame } from '../frames.ts';
import { grown, settling, type Box } from '../geometry.ts';
import { relight } from './light.ts';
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
/** Levels of doubt for a change of light of 100%. */
const LIGHT_DOUBT = 70;

const SECONDS = { learn: 2, absorb: 15, unrestRises: 1.2, unrestFalls: 8 };

/** The arena with nobody in it, and how much each of its pixels moves by itself. */
export class Background {
  readonly picture: Picture;
  /** `SAME`, `SHIFTED` or `FOREIGN` for each pixel of the frame that was last compared. */
  readonly verdicts: Uint8Array;
  private readonly unrest: Float32Array;
  private readonly differences: Float32Array;
  private readonly held: Uint8Array;

  constructor(first: Frame) {
    const pixels = first.width * first.height;
    this.picture = blankPicture(first);
    this.verdicts = new Uint8Array(pixels);
    this.unrest = new Float32Array(pixels).fill(FIRST_UNREST);
    this.differences = new Float32Array(pixels);
    this.held = new Uint8Array(pixels);
    const { rgb } = this.picture;
    for (let pixel = 0; pixel < pixels; pixel += 1) {
      rgb[pixel * 3] = first.data[pixel * 4]!;
      rgb[pixel * 3 + 1] = first.data[pixel * 4 + 1]!;
      rgb[pixel * 3 + 2] = first.data[pixel * 4 + 2]!;
    }
  }

  isCalm = (pixel: number): boolean => this.unrest[pixel]! < 2 * RESTLESS;

  /** Fills `verdicts`, and returns the share of the frame that is foreign. */
  compare(seen: Picture, movers: Box[]): number {
    const { picture, verdicts, unrest, differences } = this;
    const { width, height } = picture;
    const lightChanges = relight(picture, seen, movers);
    let foreign = 0;
    for (let y = 0, pixel = 0; y < height; y += 1) {
      const firstTile = Math.floor(y / TILE) * (width / TILE);
      for (let x = 0; x < width; x += 1, pixel += 1) {
        const difference = unlikeness(seen.rgb, pixel * 3, picture.rgb, pixel * 3);
        differences[pixel] = difference;
        verdicts[pixel] = SAME;
        const usual = LEAST_DIFFERENCE + UNREST_MULTIPLE * unrest[pixel]!;
        if (difference <= usual) continue;
        const doubt = LIGHT_DOUBT * lightChanges[firstTile + Math.floor(x / TILE)]!;
        if (difference <= usual + doubt) continue;
        const shifted = this.isNearby(seen, x, y, LEAST_DIFFERENCE + doubt);
        verdicts[pixel] = shifted ? SHIFTED : FOREIGN;
        if (!shifted) foreign += 1;
      }
    }
    return foreign / verdicts.length;
  }

  /** Whether a pixel's colour lies among those of the background just around it. */
  private isNearby(seen: Picture, x: number, y: number, slack: number): boolean {
    const { width, height, rgb } = this.picture;
    const reach = this.unrest[y * width + x]! > RESTLESS ? 2 : 1;
    const right = Math.min(width - 1, x + reach);
    const bottom = Math.min(height - 1, y + reach);
    for (let channel = 0; channel < 3; channel += 1) {
      let low = 255;
      let high = 0;
      for (let row = Math.max(0, y - reach); row <= bottom; row += 1) {
        for (let column = Math.max(0, x - reach); column <= right; column += 1) {
          const level = rgb[(row * width + column) * 3 + channel]!;
          if (level < low) low = level;
          if (level > high) high = level;
        }
      }
      const level = seen.rgb[(y * width + x) * 3 + channel]!;
      if (level < low - slack || level > high + slack) return false;
    }
    return true;
  }

  /** Learns from the frame that was last compared. Nothing in `movers` is learnt, however long it stands. */
  learn(seen: Picture, before: Picture, elapsed: number, movers: Box[]): void {
    const { verdicts, unrest, differences, held } = this;
    const { width, rgb } = this.picture;
    const withEdges = movers.map((box) => grown(box, 2));
    markBoxes(held, width, 1, withEdges);
    const learn = settling(elapsed, SECONDS.learn);
    const absorb = settling(elapsed, SECONDS.absorb);
    const rises = settling(elapsed, SECONDS.unrestRises);
    const falls = settling(elapsed, SECONDS.unrestFalls);
    for (let pixel = 0, at = 0; pixel < held.length; pixel += 1, at += 3) {
      const difference = differences[pixel]!;
      if (held[pixel] && difference > LEAST_DIFFERENCE) continue;
      const usual = unrest[pixel]!;
      if (difference <= usual) {
        unrest[pixel] = usual + falls * (difference - usual);
      } else if (!held[pixel]) {
        // Leaves keep changing. Something that has come to stay differs without changing.
        const change = 2 * unlikeness(seen.rgb, at, before.rgb, at);
        const stir = Math.min(difference, change, 2 * usual + 4);
        if (stir > usual) unrest[pixel] = usual + rises * (stir - usual);
      }
      const rate = verdicts[pixel] === SAME ? learn : absorb;
      rgb[at] = rgb[at]! + rate * (seen.rgb[at]! - rgb[at]!);
      rgb[at + 1] = rgb[at + 1]! + rate * (seen.rgb[at + 1]! - rgb[at + 1]!);
      rgb[at + 2] = rgb[at + 2]! + rate * (seen.rgb[at + 2]! - rgb[at + 2]!);
    }
  }

  /** Takes part of a frame as the background at once, apart from where the last `movers` were. */
  replace(seen: Picture, box: Box): void {
    const { width, height, rgb } = this.picture;
    for (let y = Math.max(0, box.y); y < Math.min(height, box.y + box.h); y += 1) {
      for (let x = Math.max(0, box.x); x < Math.min(width, box.x + box.w); x += 1) {
        if (this.held[y * width + x]) continue;
        const at = (y * width + x) * 3;
        for (let channel = at; channel < at + 3; channel += 1) rgb[channel] = seen.rgb[channel]!;
      }
    }
  }
}
