import { finished } from 'node:stream/promises';
import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
import { Refusal } from '@railside/domain/core';
import { chunkAt, chunkCount, type Chunk } from '@railside/domain/media';
import { and, eq, type SQL } from 'drizzle-orm';
import { BlobMissing } from '../../platform/blobs/store.ts';
import type { Context } from '../../platform/context.ts';
import { uploadChunks, type UploadRow } from '../tables.ts';
import { finishUpload, finishUploadLater } from './finish.ts';
import { changeUpload, existing, findUpload, withUploadAlone } from './rows.ts';

export interface ChunkRequest {
  index: number;
  /** Absent when the body's length was not stated. */
  statedLength: number | undefined;
  body: AsyncIterable<Uint8Array>;
}

function wrongLength({ index, length }: Chunk): Refusal {
  return new Refusal(400, 'wrong_length', `Chunk ${index} must be ${length} bytes.`, { length });
}

function differs({ index }: Chunk): Refusal {
  return new Refusal(409, 'chunk_differs', `Chunk ${index} was already sent with other bytes.`);
}

/** Passes a body on, never past the chunk's end, and sums it as it goes. */
class MeasuredBody implements AsyncIterable<Uint8Array> {
  checksum = 0;
  private readonly chunk: Chunk;
  private readonly body: AsyncIterable<Uint8Array>;

  constructor(chunk: Chunk, body: AsyncIterable<Uint8Array>) {
    this.chunk = chunk;
    this.body = body;
  }

  async *[Symbol.asyncIterator](): AsyncIterator<Uint8Array> {
    let length = 0;
    for await (const bytes of this.body) {
      length += bytes.length;
      if (length > this.chunk.length) break;
      this.checksum = crc32(bytes, this.checksum);
      yield bytes;
    }
    if (length !== this.chunk.length) throw wrongLength(this.chunk);
  }
}

function isChunk(upload: UploadRow, { index }: Chunk): SQL | undefined {
  return and(eq(uploadChunks.uploadId, upload.id), eq(uploadChunks.index, index));
}

async function storedChecksum(
  ctx: Context,
  upload: UploadRow,
  chunk: Chunk,
): Promise<number | undefined> {
  const [stored] = await ctx.db.select().from(uploadChunks).where(isChunk(upload, chunk));
  return stored?.checksum;
}

async function countBytes(tx: Context, upload: UploadRow, added: number): Promise<UploadRow> {
  const storedBytes = upload.storedBytes + added;
  if (storedBytes === upload.sizeBytes) await finishUploadLater(tx, upload);
  return changeUpload(tx, upload, { storedBytes, activeAt: tx.clock.now() });
}

/** Lists a chunk that is on disk. Gives null if another request wrote other bytes over it. */
async function acknowledge(
  tx: Context,
  upload: UploadRow,
  chunk: Chunk,
  written: { checksum: number; receipt: string },
): Promise<UploadRow | null> {
  if (upload.state !== 'uploading') return upload;
  const { rowCount } = await tx.db
    .insert(uploadChunks)
    .values({ uploadId: upload.id, index: chunk.index, ...written })
    .onConflictDoNothing();
  if (rowCount) return countBytes(tx, upload, chunk.length);
  if ((await storedChecksum(tx, upload, chunk)) === written.checksum) return upload;
  await tx.db.delete(uploadChunks).where(isChunk(upload, chunk));
  await countBytes(tx, upload, -chunk.length);
  return null;
}

async function store(
  ctx: Context,
  upload: UploadRow,
  chunk: Chunk,
  body: MeasuredBody,
): Promise<UploadRow> {
  let receipt: string;
  try {
    receipt = await ctx.blobs.writePart(
      { key: upload.videoKey, handle: upload.handle },
      chunk,
      body,
    );
  } catch (error) {
    if (!(error instanceof BlobMissing)) throw error;
    // The upload was finished or cancelled while this chunk was on its way.
    const current = existing(await findUpload(ctx, upload.id));
    if (current.storedBytes < current.sizeBytes) throw error;
    return current;
  }
  const acknowledged = await withUploadAlone(ctx, upload, (tx, current) =>
    acknowledge(tx, current, chunk, { receipt, checksum: body.checksum }),
  );
  if (acknowledged === null) throw differs(chunk);
  return existing(acknowledged);
}

/** Stores a chunk durably, and completes the upload if it was the last one missing. */
export async function receiveChunk(
  ctx: Context,
  upload: UploadRow,
  { index, statedLength, body }: ChunkRequest,
): Promise<UploadRow> {
  const count = chunkCount(upload);
  if (index >= count) {
    throw new Refusal(400, 'no_such_chunk', `This upload's chunks are 0 to ${count - 1}.`);
  }
  const chunk = chunkAt(upload, index);
  if ((statedLength ?? chunk.length) !== chunk.length) throw wrongLength(chunk);

  const measured = new MeasuredBody(chunk, body);
  const checksum = await storedChecksum(ctx, upload, chunk);
  let current = upload;
  if (checksum === undefined) {
    current = await store(ctx, upload, chunk, measured);
  } else {
    // A repeat is compared and never written, so one that breaks off can spoil nothing.
    await finished(Readable.from(measured).resume());
    if (measured.checksum !== checksum) throw differs(chunk);
  }
  return current.storedBytes === current.sizeBytes ? finishUpload(ctx, current) : current;
}
