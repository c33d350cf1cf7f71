import { MINUTE } from '@railside/domain/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MemoryServer, MemoryStorage, openJournal } from '../journal/testing/memory';
import type { RideEntry } from '../journal/types';
import { endOrphanedUploads } from './orphans';
import { CHUNK_MS, UploadWorld, videoOf } from './testing';
import { VideoTray } from './tray';

const recording = (name: string) => ({ ...videoOf(name), recorded: true });

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function openTray(storage: MemoryStorage, queued = [videoOf('other')]): Promise<VideoTray> {
  const tray = new VideoTray(storage, () => Promise.resolve());
  await tray.open(queued);
  return tray;
}

test.each([
  { recorded: true, deleter: 'other', kept: true },
  { recorded: true, deleter: 'this', kept: false },
  { recorded: false, deleter: 'other', kept: false },
] as const)('a video whose ride is deleted mid-upload: %j', async ({ recorded, deleter, kept }) => {
  const [world, server] = [new UploadWorld(), new MemoryServer()];
  const phones = { this: await openJournal({ server }), other: await openJournal({ server }) };
  const [queue, tray] = [await world.launch(), await openTray(new MemoryStorage())];
  const rideId = await phones.this.create('ride', { rideDate: '2027-01-05' });
  await phones.this.sync();
  await phones.other.sync();
  const video = { ...videoOf('first'), recorded };
  await queue.add(rideId, video);
  await world.pass(1.5 * CHUNK_MS);
  phones.this.subscribe(() => void endOrphanedUploads({ queue, tray }, phones.this));

  await phones[deleter].remove(phones[deleter].get('ride', rideId) as RideEntry);
  await phones.other.sync();
  await phones.this.sync();
  await world.pass(MINUTE);

  expect((await world.launch()).get().uploads).toEqual([]);
  expect(tray.state.get().offered).toEqual(kept ? [video] : []);
  expect(world.removed).toEqual(kept ? [] : ['first']);
  expect(world.arrived).toEqual([]);
});

test('an upload outlasts a sign-out, though its ride is erased until the next download', async () => {
  const [world, server] = [new UploadWorld(), new MemoryServer()];
  const [queue, tray] = [await world.launch(), await openTray(new MemoryStorage())];
  const before = await openJournal({ server });
  const rideId = await before.create('ride', { rideDate: '2027-01-05' });
  await before.sync();
  await queue.add(rideId, videoOf('first'));

  await endOrphanedUploads({ queue, tray }, await openJournal({ server }));
  expect(queue.get().uploads).toMatchObject([{ rideId }]);
});

test('a second video in the tray waits behind the first, over a restart too', async () => {
  const storage = new MemoryStorage();
  const tray = await openTray(storage);
  await tray.put(recording('first'));
  await tray.put(videoOf('second'));

  const reopened = await openTray(storage);
  expect(reopened.state.get().offered).toEqual([recording('first')]);
  await reopened.discard([recording('first')]);
  expect(reopened.state.get().offered).toEqual([videoOf('second')]);
});

test('a video that reached the queue just before a kill is not offered again', async () => {
  const storage = new MemoryStorage();
  await (await openTray(storage)).put(recording('first'));
  expect((await openTray(storage, [recording('first')])).state.get().offered).toEqual([]);
});

test.each([
  ['in the order filmed', [30, 10, 20], ['b', 'c', 'a']],
  ['as picked, if one has no date', [30, undefined, 20], ['a', 'b', 'c']],
])('videos that were picked together are offered together, %s', async (_, times, order) => {
  const tray = await openTray(new MemoryStorage());
  const picked = ['a', 'b', 'c'].map((id, at) => ({
    ...videoOf(id),
    pickId: 'p',
    filmedAt: times[at],
  }));
  await tray.put(...picked, recording('other'));
  expect(tray.state.get().offered.map(({ fileId }) => fileId)).toEqual(order);
});

test('clips that were copied before a kill in mid-pick are offered at the next launch', async () => {
  const storage = new MemoryStorage();
  const clips = ['a', 'b'].map((name) => ({ ...videoOf(name), pickId: 'pick' }));
  const tray = await openTray(storage);
  for (const clip of clips) await tray.reserve(clip);
  expect(tray.state.get().offered).toEqual([]);
  expect((await openTray(storage)).state.get().offered).toEqual(clips);
  await tray.put(...clips);
  expect((await openTray(storage)).all()).toEqual(clips);
});
