// Saves the demo's database in this release's format, for every later release's tests to open.
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { runClient } from '../apps/server/src/backup/programs.ts';
import { currentFormat } from '../apps/server/src/platform/db/format.ts';
import { launchServer } from '../apps/server/src/testing/process.ts';
import { ROOT } from './lib/root.ts';

const folder = join(ROOT, 'apps/server/fixtures');
const path = join(folder, `format-${currentFormat()}.dump`);

await using server = await launchServer({
  demoData: true,
  environment: { RAILSIDE_DEMO_PASSWORD: 'fixture-password', RAILSIDE_VIDEO_WORK: 'off' },
});
await server.kill('SIGTERM');
await mkdir(folder, { recursive: true });
// Secrets are made again at the next start, so none is committed.
const args = ['--format=custom', '--no-owner', '--exclude-table-data=installation'];
await runClient('pg_dump', server.environment.DATABASE_URL ?? '', args, (dump) =>
  pipeline(dump, createWriteStream(path)),
);
console.log(`Wrote ${path}`);
