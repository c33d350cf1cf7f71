import { TILE, type Frame } from '../frames.ts';
import type { Box, Size } from '../geometry.ts';
import type { Colour } from './picture.ts';
import { Scene } from './scene.ts';
import { coatDistance, type Track } from './track.ts';

/** Something that moves. Its lengths are shares of the picture, from 0 to 1. */
export interface Mover {
  track: number;
  /** Which horse it is, once it is known to be one. A horse that comes back has its old number. */
  horse: number | null;
  box: Box;
  /** The room that a horse and rider of its size take from the side. */
  size: Size;
  /** False while `box` is a guess. */
  seen: boolean;
  /** Where it stood before it first moved, if it was there when the scene began. */
  stoodAt: Box | null;
}

/** What one frame showed. It is plain data, so it can be posted from one thread to another. */
export interface Sighting {
  t: number;
  /** When the camera came to point this way. */
  sceneStart: number;
  /** How fast the camera has lately been turning, in picture heights a second. */
  shake: number;
  /** So many things have lately been moving that two people may pass for a horse. */
  crowded: boolean;
  movers: Mover[];
}

/** A horse that comes into view is one that left it, unless their coats differ by more than this. */
const SAME_COAT = 0.45;
const CROWD = 4.5;
/** A rider who can't be told from the trees is still there, so a box is given these proportions. */
const LEAST = { heightForWidth: 0.7, widthForHeight: 1 };

/** Finds the horses in a stream of frames from a camera that stands still. It never looks ahead. */
export class Watcher {
  private scene: Scene | undefined;
  private tracksMade = 0;
  /** For each horse, what is known from its latest track. */
  private readonly horses: { track: number; coat: Colour; seenAt: number }[] = [];

  /** Takes a frame of `analysisSize`, at `t` seconds. */
  see(frame: Frame, t: number): Sighting {
    if (frame.width % TILE || frame.height % TILE) {
      throw new RangeError('Scale each frame to its analysisSize().');
    }
    if (!this.scene?.see(frame, t)) this.scene = new Scene(frame, t, () => this.tracksMade++);
    const { scene } = this;
    for (const track of scene.tracks) if (track.isHorse) this.recognise(track);
    const movers = scene.tracks.map((track) => this.describe(track, scene, t));
    return {
      t,
      sceneStart: scene.startedAt,
      shake: scene.shake,
      crowded: scene.bustle > CROWD,
      movers,
    };
  }

  private horseOn(track: Track): number {
    return this.horses.findIndex((horse) => horse.track === track.id);
  }

  private recognise(track: Track): void {
    let number = this.horseOn(track);
    if (number < 0) {
      const distances = this.horses.map(({ coat, seenAt }) =>
        seenAt < track.bornAt + 0.5 ? coatDistance(coat, track.coat) : Infinity,
      );
      const nearest = Math.min(...distances);
      number = nearest < SAME_COAT ? distances.indexOf(nearest) : this.horses.length;
    }
    this.horses[number] = { track: track.id, coat: track.coat, seenAt: track.seenAt };
  }

  private describe(track: Track, { size, pose, tracks }: Scene, t: number): Mover {
    const inFrame = ({ x, y, w, h }: Box): Box => ({
      x: (x + pose.x) / size.width,
      y: (y + pose.y) / size.height,
      w: w / size.width,
      h: h / size.height,
    });
    const { stoodAt } = track;
    const bounds = track.boundsWithParts(tracks, t);
    const height = Math.max(track.size.height, LEAST.heightForWidth * track.size.width);
    const width = Math.max(track.size.width, LEAST.widthForHeight * track.size.height);
    const unseenTop = Math.max(0, height - Math.max(bounds.h, track.size.height));
    return {
      track: track.id,
      horse: track.isHorse ? this.horseOn(track) : null,
      box: inFrame({ ...bounds, y: bounds.y - unseenTop, h: bounds.h + unseenTop }),
      size: { width: width / size.width, height: height / size.height },
      seen: track.seenAt === t,
      stoodAt: stoodAt && inFrame(stoodAt),
    };
  }
}
