#!/usr/bin/env node
// The `railside` command. Plain JavaScript, because it may start on a Node too old for the server.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/places.js';
import { launch } from './lib/process.js';
import { TO_RUN, useToolchain } from './lib/toolchain.js';
import { prepareWorkspace, runScript, runServer } from './lib/workspace.js';

const SOURCE = 'apps/server/src/cli.ts';
const PRELOAD = new URL('../apps/server/src/platform/preload.ts', import.meta.url).href;
const BUNDLE = 'apps/server/dist/bundle/cli.js';

const args = process.argv.slice(2);

await launch(async () => {
  if (!existsSync(join(ROOT, SOURCE))) {
    await useToolchain(TO_RUN);
    return runServer(BUNDLE, args);
  }
  await prepareWorkspace();
  const built = ['demo', 'serve'].includes(args[0]) ? await runScript('scripts/build.ts') : 0;
  return built || runServer(SOURCE, args, ['--import', PRELOAD]);
});
