import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { ROOT } from './lib/root.ts';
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

const PROGRAMS = ['apps/server', 'apps/console', 'apps/mobile', 'apps/mobile/worker'];
const PROJECTS = ['packages/domain', 'packages/client', 'packages/follow', ...PROGRAMS, '.'];

/** The Vitest files whose paths hold one of `filters`, or all of them. */
function unitTests(...filters: string[]): Step {
  return {
    name: 'unit',
    command: (report) => [
      'vitest',
      ...['run', ...filters, '--maxWorkers', String(cores)],
      ...['--reporter', 'dot', '--reporter', 'json', '--outputFile.json', report],
    ],
    count: jestCount,
  };
}

// The browser tests take longest and wait for the build, so those two come first.
const STEPS: Step[] = [
  { name: 'build', command: () => ['node', 'scripts/build.ts'] },
  {
    name: 'browser',
    after: 'build',
    command: () => [
      'playwright',
      ...['test', '--config', 'e2e', '--grep-invert', '@long', '--reporter', 'list,json'],
    ],
    env: (report) => ({ PLAYWRIGHT_JSON_OUTPUT_FILE: report }),
    count: playwrightCount,
  },
  unitTests(),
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

/** Tests that need no server, and the server's tests of money and of who may call each route. */
const ALWAYS_QUICK = [
  'packages/',
  'scripts/',
  'apps/mobile/',
  'apps/console/',
  'apps/server/src/wallet/',
  'apps/server/src/access.test.ts',
];

/** For everyday work: no builds, no browser and no screens, and the rest only where there are edits. */
function quickSteps(): Step[] {
  const git = (...args: string[]): string[] =>
    execFileSync('git', [...args, '-z'], { cwd: ROOT, encoding: 'utf8' }).split('\0');
  const edited = [
    ...git('diff', 'HEAD', '--name-only', '--diff-filter=d'),
    ...git('ls-files', '--others', '--exclude-standard'),
  ].filter(Boolean);
  const code = edited.filter((path) => /\.[jt]sx?$/.test(path));
  const subjects = edited.flatMap((path) => /^apps\/server\/src\/[^/]+\//.exec(path)?.[0] ?? []);
  const steps: Step[] = [
    { name: 'types', command: () => ['tsc', '--build', ...PROGRAMS] },
    unitTests(...ALWAYS_QUICK, ...new Set(subjects)),
  ];
  if (code.length > 0) {
    const options = ['--max-warnings', '0', '--no-warn-ignored'];
    steps.push({ name: 'lint', command: () => ['eslint', ...options, ...code] });
  }
  if (edited.length > 0) {
    const options = ['--check', '--ignore-unknown'];
    steps.push({ name: 'format', command: () => ['prettier', ...options, ...edited] });
  }
  return steps;
}

function stepsNamed(names: string[]): Step[] {
  if (!names.every((name) => STEPS.some((step) => step.name === name))) {
    console.error(`Usage: npm test -- quick | [${STEPS.map((step) => step.name).join('] [')}]`);
    process.exit(2);
  }
  const chosen = STEPS.filter((step) => names.length === 0 || names.includes(step.name));
  return STEPS.filter(
    (step) => chosen.includes(step) || chosen.some(({ after }) => after === step.name),
  );
}

const asked = process.argv.slice(2);
const steps = asked.join() === 'quick' ? quickSteps() : stepsNamed(asked);

console.log(`Running ${steps.map((step) => step.name).join(', ')} on ${cores} cores`);
const { passed, failed } = await runSteps(steps, Math.max(2, cores - 1));
console.log(`\nFinished in ${Math.round(process.uptime())} s\n${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
