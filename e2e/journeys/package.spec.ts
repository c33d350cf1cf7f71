import { join } from 'node:path';
import { test } from '@playwright/test';
import { temporaryFolder } from '../../apps/server/src/testing/cluster.ts';
import { ROOT } from '../../scripts/lib/root.ts';
import { expectDemoWorks, npm } from '../support/package.ts';

test('the packed package, installed elsewhere, runs the demo', async ({ browser }) => {
  test.slow();
  await using cleanup = new AsyncDisposableStack();
  const folder = await temporaryFolder(cleanup);
  const tarball = (await npm(ROOT, 'pack', '--silent', '--pack-destination', folder)).trim();
  await npm(
    folder,
    'install',
    '--prefix',
    folder,
    '--prefer-offline',
    '--no-audit',
    `./${tarball}`,
  );
  await expectDemoWorks(join(folder, 'node_modules/.bin/railside'), browser);
});
