import { notFound } from '@railside/domain/core';
import { DOCUMENT_FILES } from '@railside/domain/media';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { parse as parseRange } from 'range-parser';
import { BlobMissing, type ByteRange } from '../platform/blobs/store.ts';
import type { Context } from '../platform/context.ts';
import type { MediaRow } from './tables.ts';

/** The parser's flag for a range that starts past the end. */
const UNSATISFIABLE = 2;

/** A PDF can hold scripts, so it is a download, and has no origin if a browser shows it anyway. */
const PDF_HEADERS = {
  'content-disposition': 'attachment; filename="document.pdf"',
  'content-security-policy': "sandbox allow-downloads; default-src 'none'; frame-ancestors 'none'",
};

/** A malformed or many-part Range may be ignored, and is. */
function wantedRange(request: FastifyRequest, size: number): ByteRange | 'outside' | undefined {
  const { code, type, ranges } = parseRange(size, request.headers.range ?? '');
  if (type !== 'bytes' || ranges.length > 1) return undefined;
  return ranges[0] ?? (code === UNSATISFIABLE ? 'outside' : undefined);
}

/** Answers with a file's bytes, honouring Range. The caller has decided that it may be seen. */
export async function sendFile(
  ctx: Context,
  file: MediaRow,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { sizeBytes, blobKey } = file;
  const range = wantedRange(request, sizeBytes);
  if (range === 'outside') {
    return reply.code(416).header('content-range', `bytes */${sizeBytes}`).send();
  }
  const body = await ctx.blobs.read(blobKey, range).catch((error: unknown) => {
    throw error instanceof BlobMissing ? notFound('file') : error;
  });
  if (range) {
    void reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  if (file.contentType === DOCUMENT_FILES.pdf.contentType) void reply.headers(PDF_HEADERS);
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'content-length': range ? range.end - range.start + 1 : sizeBytes,
      'content-type': file.contentType,
      'x-content-type-options': 'nosniff',
      etag: `"${file.key}"`,
    })
    .send(body);
}
