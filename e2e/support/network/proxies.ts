import { createSocket, type Socket as UdpSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Direction, FaultyLink, Flow } from './link.ts';

export const LOOPBACK = '127.0.0.1';
/** How often a system repeats a connection attempt that got no answer, at first. */
const SYN_RETRY_MS = 1000;

export interface Proxy extends AsyncDisposable {
  port: number;
}

export async function bindUdp(): Promise<UdpSocket> {
  const socket = createSocket('udp4').bind(0, LOOPBACK);
  await once(socket, 'listening');
  return socket;
}

/** Carries datagrams to a loopback port over `link`. Each source port is a flow of its own. */
export async function udpProxy(link: FaultyLink, targetPort: number): Promise<Proxy> {
  const front = await bindUdp();
  const flows = new Map<string, { flow: Flow; back: UdpSocket }>();
  let closed = false;

  front.on('message', (packet, client) => {
    const key = `${client.address}:${client.port}`;
    const known = flows.get(key);
    const { flow, back } = known ?? {
      flow: link.openFlow(),
      back: createSocket('udp4').bind(0, LOOPBACK),
    };
    if (!known) {
      flows.set(key, { flow, back });
      back.on('message', (reply) =>
        flow.datagram(
          'down',
          reply.length,
          () => closed || front.send(reply, client.port, client.address),
        ),
      );
    }
    flow.datagram('up', packet.length, () => closed || back.send(packet, targetPort, LOOPBACK));
  });

  return {
    port: front.address().port,
    async [Symbol.asyncDispose]() {
      closed = true;
      for (const { back } of flows.values()) back.close();
      await front[Symbol.asyncDispose]();
    },
  };
}

function pipe(from: Socket, to: Socket, flow: Flow, direction: Direction): void {
  let inOrder = Promise.resolve();
  const carry = (bytes: number, deliver: () => void): void => {
    const arrival = flow.segment(direction, bytes);
    inOrder = inOrder.then(async () => {
      if (await arrival) deliver();
    });
  };
  from.on('data', (chunk: Buffer) => carry(chunk.length, () => to.write(chunk)));
  from.on('close', () => carry(0, () => to.end()));
}

/** Carries connections to a loopback port over `link`, a round trip for the handshake included. */
export async function tcpProxy(link: FaultyLink, targetPort: number): Promise<Proxy> {
  const sockets = new Set<Socket>();
  const track = (socket: Socket): Socket => {
    sockets.add(socket.setNoDelay());
    // A reset is passed on by the `close` that follows it.
    return socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
  };

  const server = createServer(async (client) => {
    track(client);
    while (!link.up && !client.destroyed) await sleep(SYN_RETRY_MS);
    const flow = link.openFlow();
    await sleep(link.conditions.roundTripMs);
    if (client.destroyed) return;
    const target = track(connect(targetPort, LOOPBACK));
    pipe(client, target, flow, 'up');
    pipe(target, client, flow, 'down');
  }).listen(0, LOOPBACK);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async [Symbol.asyncDispose]() {
      for (const socket of sockets) socket.destroy();
      await server[Symbol.asyncDispose]();
    },
  };
}
