import { notFound, Refusal, type Page, type PageQuery } from '@railside/domain/core';
import { reviewEditableUntil, type Review, type ReviewInput } from '@railside/domain/reviews';
import { and, eq, getTableColumns, not, or, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { notify, worded } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import { only, transact } from '../platform/db/database.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { announce } from '../platform/realtime/announce.ts';
import { pageBy } from '../platform/db/paging.ts';
import { eitherHasBlocked, notBlocked } from '../safety/blocks.ts';
import { reviewableItem } from './items.ts';
import { reviews } from './tables.ts';

type ReviewView = Answer<Review>;

async function pageOfReviews(
  ctx: Context,
  which: SQL | undefined,
  query: PageQuery = { limit: 1 },
): Promise<Page<ReviewView>> {
  const pager = pageBy(query, 'desc', reviews.createdAt, reviews.id);
  const rows = await ctx.db
    .select({ ...getTableColumns(reviews), riderName: users.displayName })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.riderId))
    .where(and(which, pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(
    rows.map((row) => ({
      ...row,
      editableUntil: reviewEditableUntil(row.createdAt).toISOString(),
    })),
    (row) => [row.createdAt, row.id],
  );
}

const involving = (userId: string): SQL | undefined =>
  or(eq(reviews.riderId, userId), eq(reviews.providerId, userId));

export function reviewsOfItem(
  ctx: Context,
  userId: string,
  itemId: string,
): Promise<Page<ReviewView>> {
  const visible = and(involving(userId), notBlocked(userId, reviews.riderId));
  return pageOfReviews(ctx, and(eq(reviews.itemId, itemId), visible));
}

export function reviewsOfProvider(
  ctx: Context,
  viewerId: string,
  providerId: string,
  query: PageQuery,
): Promise<Page<ReviewView>> {
  const visible = and(not(reviews.hidden), notBlocked(viewerId, reviews.riderId));
  return pageOfReviews(ctx, and(eq(reviews.providerId, providerId), visible), query);
}

/** Tells both people's open apps. The rating itself follows by a trigger on the table. */
async function changed(tx: Context, id: string): Promise<ReviewView> {
  const review = only((await pageOfReviews(tx, eq(reviews.id, id))).items);
  await announce(tx, [review.riderId, review.providerId], 'reviews', 'providers');
  return review;
}

export function postReview(
  ctx: Context,
  riderId: string,
  { itemId, stars, text = '' }: ReviewInput & { itemId: string },
): Promise<ReviewView> {
  return transact(ctx, async (tx) => {
    const item = await reviewableItem(tx, riderId, itemId);
    const [posted] = await tx.db
      .insert(reviews)
      .values({ ...item, riderId, itemId, stars, text, createdAt: tx.clock.now() })
      .onConflictDoNothing()
      .returning({ id: reviews.id });
    if (!posted) throw new Refusal(409, 'already_reviewed', 'You have already reviewed this.');
    const review = await changed(tx, posted.id);
    // The review stands, or a block would be a way to escape one. It just doesn't reach the provider.
    if (await eitherHasBlocked(tx, riderId, item.providerId)) return review;
    await notify(tx, item.providerId, {
      data: { kind: item.itemKind, id: itemId },
      text: worded('people.reviewed', { rider: review.riderName, stars }),
    });
    return review;
  });
}

export function editReview(
  ctx: Context,
  riderId: string,
  id: string,
  { stars, text }: ReviewInput,
): Promise<ReviewView> {
  return transact(ctx, async (tx) => {
    const own = and(eq(reviews.id, id), eq(reviews.riderId, riderId));
    const [review] = await tx.db.select().from(reviews).where(own).for('update');
    if (!review) throw notFound('review');
    if (tx.clock.now() > reviewEditableUntil(review.createdAt)) {
      throw new Refusal(409, 'review_locked', 'A review can be edited for 14 days.');
    }
    await tx.db.update(reviews).set({ stars, text, edited: true }).where(own);
    return changed(tx, id);
  });
}

/** Takes a review off its provider's profile and out of their rating. */
export function hideReview(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const { rowCount } = await tx.db
      .update(reviews)
      .set({ hidden: true })
      .where(eq(reviews.id, id));
    if (rowCount === 0) throw notFound('review');
    await changed(tx, id);
  });
}

export async function eraseReviews(tx: Context, userId: string): Promise<void> {
  await tx.db.delete(reviews).where(involving(userId));
}
