// A document is a photo or a PDF that someone must be able to read: a Coggins, a score sheet, a certificate.
import { z } from 'zod';
import { idSchema, MIB, Refusal } from '../core/index.ts';

export const DOCUMENT_FORMATS = ['photo', 'pdf'] as const;
export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];

/** How each format is stored. */
export const DOCUMENT_FILES = {
  photo: { contentType: 'image/jpeg', extension: 'jpg' },
  pdf: { contentType: 'application/pdf', extension: 'pdf' },
} as const;

/** What a picker should offer. */
export const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];
export const MAX_DOCUMENT_BYTES = 25 * MIB;
/** How much of a file's start, and of its end, `documentFormatOf` needs. */
export const DOCUMENT_END_BYTES = 64 * 1024;

export const storedDocumentSchema = z.object({ key: idSchema, format: z.enum(DOCUMENT_FORMATS) });
export type StoredDocument = z.infer<typeof storedDocumentSchema>;

const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP)/;
/** Readers look this far for the header, since some programs write something before it. */
const PDF_HEADER_WITHIN = 1024;

const latin1 = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

/** Judges a file by its bytes, whatever its name or claimed type, and refuses any other kind. */
export function documentFormatOf(head: Uint8Array, tail: Uint8Array): DocumentFormat {
  const start = latin1(head.subarray(0, PDF_HEADER_WITHIN));
  if (PHOTO_SIGNATURE.test(start)) return 'photo';
  if (!/%PDF-\d\.\d/.test(start)) {
    throw new Refusal(415, 'not_a_document', 'The file is not a PDF, JPEG, PNG or WebP.');
  }
  if (latin1(tail).includes('%%EOF')) return 'pdf';
  throw new Refusal(422, 'pdf_damaged', 'The PDF is damaged or incomplete.');
}
