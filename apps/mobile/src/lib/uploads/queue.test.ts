import { HOUR, MINUTE, SECOND } from '@railside/domain/core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { NO_ANSWER } from './errors';
import { keepRunning, LONGEST_RUN, LONGEST_WAIT } from './keepRunning';
import type { UploadQueue } from './queue';
import { CHUNK, CHUNK_MS, UploadWorld, videoOf } from './testing';
import type { UploadPhase } from './types';

let world: UploadWorld;
let queue: UploadQueue;
const phase = (): UploadPhase | undefined => queue.get().uploads[0]?.phase;

beforeEach(async () => {
  vi.useFakeTimers();
  world = new UploadWorld();
  queue = await world.launch();
});
afterEach(() => vi.useRealTimers());

/** Two of ride a's four chunks are stored, and the third is in the air. */
async function halfway(): Promise<void> {
  await queue.add('a', videoOf('first'));
  await world.pass(2.5 * CHUNK_MS);
}

test('rides go one at a time, and each is announced once and then leaves the phone', async () => {
  await queue.add('a', videoOf('first', 2));
  await queue.add('b', videoOf('second', 1));
  expect(queue.get().uploads[1]?.phase).toEqual({ name: 'queued' });
  await world.pass(MINUTE);
  await queue.announce('a');
  await (await world.launch()).announce('b');

  expect(world.tries).toEqual(['a:0', 'a:1', 'b:0']);
  expect(world.arrived).toEqual(['a', 'b']);
  expect(world.removed).toEqual(['first', 'second']);
  expect(queue.get().uploads).toEqual([]);
});

test('a finished upload stays in sight until its ride has heard of the video', async () => {
  world.journalSync = new Promise((resolve) => setTimeout(resolve, MINUTE));
  await queue.add('a', videoOf('first'));
  await world.pass(MINUTE - 1);
  expect([world.arrived, phase()]).toEqual([['a'], { name: 'finishing' }]);
  await world.pass(1);
  expect(queue.get().uploads).toEqual([]);
});

describe('a video stays on the phone', () => {
  async function sentButNotPlaying(): Promise<void> {
    world.converting.add('a');
    await queue.add('a', videoOf('first', 2));
    await world.pass(MINUTE);
  }

  test('until the server’s copy plays, over a restart too', async () => {
    await sentButNotPlaying();
    queue = await world.launch();
    await queue.followRides();
    await world.pass(HOUR);
    expect(queue.get()).toMatchObject({ uploads: [], sent: [{ rideId: 'a' }] });
    expect([world.removed, world.tries]).toEqual([[], ['a:0', 'a:1']]);

    world.converting.clear();
    await queue.followRides();
    expect([world.removed, queue.get().sent]).toEqual([['first'], []]);
    expect((await world.launch()).get().sent).toEqual([]);
  });

  test('and goes up again if the server loses it first', async () => {
    await sentButNotPlaying();
    world.uploads.clear();
    await queue.followRides();
    await world.pass(MINUTE);
    expect([world.removed, world.tries]).toEqual([[], ['a:0', 'a:1', 'a:0', 'a:1']]);
    expect(world.arrived).toEqual(['a']);
  });

  test('when it was recorded here, and another takes its place', async () => {
    world.faults.set(1, ['video_damaged']);
    await queue.add('a', { ...videoOf('first'), recorded: true });
    await world.pass(MINUTE);
    await queue.add('a', videoOf('second'));
    expect([world.setAside, world.removed]).toEqual([['first'], []]);
  });
});

test('a queue that release 0.1.0 stored carries on where it stopped', async () => {
  const plan = { id: 'a', rideId: 'a', sizeBytes: 4 * CHUNK, chunkBytes: CHUNK };
  world.uploads.set('a', { ...plan, chunks: [0, 1], partial: [], state: 'uploading', fault: null });
  const video = '{"fileId":"first","fileName":"first","sizeBytes":40,"shape":null,"recorded":true}';
  const ticket = '{"id":"a","chunkBytes":10,"token":"a"}';
  await world.storage.set(
    'uploads/queue/a',
    `{"rideId":"a","video":${video},"addedAt":1,"ticket":${ticket},"storedBytes":20,"standing":"active"}`,
  );
  await world.launch();
  await world.pass(MINUTE);
  expect([world.tries, world.arrived, world.removed]).toEqual([['a:2', 'a:3'], ['a'], ['first']]);
});

