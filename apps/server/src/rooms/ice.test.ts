import { createHmac } from 'node:crypto';
import { MINUTE, SECOND } from '@railside/domain/core';
import { MAX_SPEED_TEST_BYTES, roomsApi, type IceSettings } from '@railside/domain/rooms';
import { expect, test } from 'vitest';
import { readConfig } from '../platform/config.ts';
import { bookedPair } from '../testing/rooms.ts';
import { startTestServer } from '../testing/server.ts';
import { iceSettingsFor } from './ice.ts';
import { ARENA_CHECKS } from './routes.ts';

const TURN = { TURN_URLS: 'turn:127.0.0.1:3478', TURN_SECRET: 'a-secret-for-this-test' };
const server = await startTestServer({ environment: TURN });

function settings(environment: object, demo = false): IceSettings {
  return iceSettingsFor(
    readConfig({ RAILSIDE_DATA: 'data', ...environment }, { demo }),
    'u',
    MINUTE,
  );
}

async function expectCredential(
  userId: string,
  lifeMs: number,
  ask: () => Promise<IceSettings | null>,
): Promise<void> {
  const before = Date.now();
  const { username = '', credential } = (await ask())?.iceServers[0] ?? {};
  const [expiry, owner] = username.split(':');
  expect(owner).toBe(userId);
  expect(Number(expiry) * SECOND).toBeGreaterThanOrEqual(before + lifeMs);
  expect(Number(expiry) * SECOND).toBeLessThan(Date.now() + lifeMs + SECOND);
  expect(credential).toBe(createHmac('sha1', TURN.TURN_SECRET).update(username).digest('base64'));
}

test('only a deployment has a public STUN server, and it can turn that off', () => {
  expect(settings({}).iceServers).toEqual([{ urls: [expect.stringMatching(/^stun:/)] }]);
  expect(settings({}, true).iceServers).toEqual([]);
  expect(settings({ STUN_URLS: '' }).iceServers).toEqual([]);
});

test('a deployment with a relay uses only the STUN servers that it names', () => {
  const urls = (environment: object) => settings(environment).iceServers.map((each) => each.urls);
  expect(urls(TURN)).toEqual([[TURN.TURN_URLS]]);
  const STUN_URLS = 'stun:127.0.0.1:3478';
  expect(urls({ ...TURN, STUN_URLS })).toEqual([[STUN_URLS], [TURN.TURN_URLS]]);
});

test('settings that could not carry a call are refused at start', () => {
  expect(() => settings({ TURN_URLS: TURN.TURN_URLS })).toThrow('TURN_URLS needs TURN_SECRET');
  expect(() => settings({ TURN_ONLY: 'true' })).toThrow('TURN_ONLY needs TURN_URLS');
  expect(() => settings({ ...TURN, TURN_URLS: 'relay.example' })).toThrow('turn:HOST:PORT');
  expect(settings({ ...TURN, TURN_ONLY: 'true' }).iceTransportPolicy).toBe('relay');
});

test("a lesson's credential is for its two people, from its opening until its overrun ends", async () => {
  const { lesson, rider, provider } = await bookedPair(server, { startsInMin: 6 });
  const room = { params: { roomName: lesson.roomName } };
  await expect(rider.call(roomsApi.ice, room)).rejects.toMatchObject({ code: 'room_not_open' });
  await server.advance(MINUTE);
  for (const user of [rider, provider]) {
    await expectCredential(user.id, 40 * MINUTE, () => user.call(roomsApi.ice, room));
  }
  const stranger = await server.user('rider');
  await expect(stranger.call(roomsApi.ice, room)).rejects.toMatchObject({ status: 404 });
  await expect(server.anonymous.call(roomsApi.ice, room)).rejects.toMatchObject({ status: 401 });
});

test("the arena check's credential lasts a minute, and is rationed", async () => {
  const rider = await server.user('rider');
  await expectCredential(rider.id, MINUTE, async () => (await rider.call(roomsApi.testRelay)).ice);
  for (let used = 1; used < ARENA_CHECKS.tries; used++) await rider.call(roomsApi.testRelay);
  await expect(rider.call(roomsApi.testRelay)).rejects.toMatchObject({ status: 429 });
  await server.advance(ARENA_CHECKS.windowMs);
  expect((await rider.call(roomsApi.testRelay)).ice?.iceTransportPolicy).toBe('relay');
});

test('the speed test takes filler up to its limit, and the ping is never cached', async () => {
  const rider = await server.user('rider');
  const upload = (bytes: number): Promise<Response> =>
    rider.send(roomsApi.testSpeed, { body: { filler: 'x'.repeat(bytes) } });
  expect((await upload(MAX_SPEED_TEST_BYTES)).status).toBe(204);
  expect((await upload(MAX_SPEED_TEST_BYTES + 1)).status).toBe(400);
  const ping = await server.anonymous.send(roomsApi.ping, { query: {} });
  expect([ping.status, ping.headers.get('cache-control')]).toEqual([204, 'no-store']);
});
