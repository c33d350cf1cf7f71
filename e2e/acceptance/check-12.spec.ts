import { providersApi } from '@railside/domain/providers';
import { reviewsApi } from '@railside/domain/reviews';
import { completedLesson } from '../../apps/server/src/testing/lessons.ts';
import { button } from '../support/controls.ts';
import { critiqueAt } from '../support/critiques.ts';
import { expect, test } from '../support/fixtures.ts';

test('check 12: a 4-star review adds one to the count and updates the average', async ({
  server,
  open,
}) => {
  const { rider, provider, id } = await critiqueAt(server, 'delivered');
  const earlier = await server.user('rider', { credits: 40 });
  const lesson = await completedLesson(server, earlier, provider);
  await earlier.call(reviewsApi.post, { body: { itemId: lesson.id, stars: 5 } });
  const profile = () => rider.call(providersApi.get, { params: { id: provider.id } });
  expect(await profile()).toMatchObject({ ratingCount: 1, ratingAvg: 5 });

  const page = await open(rider, `/app/critiques/${id}`);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('What should other riders know?').fill('Clear, and easy to ride.');
  await button(page, 'Post review').click();
  await expect(button(page, 'Edit review')).toBeVisible();
  expect(await profile()).toMatchObject({ ratingCount: 2, ratingAvg: 4.5 });

  const profilePage = await open(earlier, `/app/providers/${provider.id}`);
  await expect(profilePage.getByText('Clear, and easy to ride.')).toBeVisible();
  await expect(profilePage.getByText(/4\.5/).filter({ visible: true })).toBeVisible();
});
