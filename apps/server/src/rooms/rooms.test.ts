import { KIB, MINUTE, SECOND } from '@railside/domain/core';
import { lessonsApi, type Lesson } from '@railside/domain/lessons';
import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';
import { attend, testLesson } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import { bookedPair, description, drained, knock, sitDown, type Booked } from '../testing/rooms.ts';
import { startTestServer } from '../testing/server.ts';
import { openSocket, type TestSocket } from '../testing/socket.ts';
import { TRAFFIC_LIMIT } from './service.ts';

const server = await startTestServer();
const second = await server.another();
const { url } = server;

const offer = description('offer', 'camera', 'coach');

async function refusal(socket: TestSocket): Promise<unknown> {
  return ((await socket.next('error')).error as { code: string }).code;
}

function read({ lesson, rider }: Booked): Promise<Lesson> {
  return rider.call(lessonsApi.get, { params: { id: lesson.id } });
}

async function inCall(coachUrl = url): Promise<Booked & Record<'coach' | 'camera', TestSocket>> {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const coach = await sitDown(coachUrl, booked, 'coach');
  const camera = await sitDown(url, booked, 'camera');
  await coach.next('join');
  return { ...booked, coach, camera };
}

describe('joining', () => {
  test('needs only the room name, and makes the lesson live once both are in', async () => {
    const booked = await bookedPair(server);
    const { roomName } = booked.lesson;
    const coach = await knock(url, booked.provider, { roomName });
    expect(await coach.next('joined')).toMatchObject({
      seat: 'coach',
      clock: { startAt: +booked.lesson.startAt, closesAt: +booked.lesson.endAt + 5 * MINUTE },
      ice: { iceServers: [] },
    });
    expect((await read(booked)).status).toBe('booked');

    await knock(url, booked.rider, { roomName });
    expect(await coach.next('join')).toMatchObject({ from: 'camera' });
    expect((await read(booked)).status).toBe('live');
  });

  test("is refused to a stranger, and in the other side's seat", async () => {
    const { lesson, rider, provider } = await bookedPair(server);
    const { roomName } = lesson;
    for (const role of ['rider', 'provider', 'admin'] as const) {
      const stranger = await knock(url, await server.user(role), { roomName });
      expect(await refusal(stranger)).toBe('not_found');
      stranger.send(offer);
      expect(await refusal(stranger)).toBe('out_of_turn');
    }
    expect(await refusal(await knock(url, rider, { roomName, seat: 'coach' }))).toBe('wrong_seat');
    expect(await refusal(await knock(url, provider, { roomName, seat: 'pocket' }))).toBe(
      'wrong_seat',
    );
  });

  test('opens 5 minutes before the start and closes at the end', async () => {
    const { lesson, rider } = await bookedPair(server, { startsInMin: 6 });
    const join = (): Promise<TestSocket> => knock(url, rider, { roomName: lesson.roomName });
    await server.advance(MINUTE - 1);
    expect(await refusal(await join())).toBe('room_not_open');
    await server.advance(1);
    await (await join()).next('joined');
    await server.advance(35 * MINUTE - 1);
    await (await join()).next('joined');
    await server.advance(1);
    expect(await refusal(await join())).toBe('room_closed');
  });

  test('on another device takes the seat, and the first cannot reconnect into it', async () => {
    const call = await inCall();
    const { roomName } = call.lesson;
    await knock(second.url, call.rider, { roomName, session: 'newer' });
    expect(await call.camera.next('closed')).toMatchObject({ reason: 'replaced' });
    expect(await call.coach.next('join')).toMatchObject({ session: 'newer' });

    const back = await knock(url, call.rider, { roomName, session: 'camera', resume: true });
    expect(await back.next('closed')).toMatchObject({ reason: 'replaced' });
    await drained(call.coach);
    expect(call.coach.inbox.filter(({ type }) => type === 'join')).toEqual([]);
  });

  test("leaves any other room, from both of the rider's seats", async () => {
    const call = await inCall();
    const pocket = await sitDown(url, call, 'pocket');
    await server.advance(26 * MINUTE);
    const next = await testLesson(server, call.rider, await testProvider(server));
    await knock(second.url, call.rider, { roomName: next.roomName });

    expect(await call.camera.next('closed')).toMatchObject({ reason: 'replaced' });
    expect(await pocket.next('closed')).toMatchObject({ reason: 'replaced' });
    const left = [await call.coach.next('leave'), await call.coach.next('leave')];
    expect(left.map(({ from }) => from).sort()).toEqual(['camera', 'pocket']);
  });
});

