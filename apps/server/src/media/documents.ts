import { createReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import {
  DOCUMENT_END_BYTES,
  DOCUMENT_FILES,
  documentFormatOf,
  type StoredDocument,
} from '@railside/domain/media';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { ownedKeys } from './library.ts';
import { resizePhoto } from './photo-decoding.ts';
import { storeSentFile, type SentFile } from './sent-files.ts';
import { media, type MediaRow } from './tables.ts';

async function prepareDocument(path: string): Promise<string> {
  const { size } = await stat(path);
  const part = (start: number): Promise<Buffer> =>
    buffer(createReadStream(path, { start, end: start + DOCUMENT_END_BYTES - 1 }));
  const format = documentFormatOf(
    await part(0),
    await part(Math.max(0, size - DOCUMENT_END_BYTES)),
  );
  if (format === 'photo') await writeFile(path, await resizePhoto(path, 'toRead'));
  return DOCUMENT_FILES[format].contentType;
}

function described({ key, contentType }: MediaRow): StoredDocument {
  return { key, format: contentType === DOCUMENT_FILES.pdf.contentType ? 'pdf' : 'photo' };
}

/** Stores a PDF as it is, or a photo legibly and without metadata. Only its owner and operators can see it. */
export async function storeDocument(ctx: Context, sent: SentFile): Promise<StoredDocument> {
  return described(await storeSentFile(ctx, { ...sent, kind: 'document' }, prepareDocument));
}

/** Those of `keys` that name the owner's documents. */
export async function ownedDocuments(
  ctx: Context,
  ownerId: string,
  keys: readonly string[],
): Promise<StoredDocument[]> {
  const theirs = and(ownedKeys(ownerId, keys), eq(media.kind, 'document'));
  return (await ctx.db.select().from(media).where(theirs)).map(described);
}
