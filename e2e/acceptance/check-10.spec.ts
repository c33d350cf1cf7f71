import { lessonsApi } from '@railside/domain/lessons';
import { bookedPair } from '../../apps/server/src/testing/rooms.ts';
import { expectVoiceAndPicture, openSeat } from '../support/call.ts';
import { expect, test } from '../support/fixtures.ts';

test('check 10: both people tap Join, two-way video connects and the lesson is live', async ({
  server,
  open,
}) => {
  const booked = await bookedPair(server, { startsInMin: 4 });
  const { id } = booked.lesson;
  const way = { path: `/app/lessons/${id}` };
  const [rider, coach] = await Promise.all([
    openSeat(open, booked, 'camera', way),
    openSeat(open, booked, 'coach', way),
  ]);

  await coach.getByRole('button', { name: /^Join/ }).click();
  await coach.getByRole('button', { name: 'Join lesson' }).click();
  await rider.getByRole('button', { name: /^Join/ }).click();
  await expect(rider.getByText('We can hear you')).toBeVisible();
  await rider.getByRole('button', { name: 'Join lesson' }).click();

  await expectVoiceAndPicture(rider, coach);
  for (const picture of [
    rider.getByLabel('Live picture of Test Trainer'),
    coach.getByLabel('Live picture of Test Rider'),
  ]) {
    await expect
      .poll(() => picture.evaluate((video: HTMLVideoElement) => video.videoWidth))
      .toBeGreaterThan(0);
  }
  expect(await booked.rider.call(lessonsApi.get, { params: { id } })).toMatchObject({
    status: 'live',
  });
});
