import { randomUUID } from 'node:crypto';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '@railside/domain/core';
import type { Audience } from '@railside/domain/media';
import type { Context } from '../platform/context.ts';
import { limitPerKey } from '../platform/limit-per-key.ts';
import { findMedia, storeMedia } from './library.ts';
import { assertAccountHasRoom } from './storage.ts';
import type { MediaRow } from './tables.ts';

/** An account's files are read one at a time, so that its many never queue ahead of another's one. */
const inTurn = limitPerKey(1);

export interface SentFile {
  ownerId: string;
  bytes: Uint8Array | AsyncIterable<Uint8Array>;
  /** Storing the same key again changes nothing. */
  key?: string | undefined;
}

/** Stores a file that came in one request. `prepare` checks or rewrites it, and gives its content type. */
export function storeSentFile(
  ctx: Context,
  sent: SentFile & { kind: 'photo' | 'document'; audience?: Audience | undefined },
  prepare: (path: string) => Promise<string>,
): Promise<MediaRow> {
  const { ownerId, bytes, kind, audience = 'private', key = randomUUID() } = sent;
  return ctx.blobs.withScratch(async (folder) => {
    const path = join(folder, 'sent');
    await writeFile(path, bytes);
    await inTurn(ownerId, async () => {
      if (await findMedia(ctx, key)) return;
      const contentType = await prepare(path);
      await assertAccountHasRoom(ctx, ownerId, (await stat(path)).size);
      await storeMedia(ctx, { ownerId, key, path, audience, kind, contentType });
    });
    const stored = await findMedia(ctx, key);
    if (stored?.ownerId === ownerId && stored.kind === kind) return stored;
    throw new Refusal(409, 'key_taken', 'That key is in use. Send the file under a new one.');
  });
}
