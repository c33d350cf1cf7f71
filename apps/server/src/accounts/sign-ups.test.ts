import { randomUUID } from 'node:crypto';
import { accountsApi } from '@railside/domain/accounts';
import { HOUR } from '@railside/domain/core';
import { expect, test } from 'vitest';
import { networkOf } from '../platform/http/addresses.ts';
import { fromAddress } from '../testing/client.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();
const password = 'long enough';

function signUp(address: string) {
  const body = { email: `${randomUUID()}@example.com`, password, displayName: 'Test rider' };
  return server.anonymous.call(accountsApi.signUp, { body, ...fromAddress(address) });
}

test('of 300 sign-ups from one address, 100 succeed in an hour, and nobody else waits', async () => {
  const barn = '192.0.2.1';
  const { email } = (await signUp(barn)).user;
  let succeeded = 1;
  const burst = Array.from({ length: 299 }, () => signUp(barn).then(() => succeeded++));
  await Promise.any(burst);
  await signUp('192.0.2.2');
  expect(succeeded).toBeLessThan(100);
  await Promise.allSettled(burst);
  expect(succeeded).toBe(100);

  await expect(signUp(barn)).rejects.toMatchObject({
    status: 429,
    code: 'too_many_sign_ups',
    details: { limit: 100, minutes: 60 },
  });
  const body = { email, password };
  await server.anonymous.call(accountsApi.signIn, { body, ...fromAddress(barn) });
  await server.advance(HOUR);
  await signUp(barn);
}, 120_000);

test("one subscriber's IPv6 addresses count as one", () => {
  expect(networkOf('2001:db8:0:1::5')).toBe(networkOf('2001:DB8:0:1:aaaa:bbbb:cccc:dddd'));
  expect(networkOf('2001:db8:0:1::5')).not.toBe(networkOf('2001:db8:0:2::5'));
  expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
  expect(networkOf('fe80::1%eth0')).toBe('fe80::');
});
