import type { Frame } from '../frames.ts';
import { grown, mix, settling, type Size } from '../geometry.ts';
import { Background, FOREIGN, SHIFTED } from './background.ts';
import { isGhost, joinPieces, PieceFinder } from './blobs.ts';
import { blankPicture, type Picture } from './picture.ts';
import { findLandmarks, findPose, steady, type Landmark, type Pose } from './sway.ts';
import type { Track } from './track.ts';
import { followBlobs } from './tracker.ts';

/** Past these shares of the picture, the camera is looking at something else. */
const MOST_DRIFT = 0.06;
const MOST_FOREIGN = 0.35;
const LANDMARKS_LAST_SECONDS = 1;
/** A frame that comes after a long wait teaches no more than one that comes after this many seconds. */
const LONGEST_LESSON = 0.5;

/** What the camera sees for as long as it points one way: a background, and things moving over it. */
export class Scene {
  readonly size: Size;
  readonly startedAt: number;
  pose: Pose = { x: 0, y: 0, roll: 0 };
  /** How fast the camera has lately been turning, in picture heights a second. */
  shake = 0;
  /** How many things have lately been moving about. */
  bustle = 0;
  tracks: Track[] = [];

  private readonly nextId: () => number;
  private readonly background: Background;
  private readonly pieces: PieceFinder;
  private readonly frame: Picture;
  private seen: Picture;
  private before: Picture;
  private seenAt: number;
  private landmarks: Landmark[] = [];
  private landmarksAt = -Infinity;

  constructor(first: Frame, t: number, nextId: () => number) {
    this.size = { width: first.width, height: first.height };
    this.startedAt = this.seenAt = t;
    this.nextId = nextId;
    this.background = new Background(first);
    this.pieces = new PieceFinder(this.background);
    this.before = blankPicture(first);
    this.seen = blankPicture(first);
    this.seen.data.set(first.data);
    this.frame = blankPicture(first);
  }

  /** Takes in the next frame. Returns false if it is of another scene. */
  see(frame: Frame, t: number): boolean {
    if (frame.width !== this.size.width || frame.height !== this.size.height) return false;
    if (t <= this.seenAt) return t === this.seenAt;
    const elapsed = Math.min(LONGEST_LESSON, t - this.seenAt);
    this.frame.data.set(frame.data);
    if (!this.findCamera(t)) return false;

    const { background, before: seen, seen: before } = this;
    [this.seen, this.before, this.seenAt] = [seen, before, t];
    steady(this.frame, this.pose, background.picture, seen);
    if (background.compare(seen) > MOST_FOREIGN) return false;

    const pieces = this.pieces.find(FOREIGN, seen, before);
    const things = joinPieces(pieces.filter((piece) => !isGhost(piece)));
    this.tracks = followBlobs(this.tracks, things, t, { picture: this.size, nextId: this.nextId });
    const held = this.tracks.filter((track) => track.isReal(t)).map(({ box }) => box);
    const moving = this.tracks.filter((track) => track.travelled).length;
    this.bustle = mix(this.bustle, moving, settling(elapsed, moving > this.bustle ? 0.5 : 5));
    background.learn(seen, before, elapsed, held);
    // A thin ghost is near enough to the ground around it to pass for a shifted edge.
    const shifted = this.pieces.find(SHIFTED, seen, before);
    for (const { box } of [...pieces, ...shifted].filter(isGhost)) {
      background.replace(seen, grown(box, 2));
      for (const track of this.tracks) track.claim(box);
    }
    return true;
  }

  private findCamera(t: number): boolean {
    if (t - this.landmarksAt >= LANDMARKS_LAST_SECONDS) {
      const movers = this.tracks.filter((track) => track.isReal(t)).map(({ box }) => box);
      this.landmarks = findLandmarks(this.background.picture, this.background.isCalm, movers);
      this.landmarksAt = t;
    }
    const pose = findPose(this.frame, this.landmarks, this.pose);
    const { width, height } = this.size;
    if (!pose || Math.hypot(pose.x, pose.y) > MOST_DRIFT * Math.max(width, height)) return false;
    const elapsed = t - this.seenAt;
    const turned = Math.hypot(pose.x - this.pose.x, pose.y - this.pose.y) / Math.min(width, height);
    this.shake = mix(this.shake, turned / elapsed, settling(elapsed, 2));
    this.pose = pose;
    return true;
  }
}
