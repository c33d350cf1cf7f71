// Reading a chunk's request into its spool, on a link that may stall or die at any byte.
import { Refusal, SECOND } from '@railside/domain/core';
import {
  chunkAt,
  chunkCount,
  startOfRange,
  type Chunk,
  type ChunkHeaders,
} from '@railside/domain/media';
import pLimit from 'p-limit';
import type { Context } from '../../platform/context.ts';
import type { UploadRow } from '../tables.ts';
import { keepPiece } from './pieces.ts';
import type { Spool } from './spool.ts';

/** A phone knows that its connection has died long before the server does, and asks what is kept. */
const KEPT_AFTER_PAUSE = SECOND / 2;

export interface ChunkRequest {
  index: number;
  headers?: ChunkHeaders;
  body: AsyncIterable<Uint8Array>;
}

/** The bytes of `chunk` from `from` to its end. */
export interface Incoming {
  chunk: Chunk;
  from: number;
  body: AsyncIterable<Uint8Array>;
}

function wrongLength({ chunk, from }: Incoming): Refusal {
  const length = chunk.length - from;
  const what = from === 0 ? `Chunk ${chunk.index}` : `The rest of chunk ${chunk.index}`;
  return new Refusal(400, 'wrong_length', `${what} must be ${length} bytes.`, { length });
}

/** Refuses a request whose number or headers do not fit the upload, before its body is read. */
export function checkedRequest(
  upload: UploadRow,
  { index, headers = {}, body }: ChunkRequest,
): Incoming {
  const { 'content-length': statedLength, 'content-range': range } = headers;
  const count = chunkCount(upload);
  if (index >= count) {
    throw new Refusal(400, 'no_such_chunk', `This upload's chunks are 0 to ${count - 1}.`);
  }
  const chunk = chunkAt(upload, index);
  const from = range === undefined ? 0 : startOfRange(chunk, range);
  if (from === undefined) {
    const form = `bytes FIRST-${chunk.length - 1}/${chunk.length}`;
    throw new Refusal(400, 'wrong_range', `Content-Range for chunk ${index} must be "${form}".`);
  }
  const incoming = { chunk, from, body };
  if (statedLength !== undefined && statedLength !== chunk.length - from) {
    throw wrongLength(incoming);
  }
  return incoming;
}

/** Passes the body on, never past the chunk's end. */
async function* measured(incoming: Incoming, onBytes: () => void): AsyncIterable<Uint8Array> {
  let position = incoming.from;
  for await (const bytes of incoming.body) {
    position += bytes.length;
    if (position > incoming.chunk.length) break;
    onBytes();
    yield bytes;
  }
  if (position !== incoming.chunk.length) throw wrongLength(incoming);
}

/** Writes a body to its spool. Whenever it pauses, and if it is cut, what has come so far is kept. */
export async function spoolBody(
  ctx: Context,
  upload: UploadRow,
  incoming: Incoming,
  spool: Spool,
): Promise<void> {
  const { chunk, from } = incoming;
  const inOrder = pLimit(1);
  let offered = from;
  async function keepWhatIsNew(): Promise<void> {
    const end = await spool.end();
    if (end <= offered) return;
    offered = end;
    await keepPiece(ctx, upload, chunk, { spool, from });
  }
  const keep = (): void => {
    inOrder(keepWhatIsNew).catch((error: unknown) =>
      ctx.log.warn({ err: error }, "a cut chunk's bytes were not kept"),
    );
  };
  // It repeats, because a busy disk may still be writing the last bytes when a pause is first seen.
  const pause = setInterval(keep, KEPT_AFTER_PAUSE);
  try {
    await spool.write(
      from,
      measured(incoming, () => pause.refresh()),
    );
  } catch (error) {
    if (error instanceof Refusal && error.code === 'interrupted') keep();
    throw error;
  } finally {
    clearInterval(pause);
    // The spool must outlast any piece that is still being kept.
    await inOrder(() => undefined);
  }
}
