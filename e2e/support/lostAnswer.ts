import type { Page } from '@playwright/test';

/** Lets the next change sent to `path` reach the server, and loses its answer on the way back. */
export async function loseNextAnswer(page: Page, path: string): Promise<void> {
  let lost = false;
  await page.route(`**${path}`, async (route) => {
    // A list often has the same address, and may be fetched at any moment.
    if (lost || route.request().method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}
