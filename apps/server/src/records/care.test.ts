import { randomUUID } from 'node:crypto';
import { careDue, recordsApi, shiftDate, type CareFields } from '@railside/domain/records';
import { asc, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startFromFormat } from '../testing/earlier-format.ts';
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
  const day = (offset: number) => shiftDate(new Date().toISOString().slice(0, 10), offset, 'day');
  const horseId = randomUUID();
  const createdAt = `${day(-30)}T12:00:00.000Z`;
  const inserts = Object.entries({ vet: -20, dental: -10, farrier: 2 }).map(([type, offset]) => {
    const fields = JSON.stringify({ horseId, type, careDate: day(offset), createdAt });
    return `with journal as (
        update journals set position = position + 1
        where owner_id = (select owner_id from journals order by owner_id limit 1) returning *)
      insert into records (id, owner_id, kind, parent_id, version, position, fields, stamps, deleted)
      select gen_random_uuid(), owner_id, 'care', '${horseId}', 1, position, '${fields}', '{}', false
      from journal;`;
  });

  const { ctx } = await startFromFormat(5, inserts.join(''));
  const care = await ctx.db
    .select()
    .from(records)
    .where(eq(records.parentId, horseId))
    .orderBy(asc(records.position));
  const entries = care.map(({ fields }) => fields as CareFields);
  expect(careDue(entries, day(5))).toMatchObject([{ entry: { type: 'farrier' }, daysLeft: -3 }]);

  // The two that changed now stand after the last that a phone had pulled.
  expect(care.map(({ version }) => version)).toEqual([1, 2, 2]);
  const last = care.at(-1)!;
  const [journal] = await ctx.db.select().from(journals).where(eq(journals.ownerId, last.ownerId));
  expect(journal?.position).toBeGreaterThanOrEqual(last.position);
});
