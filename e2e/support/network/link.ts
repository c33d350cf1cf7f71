import { setTimeout as sleep } from 'node:timers/promises';

export interface Conditions {
  roundTripMs: number;
  /** The share of packets lost at random, in each direction. */
  loss: number;
  /** The capacity of each direction. */
  kbps: number;
}

/** A packet that would wait longer than this for its turn is dropped, as by a modem's buffer. */
const QUEUE_MS = 300;
const IP_AND_UDP_HEADER_BYTES = 28;
const TCP_RETRANSMIT_MS = 200;

/** One direction of a link. It delivers in the order in which it was given. */
class Lane {
  private busyUntil = 0;
  private last = Promise.resolve();

  get queuedMs(): number {
    return Math.max(0, this.busyUntil - performance.now());
  }

  carry(bytes: number, { kbps, roundTripMs }: Conditions): Promise<void> {
    this.busyUntil = performance.now() + this.queuedMs + (bytes * 8) / kbps;
    const arrival = sleep(this.queuedMs + roundTripMs / 2);
    this.last = this.last.then(() => arrival);
    return this.last;
  }
}

export type Direction = 'up' | 'down';

/** One conversation over the link. Once it has died, it carries nothing and says nothing. */
export interface Flow {
  datagram(direction: Direction, bytes: number, deliver: () => void): void;
  /** Never lost, only late. It resolves with whether the flow was still alive on arrival. */
  segment(direction: Direction, bytes: number): Promise<boolean>;
}

/** A phone's network, shared by the UDP and TCP proxies that stand in front of it. */
export class FaultyLink {
  conditions: Conditions;
  up = true;
  private readonly lanes = { up: new Lane(), down: new Lane() };
  private address = 0;
  private outages = 0;

  constructor(conditions: Partial<Conditions> = {}) {
    this.conditions = { roundTripMs: 0, loss: 0, kbps: Infinity, ...conditions };
  }

  set(conditions: Partial<Conditions>): void {
    this.conditions = { ...this.conditions, ...conditions };
  }

  /** From Wi-Fi to cellular: every flow dies without a word, and new ones work at once. */
  handOver(): void {
    this.address += 1;
  }

  /** Nothing passes. TCP connections that were open are lost; UDP flows resume after `restore`. */
  cut(): void {
    this.up = false;
    this.outages += 1;
  }

  restore(): void {
    this.up = true;
  }

  openFlow(): Flow {
    const { address, outages } = this;
    const passes = (): boolean => this.up && address === this.address;
    const lost = (): boolean => Math.random() < this.conditions.loss;
    return {
      datagram: (direction, bytes, deliver) => {
        const lane = this.lanes[direction];
        if (!passes() || lost() || lane.queuedMs > QUEUE_MS) return;
        void lane.carry(bytes + IP_AND_UDP_HEADER_BYTES, this.conditions).then(() => {
          if (passes()) deliver();
        });
      },
      segment: async (direction, bytes) => {
        const alive = (): boolean => passes() && outages === this.outages;
        if (!alive()) return false;
        await this.lanes[direction].carry(bytes, this.conditions);
        if (lost()) await sleep(TCP_RETRANSMIT_MS + this.conditions.roundTripMs);
        return alive();
      },
    };
  }
}
