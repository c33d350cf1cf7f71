import { eq, sql } from 'drizzle-orm';
import { createBackup, type Storage } from '../backup/create.ts';
import { readManifest } from '../backup/folder.ts';
import { restoreBackup } from '../backup/restore.ts';
import { uploads } from '../media/tables.ts';
import { cancelUpload } from '../media/uploads/discard.ts';
import { openBlobStore } from '../platform/blobs/open.ts';
import type { Config } from '../platform/config.ts';
import { StartupError } from '../platform/startup-error.ts';
import { openContext, reachDatabase } from '../server.ts';
import { assertInstalled } from './data.ts';

async function openStorage(config: Config, cleanup: AsyncDisposableStack): Promise<Storage> {
  return { blobs: await openBlobStore(config), databaseUrl: await reachDatabase(config, cleanup) };
}

/** Changes nothing, not even the format, so it is safe to run just before an upgrade. */
export async function backup(config: Config, folder: string): Promise<void> {
  assertInstalled(config);
  await using cleanup = new AsyncDisposableStack();
  const { files, lost } = await createBackup(await openStorage(config, cleanup), folder);
  console.log(`Backed up the database and ${files} media files to ${folder}.`);
  if (lost.length > 0) {
    throw new StartupError(
      `The store has lost these files, so the backup lacks them:\n${lost.join('\n')}`,
    );
  }
}

export async function restore(config: Config, folder: string): Promise<void> {
  // Before a database is made for it.
  await readManifest(folder);
  await using cleanup = new AsyncDisposableStack();
  const files = await restoreBackup(await openStorage(config, cleanup), folder);
  const ctx = await openContext(config, cleanup);
  // A backup holds no chunks. A phone that finds its upload gone sends the file again.
  const unfinished = await ctx.db.select().from(uploads).where(eq(uploads.state, 'uploading'));
  for (const upload of unfinished) await cancelUpload(ctx, upload);
  await ctx.db.execute(sql`analyze`);
  console.log(`Restored the database and ${files} media files.`);
}
