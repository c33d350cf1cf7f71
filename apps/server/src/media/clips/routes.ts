import { clipsApi } from '@railside/domain/media';
import { eq } from 'drizzle-orm';
import { erasureDue } from '../../accounts/events.ts';
import { on } from '../../platform/events.ts';
import { serve } from '../../platform/http/endpoint.ts';
import type { Subject } from '../../platform/subject.ts';
import { recordsEdited } from '../../records/events.ts';
import { deletedIds } from '../../records/index.ts';
import { isAnyOf } from '../../records/store.ts';
import { cutClip } from './cutting.ts';
import { requestClip } from './request.ts';
import { pendingClips } from './tables.ts';

export const rideClips: Subject = {
  routes: [
    serve(clipsApi.cut, async (ctx, { user, params, body }) => {
      await requestClip(ctx, user.id, params.id, body);
      return { rideId: body.id };
    }),
  ],
  jobs: [cutClip],
  listeners: [
    on(recordsEdited, async (tx, { edits }) => {
      const rideIds = deletedIds(edits, 'ride');
      if (rideIds.length > 0)
        await tx.db.delete(pendingClips).where(isAnyOf(pendingClips.rideId, rideIds));
    }),
    on(erasureDue, async (tx, { id }) => {
      await tx.db.delete(pendingClips).where(eq(pendingClips.ownerId, id));
    }),
  ],
};
