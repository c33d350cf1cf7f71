import type { Page } from '@playwright/test';
import { SECOND } from '@railside/domain/core';
import type { Size } from '@railside/follow';
import { lap } from '../../apps/server/src/demo/farClip.ts';
import { farClip } from '../../apps/server/src/testing/farClip.ts';
import { bookedPair } from '../../apps/server/src/testing/rooms.ts';
import { LAPTOP, SMALL_PHONE } from '../support/browser.ts';
import { openSeat } from '../support/call.ts';
import { installCallProbe } from '../support/callProbe.ts';
import { button } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import {
  expectFollowed,
  LAP_SECONDS,
  momentOf,
  oneHorse,
  openStand,
  SMALL_PICTURE,
} from '../support/follow.ts';
import { glance } from '../support/horseCamera.ts';

test.setTimeout(600 * SECOND);

const followButton = (coach: Page) => coach.getByRole('checkbox', { name: 'Follow' });

async function expectWholePicture(coach: Page): Promise<void> {
  await expect(button(coach, 'Zoom, now 1.0×')).toBeVisible();
}

test('Follow outlasts whatever happens to the picture', async ({ server, open }) => {
  const [booked, clip] = await Promise.all([bookedPair(server, { startsInMin: 0 }), oneHorse()]);
  const [rider, coach] = await Promise.all([
    openStand(open, booked, clip),
    openSeat(open, booked, 'coach', { viewport: LAPTOP.viewport }),
  ]);
  const film = (size: Size | null) => rider.evaluate((to) => void (horseCameraSize = to), size);
  const hide = (value: boolean) =>
    coach.evaluate(
      (to) => void Object.defineProperty(document, 'hidden', { value: to, configurable: true }),
      value,
    );
  await followButton(coach).click();
  await expectFollowed(coach, clip);

  await test.step('a change of resolution', async () => {
    await film({ width: 480, height: 270 });
    await expectFollowed(coach, clip);
  });
  await test.step('a frozen picture', async () => {
    await film(null);
    await expectWholePicture(coach);
    await film(SMALL_PICTURE);
    await expectFollowed(coach, clip);
  });
  await test.step('a turned phone', async () => {
    await film({ width: 360, height: 640 });
    await expectWholePicture(coach);
    await screenshot(coach, 'call-follow-turned');
    await film(SMALL_PICTURE);
    await expectFollowed(coach, clip);
  });
  await test.step('a hidden tab', async () => {
    await hide(true);
    await expectWholePicture(coach);
    await hide(false);
    await expectFollowed(coach, clip);
  });
  await test.step("a reload of the rider's phone", async () => {
    await rider.reload();
    await expectFollowed(coach, clip);
  });
  await test.step("a reload of the coach's browser", async () => {
    await coach.reload();
    await expectFollowed(coach, clip);
  });
});

test('a tap on the inset chooses between two horses', async ({ server, open }) => {
  const actors = (['bay', 'grey'] as const).map((look, index) => ({
    look,
    at: lap(LAP_SECONDS, 0.11, 0.14, index / 2),
  }));
  const clip = await farClip({ ...SMALL_PICTURE, seconds: LAP_SECONDS, actors });
  const booked = await bookedPair(server, { startsInMin: 0 });
  const [, coach] = await Promise.all([
    openStand(open, booked, clip),
    openSeat(open, booked, 'coach', { viewport: LAPTOP.viewport }),
  ]);
  await followButton(coach).click();

  for (const actor of [1, 0]) {
    await expect(coach.getByText('Tap the horse to follow')).toBeVisible();
    await screenshot(coach, 'call-follow-two');
    const inset = (await coach.getByLabel('The whole arena').boundingBox())!;
    const place = async () => clip.horseAt(momentOf((await glance(coach)).coat, clip), actor);
    // At the ends of the arena the two are far apart, and slow across the picture.
    await expect.poll(async () => (await place()).x, { intervals: [100] }).toBeGreaterThan(0.72);
    const { x, y, w, h } = await place();
    await coach.mouse.click(
      inset.x + (x + w / 2) * inset.width,
      inset.y + (y + h / 2) * inset.height,
    );
    await expectFollowed(coach, clip, actor);
  }
});

test.describe('the demo', () => {
  test.use({ ownServer: { demoData: true } });

  test('has a far horse for a camera, which is followed in 1080 lines', async ({
    server,
    open,
  }) => {
    const booked = await bookedPair(server, { startsInMin: 0 });
    const [rider, coach] = await Promise.all([
      open(booked.rider, `/app/arena-check?lessonId=${booked.lesson.id}`, {
        ...SMALL_PHONE,
        prepare: installCallProbe,
      }),
      openSeat(open, booked, 'coach', { viewport: LAPTOP.viewport }),
    ]);
    const demoCamera = rider.getByRole('switch', { name: 'Demo camera' });
    await demoCamera.click();
    await expect(demoCamera).toBeChecked();
    await screenshot(rider, 'call-demo-camera');
    await button(rider, 'Join lesson').click();
    await followButton(coach).click();
    await expect(button(coach, /^Zoom, now [2-5]/)).toBeVisible({ timeout: 60 * SECOND });

    // A busy processor may send fewer lines than the encoder is given, so that is what is read.
    const linesEncoded = (): Promise<number> =>
      rider.evaluate(() => {
        const senders = [...callProbe.peers].flatMap((peer) => peer.getSenders());
        const sender = senders.find(({ track }) => track?.kind === 'video');
        const scale = sender?.getParameters().encodings[0]?.scaleResolutionDownBy;
        return (sender?.track?.getSettings().height ?? 0) / (scale ?? 1);
      });
    await expect.poll(linesEncoded, { timeout: 120 * SECOND }).toBe(1080);
    await screenshot(coach, 'call-demo-follow');
    await followButton(coach).click();
    await expect.poll(linesEncoded).toBe(720);
  });
});
