import type { Readable } from 'node:stream';

/** Both ends included, as in an HTTP Range. */
export interface ByteRange {
  start: number;
  end: number;
}

/** A blob that is arriving in parts. Any server process can carry it on from these two values. */
export interface PartialBlob {
  key: string;
  handle: string;
}

/** Every part but the last is the same length, of 5 MiB or more. `index` counts from 0. */
export interface Part {
  index: number;
  offset: number;
  length: number;
}

/** The blob, or the partial blob, is not in the store. */
export class BlobMissing extends Error {}

/** The store has no room for a write. */
export class BlobStoreFull extends Error {}

/** The store failed or did not answer, and may work if it is asked again. */
export class BlobStoreDown extends Error {}

/** Keeps writes to the local disk out of its reserve. Past that, they fail with `BlobStoreFull`. */
export interface DiskRoom {
  /** What is neither reserved nor held. It can be below zero. */
  freeBytes(): Promise<number>;
  /** Holds space while `work` runs, for a program that writes by itself. */
  hold<T>(bytes: number, work: () => Promise<T>): Promise<T>;
  /** Passes on a body that is being written, for as long as there is room. */
  guard<Bytes extends Uint8Array>(body: AsyncIterable<Bytes>): AsyncIterable<Bytes>;
}

/** Where files live. A write has reached durable storage by the time it resolves. */
export interface BlobStore {
  /** Stores a file from a `withScratch` folder. The file may be gone afterwards. */
  putFile(key: string, path: string): Promise<void>;
  /** Rejects with `BlobMissing` before any byte is read. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Does nothing if the blob is already gone. */
  delete(key: string): Promise<void>;

  /** Lends the blob as a read-only local file, for programs that seek. */
  withLocalFile<T>(key: string, use: (path: string) => Promise<T>): Promise<T>;
  /** Lends an empty local folder, and removes it afterwards. */
  withScratch<T>(use: (folder: string) => Promise<T>): Promise<T>;
  /** The disk that those folders are on. */
  disk: DiskRoom;
  /** Room for more blobs. `Infinity` where the store has no limit that it can report. */
  freeBytes(): Promise<number>;

  /** Returns the `handle` of a new partial blob. */
  beginParts(key: string): Promise<string>;
  /** Stores a local file as a part, and returns its receipt. Parts may come in any order, at once, and again. */
  writePart(blob: PartialBlob, part: Part, path: string): Promise<string>;
  /** Makes the parts into the blob, given every receipt in order. Safe to repeat, even at once. */
  finishParts(blob: PartialBlob, receipts: string[]): Promise<void>;
  /** Frees the parts. Does nothing if they are finished or already gone. */
  abortParts(blob: PartialBlob): Promise<void>;
}
