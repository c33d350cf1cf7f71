import type { Timers } from '@railside/client/player';
import { SECOND } from '@railside/domain/core';
import type { Seat } from '@railside/domain/lessons';
import {
  routingOf,
  type IceSettings,
  type IceSignal,
  type SeatStatus,
  type Signal,
  type StateSignal,
  type VoiceRouting,
} from '@railside/domain/rooms';
import { Connection } from './connection';
import type { Governor } from './ladder';
import { CROWDED_FOR_MS, deadAfterMs, SLOWEST_ALARM_MS } from './policy';
import type { Rtc, Stream } from './ports';
import type { Sample } from './stats';

/** What a link needs of the call that it belongs to. */
export interface LinkHost {
  seat: Seat;
  session: string;
  rtc: Rtc;
  timers: Timers;
  stream: Stream;
  /** False while the server is out of reach. */
  canSignal(): boolean;
  send(signal: Signal): void;
  /** The voice has stopped or an offer went unanswered, so the socket may be dead too. */
  suspectSocket(): void;
  onText(from: Link, text: string): void;
  onFault(error: unknown): void;
}

/** The other end repeats its status, so one that has gone this long without is no longer true. */
const STATUS_LASTS_MS = 5 * SECOND;

/** This seat's tie to one other seat. It outlives the connections that it makes and discards. */
export abstract class Link {
  readonly to: Seat;
  readonly governor: Governor;
  connection: Connection | null = null;
  /** What the other end last said of itself. */
  status: SeatStatus | null = null;
  /** The other end's stay in the room, or null while it is not known to be there. */
  peerSession: string | null = null;
  /** When the other end last sent anything but media. */
  signalledAt = -Infinity;
  /** Voice is arriving. */
  flowing = false;
  /** When voice began or ceased to arrive, or else when the other end came. */
  changedAt = 0;
  /** Voice has arrived at some time since the other end came. */
  met = false;
  negotiation = 0;

  protected readonly host: LinkHost;
  protected roundTripMs = 0;
  /** Our half of the current negotiation, kept in case the other end missed it. */
  private sent: Signal[] = [];
  private heardAt = 0;
  private busyAt = 0;
  private alarmedAt = -Infinity;
  private last: Sample | null = null;
  private sequence = -1;
  private statusNegotiation = -1;
  private sampling = false;

  constructor(host: LinkHost, to: Seat, governor: Governor) {
    this.host = host;
    this.to = to;
    this.governor = governor;
  }

  /** Voice has been missing for so long that the other end, which may hear us well, should know. */
  get inboundStalled(): boolean {
    const missing = this.peerSession !== null && !this.flowing;
    return missing && this.host.timers.now() - this.changedAt >= SLOWEST_ALARM_MS;
  }

  /** The other end says that it can't hear us on the current negotiation. */
  get outboundStalled(): boolean {
    const fresh = this.host.timers.now() - this.signalledAt < STATUS_LASTS_MS;
    return fresh && this.statusNegotiation === this.negotiation && this.routing.inboundStalled;
  }

  /** What the other end last said of the voice's way. */
  get routing(): VoiceRouting {
    return this.status ? routingOf(this.status) : { inboundStalled: false, voiceSeat: 'camera' };
  }

  abstract receive(signal: Signal, ice: IceSettings): void;

  /** Our socket or the other end's has just joined the room, and may have missed something. */
  abstract catchUp(): void;

  /** Connects, restarts ICE or rebuilds, if the link needs it. It runs after every look and signal. */
  abstract attemptReconnect(ice: IceSettings): void;

  /** The server has been reached anew, perhaps from another network. */
  abstract onNetworkBack(): void;

  /** Notes a sign of life. A session that is not the one we knew is a new start. */
  notice(session: string): void {
    const now = this.host.timers.now();
    this.signalledAt = now;
    if (session === this.peerSession) return;
    if (this.peerSession !== null) this.forgetPeer();
    this.peerSession = session;
    this.changedAt = now;
  }

  /** The other end has left, or has been away too long to wait on the same connection. */
  forgetPeer(): void {
    this.close();
    this.peerSession = null;
    this.status = null;
    this.sequence = -1;
    this.met = false;
  }

  /** Returns whether the state was news. */
  takeState({ sequence, negotiation, status }: StateSignal): boolean {
    if (sequence <= this.sequence) return false;
    this.sequence = sequence;
    this.statusNegotiation = negotiation;
    this.status = status;
    return true;
  }

  /** Looks for voice. The browser itself takes 15 seconds to call a path dead. */
  async listen(): Promise<void> {
    const { connection } = this;
    if (!connection?.hasConnected || this.sampling) return;
    this.sampling = true;
    const sample = await connection.sampleHeard().finally(() => (this.sampling = false));
    if (connection !== this.connection) return;

    const now = this.host.timers.now();
    this.roundTripMs = sample.roundTripMs ?? this.roundTripMs;
    const heard = sample.voiceReceived > (this.last?.voiceReceived ?? 0);
    if (heard || sample.bytesReceived !== this.last?.bytesReceived) this.busyAt = now;
    this.last = sample;
    if (heard) {
      this.heardAt = now;
      this.met = true;
      this.setFlowing(true);
    } else if (this.flowing && this.isDead(now)) {
      this.alarmedAt = now;
      this.setFlowing(false);
      this.host.suspectSocket();
    }
    if (this.flowing) this.governor.observe(sample, now, this.status?.signal);
  }

  close(): void {
    this.connection?.close();
    this.connection = null;
    this.sent = [];
    this.last = null;
    this.setFlowing(false);
  }

  protected envelope(): Omit<IceSignal, 'type' | 'candidate'> {
    const { seat, session } = this.host;
    return { from: seat, to: this.to, session, negotiation: this.negotiation };
  }

  protected build(ice: IceSettings): Connection {
    this.close();
    const { seat, rtc, stream, onText, onFault } = this.host;
    this.connection = new Connection({
      rtc,
      ice,
      stream,
      withPicture: seat !== 'pocket' && this.to !== 'pocket',
      onCandidate: (candidate) => {
        if (this.sent.length > 0) this.send({ type: 'ice', ...this.envelope(), candidate });
      },
      onText: (text) => onText(this, text),
      onFault,
    });
    return this.connection;
  }

  protected beginNegotiation(negotiation: number): void {
    this.negotiation = negotiation;
    this.sent = [];
  }

  protected send(signal: Signal): void {
    if (signal.negotiation !== this.negotiation) return;
    this.sent.push(signal);
    this.host.send(signal);
  }

  protected resend(): void {
    for (const signal of this.sent) this.host.send(signal);
  }

  private isDead(now: number): boolean {
    const silent = now - this.busyAt >= deadAfterMs(this.roundTripMs, now - this.alarmedAt);
    return silent || now - this.heardAt >= CROWDED_FOR_MS;
  }

  private setFlowing(flowing: boolean): void {
    if (flowing === this.flowing) return;
    this.flowing = flowing;
    this.changedAt = this.host.timers.now();
    this.governor.forget();
  }
}
