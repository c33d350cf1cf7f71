import { randomUUID } from 'node:crypto';
import websocket from '@fastify/websocket';
import {
  MAX_SOCKET_MESSAGE_BYTES,
  Refusal,
  SECOND,
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED,
  socketAuthSchema,
} from '@railside/domain/core';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import { networkOf } from '../http/addresses.ts';
import type { Context } from '../context.ts';
import { checked, errorBody, refusalFor } from '../http/errors.ts';
import { userTopic, sessionEndedTopic } from './announce.ts';
import { socketLimits, type CountedSocket, type SocketLimits } from './socket-limits.ts';
import type { Caller } from '../subject.ts';

const AUTH_DEADLINE_MS = 10 * SECOND;
const PING_MS = 20 * SECOND;
const PROBE_MS = 5 * SECOND;
const MAX_BACKLOG = 500;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

/** One signed-in socket. */
export interface Connection {
  id: string;
  user: Caller;
  send(message: { type: string }): void;
  /** Runs after the socket has closed and its last message was handled. */
  onClose(listener: () => unknown): void;
}

export interface MessageHandler {
  type: string;
  schema: z.ZodType;
  handle(ctx: Context, connection: Connection, message: never): unknown;
}

/** Handles one type of socket message. A `Refusal` goes back to its sender as an `error` message. */
export function onMessage<Schema extends z.ZodType>(
  type: string,
  schema: Schema,
  handle: (ctx: Context, connection: Connection, message: z.output<Schema>) => unknown,
): MessageHandler {
  return { type, schema, handle };
}

const envelopeSchema = z.looseObject({ type: z.string() });
const ping = onMessage('ping', envelopeSchema, (_ctx, connection) =>
  connection.send({ type: 'pong' }),
);

function readMessage(data: RawData): unknown {
  try {
    return JSON.parse((data as Buffer).toString());
  } catch {
    throw new Refusal(400, 'invalid', 'A message must be JSON.');
  }
}

function accept(
  ctx: Context,
  socket: WebSocket,
  address: string,
  handlers: Map<string, MessageHandler>,
  limits: SocketLimits,
): () => Promise<void> {
  const closeListeners: (() => unknown)[] = [];
  const send = (message: { type: string }): void => socket.send(JSON.stringify(message));
  const turnAway = (): void => socket.close(SOCKET_UNAUTHORIZED, 'Sign in first');
  let connection: Connection | undefined;
  const inOrder = pLimit(1);
  /** Set once it is refused. A closing socket is not counted, so it may not linger. */
  let closeDeadline: NodeJS.Timeout | undefined;
  let pongDeadline: NodeJS.Timeout | undefined;
  let probeDeadline: NodeJS.Timeout | undefined;

  function pingWithin(ms: number): NodeJS.Timeout {
    socket.ping();
    return setTimeout(() => socket.terminate(), ms);
  }

  function stopWaitingForPong(): void {
    clearTimeout(pongDeadline);
    clearTimeout(probeDeadline);
    pongDeadline = probeDeadline = undefined;
  }

  function refuse(refusal: Refusal | undefined): void {
    send({ type: 'error', ...errorBody(refusal) });
    if (connection) return;
    closeDeadline ??= setTimeout(() => socket.terminate(), PROBE_MS);
    const badSignIn = refusal && refusal.status < 500 && refusal.status !== 429;
    socket.close(badSignIn ? SOCKET_UNAUTHORIZED : TRY_AGAIN_LATER);
  }

  const counted: CountedSocket = { refuse, probe: () => (probeDeadline ??= pingWithin(PROBE_MS)) };
  const stopCountingUnsigned = limits.opened(address, counted);
  closeListeners.push(stopCountingUnsigned);
  const authDeadline = setTimeout(turnAway, AUTH_DEADLINE_MS);
  const pings = setInterval(() => (pongDeadline ??= pingWithin(PING_MS)), PING_MS);

  async function signIn(message: unknown): Promise<void> {
    const user = await ctx.authenticate(ctx, checked(socketAuthSchema, message).token);
    closeListeners.push(limits.signedIn(user.id, counted));
    stopCountingUnsigned();
    clearTimeout(authDeadline);
    connection = {
      id: randomUUID(),
      user,
      send,
      onClose: (listener) => closeListeners.push(listener),
    };
    connection.onClose(ctx.bus.subscribe(userTopic(user.id), send));
    connection.onClose(ctx.bus.subscribe(sessionEndedTopic(user.sessionId), turnAway));
    send({ type: 'ready' });
  }

  async function receive(data: RawData): Promise<void> {
    if (closeDeadline) return;
    const message = readMessage(data);
    if (!connection) return signIn(message);
    const handler = handlers.get(checked(envelopeSchema, message).type);
    if (!handler) throw new Refusal(400, 'invalid', 'type: no such message.');
    await handler.handle(ctx, connection, checked(handler.schema, message) as never);
  }

  function enqueue(step: () => unknown): Promise<void> {
    return inOrder(async () => {
      try {
        await step();
      } catch (error) {
        const refusal = refusalFor(error);
        if (!refusal) ctx.log.error({ err: error }, 'a socket message failed');
        refuse(refusal);
      }
    });
  }

  socket.on('pong', stopWaitingForPong);
  socket.on('message', (data) => {
    if (inOrder.pendingCount < MAX_BACKLOG) void enqueue(() => receive(data));
    else socket.close(POLICY_VIOLATION, 'Too many messages');
  });
  const closed = new Promise<void>((resolve) => {
    socket.once('close', () => {
      clearTimeout(authDeadline);
      clearTimeout(closeDeadline);
      clearInterval(pings);
      stopWaitingForPong();
      resolve(enqueue(() => Promise.all(closeListeners.map((listener) => listener()))));
    });
  });
  return () => {
    socket.terminate();
    return closed;
  };
}

export async function mountSockets(app: FastifyInstance, ctx: Context): Promise<void> {
  const handlers = new Map(
    [ping, ...ctx.subjects.flatMap((subject) => subject.messages ?? [])].map((handler) => [
      handler.type,
      handler,
    ]),
  );
  const limits = socketLimits();
  const closers = new Set<() => Promise<void>>();
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    // `ws` has already closed the socket with the code that names the fault.
    errorHandler: (error) => ctx.log.debug({ err: error }, 'a socket broke the protocol'),
    preClose: async () => void (await Promise.all([...closers].map((close) => close()))),
  });
  app.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket, request) => {
    const close = accept(ctx, socket, networkOf(request.ip), handlers, limits);
    closers.add(close);
    socket.once('close', () => void close().then(() => closers.delete(close)));
  });
}
