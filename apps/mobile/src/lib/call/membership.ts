import { SECOND, type ServerEvent } from '@railside/domain/core';
import { HEARTBEAT_MS, type Seat } from '@railside/domain/lessons';
import type { IceSettings, RoomClock, RoomEvent, Signal } from '@railside/domain/rooms';
import type { RoomServer, Timers } from './ports';
import { RoomSocket } from './roomSocket';
import type { Ending } from './view';
import type { VoiceLog } from './voiceLog';

export type PeerEvent = Signal | Extract<RoomEvent, { type: 'join' | 'leave' }>;

export interface MembershipOptions {
  roomName: string;
  seat: Seat;
  session: string;
  server: RoomServer;
  timers: Timers;
  voiceLog: VoiceLog;
}

export interface MembershipListener {
  /** The join is on its way, and signals may follow it without waiting for the answer. */
  onJoining(again: boolean): void;
  onJoined(ice: IceSettings): void;
  onPeer(event: PeerEvent): void;
  onNetworkBack(): void;
  onEnd(ending: Ending): void;
  isVoiceLost(): boolean;
}

/** Refusals of a join that asking again won't change. */
const FINAL_REFUSALS: Record<string, Ending> = {
  room_not_open: 'early',
  room_closed: 'over',
  not_found: 'refused',
  wrong_seat: 'refused',
};

/** A heartbeat or a join that has had no answer for this long went down a dead socket. */
const ANSWER_WITHIN_MS = 4 * SECOND;

/** This device's seat in the room: it joins, joins again, and keeps the attendance log informed. */
export class Membership {
  /** The person has pressed Join. Before that the socket is only kept warm. */
  wanted = false;
  /** The lesson's times, once the server has let us in. */
  clock: RoomClock | null = null;
  private readonly options: MembershipOptions;
  private readonly listener: MembershipListener;
  private readonly socket: RoomSocket;
  private seated = false;
  private clockReadAt = 0;
  private beatAt = 0;
  private askedAt: number | null = null;

  constructor(options: MembershipOptions, listener: MembershipListener) {
    this.options = options;
    this.listener = listener;
    this.socket = new RoomSocket(options.server, options.timers, {
      onOpen: () => {
        this.seated = false;
        this.askedAt = null;
        if (this.wanted) this.sendJoin();
      },
      onEvent: (event) => this.onEvent(event),
      onNetworkBack: listener.onNetworkBack,
      isVoiceLost: listener.isVoiceLost,
    });
  }

  get inTouch(): boolean {
    return this.seated && this.socket.trusted;
  }

  /** The server's time, which no setting on this phone can move. */
  serverNow(): number | null {
    return this.clock && Math.round(this.clock.now + this.options.timers.now() - this.clockReadAt);
  }

  reopen(): void {
    this.socket.reopen();
  }

  join(): void {
    this.wanted = true;
    this.sendJoin();
  }

  send(signal: Signal): void {
    if (this.wanted) this.socket.send(signal);
  }

  tick(): void {
    const now = this.options.timers.now();
    if (!this.socket.trusted) return;
    if (this.askedAt !== null && now - this.askedAt >= ANSWER_WITHIN_MS) this.socket.reopen();
    else if (now - this.beatAt >= HEARTBEAT_MS) this.beat();
  }

  leave(ended: boolean): void {
    if (this.wanted) {
      this.beat();
      this.socket.send({ type: 'leave', ended });
    }
    this.socket.close();
  }

  private sendJoin(): void {
    const { roomName, seat, session, timers } = this.options;
    const resume = this.clock !== null;
    this.askedAt = this.beatAt = timers.now();
    this.socket.send({ type: 'join', roomName, seat, session, resume });
    this.listener.onJoining(resume);
  }

  private beat(): void {
    const { timers, voiceLog } = this.options;
    this.beatAt = timers.now();
    this.askedAt ??= this.beatAt;
    this.socket.send(
      this.wanted ? { type: 'heartbeat', voice: voiceLog.unlogged() } : { type: 'ping' },
    );
  }

  private takeClock(clock: RoomClock): void {
    this.clock = clock;
    this.clockReadAt = this.options.timers.now();
    this.askedAt = null;
  }

  private onEvent(event: RoomEvent | ServerEvent): void {
    switch (event.type) {
      case 'joined':
        this.seated = true;
        this.takeClock(event.clock);
        this.listener.onJoined(event.ice);
        if (this.options.voiceLog.unlogged().length > 0) this.beat();
        return;
      case 'beat':
        this.takeClock(event.clock);
        return this.options.voiceLog.confirm(event.loggedUntil);
      case 'pong':
        if (!this.wanted) this.askedAt = null;
        return;
      case 'closed':
        return this.listener.onEnd(event.reason);
      case 'error': {
        const ending = FINAL_REFUSALS[event.error.code];
        return ending && this.listener.onEnd(ending);
      }
      case 'ready':
      case 'changed':
      case 'push':
        return;
      default:
        return this.listener.onPeer(event);
    }
  }
}
