import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { careDue, recordsApi, shiftDate, type CareFields } from '@railside/domain/records';
import { asc, eq } from 'drizzle-orm';
import pg from 'pg';
import { expect, inject, test } from 'vitest';
import { runClient } from '../backup/programs.ts';
import { newDatabase } from '../testing/cluster.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';
import { recordsOf } from './read.ts';
import { journals, records } from './tables.ts';

test('Done from two phones at once logs one visit, and the second phone is told', async () => {
  const server = await startTestServer();
  const rider = await server.user('rider');
  const visit: CareFields = {
    horseId: await createRecord(rider, 'horse', { name: 'Juniper' }),
    type: 'worming',
    careDate: '2027-01-06',
    status: 'done',
    repeat: { count: 1, unit: 'week' },
  };
  await Promise.all([createRecord(rider, 'care', visit), createRecord(rider, 'care', visit)]);
  const { items } = await rider.call(recordsApi.pull, { query: {} });
  expect(items.filter(({ kind }) => kind === 'care').map(({ deleted }) => deleted)).toEqual([
    false,
    true,
  ]);

  await createRecord(rider, 'care', { ...visit, note: 'Spat half of it out' });
  expect(await recordsOf(server.ctx, rider.id, 'care')).toHaveLength(2);
});

test("format 5's past appointments stay history, and those to come stay due", async () => {
  const DATABASE_URL = await newDatabase(inject('postgresUrl'), { empty: true });
  const fixture = join(import.meta.dirname, '../../fixtures/format-5.dump');
  await runClient('pg_restore', DATABASE_URL, ['--no-owner', fixture], text);
  const day = (offset: number) => shiftDate(new Date().toISOString().slice(0, 10), offset, 'day');
  const horseId = randomUUID();
  const createdAt = `${day(-30)}T12:00:00.000Z`;
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  let [ownerId, cursor] = ['', 0];
  for (const [type, careDate] of [
    ['vet', day(-20)],
    ['dental', day(-10)],
    ['farrier', day(2)],
  ]) {
    const { rows } = await client.query<{ owner_id: string; position: string }>(
      `with journal as (
         update journals set position = position + 1
         where owner_id = (select owner_id from journals order by owner_id limit 1) returning *)
       insert into records (id, owner_id, kind, parent_id, version, position, fields, stamps, deleted)
       select gen_random_uuid(), owner_id, 'care', $1, 1, position, $2, '{}', false from journal
       returning owner_id, position`,
      [horseId, { horseId, type, careDate, createdAt }],
    );
    [ownerId, cursor] = [rows[0]!.owner_id, Number(rows[0]!.position)];
  }
  await client.end();

  const { ctx } = await startTestServer({ environment: { DATABASE_URL } });
  const care = await ctx.db
    .select()
    .from(records)
    .where(eq(records.parentId, horseId))
    .orderBy(asc(records.position));
  const entries = care.map(({ fields }) => fields as CareFields);
  expect(careDue(entries, day(5))).toMatchObject([{ entry: { type: 'farrier' }, daysLeft: -3 }]);

  // A phone that had pulled everything gets the two that changed.
  expect(care.filter(({ position }) => position > cursor).map(({ version }) => version)).toEqual([
    2, 2,
  ]);
  const [journal] = await ctx.db.select().from(journals).where(eq(journals.ownerId, ownerId));
  expect(journal?.position).toBeGreaterThanOrEqual(care.at(-1)!.position);
});
