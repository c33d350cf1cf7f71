// The three-phone property test, which takes many more runs when SOAK is set.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

execFileSync(
  join(import.meta.dirname, '../../node_modules/.bin/vitest'),
  ['run', 'journal/convergence'],
  {
    cwd: join(import.meta.dirname, '../..'),
    stdio: 'inherit',
  },
);
