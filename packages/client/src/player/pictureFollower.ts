import { clamp } from '@railside/domain/core';
import { eventIndexAt, type PlaybackEvent } from '@railside/domain/critiques';
import { frameMiddle, type Footage } from './frames.ts';
import type { LinkedMedia } from './linkedMedia.ts';

/** A player takes a moment to obey, so it is told this much ahead of the voice. */
const LEAD_SEC = 0.04;
/** How long a seek may take before the voice waits for it. */
const SEEK_GRACE = 80;
/** A frame that the provider only dragged past is not worth holding the voice for. */
const PASSING_SEC = 0.3;
/** A jump in ride time larger than this is a seek. A smaller one is made up by speed. */
const JUMP_SEC = 0.12;
/** Gaps in narration time: when to change speed, when to wait, and when to give up and seek. */
const TRIM_FROM_SEC = 0.035;
const WAIT_FROM_SEC = 0.2;
const LOST_FROM_SEC = 1;
const FASTER = 1.25;
const SLOWER = 0.8;

/** Keeps the ride's picture where a playback track says that it is, for a given voice time. */
export class PictureFollower {
  private readonly video: LinkedMedia;
  private readonly playback: readonly PlaybackEvent[];
  private readonly footage: Footage;
  private readonly now: () => number;
  private eventIndex = -1;
  private frozenAt: number | null = null;
  private loadingSince: number | null = null;
  private trim = 1;
  private catchingUp = false;

  constructor(
    video: LinkedMedia,
    playback: readonly PlaybackEvent[],
    footage: Footage,
    now: () => number,
  ) {
    this.video = video;
    this.playback = playback;
    this.footage = footage;
    this.now = now;
  }

  /** Shows the still frame for voice time `t`. */
  rest(t: number): void {
    this.freeze(this.rideSec(eventIndexAt(this.playback, t), t));
    // A voice that is not yet running can wait for the picture without being heard to stumble.
    this.loadingSince = this.video.status === 'ready' ? null : -Infinity;
  }

  /** Follows a voice that is at `t` and running. Returns true while the voice should wait. */
  follow(t: number): boolean {
    const index = this.eventDue(t);
    const rate = this.playback[index]?.rate ?? 0;
    const target = this.rideSec(index, t);
    const changed = index !== this.eventIndex;
    this.eventIndex = index;
    if (rate === 0 || target >= frameMiddle(this.footage.durationSec, this.footage)) {
      this.freeze(target);
    } else this.run(target, rate, changed);

    if (this.video.status === 'ready') {
      this.loadingSince = null;
      return this.catchingUp;
    }
    this.loadingSince ??= this.now();
    const waited = this.now() - this.loadingSince;
    const passing = (this.playback[index + 1]?.t ?? Infinity) - t < PASSING_SEC;
    return waited > (passing ? PASSING_SEC * 1000 : SEEK_GRACE);
  }

  /** A change of speed alone takes effect at once, so it gets no lead. */
  private eventDue(t: number): number {
    const now = eventIndexAt(this.playback, t);
    const soon = eventIndexAt(this.playback, t + LEAD_SEC);
    const running = [now, soon].every((index) => this.playback[index]?.rate);
    const joined = Math.abs(this.rideSec(now, t) - this.rideSec(soon, t)) <= JUMP_SEC;
    return running && joined ? now : soon;
  }

  private rideSec(index: number, t: number): number {
    const event = this.playback[index];
    if (!event) return 0;
    return clamp(event.rideSec + (t - event.t) * event.rate, 0, this.footage.durationSec);
  }

  private freeze(rideSec: number): void {
    const middle = frameMiddle(rideSec, this.footage);
    this.catchingUp = false;
    this.video.setPlaying(false);
    if (middle !== this.frozenAt) this.video.seek(middle);
    this.frozenAt = middle;
  }

  private run(target: number, rate: number, changed: boolean): void {
    const aheadBy = this.video.position() - target;
    const gap = aheadBy / rate;
    const jumped = changed && Math.abs(aheadBy) > JUMP_SEC;
    const lost = this.video.status === 'ready' && Math.abs(gap) > LOST_FROM_SEC;
    this.frozenAt = null;
    if (jumped || lost) {
      this.video.seek(target + 2 * LEAD_SEC * rate);
      this.trim = 1;
      this.catchingUp = false;
    } else if (this.video.status === 'ready') {
      if (Math.abs(gap) > TRIM_FROM_SEC) this.trim = gap > 0 ? SLOWER : FASTER;
      else if (this.trim > 1 === gap > 0) this.trim = 1;
      this.catchingUp = gap < (this.catchingUp ? 0 : -WAIT_FROM_SEC);
    }
    this.video.setRate(rate * this.trim);
    this.video.setPlaying(jumped || lost || gap < WAIT_FROM_SEC);
  }
}
