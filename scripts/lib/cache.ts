// Builds are kept by the digest of their sources, in a folder that all of a user's checkouts share.
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join, relative } from 'node:path';

/** How many builds of each kind are kept. Those used longest ago go first. */
export const KEPT_BUILDS = 12;

export interface CachedBuild {
  /** Holds this kind's builds, each in a folder named by its digest. */
  shelf: string;
  /** Of the sources as they are now. */
  digest: () => string;
  output: string;
  /** A file that says which digest `output` holds. Unfinished work is put beside it. */
  stamp: string;
  /** Writes the build into a folder that does not exist yet. */
  build: (folder: string) => Promise<void>;
}

const remove = (path: string): void => fs.rmSync(path, { recursive: true, force: true });

function filesIn(folder: string): string[] {
  return fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
}

/** An entry appears whole or not at all, even if another checkout is adding the same one. */
function store(built: string, entry: string): void {
  const draft = `${entry}-${randomUUID()}`;
  fs.cpSync(built, draft, { recursive: true });
  try {
    fs.renameSync(draft, entry);
  } catch (error) {
    remove(draft);
    if (!fs.existsSync(entry)) throw error;
  }
}

function prune(shelf: string): void {
  const lastUse = (path: string): number =>
    fs.statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const entries = fs.readdirSync(shelf).map((name) => join(shelf, name));
  entries.sort((a, b) => lastUse(b) - lastUse(a));
  for (const entry of entries.slice(KEPT_BUILDS)) {
    // Renamed first, so that a removal that is cut short leaves no half of a build under its digest.
    const doomed = join(shelf, randomUUID());
    try {
      fs.renameSync(entry, doomed);
    } catch (error) {
      // Another process may have pruned it first.
      if (fs.existsSync(entry)) throw error;
    }
    remove(doomed);
  }
}

/** Each file is swapped in whole, since another process may be running or serving the output. */
function install(entry: string, output: string, scratch: string): void {
  const files = filesIn(entry);
  for (const file of files) {
    fs.mkdirSync(dirname(join(output, file)), { recursive: true });
    fs.copyFileSync(join(entry, file), scratch);
    fs.renameSync(scratch, join(output, file));
  }
  for (const file of filesIn(output)) if (!files.includes(file)) remove(join(output, file));
}

/** Brings `output` up to date, and builds only if no checkout has. A failure keeps the last output. */
export async function buildOnce(cached: CachedBuild): Promise<void> {
  const { shelf, output, stamp, build } = cached;
  const digest = cached.digest();
  const installed = fs.existsSync(output) && fs.existsSync(stamp);
  if (installed && fs.readFileSync(stamp, 'utf8') === digest) return;

  const entry = join(shelf, digest);
  const scratch = `${stamp}-${randomUUID()}`;
  fs.mkdirSync(dirname(stamp), { recursive: true });
  if (!fs.existsSync(entry)) {
    try {
      await build(scratch);
      // If a source was edited meanwhile, this build belongs to neither digest.
      if (cached.digest() !== digest) {
        fs.writeFileSync(stamp, '');
        return install(scratch, output, `${scratch}-file`);
      }
      store(scratch, entry);
    } finally {
      remove(scratch);
    }
  }
  fs.utimesSync(entry, new Date(), new Date());
  fs.writeFileSync(stamp, '');
  install(entry, output, scratch);
  fs.writeFileSync(stamp, digest);
  prune(shelf);
}
