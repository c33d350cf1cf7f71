import { SECOND } from '@railside/domain/core';
import { PICTURE_FLOOR_KBPS, type Picture, type SeatStatus } from '@railside/domain/rooms';
import { lossBetween, type Sample } from './stats';

export interface Rung {
  picture: Picture;
  /** The least uplink that this rung can live on. */
  floorKbps: number;
  maxKbps: number;
  /** The picture's shorter side, in pixels. */
  lines: number;
  framesPerSecond: number;
}

export const NO_PICTURE: Rung = {
  picture: 'off',
  floorKbps: 0,
  maxKbps: 0,
  lines: 0,
  framesPerSecond: 0,
};

function riderRung(picture: Picture, maxKbps: number, lines: number): Rung {
  // A coach reads rhythm, so the rider's picture gives up detail and never frames.
  return { picture, floorKbps: PICTURE_FLOOR_KBPS[picture], maxKbps, lines, framesPerSecond: 30 };
}

/** The first step down leaves the rider's picture alone: it tells the coach's to stop. */
export const RIDER_LADDER: readonly Rung[] = [
  riderRung('full', 1500, 720),
  riderRung('sharp', 1500, 720),
  riderRung('soft', 600, 480),
  riderRung('small', 300, 270),
  NO_PICTURE,
];

export const COACH_LADDER: readonly Rung[] = [
  { picture: 'full', floorKbps: 200, maxKbps: 350, lines: 360, framesPerSecond: 15 },
  NO_PICTURE,
];

/** Random loss, which RED repairs, stays under this. A queue that overflows goes far beyond it. */
const CHOKING_LOSS = 0.4;
const CALM_LOSS = 0.1;
const LOSS_WINDOW_MS = 800;
/** The uplink estimate starts low on each new path, and takes this long to mean anything. */
const WARM_UP_MS = 2 * SECOND;
const STARVED_FOR_MS = 800;
/** A still scene sends less than this share of the estimate, which then says nothing of the link. */
const IN_USE = 0.7;
const HEADROOM = 1.25;
const CLIMB_AFTER_MS = 5 * SECOND;
/** With no picture flowing there is no estimate, so the only way to know is to try. */
const TRY_PICTURE_AFTER_MS = 20 * SECOND;
/** A climb that is undone within this time doubles the wait before the next. */
const PROBATION_MS = 20 * SECOND;
const TRY_HOLDS_MS = 6 * SECOND;
const MAX_PATIENCE = 8;

/** Chooses how much picture to send so that the voice always has room. Down fast, up slowly. */
export class Governor {
  private readonly ladder: readonly Rung[];
  private readonly maxPatience: number;
  private step = 0;
  private recent: { at: number; sample: Sample }[] = [];
  private loss = 0;
  private steppedAt = -Infinity;
  private climbedAt = -Infinity;
  private starvedSince: number | null = null;
  private calmSince: number | null = null;
  private patience = 1;
  private trying = false;

  constructor(ladder: readonly Rung[], maxPatience = MAX_PATIENCE) {
    this.ladder = ladder;
    this.maxPatience = maxPatience;
  }

  get rung(): Rung {
    return this.ladder[this.step] ?? NO_PICTURE;
  }

  /** There is no picture, or only a try at one that has yet to hold. */
  get voiceOnly(): boolean {
    return this.rung.picture === 'off' || this.trying;
  }

  get signal(): SeatStatus['signal'] {
    const { picture } = this.rung;
    const squeezed = this.step > 0 && (picture === 'small' || picture === 'off');
    if (squeezed || this.loss > 2.5 * CALM_LOSS) return 'weak';
    return this.step > 0 || this.loss > CALM_LOSS ? 'fair' : 'good';
  }

  /** What was measured on a path that has died says nothing about the next one. */
  forget(): void {
    this.recent = [];
    this.starvedSince = null;
    this.calmSince = null;
  }

  /** Every higher rung has to be earned again. */
  startFromBottom(): void {
    this.step = this.ladder.length - 1;
    this.climbedAt = -Infinity;
    this.forget();
  }

  /**
   * A low estimate is believed at once if either end is losing voice. Only the other end can tell
   * when it is the uplink alone that has collapsed, as it does on one bar of signal.
   */
  observe(sample: Sample, now: number, otherEnd: SeatStatus['signal'] = 'good'): void {
    this.recent.push({ at: now, sample });
    while (now - (this.recent[1]?.at ?? now) >= WARM_UP_MS) this.recent.shift();
    const oldest = this.recent[0];
    if (!oldest || now - oldest.at < WARM_UP_MS) return;

    this.loss = lossBetween(oldest.sample, sample);
    const lately = this.recent.findLast(({ at }) => now - at >= LOSS_WINDOW_MS) ?? oldest;
    const choking = lossBetween(lately.sample, sample) > CHOKING_LOSS;
    const estimate = sample.uplinkKbps ?? Infinity;
    const sentBits = 8 * ((sample.bytesSent ?? Infinity) - (oldest.sample.bytesSent ?? 0));
    const idle = !choking && sentBits / (now - oldest.at) < estimate * IN_USE;
    const uplink = idle ? Infinity : estimate;
    const growing = uplink > (oldest.sample.uplinkKbps ?? Infinity) * 1.05;
    const starved = uplink < this.rung.floorKbps && !growing;
    this.starvedSince = starved ? (this.starvedSince ?? now) : null;

    const fitting = this.ladder.findIndex(({ floorKbps }) => floorKbps <= uplink);
    const confirmed = choking || otherEnd === 'weak';
    if (starved && (confirmed || now - (this.starvedSince ?? now) >= STARVED_FOR_MS)) {
      this.descend(fitting, now);
    } else if (choking && now - this.steppedAt >= LOSS_WINDOW_MS) {
      this.descend(this.step + 1, now);
    } else {
      this.considerClimbing(uplink, now);
    }
  }

  private descend(step: number, now: number): void {
    if (now - this.climbedAt < PROBATION_MS) {
      this.patience = Math.min(this.patience * 2, this.maxPatience);
    }
    this.climbedAt = -Infinity;
    this.moveTo(Math.min(step, this.ladder.length - 1), now);
  }

  private considerClimbing(uplink: number, now: number): void {
    if (this.climbedAt > -Infinity && now - this.climbedAt >= PROBATION_MS) this.patience = 1;
    if (now - this.climbedAt >= TRY_HOLDS_MS) this.trying = false;
    const above = this.ladder[this.step - 1];
    if (!above) return;

    const blind = this.rung.picture === 'off';
    const calm = blind ? this.loss < CHOKING_LOSS : uplink >= above.floorKbps * HEADROOM;
    this.calmSince = calm ? (this.calmSince ?? now) : null;
    const wait = (blind ? TRY_PICTURE_AFTER_MS : CLIMB_AFTER_MS) * this.patience;
    if (now - (this.calmSince ?? now) < wait) return;
    this.climbedAt = now;
    this.moveTo(this.step - 1, now);
    this.trying = blind;
    // The estimate needs time to grow into the larger picture.
    this.forget();
  }

  private moveTo(step: number, now: number): void {
    this.step = step;
    this.steppedAt = now;
    this.starvedSince = null;
    this.calmSince = null;
  }
}
