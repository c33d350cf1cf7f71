// npm runs this before it packs, and when it installs from git: the package holds built files.
import { launch } from './lib/process.js';
import { prepareWorkspace, runScript } from './lib/workspace.js';

const byPnpm = process.env.npm_config_user_agent?.startsWith('pnpm');
// A git install first runs `npm install` in its clone, and then packs, which comes here again.
const beforePacking = process.env._PACOTE_NO_PREPARE_ !== undefined;

if (!byPnpm && !beforePacking) {
  // pnpm obeys npm's settings, and these are about the install that is waiting for the package.
  for (const setting of ['global', 'location', 'prefix', 'dry_run', 'omit', 'json']) {
    delete process.env[`npm_config_${setting}`];
  }
  await launch(async () => {
    await prepareWorkspace();
    return (await runScript('scripts/build.ts')) || runScript('scripts/bundle.ts');
  });
}
