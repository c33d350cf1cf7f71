import { followApi } from '@railside/domain/media';
import { serve } from '../../platform/http/endpoint.ts';
import type { Subject } from '../../platform/subject.ts';
import { makeCloseUp } from './making.ts';
import { askForCloseUp, chooseHorse } from './requests.ts';

export const rideCloseUps: Subject = {
  routes: [
    serve(followApi.closeUp, async (ctx, { user, params, query }) => {
      const closeUp = await askForCloseUp(ctx, user, params.id);
      return query.views ? closeUp : { ...closeUp, views: [] };
    }),
    serve(followApi.choose, (ctx, { user, params, body }) =>
      chooseHorse(ctx, user, params.id, body),
    ),
  ],
  jobs: [makeCloseUp],
};
