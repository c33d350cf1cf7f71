import { SECOND } from '@railside/domain/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MemoryStorage } from '../journal/testing/memory';
import { trackOf } from './ports';
import { loadPreferences } from './preferences';
import { lesson, pass } from './testing/lesson';
import { LoopbackRoom } from './testing/loopbackRoom';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('another microphone takes over on the same connection, and a mute holds', async () => {
  const { coach } = await lesson(new LoopbackRoom());
  coach.call.setMuted(true);
  coach.capture.swap('microphone');
  await pass(SECOND);
  expect(coach.peers).toHaveLength(1);
  expect(coach.peers[0]?.sending.audio).toBe(trackOf(coach.capture.stream, 'audio'));
  expect(coach.microphoneOn).toBe(false);
});

test('a coach with no microphone is muted until they have one, and the rider is told', async () => {
  const { coach, rider } = await lesson(new LoopbackRoom());
  coach.capture.swap('microphone', 'absent');
  coach.call.setMuted(false);
  await pass(SECOND);
  expect(rider.spoken).toEqual(['coachMuted']);
  coach.capture.swap('microphone');
  await pass(SECOND);
  expect([rider.spoken, coach.microphoneOn]).toEqual([['coachMuted', 'coachUnmuted'], true]);
});

test('a coach who had muted stays muted when their microphone comes back', async () => {
  const { coach } = await lesson(new LoopbackRoom());
  coach.call.setMuted(true);
  coach.capture.swap('microphone', 'absent');
  coach.capture.swap('microphone');
  expect([coach.call.view.muted, coach.microphoneOn]).toEqual([true, false]);
});

test('the rider is shown no picture while the coach has no camera', async () => {
  const { coach, rider } = await lesson(new LoopbackRoom());
  coach.capture.swap('camera', 'absent');
  await pass(SECOND);
  expect([rider.call.view.remote, rider.spoken]).toEqual([null, []]);
  coach.capture.swap('camera');
  await pass(SECOND);
  expect(rider.call.view.remote).not.toBeNull();
});

test('preferences are kept, and damaged ones give way to the defaults', async () => {
  vi.useRealTimers();
  const storage = new MemoryStorage();
  (await loadPreferences(storage)).change({ devices: { microphone: 'headset' } });
  await expect
    .poll(async () => (await loadPreferences(storage)).value)
    .toEqual({ devices: { microphone: 'headset' }, follow: false });
  await storage.set('call/preferences', '{"devices":');
  expect((await loadPreferences(storage)).value).toEqual({ devices: {}, follow: false });
});
