import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import {
  paginateListParts,
  S3,
  S3ServiceException,
  type ListPartsRequest,
  type Part,
} from '@aws-sdk/client-s3';
import { MINUTE, SECOND } from '@railside/domain/core';
import { StartupError } from '../startup-error.ts';
import { scratchUnder } from './scratch.ts';
import {
  BlobMissing,
  BlobStoreDown,
  BlobStoreFull,
  type BlobStore,
  type DiskRoom,
} from './store.ts';

export interface S3Settings {
  bucket: string;
  region: string;
  /** Absent for Amazon's own service. */
  endpoint?: string | undefined;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

const MISSING = ['NoSuchKey', 'NoSuchUpload', 'NotFound'];
const SERVER_ERROR = 500;
const INSUFFICIENT_STORAGE = 507;

function isMissing(error: unknown): boolean {
  return error instanceof S3ServiceException && MISSING.includes(error.name);
}

function asStoreError(error: unknown): never {
  if (isMissing(error)) throw new BlobMissing('No such blob', { cause: error });
  const status = (error as Partial<S3ServiceException>).$metadata?.httpStatusCode ?? 0;
  if (status === INSUFFICIENT_STORAGE)
    throw new BlobStoreFull('The bucket is full', { cause: error });
  if (status >= SERVER_ERROR || (error instanceof Error && error.name === 'TimeoutError')) {
    throw new BlobStoreDown(`The bucket is not answering: ${String(error)}`, { cause: error });
  }
  throw error;
}

/** The SDK does not watch a body for errors, and would wait for the rest of it for ever. */
async function sendStream<T>(
  body: Readable,
  send: (options: { abortSignal: AbortSignal }) => Promise<T>,
): Promise<T> {
  const failure = new AbortController();
  body.once('error', (error) => failure.abort(error));
  try {
    return await send({ abortSignal: failure.signal });
  } catch (error) {
    // Only here: a good answer can come before the body's end, which is what frees the socket.
    body.destroy();
    failure.signal.throwIfAborted();
    return asStoreError(error);
  }
}

/** The tag that the store now holds for each part, by its number. */
async function storedTags(
  client: S3,
  upload: ListPartsRequest,
): Promise<Map<Part['PartNumber'], Part['ETag']>> {
  const parts: Part[] = [];
  for await (const page of paginateListParts({ client }, { ...upload }))
    parts.push(...(page.Parts ?? []));
  return new Map(parts.map(({ PartNumber, ETag }) => [PartNumber, ETag]));
}

/** Blobs as objects in one S3-compatible bucket. ffmpeg works on local files under `scratchRoot`. */
export async function openS3BlobStore(
  { bucket, ...connection }: S3Settings,
  scratchRoot: string,
  disk: DiskRoom,
): Promise<BlobStore> {
  const s3 = new S3({
    ...connection,
    forcePathStyle: connection.endpoint !== undefined,
    // Stores other than Amazon's refuse the SDK's trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Failures reach the caller. Without this, the SDK also writes them into the log as plain text.
    logger: { debug() {}, info() {}, warn() {}, error() {} },
    requestHandler: {
      connectionTimeout: 10 * SECOND,
      socketTimeout: 5 * MINUTE,
      // Each viewer holds a socket for as long as they watch, so a cap would queue the next one.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  await s3.headBucket({ Bucket: bucket }).catch((error: Error) => {
    const reason =
      error instanceof S3ServiceException
        ? `status ${error.$metadata.httpStatusCode}`
        : error.message;
    throw new StartupError(
      `The bucket ${bucket} cannot be opened (${reason}). Check the RAILSIDE_S3_ settings.`,
    );
  });
  const object = (key: string): { Bucket: string; Key: string } => ({ Bucket: bucket, Key: key });
  const withScratch = scratchUnder(scratchRoot);

  const read: BlobStore['read'] = async (key, range) => {
    const Range = range && `bytes=${range.start}-${range.end}`;
    const { Body } = await s3.getObject({ ...object(key), Range }).catch(asStoreError);
    return Body as Readable;
  };

  return {
    read,
    withScratch,
    disk,

    async putFile(key, path) {
      const { size } = await stat(path);
      const Body = createReadStream(path);
      await sendStream(Body, (options) =>
        s3.putObject({ ...object(key), Body, ContentLength: size }, options),
      );
    },

    async delete(key) {
      await s3.deleteObject(object(key));
    },

    withLocalFile: (key, use) =>
      withScratch(async (folder) => {
        const path = join(folder, 'blob');
        await pipeline(disk.guard<Buffer>(await read(key)), createWriteStream(path));
        return use(path);
      }),

    freeBytes: () => Promise.resolve(Infinity),

    async beginParts(key) {
      const { UploadId } = await s3.createMultipartUpload(object(key)).catch(asStoreError);
      if (!UploadId) throw new Error('The store began an upload without naming it');
      return UploadId;
    },

    async writePart({ key, handle }, { index, length }, path) {
      const Body = createReadStream(path);
      const part = { UploadId: handle, PartNumber: index + 1, ContentLength: length, Body };
      const { ETag } = await sendStream(Body, (options) =>
        s3.uploadPart({ ...object(key), ...part }, options),
      );
      if (!ETag) throw new Error('The store took a part without a receipt');
      return ETag;
    },

    async finishParts({ key, handle }, receipts) {
      const upload = { ...object(key), UploadId: handle };
      const complete = (tags: string[]): Promise<unknown> => {
        const Parts = tags.map((ETag, index) => ({ ETag, PartNumber: index + 1 }));
        return s3.completeMultipartUpload({ ...upload, MultipartUpload: { Parts } });
      };
      try {
        await complete(receipts).catch(async (error: unknown) => {
          // Under KMS encryption a part that is written twice gets another tag for the same bytes.
          if (!(error instanceof S3ServiceException && error.name === 'InvalidPart')) throw error;
          const tags = await storedTags(s3, upload);
          await complete(receipts.map((receipt, index) => tags.get(index + 1) ?? receipt));
        });
      } catch (error) {
        // Stores differ in how they refuse an upload that another process has just finished.
        await s3.headObject(object(key)).catch(() => asStoreError(error));
      }
    },

    async abortParts({ key, handle }) {
      await s3.abortMultipartUpload({ ...object(key), UploadId: handle }).catch((error) => {
        if (!isMissing(error)) throw error;
      });
    },
  };
}
