// Bundles the server for the package: Node runs TypeScript everywhere except under node_modules.
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { IMPORT_WORKER } from '../apps/server/src/platform/paths.ts';
import { ROOT } from './lib/root.ts';

const outdir = join(ROOT, 'apps/server/dist/bundle');
const { dependencies } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8')) as {
  dependencies: Record<string, string>;
};

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: { cli: join(ROOT, 'apps/server/src/cli.ts'), 'import-worker': IMPORT_WORKER },
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node24',
  format: 'esm',
  // The package's own dependencies are those that load files: native code, or a thread's.
  external: Object.keys(dependencies),
  banner: {
    js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
