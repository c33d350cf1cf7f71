// The server runs as a bundle: loading its thousands of modules one by one more than doubles its
// memory, and Node runs no TypeScript under node_modules, where the package is installed.
import { readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { build } from 'esbuild';
import { ifSourcesChanged } from './outputs.ts';
import { ROOT } from './root.ts';

const SERVER = 'apps/server';
const SOURCES = [
  `${SERVER}/{src/**,*.json}`,
  'packages/{domain,follow}/**',
  'package.json',
  'scripts/lib/bundle.ts',
];
const BUNDLES = {
  shipped: { entry: 'src/cli.ts', output: 'dist/bundle' },
  testing: { entry: 'src/testing/process-main.ts', output: 'dist/testing' },
};

async function writeBundle(entry: string, outdir: string): Promise<void> {
  const { dependencies } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8')) as {
    dependencies: Record<string, string>;
  };
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      [parse(entry).name]: join(SERVER, entry),
      'import-worker': join(SERVER, 'src/imports/reading/worker.ts'),
      'follow-worker': join(SERVER, 'src/media/closeups/analysis.ts'),
    },
    outdir,
    bundle: true,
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
}

/** The path of a program that runs the server as its sources are now. */
export async function bundleServer(name: keyof typeof BUNDLES): Promise<string> {
  const { entry, output } = BUNDLES[name];
  const sources = { patterns: SOURCES, testHelpers: name === 'testing' };
  const bundle = { name: `server-${name}`, folder: SERVER, output, sources };
  await ifSourcesChanged(bundle, (outdir) => writeBundle(entry, outdir));
  return join(ROOT, SERVER, output, `${parse(entry).name}.js`);
}
