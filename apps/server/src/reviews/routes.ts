import { reviewsApi } from '@railside/domain/reviews';
import { erasureDue } from '../accounts/events.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { reportTargetAsked } from '../safety/events.ts';
import { reportedReview } from './reported.ts';
import {
  editReview,
  eraseReviews,
  postReview,
  reviewsOfItem,
  reviewsOfProvider,
} from './service.ts';

export const providerReviews: Subject = {
  routes: [
    serve(reviewsApi.post, (ctx, { user, body }) => postReview(ctx, user.id, body)),
    serve(reviewsApi.edit, (ctx, { user, params, body }) =>
      editReview(ctx, user.id, params.id, body),
    ),
    serve(reviewsApi.ofItem, (ctx, { user, query }) => reviewsOfItem(ctx, user.id, query.itemId)),
    serve(reviewsApi.ofProvider, (ctx, { user, params, query }) =>
      reviewsOfProvider(ctx, user.id, params.id, query),
    ),
  ],
  listeners: [
    on(reportTargetAsked, reportedReview),
    on(erasureDue, (tx, { id }) => eraseReviews(tx, id)),
  ],
};
