import { once } from 'node:events';
import { SOCKET_PATH } from '@railside/domain/core';
import { WebSocket, type ClientOptions } from 'ws';

type Message = { type: string } & Record<string, unknown>;

export interface TestSocket {
  raw: WebSocket;
  /** What has arrived and `next` has not taken. */
  inbox: Message[];
  send(message: object): void;
  /** Takes the first message of this type, waiting for one if need be. */
  next(type: string): Promise<Message>;
  /** Resolves with the close code. */
  closed: Promise<number>;
}

/** Opens the server's socket and, given a token, signs in on it. */
export async function openSocket(
  url: string,
  token?: string,
  options?: ClientOptions,
): Promise<TestSocket> {
  const raw = new WebSocket(new URL(SOCKET_PATH, url), options);
  const inbox: Message[] = [];
  raw.on('message', (data: Buffer) => inbox.push(JSON.parse(data.toString()) as Message));
  const socket: TestSocket = {
    raw,
    inbox,
    send: (message) => raw.send(JSON.stringify(message)),
    async next(type) {
      for (;;) {
        const index = inbox.findIndex((message) => message.type === type);
        const [found] = index < 0 ? [] : inbox.splice(index, 1);
        if (found) return found;
        await once(raw, 'message');
      }
    },
    closed: new Promise((resolve) => raw.once('close', resolve)),
  };
  await once(raw, 'open');
  if (token) {
    socket.send({ type: 'auth', token });
    await socket.next('ready');
  }
  return socket;
}
