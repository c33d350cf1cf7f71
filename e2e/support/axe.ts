import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Axe's serious and critical findings, one line an element. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  // Loading axe takes longer than running it, so a page gets it once.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const loaded = (window as unknown as { axe: typeof axe }).axe;
    const { violations } = await loaded.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}
