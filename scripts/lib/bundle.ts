// The server runs as a bundle: loading its thousands of modules one by one more than doubles its
// memory, and Node runs no TypeScript under node_modules, where the package is installed.
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { build } from 'esbuild';
import { IMPORT_WORKER } from '../../apps/server/src/platform/paths.ts';
import { ROOT } from './root.ts';
import { ifSourcesChanged } from './sources.ts';

const SERVER = 'apps/server';
const BUNDLES = {
  shipped: { entry: 'src/cli.ts', output: 'dist/bundle' },
  testing: { entry: 'src/testing/process-main.ts', output: 'dist/testing' },
};

async function writeBundle(entry: string, outdir: string): Promise<void> {
  const { dependencies } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8')) as {
    dependencies: Record<string, string>;
  };
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: { [parse(entry).name]: join(SERVER, entry), 'import-worker': IMPORT_WORKER },
    outdir,
    write: false,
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
  await mkdir(outdir, { recursive: true });
  // Each file stands alone and is swapped in whole, since others may be building or running it.
  for (const { path, contents } of outputFiles) {
    const draft = `${outdir}-${randomUUID()}`;
    await writeFile(draft, contents);
    await rename(draft, path);
  }
}

/** The path of a program that runs the server as its sources are now. */
export async function bundleServer(name: keyof typeof BUNDLES): Promise<string> {
  const { entry, output } = BUNDLES[name];
  await ifSourcesChanged(SERVER, output, (outdir) => writeBundle(entry, outdir));
  return join(ROOT, SERVER, output, `${parse(entry).name}.js`);
}
