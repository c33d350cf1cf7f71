import type { MediaDevice, Timers } from '../player/index.ts';

/** Time that passes only when a test says so. */
export class FakeTimers implements Timers {
  private time = 0;
  private readonly waiting = new Set<{ at: number; run: () => void }>();

  now(): number {
    return this.time;
  }

  after(milliseconds: number, run: () => void): () => void {
    const timer = { at: this.time + milliseconds, run };
    this.waiting.add(timer);
    return () => this.waiting.delete(timer);
  }

  /** Moves on in steps of 10 ms, calling `watch` after each. */
  async pass(milliseconds: number, watch?: () => void): Promise<void> {
    for (let passed = 0; passed < milliseconds; passed += 10) {
      this.time += 10;
      for (const timer of [...this.waiting]) {
        if (timer.at <= this.time && this.waiting.delete(timer)) timer.run();
      }
      for (let turn = 0; turn < 4; turn += 1) await Promise.resolve();
      watch?.();
    }
  }
}

export interface Habits {
  durationSec: number;
  seekMs?: number;
  /** How long it stands still after being told to play, while claiming to be ready. */
  startMs?: number;
  /** Its clock against the true one. */
  speed?: number;
}

/** A player that is slow to seek and to start, and can be made to buffer or fail. */
export class FakeMedia implements MediaDevice {
  readonly urls: string[] = [];
  playing = false;
  failed = false;
  private readonly timers: Timers;
  private readonly habits: Habits;
  private at = 0;
  private since = 0;
  private rate = 1;
  private loadingUntil = 0;

  constructor(timers: Timers, habits: Habits) {
    this.timers = timers;
    this.habits = habits;
  }

  load(url: string): void {
    this.urls.push(url);
    Object.assign(this, { playing: false, failed: false, loadingUntil: 0 });
    this.seek(0);
  }

  play(): void {
    this.catchUp();
    this.playing = true;
    this.since = Math.max(this.since, this.timers.now() + (this.habits.startMs ?? 0));
  }

  pause(): void {
    this.catchUp();
    this.playing = false;
  }

  seek(sec: number): void {
    this.buffer(this.habits.seekMs ?? 0);
    this.at = sec;
  }

  setRate(rate: number): void {
    this.catchUp();
    this.rate = rate;
  }

  buffer(milliseconds: number): void {
    this.catchUp();
    this.loadingUntil = Math.max(this.loadingUntil, this.timers.now() + milliseconds);
    this.since = this.loadingUntil;
  }

  position(): number {
    const runMs = this.playing ? Math.max(0, this.timers.now() - this.since) : 0;
    const run = (runMs / 1000) * this.rate * (this.habits.speed ?? 1);
    return Math.min(this.habits.durationSec, this.at + run);
  }

  state(): ReturnType<MediaDevice['state']> {
    if (this.failed) return 'failed';
    if (this.timers.now() < this.loadingUntil) return 'loading';
    return this.position() >= this.habits.durationSec ? 'ended' : 'ready';
  }

  release(): void {
    this.pause();
  }

  private catchUp(): void {
    this.at = this.position();
    this.since = Math.max(this.since, this.timers.now());
  }
}
