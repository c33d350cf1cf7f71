import type { Page } from '@playwright/test';
import { press } from './controls.ts';

type Chosen = string | string[] | { name: string; mimeType: string; buffer: Buffer };

/** Presses a button that opens the system's picker, and picks a file. */
export async function chooseFile(page: Page, button: string, file: Chosen): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(file);
}

export function chooseVideo(page: Page, file: Chosen): Promise<void> {
  return chooseFile(page, 'Choose video', file);
}

export interface ChunkGate {
  /** The number of every chunk that the page has tried to send, in order. */
  tried: number[];
  /** Lets every chunk through from now on. Those that were held are lost. */
  open(): void;
}

/** Lets the first `passing` chunks of an upload through, and leaves the rest hanging in mid-air. */
export async function holdChunks(page: Page, passing: number): Promise<ChunkGate> {
  const tried: number[] = [];
  let limit = passing;
  await page.route('**/uploads/*/chunks/*', async (route) => {
    const index = Number(route.request().url().split('/').at(-1));
    tried.push(index);
    if (index < limit) await route.continue();
  });
  return { tried, open: () => (limit = Infinity) };
}
