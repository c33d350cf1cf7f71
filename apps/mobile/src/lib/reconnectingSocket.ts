import type { Timers } from '@railside/client/player';
import { createListeners } from '@railside/client/state';
import { SECOND, SOCKET_UNAUTHORIZED, type ServerEvent } from '@railside/domain/core';

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (code: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export interface SocketServer {
  openSocket(handlers: SocketHandlers): Socket;
  /** The access token as it stands. It is read without waiting, so it never delays a reconnect. */
  token(): string;
  /** Trades a token for a new one, unless that has been done already. */
  renewToken(refused: string): Promise<unknown>;
}

export interface SocketPolicy {
  /** The longest time between two dials while no socket works. */
  redialMs: number;
  /** A socket that has been silent for this long is pinged. */
  pingAfterMs: number;
  /** One that does not answer a ping within this time is replaced. */
  answerMs: number;
}

interface Options extends SocketPolicy {
  server: SocketServer;
  timers: Timers;
  onDial?(): void;
  /** A new socket is open and has sent its token. What is sent now follows the token, in order. */
  onOpen?(): void;
}

const FIRST_RETRY_MS = 250;
/** A dial gets this long to open, which a slow link may need. Later dials run beside it. */
const DIAL_TIMEOUT_MS = 10 * SECOND;
/** Waking leaves alone a dial that began as lately as this. */
const FRESH_DIAL_MS = SECOND;

/**
 * A socket to the server that signs in, notices a dead link and comes back by itself. The old socket
 * stays in use until a new one works, because one that a change of network has killed never says so,
 * and one that is only suspected may be fine.
 */
export class ReconnectingSocket<Event extends { type: string } = ServerEvent, Message = never> {
  private readonly options: Options;
  private readonly events = createListeners<Event>();
  private state: 'stopped' | 'reconnecting' | 'open' | 'pinged' = 'stopped';
  private current: Socket | null = null;
  /** The one before `current`, still read until the server has moved over to the new one. */
  private previous: Socket | null = null;
  /** The sockets that have yet to open, and when each was dialled. The first to open wins. */
  private readonly dials = new Map<Socket, number>();
  private failures = 0;
  private cancelTimer: (() => void) | undefined;

  constructor(options: Options) {
    this.options = options;
  }

  readonly onEvent = this.events.add;

  /** It is open, and nothing suggests that it is dead. */
  get trusted(): boolean {
    return this.state === 'open' || this.state === 'pinged';
  }

  start(): void {
    if (this.state !== 'stopped') return;
    this.failures = 0;
    this.dial();
  }

  stop(): void {
    this.state = 'stopped';
    this.cancelTimer?.();
    this.abandonDials();
    const sockets = [this.current, this.previous];
    this.current = this.previous = null;
    for (const socket of sockets) socket?.close();
  }

  send(message: Message | { type: 'ping' } | { type: 'auth'; token: string }): void {
    this.current?.send(JSON.stringify(message));
  }

  /** The socket may be dead, so a new one is dialled beside it, unless that is already in hand. */
  reconnect(): void {
    if (this.trusted) this.dial();
  }

  /** The network is back, so a new dial will open sooner than those that are waiting to retry. */
  redial(): void {
    if (this.state !== 'reconnecting') return;
    this.abandonDials();
    this.dial();
  }

  /** Tests the link if it is up, and dials if it is down: for a new network or a return to the app. */
  wake(): void {
    const lastDialAt = Math.max(...this.dials.values());
    if (this.state === 'open') this.ping();
    else if (this.options.timers.now() - lastDialAt >= FRESH_DIAL_MS) this.redial();
  }

  private next(milliseconds: number, step: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.options.timers.after(milliseconds, step);
  }

  private dial(): void {
    const { server, timers, redialMs, onDial } = this.options;
    this.state = 'reconnecting';
    this.abandonDials(DIAL_TIMEOUT_MS);
    let token = '';
    const socket = server.openSocket({
      onOpen: () => {
        // Android can't close a socket that has yet to open, so an abandoned one may open after all.
        if (!this.dials.delete(socket)) return socket.close();
        token = server.token();
        this.adopt(socket, token);
      },
      onMessage: (text) => this.read(socket, text),
      onClose: (code) => this.onClose(socket, code, token),
    });
    this.dials.set(socket, timers.now());
    this.next(redialMs, () => this.dial());
    onDial?.();
  }

  private abandonDials(olderThanMs = 0): void {
    for (const [socket, dialledAt] of this.dials) {
      if (this.options.timers.now() - dialledAt < olderThanMs) continue;
      this.dials.delete(socket);
      socket.close();
    }
  }

  private adopt(socket: Socket, token: string): void {
    this.abandonDials();
    this.dropPrevious();
    this.previous = this.current;
    this.current = socket;
    this.awaitAnswer();
    this.send({ type: 'auth', token });
    this.options.onOpen?.();
    // The server answers in order, so the pong says that it has dealt with all of the above.
    if (this.previous) this.send({ type: 'ping' });
  }

  private dropPrevious(): void {
    const { previous } = this;
    this.previous = null;
    previous?.close();
  }

  private ping(): void {
    this.awaitAnswer();
    this.send({ type: 'ping' });
  }

  private awaitAnswer(): void {
    this.state = 'pinged';
    this.next(this.options.answerMs, () => this.dial());
  }

  private read(socket: Socket, text: string): void {
    if (socket !== this.current && socket !== this.previous) return;
    const event = JSON.parse(text) as Event;
    if (socket === this.current && this.trusted) {
      if (event.type === 'ready') this.failures = 0;
      if (event.type === 'pong') this.dropPrevious();
      this.state = 'open';
      this.next(this.options.pingAfterMs, () => this.ping());
    }
    this.events.emit(event);
  }

  private onClose(socket: Socket, code: number, token: string): void {
    const { server, redialMs } = this.options;
    if (socket === this.previous) this.previous = null;
    if (socket === this.current) this.current = null;
    else if (!this.dials.delete(socket)) return;

    // A renewal that fails leaves the old token, so the next attempt ends up here again.
    if (code === SOCKET_UNAUTHORIZED) server.renewToken(token).catch(() => undefined);
    if (this.dials.size > 0) return;
    this.state = 'reconnecting';
    const longest = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, redialMs);
    // Spread out, so that a restarted server is not met by every phone at once.
    this.next(longest * (0.5 + Math.random() / 2), () => this.dial());
  }
}
