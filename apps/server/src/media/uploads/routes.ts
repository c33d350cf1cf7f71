import { uploadsApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import type { FastifyRequest } from 'fastify';
import { bearerToken } from '../../accounts/callers.ts';
import type { Context } from '../../platform/context.ts';
import { serve } from '../../platform/endpoint.ts';
import type { Subject } from '../../platform/subject.ts';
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
import { admittedUpload, openUpload, ticketFor } from './open.ts';
import { rideWithProgress, statusOf } from './rows.ts';

function admitted(
  ctx: Context,
  { params, request }: { params: { id: string }; request: FastifyRequest },
): Promise<UploadRow> {
  return admittedUpload(ctx, params.id, bearerToken(request));
}

export const rideUploads: Subject = {
  routes: [
    serve(recordsApi.ride, (ctx, { user, params }) => rideWithProgress(ctx, user.id, params.id)),
    serve(uploadsApi.open, async (ctx, { user, params, body }) =>
      ticketFor(ctx, await openUpload(ctx, user.id, params.id, body)),
    ),
    serve(uploadsApi.putChunk, async (ctx, call) => {
      const stated = call.request.headers['content-length'];
      return receiveChunk(ctx, await admitted(ctx, call), {
        index: call.params.n,
        statedLength: stated === undefined ? undefined : Number(stated),
        body: call.file,
      });
    }),
    serve(uploadsApi.status, async (ctx, call) => statusOf(ctx, await admitted(ctx, call))),
    serve(uploadsApi.complete, async (ctx, call) =>
      statusOf(ctx, await completeUpload(ctx, await admitted(ctx, call))),
    ),
    serve(uploadsApi.cancel, async (ctx, call) => cancelUpload(ctx, await admitted(ctx, call))),
  ],
  jobs: [finishAfterCrash, dropParts, ...COPY_JOBS],
  tidy: clearAbandonedUploads,
  recordsEdited: deleteRideMedia,
  eraseUser: (ctx, user) => discardUploads(ctx, user.id),
};
