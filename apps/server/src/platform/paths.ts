import { join } from 'node:path';

// A bundle, such as dist/bundle/cli.js, lies as deep in apps/server as this file does.
const ROOT = join(import.meta.dirname, '../../../..');

export const PACKAGE_FILE = join(ROOT, 'package.json');
export const MIGRATIONS = join(ROOT, 'apps/server/migrations');
export const WEB_APP = join(ROOT, 'apps/mobile/dist/web');
export const FONTS = join(ROOT, 'apps/mobile/assets/fonts');
export const CONSOLE_APP = join(ROOT, 'apps/console/dist');

/** A thread starts from a file of its own, which is another entry of the bundle. */
function threadEntry(source: string, bundled: string): string {
  return join(import.meta.dirname, import.meta.filename.endsWith('.ts') ? source : bundled);
}

export const IMPORT_WORKER = threadEntry('../imports/reading/worker.ts', 'import-worker.js');
export const FOLLOW_WORKER = threadEntry('../media/closeups/analysis.ts', 'follow-worker.js');
