import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR } from '@railside/domain/core';
import type { BlobStore } from './store.ts';

/** Longer than any job runs, so that only a killed process's folders are this old. */
const ORPHAN_AGE = DAY;
/** Each arriving chunk has a folder, so a look through them all is too much work for every use. */
const SEARCH_GAP = HOUR;

async function removeOrphans(root: string): Promise<void> {
  for (const name of await readdir(root)) {
    const path = join(root, name);
    // Another process may remove the folder first.
    const folder = await stat(path).catch(() => null);
    if (folder && Date.now() - folder.mtimeMs > ORPHAN_AGE) {
      await rm(path, { recursive: true, force: true });
    }
  }
}

/** A store's `withScratch`, over temporary folders under `root`. */
export function scratchUnder(root: string): BlobStore['withScratch'] {
  let searchedAt = -Infinity;
  return async (use) => {
    await mkdir(root, { recursive: true, mode: 0o700 });
    const folder = await mkdtemp(join(root, 'work-'));
    try {
      return await use(folder);
    } finally {
      await rm(folder, { recursive: true, force: true });
      if (Date.now() - searchedAt > SEARCH_GAP) {
        searchedAt = Date.now();
        await removeOrphans(root);
      }
    }
  };
}
