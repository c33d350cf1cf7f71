import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { glob, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { ROOT } from './root.ts';

interface Build {
  title: string;
  /** The package to build. Its files, the domain's and the lockfile are the sources. */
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

const NOT_SOURCE = /^(node_modules|dist|test|android|ios)$|\.test\.tsx?$|\.tsbuildinfo$/;

async function digestOfSources({ folder }: Build): Promise<string> {
  const paths = [join(ROOT, 'pnpm-lock.yaml')];
  const entries = glob([`${folder}/**`, 'packages/domain/src/**'], {
    cwd: ROOT,
    withFileTypes: true,
    exclude: (entry) => NOT_SOURCE.test(entry.name),
  });
  for await (const entry of entries) {
    if (entry.isFile() && !NOT_SOURCE.test(entry.name)) {
      paths.push(join(entry.parentPath, entry.name));
    }
  }
  const hash = createHash('sha256');
  for (const path of paths.sort()) hash.update(path).update(await readFile(path));
  // Expo writes these settings into the bundle.
  const settings = Object.entries(process.env).filter(([key]) => key.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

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

/** Builds unless the output already comes from these sources. A failure keeps the last output. */
export async function buildIfChanged(name: BuildName): Promise<void> {
  const build: Build = BUILDS[name];
  const cwd = join(ROOT, build.folder);
  const output = join(cwd, build.output);
  const stamp = join(cwd, '.cache', `${name}.sha256`);
  const digest = await digestOfSources(build);
  if (existsSync(output) && existsSync(stamp) && (await readFile(stamp, 'utf8')) === digest) return;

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
  await writeFile(stamp, digest);
}
