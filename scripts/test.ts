import { availableParallelism } from 'node:os';
import { runSteps, type Count, type Step } from './lib/steps.ts';

const cores = availableParallelism();
const halfTheCores = String(Math.max(1, Math.floor(cores / 2)));

function jestCount(report: string): Count {
  const totals = JSON.parse(report) as { numPassedTests: number; numFailedTests: number };
  return { passed: totals.numPassedTests, failed: totals.numFailedTests };
}

function playwrightCount(report: string): Count {
  const { stats } = JSON.parse(report) as {
    stats: { expected: number; flaky: number; unexpected: number };
  };
  return { passed: stats.expected + stats.flaky, failed: stats.unexpected };
}

const PROJECTS = [
  'packages/domain',
  'packages/client',
  'apps/server',
  'apps/console',
  'apps/mobile',
  '.',
];

// The browser tests take longest and wait for the build, so those two come first.
const STEPS: Step[] = [
  { name: 'build', command: () => ['node', 'scripts/build.ts'] },
  {
    name: 'browser',
    after: 'build',
    command: () => ['playwright', 'test', '--config', 'e2e', '--reporter', 'list,json'],
    env: (report) => ({ PLAYWRIGHT_JSON_OUTPUT_FILE: report }),
    count: playwrightCount,
  },
  {
    name: 'unit',
    command: (report) => [
      'vitest',
      ...['run', '--maxWorkers', String(cores), '--reporter', 'dot', '--reporter', 'json'],
      ...['--outputFile.json', report],
    ],
    count: jestCount,
  },
  {
    name: 'phone',
    folder: 'apps/mobile',
    command: (report) => ['jest', '--maxWorkers', halfTheCores, '--json', '--outputFile', report],
    count: jestCount,
  },
  { name: 'bundles', patient: true, command: () => ['node', 'scripts/build.ts', 'phone'] },
  { name: 'lint', patient: true, command: () => ['eslint', '--max-warnings', '0'] },
  { name: 'types', patient: true, command: () => ['tsc', '--build', ...PROJECTS] },
  { name: 'format', patient: true, command: () => ['prettier', '--check', '--cache', '.'] },
];

const asked = process.argv.slice(2);
if (!asked.every((name) => STEPS.some((step) => step.name === name))) {
  console.error(`Usage: npm test -- [${STEPS.map((step) => step.name).join('] [')}]`);
  process.exit(2);
}
const chosen = STEPS.filter((step) => asked.length === 0 || asked.includes(step.name));
const steps = STEPS.filter(
  (step) => chosen.includes(step) || chosen.some(({ after }) => after === step.name),
);

console.log(`Running ${steps.map((step) => step.name).join(', ')} on ${cores} cores`);
const { passed, failed } = await runSteps(steps, Math.max(2, cores - 1));
console.log(`\nFinished in ${Math.round(process.uptime())} s\n${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
