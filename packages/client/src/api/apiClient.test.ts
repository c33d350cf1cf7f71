import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { accountsApi, type Session } from '@railside/domain/accounts';
import { route } from '@railside/domain/core';
import { walletApi } from '@railside/domain/wallet';
import axios from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from './apiClient.ts';
import { createSessionStore, type Vault } from './sessionStore.ts';

type Reply = [status: number, body: unknown] | 'drop';

const UNAUTHORIZED: Reply = [401, { error: { code: 'unauthorized', message: 'Sign in.' } }];

const RIDER = crypto.randomUUID();

function session(accessToken: string, id: string = RIDER): Session {
  const details = { displayName: '', email: '', timezone: 'UTC', createdAt: new Date(0).toJSON() };
  const user = { id, authId: id, role: 'rider', language: 'en', ...details } as const;
  return { accessToken, refreshToken: `${accessToken}-refresh`, user };
}

/** A browser's storage, as a sleeping tab has it: no word of another tab's writes arrives. */
function sharedVault(): Vault {
  let stored: string | null = null;
  return {
    read: async () => stored,
    write: async (value) => void (stored = value),
    clear: async () => void (stored = null),
    watch: () => undefined,
  };
}

/** A client, signed in with the token "old", over a loopback server that answers as told. */
async function setUp(answer: (request: IncomingMessage) => Reply | Promise<Reply>) {
  const requests: IncomingMessage[] = [];
  const server = createServer(async (request, response) => {
    requests.push(request);
    const reply = await answer(request);
    if (reply === 'drop') response.destroy();
    else response.writeHead(reply[0]).end(JSON.stringify(reply[1]));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const vault = sharedVault();
  const sessions = createSessionStore(vault);
  await sessions.set(session('old'));
  const { request } = createApiClient({
    http: axios.create({ proxy: false }),
    sessions,
    serverUrl: () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    newKey: () => crypto.randomUUID(),
  });
  return {
    request,
    sessions,
    vault,
    to: (path: string) => requests.filter(({ url }) => url === path),
  };
}

function acceptingOnlyNew(refresh: () => Reply | Promise<Reply>) {
  return ({ url, headers }: IncomingMessage): Reply | Promise<Reply> => {
    if (url === '/auth/refresh') return refresh();
    return headers.authorization === 'Bearer new' ? [200, 'ok'] : UNAUTHORIZED;
  };
}

test('many refused requests share one refresh, and then all succeed', async () => {
  const { request, to } = await setUp(acceptingOnlyNew(() => [200, session('new')]));
  const answers = await Promise.all(Array.from({ length: 20 }, () => request(walletApi.wallet)));
  expect(new Set(answers)).toEqual(new Set(['ok']));
  expect(to('/auth/refresh')).toHaveLength(1);
});

test('a request repeated after a refresh keeps its Idempotency-Key', async () => {
  const { request, to } = await setUp(acceptingOnlyNew(() => [200, session('new')]));
  await request(walletApi.topUp, { body: { receipt: 'a' } });
  const [first, second] = to('/wallet/topups').map(({ headers }) => headers['idempotency-key']);
  expect(first).toHaveLength(36);
  expect(second).toBe(first);
});

test('a refused refresh signs out', async () => {
  const { request, sessions } = await setUp(acceptingOnlyNew(() => UNAUTHORIZED));
  await expect(request(walletApi.wallet)).rejects.toMatchObject({ status: 401 });
  expect(sessions.current()).toBeNull();
});

test.each<[Reply, string]>([
  ['drop', 'offline'],
  [[502, 'Bad gateway'], 'unexpected'],
])('a refresh that ends in %j keeps the session, and can be tried again', async (failure, code) => {
  const replies: Reply[] = [failure, [200, session('new')]];
  const { request, sessions } = await setUp(acceptingOnlyNew(() => replies.shift() ?? 'drop'));
  await expect(request(walletApi.wallet)).rejects.toMatchObject({ code });
  expect(sessions.current()).toEqual(session('old'));
  expect(await request(walletApi.wallet)).toBe('ok');
});

test('signing out during a refresh is not undone by its answer', async () => {
  const { request, sessions } = await setUp(
    acceptingOnlyNew(async (): Promise<Reply> => {
      await sessions.set(null);
      return [200, session('new')];
    }),
  );
  await expect(request(walletApi.wallet)).rejects.toMatchObject({ status: 401 });
  expect(sessions.current()).toBeNull();
});

test('a request is never repeated as the next person to sign in', async () => {
  const { request, sessions, to } = await setUp(async (): Promise<Reply> => {
    await sessions.set(session('new', 'someone else'));
    return UNAUTHORIZED;
  });
  await expect(request(walletApi.wallet)).rejects.toMatchObject({ status: 401 });
  expect(to('/wallet')).toHaveLength(1);
});

test('a tab uses the tokens that another has renewed, and never writes its old ones back', async () => {
  const { request, sessions, vault, to } = await setUp(acceptingOnlyNew(() => UNAUTHORIZED));
  await vault.write(JSON.stringify(session('newer')));
  await sessions.setUser(session('old').user);
  expect(await vault.read()).toContain('newer-refresh');

  await vault.write(JSON.stringify(session('new')));
  expect(await request(walletApi.wallet)).toBe('ok');
  expect(to('/auth/refresh')).toEqual([]);
});

test.each<[Reply]>([[[200, session('overtaken')]], [UNAUTHORIZED], ['drop']])(
  'a refresh that another tab overtakes spoils nothing (%#)',
  async (lateReply) => {
    const { request, vault } = await setUp(
      acceptingOnlyNew(async (): Promise<Reply> => {
        await vault.write(JSON.stringify(session('new')));
        return lateReply;
      }),
    );
    expect(await request(walletApi.wallet)).toBe('ok');
    expect(await vault.read()).toContain('new-refresh');
  },
);

test('a tab that slept through a change of person follows it, and repeats nothing as them', async () => {
  const { request, sessions, vault, to } = await setUp(acceptingOnlyNew(() => UNAUTHORIZED));
  const next = session('new', crypto.randomUUID());
  await vault.write(JSON.stringify(next));
  await expect(request(walletApi.wallet)).rejects.toMatchObject({ status: 401 });
  expect(to('/wallet')).toHaveLength(1);
  expect(sessions.current()).toEqual(next);
});

test('wrong credentials are reported, not refreshed', async () => {
  const { request, to } = await setUp(() => [
    401,
    { error: { code: 'wrong_credentials', message: '' } },
  ]);
  const body = { email: 'a@example.com', password: 'a' };
  await expect(request(accountsApi.signIn, { body })).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
  expect(to('/auth/refresh')).toEqual([]);
});

test('a POST with no body names no content type', async () => {
  const { request, to } = await setUp(() => [200, 'ok']);
  await request(route({ method: 'POST', path: '/accept', summary: '', access: 'user' }));
  expect(to('/accept').map(({ headers }) => headers['content-type'])).toEqual([undefined]);
});
