import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { test } from '@playwright/test';
import { MINUTE } from '@railside/domain/core';
import { temporaryFolder } from '../../apps/server/src/testing/cluster.ts';
import { ROOT } from '../../scripts/lib/root.ts';
import { expectDemoWorks, npm } from '../support/package.ts';

const INSTALLS = [
  { where: 'in a project', flags: [], command: 'node_modules/.bin/railside' },
  { where: 'globally', flags: ['--global'], command: 'bin/railside' },
];

for (const { where, flags, command } of INSTALLS) {
  test(`the last commit, installed ${where} from git, runs the demo`, async ({ browser }) => {
    test.setTimeout(20 * MINUTE);
    await using cleanup = new AsyncDisposableStack();
    const folder = await temporaryFolder(cleanup);
    await npm(folder, 'install', ...flags, '--prefix', folder, `git+${pathToFileURL(ROOT).href}`);
    await expectDemoWorks(join(folder, command), browser);
  });
}
