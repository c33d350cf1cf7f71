import { MAX_SOCKETS_AN_ACCOUNT, MAX_UNSIGNED_SOCKETS_AN_ADDRESS } from '@railside/domain/core';
import pMap from 'p-map';
import { expect, test } from 'vitest';
import { fromAddress } from '../../testing/client.ts';
import { startTestServer } from '../../testing/server.ts';
import { openSocket, type TestSocket } from '../../testing/socket.ts';

const TRY_AGAIN_LATER = 1013;
const server = await startTestServer();

const times = <T>(count: number, work: () => Promise<T>): Promise<T[]> =>
  pMap(Array.from({ length: count }), work, { concurrency: 50 });

async function signIn(token: string): Promise<{ socket: TestSocket; admitted: boolean }> {
  const socket = await openSocket(server.url);
  socket.send({ type: 'auth', token });
  const ready = socket.next('ready').then(() => true);
  return { socket, admitted: await Promise.race([ready, socket.closed.then(() => false)]) };
}

test('of 3,000 sockets, an account keeps its limit and is told it, and others get in', async () => {
  const [greedy, other] = [await server.user('rider'), await server.user('rider')];
  const tries = await times(3000, () => signIn(greedy.token));
  const kept = tries.filter(({ admitted }) => admitted);
  expect(kept).toHaveLength(MAX_SOCKETS_AN_ACCOUNT);
  const refused = tries.at(-1)?.socket;
  expect(await refused?.closed).toBe(TRY_AGAIN_LATER);
  expect(refused?.inbox).toMatchObject([
    { type: 'error', error: { code: 'too_many_sockets', details: { limit: 32 } } },
  ]);
  expect((await signIn(other.token)).admitted).toBe(true);
  for (const { socket } of kept) {
    socket.send({ type: 'ping' });
    await socket.next('pong');
  }
}, 120_000);

test('sockets that a change of network left dead make room for the phone that redials', async () => {
  const { token } = await server.user('rider');
  const alive = await openSocket(server.url, token);
  const dead = await times(MAX_SOCKETS_AN_ACCOUNT - 1, () =>
    openSocket(server.url, token, { autoPong: false }),
  );
  expect((await signIn(token)).admitted).toBe(false);
  await Promise.all(dead.map(({ closed }) => closed));
  expect((await signIn(token)).admitted).toBe(true);
  alive.send({ type: 'ping' });
  await alive.next('pong');
});

test("silent sockets are bounded, and never keep a barn's phones off the same Wi-Fi", async () => {
  const wifi = fromAddress('192.0.2.1');
  const elsewhere = await openSocket(server.url, undefined, fromAddress('192.0.2.2'));
  const oldest = await openSocket(server.url, undefined, wifi);
  await times(MAX_UNSIGNED_SOCKETS_AN_ADDRESS, () => openSocket(server.url, undefined, wifi));
  expect(await oldest.closed).toBe(TRY_AGAIN_LATER);
  expect(oldest.inbox).toMatchObject([{ error: { details: { limit: 200 } } }]);
  expect(elsewhere.inbox).toEqual([]);

  const phones = await times(MAX_UNSIGNED_SOCKETS_AN_ADDRESS + 50, async () =>
    openSocket(server.url, (await server.user('rider')).token, wifi),
  );
  expect(phones.filter(({ raw }) => raw.readyState !== raw.OPEN)).toEqual([]);
}, 120_000);
