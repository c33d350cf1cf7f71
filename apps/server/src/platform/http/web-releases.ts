// A page that was opened before an upgrade goes on asking for its own release's files, perhaps in
// the middle of a lesson. An upgrade removes those, so the data folder keeps a copy.
import { hash, randomUUID } from 'node:crypto';
import { existsSync, globSync, statSync } from 'node:fs';
import { cp, readFile, rename, rm, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { WEB_APP } from '../paths.ts';

const RELEASES_KEPT = 3;

const shelfIn = (dataFolder: string): string => join(dataFolder, 'web-releases');
const pageIn = (release: string): string => join(release, 'index.html');
const remove = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });

/** The folder of each release, the one that started last first. */
export function keptReleases(dataFolder: string): string[] {
  const shelf = shelfIn(dataFolder);
  const startedAt = (folder: string): number =>
    statSync(pageIn(folder), { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return globSync('*', { cwd: shelf })
    .map((name) => join(shelf, name))
    .sort((a, b) => startedAt(b) - startedAt(a));
}

async function copyWhole(from: string, to: string, scratch: string): Promise<void> {
  try {
    await cp(from, scratch, { recursive: true, dereference: true });
    await rename(scratch, to);
  } catch (error) {
    // Another process may have got there first.
    if (!existsSync(to)) throw error;
  } finally {
    await remove(scratch);
  }
}

export async function keepRelease(dataFolder: string, now: Date, build = WEB_APP): Promise<void> {
  const page = pageIn(build);
  // In development, Metro serves the app.
  if (!existsSync(page)) return;
  const shelf = shelfIn(dataFolder);
  const folder = join(shelf, hash('sha256', await readFile(page)).slice(0, 16));
  if (!existsSync(folder)) await copyWhole(build, folder, join(shelf, `.${randomUUID()}`));
  await utimes(pageIn(folder), now, now);
  await Promise.all(keptReleases(dataFolder).slice(RELEASES_KEPT).map(remove));
}
