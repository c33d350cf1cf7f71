import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { setPassword } from '../../apps/server/src/accounts/passwords.ts';
import type { TestUser } from '../../apps/server/src/testing/people.ts';
import type { ServerProcess } from '../../apps/server/src/testing/process.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { chromiumOptions, PHONE } from './browser.ts';
import { press, write } from './controls.ts';

const PASSWORD = 'a long enough password';

/** A browser that keeps everything in `profile`, so that it can be closed and started again. */
export function startBrowser(
  profile: string,
  options: BrowserContextOptions,
  flags: string[] = [],
): Promise<BrowserContext> {
  const all = { ...chromiumOptions(flags), ...PHONE, serviceWorkers: 'allow', ...options } as const;
  return chromium.launchPersistentContext(profile, all);
}

/** A rider who has a horse, and a password for `signIn`. */
export async function riderWithHorse(server: ServerProcess, name: string): Promise<TestUser> {
  const rider = await server.user('rider', { credits: 70 });
  await createRecord(rider, 'horse', { name });
  await setPassword(server.ctx, rider.id, PASSWORD);
  return rider;
}

/** Fills in the sign-in form that `page` shows. */
export async function signIn(page: Page, { email }: TestUser): Promise<void> {
  await write(page, 'Email', email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press(page, 'Sign in');
}

export async function workerTakesOver(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

/** The path of each file that the service worker holds. */
export function keptFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const lists = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(lists)).flat().map(({ url }) => new URL(url).pathname);
  });
}
