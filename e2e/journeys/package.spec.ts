import { test } from '@playwright/test';
import { expectDemoWorks, installPacked } from '../support/package.ts';

test('the packed package, installed elsewhere, runs the demo', async ({ browser }) => {
  test.slow();
  await using cleanup = new AsyncDisposableStack();
  await expectDemoWorks(await installPacked(cleanup), browser);
});
