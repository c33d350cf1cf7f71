import type { Page } from '@playwright/test';

/** Lets the next request to `path` reach the server, and loses its answer on the way back. */
export async function loseNextAnswer(page: Page, path: string): Promise<void> {
  await page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}
