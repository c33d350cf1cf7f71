import { SOCKET_UNAUTHORIZED } from '@railside/domain/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLiveSocket, type SocketHandlers } from './liveSocket';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function start() {
  const links: (SocketHandlers & { sent: unknown[]; closed: boolean })[] = [];
  let token = 'old';
  const socket = createLiveSocket({
    connect(handlers) {
      const link = { ...handlers, sent: [] as unknown[], closed: false };
      links.push(link);
      return {
        send: (text) => void link.sent.push(JSON.parse(text)),
        close: () => void (link.closed = true),
      };
    },
    token: () => token,
    renewToken: async () => (token = 'new'),
    after(ms, task) {
      const timer = setTimeout(task, ms);
      return () => clearTimeout(timer);
    },
    random: () => 1,
  });
  socket.start();
  function accept(): void {
    links.at(-1)?.onOpen();
    links.at(-1)?.onMessage('{"type":"ready"}');
  }
  return { socket, links, accept };
}

test('a link that stops answering is replaced, and one that answers is kept', () => {
  const { links, accept } = start();
  accept();
  vi.advanceTimersByTime(20_000);
  expect(links[0]?.sent).toEqual([{ type: 'auth', token: 'old' }, { type: 'ping' }]);
  links[0]?.onMessage('{"type":"pong"}');
  vi.advanceTimersByTime(29_999);
  expect(links[0]?.closed).toBe(false);
  vi.advanceTimersByTime(501);
  expect(links.map(({ closed }) => closed)).toEqual([true, false]);
});

test('waits double up to a limit, and start again after a success', () => {
  const { links, accept } = start();
  function waitAfterDrop(): number {
    const dropped = Date.now();
    links.at(-1)?.onClose(1006);
    vi.advanceTimersToNextTimer();
    return Date.now() - dropped;
  }
  expect(Array.from({ length: 7 }, waitAfterDrop)).toEqual([
    500, 1000, 2000, 4000, 8000, 15_000, 15_000,
  ]);
  accept();
  expect(waitAfterDrop()).toBe(500);
});

test('a refused token is renewed for the next attempt', () => {
  const { links, accept } = start();
  links[0]?.onClose(SOCKET_UNAUTHORIZED);
  vi.advanceTimersToNextTimer();
  accept();
  expect(links[1]?.sent).toEqual([{ type: 'auth', token: 'new' }]);
});

test('waking cuts a wait short, but does nothing once stopped', () => {
  const { socket, links } = start();
  links[0]?.onClose(1006);
  socket.wake();
  expect(links).toHaveLength(2);
  socket.stop();
  socket.wake();
  links[1]?.onClose(1000);
  vi.runAllTimers();
  expect(links).toHaveLength(2);
});
