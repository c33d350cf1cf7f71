import { randomUUID } from 'node:crypto';
import { accountsApi } from '@railside/domain/accounts';
import { DAY, HOUR } from '@railside/domain/core';
import { critiquesApi } from '@railside/domain/critiques';
import { notificationsApi } from '@railside/domain/notifications';
import { operatorApi } from '@railside/domain/operator';
import { recordsApi } from '@railside/domain/records';
import { safetyApi } from '@railside/domain/safety';
import { walletApi } from '@railside/domain/wallet';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { critiqueRequests } from '../critiques/tables.ts';
import { DEMO_EMAILS } from '../demo/people.ts';
import { lessons } from '../lessons/tables.ts';
import { writeRecords } from '../records/index.ts';
import { readyDelivery, testCritique } from '../testing/critiques.ts';
import { testLesson } from '../testing/lessons.ts';
import { chargedLesson, withKey } from '../testing/market.ts';
import { playableRide } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { balancesOf } from '../wallet/ledger.ts';
import { setPassword } from './passwords.ts';
import { openSession } from './sessions.ts';
import { userById } from './users.ts';

const server = await startTestServer();
const { ctx } = server;
const password = 'correct horse';

/** Setting a password ends every session, so the request goes through a new one. */
async function askToDelete(user: TestUser, attempt = password): Promise<Response> {
  await setPassword(ctx, user.id, password);
  const { accessToken } = await openSession(ctx, await userById(ctx, user.id));
  const headers = { authorization: `Bearer ${accessToken}` };
  return server.anonymous.send(accountsApi.deleteAccount, { body: { password: attempt }, headers });
}

/** Every table with this text anywhere in it, so that a table added later is checked too. */
async function tablesHolding(text: string): Promise<string[]> {
  const { rows } = await ctx.db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const holding: string[] = [];
  for (const { name } of rows) {
    const found = await ctx.db.execute(
      sql`select 1 from ${sql.identifier(name)} t where strpos(t::text, ${text}) > 0`,
    );
    if (found.rowCount) holding.push(name);
  }
  return holding;
}

test("a rider's open work is settled, and nothing personal is left in any table", async () => {
  const rider = await server.user('rider', { credits: 200, displayName: 'PRIVATE name' });
  const provider = await testProvider(server);
  const horseId = await createRecord(rider, 'horse', { name: 'PRIVATE horse' });
  const ride = await playableRide(server, rider, { horseId, title: 'PRIVATE ride' });
  const { id } = await rider.call(critiquesApi.request, {
    body: { providerId: provider.id, rideId: ride.id, questions: 'PRIVATE question' },
    headers: { 'idempotency-key': 'one' },
  });
  await provider.call(critiquesApi.accept, { params: { id }, ...withKey() });
  await rider.call(accountsApi.changeProfile, { body: { displayName: 'PRIVATE new name' } });
  await testLesson(server, rider, provider, { horseId, startsInMin: 60, goal: 'PRIVATE goal' });
  await testLesson(server, rider, provider, { startsInMin: 48 * 60 });

  expect((await askToDelete(rider)).status).toBe(204);
  await server.advance(DAY);

  expect(await tablesHolding('PRIVATE')).toEqual([]);
  expect(await tablesHolding(rider.email)).toEqual([]);
  expect(await tablesHolding(String(ride.videoKey))).toEqual([]);
  // Only the lesson less than a day away is charged.
  expect(await balancesOf(ctx, rider.id)).toMatchObject({ available: 160, held: 0 });
  expect(await provider.call(walletApi.earnings)).toMatchObject({ pending: 32 });
  expect(
    await ctx.db.select().from(critiqueRequests).where(eq(critiqueRequests.riderId, rider.id)),
  ).toMatchObject([{ status: 'expired' }]);
});

