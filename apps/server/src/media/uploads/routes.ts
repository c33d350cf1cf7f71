import { Refusal } from '@railside/domain/core';
import { chunkHeadersSchema, uploadsApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import type { FastifyRequest } from 'fastify';
import { erasureDue } from '../../accounts/events.ts';
import type { Context } from '../../platform/context.ts';
import { on } from '../../platform/events.ts';
import { bearerToken } from '../../platform/http/bearer.ts';
import { serve } from '../../platform/http/endpoint.ts';
import { checked } from '../../platform/http/errors.ts';
import type { Subject } from '../../platform/subject.ts';
import { recordsEdited } from '../../records/events.ts';
import type { UploadRow } from '../tables.ts';
import { COPY_JOBS } from '../video/copies.ts';
import { receiveChunk } from './chunks.ts';
import {
  cancelUpload,
  clearAbandonedUploads,
  deleteRideMedia,
  discardUploads,
  dropParts,
} from './discard.ts';
import { completeUpload, finishAfterCrash } from './finish.ts';
import { admittedUpload, openUpload, withTicket } from './open.ts';
import { deleteSpentPieces } from './pieces.ts';
import { rideWithProgress, statusOf } from './rows.ts';

/** These routes sign nobody in, so this names the owner: their transactions take that account's turns. */
async function asOwner<T>(
  ctx: Context,
  { params, request }: { params: { id: string }; request: FastifyRequest },
  work: (theirs: Context, upload: UploadRow) => Promise<T>,
): Promise<T> {
  const upload = await admittedUpload(ctx, params.id, bearerToken(request));
  return work({ ...ctx, accountId: upload.ownerId }, upload);
}

export const rideUploads: Subject = {
  routes: [
    serve(recordsApi.ride, (ctx, { user, params }) => rideWithProgress(ctx, user.id, params.id)),
    serve(uploadsApi.open, async (ctx, { user, params, body }) =>
      withTicket(ctx, await openUpload(ctx, user.id, params.id, body)),
    ),
    serve(uploadsApi.putChunk, (ctx, call) =>
      asOwner(ctx, call, async (theirs, upload) => {
        const headers = checked(chunkHeadersSchema, call.request.headers);
        try {
          return await receiveChunk(theirs, upload, {
            index: call.params.n,
            headers,
            body: call.file,
          });
        } catch (error) {
          // A browser reads no answer until it has sent the whole body, or the connection closes.
          if (error instanceof Refusal && error.code === 'cannot_resume') {
            call.reply.header('connection', 'close');
          }
          throw error;
        }
      }),
    ),
    serve(uploadsApi.status, (ctx, call) => asOwner(ctx, call, statusOf)),
    serve(uploadsApi.complete, async (ctx, call) =>
      statusOf(ctx, await asOwner(ctx, call, completeUpload)),
    ),
    serve(uploadsApi.cancel, (ctx, call) => asOwner(ctx, call, cancelUpload)),
  ],
  jobs: [finishAfterCrash, dropParts, deleteSpentPieces, ...COPY_JOBS],
  tidy: clearAbandonedUploads,
  listeners: [
    on(recordsEdited, (tx, { ownerId, edits }) => deleteRideMedia(tx, ownerId, edits)),
    on(erasureDue, (tx, { id }) => discardUploads(tx, id)),
  ],
};
