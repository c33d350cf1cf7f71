import type { Locator } from '@playwright/test';

/**
 * Two taps on one spot, 200 ms apart by the browser's own stamps however busy the machine is. The
 * second lands on whatever is there by then.
 */
export async function doubleTap(target: Locator): Promise<void> {
  const page = target.page();
  await target.click({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error('There is nothing to tap.');
  const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const input = await page.context().newCDPSession(page);
  const firstAt = Date.now() / 1000;
  for (const timestamp of [firstAt, firstAt + 0.2]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      const event = { type, timestamp, button: 'left', clickCount: 1, ...spot } as const;
      await input.send('Input.dispatchMouseEvent', event);
    }
    await page.waitForTimeout(200);
  }
  await input.detach();
}
