import type { Locator, Page } from '@playwright/test';
import { press } from './controls.ts';

export const composer = (page: Page): Locator =>
  page.getByRole('textbox', { name: 'Write a message' }).filter({ visible: true });

/** The messages on screen, newest first. */
export const bubbles = (page: Page): Locator =>
  page.getByTestId('message').filter({ visible: true });

export async function say(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await press(page, 'Send');
}