test('the time left comes from the recent rate', async () => {
  await queue.add('a', videoOf('first', 100));
  await world.pass(40 * CHUNK_MS);
  expect(queue.get().uploads).toMatchObject([
    { sentBytes: 40 * CHUNK, phase: { secondsLeft: 60 } },
  ]);
});

describe('retries', () => {
  test('three, with backoff, and then it fails until Retry carries on', async () => {
    world.faults.set(2, ['http_500', NO_ANSWER, 'http_500', 'http_500']);
    await queue.add('a', videoOf('first'));
    await world.pass(6 * CHUNK_MS + (2 + 8 + 30) * SECOND - 1);
    expect(world.failed).toEqual([]);
    await world.pass(HOUR);
    expect(phase()).toEqual({ name: 'failed', cause: 'retries_spent' });
    expect(world.failed).toEqual(['retries_spent']);

    await queue.resume('a');
    await world.pass(MINUTE);
    expect(world.tries).toEqual(['a:0', 'a:1', ...Array<string>(5).fill('a:2'), 'a:3']);
    expect(world.arrived).toEqual(['a']);
  });

  test('start afresh whenever a chunk gets through', async () => {
    for (const index of [0, 1, 2, 3]) world.faults.set(index, Array<string>(3).fill('http_500'));
    await queue.add('a', videoOf('first'));
    await world.pass(HOUR);
    expect(world.arrived).toEqual(['a']);
  });

  test('are not spent on a connection that leads nowhere', async () => {
    await halfway();
    world.reachable = false;
    await world.pass(HOUR);
    expect(phase()).toEqual({ name: 'waiting', on: 'signal' });
    world.reachable = true;
    queue.wake();
    await world.pass(2 * CHUNK_MS);
    expect(world.tries).toEqual(['a:0', 'a:1', 'a:2', 'a:2', 'a:3']);
    expect(world.arrived).toEqual(['a']);
  });

  test.each(['video_damaged', 'server_full', 'storage_full', 'phone_full'])(
    'are skipped for %s, which keeps the video and blocks no other ride',
    async (cause) => {
      world.faults.set(1, [cause]);
      await queue.add('a', videoOf('first'));
      await queue.add('b', videoOf('second', 1));
      await world.pass(3 * CHUNK_MS);
      expect(phase()).toEqual({ name: 'failed', cause });
      expect(world.removed).toEqual(['second']);
    },
  );
});

describe('it carries on from the stored chunks', () => {
  const expectTheRestOnly = async (): Promise<void> => {
    await world.pass(MINUTE);
    expect(world.tries).toEqual(['a:0', 'a:1', 'a:2', 'a:2', 'a:3']);
    expect(world.arrived).toEqual(['a']);
  };

  test('after a restart', async () => {
    await halfway();
    queue.close();
    queue = await world.launch();
    await expectTheRestOnly();
  });

  test('after a pause, which outlives a restart', async () => {
    await halfway();
    await queue.pause('a');
    queue = await world.launch();
    await world.pass(HOUR);
    expect(queue.get().uploads).toMatchObject([
      { sentBytes: 2 * CHUNK, phase: { name: 'paused' } },
    ]);
    await queue.resume('a');
    await expectTheRestOnly();
  });

  test('after waiting for Wi-Fi', async () => {
    await queue.setWifiOnly(true);
    await halfway();
    queue.setConnection('metered');
    await world.pass(HOUR);
    expect(phase()).toEqual({ name: 'waiting', on: 'wifi' });
    queue.setConnection('unmetered');
    await expectTheRestOnly();
  });
});

test('chunks that the system holds are left with it when the signal goes', async () => {
  world.handsOver = true;
  queue = await world.launch();
  await queue.add('a', videoOf('first'));
  await world.pass(CHUNK_MS / 2);
  queue.setConnection('none');
  await world.pass(MINUTE);
  expect(world.tries).toEqual(['a:0', 'a:1', 'a:2', 'a:3']);
  expect(world.arrived).toEqual(['a']);
});

