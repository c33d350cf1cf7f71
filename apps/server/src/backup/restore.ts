import { createReadStream, existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { text } from 'node:stream/consumers';
import pMap from 'p-map';
import { isClaimed, markStore } from '../platform/blobs/claim.ts';
import { connectOnce } from '../platform/db/database.ts';
import { assertReadable, storedFormat } from '../platform/db/format.ts';
import { StartupError } from '../platform/startup-error.ts';
import type { Storage } from './create.ts';
import { COPIES_AT_ONCE, DUMP, damaged, readChecksums, readManifest, saveFile } from './folder.ts';
import { runClient } from './programs.ts';

async function assertEmpty(databaseUrl: string): Promise<void> {
  const client = await connectOnce(databaseUrl);
  if ((await storedFormat(client).finally(() => client.end())) === 0) return;
  throw new StartupError(
    'There is already an installation here, and a restore never overwrites one. ' +
      'Name a new RAILSIDE_DATA, or an empty database in DATABASE_URL.',
  );
}

/**
 * Restores into an empty database, and returns the number of media files. The database comes last,
 * in one transaction, so a restore that fails can simply be run again.
 */
export async function restoreBackup(
  { databaseUrl, blobs }: Storage,
  folder: string,
): Promise<number> {
  const manifest = await readManifest(folder);
  assertReadable('backup', manifest.format);
  await assertEmpty(databaseUrl);
  if (await isClaimed(blobs)) {
    throw new StartupError(
      'Another installation keeps its media here, and each would delete files of the other. ' +
        'Name a new RAILSIDE_S3_BUCKET or, without a bucket, a new RAILSIDE_DATA.',
    );
  }
  const sums = await readChecksums(folder, manifest.files);

  const withCheckedCopy = (
    name: string,
    use: (path: string) => Promise<unknown>,
  ): Promise<unknown> =>
    blobs.withScratch(async (scratch) => {
      const [original, copy] = [join(folder, name), join(scratch, 'copy')];
      const digest = existsSync(original) && (await saveFile(createReadStream(original), copy));
      if (digest !== sums.get(name)) throw damaged(name);
      return use(copy);
    });

  const files = [...sums.keys()].filter((name) => name !== DUMP);
  await withCheckedCopy(DUMP, async (dump) => {
    await pMap(
      files,
      (name) => withCheckedCopy(name, (path) => blobs.putFile(basename(name), path)),
      { concurrency: COPIES_AT_ONCE },
    );
    const args = ['--single-transaction', '--no-owner', '--no-privileges', '--no-comments', dump];
    await runClient('pg_restore', databaseUrl, args, text);
  });
  await markStore(blobs);
  return files.length;
}
