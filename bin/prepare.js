// npm runs this before it packs, and when it installs from git: the package holds built files.
import { lstatSync, mkdirSync, readdirSync, renameSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { launch } from './lib/process.js';
import { prepareWorkspace, runScript } from './lib/workspace.js';

const { env } = process;

/**
 * In `npm install --global git+…`, the install that npm runs in its clone is global too. It sets the
 * real installation's folder aside for a link to the clone, which is about to be deleted.
 */
function undoGlobalLink() {
  const modules = join(env.npm_config_global_prefix, 'lib/node_modules');
  const installed = join(modules, 'railside');
  if (!lstatSync(installed, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  unlinkSync(installed);
  const setAside = readdirSync(modules).find((name) => name.startsWith('.railside-'));
  if (setAside) renameSync(join(modules, setAside), installed);
  else mkdirSync(installed);
}

async function buildPackage() {
  // pnpm obeys npm's settings, and these are about the install that is waiting for the package.
  for (const setting of ['global', 'location', 'prefix', 'dry_run', 'omit', 'json']) {
    delete env[`npm_config_${setting}`];
  }
  await prepareWorkspace();
  return runScript('scripts/build.ts');
}

if (env._PACOTE_NO_PREPARE_ !== undefined) {
  // This is a git install's `npm install` in its clone. It packs next, which comes here again.
  if (env.npm_config_global === 'true' || env.npm_config_location === 'global') undoGlobalLink();
} else if (!env.npm_config_user_agent?.startsWith('pnpm')) {
  await launch(buildPackage);
}
