import { SECOND, SOCKET_UNAUTHORIZED, type ServerEvent } from '@railside/domain/core';
import type { RoomEvent, RoomMessage } from '@railside/domain/rooms';
import { isLaneOpen, PING_LANES_MS } from './policy';
import { pause, type Cancel, type RoomServer, type Socket, type Timers } from './ports';

export interface RoomSocketListener {
  /** A new socket is open and has sent its token. What is sent now follows it, in order. */
  onOpen(): void;
  onEvent(event: RoomEvent | ServerEvent): void;
  /** The server has answered a ping after an outage. */
  onNetworkBack(): void;
  isVoiceLost(): boolean;
}

/** A socket that takes longer than this to open is kept, but the server is pinged meanwhile. */
const QUICK_DIAL_MS = 600;
/** Once a ping has come back, a socket gets all the time that a slow link needs. */
const PATIENT_DIAL_MS = 6 * SECOND;
const MAX_BACKOFF_MS = 5 * SECOND;

/**
 * The room's socket. It is replaced make-before-break, because a socket that a network change has
 * killed never says so. During an outage it looks for the server with HTTP pings: a connection
 * attempt that is left waiting retries ever more slowly, and browsers throttle failing sockets.
 */
export class RoomSocket {
  private readonly server: RoomServer;
  private readonly timers: Timers;
  private readonly listener: RoomSocketListener;
  private current: Socket | null = null;
  /** The one before `current`, still read until the server has moved over to the new one. */
  private previous: Socket | null = null;
  private dialling: Socket | null = null;
  private search: { since: number } | null = null;
  private cancelWait: Cancel | null = null;
  private refusals = 0;
  private stopped = false;

  constructor(server: RoomServer, timers: Timers, listener: RoomSocketListener) {
    this.server = server;
    this.timers = timers;
    this.listener = listener;
  }

  /** It is open, and nothing suggests that it is dead. */
  get trusted(): boolean {
    return this.current !== null && !this.recovering;
  }

  send(message: RoomMessage | { type: 'ping' }): void {
    this.current?.send(JSON.stringify(message));
  }

  /** Opens a socket, unless that is already in hand. */
  reopen(): void {
    if (!this.recovering && !this.stopped) this.dial(QUICK_DIAL_MS);
  }

  close(): void {
    this.stopped = true;
    this.stopRecovering();
    const sockets = [this.current, this.previous];
    this.current = this.previous = null;
    for (const socket of sockets) socket?.close();
  }

  private get recovering(): boolean {
    return this.dialling !== null || this.search !== null || this.cancelWait !== null;
  }

  private stopRecovering(): void {
    const abandoned = this.dialling;
    this.cancelWait?.();
    this.cancelWait = this.search = this.dialling = null;
    abandoned?.close();
  }

  private dial(patienceMs: number): void {
    this.stopRecovering();
    const socket = this.server.openSocket({
      onOpen: () => {
        if (socket === this.dialling) this.adopt(socket);
      },
      onMessage: (text) => {
        if (socket === this.current || socket === this.previous) this.read(socket, text);
      },
      onClose: (code) => this.onClose(socket, code),
    });
    this.dialling = socket;
    this.searchAfter(patienceMs);
  }

  private adopt(socket: Socket): void {
    this.dialling = null;
    this.stopRecovering();
    this.dropPrevious();
    this.previous = this.current;
    this.current = socket;
    socket.send(JSON.stringify({ type: 'auth', token: this.server.token() }));
    this.listener.onOpen();
  }

  private dropPrevious(): void {
    const { previous } = this;
    this.previous = null;
    previous?.close();
  }

  private read(socket: Socket, text: string): void {
    const event = JSON.parse(text) as RoomEvent | ServerEvent;
    if (socket === this.current && (event.type === 'joined' || event.type === 'pong')) {
      this.refusals = 0;
      this.dropPrevious();
    }
    this.listener.onEvent(event);
  }

  private onClose(socket: Socket, code: number | undefined): void {
    if (socket === this.previous) this.previous = null;
    if (socket !== this.current && socket !== this.dialling) return;
    if (socket === this.current) this.current = null;
    else this.dialling = null;
    if (this.dialling || this.search) return;

    // If it fails, the next socket is turned away too, and asks again.
    if (code === SOCKET_UNAUTHORIZED) this.server.renewToken().catch(() => undefined);
    this.searchAfter(Math.min(100 * 2 ** this.refusals, MAX_BACKOFF_MS));
    this.refusals += 1;
  }

  private searchAfter(milliseconds: number): void {
    this.cancelWait?.();
    this.cancelWait = this.timers.after(milliseconds, () => {
      const search = { since: this.timers.now() };
      this.search = search;
      for (const periodMs of PING_LANES_MS) void this.runLane(search, periodMs);
    });
  }

  private async runLane(search: { since: number }, periodMs: number): Promise<void> {
    while (this.search === search) {
      const started = this.timers.now();
      if (isLaneOpen(periodMs, started - search.since, this.listener.isVoiceLost())) {
        const answered = await this.server.ping(periodMs).then(
          () => true,
          () => false,
        );
        if (answered && this.search === search) {
          this.dial(PATIENT_DIAL_MS);
          return this.listener.onNetworkBack();
        }
      }
      await pause(this.timers, Math.max(0, started + periodMs - this.timers.now()));
    }
  }
}
