import type { Page } from '@playwright/test';
import { temporaryFolder } from '../../apps/server/src/testing/cluster.ts';
import { SMALL_PHONE } from '../support/browser.ts';
import { button, press, shown } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { stored } from '../support/records.ts';
import { riderWithHorse, signIn, startBrowser, workerTakesOver } from '../support/webApp.ts';

test.use({ ownServer: { demo: false } });

async function newTab(beside: Page, path: string): Promise<Page> {
  const tab = await beside.context().newPage();
  await tab.goto(path);
  return tab;
}

test('a sign-in lasts across tabs and restarts, and the journal opens with no server', async ({
  server,
}) => {
  await using cleanup = new AsyncDisposableStack();
  const profile = await temporaryFolder(cleanup);
  const start = async (path: string): Promise<Page> => {
    const page = await cleanup.use(await startBrowser(profile, { baseURL: server.url })).newPage();
    await page.goto(path);
    return page;
  };
  const first = await start('/app/sign-in');
  await signIn(first, await riderWithHorse(server, 'Juniper'));
  await first.getByRole('tab', { name: 'Horses' }).click();
  await expect(shown(first, 'Juniper')).toBeVisible();
  await workerTakesOver(first);
  const devTools = await first.context().newCDPSession(first);
  const { url, errors, data = '' } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons) {
    await expect(await first.request.get(new URL(src, url).href)).toBeOK();
  }
  await first.context().close();

  await server.kill();
  const page = await start('/');
  await page.getByRole('tab', { name: 'Horses' }).click();
  await expect(shown(page, 'Juniper')).toBeVisible();

  const second = await test.step('two tabs refresh at once', async () => {
    await page.evaluate(() => {
      const session = JSON.parse(localStorage['railside.session']);
      localStorage['railside.session'] = JSON.stringify({ ...session, accessToken: 'stale' });
    });
    await page.goto('about:blank');
    await server.start();
    const [tab] = await Promise.all([newTab(page, '/app/wallet'), page.goto('/app/wallet')]);
    for (const each of [page, tab]) await expect(each.getByText('+70')).toBeVisible();
    return tab;
  });

  await test.step('both tabs follow a change of person', async () => {
    await press(page, 'Settings');
    await press(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await press(second, 'Sign in');
    await signIn(second, await riderWithHorse(server, 'Maple'));
    await page.getByRole('tab', { name: 'Horses' }).click();
    await expect(shown(page, 'Maple')).toBeVisible();
    expect(await stored(page)).not.toContain('Juniper');
  });
});

test('a shared computer keeps nothing that the server has, and leaving the page signs out', async ({
  server,
  open,
}) => {
  const rider = await riderWithHorse(server, 'Juniper');
  const page = await open(null, '/app/sign-in', SMALL_PHONE);
  const box = page.getByRole('checkbox', { name: 'This is a shared computer' });
  await box.click();
  await screenshot(page, 'web-app-sign-in');
  const shortened = page.waitForResponse('**/me/shared-computer');
  await signIn(page, rider);
  await page.getByRole('tab', { name: 'Horses' }).click();
  expect((await shortened).ok()).toBe(true);
  await page.reload();
  await expect(shown(page, 'Juniper')).toBeVisible();
  await expect(button(page, '70 credits').last()).toBeVisible();
  expect(await stored(page)).not.toMatch(/Juniper|available|Token|example\.com/);

  // As for a closed tab that is reopened: session storage comes back, a while after its page went.
  await page.goto('/health');
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.goBack();
  await press(page, 'Sign in');
  await expect(box).toBeChecked();
});
