import { Refusal } from '@railside/domain/core';
import type { Chunk } from '@railside/domain/media';
import { BlobMissing } from '../../platform/blobs/store.ts';
import type { Context } from '../../platform/context.ts';
import { limitPerKey } from '../../platform/limit-per-key.ts';
import { uploadChunks, type UploadRow } from '../tables.ts';
import { finishUpload, finishUploadLater } from './finish.ts';
import { checkedRequest, spoolBody, type ChunkRequest, type Incoming } from './intake.ts';
import { countRestart, dropPieces, keptBytes, restorePieces } from './pieces.ts';
import {
  changeUpload,
  existing,
  findUpload,
  isChunk,
  storedChecksum,
  withUploadAlone,
} from './rows.ts';
import { withSpool, type Spool } from './spool.ts';

/** Bounds the scratch space that one upload can take, with room for a few dead connections. */
const spoolsOfChunk = limitPerKey(8);

function differs({ index }: Chunk): Refusal {
  return new Refusal(409, 'chunk_differs', `Chunk ${index} was already sent with other bytes.`);
}

/** Refuses a request for where it starts, unless the whole chunk has been stored meanwhile. */
async function refuseUnlessStored(ctx: Context, upload: UploadRow, chunk: Chunk): Promise<void> {
  if ((await storedChecksum(ctx, upload, chunk)) !== undefined) return;
  const from = await keptBytes(ctx, upload, chunk);
  const message = `Chunk ${chunk.index} must be sent from its byte ${from}.`;
  throw new Refusal(409, 'cannot_resume', message, { from });
}

/**
 * Each refusal starts the count again. A sender that is still writing may miss the answer and take
 * the closed connection for one more cut, and it must not be refused for ever.
 */
function isOneTooMany(restarts: number, allowed = Infinity): boolean {
  return restarts > 0 && restarts % (allowed + 1) === 0;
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
  if (rowCount) {
    await dropPieces(tx, upload, chunk);
    return countBytes(tx, upload, chunk.length);
  }
  if ((await storedChecksum(tx, upload, chunk)) === written.checksum) return upload;
  await tx.db.delete(uploadChunks).where(isChunk(upload, chunk));
  await countBytes(tx, upload, -chunk.length);
  return null;
}

async function store(
  ctx: Context,
  upload: UploadRow,
  chunk: Chunk,
  spool: Spool,
): Promise<UploadRow> {
  const checksum = await spool.checksum();
  const earlier = await storedChecksum(ctx, upload, chunk);
  // A repeat is compared and never written.
  if (earlier === checksum) return existing(await findUpload(ctx, upload.id));
  if (earlier !== undefined) throw differs(chunk);

  let receipt: string;
  try {
    const blob = { key: upload.videoKey, handle: upload.handle };
    receipt = await ctx.blobs.writePart(blob, chunk, spool.path);
  } catch (error) {
    if (!(error instanceof BlobMissing)) throw error;
    // The upload was finished or cancelled while this chunk was on its way.
    const current = existing(await findUpload(ctx, upload.id));
    if (current.storedBytes < current.sizeBytes) throw error;
    return current;
  }
  const acknowledged = await withUploadAlone(ctx, upload, (tx, current) =>
    acknowledge(tx, current, chunk, { receipt, checksum }),
  );
  if (acknowledged === null) throw differs(chunk);
  return existing(acknowledged);
}

/** Only a chunk that is whole in its spool is stored, so requests that overlap can spoil nothing. */
function spoolAndStore(ctx: Context, upload: UploadRow, incoming: Incoming): Promise<UploadRow> {
  const { chunk, from } = incoming;
  return withSpool(ctx.blobs, async (spool) => {
    await spoolBody(ctx, upload, incoming, spool);
    if (await restorePieces(ctx, upload, chunk, { spool, from })) {
      return store(ctx, upload, chunk, spool);
    }
    const current = existing(await findUpload(ctx, upload.id));
    await refuseUnlessStored(ctx, upload, chunk);
    return current;
  });
}

/** Stores a chunk durably, and completes the upload if it was the last one missing. */
export async function receiveChunk(
  ctx: Context,
  upload: UploadRow,
  request: ChunkRequest,
): Promise<UploadRow> {
  const incoming = checkedRequest(upload, request);
  const { chunk, from } = incoming;
  const kept = await keptBytes(ctx, upload, chunk);
  const restarts = from < kept ? await countRestart(ctx, upload, chunk, from) : 0;
  if (from > kept || isOneTooMany(restarts, request.headers?.['max-restarts'])) {
    await refuseUnlessStored(ctx, upload, chunk);
  }
  const current = await spoolsOfChunk(`${upload.id} ${chunk.index}`, () =>
    spoolAndStore(ctx, upload, incoming),
  );
  return current.storedBytes === current.sizeBytes ? finishUpload(ctx, current) : current;
}
