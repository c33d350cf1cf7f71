import { access, mkdir, open, rename, rm, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { KIB, MIB } from '@railside/domain/core';
import { scratchUnder } from './scratch.ts';
import { BlobMissing, BlobStoreFull, type BlobStore, type DiskRoom } from './store.ts';

const KEY_PATTERN = /^[\w-]{2,100}$/;
const READ_BYTES = 256 * KIB;
const COPY_BYTES = MIB;

function errorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

function asStoreError(error: unknown): never {
  const code = errorCode(error);
  if (code === 'ENOENT') throw new BlobMissing('No such blob', { cause: error });
  if (code === 'ENOSPC' || code === 'EDQUOT') {
    throw new BlobStoreFull('The disk is full', { cause: error });
  }
  throw error;
}

async function withOpen(
  path: string,
  flags: string,
  use: (file: FileHandle) => Promise<void>,
): Promise<void> {
  const file = await open(path, flags, 0o600).catch(asStoreError);
  try {
    await use(file).catch(asStoreError);
  } finally {
    await file.close();
  }
}

function flush(path: string): Promise<void> {
  return withOpen(path, 'r', (file) => file.sync());
}

/** A new name is durable only once the folder that holds it is flushed. */
async function moveDurably(from: string, to: string): Promise<void> {
  const created = await mkdir(dirname(to), { recursive: true, mode: 0o700 }).catch(asStoreError);
  if (created) await flush(dirname(created));
  await rename(from, to).catch(asStoreError);
  await flush(dirname(to));
}

/** Reads a file through one buffer, so each run of bytes is good only until the next is asked for. */
export async function* readThrough(path: string): AsyncIterable<Uint8Array> {
  await using file = await open(path);
  const buffer = Buffer.allocUnsafe(COPY_BYTES);
  for (let read = await file.read(buffer); read.bytesRead > 0; read = await file.read(buffer)) {
    yield buffer.subarray(0, read.bytesRead);
  }
}

async function writeAt(
  file: FileHandle,
  offset: number,
  body: AsyncIterable<Uint8Array>,
): Promise<void> {
  let position = offset;
  for await (const bytes of body) {
    const { bytesWritten } = await file.write(bytes, { position });
    if (bytesWritten < bytes.length) throw new BlobStoreFull('The disk is full');
    position += bytesWritten;
  }
}

/**
 * Blobs as files under `root`. Parts are written in place in one sparse file, so finishing is a
 * rename and copies nothing.
 */
export function diskBlobStore(root: string, disk: DiskRoom): BlobStore {
  const pathIn = (folder: string, key: string): string => {
    if (!KEY_PATTERN.test(key)) throw new Error(`Not a blob key: ${key}`);
    return join(root, folder, key);
  };
  const blobPath = (key: string): string => pathIn(key.slice(0, 2), key);
  const partialPath = (key: string): string => pathIn('partial', key);

  return {
    async putFile(key, path) {
      await flush(path);
      await moveDurably(path, blobPath(key));
    },

    async read(key, range) {
      const file = await open(blobPath(key), 'r').catch(asStoreError);
      return file.createReadStream({ ...range, highWaterMark: READ_BYTES });
    },

    delete: (key) => rm(blobPath(key), { force: true }),

    async withLocalFile(key, use) {
      await access(blobPath(key)).catch(asStoreError);
      return use(blobPath(key));
    },

    withScratch: scratchUnder(join(root, 'scratch')),

    disk,

    freeBytes: () => disk.freeBytes(),

    async beginParts(key) {
      const path = partialPath(key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await withOpen(path, 'w', (file) => file.sync());
      await flush(dirname(path));
      return key;
    },

    async writePart({ key }, part, path) {
      await withOpen(partialPath(key), 'r+', async (file) => {
        await writeAt(file, part.offset, disk.guard(readThrough(path)));
        await file.datasync();
      });
      return String(part.index);
    },

    async finishParts({ key }) {
      try {
        await moveDurably(partialPath(key), blobPath(key));
      } catch (error) {
        if (!(error instanceof BlobMissing)) throw error;
        await access(blobPath(key)).catch(asStoreError);
      }
    },

    abortParts: ({ key }) => rm(partialPath(key), { force: true }),
  };
}