test("a provider's name leaves their riders' data, and what they delivered stays", async () => {
  const rider = await server.user('rider', { credits: 200 });
  const provider = await testProvider(server, { displayName: 'COACH name' });
  const operator = await server.user('admin');
  const rideId = (await playableRide(server, rider)).id;
  const id = await testCritique({ rider, provider, rideId }, 'in_review');
  const body = { ...(await readyDelivery(provider, id)), homework: ['Eyes up'] };
  await provider.call(critiquesApi.deliver, { params: { id }, body });
  await rider.call(critiquesApi.request, {
    body: { providerId: provider.id, rideId, questions: '' },
    ...withKey(),
  });
  const report = await rider.call(safetyApi.report, {
    body: { kind: 'profile', targetId: provider.id, reason: 'COACH is not who they say.' },
  });
  await operator.call(operatorApi.decideReport, {
    params: { id: report.id },
    body: { outcome: 'dismissed', note: 'We checked COACH.' },
  });
  await operator.call(operatorApi.refund, {
    body: { kind: 'critique', itemId: id, note: 'COACH agreed.' },
  });
  await provider.call(accountsApi.changeProfile, { body: { displayName: 'COACH new name' } });
  const { nextCursor: cursor } = await rider.call(recordsApi.pull, { query: {} });

  expect((await askToDelete(provider)).status).toBe(204);

  expect(await tablesHolding('COACH')).toEqual([]);
  expect(await tablesHolding(provider.email)).toEqual([]);
  const { items } = await rider.call(recordsApi.pull, { query: { cursor: cursor ?? undefined } });
  expect(items.find(({ kind }) => kind === 'checklist')?.fields).toMatchObject({
    text: 'Eyes up',
    coachName: 'Deleted account',
  });
  expect(await rider.call(critiquesApi.get, { params: { id } })).toMatchObject({
    summary: body.summary,
  });
  await server.advance(HOUR);
  expect((await rider.call(notificationsApi.list, { query: {} })).items).toMatchObject([
    { title: 'Your critique was cancelled' },
    { title: 'Your ride is in' },
  ]);
});

test("the operator's answer to a report goes with its reporter", async () => {
  const rider = await server.user('rider', { credits: 40 });
  const operator = await server.user('admin');
  const targetId = await chargedLesson(server, rider, await testProvider(server));
  const { id } = await rider.call(safetyApi.report, {
    body: { kind: 'lesson', targetId, reason: 'REPORTER was ill that day.' },
  });
  await operator.call(operatorApi.decideReport, {
    params: { id },
    body: { outcome: 'dismissed', note: 'Sorry, REPORTER.' },
  });
  await askToDelete(rider);
  expect(await tablesHolding('REPORTER')).toEqual([]);
});

test('what a request under way saves after the deletion is erased an hour later', async () => {
  const rider = await server.user('rider');
  await askToDelete(rider);
  const { deletedAt } = await userById(ctx, rider.id);
  const late = { kind: 'horse', recordId: randomUUID(), fields: { name: 'LATE' } } as const;
  await writeRecords(ctx, rider.id, [late]);
  await server.advance(HOUR);
  expect(await tablesHolding('LATE')).toEqual([]);
  expect(await userById(ctx, rider.id)).toMatchObject({ deletedAt });
});

test("the demo's own rider cannot be deleted", async () => {
  const body = { email: DEMO_EMAILS.rider, password, displayName: 'Demo Rider' };
  const { accessToken } = await server.anonymous.call(accountsApi.signUp, { body });
  const headers = { authorization: `Bearer ${accessToken}` };
  await expect(
    server.anonymous.call(accountsApi.deleteAccount, { body: { password }, headers }),
  ).rejects.toMatchObject({ code: 'demo_account' });
});

test("a provider's lessons are cancelled, and their riders get the credits back", async () => {
  const rider = await server.user('rider', { credits: 40 });
  const provider = await testProvider(server);
  const { id } = await testLesson(server, rider, provider, { startsInMin: 60 });
  expect((await askToDelete(provider)).status).toBe(204);
  expect(await ctx.db.select().from(lessons).where(eq(lessons.id, id))).toMatchObject([
    { status: 'cancelled' },
  ]);
  expect(await rider.call(walletApi.wallet)).toMatchObject({ available: 40, held: 0 });
});

test('the old sign-in is gone, and the email can be used again', async () => {
  const body = { email: 'leaver@example.com', password, displayName: 'Leaver' };
  const { accessToken, refreshToken, user } = await server.anonymous.call(accountsApi.signUp, {
    body,
  });
  const headers = { authorization: `Bearer ${accessToken}` };
  await server.anonymous.call(accountsApi.deleteAccount, { body: { password }, headers });

  const afterwards = await Promise.all([
    server.anonymous.send(accountsApi.me, { headers }),
    server.anonymous.send(accountsApi.refresh, { body: { refreshToken } }),
    server.anonymous.send(accountsApi.signIn, { body }),
  ]);
  expect(afterwards.map(({ status }) => status)).toEqual([401, 401, 401]);
  expect((await server.anonymous.call(accountsApi.signUp, { body })).user.id).not.toBe(user.id);
});

test.each([
  ['a wrong password', 'rider', 'wrong'],
  ['an operator', 'admin', password],
] as const)('%s deletes nothing', async (_, role, attempt) => {
  const user = await server.user(role);
  expect((await askToDelete(user, attempt)).status).toBe(403);
  expect(await userById(ctx, user.id)).toMatchObject({ email: user.email, deletedAt: null });
});
