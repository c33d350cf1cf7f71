import { z } from 'zod';
import { idParams, idSchema, route } from '../core/index.ts';
import { CHUNK_BYTES } from './chunks.ts';
import { MAX_DOCUMENT_BYTES, storedDocumentSchema } from './documents.ts';
import { spanSchema } from './clips.ts';
import { MAX_PHOTO_BYTES } from './limits.ts';
import {
  audienceSchema,
  mediaLinkSchema,
  openedUploadSchema,
  uploadOutcomeSchema,
  uploadStatusSchema,
} from './schemas.ts';
import { storageUseSchema } from './storage.ts';

const keyParams = z.object({ key: idSchema });

/** The `public` routes here take the upload's token or its owner's access token. */
export const uploadsApi = {
  open: route({
    method: 'POST',
    path: '/rides/:id/uploads',
    summary: "Start uploading a ride's video, in place of any unfinished upload",
    access: 'rider',
    params: idParams,
    body: z.object({
      sizeBytes: z.int().min(1),
      durationSec: z.number().min(0).optional(),
      /** Keeps only this part, of up to 10 minutes. The file may then be of any length. */
      span: spanSchema.optional(),
      /** The caller's name for the file. Repeating it returns the same upload. */
      fileId: idSchema.optional(),
      /** Refuses to take another upload's place, so that two phones never take turns at it. */
      unlessReplaced: z.boolean().optional(),
    }),
    response: openedUploadSchema,
  }),
  putChunk: route({
    method: 'PUT',
    path: '/uploads/:id/chunks/:n',
    summary:
      'Store one chunk, or with a Content-Range header the rest of one that was cut. The last to arrive completes the upload',
    access: 'public',
    params: idParams.extend({ n: z.coerce.number<number>().int().min(0) }),
    fileBytes: CHUNK_BYTES,
    response: uploadOutcomeSchema,
  }),
  status: route({
    method: 'GET',
    path: '/uploads/:id',
    summary: 'The chunks received so far, whole and cut',
    access: 'public',
    params: idParams,
    response: uploadStatusSchema,
  }),
  complete: route({
    method: 'POST',
    path: '/uploads/:id/complete',
    summary: 'Finish an upload, or learn why its file was refused. Safe to repeat',
    access: 'public',
    params: idParams,
    response: uploadStatusSchema,
  }),
  cancel: route({
    method: 'DELETE',
    path: '/uploads/:id',
    summary: 'Give up an unfinished upload. The ride stays',
    access: 'public',
    params: idParams,
  }),
};

export const mediaApi = {
  link: route({
    method: 'GET',
    path: '/media/:key/link',
    summary: "A short-lived link. For a ride's videoKey, to its best playback copy",
    access: 'user',
    params: keyParams,
    /** `original` is the file as it was uploaded, and is its owner's alone. `close` is the close-up. */
    query: z.object({ copy: z.enum(['playback', 'close', 'original']).optional() }),
    response: mediaLinkSchema,
  }),
  file: route({
    method: 'GET',
    path: '/media/:key/file',
    summary: 'The bytes behind a signed link, with Range',
    access: 'public',
    params: keyParams,
    query: z.object({ token: z.string().max(200) }),
  }),
  storage: route({
    method: 'GET',
    path: '/me/storage',
    summary: 'How much media the account has stored, and how much it may',
    access: 'user',
    response: storageUseSchema,
  }),
  addPhoto: route({
    method: 'POST',
    path: '/photos',
    summary: 'Store a photo, resized and without metadata',
    access: 'user',
    /** A phone that is offline picks the `key` itself and sends the photo later. */
    query: z.object({ audience: audienceSchema.optional(), key: idSchema.optional() }),
    fileBytes: MAX_PHOTO_BYTES,
    response: z.object({ key: idSchema }),
  }),
  addDocument: route({
    method: 'POST',
    path: '/documents',
    summary: 'Store a private PDF, or a photo of a document at a size to read, without metadata',
    access: 'user',
    query: z.object({ key: idSchema.optional() }),
    fileBytes: MAX_DOCUMENT_BYTES,
    response: storedDocumentSchema,
  }),
};
