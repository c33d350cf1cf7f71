import { bookedPair } from '../../apps/server/src/testing/rooms.ts';
import { LAPTOP, SMALL_PHONE, SMALL_SIDEWAYS } from '../support/browser.ts';
import { openSeat } from '../support/call.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { expectFollowed, oneHorse, openStand } from '../support/follow.ts';
import { glance } from '../support/horseCamera.ts';

const SIDES = ['x', 'y', 'w', 'h'] as const;

test("the coach's picture follows a far horse, and a drag or a key takes over", async ({
  server,
  open,
}) => {
  const [booked, clip] = await Promise.all([bookedPair(server, { startsInMin: 0 }), oneHorse()]);
  const [, coach] = await Promise.all([
    openStand(open, booked, clip),
    openSeat(open, booked, 'coach', { viewport: LAPTOP.viewport }),
  ]);
  const follow = coach.getByRole('checkbox', { name: 'Follow' });

  await follow.click();
  await expectFollowed(coach, clip);
  const { view, marked } = await glance(coach);
  for (const side of SIDES) expect(marked?.[side]).toBeCloseTo(view[side], 1);
  await screenshot(coach, 'call-follow-laptop');

  await coach.mouse.move(400, 300);
  await coach.mouse.down();
  await coach.mouse.move(440, 300, { steps: 2 });
  await coach.mouse.up();
  await expect(coach.getByText('Press F to follow again')).toBeVisible();
  const held = await glance(coach);
  await expect
    .poll(async () => Math.abs((await glance(coach)).coat.x - held.coat.x))
    .toBeGreaterThan(0.05);
  const later = await glance(coach);
  for (const side of SIDES) expect(later.view[side]).toBeCloseTo(held.view[side], 6);

  await coach.keyboard.press('f');
  await expect(follow).toBeChecked();
  await coach.keyboard.press('ArrowUp');
  await expect(follow).not.toBeChecked();
  await follow.click();
  await coach.setViewportSize(SMALL_PHONE.viewport);
  await screenshot(coach, 'call-follow-upright');
  await coach.setViewportSize(SMALL_SIDEWAYS.viewport);
  await screenshot(coach, 'call-follow-sideways');

  await coach.keyboard.press('f');
  await expect(coach.getByLabel('The whole arena')).toBeHidden();
  expect((await glance(coach)).view.w).toBeCloseTo(1);
});
