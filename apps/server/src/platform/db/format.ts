import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';
import { MIGRATIONS } from '../paths.ts';
import { StartupError } from '../startup-error.ts';

/** The format that this release writes. A format's number is how many migrations lead to it. */
export function currentFormat(): number {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS }).length;
}

/** 0 for a database that Railside has never opened. */
export async function storedFormat(client: pg.Client): Promise<number> {
  const journal = 'drizzle.__drizzle_migrations';
  const found = await client.query('select 1 where to_regclass($1) is not null', [journal]);
  return found.rowCount ? ((await client.query(`select 1 from ${journal}`)).rowCount ?? 0) : 0;
}

export function assertReadable(thing: 'database' | 'backup', format: number): void {
  const newest = currentFormat();
  if (format <= newest) return;
  throw new StartupError(
    `This ${thing} has format ${format}, from a newer Railside; this one reads up to format ` +
      `${newest}. Nothing was changed. Install the newer release to open it.`,
  );
}
