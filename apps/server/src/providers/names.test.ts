import { accountsApi } from '@railside/domain/accounts';
import { providersApi } from '@railside/domain/providers';
import { sql } from 'drizzle-orm';
import { describe, expect, inject, it } from 'vitest';
import { foldOldNames, nameMatches } from '../accounts/names.ts';
import { newDatabase } from '../testing/cluster.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';

const MARIA = 'María José Núñez';
const SEAN = 'Seán O’Brien-Løkke';
const SIGNS = '100% Ranch_Work \\o/';
const OLGA = 'Ольга Weiß';

// The second knows no letter beyond ASCII, and can neither normalise nor change the case of one.
describe.for(['UTF8', 'SQL_ASCII'])('in a database of %s', async (encoding) => {
  const settings = `encoding '${encoding}' locale 'C' locale_provider libc`;
  const DATABASE_URL = await newDatabase(inject('postgresUrl'), { empty: true, settings });
  const server = await startTestServer({ environment: { DATABASE_URL } });
  const rider = await server.user('rider', { displayName: 'María the rider' });
  for (const displayName of [MARIA, SEAN, SIGNS, OLGA]) await testProvider(server, { displayName });
  await testProvider(server, { displayName: MARIA, status: 'suspended' });

  async function found(name: string, more = {}): Promise<string[]> {
    const { items } = await rider.call(providersApi.search, { query: { name, ...more } });
    return items.map(({ displayName }) => displayName).sort();
  }

  it.each([
    ['maria', [MARIA]],
    ['  NUÑEZ,  MARÍA ', [MARIA]],
    ['nun\u0303ez', [MARIA]],
    ['ose une', [MARIA]],
    ['j', [MARIA]],
    ["o'brien", [SEAN]],
    ['lokke obrien', [SEAN]],
    ['ОЛЬ weiss', [OLGA]],
    ['%', [SIGNS]],
    ['_', [SIGNS]],
    ['\\', [SIGNS]],
    ['m%a', []],
    ['mar_a', []],
    ['maria obrien', []],
    [' ', [SIGNS, MARIA, SEAN, OLGA]],
  ])('"%s" finds %j', async (typed, names) => {
    expect(await found(typed)).toEqual(names);
  });

  it('follows a change of name, and works with the other filters', async () => {
    const judge = await testProvider(server, { displayName: 'Old name', kind: 'judge' });
    await judge.call(accountsApi.changeProfile, { body: { displayName: 'Mariángel' } });
    expect(await found('old')).toEqual([]);
    expect(await found('maria', { kind: 'judge' })).toEqual(['Mariángel']);
  });

  it('reads an index, and not every name, among many providers', async () => {
    const { db } = server.ctx;
    await db.execute(sql`
      insert into users (email, password_hash, display_name, role, created_at)
      select n || '@example.com', '', 'Ana ' || left(md5(n::text), 8), 'provider', now()
      from generate_series(1, 2500) n`);
    await foldOldNames(server.ctx);
    await db.execute(sql`select gin_clean_pending_list('providers_by_name'); analyze users`);
    const plan = await db.execute(
      sql`explain select from users where role = 'provider' and ${nameMatches('núñez')}`,
    );
    expect(JSON.stringify(plan.rows)).toContain('providers_by_name');
  });
});
