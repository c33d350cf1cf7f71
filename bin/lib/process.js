import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, constants as files } from 'node:fs';
import { constants } from 'node:os';
import { delimiter, join } from 'node:path';

/** Something that the person has to put right. It is printed without a stack. */
export class SetupError extends Error {}

/** Progress goes to stderr, so that a command's own output can be piped. */
export function progress(text) {
  process.stderr.write(`• ${text}\n`);
}

export function findProgram(name) {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find((path) => {
      try {
        accessSync(path, files.X_OK);
        return true;
      } catch {
        return false;
      }
    });
}

export function prependToPath(folder) {
  process.env.PATH = `${folder}${delimiter}${process.env.PATH ?? ''}`;
}

/** Runs a program to its end, passing on any request to stop, and returns its exit code. */
export async function run(program, args, options = {}) {
  const child = spawn(program, args, { stdio: 'inherit', ...options });
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'];
  const forward = (signal) => child.kill(signal);
  for (const signal of signals) process.on(signal, forward);
  try {
    const [code, signal] = await once(child, 'exit');
    return code ?? 128 + constants.signals[signal];
  } finally {
    for (const signal of signals) process.off(signal, forward);
  }
}

export async function runSetupStep(title, program, args, options = {}) {
  progress(title);
  const code = await run(program, args, { stdio: ['ignore', 2, 2], ...options });
  if (code !== 0) throw new SetupError(`${title} failed: ${program} ended with code ${code}.`);
}

/** Runs a launcher, whose result is the process's exit code. */
export async function launch(main) {
  try {
    process.exitCode = await main();
  } catch (error) {
    console.error(error instanceof SetupError ? `\n${error.message}` : error);
    process.exitCode = 1;
  }
}
