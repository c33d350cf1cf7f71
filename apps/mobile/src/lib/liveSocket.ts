import { createListeners } from '@railside/client/state';
import { SECOND, SOCKET_UNAUTHORIZED, type ServerEvent } from '@railside/domain/core';

const PING_MS = 20 * SECOND;
const ANSWER_MS = 10 * SECOND;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15 * SECOND;

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (code: number) => void;
}

export interface Connection {
  send: (text: string) => void;
  close: () => void;
}

interface Dependencies {
  connect: (handlers: SocketHandlers) => Connection;
  token: () => string;
  renewToken: (refused: string) => Promise<unknown>;
  /** Runs `task` after `ms`, and returns the function that cancels it. */
  after: (ms: number, task: () => void) => () => void;
  random: () => number;
}

export interface LiveSocket {
  start: () => void;
  stop: () => void;
  /** Connects now if down, and tests the link if up: for a new network or a return to the app. */
  wake: () => void;
  onEvent: (listener: (event: ServerEvent) => void) => () => void;
}

/** The app's standing connection: signs in, notices a dead link, and comes back by itself. */
export function createLiveSocket(deps: Dependencies): LiveSocket {
  const events = createListeners<ServerEvent>();
  let running = false;
  let ready = false;
  let failures = 0;
  let connection: Connection | undefined;
  let cancelTimer: (() => void) | undefined;

  function next(ms: number, task: () => void): void {
    cancelTimer?.();
    cancelTimer = deps.after(ms, task);
  }

  function hangUp(): void {
    const old = connection;
    connection = undefined;
    ready = false;
    cancelTimer?.();
    old?.close();
  }

  function retry(): void {
    hangUp();
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    // Spread out, so that a restarted server is not met by every phone at once.
    next(longest * (0.5 + deps.random() / 2), open);
  }

  function ping(): void {
    connection?.send(JSON.stringify({ type: 'ping' }));
    next(ANSWER_MS, retry);
  }

  function open(): void {
    const token = deps.token();
    const mine: Connection = deps.connect({
      onOpen: () => mine.send(JSON.stringify({ type: 'auth', token })),
      onMessage(text) {
        if (connection !== mine) return;
        const event = JSON.parse(text) as ServerEvent;
        if (event.type === 'ready') [ready, failures] = [true, 0];
        next(PING_MS, ping);
        events.emit(event);
      },
      onClose(code) {
        if (connection !== mine) return;
        retry();
        // A renewal that fails leaves the old token, so the next attempt ends up here again.
        if (code === SOCKET_UNAUTHORIZED) deps.renewToken(token).catch(() => undefined);
      },
    });
    connection = mine;
    next(ANSWER_MS, retry);
  }

  return {
    start() {
      if (running) return;
      [running, failures] = [true, 0];
      open();
    },
    stop() {
      running = false;
      hangUp();
    },
    wake() {
      if (ready) ping();
      else if (running && !connection) open();
    },
    onEvent: events.add,
  };
}
