import { providersApi } from '@railside/domain/providers';
import { eq } from 'drizzle-orm';
import { erasureDue } from '../accounts/events.ts';
import { dropGrantsTo } from '../media/grants.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { reportTargetAsked } from '../safety/events.ts';
import { providerSuspended } from './events.ts';
import { pageRoutes } from './page/routes.ts';
import { sendPortrait, withPortrait } from './portraits.ts';
import { apply, changeApproved, findProfile, setPrices } from './profiles.ts';
import { reportedProfile } from './reported.ts';
import { listedProvider, searchProviders } from './search.ts';
import { providerProfiles } from './tables.ts';

export const providers: Subject = {
  routes: [
    serve(providersApi.search, (ctx, { user, query }) => searchProviders(ctx, user.id, query)),
    serve(providersApi.get, (ctx, { user, params }) => listedProvider(ctx, params.id, user.id)),
    serve(providersApi.photo, (ctx, { params, query, request, reply }) =>
      sendPortrait(ctx, { ...params, ...query }, request, reply),
    ),
    serve(providersApi.mine, async (ctx, { user }) => ({
      profile: await findProfile(ctx, user.id),
    })),
    serve(providersApi.apply, (ctx, { user, body }) =>
      withPortrait(ctx, user.id, body.photoKey, (tx) => apply(tx, user.id, body)),
    ),
    serve(providersApi.edit, (ctx, { user, body }) =>
      withPortrait(ctx, user.id, body.photoKey, (tx) => changeApproved(tx, user.id, body)),
    ),
    serve(providersApi.setPrices, (ctx, { user, body }) => setPrices(ctx, user.id, body)),
    ...pageRoutes,
  ],
  listeners: [
    on(reportTargetAsked, reportedProfile),
    on(providerSuspended, dropGrantsTo),
    on(erasureDue, async ({ db }, { id }) => {
      await db.delete(providerProfiles).where(eq(providerProfiles.userId, id));
    }),
  ],
};
