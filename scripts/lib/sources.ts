import { createHash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT } from './root.ts';

/** Everything that a build's output depends on. */
export interface Sources {
  /** Glob patterns, from the repository's root. */
  patterns: string[];
  /** Whether the build holds the tests' helpers, which are named `testing`. */
  testHelpers?: boolean;
  /** Settings that the bundler writes into its output. */
  settings?: unknown;
  root?: string;
}

const NEVER_SOURCE = /^(node_modules|dist|test|android|ios)$|\.test\.tsx?$|\.tsbuildinfo$|^jest\./;
const TEST_HELPERS = /^testing(\.ts)?$/;

/** The same in every checkout that has the same sources, wherever it is. */
export function digestOf({ patterns, testHelpers, settings, root = ROOT }: Sources): string {
  const leftOut = ({ name }: { name: string }): boolean =>
    NEVER_SOURCE.test(name) || (!testHelpers && TEST_HELPERS.test(name));
  const paths = globSync(patterns, { cwd: root, withFileTypes: true, exclude: leftOut })
    .filter((entry) => entry.isFile() && !leftOut(entry))
    .map((entry) => relative(root, join(entry.parentPath, entry.name)));
  const hash = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const path of paths.sort()) {
    const bytes = readFileSync(join(root, path));
    hash.update(`${path}\0${bytes.length}\0`).update(bytes);
  }
  return hash.digest('hex');
}
