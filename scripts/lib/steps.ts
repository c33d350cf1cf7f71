import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import { setPriority, getPriority } from 'node:os';
import { join } from 'node:path';
import { ROOT } from './root.ts';

export interface Count {
  passed: number;
  failed: number;
}

export interface Step {
  name: string;
  /** `report` is where a test runner should write its JSON report. */
  command: (report: string) => [string, ...string[]];
  folder?: string;
  env?: (report: string) => Record<string, string>;
  /** A step that has to pass first. */
  after?: string;
  /** The step has no time limits of its own, so it gives way to those that do. */
  patient?: true;
  count?: (report: string) => Count;
}

const LOGS = join(ROOT, '.cache/test');
const STEP_LIMIT_MS = 30 * 60 * 1000;
const LOWEST_PRIORITY = 19;
/** Just above the server's idle video work, which would otherwise starve beside the other tests. */
const TEST_PRIORITY = 16;

/** A step that fails without a failed test (lint, a crashed runner) counts as one failure. */
async function runStep(step: Step): Promise<Count> {
  const report = join(LOGS, `${step.name}.json`);
  const logPath = join(LOGS, `${step.name}.log`);
  rmSync(report, { force: true });
  const log = openSync(logPath, 'w');
  const [program, ...args] = step.command(report);
  const started = performance.now();
  const child = spawn(program, args, {
    cwd: join(ROOT, step.folder ?? ''),
    env: { ...process.env, ...step.env?.(report) },
    stdio: ['ignore', log, log],
    timeout: STEP_LIMIT_MS,
  });
  const priority = Math.max(getPriority(), step.patient ? LOWEST_PRIORITY : TEST_PRIORITY);
  if (child.pid) setPriority(child.pid, priority);
  const [code] = await once(child, 'exit');
  closeSync(log);

  const tests = existsSync(report) ? step.count?.(readFileSync(report, 'utf8')) : undefined;
  const count = {
    passed: tests?.passed ?? 0,
    failed: Math.max(tests?.failed ?? 0, code === 0 ? 0 : 1),
  };
  if (count.failed > 0) console.log(`\n${readFileSync(logPath, 'utf8')}`);
  const seconds = `${Math.round((performance.now() - started) / 1000)} s`;
  const detail = tests ? `  ${tests.passed} of ${tests.passed + tests.failed} tests` : '';
  console.log(
    `${count.failed ? 'FAIL' : 'ok  '} ${step.name.padEnd(10)}${seconds.padStart(6)}${detail}`,
  );
  return count;
}

/**
 * Runs steps `lanes` at a time. A free lane takes the first step that is ready, and one patient step
 * always runs besides, in the time that the others spend waiting.
 */
export async function runSteps(steps: Step[], lanes: number): Promise<Count> {
  mkdirSync(LOGS, { recursive: true });
  const waiting = new Set(steps);
  const running = new Map<string, Promise<void>>();
  const results = new Map<string, Count>();
  const isReady = ({ after }: Step): boolean => after === undefined || results.has(after);
  const hasRoom = ({ patient }: Step): boolean => {
    const patientRunning = steps.some((step) => step.patient && running.has(step.name));
    return running.size < lanes + Number(patientRunning) || (!!patient && !patientRunning);
  };

  while (waiting.size + running.size > 0) {
    const step = [...waiting].find((next) => isReady(next) && hasRoom(next));
    if (!step) {
      await Promise.race(running.values());
      continue;
    }
    waiting.delete(step);
    if (step.after && results.get(step.after)?.failed) {
      console.log(`FAIL ${step.name} did not run, because ${step.after} failed`);
      results.set(step.name, { passed: 0, failed: 1 });
      continue;
    }
    const finished = runStep(step).then((count) => {
      running.delete(step.name);
      results.set(step.name, count);
    });
    running.set(step.name, finished);
  }

  return [...results.values()].reduce((total, count) => ({
    passed: total.passed + count.passed,
    failed: total.failed + count.failed,
  }));
}
