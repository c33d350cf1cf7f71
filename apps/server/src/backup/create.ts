import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import pMap from 'p-map';
import { media } from '../media/tables.ts';
import { BlobMissing, type BlobStore } from '../platform/blobs/store.ts';
import { connectOnce, only } from '../platform/db/database.ts';
import { assertReadable, storedFormat } from '../platform/db/format.ts';
import { StartupError } from '../platform/startup-error.ts';
import { COPIES_AT_ONCE, DUMP, MEDIA, saveFile, sealBackup, type Checksums } from './folder.ts';
import { runClient } from './programs.ts';

export interface Storage {
  databaseUrl: string;
  blobs: BlobStore;
}

/** How often to start from a newer snapshot because a file was deleted before it was copied. */
const SNAPSHOTS = 10;

/**
 * Backs up one moment of a database that may be in use, with the blobs that it names. Blobs never
 * change, so those copied for an earlier snapshot are kept. Returns how many were copied, and the
 * keys of any that the database names and the store has lost.
 */
export async function createBackup(
  { databaseUrl, blobs }: Storage,
  folder: string,
): Promise<{ files: number; lost: string[] }> {
  await using cleanup = new AsyncDisposableStack();
  const client = cleanup.adopt(await connectOnce(databaseUrl), (opened) => opened.end());
  const format = await storedFormat(client);
  if (format === 0) throw new StartupError('The database is empty: there is nothing to back up.');
  assertReadable('database', format);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new StartupError(`${folder} is not empty. Name a new folder for each backup.`);
  }
  await mkdir(join(folder, MEDIA), { mode: 0o700 });

  const db = drizzle({ client, casing: 'snake_case' });
  const copied: Checksums = new Map();
  const missing = new Set<string>();
  const nameOf = (key: string): string => `${MEDIA}/${key}`;

  async function copy(key: string): Promise<void> {
    try {
      copied.set(nameOf(key), await saveFile(await blobs.read(key), join(folder, nameOf(key))));
    } catch (error) {
      if (!(error instanceof BlobMissing)) throw error;
      missing.add(key);
    }
  }

  let keys: string[];
  for (let attempt = 1; ; attempt++) {
    await client.query('begin isolation level repeatable read read only');
    keys = (await db.select({ key: media.blobKey }).from(media)).map(({ key }) => key);
    const missingBefore = missing.size;
    const fresh = keys.filter((key) => !copied.has(nameOf(key)) && !missing.has(key));
    await pMap(fresh, copy, { concurrency: COPIES_AT_ONCE });
    if (missing.size === missingBefore || attempt === SNAPSHOTS) break;
    await client.query('rollback');
  }

  const named = new Set(keys.map(nameOf));
  for (const name of [...copied.keys()].filter((each) => !named.has(each))) {
    copied.delete(name);
    await rm(join(folder, name));
  }
  const files = copied.size;

  const snapshot = await client.query<{ id: string }>('select pg_export_snapshot() as id');
  const args = ['--format=custom', `--snapshot=${only(snapshot.rows).id}`];
  copied.set(
    DUMP,
    await runClient('pg_dump', databaseUrl, args, (dump) => saveFile(dump, join(folder, DUMP))),
  );
  await sealBackup(folder, format, copied);
  return { files, lost: keys.filter((key) => missing.has(key)) };
}
