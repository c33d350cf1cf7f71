import type { Page } from '@playwright/test';
import { expect } from './fixtures.ts';

function storedValues(): Promise<string> {
  return new Promise((resolve) => {
    const opening = indexedDB.open('railside');
    opening.onsuccess = () => {
      const all = opening.result.transaction('values').objectStore('values').getAll();
      all.onsuccess = () => resolve(all.result.join());
      opening.result.close();
    };
  });
}

/** Reloads once `typed` is stored. A test, unlike a person, can reload within the write itself. */
export async function reloadAfterTyping(page: Page, typed: string): Promise<void> {
  await expect.poll(() => page.evaluate(storedValues)).toContain(typed);
  await page.reload();
}
