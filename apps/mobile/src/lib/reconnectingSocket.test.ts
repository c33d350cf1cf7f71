import { systemTimers } from '@railside/client/player';
import { SOCKET_UNAUTHORIZED } from '@railside/domain/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ReconnectingSocket, type SocketHandlers } from './reconnectingSocket';

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** As on Android, closing a socket that has yet to open does nothing. */
function start(redialMs = 15_000) {
  const links: (SocketHandlers & { sent: unknown[]; open: boolean })[] = [];
  const events: string[] = [];
  let token = 'old';
  const socket = new ReconnectingSocket({
    server: {
      openSocket(handlers) {
        const link = { ...handlers, sent: [] as unknown[], open: false };
        links.push(link);
        return {
          send: (text) => void link.sent.push(JSON.parse(text)),
          close: () => void (link.open = false),
        };
      },
      token: () => token,
      renewToken: async () => (token = 'new'),
    },
    timers: systemTimers,
    redialMs,
    pingAfterMs: 20_000,
    answerMs: 10_000,
  });
  socket.onEvent(({ type }) => events.push(type));
  socket.start();
  const deliver = (index: number, type: string): void =>
    links.at(index)?.onMessage(JSON.stringify({ type }));
  function accept(index = -1): void {
    Object.assign(links.at(index) ?? {}, { open: true });
    links.at(index)?.onOpen();
    deliver(index, 'ready');
  }
  return { socket, links, events, accept, deliver, open: () => links.map(({ open }) => open) };
}

test('a link that stops answering is replaced, and one that answers is kept', () => {
  const { links, accept, deliver } = start();
  accept();
  vi.advanceTimersByTime(20_000);
  expect(links[0]?.sent).toEqual([{ type: 'auth', token: 'old' }, { type: 'ping' }]);
  deliver(0, 'pong');
  vi.advanceTimersByTime(29_999);
  expect(links).toHaveLength(1);
  vi.advanceTimersByTime(1);
  expect(links).toHaveLength(2);
});

test('a suspected socket is read until the server has moved over to the new one', () => {
  const { socket, events, accept, deliver, open } = start();
  accept();
  socket.reconnect();
  socket.reconnect();
  expect(socket.trusted).toBe(false);
  accept();
  deliver(0, 'changed');
  expect(open()).toEqual([true, true]);
  deliver(1, 'pong');
  deliver(0, 'push');
  expect(open()).toEqual([false, true]);
  expect(events).toEqual(['ready', 'ready', 'changed', 'pong']);
});

test('waits double up to a limit, and start again after a success', () => {
  const { links, accept } = start();
  function waitAfterDrop(): number {
    const dropped = Date.now();
    links.at(-1)?.onClose(1006);
    vi.advanceTimersToNextTimer();
    return Date.now() - dropped;
  }
  expect(Array.from({ length: 8 }, waitAfterDrop)).toEqual([
    250, 500, 1000, 2000, 4000, 8000, 15_000, 15_000,
  ]);
  accept();
  expect(waitAfterDrop()).toBe(250);
});

test('dials that hang overlap, the first to open wins, and one that opens late is closed', () => {
  const { links, accept, open } = start(3000);
  vi.advanceTimersByTime(6000);
  accept(1);
  accept(0);
  accept(2);
  expect(open()).toEqual([false, true, false]);
  expect(links.map(({ sent }) => sent.length)).toEqual([0, 1, 0]);
});

test('a refused token is renewed for the next attempt', () => {
  const { links, accept } = start();
  links[0]?.onClose(SOCKET_UNAUTHORIZED);
  vi.advanceTimersToNextTimer();
  accept();
  expect(links[1]?.sent).toEqual([{ type: 'auth', token: 'new' }]);
});

test('waking again and again does not put off the verdict on a dead link', () => {
  const { socket, links, accept } = start();
  accept();
  for (let second = 0; second < 10; second += 1) {
    socket.wake();
    vi.advanceTimersByTime(1000);
  }
  expect(links).toHaveLength(2);
});

test('waking cuts a wait short, spares a dial that has just begun, and does nothing once stopped', () => {
  const { socket, links } = start();
  links[0]?.onClose(1006);
  socket.wake();
  socket.wake();
  expect(links).toHaveLength(2);
  socket.stop();
  socket.wake();
  links[1]?.onClose(1000);
  vi.runAllTimers();
  expect(links).toHaveLength(2);
});
