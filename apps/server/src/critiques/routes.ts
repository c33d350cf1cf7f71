import { critiquesApi as api } from '@railside/domain/critiques';
import { dealingsIn } from '../accounts/dealings.ts';
import { erasureDue } from '../accounts/events.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { providerSuspended } from '../providers/events.ts';
import { recordsEdited, rideUseAsked } from '../records/events.ts';
import { deletedIds } from '../records/index.ts';
import { personBlocked } from '../safety/events.ts';
import { itemsAsked } from '../wallet/items.ts';
import { holdCloseUp } from './close-up.ts';
import { deliverCritique } from './delivery.ts';
import { critiqueItems } from './items.ts';
import { expiry } from './moves.ts';
import { critiqueDetail, deliveredNarration, listCritiques } from './read.ts';
import {
  endCritique,
  deleteCritiquePlayback,
  endSuspendedWork,
  endWorkBetween,
  eraseCritiquesOf,
  relinkRide,
  rideIsUnderCritique,
} from './removal.ts';
import {
  acceptCritique,
  declineCritique,
  handBackCritique,
  openStudio,
  requestCritique,
  withdrawCritique,
} from './requests.ts';
import { followEdits } from './ride.ts';
import { critiqueRequests } from './tables.ts';
import { upgradeCritique } from './upgrade.ts';
import { discardVoice, heldVoice, receiveVoice } from './voice.ts';

export const critiqueFlow: Subject = {
  routes: [
    serve(api.request, async (ctx, { user, body }) =>
      critiqueDetail(ctx, user, await requestCritique(ctx, user.id, body)),
    ),
    serve(api.list, (ctx, { user, query }) => listCritiques(ctx, user, query, 'desc')),
    serve(api.queue, (ctx, { user, query }) =>
      listCritiques(ctx, user, { ...query, state: 'open' }, 'asc'),
    ),
    serve(api.get, (ctx, { user, params }) => critiqueDetail(ctx, user, params.id)),
    serve(api.narration, (ctx, { user, params }) => deliveredNarration(ctx, user, params.id)),
    serve(api.accept, async (ctx, { user, params: { id } }) => {
      await acceptCritique(ctx, user.id, id);
      return critiqueDetail(ctx, user, id);
    }),
    serve(api.decline, async (ctx, { user, params: { id }, body }) => {
      await declineCritique(ctx, user.id, id, body.reason);
      return critiqueDetail(ctx, user, id);
    }),
    serve(api.withdraw, async (ctx, { user, params: { id } }) => {
      await withdrawCritique(ctx, user.id, id);
      return critiqueDetail(ctx, user, id);
    }),
    serve(api.handBack, async (ctx, { user, params: { id }, body }) => {
      await handBackCritique(ctx, user.id, id, body.reason);
      return critiqueDetail(ctx, user, id);
    }),
    serve(api.open, async (ctx, { user, params: { id } }) => {
      await openStudio(ctx, user.id, id);
      return critiqueDetail(ctx, user, id);
    }),
    serve(api.holdCloseUp, (ctx, { user, params }) => holdCloseUp(ctx, user.id, params.id)),
    serve(api.voice, async (ctx, { user, params }) => ({
      items: await heldVoice(ctx, user.id, params.id),
      nextCursor: null,
    })),
    serve(api.putVoice, (ctx, { user, params, query, file }) =>
      receiveVoice(ctx, user.id, { ...params, ...query }, ctx.blobs.disk.guard(file)),
    ),
    serve(api.deleteVoice, (ctx, { user, params }) => discardVoice(ctx, user.id, params)),
    serve(api.deliver, async (ctx, { user, params: { id }, body }) => {
      await deliverCritique(ctx, user.id, id, body);
      return critiqueDetail(ctx, user, id);
    }),
  ],
  jobs: [expiry, endCritique, relinkRide, upgradeCritique],
  listeners: [
    dealingsIn(critiqueRequests),
    on(itemsAsked, critiqueItems),
    on(erasureDue, eraseCritiquesOf),
    on(providerSuspended, endSuspendedWork),
    on(personBlocked, (tx, { blockerId, blockedId }) => endWorkBetween(tx, blockerId, blockedId)),
    on(rideUseAsked, rideIsUnderCritique),
    on(recordsEdited, async (tx, { ownerId, edits }) => {
      await deleteCritiquePlayback(tx, ownerId, deletedIds(edits, 'ride'));
      await followEdits(tx, ownerId, edits);
    }),
  ],
};
