import type { Page } from '@playwright/test';
import { critiquesApi } from '@railside/domain/critiques';
import { TEST_SUMMARY } from '../../apps/server/src/testing/critiques.ts';
import { SMALL_PHONE, SMALL_SIDEWAYS } from '../support/browser.ts';
import { button, choose, shown } from '../support/controls.ts';
import {
  critiqueAt,
  drag,
  draw,
  finishAndSend,
  look,
  narrateUntil,
  narrationSeconds,
  picture,
  type Spot,
} from '../support/critiques.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';

/** Where the whole video lies, in widths and heights of what shows of it. */
async function videoPlace(page: Page): Promise<{ left: number; top: number; scale: number }> {
  const [shows, whole] = await Promise.all(
    [picture(page), picture(page).locator('video')].map((part) => part.boundingBox()),
  );
  if (!shows || !whole) throw new Error('There is no picture.');
  return {
    left: (whole.x - shows.x) / shows.width,
    top: (whole.y - shows.y) / shows.height,
    scale: whole.width / shows.width,
  };
}

function near(left: number, top: number, scale: number): Record<string, unknown> {
  const about = (value: number): unknown => expect.closeTo(value, 1);
  return { left: about(left), top: about(top), scale: about(scale) };
}

/** Spreads two fingers about a spot, to twice their distance. */
async function spread(page: Page, [x, y]: Spot): Promise<void> {
  const box = await picture(page).boundingBox();
  if (!box) throw new Error('There is no picture.');
  const devTools = await page.context().newCDPSession(page);
  const fingers = (reach: number) =>
    [-reach, reach].map((aside, id) => ({
      id,
      x: box.x + x * box.width + aside,
      y: box.y + y * box.height,
    }));
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
  for (const reach of [25, 30, 35, 40]) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingers(reach),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the rider sees the zoom that the provider made, with each drawing on its spot', async ({
  server,
  open,
}) => {
  const { rider, provider, id } = await critiqueAt(server, 'in_review');
  const studio = await open(provider, `/app/critiques/${id}/studio`, SMALL_PHONE);
  const expectPlace = (page: Page, left: number, top: number, scale: number) =>
    expect.poll(() => videoPlace(page)).toEqual(near(left, top, scale));
  await button(studio, 'Record voice').click();
  await choose(studio, 'Line');
  await draw(studio, [0.2, 0.6], [0.4, 0.6]);

  await spread(studio, [0.25, 0.75]);
  await expectPlace(studio, -0.25, -0.75, 2);
  await studio.getByRole('switch', { name: 'Move the picture' }).click();
  await drag(studio, picture(studio), [0.3, 0.8], [0.55, 0.55]);
  await expectPlace(studio, 0, -1, 2);
  await choose(studio, 'Line');
  await draw(studio, [0.4, 0.7], [0.7, 0.7]);
  await screenshot(studio, 'studio-zoomed');
  await narrateUntil(studio, (await narrationSeconds(studio)) + 2);
  await button(studio, 'Pause voice').click();
  await expect(shown(studio, 'Draft saved on this device')).toBeVisible();

  await studio.reload();
  await expectPlace(studio, 0, -1, 2);
  await picture(studio).hover();
  await studio.mouse.wheel(0, -400);
  await expectPlace(studio, -0.5, -2.5, 4);
  await studio.keyboard.press('0');
  await expectPlace(studio, 0, 0, 1);
  await finishAndSend(studio, TEST_SUMMARY);
  await expect(shown(studio, 'You earned 16 credits')).toBeVisible();
  const { annotations } = await rider.call(critiquesApi.narration, { params: { id } });
  expect(annotations.map(({ points }) => points[0])).toEqual(
    [
      [0.2, 0.6],
      [0.2, 0.85],
    ].map((point) => point.map((value) => expect.closeTo(value, 1))),
  );

  const page = await open(rider, `/app/critiques/${id}`, SMALL_SIDEWAYS);
  await expectPlace(page, 0, 0, 1);
  await button(page, 'Full screen').click();
  await drag(page, page.getByRole('slider'), [0.5, 0.5], [0.98, 0.5]);
  await expectPlace(page, 0, -1, 2);
  await expect
    .poll(async () => {
      const { isRed } = await look(page);
      return [isRed([0.6, 0.2]), isRed([0.55, 0.7]), isRed([0.3, 0.6])];
    })
    .toEqual([true, true, false]);
  await screenshot(page, 'critique-zoomed');
});