describe('where the system does the sending', () => {
  beforeEach(async () => {
    world.handsOver = true;
    queue = await world.launch();
  });

  test('a second ride is handed over without waiting for the first to be sent', async () => {
    await queue.add('a', videoOf('first', 2));
    await queue.add('b', videoOf('second', 1));
    await world.pass(CHUNK_MS / 2);
    expect(world.tries).toEqual(['a:0', 'a:1', 'b:0']);
    await queue.pause('a');
    await world.pass(MINUTE);
    expect(world.arrived).toEqual(['b']);
  });

  test('a ride that finds the phone full of another’s slices waits for them to go', async () => {
    world.roomForSlices = 2;
    for (const id of ['a', 'b', 'c']) await queue.add(id, videoOf(id, 2));
    await world.pass(CHUNK_MS / 2);
    expect(queue.get().uploads[2]?.phase).toEqual({ name: 'queued' });
    await world.pass(MINUTE);
    expect(world).toMatchObject({ arrived: ['a', 'b', 'c'], failed: [] });
  });
});

test('an announcement that failed is made by the next path that hears of the ride', async () => {
  vi.spyOn(world.arrived, 'push').mockImplementationOnce(() => {
    throw new Error('The notification was refused.');
  });
  await Promise.allSettled([queue.announce('a'), queue.announce('a'), queue.announce('a')]);
  expect([...world.arrived]).toEqual(['a']);
});

test.each([
  { slices: 2, arrived: ['a'], failed: [] },
  { slices: 0, arrived: [], failed: ['phone_full'] },
])('with room for $slices slices, the system is handed what fits', async (expected) => {
  world.handsOver = true;
  world.roomForSlices = expected.slices;
  queue = await world.launch();
  await queue.add('a', videoOf('first', 11));
  await world.pass(MINUTE);
  expect(world).toMatchObject({ arrived: expected.arrived, failed: expected.failed });
});

test('an upload that the server has cleared starts again', async () => {
  await halfway();
  await queue.pause('a');
  world.uploads.clear();
  await queue.resume('a');
  await world.pass(MINUTE);
  expect(world.arrived).toEqual(['a']);
});

test('a ride that has not synced waits, and lets the next one by', async () => {
  world.unsentRides.add('a');
  await queue.add('a', videoOf('first'));
  await queue.add('b', videoOf('second'));
  await world.pass(HOUR);
  world.unsentRides.clear();
  await world.pass(MINUTE);
  expect(world.arrived).toEqual(['b', 'a']);
});

test('a cancellation with no signal reaches the server later', async () => {
  await halfway();
  world.reachable = false;
  await queue.cancel('a');
  await world.pass(MINUTE);
  expect([queue.get().uploads, world.removed, world.uploads.size]).toEqual([[], ['first'], 1]);
  world.reachable = true;
  await world.pass(MINUTE);
  expect(world.uploads.size).toBe(0);
});

test("another video takes the place of a ride's unfinished one", async () => {
  await halfway();
  await queue.add('a', videoOf('second', 1));
  await world.pass(MINUTE);
  expect(world.uploads.get('a')).toMatchObject({ sizeBytes: CHUNK, state: 'uploaded' });
  expect(world.removed).toEqual(['first', 'second']);
});

describe('the app is kept running', () => {
  function following(handsOver: boolean, phaseNow: UploadPhase) {
    const show = (next: UploadPhase): void =>
      follow([{ rideId: 'a', video: videoOf('first'), sentBytes: 0, phase: next }]);
    const app = { held: false, show };
    const keeper = { hold: () => (app.held = true), release: () => (app.held = false) };
    const after = (ms: number, run: () => void) => clearTimeout.bind(null, setTimeout(run, ms));
    const follow = keepRunning(keeper, handsOver, { now: () => Date.now(), after });
    show(phaseNow);
    return app;
  }
  const uploading = { name: 'uploading', secondsLeft: null } as const;

  test('only until the hand-over, where the system does the sending', () => {
    expect(following(true, { name: 'preparing' }).held).toBe(true);
    expect(following(true, uploading).held).toBe(false);
  });

  test('again for an upload that has waited all day for Wi-Fi', async () => {
    const app = following(false, { name: 'waiting', on: 'wifi' });
    await world.pass(9 * HOUR);
    app.show(uploading);
    expect(app.held).toBe(true);
  });

  test.each<[UploadPhase, number]>([
    [uploading, LONGEST_RUN],
    [{ name: 'waiting', on: 'signal' }, LONGEST_WAIT],
  ])('while %j, up to its limit', async (phaseNow, limit) => {
    const app = following(false, phaseNow);
    await world.pass(limit - 1);
    expect(app.held).toBe(true);
    await world.pass(1);
    expect(app.held).toBe(false);
  });
});
