import {
  framedStroke,
  framingAt,
  markedMoments,
  strokesAt,
  type Framing,
  type Moment,
  type Narration,
  type Stroke,
  type ZoomEvent,
} from '@railside/domain/critiques';
import { clamp, SECOND } from '@railside/domain/core';
import { type Footage } from './frames.ts';
import { LinkedMedia } from './linkedMedia.ts';
import type { MediaDevice, MediaLink, Playhead, PlayheadState } from './ports.ts';
import { Ticker, type Timers } from './ticker.ts';
import { Store } from '../state/index.ts';
import { PictureFollower } from './pictureFollower.ts';
import { VoiceTrack, type VoicePart } from './voiceTrack.ts';

/** A voice that should be running and has not moved for this long is buffering. */
const VOICE_STALL = 150;
/** If its player still claims to be ready after this long, the system has paused it. */
const VOICE_TAKEN = 3 * SECOND;
/** "Previous" goes past a moment that has only just been shown. */
const JUST_SHOWN_SEC = 1;
/** What is drawn this close to the end stays on screen after it. */
const LAST_MOMENT_SEC = 0.01;

export interface ReplaySetup {
  narration: Narration;
  video: { device: MediaDevice; link: MediaLink; footage: Footage };
  voice: { device: MediaDevice; parts: VoicePart[] };
  timers: Timers;
}

export interface ReplayState extends PlayheadState {
  /** False while the screen may still hold a frame from elsewhere in the ride. */
  pictureReady: boolean;
}

/** Plays a critique. The voice leads and the picture follows; when either buffers, both wait. */
export class Replay implements Playhead {
  readonly durationSec: number;
  readonly moments: Moment[];
  readonly state = new Store<ReplayState>({
    status: 'loading',
    playing: false,
    positionSec: 0,
    pictureReady: false,
  });
  private readonly annotations: Narration['annotations'];
  private readonly zoom: readonly ZoomEvent[];
  private readonly voice: VoiceTrack;
  private readonly video: LinkedMedia;
  private readonly picture: PictureFollower;
  private readonly timers: Timers;
  private readonly ticker: Ticker;
  private dragSec: number | null = null;
  private heard = { sec: 0, at: 0 };

  constructor({ narration, video, voice, timers }: ReplaySetup) {
    const now = (): number => timers.now();
    this.timers = timers;
    this.annotations = narration.annotations;
    this.zoom = narration.zoom ?? [];
    this.voice = new VoiceTrack(voice.device, voice.parts, now);
    this.video = new LinkedMedia(video.device, video.link, now);
    this.picture = new PictureFollower(this.video, narration.playback, video.footage, now);
    this.durationSec = this.voice.durationSec;
    this.moments = markedMoments(narration);
    this.ticker = new Ticker(timers, () => this.tick());
    this.ticker.wake();
  }

  /** The part of the picture that the provider was showing. */
  framing(): Framing {
    return framingAt(this.zoom, this.state.get().positionSec);
  }

  /** What to draw over that part now. Nothing, while it may show a frame from elsewhere. */
  strokes(): Stroke[] {
    const { positionSec, pictureReady } = this.state.get();
    const t = Math.min(positionSec, this.durationSec - LAST_MOMENT_SEC);
    const framing = this.framing();
    const drawn = pictureReady ? strokesAt(this.annotations, t) : [];
    return drawn.map((stroke) => framedStroke(stroke, framing));
  }

  play(): void {
    if (this.voice.ended) this.seek(0);
    this.state.patch({ playing: true });
    this.heard.at = this.timers.now();
    // A browser lets sound start only inside the tap that asked for it.
    this.tick();
    this.ticker.wake();
  }

  pause(): void {
    this.state.patch({ playing: false });
    this.tick();
    this.ticker.wake();
  }

  scrub(sec: number): void {
    this.dragSec = clamp(sec, 0, this.durationSec);
    this.state.patch({ positionSec: this.dragSec });
    this.ticker.wake();
  }

  seek(sec: number): void {
    const positionSec = clamp(sec, 0, this.durationSec);
    this.dragSec = null;
    this.voice.setPlaying(false);
    this.voice.seek(positionSec);
    this.picture.rest(positionSec);
    this.state.patch({ positionSec, pictureReady: this.video.status === 'ready' });
    this.ticker.wake();
  }

  /** While playing, the drawing is made again. While paused, it is shown finished. */
  showMoment(moment: Moment): void {
    this.seek(this.state.get().playing ? moment.t : moment.shownAt);
  }

  skip(direction: 1 | -1): void {
    const { positionSec } = this.state.get();
    const moment =
      direction > 0
        ? this.moments.find(({ t }) => t > positionSec)
        : this.moments.findLast(({ shownAt }) => shownAt < positionSec - JUST_SHOWN_SEC);
    if (moment) this.showMoment(moment);
    else if (direction < 0) this.seek(0);
  }

  retry(): void {
    this.voice.retry();
    this.video.retry();
    this.ticker.wake();
  }

  release(): void {
    this.ticker.end();
    this.voice.release();
    this.video.release();
  }

  private tick(): boolean {
    this.voice.poll();
    this.video.poll();
    const t = this.dragSec ?? this.voice.position();
    const failed = this.voice.status === 'failed' || this.video.status === 'failed';
    const playing =
      this.state.get().playing && !failed && !this.voice.ended && this.silentFor(t) < VOICE_TAKEN;

    if (playing && this.dragSec === null) this.advance(t);
    else {
      this.voice.setPlaying(false);
      this.heard.at = this.timers.now();
      if (this.dragSec === null || this.video.status === 'ready') this.picture.rest(t);
    }

    const pictureReady = this.video.status === 'ready';
    const ready = this.voice.status === 'ready' && pictureReady;
    const status = failed ? 'failed' : ready ? 'ready' : 'loading';
    this.state.patch({ status, playing, positionSec: t, pictureReady });
    return playing || status === 'loading';
  }

  private advance(t: number): void {
    if (this.voice.status !== 'ready') {
      this.picture.rest(t);
      // A voice that is buffering stays asked to play, since some players stop fetching otherwise.
      this.voice.setPlaying(this.video.status === 'ready');
      this.heard.at = this.timers.now();
      return;
    }
    if (this.silentFor(t) > VOICE_STALL) return this.picture.rest(t);
    const wait = this.picture.follow(t);
    this.voice.setPlaying(!wait);
    if (wait) this.heard.at = this.timers.now();
  }

  private silentFor(t: number): number {
    const now = this.timers.now();
    if (t !== this.heard.sec) this.heard = { sec: t, at: now };
    return now - this.heard.at;
  }
}
