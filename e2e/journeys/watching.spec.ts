import { noteTime, lessonsApi } from '@railside/domain/lessons';
import {
  agreedLesson,
  hangUp,
  replayReady,
  sendPieces,
  testPieces,
} from '../../apps/server/src/testing/replays.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { button, press, shown } from '../support/controls.ts';
import { look, picture, scrubTo } from '../support/critiques.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { layoutFaults } from '../support/layout.ts';

test('a rider plays a mark, cuts a part that starts on its frame, and deletes the replay', async ({
  server,
  open,
}) => {
  const booked = await agreedLesson(server);
  const { rider, provider, lesson } = booked;
  await sendPieces(booked, 0, await testPieces(6));
  for (const [atSec, kind, text] of [
    [14, 'fix', 'Inside rein higher'],
    [600, 'good', ''],
  ] as const) {
    const params = { id: lesson.id, noteId: crypto.randomUUID() };
    await provider.call(lessonsApi.saveNote, { params, body: { atSec, kind, text } });
  }
  await hangUp(server, booked);
  const { rideId } = (await replayReady(server, booked)).video;

  const page = await open(rider, `/app/lessons/${lesson.id}`, SMALL_PHONE);
  await expect(shown(page, 'Not in the replay')).toBeVisible();
  await button(page, /^Highlights/).scrollIntoViewIfNeeded();
  await screenshot(page, 'replay-lesson');
  await button(page, new RegExp(`^${noteTime(14)}`)).click();
  await expect(page.getByTestId('mark-words')).toHaveText(/To fix\s+Inside rein higher/);
  const playedFrom = () =>
    picture(page)
      .locator('video')
      .evaluate((video: HTMLVideoElement) => video.played.length && video.played.start(0));
  await expect.poll(playedFrom).toBeCloseTo(4, 1);
  await screenshot(page, 'replay-player');

  await press(page, 'Cut a part');
  await scrubTo(page, 1, 19.2);
  await press(page, 'Start here');
  await press(page, 'End 5 seconds earlier');
  await expect(page.getByText('0:13 long, of up to 10:00')).toBeVisible();
  expect(await layoutFaults(page)).toEqual([]);
  await screenshot(page, 'replay-cut');
  await press(page, 'Save as a ride');
  await expect(button(page, 'Request a critique')).toBeVisible();
  await button(page, /^Play the ride, 0:13/).click();
  await expect.poll(async () => (await look(page)).frame).toBe(30);

  await page.goto(`/app/rides/${rideId}`);
  await expect(button(page, 'Cut a part for a critique')).toBeVisible();
  await screenshot(page, 'replay-ride');
  await press(page, 'Delete the replay');
  await press(page, 'Delete');
  await expect(button(page, 'Choose video')).toBeVisible();
});
