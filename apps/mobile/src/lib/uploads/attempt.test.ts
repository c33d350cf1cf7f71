import { HOUR, MINUTE, SECOND } from '@railside/domain/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { LONGEST_STALL } from './attempt';
import type { UploadQueue } from './queue';
import { CHUNK, CHUNK_MS, UploadWorld, videoOf } from './testing';

let world: UploadWorld;

beforeEach(() => {
  vi.useFakeTimers();
  world = new UploadWorld();
});
afterEach(() => vi.useRealTimers());

async function sendTwoChunks(): Promise<UploadQueue> {
  const queue = await world.launch();
  await queue.add('a', videoOf('first', 2));
  return queue;
}

test('a cut chunk carries on at once from the bytes that were kept, and spends no retry', async () => {
  world.cuts.set(1, Array(4).fill({ after: 2, how: 'reset' }));
  await sendTwoChunks();
  await world.pass(6 * CHUNK_MS);
  expect(world.tries).toEqual(['a:0', 'a:1', 'a:1+2', 'a:1+4', 'a:1+6', 'a:1+8']);
  expect(world.arrived).toEqual(['a']);
});

test('cuts that leave the server nothing more spend the three retries', async () => {
  world.cuts.set(0, Array(9).fill({ after: 0, how: 'reset' }));
  await sendTwoChunks();
  await world.pass(HOUR);
  expect([world.tries.length, world.failed]).toEqual([4, ['retries_spent']]);
});

test('a connection that goes silent is given up, and its chunk carries on', async () => {
  world.cuts.set(0, [{ after: 7, how: 'silent' }]);
  await sendTwoChunks();
  await world.pass(CHUNK_MS + LONGEST_STALL - 1);
  expect(world.tries).toEqual(['a:0']);
  await world.pass(2 * CHUNK_MS + 1);
  expect([world.tries, world.arrived]).toEqual([['a:0', 'a:0+7', 'a:1'], ['a']]);
});

test.each([
  { outage: SECOND, backWithin: SECOND },
  { outage: HOUR, backWithin: 10 * SECOND },
])(
  'after $outage ms out of reach, it is back within $backWithin ms',
  async ({ outage, backWithin }) => {
    await sendTwoChunks();
    await world.pass(CHUNK_MS - 1);
    world.reachable = false;
    await world.pass(outage);
    world.reachable = true;
    await world.pass(backWithin);
    expect(world.tries.slice(0, 2)).toEqual(['a:0', 'a:0']);
  },
);

test('the bytes of a cut chunk count as sent, over a pause and a restart', async () => {
  world.cuts.set(1, [{ after: 7, how: 'reset' }]);
  const first = await sendTwoChunks();
  await world.pass(2.5 * CHUNK_MS);
  await first.pause('a');
  const queue = await world.launch();
  expect(queue.get().uploads).toMatchObject([{ sentBytes: CHUNK + 7 }]);
  await queue.resume('a');
  await world.pass(MINUTE);
  expect([world.tries.at(-1), world.arrived]).toEqual(['a:1+7', ['a']]);
});

test('when the system starts a chunk again, it is handed the rest of it instead', async () => {
  world.handsOver = true;
  world.cuts.set(0, Array(2).fill({ after: 3, how: 'restarted' }));
  await sendTwoChunks();
  await world.pass(MINUTE);
  expect(world.tries).toEqual(['a:0', 'a:1', 'a:0+3', 'a:0+6']);
  expect([world.uploads.get('a')?.chunks, world.arrived]).toEqual([[1, 0], ['a']]);
});

test('the system keeps a restarted chunk if there is no room for the rest of it', async () => {
  world.handsOver = true;
  world.roomForSlices = 1;
  world.cuts.set(0, [{ after: 3, how: 'restarted' }]);
  await (await world.launch()).add('a', videoOf('first', 1));
  await world.pass(MINUTE);
  expect([world.tries, world.arrived]).toEqual([['a:0'], ['a']]);
});
