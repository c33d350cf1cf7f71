import { MINUTE, SECOND } from '@railside/domain/core';
import { lessonsApi, PRESENCE_LAPSE_MS, type Seat } from '@railside/domain/lessons';
import { NEVER_MUTED, roomsApi, type JoinRequest } from '@railside/domain/rooms';
import { describe, expect, test } from 'vitest';
import { attend, testLesson } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import { bookedPair, drained, knock, sitDown, type Booked } from '../testing/rooms.ts';
import { startTestServer } from '../testing/server.ts';
import type { TestSocket } from '../testing/socket.ts';

const server = await startTestServer();
const second = await server.another();

function riderKnocks({ rider, lesson }: Booked, asked: Partial<JoinRequest>): Promise<TestSocket> {
  return knock(server.url, rider, { roomName: lesson.roomName, takeOver: false, ...asked });
}

async function taken(booked: Booked, device: string, who = booked.rider): Promise<Seat[]> {
  const params = { roomName: booked.lesson.roomName };
  return (await who.call(roomsApi.seats, { params, query: { device } })).taken;
}

describe('a second phone', () => {
  test('finds the stand taken, and puts it out only by asking to', async () => {
    const booked = await bookedPair(server);
    const stand = await riderKnocks(booked, { device: 'stand' });
    await stand.next('joined');
    expect(await taken(booked, 'second')).toEqual(['camera']);
    expect(await taken(booked, 'laptop', booked.provider)).toEqual([]);

    const refused = await riderKnocks(booked, { device: 'second' });
    expect(await refused.next('error')).toMatchObject({ error: { code: 'seat_taken' } });
    await (await riderKnocks(booked, { device: 'second', seat: 'pocket' })).next('joined');
    await drained(stand);
    expect(stand.inbox.map(({ type }) => type)).not.toContain('closed');

    await (await riderKnocks(booked, { device: 'third', takeOver: true })).next('joined');
    expect(await stand.next('closed')).toMatchObject({ reason: 'replaced' });
    expect(await taken(booked, 'stand')).toEqual(['camera', 'pocket']);
  });

  test('is not what a reload is taken for', async () => {
    const booked = await bookedPair(server);
    await (await riderKnocks(booked, { device: 'stand' })).next('joined');
    expect(await taken(booked, 'stand')).toEqual([]);
    await (await riderKnocks(booked, { device: 'stand' })).next('joined');
  });

  test('finds the stand free once it has left, or has been silent too long', async () => {
    const booked = await bookedPair(server);
    const stand = await riderKnocks(booked, { device: 'stand' });
    stand.send({ type: 'leave' });
    await drained(stand);
    await (await riderKnocks(booked, { device: 'second' })).next('joined');
    await server.advance(PRESENCE_LAPSE_MS + SECOND);
    expect(await taken(booked, 'stand')).toEqual([]);
  });
});

test("a person's latest mute meets each of their devices, in that lesson only", async () => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const [camera, pocket] = [
    await sitDown(server.url, booked, 'camera'),
    await sitDown(second.url, booked, 'pocket'),
  ];
  async function tell(socket: TestSocket, from: Seat, muted: boolean, muteSetAt: number) {
    const status = {
      ...{ muted, muteSetAt, picture: 'full', voiceOnly: false, paused: false, battery: null },
      ...{ charging: false, signal: 'good', deaf: false, ear: 'camera', flips: 0 },
    };
    const envelope = { from, to: 'coach', session: from, negotiation: 0, sequence: 1 };
    socket.send({ type: 'state', ...envelope, status });
    await drained(socket);
  }
  const at = Date.now();
  await tell(pocket, 'pocket', true, at);
  await tell(camera, 'camera', false, at - 1);

  const muteOf = async (socket: Promise<TestSocket>) => (await (await socket).next('joined')).mute;
  const { roomName } = booked.lesson;
  expect(await muteOf(riderKnocks(booked, { takeOver: true }))).toEqual({ muted: true, at });
  expect(await muteOf(knock(server.url, booked.provider, { roomName }))).toEqual(NEVER_MUTED);

  await server.advance(26 * MINUTE);
  const lesson = await testLesson(server, booked.rider, await testProvider(server));
  expect(await muteOf(riderKnocks({ ...booked, lesson }, {}))).toEqual(NEVER_MUTED);
});

describe('one who waits alone', () => {
  test.each([
    ['camera', 'provider_absent'],
    ['coach', 'rider_absent'],
  ] as const)('in the %s seat is told of the no-show at once, and stays', async (seat, reason) => {
    const booked = await bookedPair(server, { startsInMin: 0 });
    await server.advance(10 * MINUTE - 10 * SECOND);
    const alone = await sitDown(second.url, booked, seat);
    await server.advance(10 * SECOND);
    expect(await alone.next('standing')).toMatchObject({ standing: { reason } });

    const late = seat === 'coach' ? booked.rider : booked.provider;
    const socket = await knock(server.url, late, { roomName: booked.lesson.roomName });
    expect(await socket.next('joined')).toMatchObject({ standing: { reason } });
    await alone.next('join');
  });

  test.each([
    [0, 'chargedAnyway'],
    [9.5, 'notCharged'],
  ])(
    'from minute %d, after the rider only looked in, learns if it pays',
    async (from, forecast) => {
      const booked = await bookedPair(server, { startsInMin: 0 });
      await attend(server, booked.lesson, { seats: ['camera'], from: 8.8, to: 8.9 });
      await attend(server, booked.lesson, { seats: ['coach'], from, to: 10.5 });
      await server.advance(10.5 * MINUTE);
      const coach = await knock(server.url, booked.provider, { roomName: booked.lesson.roomName });
      expect(await coach.next('joined')).toMatchObject({
        standing: { reason: null, forecast },
      });
    },
  );

  test.each([
    [6, 'chargedForWaiting'],
    [16, 'chargedAnyway'],
  ])(
    'after a call that the rider ended at minute %d, learns whether to stay',
    async (to, forecast) => {
      const booked = await bookedPair(server, { startsInMin: 0 });
      await attend(
        server,
        booked.lesson,
        { seats: ['camera'], from: 0, to, voice: true, exit: 'end' },
        { seats: ['coach'], from: 0, to, voice: true },
      );
      await server.advance(17 * MINUTE);
      const coach = await knock(server.url, booked.provider, { roomName: booked.lesson.roomName });
      expect(await coach.next('joined')).toMatchObject({ standing: { reason: null, forecast } });
    },
  );

  test('is put out at once by a cancellation, and told why', async () => {
    const booked = await bookedPair(server);
    const camera = await sitDown(second.url, booked, 'camera');
    await booked.provider.call(lessonsApi.cancel, { params: { id: booked.lesson.id }, body: {} });
    expect(await camera.next('standing')).toMatchObject({
      standing: { reason: 'provider_cancelled' },
    });
    expect(await camera.next('closed')).toMatchObject({ reason: 'over' });
  });
});
