import { MINUTE, SECOND } from '@railside/domain/core';
import { seatStatusSchema } from '@railside/domain/rooms';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { CameraGovernor } from './detail';
import { Governor, RIDER_LADDER } from './ladder';
import { TICK_MS } from './policy';
import { enter, lesson, pass } from './testing/lesson';
import { LoopbackRoom } from './testing/loopbackRoom';
import type { Phone } from './testing/phone';

let room: LoopbackRoom;

beforeEach(() => {
  vi.useFakeTimers();
  room = new LoopbackRoom();
});
afterEach(() => vi.useRealTimers());

async function zoomedLesson(): Promise<Record<'coach' | 'rider', Phone>> {
  const { coach, rider } = await lesson(room);
  await pass(10 * SECOND);
  expect([rider.linesSent, rider.capture.lines]).toEqual([720, 720]);
  coach.call.askForDetail('zoom', true);
  await pass(SECOND);
  expect(rider.linesSent).toBe(1080);
  return { coach, rider };
}

/** Each different number of lines that the phone sends, in order. */
async function linesDuring(rider: Phone, seconds: number, each?: (second: number) => void) {
  const lines: number[] = [];
  for (let second = 0; second < seconds; second++) {
    each?.(second);
    await pass(SECOND);
    if (lines.at(-1) !== rider.linesSent) lines.push(rider.linesSent);
  }
  return lines;
}

test('1080 lines last while the coach has any reason, and the camera changes format once', async () => {
  const { coach, rider } = await zoomedLesson();
  coach.call.askForDetail('replay', true);
  coach.call.askForDetail('zoom', false);
  expect(await linesDuring(rider, 20)).toEqual([1080]);
  coach.call.askForDetail('replay', false);
  expect(await linesDuring(rider, 10)).toEqual([1080, 720]);
  coach.call.askForDetail('zoom', true);
  expect(await linesDuring(rider, 1)).toEqual([1080]);
  expect(rider.capture.formatChanges).toBe(1);
});

test('zooming in and out does not change the picture each time', async () => {
  const { coach, rider } = await zoomedLesson();
  const toggle = (second: number): void => coach.call.askForDetail('zoom', second % 6 === 0);
  expect(await linesDuring(rider, 30, toggle)).toEqual([1080]);
});

test('a link that tightens goes back to 720 lines, and stays there while it wavers', async () => {
  const { coach, rider } = await zoomedLesson();
  const waver = (second: number): number =>
    (rider.network.uplinkKbps = second % 8 < 4 ? 1100 : 1800);
  expect(await linesDuring(rider, 60, waver)).toEqual([720]);
  expect(coach.call.view.camera).toMatchObject({ picture: 'full', signal: 'good' });
  rider.network.uplinkKbps = 3000;
  expect(await linesDuring(rider, 20)).toEqual([720, 1080]);
});

test('a link with no room is never tried, and a paused camera is left alone', async () => {
  const { coach, rider } = await lesson(room);
  rider.network.uplinkKbps = 1400;
  coach.call.askForDetail('zoom', true);
  expect(await linesDuring(rider, 30)).toEqual([720]);
  rider.call.set({ paused: true });
  rider.network.uplinkKbps = 3000;
  await pass(10 * SECOND);
  expect(rider.capture.formatChanges).toBe(0);
  rider.call.set({ paused: false });
  expect(await linesDuring(rider, 1)).toEqual([1080]);
});

test('they come back after a change of network, and after a reload of either side', async () => {
  const { coach, rider } = await zoomedLesson();
  rider.network.address += 1;
  expect(await linesDuring(rider, 15)).toEqual([720, 1080]);

  rider.call.end('left');
  const reloaded = enter(room, 'camera');
  await pass(15 * SECOND);
  expect(reloaded.linesSent).toBe(1080);

  coach.call.end('left');
  enter(room, 'coach').call.askForDetail('zoom', true);
  await pass(15 * SECOND);
  expect(reloaded.linesSent).toBe(1080);
});

test.each([
  ['collapses', { kbps: 90, loss: 0 }],
  ['crowds out the voice', { kbps: 3000, loss: 0.6 }],
])('a link that %s sheds its picture just as soon from 1080 lines', (_, fault) => {
  const [camera, plain] = [new CameraGovernor(), new Governor(RIDER_LADDER)];
  const counts = { voiceReceived: 0, voiceLost: 0, bytesReceived: 0, microphoneLevel: 0 };
  for (let at = 0; at < MINUTE; at += TICK_MS) {
    const { kbps, loss } = at < 10 * SECOND ? { kbps: 3000, loss: 0 } : fault;
    if (at === 10 * SECOND) expect(camera.givesDetail(at)).toBe(true);
    counts.voiceReceived += 10 * (1 - loss);
    counts.voiceLost += 10 * loss;
    const sample = { ...counts, bytesSent: null, roundTripMs: 80, uplinkKbps: kbps };
    camera.ask(at);
    for (const governor of [camera, plain]) governor.observe(sample, at);
    expect([camera.rung, camera.signal]).toEqual([plain.rung, plain.signal]);
    if (plain.rung.picture !== 'full') expect(camera.givesDetail(at)).toBe(false);
  }
  expect(plain.voiceOnly).toBe(true);
});

test('an app from 0.1.0 asks for nothing, and is told only of pictures that it knows', async () => {
  const { coach } = await zoomedLesson();
  const { wantsDetail: _, ...released } = coach.call.view.camera ?? { wantsDetail: false };
  expect(seatStatusSchema.parse(released)).toMatchObject({ picture: 'full', wantsDetail: false });
});
