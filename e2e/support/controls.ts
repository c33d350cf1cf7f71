// Finding and using the app's controls as a person does: by their role and their whole name.
import type { Locator, Page } from '@playwright/test';

/** Screens under the top one stay in the page, hidden, so these look only at what shows. */
export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export function press(page: Page, name: string | RegExp): Promise<void> {
  return button(page, name).click();
}

export function choose(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function write(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function fill(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) await write(page, name, text);
}
