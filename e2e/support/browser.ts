import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import type { Session } from '@railside/domain/accounts';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
  colorScheme: 'dark',
  permissions: ['camera', 'microphone', 'notifications'],
  // Or every page would download the whole app. A test of the worker passes 'allow' to `open`.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

export const SMALL_PHONE = { viewport: { width: 375, height: 667 } };
export const SMALL_SIDEWAYS = { viewport: { width: 667, height: 375 } };
export const TABLET = { viewport: { width: 820, height: 1180 } };
export const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

function chromiumPath(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  // The headless shell opens a page for less than half of the full browser's CPU time.
  const onPath = ['chromium-headless-shell', 'chromium'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? onPath.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Put chromium on PATH, or name it in CHROMIUM_PATH.');
  return path;
}

/** The machine's Chromium, with a fake camera and microphone, talking only to loopback. */
export function chromiumOptions(moreFlags: string[] = []): LaunchOptions {
  return {
    executablePath: chromiumPath(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
      '--autoplay-policy=no-user-gesture-required',
      '--disable-background-networking',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ...moreFlags,
    ],
  };
}

/** Signs the tab in before the app first loads. Signing out, and reloading, then work as usual. */
export async function signInTab(page: Page, session: Session): Promise<void> {
  await page.addInitScript((stored) => {
    if (!location.protocol.startsWith('http') || sessionStorage.getItem('test.signedIn')) return;
    sessionStorage.setItem('test.signedIn', 'yes');
    sessionStorage.setItem('railside.session', stored);
  }, JSON.stringify(session));
}
