import { join } from 'node:path';

// A bundle, such as dist/bundle/cli.js, lies as deep in apps/server as this file does.
const ROOT = join(import.meta.dirname, '../../../..');

export const PACKAGE_FILE = join(ROOT, 'package.json');
export const MIGRATIONS = join(ROOT, 'apps/server/migrations');
export const WEB_APP = join(ROOT, 'apps/mobile/dist/web');
export const FONTS = join(ROOT, 'apps/mobile/assets/fonts');
export const CONSOLE_APP = join(ROOT, 'apps/console/dist');

// Threads start from a bundle even when the server runs from source. Node.js 24 strips types with
// WebAssembly, and doing so on a thread now and then crashes the whole process.
const BUNDLE = import.meta.filename.endsWith('.ts')
  ? join(ROOT, 'apps/server/dist/bundle')
  : import.meta.dirname;

export const IMPORT_WORKER = join(BUNDLE, 'import-worker.js');
export const FOLLOW_WORKER = join(BUNDLE, 'follow-worker.js');
