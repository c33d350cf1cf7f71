import { readdirSync } from 'node:fs';
import { accountsApi } from '@railside/domain/accounts';
import { critiquesApi } from '@railside/domain/critiques';
import { lessonsApi } from '@railside/domain/lessons';
import { recordsApi } from '@railside/domain/records';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DEMO_EMAILS } from '../../demo/people.ts';
import { clientFor } from '../../testing/client.ts';
import { FIXTURE_PASSWORD, FIXTURES, startFromFormat } from '../../testing/earlier-format.ts';
import { startTestServer, type TestServer } from '../../testing/server.ts';
import { auditBooks } from '../../wallet/audit.ts';
import { currentFormat } from './format.ts';

const fixtures = readdirSync(FIXTURES);
const fresh = await startTestServer();

async function structureOf({ ctx }: TestServer): Promise<unknown[]> {
  const { rows } = await ctx.db.execute<{ line: string }>(sql`
    select concat_ws(' ', table_name, column_name, data_type, is_nullable) as line
      from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select tgname from pg_trigger where not tgisinternal
    order by line`);
  return rows.map(({ line }) => line);
}

test('this format has a fixture: scripts/make-format-fixture.ts makes it', () => {
  expect(fixtures).toContain(`format-${currentFormat()}.dump`);
});

test.each(fixtures)('%s opens, with its people, records and credits', async (fixture) => {
  const server = await startFromFormat(Number(/\d+/.exec(fixture)));
  expect(await structureOf(server), 'A migration was changed, where one should be added').toEqual(
    await structureOf(fresh),
  );

  const body = { email: DEMO_EMAILS.rider, password: FIXTURE_PASSWORD };
  const { accessToken } = await server.anonymous.call(accountsApi.signIn, { body });
  const rider = clientFor(server.url, accessToken);
  for (const list of [recordsApi.pull, critiquesApi.list, lessonsApi.list]) {
    expect((await rider.call(list, { query: {} })).items).not.toEqual([]);
  }
  const { entries, faults } = await auditBooks(server.ctx.db);
  expect(entries).toBeGreaterThan(0);
  expect(faults).toEqual([]);
});

test('a database from a newer release is refused', async () => {
  await fresh.ctx.db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', ${Date.now()})`,
  );
  await expect(fresh.another()).rejects.toThrow(
    `This database has format ${currentFormat() + 1}, from a newer Railside`,
  );
});
