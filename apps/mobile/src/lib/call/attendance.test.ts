import { ApiError } from '@railside/client/api';
import { MINUTE, SECOND } from '@railside/domain/core';
import { coveredMs, type AttendanceReport, type Span } from '@railside/domain/lessons';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import type { KeyValueStore } from '../keyValueStore';
import { MemoryStorage } from '../journal/testing/memory';
import { ReportOutbox } from './reportOutbox';
import { enter, lesson, pass, phases, withPocket } from './testing/lesson';
import { LoopbackRoom } from './testing/loopbackRoom';

let room: LoopbackRoom;

beforeEach(() => {
  vi.useFakeTimers();
  room = new LoopbackRoom();
});
afterEach(() => vi.useRealTimers());

const seconds = (spans: Span[] = []): number => Math.round(coveredMs(spans) / SECOND);

describe('talked time', () => {
  test('is none for a coach who is muted throughout, though the call works', async () => {
    const coach = enter(room, 'coach');
    coach.call.setMuted(true);
    const rider = enter(room, 'camera');
    await pass(MINUTE);
    expect(rider.call.view).toMatchObject({ phase: 'live', endingCosts: false });
    rider.call.hangUp();
    await pass(SECOND);
    expect(room.talked('camera')).toEqual([]);
    expect(seconds(room.voice.camera)).toBeGreaterThanOrEqual(57);
  });

  test("stops for the coach's mute, and not for the rider's", async () => {
    const { coach, rider } = await lesson(room);
    rider.call.setMuted(true);
    await pass(27 * SECOND);
    coach.call.setMuted(true);
    await pass(MINUTE);
    rider.call.hangUp();
    await pass(SECOND);
    expect(seconds(room.talked('camera'))).toBe(29);
  });

  test('goes on in the pocket when the stand has dropped', async () => {
    const { rider, pocket } = await withPocket(room);
    rider.network.up = false;
    await pass(MINUTE);
    pocket.call.hangUp();
    await pass(SECOND);
    expect(seconds(room.talked('camera'))).toBeLessThan(7);
    expect(seconds(room.talked('pocket'))).toBeGreaterThanOrEqual(59);
  });
});

describe('a report from outside the room', () => {
  function app(storage: KeyValueStore, failure?: Error) {
    const state = { failure, sent: [] as AttendanceReport[] };
    const outbox = new ReportOutbox({
      storage,
      async send(_, report) {
        if (state.failure) throw state.failure;
        state.sent.push(report);
      },
    });
    return Object.assign(state, { outbox, log: () => outbox.logFor('lesson', 'camera') });
  }

  test('brings the talk that a killed app never sent, once', async () => {
    const storage = new MemoryStorage();
    const killed = app(storage);
    await lesson(room, { voiceLog: await killed.log() });
    room.stop();
    await pass(10 * MINUTE);
    await killed.outbox.flush();
    expect(killed.sent).toEqual([]);

    const reopened = app(storage);
    await reopened.outbox.flush();
    await reopened.outbox.flush();
    expect(reopened.sent).toHaveLength(1);
    expect(seconds(reopened.sent[0]?.voice)).toBeGreaterThanOrEqual(601);
    expect(reopened.sent[0]?.endedAt).toBeUndefined();
    expect(await storage.entries('')).toEqual([]);
  });

  test.each([
    ['no signal', new Error('offline'), 1],
    ['an expired sign-in', new ApiError(401, 'unauthorized', ''), 1],
    ['a lesson that is gone', new ApiError(404, 'not_found', ''), 0],
  ])('says when End was pressed, and after %s is sent again or not', async (_, failure, again) => {
    const phone = app(new MemoryStorage(), failure);
    const { rider } = await lesson(room, { voiceLog: await phone.log() });
    room.stop();
    await pass(MINUTE);
    rider.call.hangUp();
    await pass(SECOND);
    phone.failure = undefined;
    await phone.outbox.flush();
    const minutesIn = phone.sent.map(({ endedAt = 0 }) =>
      Math.round((endedAt - room.startAt) / MINUTE),
    );
    expect(minutesIn).toEqual(Array(again).fill(1));
  });

  test('no longer speaks of End once the rider has called again', async () => {
    const phone = app(new MemoryStorage(), new Error('offline'));
    const { rider } = await lesson(room, { voiceLog: await phone.log() });
    rider.call.hangUp();
    const again = enter(room, 'camera', { voiceLog: await phone.log() });
    await pass(3 * SECOND);
    phone.failure = undefined;
    again.call.end('left');
    await pass(SECOND);
    expect(phone.sent.map(({ endedAt }) => endedAt)).toEqual([undefined]);
  });

  test('is not made by a phone that was never let in', async () => {
    const phone = app(new MemoryStorage());
    room.refusal = 'seat_taken';
    const second = enter(room, 'camera', { voiceLog: await phone.log() });
    await pass(SECOND);
    await phone.outbox.flush();
    expect([second.call.view.ending, phone.sent]).toEqual(['taken', []]);
  });
});

