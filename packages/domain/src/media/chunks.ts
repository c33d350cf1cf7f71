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

export function bytesIn(plan: ChunkPlan, received: readonly number[]): number {
  return received.reduce((sum, index) => sum + chunkAt(plan, index).length, 0);
}
