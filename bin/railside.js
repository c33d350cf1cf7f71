#!/usr/bin/env node
// The `railside` command. Plain JavaScript, because it may start on a Node too old for the server.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/places.js';
import { launch } from './lib/process.js';
import { TO_RUN, useToolchain } from './lib/toolchain.js';
import { prepareWorkspace, runScript, runServer } from './lib/workspace.js';

const SOURCE = 'apps/server/src/cli.ts';
const BUNDLE = 'apps/server/dist/bundle/cli.js';

const args = process.argv.slice(2);

await launch(async () => {
  if (existsSync(join(ROOT, SOURCE))) {
    await prepareWorkspace();
    const servesPages = ['demo', 'serve'].includes(args[0]);
    const code = await runScript('scripts/build.ts', servesPages ? [] : ['server']);
    if (code !== 0) return code;
  } else {
    await useToolchain(TO_RUN);
  }
  return runServer(BUNDLE, args);
});
