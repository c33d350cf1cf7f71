import { randomUUID } from 'node:crypto';
import { accountsApi } from '@railside/domain/accounts';
import { DAY } from '@railside/domain/core';
import { operatorApi } from '@railside/domain/operator';
import { statusApi } from '@railside/domain/status';
import { MAX_TERMS_TEXT, termsApi } from '@railside/domain/terms';
import { expect, it } from 'vitest';
import { AWKWARD_TEXT } from '../testing/market.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();
const { anonymous } = server;
const operator = await server.user('admin');
const privacy = { en: '', es: 'Un texto de prueba.' };

const latest = async () => (await anonymous.call(statusApi.info)).termsVersion;
const read = async (version?) =>
  (await anonymous.call(termsApi.get, { query: { version } })).published;
const onRecord = async ({ id }) =>
  (await operator.call(operatorApi.user, { params: { id } })).acceptedTerms;

async function publish(en = randomUUID(), rest = {}) {
  await operator.call(operatorApi.publishTerms, {
    body: { terms: { en, es: '' }, privacy, ...rest },
  });
  return latest();
}

async function signUp(extras = {}) {
  const email = `${randomUUID()}@example.com`;
  const body = { email, password: 'correct horse', displayName: 'Test', ...extras };
  return (await anonymous.call(accountsApi.signUp, { body })).user;
}

it('has no terms until both texts are published, then shows every version to anyone', async () => {
  await expect(publish(' ')).rejects.toMatchObject({ code: 'terms_incomplete' });
  expect([await read(), await latest()]).toEqual([null, undefined]);
  expect([await publish(AWKWARD_TEXT), await publish(AWKWARD_TEXT)]).toEqual([1, 1]);
  expect(await publish('New terms.')).toBe(2);
  expect(await read()).toMatchObject({ version: 2, terms: { en: 'New terms.' }, privacy });
  expect(await read(1)).toMatchObject({ terms: { en: AWKWARD_TEXT } });
});

it('takes four texts of the greatest length, and no longer one', async () => {
  const long = '€'.repeat(MAX_TERMS_TEXT);
  const both = { en: long, es: long };
  await publish('', { terms: both, privacy: both });
  expect((await read()).privacy).toEqual(both);
  await expect(publish(`${long}.`)).rejects.toMatchObject({ status: 400 });
});

it('records at sign-up only the version that was shown', async () => {
  const [shown, newer] = [await publish(), await publish()];
  const user = await signUp({ termsVersion: shown });
  const acceptedAt = server.clock.now().toISOString();
  expect(await onRecord(user)).toEqual([{ version: shown, acceptedAt }]);
  expect(user.termsVersion).toBe(shown);
  for (const extras of [{}, { acceptsTerms: true }]) {
    expect((await signUp(extras)).termsVersion).toBe(0);
  }
  await expect(signUp({ termsVersion: newer + 1 })).rejects.toMatchObject({
    code: 'unknown_terms',
  });
});

it('keeps when each version was first accepted', async () => {
  const rider = await server.user('rider');
  const accept = (termsVersion) => rider.call(accountsApi.confirm, { body: { termsVersion } });
  const expected = [];
  for (const version of [await publish(), await publish()]) {
    await Promise.all([accept(version), accept(version)]);
    expected.push({ version, acceptedAt: server.clock.now().toISOString() });
    await server.advance(DAY);
  }
  expect((await accept(expected[0].version)).termsVersion).toBe(expected[1].version);
  expect(await onRecord(rider)).toEqual(expected);
});
