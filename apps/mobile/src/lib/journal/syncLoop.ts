import { MINUTE, SECOND } from '@railside/domain/core';
import pLimit from 'p-limit';
import type { JournalDevices } from './types';

function retryDelay(failures: number): number {
  return Math.min(SECOND * 2 ** failures, MINUTE);
}

export const startTimer: JournalDevices['setTimer'] = (run, milliseconds) => {
  const timer = setTimeout(run, milliseconds);
  return () => clearTimeout(timer);
};

/** Runs one round at a time, once more if asked meanwhile, and again after a failure. */
export class SyncLoop {
  syncing = false;
  failures = 0;

  private readonly round: () => Promise<void>;
  private readonly setTimer: JournalDevices['setTimer'];
  private readonly onChange: () => void;
  private readonly inTurn = pLimit(1);
  private queued: Promise<void> | null = null;
  private cancelRetry: (() => void) | null = null;

  constructor(
    round: () => Promise<void>,
    setTimer: JournalDevices['setTimer'],
    onChange: () => void,
  ) {
    this.round = round;
    this.setTimer = setTimer;
    this.onChange = onChange;
  }

  /** Resolves when a round that began after this call has ended, well or badly. */
  request(): Promise<void> {
    this.queued ??= this.inTurn(() => {
      this.queued = null;
      return this.run();
    });
    return this.queued;
  }

  private async run(): Promise<void> {
    this.cancelRetry?.();
    this.syncing = true;
    this.onChange();
    try {
      await this.round();
      this.failures = 0;
    } catch {
      // No signal, a server fault and a full disk have one remedy: keep everything, try later.
      this.failures += 1;
      this.cancelRetry = this.setTimer(() => void this.request(), retryDelay(this.failures));
    }
    this.syncing = false;
    this.onChange();
  }
}
