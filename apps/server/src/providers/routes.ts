import { providersApi } from '@railside/domain/providers';
import { eq } from 'drizzle-orm';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { sendPortrait, withPortrait } from './portraits.ts';
import { apply, changeApproved, findProfile } from './profiles.ts';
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
    serve(providersApi.setPrices, (ctx, { user, body }) => changeApproved(ctx, user.id, body)),
  ],
  async eraseUser(ctx, user) {
    await ctx.db.delete(providerProfiles).where(eq(providerProfiles.userId, user.id));
  },
};
