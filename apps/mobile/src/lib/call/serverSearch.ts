import type { Timers } from '@railside/client/player';
import { SECOND } from '@railside/domain/core';
import { pingPlan } from './policy';
import type { Cancel, RoomServer } from './ports';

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
  private search: { since: number; pings: number; cancel: Cancel } | null = null;

  constructor(options: Options) {
    this.options = options;
  }

  /** A socket is being dialled. The pings begin if it does not open soon. */
  start(afterMs = QUICK_DIAL_MS): void {
    const { timers } = this.options;
    this.search ??= {
      since: timers.now(),
      pings: 0,
      cancel: timers.after(afterMs, () => this.ping()),
    };
  }

  stop(): void {
    this.search?.cancel();
    this.search = null;
  }

  private ping(): void {
    const { search } = this;
    if (!search) return;
    const { server, timers, isVoiceLost, onFound } = this.options;
    const plan = pingPlan(search.pings++, timers.now() - search.since, isVoiceLost());
    search.cancel = timers.after(plan.nextInMs, () => this.ping());
    server.ping(plan.timeoutMs).then(
      () => {
        if (search !== this.search) return;
        this.stop();
        this.start(PATIENT_DIAL_MS);
        onFound();
      },
      () => undefined,
    );
  }
}
