import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { ROOT } from './root.ts';

const NOT_SOURCE = /^(node_modules|dist|test|android|ios)$|\.test\.tsx?$|\.tsbuildinfo$/;
const SHARED_SOURCES = ['packages/*/src/**', 'scripts/lib/*', 'pnpm-lock.yaml'];

function digestOfSources(folder: string): string {
  const paths = globSync([`${folder}/**`, ...SHARED_SOURCES], {
    cwd: ROOT,
    withFileTypes: true,
    exclude: (entry) => NOT_SOURCE.test(entry.name),
  })
    .filter((entry) => entry.isFile() && !NOT_SOURCE.test(entry.name))
    .map((entry) => join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const path of paths.sort()) hash.update(path).update(readFileSync(path));
  // Expo writes these settings into the bundle.
  const settings = Object.entries(process.env).filter(([key]) => key.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

/** Has `build` make `output` in a package's `folder`, unless it already comes from these sources. */
export async function ifSourcesChanged(
  folder: string,
  output: string,
  build: (path: string) => Promise<void>,
): Promise<void> {
  const path = join(ROOT, folder, output);
  const stamp = join(ROOT, folder, '.cache', `${basename(output)}.sha256`);
  const digest = digestOfSources(folder);
  if (existsSync(path) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await build(path);
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
