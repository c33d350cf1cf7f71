import { MIB, MINUTE, Refusal } from '@railside/domain/core';
import {
  DOCUMENT_END_BYTES,
  documentFormatOf,
  MAX_DOCUMENT_BYTES,
  mediaApi,
  type DocumentFormat,
  type StoredDocument,
} from '@railside/domain/media';
import { request } from '../../api/client';
import { localFiles } from '../../device/storage/localFiles';
import type { LooseFile } from '../../lib/uploads/intake';

/** A request that hangs in a dead spot must end by itself. */
export const DOCUMENT_TIMEOUT = 10 * MINUTE;

/** Refuses a picked file by the server's own rules, with no need of signal. */
export async function readDocument(
  file: LooseFile,
): Promise<{ bytes: Uint8Array; format: DocumentFormat }> {
  const { sizeBytes, head: bytes } = await localFiles.inspect(file, MAX_DOCUMENT_BYTES);
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    const details = { megabytes: MAX_DOCUMENT_BYTES / MIB };
    throw new Refusal(413, 'too_large', 'The file is too large.', details);
  }
  return { bytes, format: documentFormatOf(bytes, bytes.subarray(-DOCUMENT_END_BYTES)) };
}

/** Stores a picked photo or PDF on the server now, which needs signal. */
export async function sendDocument(picked: LooseFile): Promise<StoredDocument> {
  const file = (await readDocument(picked)).bytes.slice().buffer;
  localFiles.drop(picked.uri);
  return request(mediaApi.addDocument, { query: {} }, { file, timeout: DOCUMENT_TIMEOUT });
}
