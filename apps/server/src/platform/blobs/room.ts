import { mkdir, statfs } from 'node:fs/promises';
import { MIB } from '@railside/domain/core';
import { BlobStoreFull, type DiskRoom } from './store.ts';

const CHECK_EVERY_BYTES = MIB;

/** The space on the disk that holds `folder`, less a reserve that is left for the database. */
export async function diskRoom(folder: string, reserveBytes: number): Promise<DiskRoom> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  let heldBytes = 0;

  async function freeBytes(): Promise<number> {
    const { bavail, bsize } = await statfs(folder);
    return bavail * bsize - reserveBytes - heldBytes;
  }

  async function assertRoom(): Promise<void> {
    if ((await freeBytes()) < 0) throw new BlobStoreFull('Only the reserve is left on the disk');
  }

  return {
    freeBytes,

    async hold(bytes, work) {
      heldBytes += bytes;
      try {
        await assertRoom();
        return await work();
      } finally {
        heldBytes -= bytes;
      }
    },

    async *guard(body) {
      let unchecked = CHECK_EVERY_BYTES;
      for await (const bytes of body) {
        if (unchecked >= CHECK_EVERY_BYTES) {
          await assertRoom();
          unchecked = 0;
        }
        unchecked += bytes.length;
        yield bytes;
      }
    },
  };
}
