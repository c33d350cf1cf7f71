import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { ifSourcesChanged } from './outputs.ts';
import { ROOT } from './root.ts';
import { addServiceWorker } from './serviceWorker.ts';
import { assertStoreOnly } from './store-only.ts';

interface Build {
  title: string;
  folder: string;
  output: string;
  command: (output: string) => [string, ...string[]];
  /** Adds to what the command has made. */
  finish?: (output: string) => Promise<void>;
  /** The server serves its files. */
  served?: true;
  check?: (output: string) => Promise<void>;
}

const BUILDS = {
  web: {
    title: 'the web app',
    folder: 'apps/mobile',
    output: 'dist/web',
    served: true,
    command: (output) => ['expo', 'export', '--platform', 'web', '--output-dir', output],
    finish: addServiceWorker,
  },
  console: {
    title: "the operator's console",
    folder: 'apps/console',
    output: 'dist',
    served: true,
    command: (output) => ['vite', 'build', '--logLevel', 'warn', '--outDir', output],
  },
  phone: {
    title: 'the iOS and Android bundles',
    folder: 'apps/mobile',
    output: 'dist/phone',
    check: assertStoreOnly,
    command: (output) => [
      'expo',
      ...['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output],
      // The Hermes compiler has no Linux build for Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ],
  },
} satisfies Record<string, Build>;

export type BuildName = keyof typeof BUILDS;
export const PAGES = ['web', 'console'] satisfies BuildName[];

/** The server sends these in place of the plain files, so it never compresses as it runs. */
async function compressFiles(cwd: string): Promise<void> {
  const paths = await Array.fromAsync(glob('**/*.{js,css,wasm,ttf}', { cwd }));
  await Promise.all(
    paths.map(async (path) => {
      const compressed = await promisify(gzip)(await readFile(join(cwd, path)), { level: 9 });
      await writeFile(join(cwd, `${path}.gz`), compressed);
    }),
  );
}

async function runBuild(build: Build, output: string): Promise<void> {
  console.error(`• Building ${build.title}`);
  const [program, ...args] = build.command(output);
  const cwd = join(ROOT, build.folder);
  const child = spawn(program, args, { cwd, stdio: ['ignore', 'pipe', 'pipe'] });
  const log: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => log.push(data));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`Building ${build.title} failed.\n${Buffer.concat(log)}`);
  await build.finish?.(output);
  await build.check?.(output);
  if (build.served) await compressFiles(output);
}

export function buildIfChanged(name: BuildName): Promise<void> {
  const build: Build = BUILDS[name];
  const { folder, output } = build;
  const sources = {
    patterns: [
      `${folder}/**`,
      `${folder}/.env*`,
      'packages/*/**',
      'scripts/lib/{builds,serviceWorker}.ts',
    ],
    settings: Object.entries(process.env)
      .filter(([key]) => /^(EXPO_PUBLIC_|VITE_|NODE_ENV$)/.test(key))
      .sort(),
  };
  return ifSourcesChanged({ name, folder, output, sources }, (path) => runBuild(build, path));
}
