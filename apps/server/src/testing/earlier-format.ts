import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { inject } from 'vitest';
import { runClient } from '../backup/programs.ts';
import { connectOnce } from '../platform/db/database.ts';
import { newDatabase } from './cluster.ts';
import { startTestServer, type TestServer } from './server.ts';

export const FIXTURES = join(import.meta.dirname, '../../fixtures');

/** The password of every account in the fixtures, which hold the demo's data. */
export const FIXTURE_PASSWORD = 'fixture-password';

/** Starts a server on a database of an earlier format, after `setUp` (SQL) has run in that format. */
export async function startFromFormat(format: number, setUp = ''): Promise<TestServer> {
  const DATABASE_URL = await newDatabase(inject('postgresUrl'), { empty: true });
  const dump = join(FIXTURES, `format-${format}.dump`);
  await runClient('pg_restore', DATABASE_URL, ['--no-owner', dump], text);
  const client = await connectOnce(DATABASE_URL);
  await client.query(setUp).finally(() => client.end());
  return startTestServer({ environment: { DATABASE_URL } });
}
