import type { Timers } from '@railside/client/player';
import { SECOND, type ServerEvent } from '@railside/domain/core';
import { HEARTBEAT_MS, type Seat } from '@railside/domain/lessons';
import {
  UNDECIDED,
  type IceSettings,
  type JoinRequest,
  type Mute,
  type RoomClock,
  type RoomEvent,
  type RoomMessage,
  type RoomStanding,
  type Signal,
} from '@railside/domain/rooms';
import { ReconnectingSocket } from '../reconnectingSocket';
import type { RoomServer } from './ports';
import { ServerSearch } from './serverSearch';
import type { Ending } from './view';
import type { VoiceLog } from './voiceLog';

export type PeerEvent = Signal | Extract<RoomEvent, { type: 'join' | 'leave' }>;

export interface MembershipOptions {
  roomName: string;
  seat: Seat;
  session: string;
  device: string;
  /** What this device can do about a replay. */
  replay: JoinRequest['replay'];
  server: RoomServer;
  timers: Timers;
  voiceLog: VoiceLog;
}

export interface MembershipListener {
  /** The join is on its way, and signals may follow it without waiting for the answer. */
  onJoining(): void;
  onJoined(ice: IceSettings, mute: Mute): void;
  onStanding(): void;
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
  seat_taken: 'taken',
};

/** A heartbeat, a join or a ping that has had no answer for this long went down a dead socket. */
const ANSWER_WITHIN_MS = 4 * SECOND;

/** This device's seat in the room: it joins, joins again, and keeps the attendance log informed. */
export class Membership {
  /** The person has pressed Join. Before that the socket is only kept warm. */
  wanted = false;
  /** The lesson's times, once the server has let us in. */
  clock: RoomClock | null = null;
  standing: RoomStanding = UNDECIDED;
  private readonly options: MembershipOptions;
  private readonly listener: MembershipListener;
  private readonly socket: ReconnectingSocket<RoomEvent | ServerEvent, RoomMessage>;
  private readonly search: ServerSearch;
  private takeOver = false;
  private seated = false;
  private clockReadAt = 0;
  private beatAt = 0;
  private askedAt: number | null = null;

  constructor(options: MembershipOptions, listener: MembershipListener) {
    this.options = options;
    this.listener = listener;
    const { server, timers } = options;
    this.search = new ServerSearch({
      server,
      timers,
      isVoiceLost: listener.isVoiceLost,
      onFound: () => {
        this.socket.redial();
        listener.onNetworkBack();
      },
    });
    this.socket = new ReconnectingSocket({
      server,
      timers,
      redialMs: server.redialMs,
      pingAfterMs: HEARTBEAT_MS + SECOND,
      answerMs: ANSWER_WITHIN_MS,
      onDial: () => this.search.start(),
      onOpen: () => {
        this.search.stop();
        this.seated = false;
        this.askedAt = null;
        listener.onNetworkBack();
        if (this.wanted) this.sendJoin();
      },
    });
    this.socket.onEvent((event) => this.onEvent(event));
    this.socket.start();
  }

  get inTouch(): boolean {
    return this.seated && this.socket.trusted;
  }

  /** The server's time, which no setting on this phone can move. */
  serverNow(): number | null {
    return this.clock && Math.round(this.clock.now + this.options.timers.now() - this.clockReadAt);
  }

  get hasStarted(): boolean {
    return this.clock !== null && (this.serverNow() ?? 0) >= this.clock.startAt;
  }

  reconnect(): void {
    this.socket.reconnect();
  }

  wake(): void {
    this.socket.wake();
  }

  join(takeOver: boolean): void {
    this.wanted = true;
    this.takeOver = takeOver;
    this.sendJoin();
  }

  send(signal: Signal): void {
    if (this.wanted) this.socket.send(signal);
  }

  tick(): void {
    const now = this.options.timers.now();
    if (!this.wanted || !this.socket.trusted) return;
    if (this.askedAt !== null && now - this.askedAt >= ANSWER_WITHIN_MS) this.reconnect();
    else if (now - this.beatAt >= HEARTBEAT_MS) this.beat();
  }

  leave(ended: boolean): void {
    if (this.wanted) {
      this.beat();
      this.socket.send({ type: 'leave', ended });
    }
    const now = this.serverNow();
    if (now !== null) this.options.voiceLog.close(ended ? now : undefined);
    this.socket.stop();
    this.search.stop();
  }

  private sendJoin(): void {
    const { roomName, seat, session, device, replay, timers } = this.options;
    const { takeOver } = this;
    const resume = this.clock !== null;
    this.askedAt = this.beatAt = timers.now();
    this.socket.send({ type: 'join', roomName, seat, session, resume, device, takeOver, replay });
    this.listener.onJoining();
  }

  private beat(): void {
    const { timers, voiceLog } = this.options;
    this.beatAt = timers.now();
    this.askedAt ??= this.beatAt;
    this.socket.send({ type: 'heartbeat', voice: voiceLog.unlogged() });
  }

  private takeAnswer({ clock, standing }: { clock: RoomClock; standing: RoomStanding }): void {
    this.clock = clock;
    this.standing = standing;
    this.clockReadAt = this.options.timers.now();
    this.askedAt = null;
  }

  private onEvent(event: RoomEvent | ServerEvent): void {
    switch (event.type) {
      case 'joined': {
        // The server logs a reconnect only at its first heartbeat.
        const resumed = this.clock !== null;
        if (!resumed) this.options.voiceLog.open();
        this.seated = true;
        this.takeAnswer(event);
        this.listener.onJoined(event.ice, event.mute);
        if (resumed || this.options.voiceLog.unlogged().length > 0) this.beat();
        return;
      }
      case 'beat':
        this.takeAnswer(event);
        this.options.voiceLog.confirm(event.loggedUntil);
        return this.listener.onStanding();
      case 'standing':
        this.standing = event.standing;
        return this.listener.onStanding();
      case 'closed':
        return this.listener.onEnd(event.reason);
      case 'error': {
        const ending = FINAL_REFUSALS[event.error.code];
        return ending && this.listener.onEnd(ending);
      }
      case 'ready':
      case 'pong':
      case 'changed':
      case 'push':
        return;
      default:
        return this.listener.onPeer(event);
    }
  }
}
