import { critiquesApi } from '@railside/domain/critiques';
import {
  button,
  crashAndReopen,
  critiqueAt,
  draw,
  narrateUntil,
  narrationSeconds,
  shown,
} from '../support/critiques.ts';
import { expect, test } from '../support/fixtures.ts';
import { layoutFaults } from '../support/layout.ts';
import { choose, loseSignal, write } from '../support/records.ts';

test('a draft outlives an abrupt close and a lost signal, and is delivered once', async ({
  server,
  open,
}) => {
  const { rider, provider, id } = await critiqueAt(server, 'accepted');
  const crashing = await open(provider, `/app/critiques/${id}/studio`, {
    viewport: { width: 320, height: 640 },
  });
  await button(crashing, 'Record voice').click();
  await choose(crashing, 'Circle');
  await draw(crashing, [0.5, 0.5], [0.6, 0.5]);
  await narrateUntil(crashing, 1);
  await button(crashing, 'Pause voice').click();
  await expect(button(crashing, 'Resume voice')).toBeEnabled();
  expect(await layoutFaults(crashing)).toEqual([]);
  const saved = await shown(crashing, /^Paused /).textContent();
  await button(crashing, 'Resume voice').click();
  await choose(crashing, 'Freehand');
  await draw(crashing, [0.2, 0.5], [0.3, 0.7], [0.4, 0.5]);

  const page = await crashAndReopen(crashing, provider);
  await expect(shown(page, /^Paused /)).toHaveText(saved ?? '');
  await button(page, 'Resume voice').click();
  await narrateUntil(page, (await narrationSeconds(page)) + 2);
  await button(page, 'Finish').click();

  await test.step('the preview plays across both segments', async () => {
    await button(page, 'Play').click();
    const timeline = page.getByRole('slider');
    const last = Number(await timeline.getAttribute('aria-valuemax')) - 1;
    await expect(timeline).toHaveAttribute('aria-valuenow', String(last));
  });

  const regainSignal = await loseSignal(page);
  await write(page, 'Summary', 'Sit deeper into the stop, and keep your eyes up.');
  await button(page, 'Add an item').click();
  await write(page, 'Item 1', 'Ride without stirrups');
  await button(page, 'Send critique').click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await regainSignal();
  await expect(shown(page, 'You earned 16 credits')).toBeVisible();
  await expect(shown(page, 'Ride without stirrups').first()).toBeVisible();
  const { annotations } = await rider.call(critiquesApi.narration, { params: { id } });
  expect(annotations.map(({ shape }) => shape)).toEqual(['circle']);
});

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
