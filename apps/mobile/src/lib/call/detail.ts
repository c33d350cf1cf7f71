import { SECOND } from '@railside/domain/core';
import type { SeatStatus } from '@railside/domain/rooms';
import { Governor, RIDER_LADDER, type Rung } from './ladder';
import type { Sample } from './stats';

/** It is still called `full`, which is the most that an app from 0.1.0 knows how to be told. */
export const DETAIL: Rung = {
  picture: 'full',
  floorKbps: 1300,
  maxKbps: 2500,
  lines: 1080,
  framesPerSecond: 30,
};
const NO_DETAIL: Rung = { ...DETAIL, floorKbps: 0 };

/** A coach who zooms out to look round and then in again should not change the picture twice. */
const LINGER_MS = 8 * SECOND;
/** The lesson does well without detail, so a link that keeps failing at it is seldom tried. */
const MAX_PATIENCE = 32;

/**
 * The stand phone's governor, which adds 1080 lines for a coach who is looking closely. Room for them
 * is judged apart from the ladder, so that they add no step to the way down to voice only.
 */
export class CameraGovernor extends Governor {
  private readonly room = new Governor([DETAIL, NO_DETAIL], MAX_PATIENCE);
  private askedAt = -Infinity;

  constructor() {
    super(RIDER_LADDER);
    this.room.startFromBottom();
  }

  /** Notes that the coach wants detail at this moment. */
  ask(now: number): void {
    this.askedAt = now;
  }

  givesDetail(now: number): boolean {
    return this.room.rung === DETAIL && now - this.askedAt < LINGER_MS;
  }

  /** A new path has to show that it has room. */
  override forget(): void {
    super.forget();
    this.room.startFromBottom();
  }

  override observe(sample: Sample, now: number, otherEnd?: SeatStatus['signal']): void {
    super.observe(sample, now, otherEnd);
    this.room.observe(sample, now, otherEnd);
    if (this.rung !== RIDER_LADDER[0]) this.room.startFromBottom();
  }
}
