import type { Readable } from '../state/index.ts';

/** One audio or video player of the device. Engines poll it, since a phone's seek has no event. */
export interface MediaDevice {
  /** Leaves the player paused at the start of the new source. */
  load(url: string): void;
  play(): void;
  pause(): void;
  seek(sec: number): void;
  setRate(rate: number): void;
  /** Many seeks are about to follow one another. */
  setScrubbing?(scrubbing: boolean): void;
  position(): number;
  state(): 'loading' | 'ready' | 'ended' | 'failed';
  release(): void;
}

export type MediaStatus = 'loading' | 'ready' | 'failed';

/** Gives a fresh address for the same bytes each time that it is called. */
export type MediaLink = () => Promise<string>;

export interface PlayheadState {
  status: MediaStatus;
  playing: boolean;
  positionSec: number;
}

/** What a timeline and a play button drive: a ride, or a critique's replay. */
export interface Playhead {
  readonly durationSec: number;
  readonly state: Readable<PlayheadState>;
  play(): void;
  pause(): void;
  /** Follows a finger; `seek` ends the drag. */
  scrub(sec: number): void;
  seek(sec: number): void;
  retry(): void;
}