describe('signals', () => {
  test.each([
    ['one server', url],
    ['two servers', second.url],
  ])('reach only their seat, in order, on %s', async (_, coachUrl) => {
    const call = await inCall(coachUrl);
    const pocket = await sitDown(url, call, 'pocket');
    const sdp = `v=0${'x'.repeat(20 * KIB)}`;
    const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };
    call.camera.send(description('offer', 'camera', 'coach', sdp));
    call.camera.send({ ...offer, type: 'ice', candidate });

    expect(await call.coach.next('ice')).toMatchObject({ from: 'camera', candidate });
    expect(call.coach.inbox).toContainEqual(expect.objectContaining({ type: 'offer', sdp }));
    call.coach.send(description('answer', 'coach', 'camera'));
    expect(await call.camera.next('answer')).toMatchObject({ from: 'coach', negotiation: 1 });
    await drained(pocket);
    expect(pocket.inbox.map(({ type }) => type)).not.toContain('answer');
  });

  test('follow a reconnect to another server, and nobody is told that it left', async () => {
    const call = await inCall();
    const resume = { roomName: call.lesson.roomName, session: 'coach', resume: true };
    const moved = await knock(second.url, call.provider, resume);
    await moved.next('joined');
    await expect
      .poll(() => {
        call.camera.send(offer);
        return moved.inbox.some(({ type }) => type === 'offer');
      })
      .toBe(true);

    call.coach.raw.close();
    await call.coach.closed;
    await drained(call.camera);
    expect(call.coach.inbox.map(({ type }) => type)).not.toContain('closed');
    expect(call.camera.inbox.map(({ type }) => type)).not.toContain('leave');
  });

  test('that are malformed or out of turn get an error, and disturb nobody', async () => {
    const { camera, coach } = await inCall();
    const bad: [TestSocket, object, string][] = [
      [camera, { type: 'offer' }, 'invalid'],
      [camera, { type: 'dance' }, 'invalid'],
      [camera, { ...offer, sdp: 'not a description' }, 'invalid'],
      [camera, { ...offer, sdp: `v=0${'x'.repeat(50 * KIB)}` }, 'invalid'],
      [camera, { ...offer, negotiation: -1 }, 'invalid'],
      [camera, { ...offer, type: 'ice', candidate: null }, 'invalid'],
      [camera, { ...offer, type: 'state', sequence: 1, status: { battery: 7 } }, 'invalid'],
      [camera, { type: 'heartbeat', voice: [{ from: 'then', to: 'now' }] }, 'invalid'],
      [camera, { type: 'join', roomName: '\u0000' }, 'invalid'],
      [camera, { type: 'join', roomName: 'no-such-room' }, 'not_found'],
      [camera, description('offer', 'pocket', 'coach'), 'out_of_turn'],
      [camera, description('offer', 'camera', 'pocket'), 'out_of_turn'],
      [camera, description('offer', 'camera', 'camera'), 'out_of_turn'],
      [camera, description('answer', 'camera', 'coach'), 'out_of_turn'],
      [coach, description('offer', 'coach', 'camera'), 'out_of_turn'],
    ];
    for (const [socket, message, code] of bad) {
      socket.send(message);
      expect(await refusal(socket), JSON.stringify(message).slice(0, 90)).toBe(code);
    }
    camera.raw.send('{');
    expect(await refusal(camera)).toBe('invalid');

    camera.send(offer);
    expect(await coach.next('offer')).toMatchObject({ sdp: 'v=0' });
    const stray = [...coach.inbox, ...camera.inbox].filter(({ type }) =>
      /offer|answer|ice|leave/.test(type),
    );
    expect(stray).toEqual([]);
  });

  test('over 64 KB close only the socket that sent them', async () => {
    const call = await inCall();
    const other = await openSocket(url, call.rider.token);
    other.send(description('offer', 'camera', 'coach', `v=0${'x'.repeat(64 * KIB)}`));
    expect(await other.closed).toBe(1009);
    call.camera.send(offer);
    expect(await call.coach.next('offer')).toMatchObject({ sdp: 'v=0' });
  });

  test('in a flood are refused until the window has passed', async () => {
    const { camera, coach } = await inCall();
    for (let sent = 0; sent <= TRAFFIC_LIMIT.messages; sent++) camera.send(offer);
    expect(await refusal(camera)).toBe('too_many_signals');
    await server.advance(TRAFFIC_LIMIT.windowMs);
    camera.send({ type: 'leave' });
    await coach.next('leave');
    expect(coach.inbox.filter(({ type }) => type === 'offer')).toHaveLength(TRAFFIC_LIMIT.messages);
  });
});

