import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { KIB } from '@railside/domain/core';
import { LOOPBACK } from './proxies.ts';

export interface UplinkConditions {
  /** The capacity towards the server, which all connections share. */
  megabitsPerSecond: number;
  roundTripMs: number;
  /** The most that one connection may have sent and not yet had acknowledged. */
  windowBytes: number;
  /** A connection is reset once it has carried this much. */
  resetAfterBytes?: number;
}

export interface Uplink extends AsyncDisposable {
  /** Zero for a link that listens on a Unix socket. */
  port: number;
  /** Resets every open connection. What they had in flight is lost, and both ends hear at once. */
  resetAll(): void;
}

/** A sender is given the link for this long at a time, so connections share it evenly. */
const TURN_MS = 10;
const LARGEST_SEGMENT = 64 * KIB;

/**
 * A link for bulk transfers to a loopback port. Unlike `FaultyLink` it holds a sender back, as TCP
 * does. With `socketPath` it listens on a Unix socket, whose buffer is about as small as a phone's;
 * loopback TCP takes megabytes from a sender at once.
 */
export async function startUplink(
  conditions: UplinkConditions,
  targetPort: number,
  socketPath?: string,
): Promise<Uplink> {
  const { roundTripMs, windowBytes, resetAfterBytes = Infinity } = conditions;
  const bytesPerMs = (conditions.megabitsPerSecond * 1000) / 8;
  const segmentBytes = Math.min(LARGEST_SEGMENT, Math.ceil(bytesPerMs * TURN_MS));
  const resets = new Set<() => void>();
  let busyUntil = 0;

  /** Runs each step in order, and no sooner than its time. */
  function inOrder(): (at: number, step: () => unknown) => void {
    let last: Promise<unknown> = Promise.resolve();
    return (at, step) => {
      const due = sleep(Math.max(0, at - performance.now()));
      last = last.then(() => due).then(step);
    };
  }

  function join(client: Socket, target: Socket, reset: () => void): void {
    const [arrive, acknowledge, answer] = [inOrder(), inOrder(), inOrder()];
    const oneWay = roundTripMs / 2;
    let unacknowledged = 0;
    let carried = 0;

    function send(): void {
      while (unacknowledged + segmentBytes <= windowBytes && !client.destroyed) {
        const bytes = client.read(Math.min(segmentBytes, client.readableLength)) as Buffer | null;
        if (!bytes) return;
        unacknowledged += bytes.length;
        busyUntil = Math.max(busyUntil, performance.now()) + bytes.length / bytesPerMs;
        const acknowledgedAt = busyUntil + roundTripMs;
        arrive(busyUntil + oneWay, () => {
          if (!target.writable) return;
          carried += bytes.length;
          if (carried > resetAfterBytes) return reset();
          // A server that does not read holds the sender back.
          target.write(bytes, () =>
            acknowledge(acknowledgedAt, () => {
              unacknowledged -= bytes.length;
              send();
            }),
          );
        });
      }
    }

    client.on('readable', send).on('close', () => arrive(0, () => target.end()));
    target.on('data', (bytes) => answer(performance.now() + oneWay, () => client.write(bytes)));
    target.on('close', () => answer(performance.now() + oneWay, () => client.destroySoon()));
    send();
  }

  const server = createServer({ noDelay: true }, async (client) => {
    const target = connect({ port: targetPort, host: LOOPBACK, noDelay: true });
    const reset = (): void => {
      resets.delete(reset);
      if (socketPath) client.destroy();
      else if (!client.destroyed) client.resetAndDestroy();
      target.destroy();
    };
    resets.add(reset);
    // A failed write is followed by `close`, which passes it on.
    for (const socket of [client, target]) socket.on('error', () => undefined);
    await sleep(roundTripMs);
    join(client, target, reset);
  }).listen(socketPath ? { path: socketPath } : { port: 0, host: LOOPBACK });
  await once(server, 'listening');

  function resetAll(): void {
    for (const reset of resets) reset();
    busyUntil = 0;
  }

  return {
    port: socketPath ? 0 : (server.address() as AddressInfo).port,
    resetAll,
    async [Symbol.asyncDispose]() {
      resetAll();
      await server[Symbol.asyncDispose]();
    },
  };
}
