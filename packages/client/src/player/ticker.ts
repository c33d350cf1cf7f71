export interface Timers {
  /** Milliseconds. */
  now(): number;
  /** Returns a function that cancels. */
  after(milliseconds: number, run: () => void): () => void;
}

export const systemTimers: Timers = {
  now: () => performance.now(),
  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds);
    return () => clearTimeout(timer);
  },
};

/** Calls `tick` steadily for as long as it returns true, and sleeps until woken otherwise. */
export class Ticker {
  private readonly timers: Timers;
  private readonly tick: () => boolean;
  private readonly interval: number;
  private cancel: (() => void) | null = null;
  private ended = false;

  constructor(timers: Timers, tick: () => boolean, interval = 20) {
    this.timers = timers;
    this.tick = tick;
    this.interval = interval;
  }

  wake(): void {
    if (this.cancel || this.ended) return;
    this.cancel = this.timers.after(this.interval, () => {
      const busy = this.tick();
      this.cancel = null;
      if (busy) this.wake();
    });
  }

  end(): void {
    this.ended = true;
    this.cancel?.();
  }
}
