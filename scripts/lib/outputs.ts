import { join } from 'node:path';
import { CACHE } from '../../bin/lib/places.js';
import { buildOnce } from './cache.ts';
import { ROOT } from './root.ts';
import { digestOf, type Sources } from './sources.ts';

interface Output {
  name: string;
  /** The package that is built. */
  folder: string;
  /** Where the build goes, inside `folder`. */
  output: string;
  sources: Sources;
}

/** Has `build` make a package's output, unless some checkout has made it from the same sources. */
export function ifSourcesChanged(
  { name, folder, output, sources }: Output,
  build: (path: string) => Promise<void>,
): Promise<void> {
  const patterns = [...sources.patterns, 'pnpm-lock.yaml', 'tsconfig.base.json'];
  return buildOnce({
    shelf: join(CACHE, 'builds', name),
    digest: () => digestOf({ ...sources, patterns }),
    output: join(ROOT, folder, output),
    stamp: join(ROOT, folder, '.cache', `${name}.sha256`),
    build,
  });
}
