import { once } from 'node:events';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { accountsApi } from '@railside/domain/accounts';
import { MINUTE } from '@railside/domain/core';
import { statusApi } from '@railside/domain/status';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { knownAddresses } from '../../accounts/tables.ts';
import { startTestServer, type TestServer } from '../../testing/server.ts';
import { readConfig } from '../config.ts';
import { transact } from '../db/database.ts';
import { trustedProxies } from './edge.ts';

const plain = await startTestServer({ environment: { RAILSIDE_TRUSTED_PROXIES: 'none' } });
const proxied = await startTestServer({
  environment: {
    RAILSIDE_METRICS_PORT: '0',
    RAILSIDE_ALLOWED_ORIGINS: 'http://localhost:8081',
  },
});

test('data is never run, framed or cached, and pages run only their own scripts', async () => {
  for (const route of [statusApi.info, accountsApi.me]) {
    expect(Object.fromEntries((await plain.anonymous.send(route)).headers)).toMatchObject({
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  }
  const { headers } = await fetch(plain.url, { redirect: 'manual' });
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('x-frame-options')).toBe('DENY');
});

test('no path leads out of a web app', async () => {
  const response = await fetch(`${plain.url}/app/..%2F..%2Fpackage.json`);
  expect(response.status).toBe(403);
});

test('other origins are let in only by name', async () => {
  const allowed = async ({ anonymous }: TestServer, origin: string): Promise<string | null> =>
    (await anonymous.send(statusApi.info, { headers: { origin } })).headers.get(
      'access-control-allow-origin',
    );
  expect(await allowed(plain, 'http://localhost:8081')).toBeNull();
  expect(await allowed(proxied, 'http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed(proxied, 'http://localhost:9')).toBeNull();
});

test('a forwarded address is believed only from a trusted proxy', async () => {
  async function addressesSeen({ anonymous, ctx }: TestServer): Promise<number> {
    const body = { email: 'far@example.com', password: 'long enough', displayName: 'Far' };
    await anonymous.call(accountsApi.signUp, { body });
    await anonymous.call(accountsApi.signIn, { body, headers: { 'x-forwarded-for': '192.0.2.7' } });
    return ctx.db.$count(knownAddresses);
  }
  expect(await addressesSeen(plain)).toBe(1);
  expect(await addressesSeen(proxied)).toBe(2);
});

test('metrics have their own port, and name routes, never addresses', async () => {
  expect(plain.metricsUrl).toBeUndefined();
  expect((await fetch(`${proxied.url}/metrics`)).status).toBe(404);
  await fetch(`${proxied.url}/rides/a-private-id`);
  const metrics = await (await fetch(proxied.metricsUrl ?? '')).text();
  expect(metrics).toContain(
    'railside_request_seconds_count{method="GET",route="/rides/:id",status="401"} 1',
  );
  expect(metrics).toContain('railside_database_up 1');
  expect(metrics).not.toContain('a-private-id');
});

test('a stopping server finishes the request that it has begun', async () => {
  const server = await plain.another();
  const body = JSON.stringify({
    email: 'late@example.com',
    password: 'long enough',
    displayName: 'Late',
  });
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${server.url}/auth/signup`, { method: 'POST', headers });
  await once(slow, 'continue');
  const stopped = server.stop();
  await expect.poll(() => server.app.server.listening, { timeout: 30_000 }).toBe(false);
  const [response] = (await once(slow.end(body), 'response')) as [IncomingMessage];
  expect(response.resume().statusCode).toBe(200);
  await stopped;
});

describe('a request is timed by its silence', async () => {
  const server = await plain.another();
  const http = server.app.server;
  const limits = { request: http.requestTimeout, silence: http.timeout };
  const signUp = (): ClientRequest =>
    request(`${server.url}/auth/signup`, {
      method: 'POST',
      agent: false,
      headers: { 'content-type': 'application/json' },
    });

  test('and never by its length', () => {
    expect(limits).toEqual({ request: 0, silence: 2 * MINUTE });
  });

  test('which ends one whose body has stopped', async () => {
    http.once('request', ({ socket }: IncomingMessage) => socket.setTimeout(20));
    const stalled = signUp();
    stalled.write('{');
    await expect(once(stalled, 'response')).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  test('but not one that is waiting for the server', async () => {
    const body = { email: 'patient@example.com', password: 'long enough', displayName: 'Pat' };
    const waiting = signUp();
    const answer = once(waiting, 'response') as Promise<[IncomingMessage]>;
    await transact(server.ctx, async ({ db }) => {
      await db.execute(sql`lock table users`);
      waiting.end(JSON.stringify(body));
      const [received] = (await once(http, 'request')) as [IncomingMessage];
      await finished(received);
      await once(received.socket.setTimeout(20), 'timeout');
    });
    expect((await answer)[0].resume().statusCode).toBe(200);
  });
});

describe('settings', () => {
  const read = (environment: NodeJS.ProcessEnv, demo = false) => readConfig(environment, { demo });

  test('default to loopback, with the demo in a folder of its own', () => {
    expect(read({ HOST: '', PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 8080 });
    expect(read({}).RAILSIDE_DATA).not.toBe(read({}, true).RAILSIDE_DATA);
  });

  test.each([
    [{}, ['loopback']],
    [{ HOST: '::1' }, ['loopback']],
    [{ HOST: 'localhost' }, ['loopback']],
    [{ HOST: '0.0.0.0' }, false],
    [{ HOST: 'railside.example' }, false],
    [{ RAILSIDE_TRUSTED_PROXIES: 'none' }, false],
    [{ RAILSIDE_TRUSTED_PROXIES: '10.0.0.0/8' }, ['10.0.0.0/8']],
  ])('%o trusts the proxies %o', (environment, proxies) => {
    expect(trustedProxies(read(environment))).toEqual(proxies);
  });

  test.each([
    [{ RAILSIDE_STORAGE_GB: 'plenty' }, 'RAILSIDE_STORAGE_GB'],
    [{ PORT: 'eighty' }, 'PORT'],
    [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL'],
    [{ RAILSIDE_TRUSTED_PROXIES: 'true' }, 'RAILSIDE_TRUSTED_PROXIES'],
    [{ RAILSIDE_S3_BUCKET: 'rides' }, 'also needs RAILSIDE_S3_ACCESS_KEY_ID'],
  ])('%o is refused by name', (environment, message) => {
    expect(() => read(environment)).toThrow(message);
  });
});
