// Runs each file of e2e/soak/ in turn: NAME.spec.ts under Playwright, NAME.ts as a script.
import { spawnSync } from 'node:child_process';
import { globSync } from 'node:fs';
import { join } from 'node:path';
import { buildIfChanged, PAGES } from './lib/builds.ts';
import { ROOT } from './lib/root.ts';

const FOLDER = join(ROOT, 'e2e/soak');
const nameOf = (file: string): string => file.replace(/\..*/, '');

const files = globSync('*.ts', { cwd: FOLDER }).sort();
const asked = process.argv.slice(2);
if (!asked.every((name) => files.map(nameOf).includes(name))) {
  console.error(`Usage: npm run soak -- [${files.map(nameOf).join('] [')}]`);
  process.exit(2);
}

const count = { passed: 0, failed: 0 };
for (const file of files.filter((each) => asked.length === 0 || asked.includes(nameOf(each)))) {
  console.log(`\n== ${nameOf(file)}`);
  const inBrowser = file.endsWith('.spec.ts');
  if (inBrowser) await Promise.all(PAGES.map(buildIfChanged));
  const [program, args] = inBrowser
    ? ['playwright', ['test', '--config', 'e2e', join(FOLDER, file)]]
    : ['node', [join(FOLDER, file)]];
  const started = performance.now();
  const env = { ...process.env, SOAK: '1' };
  const { status } = spawnSync(program, args, { cwd: ROOT, env, stdio: 'inherit' });
  const outcome = status === 0 ? 'passed' : 'failed';
  count[outcome] += 1;
  console.log(
    `${nameOf(file)} ${outcome} in ${Math.round((performance.now() - started) / 1000)} s`,
  );
}
console.log(`\n${count.passed} passed, ${count.failed} failed`);
process.exitCode = count.failed === 0 ? 0 : 1;
