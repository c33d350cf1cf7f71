import { ApiError } from '@railside/client/api';
import { systemTimers } from '@railside/client/player';
import pLimit from 'p-limit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Phase } from '../call/view';
import type { KeyValueStore } from '../keyValueStore';
import { PieceOutbox } from './pieceOutbox';
import type { KeptPiece, PieceStore } from './ports';
import { lastStop, StopOutbox, type Stop } from './stopOutbox';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const OFFLINE = new ApiError(0, 'offline', "You're offline");
const BYTES = new ArrayBuffer(1);
const piece = (id: string, lessonId = 'lesson', last = false) => ({
  id,
  lessonId,
  last,
  from: 0,
  to: 1,
});

/** One browser, whose tabs share what is kept. */
function browser() {
  const kept = new Map<string, KeptPiece>();
  const store: PieceStore = {
    list: async () => [...kept.values()],
    put: async (one) => void kept.set(one.id, one),
    read: async ({ id }) => (kept.has(id) ? BYTES : undefined),
    remove: async ({ id }) => void kept.delete(id),
  };
  const server = {
    got: [] as string[],
    tries: 0,
    stopsSent: true,
    takesMs: 0,
    refuse: (_: KeptPiece): unknown => null,
  };
  const exclusive = pLimit(1);
  const limits: number[] = [];
  const tab = () =>
    new PieceOutbox({
      ...{ store, exclusive, timers: systemTimers, sendStops: async () => server.stopsSent },
      async send(one, _bytes, timeoutMs) {
        limits.push(timeoutMs);
        server.tries += 1;
        if (server.refuse(one)) throw server.refuse(one);
        if (server.takesMs) await new Promise((resolve) => setTimeout(resolve, server.takesMs));
        server.got.push(one.last ? `${one.id} last` : one.id);
      },
    });
  return { kept, server, tab, limits };
}

test('what could not be sent goes when the app next opens, and only its final piece is the last', async () => {
  const { kept, server, tab } = browser();
  server.refuse = () => OFFLINE;
  const first = tab();
  for (const id of ['a', 'b']) await first.add(piece(id, 'lesson', true), BYTES);
  await first.flush();
  expect(first.state.get().unsent).toHaveLength(2);
  server.refuse = () => null;
  await Promise.all([tab().flush(), tab().flush()]);
  expect([server.got, kept.size]).toEqual([['a', 'b last'], 0]);
});

test('no piece goes before a stop', async () => {
  const { server, tab } = browser();
  server.stopsSent = false;
  const outbox = tab();
  await outbox.add(piece('a'), BYTES);
  await outbox.flush();
  expect(server.tries).toBe(0);
});

test('a refused piece is dropped, and one with no room waits without holding up others', async () => {
  const { kept, server, tab } = browser();
  const refusals: Record<string, ApiError> = {
    stopped: new ApiError(409, 'piece_not_kept', ''),
    full: new ApiError(413, 'storage_full', ''),
  };
  server.refuse = ({ lessonId }) => refusals[lessonId];
  const outbox = tab();
  for (const id of ['stopped', 'full', 'fine']) await outbox.add(piece(id, id), BYTES);
  await outbox.flush();
  expect([server.got, [...kept.keys()]]).toEqual([['fine'], ['full']]);
  server.refuse = () => null;
  await vi.advanceTimersByTimeAsync(600_000);
  await outbox.flush();
  expect(kept.size).toBe(0);
});

test('in a call a slow uplink is left alone, by every tab, until the call ends', async () => {
  const { server, tab, limits } = browser();
  let phase: Phase = 'reconnecting';
  const outbox = tab();
  const release = outbox.yieldTo(() => phase);
  await outbox.add(piece('a'), BYTES);
  void tab().flush();
  await vi.advanceTimersByTimeAsync(5000);
  expect(server.tries).toBe(0);

  phase = 'live';
  server.refuse = () => OFFLINE;
  await vi.advanceTimersByTimeAsync(60_000);
  // At once, 10 seconds later, and 20 after that.
  expect(limits.map(Math.round)).toEqual([2400, 2400, 2400]);

  server.refuse = () => null;
  release();
  await vi.advanceTimersByTimeAsync(500);
  expect([server.got, limits.at(-1)]).toEqual([['a'], 120_000]);
});

test('a backlog leaves the uplink to the call for at least half of the time', async () => {
  const { kept, server, tab } = browser();
  server.takesMs = 2000;
  for (let id = 0; id < 30; id += 1) kept.set(`${id}`, piece(`${id}`));
  const release = tab().yieldTo(() => 'live');
  await vi.advanceTimersByTimeAsync(40_000);
  expect(server.got).toHaveLength(10);
  release();
  await vi.advanceTimersByTimeAsync(41_000);
  expect(server.got).toHaveLength(30);
});

test("a tab that is sending the last lesson's pieces gives way to another tab's call", async () => {
  const { kept, server, tab } = browser();
  server.takesMs = 2000;
  for (const id of 'abcde') kept.set(id, piece(id));
  void tab().flush();
  await vi.advanceTimersByTimeAsync(1000);
  const release = tab().yieldTo(() => 'connecting');
  await vi.advanceTimersByTimeAsync(30_000);
  expect(server.got).toEqual(['a']);
  release();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(server.got).toEqual([...'abcde']);
});

test('a stop made with no signal outlasts a reload, and is sent with its time', async () => {
  const kept = new Map<string, string>();
  const storage = {
    entries: async () => [...kept],
    set: async (key: string, value: string) => void kept.set(key, value),
    remove: async (key: string) => void kept.delete(key),
  } as unknown as KeyValueStore;
  const stop: Stop = { lessonId: 'lesson', side: 'rider', at: 4000 };
  await new StopOutbox({ storage, send: () => Promise.reject(OFFLINE) }).add(stop);

  const send = vi.fn(async () => undefined);
  const reloaded = new StopOutbox({ storage, send });
  expect(await reloaded.flush()).toBe(true);
  expect([send.mock.calls, kept.size]).toEqual([[[stop]], 0]);
  const { stops } = reloaded.state.get();
  expect([lastStop(stops, 'lesson'), lastStop(stops, 'lesson', 'provider')]).toEqual([4000, 0]);
});
