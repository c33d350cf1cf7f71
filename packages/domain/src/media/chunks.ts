import { MIB } from '../core/index.ts';

export const CHUNK_BYTES = 8 * MIB;

/** How a file is cut up for upload. */
export interface ChunkPlan {
  sizeBytes: number;
  chunkBytes: number;
}

export interface Chunk {
  index: number;
  offset: number;
  length: number;
}

export function chunkCount({ sizeBytes, chunkBytes }: ChunkPlan): number {
  return Math.ceil(sizeBytes / chunkBytes);
}

export function chunkAt({ sizeBytes, chunkBytes }: ChunkPlan, index: number): Chunk {
  const offset = index * chunkBytes;
  return { index, offset, length: Math.min(chunkBytes, sizeBytes - offset) };
}

export function missingChunks(plan: ChunkPlan, received: Iterable<number>): Chunk[] {
  const have = new Set(received);
  return Array.from({ length: chunkCount(plan) }, (_, index) => chunkAt(plan, index)).filter(
    (chunk) => !have.has(chunk.index),
  );
}

/** What the server holds of a file: whole chunks, and the first bytes of some that were cut. */
export interface Received extends ChunkPlan {
  chunks: readonly number[];
  partial: readonly { index: number; bytes: number }[];
}

/** The end of a chunk, after its first `from` bytes. `offset` and `length` are the slice's own. */
export interface Slice extends Chunk {
  from: number;
}

export function missingSlices(received: Received): Slice[] {
  const held = new Map(received.partial.map(({ index, bytes }) => [index, bytes]));
  return missingChunks(received, received.chunks).map(({ index, offset, length }) => {
    const from = held.get(index) ?? 0;
    return { index, from, offset: offset + from, length: length - from };
  });
}

export function receivedBytes(received: Received): number {
  return missingSlices(received).reduce((bytes, { length }) => bytes - length, received.sizeBytes);
}

/** The `Content-Range` header of a request that carries a slice. It counts within the chunk. */
export function contentRange({ from, length }: Pick<Slice, 'from' | 'length'>): string {
  return `bytes ${from}-${from + length - 1}/${from + length}`;
}

/** Where in `chunk` a request starts. Undefined unless its range runs to the chunk's end. */
export function startOfRange(chunk: Chunk, header: string): number | undefined {
  const from = Number(/^bytes (\d+)-/.exec(header)?.[1]);
  const length = chunk.length - from;
  return length > 0 && header === contentRange({ from, length }) ? from : undefined;
}
