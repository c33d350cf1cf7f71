import { SECOND } from '@railside/domain/core';
import type { IceSettings, Signal } from '@railside/domain/rooms';
import type { Connection } from './connection';
import { Link } from './link';
import { negotiationPatienceMs } from './policy';

/** An offer that is older than this may name addresses that the phone no longer has. */
const OFFER_FRESH_MS = SECOND;
/**
 * An offer that waits for the coach is made anew this often. On mobile data WebRTC stops keeping its
 * addresses alive after two minutes, and the carrier then forgets them.
 */
const OFFER_LASTS_MS = 90 * SECOND;

/**
 * A rider's phone's link to the coach. This end makes every offer: it is the one whose network
 * changes, and it can gather new candidates while its socket is still reopening.
 */
export class RiderLink extends Link {
  private connections = 0;
  private stage: 'offered' | 'answered' | 'working' = 'offered';
  private offeredAt = 0;
  private giveUpAt = 0;
  private failures = 0;

  receive(signal: Signal): void {
    if (signal.negotiation !== this.negotiation) return;
    if (signal.type === 'ice' && this.stage !== 'offered') {
      this.connection?.addCandidate(signal.candidate);
    } else if (signal.type === 'answer' && this.stage === 'offered') {
      this.connection?.acceptAnswer(signal.sdp);
      this.stage = 'answered';
      this.wait();
    }
  }

  catchUp(): void {
    if (this.stage === 'working') return;
    this.resend();
    this.wait();
  }

  onNetworkBack(): void {
    const stale = this.host.timers.now() - this.offeredAt > OFFER_FRESH_MS;
    if (this.connection && !this.flowing && stale) this.triggerIceRestart(this.connection);
  }

  attemptReconnect(ice: IceSettings): void {
    if (!this.connection || this.hasWaitedTooLong()) {
      this.rebuild(ice);
    } else if (this.flowing && !this.outboundStalled) {
      if (this.stage === 'answered') this.stage = 'working';
      this.failures = 0;
    } else if (this.stage === 'working') {
      this.triggerIceRestart(this.connection);
    } else if (this.isOverdue()) {
      this.failures += 1;
      this.wait();
      if (this.stage === 'answered') this.rebuild(ice);
      else this.host.suspectSocket();
    }
  }

  private hasWaitedTooLong(): boolean {
    return this.peerSession === null && this.host.timers.now() - this.offeredAt >= OFFER_LASTS_MS;
  }

  /** An offer can't be late while there is no socket to carry it, or no coach to answer it. */
  private isOverdue(): boolean {
    const answerable = this.peerSession !== null && this.host.canSignal();
    return answerable && this.host.timers.now() >= this.giveUpAt;
  }

  /** Looks for a new path on the same connection, which keeps using the old one meanwhile. */
  private triggerIceRestart(connection: Connection): void {
    this.offer(connection, true);
  }

  private rebuild(ice: IceSettings): void {
    this.connections += 1;
    this.offer(this.build(ice), false);
  }

  private offer(connection: Connection, iceRestart: boolean): void {
    this.beginNegotiation(this.negotiation + 1);
    this.stage = 'offered';
    this.offeredAt = this.host.timers.now();
    this.wait();
    const offer = { type: 'offer', ...this.envelope(), connection: this.connections } as const;
    connection.offer(iceRestart, (sdp) => this.send({ ...offer, sdp }));
  }

  private wait(): void {
    this.giveUpAt = this.host.timers.now() + negotiationPatienceMs(this.failures, this.roundTripMs);
  }
}
