import { randomUUID } from 'node:crypto';
import { accountsApi } from '@railside/domain/accounts';
import { importsApi } from '@railside/domain/imports';
import { careDue, shiftDate, type RecordKind } from '@railside/domain/records';
import { asc, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { importedIds } from '../imports/identity.ts';
import { clientFor } from '../testing/client.ts';
import { FIXTURE_PASSWORD, startFromFormat } from '../testing/earlier-format.ts';
import { recordsOf } from './read.ts';
import { journals, records } from './tables.ts';

const email = 'rider@example.com';
const day = (offset: number) => shiftDate(new Date().toISOString().slice(0, 10), offset, 'day');

/** SQL that stores a record of the demo's rider as format 5 did. */
function stored(kind: RecordKind, fields: Record<string, unknown>, id: string = randomUUID()) {
  return `with journal as (
      update journals set position = position + 1
      where owner_id = (select id from users where email = '${email}') returning *),
    given as (select '${JSON.stringify(fields)}'::jsonb as fields)
    insert into records (id, owner_id, kind, parent_id, version, position, fields, stamps, deleted)
    select '${id}', owner_id, '${kind}', (fields ->> 'horseId')::uuid, 1, position, fields, '{}', false
    from journal, given;`;
}

const [booked, ended, shod, scored] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
const repeat = { count: 6, unit: 'week' };
const visit = (horseId: string, offset: number, fields: object) =>
  stored('care', { horseId, careDate: day(offset), createdAt: `${day(0)}T00:00:00Z`, ...fields });
const score = (rideDate: string, value: number, discipline = 'dressage') => ({
  horseId: scored,
  rideDate,
  result: { discipline, value },
});
const imported = () => importedIds('', new Set())(randomUUID());

const server = await startFromFormat(
  5,
  [
    ...Object.entries({ vet: -20, dental: -10, farrier: 2 }).map(([type, offset]) =>
      visit(booked, offset, { type, createdAt: `${day(-30)}T12:00:00.000Z` }),
    ),
    visit(ended, -300, { type: 'farrier', repeat }),
    visit(ended, -258, { type: 'farrier', repeat: null, createdAt: `${day(-270)}T12:00:00.000Z` }),
    visit(ended, -300, { type: 'vaccination', title: 'Flu', repeat }),
    visit(ended, -258, { type: 'vaccination', title: 'flu ' }),
    visit(shod, -30, { type: 'farrier', title: 'Full set', repeat }),
    visit(shod, -10, { type: 'farrier', title: 'Lost shoe' }),
    visit(shod, -60, { type: 'farrier' }),
    stored('horse', { name: 'Scored' }, scored),
    stored('ride', score('2026-09-13', 0.685), imported()),
    stored('ride', score('2026-09-14', 2 / 3), imported()),
    stored('ride', score('2026-09-15', 71.2), imported()),
    stored('ride', score('2026-09-16', 0.5, 'reining'), imported()),
    stored('ride', score('2026-09-17', 0.5)),
  ].join(''),
);
const { accessToken, user } = await server.anonymous.call(accountsApi.signIn, {
  body: { email, password: FIXTURE_PASSWORD },
});

async function ofHorse<Kind extends 'care' | 'ride'>(kind: Kind, horseId: string) {
  const all = await recordsOf(server.ctx, user.id, kind);
  return all.filter((record) => record.horseId === horseId);
}

test("format 5's past appointments stay history, and those to come stay due", async () => {
  expect(careDue(await ofHorse('care', booked), day(5))).toMatchObject([
    { entry: { type: 'farrier' }, daysLeft: -3 },
  ]);

  // The two that changed now stand after the last that a phone had pulled.
  const { db } = server.ctx;
  const care = await db
    .select()
    .from(records)
    .where(eq(records.parentId, booked))
    .orderBy(asc(records.position));
  expect(care.map(({ version }) => version)).toEqual([1, 2, 2]);
  const [journal] = await db.select().from(journals).where(eq(journals.ownerId, user.id));
  expect(journal?.position).toBeGreaterThanOrEqual(care.at(-1)!.position);
});

test('a schedule that the rider ended stays ended, and one that a lost shoe ended is due again', async () => {
  expect(careDue(await ofHorse('care', ended), day(0))).toEqual([]);
  expect(careDue(await ofHorse('care', shod), day(0))).toMatchObject([{ daysLeft: 12 }]);
});

test('a percentage that was imported as a fraction is corrected, and its row is not added again', async () => {
  const rides = await ofHorse('ride', scored);
  rides.sort((a, b) => a.rideDate.localeCompare(b.rideDate));
  expect(rides.map(({ result }) => result?.value)).toEqual([
    68.5, 66.6666666666667, 71.2, 0.5, 0.5,
  ]);

  const file = 'Date,Horse,Discipline,Result\n2026-09-13,Scored,Dressage,68.5%';
  const rider = clientFor(server.url, accessToken);
  expect(await rider.call(importsApi.importRides, { query: {}, file })).toMatchObject({
    newRides: 0,
    duplicates: 1,
  });
});
