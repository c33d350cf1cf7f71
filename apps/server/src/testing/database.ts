import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../platform/database.ts';
import { startPostgres } from '../platform/postgres.ts';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string;
  }
}

/** Vitest's global set-up: one PostgreSQL whose template, and so each new database, is migrated. */
export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  const folder = await mkdtemp(join(tmpdir(), 'railside-test-'));
  await chmod(folder, 0o711);
  const postgres = await startPostgres(join(folder, 'postgres'), [
    'fsync=off',
    'max_connections=300',
  ]);
  const stop = async (): Promise<void> => {
    await postgres.stop();
    await rm(folder, { recursive: true });
  };
  try {
    await migrateDatabase(postgres.url.replace(/postgres$/, 'template1'));
  } catch (error) {
    await stop();
    throw error;
  }
  project.provide('postgresUrl', postgres.url);
  return stop;
}