describe('attendance', () => {
  async function beat(socket: TestSocket, voice: object[] = []): Promise<void> {
    socket.send({ type: 'heartbeat', voice });
    await drained(socket);
  }

  test('reads the lesson and its log once for a heartbeat of someone who is waiting', async () => {
    const coach = await sitDown(url, await bookedPair(server, { startsInMin: 0 }), 'coach');
    await server.advance(11 * MINUTE);
    using query = vi.spyOn(pg.Client.prototype, 'query');
    await beat(coach);
    const statements = query.mock.calls.map(([statement]) => JSON.stringify(statement));
    const reads = [
      /from \W*lessons\W* where \W*lessons\W*id\W/,
      /from \W*(lesson_)?attendance/,
    ].map((pattern) => statements.filter((text) => pattern.test(text)).length);
    expect(reads).toEqual([1, 1]);
  });

  test('takes the voice that a phone heard while its socket was down', async () => {
    const call = await inCall();
    const start = +call.lesson.startAt;
    call.camera.raw.terminate();
    await server.advance(16 * MINUTE);

    const back = await knock(url, call.rider, {
      roomName: call.lesson.roomName,
      session: 'camera',
      resume: true,
    });
    await beat(back, [{ from: start, to: start + 16 * MINUTE }]);
    expect(await back.next('beat')).toMatchObject({ loggedUntil: start + 16 * MINUTE });
    await server.advance(14 * MINUTE);
    expect(await read(call)).toMatchObject({ status: 'completed', givenSec: 16 * 60 });
  });

  test("pays a provider who waits on after the rider's phone dies seconds into the call", async () => {
    const call = await inCall();
    const start = +call.lesson.startAt;
    await server.advance(5 * SECOND);
    await beat(call.camera, [{ from: start, to: start + 5 * SECOND }]);
    call.camera.raw.terminate();
    await attend(server, call.lesson, { seats: ['coach'], from: 0.1, to: 30 });
    await server.advance(30 * MINUTE);
    expect(await read(call)).toMatchObject({ reason: 'given' });
  });

  test('keeps the voice of a heartbeat that was not written when the rider then ends', async () => {
    const call = await inCall();
    const start = +call.lesson.startAt;
    await server.advance(SECOND);
    await beat(call.camera, [{ from: start, to: start + SECOND }]);
    await call.camera.next('beat');
    await server.advance(9 * SECOND);
    await beat(call.camera, [{ from: start + SECOND, to: start + 10 * SECOND }]);
    expect(await call.camera.next('beat')).toMatchObject({ loggedUntil: 0 });

    call.camera.send({ type: 'leave', ended: true });
    expect(await call.coach.next('leave')).toMatchObject({ from: 'camera', ended: true });
    await drained(call.camera);
    await server.advance(SECOND);
    call.coach.send({ type: 'leave', ended: true });
    await drained(call.coach);
    await server.advance(30 * MINUTE);
    expect(await read(call)).toMatchObject({ reason: 'given', talkedSec: 10 });
  });

  test('lets a call in progress run 5 minutes over, reconnects included', async () => {
    const call = await inCall();
    const { roomName, startAt, endAt } = call.lesson;
    await server.advance(30 * MINUTE - SECOND);
    await beat(call.coach);
    await beat(call.camera, [{ from: +startAt, to: +endAt - SECOND }]);

    await server.advance(5 * MINUTE);
    const back = await knock(url, call.rider, { roomName, session: 'camera', resume: true });
    await back.next('joined');
    await server.advance(SECOND);
    back.send(offer);
    expect(await refusal(back)).toBe('room_closed');
    await beat(back);
    expect(await back.next('closed')).toMatchObject({ reason: 'over' });
  });

  test('closes at the end when the provider has another lesson starting', async () => {
    const call = await inCall();
    const nextRider = await server.user('rider', { credits: 40 });
    await testLesson(server, nextRider, call.provider, { startsInMin: 30 });
    await server.advance(30 * MINUTE - SECOND);
    await beat(call.coach);
    await beat(call.camera);
    expect(await call.camera.next('beat')).toMatchObject({
      clock: { closesAt: +call.lesson.endAt },
    });
    await server.advance(SECOND);
    await beat(call.camera);
    expect(await call.camera.next('closed')).toMatchObject({ reason: 'over' });
  });
});
