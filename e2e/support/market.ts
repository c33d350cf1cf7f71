import type { Locator, Page } from '@playwright/test';
import { accessibilityFaults } from './axe.ts';
import { LAPTOP } from './browser.ts';
import { expect, type Open, type TestUser } from './fixtures.ts';

/** Signs a tab in to the console before it first loads. */
export async function signInConsole(tab: Page, operator: TestUser): Promise<void> {
  await tab.addInitScript(
    (session) => sessionStorage.setItem('railside.console.session', session),
    JSON.stringify(operator.session),
  );
}

export function openConsole(open: Open, operator: TestUser, page: string): Promise<Page> {
  return open(null, `/console/#${page}`, {
    ...LAPTOP,
    prepare: (tab) => signInConsole(tab, operator),
  });
}

/** Presses a console action and confirms its dialog, with the keyboard alone. */
export async function act(
  within: Page | Locator,
  name: string,
  ...fields: string[]
): Promise<void> {
  const button = within.getByRole('button', { name, exact: true });
  const page = button.page();
  await button.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  for (const text of fields) {
    await page.keyboard.insertText(text);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function expectAccessible(page: Page): Promise<void> {
  expect(await accessibilityFaults(page)).toEqual([]);
}

/** The cards of the Find tab. */
export function providerCards(page: Page): Locator {
  return page.getByRole('button', { name: /Critique for \d+ credit/ });
}
