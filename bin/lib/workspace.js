import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { CACHE, ROOT } from './places.js';
import { prependToPath, run, runSetupStep } from './process.js';
import { SERVER_ENVIRONMENT, SERVER_FLAGS } from './runtime.js';
import { TO_BUILD, useToolchain } from './toolchain.js';

const MODULES = join(ROOT, 'node_modules');

function installMatchesLockfile() {
  const installed = join(MODULES, '.pnpm', 'lock.yaml');
  return (
    existsSync(installed) &&
    readFileSync(installed).equals(readFileSync(join(ROOT, 'pnpm-lock.yaml')))
  );
}

/** Readies a checkout: the toolchain, the dependencies, and the settings that Expo needs. */
export async function prepareWorkspace() {
  await useToolchain(TO_BUILD);
  if (!installMatchesLockfile()) {
    // pnpm cannot take over a folder that `npm install` made.
    if (existsSync(join(MODULES, '.package-lock.json'))) rmSync(MODULES, { recursive: true });
    const args = ['install', '--frozen-lockfile', '--prod=false', '--reporter=append-only'];
    const env = { ...process.env, CI: 'true' };
    await runSetupStep('Installing dependencies', 'pnpm', args, { cwd: ROOT, env });
  }
  prependToPath(join(MODULES, '.bin'));
  process.env.EXPO_OFFLINE ??= '1';
  process.env.EXPO_NO_TELEMETRY ??= '1';
  process.env.EXPO_METRO_CACHE_OUTPUT_DIR ??= join(CACHE, 'metro');
}

/** Runs a file on the toolchain's Node. */
export function runScript(path, args = []) {
  return run('node', [join(ROOT, path), ...args]);
}

/** Like `runScript`, with a channel whose closing tells the server that its launcher was killed. */
export function runServer(path, args) {
  const env = { ...SERVER_ENVIRONMENT, ...process.env };
  return run('node', [...SERVER_FLAGS, join(ROOT, path), ...args], {
    env,
    stdio: [0, 1, 2, 'ipc'],
  });
}
