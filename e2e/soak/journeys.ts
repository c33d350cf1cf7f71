// The browser journeys that `npm test` has no time for.
import { execFileSync } from 'node:child_process';
import { buildIfChanged, PAGES } from '../../scripts/lib/builds.ts';

await Promise.all(PAGES.map(buildIfChanged));
execFileSync('playwright', ['test', '--config', 'e2e', '--grep', '@long'], {
  stdio: 'inherit',
  // With SOAK set, Playwright would look only in this folder.
  env: { ...process.env, SOAK: '' },
});
