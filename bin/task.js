// Behind every npm script. Plain JavaScript, because it may start on a Node too old for the rest.
import { launch, run } from './lib/process.js';
import { useTestPrograms } from './lib/toolchain.js';
import { prepareWorkspace, runScript } from './lib/workspace.js';

/** `builds` is what must be up to date first; see scripts/build.ts. */
const TASKS = {
  build: { script: 'scripts/build.ts' },
  dev: { script: 'scripts/dev.ts', builds: ['web', 'console'] },
  test: { script: 'scripts/test.ts', tests: true },
  e2e: {
    script: 'node_modules/@playwright/test/cli.js',
    args: ['test', '--config', 'e2e'],
    builds: ['web', 'console'],
    tests: true,
  },
  bench: { script: 'bench/run.ts', tests: true },
  soak: { script: 'scripts/soak.ts', tests: true },
};

const [name, ...userArgs] = process.argv.slice(2);

await launch(async () => {
  await prepareWorkspace();
  if (name === 'tool') return run(userArgs[0] ?? 'bash', userArgs.slice(1));
  const { script, args = [], builds, tests } = TASKS[name];
  if (tests) await useTestPrograms();
  const built = builds ? await runScript('scripts/build.ts', builds) : 0;
  return built || runScript(script, [...args, ...userArgs]);
});
