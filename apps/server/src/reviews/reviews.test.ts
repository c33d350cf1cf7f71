import { DAY } from '@railside/domain/core';
import { notificationsApi } from '@railside/domain/notifications';
import { providersApi } from '@railside/domain/providers';
import { reviewsApi, type Review } from '@railside/domain/reviews';
import { safetyApi } from '@railside/domain/safety';
import { describe, expect, it } from 'vitest';
import { completedLesson, testLesson } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { eraseReviews, hideReview } from './service.ts';

const server = await startTestServer();
const viewer = await server.user('rider');

/** A new rider, who has completed a lesson with this provider. */
async function pupil(coach: TestUser) {
  const rider = await server.user('rider', { credits: 80 });
  const lesson = await completedLesson(server, rider, coach);
  return {
    rider,
    itemId: lesson.id,
    post: (stars: number, text?: string): Promise<Review> =>
      rider.call(reviewsApi.post, { body: { itemId: lesson.id, stars, text } }),
    edit: ({ id }: Review, stars: number): Promise<Review> =>
      rider.call(reviewsApi.edit, { params: { id }, body: { stars } }),
  };
}

async function rating({ id }: TestUser): Promise<[number, number]> {
  const { ratingAvg, ratingCount } = await viewer.call(providersApi.get, { params: { id } });
  return [ratingAvg, ratingCount];
}

async function listed({ id }: TestUser, reader = viewer, limit = 4): Promise<Review[]> {
  const reviews: Review[] = [];
  let cursor: string | undefined;
  do {
    const page = await reader.call(reviewsApi.ofProvider, {
      params: { id },
      query: { limit, cursor },
    });
    reviews.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return reviews;
}

describe('reviews', () => {
  it('are only for the rider of a completed item, within the limits', async () => {
    const coach = await testProvider(server);
    const { rider, itemId, post } = await pupil(coach);
    const ahead = await testLesson(server, rider, coach, { startsInMin: 600 });
    const send = (user: TestUser, id: string): Promise<Review> =>
      user.call(reviewsApi.post, { body: { itemId: id, stars: 5 } });
    await expect(send(rider, ahead.id)).rejects.toMatchObject({ code: 'not_reviewable' });
    await expect(send(viewer, itemId)).rejects.toMatchObject({ status: 404 });
    await expect(send(coach, itemId)).rejects.toMatchObject({ status: 403 });
    for (const [stars, text] of [[0], [6], [4.5], [4, 'x'.repeat(1001)], [4, 'a\0b']] as const) {
      await expect(post(stars, text)).rejects.toMatchObject({ status: 400 });
    }
    expect(await rating(coach)).toEqual([0, 0]);
    const { id } = await post(4, 'x'.repeat(1000));
    const edit = viewer.call(reviewsApi.edit, { params: { id }, body: { stars: 1 } });
    await expect(edit).rejects.toMatchObject({ status: 404 });
    expect((await viewer.call(reviewsApi.ofItem, { query: { itemId } })).items).toEqual([]);
  });

  it('can be edited for 14 days from posting, which changes the average and not the count', async () => {
    const coach = await testProvider(server);
    const { post, edit } = await pupil(coach);
    const review = await post(5, 'Kept');
    await server.advance(14 * DAY);
    expect(await edit(review, 3)).toMatchObject({ stars: 3, text: 'Kept', edited: true });
    expect(await rating(coach)).toEqual([3, 1]);
    await server.advance(1);
    await expect(edit(review, 1)).rejects.toMatchObject({ code: 'review_locked' });
  });

  it('keep the average and count right while posts, edits and hiding race', async () => {
    const coach = await testProvider(server);
    const pupils = [];
    for (let count = 0; count < 10; count += 1) pupils.push(await pupil(coach));
    await Promise.all(
      pupils.map(async ({ post, edit }, index) => {
        const posts = await Promise.allSettled([post(1), post(2), post(3)]);
        const posted = posts.flatMap((result) =>
          result.status === 'fulfilled' ? result.value : [],
        );
        expect(posted).toHaveLength(1);
        for (const review of posted) {
          const hides = index < 2 ? [review.id, review.id] : [];
          await Promise.all([
            ...[5, 4, 1 + (index % 5)].map((stars) => edit(review, stars)),
            ...hides.map((id) => hideReview(server.ctx, id)),
          ]);
        }
      }),
    );
    const reviews = await listed(coach);
    expect(new Set(reviews.map((review) => review.id)).size).toBe(8);
    const [average, count] = await rating(coach);
    expect(count).toBe(8);
    expect(average).toBeCloseTo(reviews.reduce((sum, { stars }) => sum + stars, 0) / 8, 1);
  });

  it('count across a block, and do not reach the provider who made it', async () => {
    const coach = await testProvider(server);
    const { rider, itemId, post } = await pupil(coach);
    await coach.call(safetyApi.block, { params: { id: rider.id } });
    const inbox = await coach.call(notificationsApi.list);
    await post(1, 'Written after the block.');

    const seenBy = async (user: TestUser) =>
      (await user.call(reviewsApi.ofItem, { query: { itemId } })).items.length;
    expect([await seenBy(rider), await seenBy(coach)]).toEqual([1, 0]);
    expect(await coach.call(notificationsApi.list)).toEqual(inbox);
    expect(await rating(coach)).toEqual([1, 1]);
  });

  it('leave with their author’s account, and are kept from someone who blocked the author', async () => {
    const coach = await testProvider(server);
    const [staying, leaving] = [await pupil(coach), await pupil(coach)];
    await staying.post(5);
    await leaving.post(1);
    await eraseReviews(server.ctx, leaving.rider.id);
    expect(await rating(coach)).toEqual([5, 1]);
    const reader = await server.user('rider');
    await reader.call(safetyApi.block, { params: { id: staying.rider.id } });
    expect([(await listed(coach)).length, (await listed(coach, reader)).length]).toEqual([1, 0]);
  });
});
