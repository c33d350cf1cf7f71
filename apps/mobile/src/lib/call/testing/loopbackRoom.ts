import { MINUTE, SECOND, SOCKET_UNAUTHORIZED } from '@railside/domain/core';
import { OVERRUN_MS, SEATS, type HeardSpan, type Seat, type Span } from '@railside/domain/lessons';
import {
  assertInTurn,
  NEVER_MUTED,
  ROOM_MESSAGES,
  UNDECIDED,
  type RoomStanding,
  type RoomClock,
  type RoomMessage,
} from '@railside/domain/rooms';
import type { RoomServer } from '../ports';
import type { Network } from './fakePeer';

const ONE_WAY_MS = 40;
export const NO_ICE = { iceServers: [], iceTransportPolicy: 'all' as const };

type Inbound = RoomMessage | { type: 'ping' } | { type: 'auth'; token: string };

interface Line {
  seat?: Seat;
  session?: string;
  send(event: object): void;
  close(code?: number): void;
}

/** The server's part of one 30-minute lesson in memory. */
export class LoopbackRoom {
  readonly startAt: number;
  readonly voice: Record<Seat, HeardSpan[]> = { coach: [], camera: [], pocket: [] };
  readonly ends: Seat[] = [];
  /** Refuses every join with this code. */
  refusal: string | null = null;
  /** What the server has kept of a person's mute. */
  mute = NEVER_MUTED;
  standing = UNDECIDED;
  validToken = 'token';
  socketsOpened = 0;
  private running = true;
  private readonly lines = new Set<Line>();
  private readonly seats = new Map<Seat, Line>();

  constructor(startsInMs = 0) {
    this.startAt = Date.now() + startsInMs;
  }

  /** The unmuted voice that a seat has reported. */
  talked(seat: Seat): Span[] {
    return this.voice[seat].filter(({ muted }) => !muted);
  }

  decide(reason: RoomStanding['reason']): void {
    this.standing = { ...UNDECIDED, reason };
    for (const line of this.seats.values())
      line.send({ type: 'standing', standing: this.standing });
  }

  closeSeat(seat: Seat, reason: 'over' | 'replaced'): void {
    this.seats.get(seat)?.send({ type: 'closed', reason });
  }

  stop(): void {
    this.running = false;
    for (const line of this.lines) line.close();
    this.seats.clear();
  }

  start(): void {
    this.running = true;
  }

  reachedOver(network: Network): RoomServer {
    let token = 'token';
    return {
      redialMs: 3 * SECOND,
      token: () => token,
      renewToken: async () => (token = this.validToken),
      ping: (timeoutMs) =>
        new Promise((resolve, reject) => {
          const alive = network.up && (network.pooledOn ?? network.address) === network.address;
          if (alive && this.running) setTimeout(resolve, 4 * ONE_WAY_MS);
          setTimeout(reject, timeoutMs);
        }),
      openSocket: (handlers) => {
        const { address, up } = network;
        let alive = up;
        const carry = (deliver: () => void, ms = ONE_WAY_MS): void => {
          alive &&= network.up && network.address === address;
          if (alive) setTimeout(deliver, ms);
        };
        const line: Line = {
          send: (event) => carry(() => handlers.onMessage(JSON.stringify(event))),
          close: (code) => this.lines.delete(line) && carry(() => handlers.onClose(code ?? 1006)),
        };
        this.socketsOpened += 1;
        this.lines.add(line);
        if (this.running) carry(handlers.onOpen, network.dialMs);
        else line.close();
        return {
          send: (text) =>
            carry(() => this.lines.has(line) && this.receive(line, JSON.parse(text) as Inbound)),
          close: () => carry(() => line.close()),
        };
      },
    };
  }

  private clock(): RoomClock {
    const endAt = this.startAt + 30 * MINUTE;
    return { now: Date.now(), startAt: this.startAt, endAt, closesAt: endAt + OVERRUN_MS };
  }

  private tellOthers({ seat: from, session }: Line, event: object): void {
    for (const seat of SEATS) {
      if (seat !== from) this.seats.get(seat)?.send({ ...event, from, session });
    }
  }

  private join(line: Line, seat: Seat, session?: string): void {
    if (this.refusal) return line.send({ type: 'error', error: { code: this.refusal } });
    this.seats.set(seat, Object.assign(line, { seat, session }));
    const { mute, standing } = this;
    line.send({ type: 'joined', seat, clock: this.clock(), ice: NO_ICE, mute, standing });
    this.tellOthers(line, { type: 'join' });
  }

  private receive(line: Line, message: Inbound): void {
    if (message.type === 'ping') return line.send({ type: 'pong' });
    if (message.type === 'auth') {
      if (message.token !== this.validToken) line.close(SOCKET_UNAUTHORIZED);
      else line.send({ type: 'ready' });
      return;
    }
    const checked = ROOM_MESSAGES[message.type].parse(message);
    if (checked.type === 'join') return this.join(line, checked.seat ?? 'camera', checked.session);
    const { seat } = line;
    if (!seat || this.seats.get(seat) !== line) return;

    if (checked.type === 'heartbeat') {
      this.voice[seat].push(...checked.voice);
      const loggedUntil = checked.voice.at(-1)?.to ?? 0;
      line.send({ type: 'beat', clock: this.clock(), loggedUntil, standing: this.standing });
    } else if (checked.type === 'leave') {
      this.seats.delete(seat);
      if (checked.ended) this.ends.push(seat);
      this.tellOthers(line, checked);
    } else {
      assertInTurn(checked, seat);
      this.seats.get(checked.to)?.send(checked);
    }
  }
}
