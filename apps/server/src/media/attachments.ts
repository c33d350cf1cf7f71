// An attachment is a record in the journal, and its file is the document whose key is that record's id.
import type { StoredDocument } from '@railside/domain/media';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { announce } from '../platform/realtime/announce.ts';
import { loadRecords, lockJournal } from '../records/store.ts';
import { storeDocument } from './documents.ts';
import { deleteMediaWhere, ownedKeys } from './library.ts';
import type { SentFile } from './sent-files.ts';
import { media } from './tables.ts';

/** The rider chose these ids, so one may be the key of a video. */
export async function deleteAttachedFiles(
  ctx: Context,
  ownerId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await deleteMediaWhere(ctx, and(ownedKeys(ownerId, ids), eq(media.kind, 'document')));
}

/** The file may come before its record, or after another phone has deleted that. */
export async function storeAttachedFile(ctx: Context, sent: SentFile): Promise<StoredDocument> {
  const { ownerId } = sent;
  const stored = await storeDocument(ctx, sent);
  await transact(ctx, async (tx) => {
    await lockJournal(tx, ownerId);
    const { records } = await loadRecords(tx, ownerId, [stored.key]);
    if (records.get(stored.key)?.deleted) await deleteAttachedFiles(tx, ownerId, [stored.key]);
    else await announce(tx, [ownerId], 'records');
  });
  return stored;
}
