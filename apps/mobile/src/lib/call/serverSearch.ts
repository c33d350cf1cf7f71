import type { Timers } from '@railside/client/player';
import { SECOND } from '@railside/domain/core';
import { isLaneOpen, PING_LANES_MS } from './policy';
import { pause, type Cancel, type RoomServer } from './ports';

interface Options {
  server: RoomServer;
  timers: Timers;
  isVoiceLost(): boolean;
  onFound(): void;
}

/** A socket that takes longer than this to open is kept, but the server is pinged meanwhile. */
const QUICK_DIAL_MS = 600;
/** Once a ping has come back, a socket gets all the time that a slow link needs. */
const PATIENT_DIAL_MS = 6 * SECOND;

/**
 * Looks for the server with HTTP pings while the room's socket is down. They notice the network's
 * return sooner than sockets can: a dial that is left waiting retries ever more slowly, and browsers
 * throttle dials that fail. They are only a short cut, since they may all be stuck on one dead pooled
 * connection, so the socket goes on dialling by itself.
 */
export class ServerSearch {
  private readonly options: Options;
  private cancelWait: Cancel | null = null;
  private search: { since: number } | null = null;

  constructor(options: Options) {
    this.options = options;
  }

  /** A socket is being dialled. The pings begin if it does not open soon. */
  start(afterMs = QUICK_DIAL_MS): void {
    const { timers } = this.options;
    this.cancelWait ??= timers.after(afterMs, () => {
      const search = { since: timers.now() };
      this.search = search;
      for (const periodMs of PING_LANES_MS) void this.runLane(search, periodMs);
    });
  }

  stop(): void {
    this.cancelWait?.();
    this.cancelWait = this.search = null;
  }

  private async runLane(search: { since: number }, periodMs: number): Promise<void> {
    const { server, timers, isVoiceLost, onFound } = this.options;
    while (this.search === search) {
      const started = timers.now();
      if (isLaneOpen(periodMs, started - search.since, isVoiceLost())) {
        const answered = await server.ping(periodMs).then(
          () => true,
          () => false,
        );
        if (answered && this.search === search) {
          this.stop();
          this.start(PATIENT_DIAL_MS);
          return onFound();
        }
      }
      await pause(timers, Math.max(0, started + periodMs - timers.now()));
    }
  }
}
