import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { migrateDatabase } from '../platform/db/database.ts';
import { startPostgres } from '../platform/db/postgres.ts';

export interface Cluster extends AsyncDisposable {
  url: string;
  folder: string;
}

const inDatabase = (clusterUrl: string, name: string): string =>
  clusterUrl.replace(/postgres$/, name);

/** A new folder that goes when `cleanup` does. */
export async function temporaryFolder(cleanup: AsyncDisposableStack): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'railside-test-'));
  cleanup.defer(() => rm(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** PostgreSQL outlives whoever starts it. This waits on a pipe, and clears up if that one is killed. */
function watchOver(folder: string): ChildProcess {
  const script =
    'read _; kill -QUIT "$(head -n 1 "$1/postgres/postmaster.pid")"; sleep 1; rm -rf "$1"';
  return spawn('sh', ['-c', script, 'sh', folder], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
}

/** A throwaway PostgreSQL whose template, and so each new database, is migrated. */
export async function startCluster({ durable = false } = {}): Promise<Cluster> {
  await using starting = new AsyncDisposableStack();
  const parent = await temporaryFolder(starting);
  starting.use(watchOver(parent));
  const folder = join(parent, 'postgres');
  const settings = ['max_connections=300', ...(durable ? [] : ['fsync=off'])];
  const { url } = starting.adopt(await startPostgres(folder, settings), (own) => own.stop());
  await migrateDatabase(inDatabase(url, 'template1'));
  const running = starting.move();
  return { url, folder, [Symbol.asyncDispose]: () => running.disposeAsync() };
}

/** The address of a new database: a copy of a migrated `template`, unless it is to be `empty`. */
export async function newDatabase(
  clusterUrl: string,
  { empty = false, template = 'template1', settings = '' } = {},
): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(
    `create database ${name} template ${empty ? 'template0' : template} ${settings}`,
  );
  await admin.end();
  return inDatabase(clusterUrl, name);
}
