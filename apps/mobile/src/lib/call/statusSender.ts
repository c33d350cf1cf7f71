import { SECOND } from '@railside/domain/core';
import type { Seat } from '@railside/domain/lessons';
import type { SeatStatus, StateSignal } from '@railside/domain/rooms';
import type { Link, LinkHost } from './link';

const REPEAT_MS = 2 * SECOND;

/**
 * Tells the other seats about this one. A change goes both by the socket and inside the call, so
 * that either is enough; repeats go by the socket only while the call is down.
 */
export class StatusSender {
  private readonly host: LinkHost;
  private readonly last = new Map<Seat, { content: string; at: number }>();
  private sequence = 0;

  constructor(host: LinkHost) {
    this.host = host;
  }

  /** Somebody has joined, and knows nothing yet. */
  startOver(): void {
    this.last.clear();
  }

  tell(to: Seat, status: SeatStatus, link?: Link): void {
    const { seat, session, timers } = this.host;
    const negotiation = link?.negotiation ?? 0;
    const content = JSON.stringify([negotiation, status]);
    const last = this.last.get(to);
    const changed = last?.content !== content;
    if (!changed && (!link?.peerSession || timers.now() - last.at < REPEAT_MS)) return;

    this.last.set(to, { content, at: timers.now() });
    this.sequence += 1;
    const { sequence } = this;
    const state: StateSignal = {
      type: 'state',
      from: seat,
      to,
      session,
      negotiation,
      sequence,
      status,
    };
    link?.connection?.sendText(JSON.stringify(state));
    if (changed || !link?.flowing) this.host.send(state);
  }
}
