import { accountsApi } from '@railside/domain/accounts';
import { SOCKET_UNAUTHORIZED } from '@railside/domain/core';
import { notificationsApi } from '@railside/domain/notifications';
import { expect, it, vi } from 'vitest';
import { notify } from '../notifications/notify.ts';
import { startTestServer } from '../testing/server.ts';
import { openSocket } from '../testing/socket.ts';
import { publish } from './realtime/bus.ts';
import { transact } from './db/database.ts';
import { runOnce } from './http/idempotency.ts';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const other = await server.another();
const { ctx } = server;

it('carries committed messages of any size to another process, in order', async () => {
  const heard = [];
  other.ctx.bus.subscribe('topic', (message) => heard.push(message));
  const large = 'é'.repeat(30_000);
  const rolledBack = transact(ctx, async (tx) => {
    await publish(tx, 'topic', 'never');
    throw new Error('undo');
  });
  await expect(rolledBack).rejects.toThrow('undo');
  await transact(ctx, async (tx) => {
    for (const message of [large, 'small']) await publish(tx, 'topic', message);
  });
  await expect.poll(() => heard, { timeout: 20_000 }).toEqual([large, 'small']);
});

it('does keyed work once, and leaves the key free after a failure', async () => {
  const { id: userId } = await server.user('rider');
  const work = vi.fn().mockRejectedValueOnce(new Error('no')).mockResolvedValue({ n: 1 });
  const send = (request = 'same') => runOnce(ctx, { userId, key: 'key', request }, work);
  await expect(send()).rejects.toThrow('no');
  expect(await Promise.all([send(), send(), send()])).toEqual([{ n: 1 }, { n: 1 }, { n: 1 }]);
  expect(work).toHaveBeenCalledTimes(2);
  await expect(send('different')).rejects.toMatchObject({ code: 'idempotency_key_reused' });
});

it('pages notifications, shows one event once, and reaches an open app', async () => {
  const rider = await server.user('rider');
  await rider.call(accountsApi.changeProfile, {
    body: { language: 'es', timezone: 'Europe/Madrid' },
  });
  const socket = await openSocket(other.url, rider.token);
  for (const once of ['a', 'b', 'a', 'c']) {
    await notify(ctx, rider.id, {
      data: { kind: 'wallet', once },
      text: (t) => [
        once,
        t('outcomes.opening', { name: '', start: new Date('2027-01-06T15:30Z') }),
      ],
    });
  }
  expect(await socket.next('push')).toMatchObject({
    title: 'a',
    body: expect.stringContaining('16:30'),
  });
  const first = await rider.call(notificationsApi.list, { query: { limit: 2 } });
  const second = await rider.call(notificationsApi.list, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(['c', 'b', 'a']);
  expect(second.nextCursor).toBeNull();

  await (
    await server.user('rider')
  ).call(notificationsApi.markRead, { body: { id: first.items[0].id } });
  await rider.call(notificationsApi.markRead, { body: { id: first.items[1].id } });
  expect(await rider.call(notificationsApi.unread)).toEqual({ count: 2 });
});

it('turns away a socket that has not signed in, and answers nonsense with an error', async () => {
  const stranger = await openSocket(server.url);
  stranger.send({ type: 'ping' });
  expect(await stranger.closed).toBe(SOCKET_UNAUTHORIZED);

  const socket = await openSocket(server.url, (await server.user('rider')).token);
  socket.raw.send('{');
  expect(await socket.next('error')).toMatchObject({ error: { code: 'invalid' } });
  socket.send({ type: 'ping' });
  expect(await socket.next('pong')).toEqual({ type: 'pong' });
});