describe('hanging up', () => {
  test("before the start is only leaving, for both of the rider's phones", async () => {
    room = new LoopbackRoom(4 * MINUTE);
    const { coach, rider, pocket } = await withPocket(room);
    expect(pocket.call.view.endingCosts).toBe(false);
    pocket.call.hangUp();
    await pass(SECOND);
    expect([pocket.call.view.ending, rider.call.view.ending]).toEqual(['left', 'left']);
    expect(coach.call.view).toMatchObject({ phase: 'waiting', otherFinished: false });
  });

  test('is said to be the end only in the last minutes, and a new call follows it', async () => {
    const { coach, rider } = await lesson(room);
    expect([rider.call.view.endingCosts, coach.call.view.endingCosts]).toEqual([true, false]);
    coach.call.hangUp();
    await pass(SECOND);
    expect([coach.call.view.ending, rider.call.view.endingCosts]).toEqual(['finished', false]);
    const again = enter(room, 'coach');
    await pass(28 * MINUTE);
    expect(phases(again, rider)).toEqual(['live', 'live']);
    again.call.hangUp();
    await pass(SECOND);
    expect(rider.spoken).toEqual(['coachHungUp', 'coachJoined', 'fiveMinutes', 'coachFinished']);
  });
});

describe('what becomes of the credits', () => {
  test.each([
    ['camera', 'provider_absent', 'providerAbsent'],
    ['coach', 'rider_absent', 'riderAbsentCharged'],
  ] as const)(
    'is said once in the %s seat, and the room stays open',
    async (seat, reason, notice) => {
      const alone = enter(room, seat);
      await pass(10 * MINUTE);
      room.decide(reason);
      await pass(MINUTE);
      expect(alone.call.view).toMatchObject({ phase: 'waiting', notice });
      expect(alone.spoken).toEqual(['notice']);
      const late = enter(room, seat === 'coach' ? 'camera' : 'coach');
      await pass(SECOND);
      expect(phases(alone, late)).toEqual(['live', 'live']);
      expect(late.spoken[0]).toBe('notice');
      expect([alone.call.view.endingCosts, late.call.view.endingCosts]).toEqual([false, false]);
    },
  );

  test('is forecast for one who waits on an open lesson, until the other comes', async () => {
    const coach = enter(room, 'coach');
    room.standing = { reason: null, forecast: 'notCharged' };
    await pass(MINUTE);
    expect([coach.call.view.notice, coach.spoken]).toEqual(['notCharged', ['notice']]);
    enter(room, 'camera');
    await pass(SECOND);
    expect(coach.call.view.notice).toBeNull();
  });

  test('a cancellation closes the room, and is called what it is', async () => {
    const { rider } = await lesson(room);
    room.decide('provider_cancelled');
    room.closeSeat('camera', 'over');
    await pass(SECOND);
    expect([rider.call.view.ending, rider.spoken]).toEqual(['cancelled', ['lessonCancelled']]);
  });
});

test('a stand that is put out says so, even while the pocket phone has the voice', async () => {
  const { rider } = await withPocket(room);
  room.closeSeat('camera', 'replaced');
  await pass(SECOND);
  expect([rider.call.view.ending, rider.spoken]).toEqual(['replaced', ['replaced']]);
});
