import { SECOND } from '@railside/domain/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MemoryStorage } from '../journal/testing/memory';
import { loadMuteSwitch } from './muteSwitch';
import { enter, lesson, pass, withPocket } from './testing/lesson';
import { LoopbackRoom } from './testing/loopbackRoom';

let room: LoopbackRoom;

beforeEach(() => {
  vi.useFakeTimers();
  room = new LoopbackRoom();
});
afterEach(() => vi.useRealTimers());

test('a mute made on the stand holds when the pocket phone takes the voice, which says so', async () => {
  const { coach, rider } = await lesson(room);
  rider.call.setMuted(true);
  const pocket = enter(room, 'pocket');
  for (let step = 0; step < 30; step++) {
    await pass(100);
    expect(pocket.microphoneOn && coach.hears[1] === true).toBe(false);
  }
  expect(coach.call.view).toMatchObject({ voiceSeat: 'pocket', pocket: { muted: true } });
  expect(rider.spoken).toEqual(['muted']);
  expect(pocket.spoken).toEqual(['muted', 'coachJoined', 'voiceOnPocket']);
});

test.each(['up', 'down'])(
  'a mute made in the pocket holds when the stand takes the voice back, with the server %s',
  async (server) => {
    const { coach, rider, pocket } = await withPocket(room);
    if (server === 'down') room.stop();
    pocket.call.setMuted(true);
    await pass(SECOND);
    pocket.network.up = false;
    await pass(3 * SECOND);
    expect([rider.call.view.hasVoice, rider.microphoneOn]).toEqual([true, false]);
    expect(coach.call.view.camera?.muted).toBe(true);
    expect(rider.spoken).toEqual(['voiceOnStand', 'muted']);
  },
);

test('either phone unmutes the other, and only the one with the voice speaks', async () => {
  const { rider, pocket } = await withPocket(room);
  pocket.call.setMuted(true);
  await pass(SECOND);
  rider.call.setMuted(false);
  await pass(10 * SECOND);
  expect([pocket.microphoneOn, rider.call.view.muted]).toEqual([true, false]);
  expect([pocket.spoken, rider.spoken]).toEqual([['muted', 'unmuted'], []]);
});

test('two phones share it before the coach has come', async () => {
  const [rider, pocket] = [enter(room, 'camera'), enter(room, 'pocket')];
  await pass(SECOND);
  pocket.call.setMuted(true);
  await pass(SECOND);
  expect(rider.call.view.muted).toBe(true);
});

test('a mute that reached nobody holds across a reload, for that lesson only', async () => {
  const storage = new MemoryStorage();
  const { rider } = await lesson(room, { mute: await loadMuteSwitch(storage, 'first') });
  rider.network.up = false;
  rider.call.setMuted(true);
  const reloaded = enter(room, 'camera', { mute: await loadMuteSwitch(storage, 'first') });
  await pass(3 * SECOND);
  expect([reloaded.microphoneOn, reloaded.spoken]).toEqual([false, ['muted', 'coachJoined']]);
  expect((await loadMuteSwitch(storage, 'second')).value.muted).toBe(false);
});

test('a new device takes the mute that the server kept', async () => {
  room.mute = { muted: true, at: Date.now() };
  const coach = enter(room, 'coach');
  await pass(SECOND);
  expect([coach.microphoneOn, coach.spoken]).toEqual([false, ['muted']]);
});

test("the rider hears when the coach's microphone goes off and on", async () => {
  const { coach, rider } = await lesson(room);
  for (const muted of [true, false]) {
    coach.call.setMuted(muted);
    await pass(SECOND);
  }
  expect(rider.spoken).toEqual(['coachMuted', 'coachUnmuted']);
});
