import { randomUUID } from 'node:crypto';
import { CRITIQUE_ANSWER_WINDOW } from '@railside/domain/critiques';
import { recordsApi, type Change } from '@railside/domain/records';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { transact } from '../platform/db/database.ts';
import { testCritique } from '../testing/critiques.ts';
import { playableRide } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { eraseRecords } from './erasure.ts';
import { horseCard, writeRecords, type RecordWrite } from './index.ts';

const server = await startTestServer();
const { ctx } = server;
const rideDate = '2027-01-05';

const push = (user: TestUser, ...changes: Partial<Change>[]) =>
  user.call(recordsApi.push, {
    body: {
      changes: changes.map((change) => ({
        id: randomUUID(),
        kind: 'ride' as const,
        recordId: randomUUID(),
        ...change,
      })),
    },
  });
const pull = (user: TestUser, cursor?: string | null, limit?: number) =>
  user.call(recordsApi.pull, { query: { cursor: cursor ?? undefined, limit } });
const getRide = (user: TestUser, id: string) => user.call(recordsApi.ride, { params: { id } });
const newRide = (): RecordWrite => ({ kind: 'ride', recordId: randomUUID(), fields: { rideDate } });

test('a ride needs only its date, and a repeated change does nothing', async () => {
  const rider = await server.user('rider');
  const change = { id: randomUUID(), recordId: randomUUID(), fields: { rideDate } };
  await Promise.all([push(rider, change), push(rider, change)]);
  expect(await getRide(rider, change.recordId)).toMatchObject({
    rideDate,
    ownerId: rider.id,
    horseId: null,
    version: 1,
    playable: false,
  });
});

test('a rejected change blocks nothing behind it; alone, it is a 4xx', async () => {
  const rider = await server.user('rider');
  const bad = { fields: { rideDate, videoKey: 'mine', horseId: 'not an id' } };
  const { results } = await push(rider, bad, { fields: { rideDate } });
  expect(results.map((result) => result.error?.code)).toEqual(['invalid_record', undefined]);
  await expect(push(rider, bad)).rejects.toMatchObject({ status: 422 });
  expect((await pull(rider)).items).toHaveLength(1);
});

test('pulls page through the journal, then bring only what changed', async () => {
  const rider = await server.user('rider');
  const rides = [newRide(), newRide(), newRide()];
  await writeRecords(ctx, rider.id, rides);
  const first = await pull(rider, null, 2);
  const second = await pull(rider, first.nextCursor, 2);
  expect([first.more, second.more, second.items.length]).toEqual([true, false, 1]);
  expect(await pull(rider, second.nextCursor)).toEqual({
    items: [],
    nextCursor: null,
    more: false,
    mark: second.mark,
  });

  const recordId = rides[0]?.recordId;
  await push(rider, { recordId, baseVersion: 1, deleted: true });
  expect((await pull(rider, second.nextCursor)).items).toEqual([
    {
      kind: 'ride',
      recordId,
      version: 2,
      fields: {},
      deleted: true,
      stamps: {},
      history: [expect.any(String)],
    },
  ]);
  expect((await pull(rider, '9'.repeat(15))).items).toHaveLength(3);
});

test('a cursor cannot skip a slow transaction', async () => {
  const rider = await server.user('rider');
  await writeRecords(ctx, rider.id, [newRide()]);
  const [written, mayCommit] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
  const slow = transact(ctx, async (tx) => {
    await writeRecords(tx, rider.id, [newRide()]);
    written.resolve();
    await mayCommit.promise;
  });
  await written.promise;

  let overtook = false;
  const fast = push(rider, { fields: { rideDate } }).then(() => (overtook = true));
  const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => overtook || (await ctx.db.execute(waiting)).rowCount, 20_000);
  const during = await pull(rider);
  mayCommit.resolve();
  await Promise.all([slow, fast]);

  const after = await pull(rider, during.nextCursor);
  expect(during.items.length + after.items.length).toBe(3);
});

test('deleting a horse takes its care and keeps its rides, even one logged later', async () => {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  await createRecord(rider, 'care', { horseId, type: 'farrier', careDate: rideDate });
  await createRecord(rider, 'ride', { horseId, rideDate });
  await push(rider, { kind: 'horse', recordId: horseId, baseVersion: 1, deleted: true });
  await createRecord(rider, 'ride', { horseId, rideDate });
  const left = (await pull(rider)).items.filter((record) => !record.deleted);
  expect(left.map((record) => record.kind)).toEqual(['ride', 'ride']);
});

