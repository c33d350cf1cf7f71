import { z } from 'zod';
import {
  DAY,
  idParams,
  idSchema,
  instantSchema,
  later,
  pageOf,
  pageQuery,
  route,
} from '../core/index.ts';
import { ITEM_KINDS } from '../wallet/index.ts';

export const MAX_STARS = 5;
export const MAX_REVIEW_TEXT = 1000;
const EDITABLE_FOR_MS = 14 * DAY;

/** The 14 days run from the posting; an edit does not renew them. */
export function reviewEditableUntil(createdAt: Date): Date {
  return later(createdAt, EDITABLE_FOR_MS);
}

export const reviewInputSchema = z.object({
  stars: z.int().min(1).max(MAX_STARS),
  text: z.string().trim().max(MAX_REVIEW_TEXT).optional(),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  riderId: idSchema,
  riderName: z.string(),
  providerId: idSchema,
  itemId: idSchema,
  itemKind: z.enum(ITEM_KINDS),
  stars: z.int(),
  text: z.string(),
  edited: z.boolean(),
  /** An operator took it off the profile and out of the average. */
  hidden: z.boolean(),
  createdAt: instantSchema,
  editableUntil: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewsApi = {
  post: route({
    method: 'POST',
    path: '/reviews',
    summary: 'Review a delivered critique or a completed lesson, once, refunded or not',
    access: 'rider',
    idempotent: true,
    body: reviewInputSchema.extend({ itemId: idSchema }),
    response: reviewSchema,
  }),
  edit: route({
    method: 'PUT',
    path: '/reviews/:id',
    summary: 'Change your review, for 14 days after posting it',
    access: 'rider',
    params: idParams,
    body: reviewInputSchema,
    response: reviewSchema,
  }),
  ofItem: route({
    method: 'GET',
    path: '/reviews',
    summary: 'The review, if there is one, of a critique or lesson of yours',
    access: 'user',
    query: z.object({ itemId: idSchema }),
    response: pageOf(reviewSchema),
  }),
  ofProvider: route({
    method: 'GET',
    path: '/providers/:id/reviews',
    summary: "A provider's reviews, newest first",
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: pageOf(reviewSchema),
  }),
};
