import type { Page } from '@playwright/test';
import { recordsApi, type SyncedRecord } from '@railside/domain/records';
import type { TestUser } from './fixtures.ts';

export const isApi = (url: URL): boolean => !url.pathname.startsWith('/app');

/** Cuts the app off from its server. Its own files still load, as an installed app's do. */
export async function loseSignal(page: Page): Promise<() => Promise<void>> {
  await page.route(isApi, (route) => route.abort('internetdisconnected'));
  return async () => {
    await page.unroute(isApi);
    await page.evaluate("dispatchEvent(new Event('online'))");
  };
}

/** What the server holds of one kind. */
export async function fieldsOnServer(
  rider: TestUser,
  kind: SyncedRecord['kind'],
): Promise<SyncedRecord['fields'][]> {
  const { items } = await rider.call(recordsApi.pull, { query: {} });
  return items.filter((item) => item.kind === kind && !item.deleted).map((item) => item.fields);
}

/** All that the app has stored in this browser, as text. */
export function stored(page: Page): Promise<string> {
  return page.context().storageState({ indexedDB: true }).then(JSON.stringify);
}
