import { HOUR } from '@railside/domain/core';
import { mediaApi } from '@railside/domain/media';
import { eq } from 'drizzle-orm';
import { erasureDue } from '../accounts/events.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { throttle } from '../platform/http/throttle.ts';
import { recordsEdited } from '../records/events.ts';
import { deletedIds } from '../records/index.ts';
import { deleteAttachedFiles, storeAttachedFile } from './attachments.ts';
import { storeDocument } from './documents.ts';
import { dropGrantsTo } from './grants.ts';
import { deleteBlob, deleteMediaWhere, deleteReplacedPhotos } from './library.ts';
import { fileBehindLink, signLink } from './links.ts';
import { storePhoto } from './photos.ts';
import { sendFile } from './send.ts';
import { storageUse } from './storage.ts';
import { media } from './tables.ts';

const PHOTO_ALLOWANCE = { tries: 120, windowMs: HOUR };

export const mediaLibrary: Subject = {
  routes: [
    serve(mediaApi.link, (ctx, { user, params, query, request }) =>
      signLink(ctx, user, {
        key: params.key,
        copy: query.copy ?? 'playback',
        origin: `${request.protocol}://${request.host}`,
      }),
    ),
    serve(mediaApi.file, async (ctx, { params, query, request, reply }) => {
      const file = await fileBehindLink(ctx, params.key, query.token);
      return sendFile(ctx, file, request, reply);
    }),
    serve(mediaApi.storage, (ctx, { user }) => storageUse(ctx, user.id)),
    serve(mediaApi.addPhoto, async (ctx, { user, query, file }) => {
      await throttle(ctx, `photos:${user.id}`, PHOTO_ALLOWANCE);
      const bytes = ctx.blobs.disk.guard(file);
      return { key: await storePhoto(ctx, { ...query, ownerId: user.id, bytes }) };
    }),
    serve(mediaApi.addDocument, async (ctx, { user, query, file }) => {
      await throttle(ctx, `photos:${user.id}`, PHOTO_ALLOWANCE);
      const store = user.role === 'rider' ? storeAttachedFile : storeDocument;
      return store(ctx, { ...query, ownerId: user.id, bytes: ctx.blobs.disk.guard(file) });
    }),
  ],
  jobs: [deleteBlob],
  listeners: [
    on(recordsEdited, (tx, { ownerId, edits }) => deleteReplacedPhotos(tx, ownerId, edits)),
    on(recordsEdited, (tx, { ownerId, edits }) =>
      deleteAttachedFiles(tx, ownerId, deletedIds(edits, 'attachment')),
    ),
    on(erasureDue, async (tx, { id }) => {
      await dropGrantsTo(tx, id);
      await deleteMediaWhere(tx, eq(media.ownerId, id));
    }),
  ],
};
