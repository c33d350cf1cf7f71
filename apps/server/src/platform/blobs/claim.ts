// A database and its store belong together: paired with another, each loses or deletes videos.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { installationValue } from '../db/installation.ts';
import { StartupError } from '../startup-error.ts';
import { installation } from '../tables.ts';
import { BlobMissing, type BlobStore } from './store.ts';

/** The key of a blob in the store, and the name of a value in the database. */
const MARK = 'in-use';

export async function isClaimed(blobs: BlobStore): Promise<boolean> {
  try {
    (await blobs.read(MARK)).destroy();
    return true;
  } catch (error) {
    if (error instanceof BlobMissing) return false;
    throw error;
  }
}

export function markStore(blobs: BlobStore): Promise<void> {
  return blobs.withScratch(async (folder) => {
    const path = join(folder, MARK);
    await writeFile(path, 'A Railside installation keeps its media here.\n');
    await blobs.putFile(MARK, path);
  });
}

/** The first process marks its store, and a later one that does not find the mark is refused. */
export async function claimStore({ db, blobs, config }: Context): Promise<void> {
  // Read first and written last, so that processes which start together all pass.
  const hasStore = (await db.$count(installation, eq(installation.name, MARK))) > 0;
  if (!(await isClaimed(blobs))) {
    if (hasStore) {
      const { RAILSIDE_S3_BUCKET: bucket, RAILSIDE_DATA: folder } = config;
      throw new StartupError(
        `This database's media is not in ${bucket ? `the bucket ${bucket}` : folder}. Give every ` +
          'process the same RAILSIDE_S3_ settings, or on one machine the same RAILSIDE_DATA. ' +
          'To move the media, use `railside backup` and `railside restore`.',
      );
    }
    await markStore(blobs);
  }
  if (!hasStore) await installationValue(db, MARK, 'yes');
}
