import { button } from '../support/controls.ts';
import { critiqueAt } from '../support/critiques.ts';
import { expect, test } from '../support/fixtures.ts';

test('links that are refused are renewed unnoticed, and the critique plays to its end', async ({
  server,
  open,
}) => {
  const { rider, id } = await critiqueAt(server, 'delivered');
  const refused = new Set<string>();
  const page = await open(rider, `/app/critiques/${id}`, {
    prepare: (tab) =>
      tab.route('**/media/*/file?*', (route) => {
        const { pathname } = new URL(route.request().url());
        if (refused.has(pathname) || route.request().resourceType() !== 'media')
          return route.continue();
        refused.add(pathname);
        return route.fulfill({ status: 403 });
      }),
  });
  await button(page, 'Play').click();
  await expect
    .poll(() => page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime))
    .toBeGreaterThan(1.9);
  expect(refused.size).toBe(2);
});
