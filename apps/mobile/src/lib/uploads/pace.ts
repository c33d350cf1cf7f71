import { SECOND } from '@railside/domain/core';

/** Long enough to ride out a cell's stop and go, short enough to notice reaching Wi-Fi. */
const WINDOW = 30 * SECOND;
const SHORTEST_SAMPLE = 2 * SECOND;
const SAMPLE_GAP = SECOND / 2;

interface Sample {
  at: number;
  bytes: number;
}

/** Estimates the time left from the recent rate. */
export class Pace {
  private readonly samples: Sample[] = [];
  private latest: Sample | undefined;

  record(at: number, bytes: number): void {
    this.latest = { at, bytes };
    if (at - (this.samples.at(-1)?.at ?? -Infinity) >= SAMPLE_GAP) this.samples.push(this.latest);
    // One sample from before the window stays, so a phone that slept still has a rate.
    while (at - (this.samples[1]?.at ?? at) > WINDOW) this.samples.shift();
  }

  /** Null until there is enough to go on. */
  secondsLeft(totalBytes: number): number | null {
    const [first] = this.samples;
    if (!first || !this.latest) return null;
    const elapsed = this.latest.at - first.at;
    const moved = this.latest.bytes - first.bytes;
    if (elapsed < SHORTEST_SAMPLE || moved <= 0) return null;
    return Math.ceil((((totalBytes - this.latest.bytes) / moved) * elapsed) / SECOND);
  }
}
