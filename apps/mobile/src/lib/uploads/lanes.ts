import { MIB, MINUTE, SECOND } from '@railside/domain/core';

/** With two, the link has bytes to carry while one chunk waits for its answer. */
export const FEWEST_LANES = 2;
/** OkHttp runs five requests to a host. A browser runs six, and the app's own requests need one. */
export const MOST_LANES = 5;

/** A sample of the rate ends at whichever of these comes first. */
const SAMPLE = { bytes: 2 * MIB, time: 15 * SECOND };
/** On a link that moves a sample this soon, chunks are gone too quickly for a lane to do harm. */
const FAST_SAMPLE = SECOND;
/** Another lane stays only if it raises the rate by this much. */
const WORTH_A_LANE = 1.1;
const HOLD_FOR = MINUTE;

/**
 * Chooses how many chunks to send at once. Where each connection is held back, as by distance, more
 * lanes send more. On a thin link they only crowd out the phone's other traffic. So it adds a lane
 * while that pays, and now and then starts again from one fewer.
 */
export class Lanes {
  count = FEWEST_LANES;
  private startedAt: number | undefined;
  private bytes = 0;
  /** A new connection fills its buffer at once, which would pass for speed. */
  private warm = false;
  private rateWithOneFewer = 0;
  private heldUntil: number | undefined;

  /** Forgets the sample under way, because the connections are new. */
  restart(): void {
    this.startedAt = undefined;
    this.warm = false;
  }

  /** Hears that `bytes` more were sent, with `running` chunks in flight. */
  record(now: number, bytes: number, running: number): void {
    // A lane that is no longer wanted still finishes its chunk.
    if (running > this.count) return this.restart();
    if (this.startedAt === undefined) [this.startedAt, this.bytes] = [now, 0];
    this.bytes += bytes;
    const elapsed = now - this.startedAt;
    if (this.bytes < SAMPLE.bytes && elapsed < SAMPLE.time) return;

    const { count, warm } = this;
    // One at a time, since chunks that start together all wait for their answers together.
    if (elapsed < FAST_SAMPLE) this.holdAt(Math.min(MOST_LANES, count + 1), now);
    else if (warm) this.judge(this.bytes / elapsed, now);
    [this.startedAt, this.bytes, this.warm] = [now, 0, this.count === count];
  }

  private judge(rate: number, now: number): void {
    if (this.heldUntil !== undefined) {
      if (now < this.heldUntil) return;
      this.heldUntil = undefined;
      this.count = Math.max(FEWEST_LANES, this.count - 1);
    } else if (rate < this.rateWithOneFewer * WORTH_A_LANE) {
      this.holdAt(this.count - 1, now);
    } else if (this.count === MOST_LANES) {
      this.holdAt(MOST_LANES, now);
    } else {
      this.rateWithOneFewer = rate;
      this.count += 1;
    }
  }

  private holdAt(count: number, now: number): void {
    this.count = count;
    this.rateWithOneFewer = 0;
    this.heldUntil = now + HOLD_FOR;
  }
}
