import { Store } from '@railside/client/state';
import type { Box, LiveStatus, View } from '@railside/follow';
import { followGrip, NO_ZOOM, type Grip, type Point, type Size, type Zoom } from '../zoom';
import { MAX_ZOOM, pointAt, viewAround, zoomFor, type Framing } from './zoom';

/** Finds the horse in the live picture. Only a browser has one. */
export interface Follower {
  readonly status: LiveStatus;
  /** Where to look at this moment. */
  view(): View;
  /** Follows the horse at a point of the picture, if there is one. */
  choose(point: Point): void;
  startFrom(view: View): void;
}

/** `held` is Follow with the coach's hand on it: the horse is still watched, ready to go back to. */
export type Mode = 'byHand' | 'following' | 'held';

export interface ViewfinderState extends Framing {
  mode: Mode;
  zoom: Zoom;
  /** Follow has a horse. Without one it shows the whole picture. */
  found: boolean;
  horses: readonly Box[];
}

const MIDDLE = { x: 0, y: 0 };
const WHOLE = viewAround(MIDDLE, 1);
const UNMEASURED = { width: 16, height: 9 };
const NO_HORSES: readonly Box[] = [];
/** How far an arrow key moves the view, as a share of the stage. */
const NUDGE = 0.1;

const isUpright = ({ width, height }: Size): boolean => height > width;

/** Decides which part of the rider's picture the coach sees: Follow's choice, or their own. */
export class Viewfinder {
  readonly state = new Store<ViewfinderState>({
    mode: 'byHand',
    zoom: NO_ZOOM,
    found: false,
    horses: NO_HORSES,
    picture: UNMEASURED,
    stage: UNMEASURED,
  });
  private view = WHOLE;
  private follower: Follower | null = null;
  /** A phone does not report it, and takes the picture to have the stage's shape. */
  private picture: Size | undefined;

  setStage({ width, height }: Size): void {
    if (width === 0 || height === 0) return;
    const stage = { width, height };
    this.state.patch({ stage, picture: this.picture ?? stage });
    this.show(this.view);
  }

  /** When the rider's phone has been turned, the old view is of somewhere else. */
  setPicture(picture: Size): void {
    const turned = this.picture && isUpright(this.picture) !== isUpright(picture);
    this.picture = picture;
    this.state.patch({ picture });
    if (turned) this.follower?.startFrom(WHOLE);
    this.show(turned ? WHOLE : this.view);
  }

  setFollower(follower: Follower | null): void {
    this.follower = follower;
    follower?.startFrom(this.view);
    this.state.patch({ found: false, horses: NO_HORSES });
  }

  /** Starts Follow, or gives the picture back to it. */
  follow(): void {
    this.follower?.startFrom(this.view);
    this.state.patch({ mode: 'following' });
  }

  stopFollowing(): void {
    this.state.patch({ mode: 'byHand' });
    this.show(WHOLE);
  }

  /** Runs for each frame of the display while Follow is on. */
  advance(): void {
    if (!this.follower) return;
    if (this.state.get().mode === 'following') this.show(this.follower.view());
    const { following: found, horses } = this.follower.status;
    this.state.patch({ found, horses });
  }

  /** Keeps what was under the fingers under them. */
  drag(from: Grip, to: Grip): void {
    const state = this.state.get();
    const zoom = followGrip(state.zoom, from, to, MAX_ZOOM);
    this.takeOver(viewAround(pointAt(MIDDLE, zoom, state), zoom.scale));
  }

  nudge(across: number, down: number): void {
    const { width, height } = this.state.get().stage;
    const from = { x: across * NUDGE * width, y: down * NUDGE * height, span: 0 };
    this.drag(from, { ...MIDDLE, span: 0 });
  }

  zoomBy(factor: number): void {
    this.drag({ ...MIDDLE, span: 1 }, { ...MIDDLE, span: factor });
  }

  /** For a mouse, or one free thumb: 2×, then 3×, then back to the whole arena. */
  stepZoom(): void {
    const { scale } = this.state.get().zoom;
    const next = Math.floor(scale + 0.05) + 1;
    if (next > 3) this.showWhole();
    else this.zoomBy(next / scale);
  }

  showWhole(): void {
    this.takeOver(WHOLE);
  }

  /** A tap on the stage, measured from its middle, chooses a horse for Follow. */
  tapStage(point: Point): void {
    const state = this.state.get();
    if (state.mode === 'following') this.follower?.choose(pointAt(point, state.zoom, state));
  }

  /** A tap on the inset of the whole arena chooses a horse, or else moves the view there. */
  tapOverview(point: Point): void {
    const { mode, zoom } = this.state.get();
    if (mode === 'following') this.follower?.choose(point);
    else this.show(viewAround(point, zoom.scale));
  }

  private takeOver(view: View): void {
    if (this.state.get().mode === 'following') this.state.patch({ mode: 'held' });
    this.show(view);
  }

  private show(view: View): void {
    const state = this.state.get();
    const zoom = zoomFor(view, state);
    this.view = view;
    const moved = (['scale', 'x', 'y'] as const).some((key) => zoom[key] !== state.zoom[key]);
    if (moved) this.state.patch({ zoom });
  }
}
