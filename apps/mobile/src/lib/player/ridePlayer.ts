import {
  frameAt,
  frameMiddle,
  LinkedMedia,
  Ticker,
  type Footage,
  type MediaDevice,
  type MediaLink,
  type Playhead,
  type PlayheadState,
  type Timers,
} from '@railside/client/player';
import type { Span } from '@railside/domain/media';
import { Store } from '@railside/client/state';

export const PLAYBACK_RATES = [1, 0.5, 0.25] as const;

/** A drag is followed at this pace, which a decoder can keep and a narration can store. */
const SCRUB_INTERVAL = 120;

export interface RidePlayerState extends PlayheadState {
  rate: number;
  /** Which of the spans given to `playSpans` it is in. */
  spanIndex?: number;
}

/** What is on the screen: a ride time, and how fast it is moving. */
export interface RideView {
  rideSec: number;
  rate: number;
}

/** Plays a ride with slow motion and frame steps. Whenever it stops, it stops on a known frame. */
export class RidePlayer implements Playhead {
  readonly durationSec: number;
  readonly state = new Store<RidePlayerState>({
    status: 'loading',
    playing: false,
    positionSec: 0,
    rate: 1,
  });
  private readonly media: LinkedMedia;
  private readonly footage: Footage;
  private readonly timers: Timers;
  private readonly ticker: Ticker;
  /** Null while the picture runs. */
  private frozenAt: number | null = null;
  private spans: readonly Span[] = [];
  private drag: { sec: number; followedAt: number } | null = null;

  constructor(device: MediaDevice, link: MediaLink, footage: Footage, timers: Timers) {
    this.media = new LinkedMedia(device, link, () => timers.now());
    this.footage = footage;
    this.durationSec = footage.durationSec;
    this.timers = timers;
    this.ticker = new Ticker(timers, () => this.tick());
    this.seek(0);
  }

  position(): number {
    return this.frozenAt ?? this.media.position();
  }

  view(): RideView {
    const running = this.frozenAt === null && this.media.status === 'ready';
    return { rideSec: this.position(), rate: running ? this.state.get().rate : 0 };
  }

  play(): void {
    const lastFrame = frameAt(this.durationSec, this.footage);
    if (frameAt(this.position(), this.footage) === lastFrame) this.freeze(0);
    this.run();
    this.publish({ playing: true });
  }

  pause(): void {
    if (this.frozenAt === null) this.freeze(this.position());
    this.publish({ playing: false });
  }

  seek(sec: number): void {
    if (this.drag) this.media.setScrubbing(false);
    this.drag = null;
    this.freeze(sec);
    if (this.state.get().playing) this.run();
    this.publish({ spanIndex: undefined });
  }

  /** Plays each span in turn from the one at `index`, and stops after the last. A seek ends that. */
  playSpans(spans: readonly Span[], index = 0): void {
    const span = spans[index];
    if (!span) return;
    this.spans = spans;
    this.seek(span.startSec);
    this.run();
    this.publish({ playing: true, spanIndex: index });
  }

  /** Carries on in another copy of the same ride, at the same place and speed. */
  switchTo(link: MediaLink): void {
    this.media.switchTo(link, this.position());
    this.publish();
  }

  scrub(sec: number): void {
    if (!this.drag) this.media.setScrubbing(true);
    this.drag = { sec, followedAt: this.drag?.followedAt ?? -Infinity };
    this.followDrag();
    this.publish({ spanIndex: undefined });
  }

  step(frames: number): void {
    this.freeze(frameMiddle(this.position(), this.footage) + frames / this.footage.fps);
    this.publish({ playing: false });
  }

  setRate(rate: number): void {
    this.media.setRate(rate);
    this.publish({ rate });
  }

  retry(): void {
    this.media.retry();
    this.publish();
  }

  release(): void {
    this.ticker.end();
    this.media.release();
  }

  private run(): void {
    this.frozenAt = null;
    this.media.setPlaying(true);
  }

  private freeze(sec: number): void {
    const middle = frameMiddle(sec, this.footage);
    this.media.setPlaying(false);
    if (middle !== this.frozenAt) this.media.seek(middle);
    this.frozenAt = middle;
  }

  private followDrag(): void {
    const now = this.timers.now();
    if (!this.drag || now - this.drag.followedAt < SCRUB_INTERVAL) return;
    if (this.frozenAt !== null && this.media.status !== 'ready') return;
    this.drag.followedAt = now;
    this.freeze(this.drag.sec);
  }

  private followSpans(): void {
    const { playing, spanIndex: index } = this.state.get();
    if (!playing || index === undefined) return;
    if (!this.media.ended && this.position() < (this.spans[index]?.endSec ?? 0)) return;
    if (index + 1 < this.spans.length) return this.playSpans(this.spans, index + 1);
    this.pause();
    this.publish({ spanIndex: undefined });
  }

  private tick(): boolean {
    this.media.poll();
    this.followDrag();
    this.followSpans();
    if (this.frozenAt === null && this.media.ended) {
      this.freeze(this.durationSec);
      this.publish({ playing: false });
    } else if (this.media.status === 'failed') this.pause();
    else this.publish();
    const { playing, status } = this.state.get();
    return playing || status === 'loading' || this.drag !== null;
  }

  private publish(change: Partial<RidePlayerState> = {}): void {
    const positionSec = this.drag?.sec ?? this.position();
    this.state.patch({ status: this.media.status, positionSec, ...change });
    this.ticker.wake();
  }
}