test('a ride under an open critique cannot be deleted until that is over', async () => {
  const [rider, provider] = [
    await server.user('rider', { credits: 20 }),
    await testProvider(server),
  ];
  const { id: rideId } = await playableRide(server, rider);
  await testCritique({ rider, provider, rideId });
  const remove = async () =>
    push(rider, {
      recordId: rideId,
      baseVersion: (await getRide(rider, rideId)).version,
      deleted: true,
    });
  await expect(remove()).rejects.toMatchObject({ status: 409, code: 'ride_in_use' });

  await server.advance(CRITIQUE_ANSWER_WINDOW);
  expect((await remove()).records).toMatchObject([{ deleted: true }]);
});

test('a stranger can read, change, delete and attach to nothing', async () => {
  const [rider, stranger] = [await server.user('rider'), await server.user('rider')];
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  const recordId = await createRecord(rider, 'ride', { horseId, rideDate });
  const before = await pull(rider);

  const attempts: Partial<Change>[] = [
    { recordId, fields: { rideDate } },
    { recordId, baseVersion: 1, fields: { note: 'mine' } },
    { recordId, baseVersion: 1, deleted: true },
    { fields: { rideDate, horseId: horseId.toUpperCase() } },
    { kind: 'checklist', fields: { horseId, text: 'On their card', shared: true } },
    { kind: 'bookmark', fields: { rideId: recordId, atSec: 1 } },
  ];
  const answer = await push(stranger, ...attempts, { fields: { rideDate } });
  expect(answer.results.filter(({ error }) => error?.code === 'not_found')).toHaveLength(6);
  expect(answer.records).toHaveLength(1);
  expect((await pull(stranger)).items).toHaveLength(1);
  for (const user of [stranger, await server.user('provider')]) {
    await expect(getRide(user, recordId)).rejects.toMatchObject({ status: 404 });
  }
  expect((await server.anonymous.send(recordsApi.pull, { query: {} })).status).toBe(401);
  expect(await pull(rider)).toEqual(before);
});

test("a provider's card holds their own homework and shared items, and no notes", async () => {
  const rider = await server.user('rider');
  const [mine, theirs] = [randomUUID(), randomUUID()];
  const card = { name: 'Juniper', cautions: 'Kicks' };
  const horseId = await createRecord(rider, 'horse', { ...card, notes: 'For sale?' });
  await createRecord(rider, 'checklist', { horseId, text: 'private' });
  await createRecord(rider, 'checklist', { horseId, text: 'shared', shared: true });
  await writeRecords(ctx, rider.id, [
    { kind: 'checklist', recordId: mine, fields: { horseId, text: 'mine', providerId: mine } },
    { kind: 'checklist', recordId: theirs, fields: { horseId, text: 'no', providerId: theirs } },
  ]);
  const { items, ...seen } = (await horseCard(ctx, horseId, mine)) ?? { items: [] };
  expect(seen).toEqual({ id: horseId, ...card });
  expect(items.map(({ text, homework }) => [text, homework]).sort()).toEqual([
    ['mine', true],
    ['shared', false],
  ]);
});

test("the server's writes merge, skip what exists if asked, and revive nothing", async () => {
  const rider = await server.user('rider');
  const kept = await createRecord(rider, 'ride', { rideDate, note: 'Mine' });
  const gone = await createRecord(rider, 'ride', { rideDate });
  await push(rider, { recordId: gone, baseVersion: 1, deleted: true });
  const writes = [kept, gone].map((recordId): RecordWrite => {
    return { kind: 'ride', recordId, fields: { playable: true } };
  });
  const many = Array.from({ length: 2100 }, newRide);
  expect(await writeRecords(ctx, rider.id, [...writes, ...many], { skipExisting: true })).toBe(
    2100,
  );
  expect(await writeRecords(ctx, rider.id, writes)).toBe(1);
  expect(await getRide(rider, kept)).toMatchObject({ note: 'Mine', playable: true, version: 2 });

  await eraseRecords(ctx, { id: rider.id, role: 'rider' });
  expect((await pull(rider)).items).toEqual([]);
});
