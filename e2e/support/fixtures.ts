import { join } from 'node:path';
import { test as base, type BrowserContextOptions, type Page } from '@playwright/test';
import { temporaryFolder } from '../../apps/server/src/testing/cluster.ts';
import { copyOfDemo } from '../../apps/server/src/testing/demo.ts';
import type { TestUser } from '../../apps/server/src/testing/people.ts';
import {
  launchServer,
  type LaunchOptions,
  type ServerProcess,
} from '../../apps/server/src/testing/process.ts';
import { signInTab } from './browser.ts';
import { clusterOfRun, type RunningCluster } from './database.ts';

export { expect } from '@playwright/test';
export type { ServerProcess, TestUser };

/** Opens `path` (such as `/app/horses`) on a phone of its own, signed in as `user` if given. */
export type Open = (
  user: TestUser | null,
  path?: string,
  options?: BrowserContextOptions & { prepare?: (page: Page) => Promise<unknown> },
) => Promise<Page>;

interface Fixtures {
  /** Tests share one server and make their own users. Set this for a server of the test's own. */
  ownServer: LaunchOptions | undefined;
  /** Running, and on the real time, at the start of each test. */
  server: ServerProcess;
  /** An uncaught error in a page that this opens fails the test. */
  open: Open;
}

interface WorkerFixtures {
  cluster: RunningCluster;
  sharedServer: () => Promise<ServerProcess>;
}

const START_LIMIT_MS = 120_000;

export const test = base.extend<Fixtures, WorkerFixtures>({
  cluster: [({}, use) => use(clusterOfRun()), { scope: 'worker' }],

  sharedServer: [
    async ({ cluster }, use) => {
      await using cleanup = new AsyncDisposableStack();
      let server: ServerProcess | undefined;
      await use(
        async () => (server ??= cleanup.use(await launchServer({ clusterUrl: cluster.url }))),
      );
    },
    { scope: 'worker', timeout: START_LIMIT_MS },
  ],

  ownServer: [undefined, { option: true }],

  async server({ cluster, sharedServer, ownServer }, use, testInfo) {
    await using cleanup = new AsyncDisposableStack();
    const demo = ownServer?.demoData
      ? await copyOfDemo(cluster, await temporaryFolder(cleanup))
      : {};
    const environment = { ...demo, ...ownServer?.environment };
    await using own =
      ownServer && (await launchServer({ clusterUrl: cluster.url, ...ownServer, environment }));
    const server = own ?? (await sharedServer());
    await server.resetClock();
    await server.start();
    const logStart = server.output().length;
    await use(server);
    const body = server.output().slice(logStart);
    if (body && testInfo.status !== 'passed') await testInfo.attach('server log', { body });
  },

  baseURL: ({ server }, use) => use(server.url),

  async open({ browser, server }, use) {
    await using cleanup = new AsyncDisposableStack();
    const errors: Error[] = [];
    await use(async (user, path = '/app/', { prepare, ...options } = {}) => {
      const context = cleanup.use(await browser.newContext({ baseURL: server.url, ...options }));
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error));
      if (user) await signInTab(page, user.session);
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    base.expect(errors, 'uncaught errors in a page').toEqual([]);
  },
});

/** Saves .cache/screenshots/NAME.png when SCREENSHOTS is set, and otherwise costs nothing. */
export async function screenshot(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) return;
  // Entrance animations run in JavaScript, where Playwright cannot finish them early.
  await page.waitForTimeout(700);
  await page.screenshot({
    path: join(import.meta.dirname, `../../.cache/screenshots/${name}.png`),
  });
}
