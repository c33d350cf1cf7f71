import { ApiError } from '@railside/client/api';
import { systemTimers } from '@railside/client/player';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { download } from './download';

const FILE = Uint8Array.from({ length: 10 }, (_, index) => index);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

type Connection = [bytes: number, ending: 'cut' | 'stall'];

/** Each connection delivers so many bytes, and then is `cut`, or stalls until it is given up. */
async function run(
  connections: Connection[],
  { link = async () => '/a?token=1', cancel = false } = {},
) {
  const got: number[] = [];
  const asked: number[] = [];
  const stop = new AbortController();
  async function fetch(_url: string, { headers, signal }: RequestInit) {
    const from = Number(new Headers(headers).get('range')?.slice('bytes='.length, -1));
    const [bytes, ending] = connections.shift() ?? [0, 'cut'];
    asked.push(from);
    const body = new ReadableStream({
      start(stream) {
        if (bytes > 0) stream.enqueue(FILE.slice(from, from + bytes));
        signal?.addEventListener('abort', () => stream.error(new Error('Aborted')));
      },
      pull: (stream) => void (ending === 'cut' && stream.error(new Error('Reset'))),
    });
    return new Response(body, { status: 206, headers: { 'content-range': `bytes ${from}-9/10` } });
  }
  const outcome = download(
    { link, fetch, expect() {}, timers: systemTimers },
    { write: async (at, data) => void got.splice(at, data.length, ...data) },
    { signal: stop.signal, onProgress: () => cancel && stop.abort() },
  ).then(
    () => 'done',
    (error) => error.code,
  );
  await vi.runAllTimersAsync();
  return { outcome: await outcome, got, asked };
}

test('carries on from its last byte after a cut, a stall and a spell with no signal', async () => {
  const link = vi
    .fn(async () => '/a?token=2')
    .mockResolvedValueOnce('/a?token=1')
    .mockRejectedValueOnce(new ApiError(0, 'offline', 'Offline'));
  const connections: Connection[] = [
    [3, 'cut'],
    [4, 'stall'],
    [3, 'stall'],
  ];
  expect(await run(connections, { link })).toEqual({
    outcome: 'done',
    got: [...FILE],
    asked: [0, 3, 7],
  });
});

test('never joins the bytes of two copies', async () => {
  const link = vi.fn(async () => '/b?token=2').mockResolvedValueOnce('/a?token=1');
  expect(await run([[3, 'cut']], { link })).toMatchObject({ outcome: 'video_changed', asked: [0] });
});

test('gives up once its tries bring nothing', async () => {
  expect(await run([[3, 'cut']])).toMatchObject({ outcome: 'download_failed', got: [0, 1, 2] });
});

test('asks for no more once it is cancelled', async () => {
  expect((await run([[3, 'stall']], { cancel: true })).asked).toEqual([0]);
});
