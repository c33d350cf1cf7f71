import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../..');

/** Runs the Vitest files whose paths hold `filter`, and throws if any test fails. */
export function runVitest(filter: string): void {
  execFileSync(join(ROOT, 'node_modules/.bin/vitest'), ['run', filter], {
    cwd: ROOT,
    stdio: 'inherit',
  });
}
