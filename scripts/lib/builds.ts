import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { glob, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { ROOT } from './root.ts';
import { ifSourcesChanged } from './sources.ts';

interface Build {
  title: string;
  folder: string;
  output: string;
  command: (output: string) => [string, ...string[]];
}

const BUILDS = {
  web: {
    title: 'the web app',
    folder: 'apps/mobile',
    output: 'dist/web',
    command: (output) => ['expo', 'export', '--platform', 'web', '--output-dir', output],
  },
  console: {
    title: "the operator's console",
    folder: 'apps/console',
    output: 'dist',
    command: (output) => ['vite', 'build', '--logLevel', 'warn', '--outDir', output],
  },
} satisfies Record<string, Build>;

export type BuildName = keyof typeof BUILDS;
export const BUILD_NAMES = Object.keys(BUILDS) as BuildName[];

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

/** A failure keeps the last output. */
async function runBuild(name: BuildName, output: string): Promise<void> {
  const build: Build = BUILDS[name];
  const cwd = join(ROOT, build.folder);
  console.error(`• Building ${build.title}`);
  const draft = join(cwd, '.cache', `${name}-draft`);
  await rm(draft, { recursive: true, force: true });
  const [program, ...args] = build.command(draft);
  const child = spawn(program, args, { cwd, stdio: ['ignore', 'pipe', 'pipe'] });
  const log: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => log.push(data));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`Building ${build.title} failed.\n${Buffer.concat(log)}`);

  await compressFiles(draft);
  await rm(output, { recursive: true, force: true });
  await mkdir(join(output, '..'), { recursive: true });
  await rename(draft, output);
}

export function buildIfChanged(name: BuildName): Promise<void> {
  const { folder, output } = BUILDS[name];
  return ifSourcesChanged(folder, output, (path) => runBuild(name, path));
}
