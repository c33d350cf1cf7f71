import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { MIB } from '@railside/domain/core';
import { readThrough } from '../../platform/blobs/disk.ts';
import type { BlobStore } from '../../platform/blobs/store.ts';

/** A socket delivers 64 KiB at a time. Letting those gather saves most trips to the thread pool. */
const GATHERED_BYTES = MIB / 2;

/** One request's own copy of a chunk, in a scratch file that no other request can write to. */
export interface Spool {
  path: string;
  /** If `body` fails, what it had given is written before its error is passed on. */
  write(position: number, body: AsyncIterable<Uint8Array>): Promise<void>;
  /** Where the bytes that have been written end. */
  end(): Promise<number>;
  /** Copies the bytes from `start` up to `end` to another scratch file, and returns its path. */
  copy(start: number, end: number): Promise<string>;
  checksum(): Promise<number>;
}

export function withSpool<T>(blobs: BlobStore, use: (spool: Spool) => Promise<T>): Promise<T> {
  return blobs.withScratch(async (folder) => {
    const path = join(folder, 'chunk');
    await writeFile(path, '');
    return use({
      path,

      async write(start, body) {
        const failures: unknown[] = [];
        async function* untilItFails(): AsyncIterable<Uint8Array> {
          try {
            yield* blobs.disk.guard(body);
          } catch (error) {
            failures.push(error);
          }
        }
        const file = createWriteStream(path, { flags: 'r+', start, highWaterMark: GATHERED_BYTES });
        await pipeline(untilItFails, file);
        if (failures.length > 0) throw failures[0];
      },

      end: async () => (await stat(path)).size,

      async copy(start, end) {
        const copy = join(folder, randomUUID());
        const bytes = createReadStream(path, { start, end: end - 1 });
        await pipeline(blobs.disk.guard<Buffer>(bytes), createWriteStream(copy));
        return copy;
      },

      async checksum() {
        let sum = 0;
        for await (const bytes of readThrough(path)) sum = crc32(bytes, sum);
        return sum;
      },
    });
  });
}
