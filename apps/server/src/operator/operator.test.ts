import { accountsApi } from '@railside/domain/accounts';
import { HOUR, later } from '@railside/domain/core';
import { operatorApi } from '@railside/domain/operator';
import { providersApi } from '@railside/domain/providers';
import { expect, it } from 'vitest';
import {
  AWKWARD_TEXT,
  REASON,
  applicationOf,
  chargedLesson,
  decideOn,
  withKey,
} from '../testing/market.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();
const operator = await server.user('admin', { displayName: 'Operator' });

async function found(q: string): Promise<string[]> {
  const { items } = await operator.call(operatorApi.findUsers, { query: { q } });
  return items.map(({ id }) => id);
}

it('finds a user by the start of their email or name, taking the text literally', async () => {
  const { id, email } = await server.user('rider', { displayName: AWKWARD_TEXT });
  expect(await found(email.slice(0, 20).toUpperCase())).toEqual([id]);
  expect(await found('=1+1, "zo')).toEqual([id]);
  expect(await found('%')).toEqual([]);
  const [user] = (await operator.call(operatorApi.findUsers)).items;
  expect(user).not.toHaveProperty('passwordHash');
});

it('pages through those found by email, then by name, each once', async () => {
  const named = [];
  for (let count = 0; count < 3; count++) {
    named.push((await server.user('rider', { displayName: 'Zz Same Name' })).id);
  }
  const body = { email: 'zz@example.com', password: 'long enough', displayName: 'Zz Both' };
  const { user } = await server.anonymous.call(accountsApi.signUp, { body });

  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await operator.call(operatorApi.findUsers, {
      query: { q: 'zz', limit: 1, cursor },
    });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(ids).toEqual([user.id, ...named.sort()]);
});

it('grants credits to a rider once for each key, and to nobody else', async () => {
  const params = { id: (await server.user('rider')).id };
  const grant = { params, body: { credits: 30, note: REASON }, ...withKey() };
  await operator.call(operatorApi.grant, grant);
  await operator.call(operatorApi.grant, grant);
  expect(await operator.call(operatorApi.user, { params })).toMatchObject({ available: 30 });
  await expect(
    operator.call(operatorApi.grant, { body: grant.body, params: await testProvider(server) }),
  ).rejects.toMatchObject({ code: 'not_a_rider' });
});

it('issues a reset code that works and stays out of the log, but none for an operator', async () => {
  const { id, email } = await server.user('rider');
  const issue = (userId: string) =>
    operator.call(operatorApi.issueResetCode, { params: { id: userId }, body: { note: REASON } });
  const { code } = await issue(id);
  const body = { email, code, newPassword: 'a new password' };
  expect((await server.anonymous.call(accountsApi.resetPassword, { body })).user.id).toBe(id);
  expect(JSON.stringify(await operator.call(operatorApi.actions))).not.toContain(code);
  await expect(issue(operator.id)).rejects.toMatchObject({ code: 'no_reset' });
});

it('logs each action that took effect, with who, whom and why', async () => {
  const rider = await server.user('rider', { credits: 40 });
  const provider = await testProvider(server);
  const itemId = await chargedLesson(server, rider, provider);
  const refundable = async () =>
    (await operator.call(operatorApi.ledger, { params: rider, query: {} })).items
      .filter((entry) => entry.refundable)
      .map(({ refId }) => refId);

  expect(await refundable()).toEqual([itemId]);
  await operator.call(operatorApi.refund, { body: { kind: 'lesson', itemId, note: 'Goodwill' } });
  expect(await refundable()).toEqual([]);
  await decideOn(operator, provider, 'suspend');
  await expect(decideOn(operator, provider, 'approve')).rejects.toMatchObject({ status: 409 });

  const { items } = await operator.call(operatorApi.actions, { query: { limit: 2 } });
  expect(items).toMatchObject([
    {
      action: 'suspend',
      operator: { id: operator.id },
      subject: { id: provider.id },
      note: REASON,
    },
    { action: 'refund', subject: { id: rider.id }, refId: itemId, credits: 40, note: 'Goodwill' },
  ]);
});

it('tells two charges of one price apart by their provider and time', async () => {
  const rider = await server.user('rider', { credits: 80 });
  const charges = [];
  for (const displayName of ['First Coach', 'Second Coach']) {
    const provider = await testProvider(server, { displayName });
    const refId = await chargedLesson(server, rider, provider);
    const at = later(server.clock.now(), HOUR).toISOString();
    charges.unshift({ refId, item: { other: { id: provider.id, displayName }, at } });
    await server.advance(HOUR);
  }
  const { items } = await operator.call(operatorApi.ledger, { params: rider, query: {} });
  expect(items.filter(({ refundable }) => refundable)).toMatchObject(charges);
});

it('shows an earlier rejection beside a new application', async () => {
  const applicant = await server.user('provider');
  const body = await applicationOf(applicant);
  await applicant.call(providersApi.apply, { body });
  await decideOn(operator, applicant, 'reject');
  await applicant.call(providersApi.apply, { body });

  const expected = {
    status: 'pending',
    decisions: [{ decision: 'reject', note: REASON, operatorName: 'Operator' }],
  };
  expect((await operator.call(operatorApi.providers)).items).toMatchObject([expected]);
  expect(await operator.call(operatorApi.provider, { params: applicant })).toMatchObject(expected);
});
