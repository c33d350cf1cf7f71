import { hash } from 'node:crypto';
import { glob, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import type { AppFiles } from '../../apps/mobile/worker/appFiles.ts';
import { ROOT } from './root.ts';

const NEEDED_FOR_HOME = /\/SignedIn-\w+\.js$|\.ttf$/;
/** Skia only draws over a video, which needs the network anyway. */
const TOO_LARGE = /\.wasm$/;

async function listFiles(webBuild: string): Promise<AppFiles> {
  const html = await readFile(join(webBuild, 'index.html'), 'utf8');
  const page = { url: '/app/index.html', revision: hash('sha256', html) };
  const files: AppFiles = { page, first: [], later: [], whenUsed: [] };
  const paths = glob('{_expo/static,assets}/**/*.*', { cwd: webBuild, exclude: ['**/*.gz'] });
  for (const path of (await Array.fromAsync(paths)).sort()) {
    const url = `/app/${path}`;
    if (html.includes(url) || NEEDED_FOR_HOME.test(url)) files.first.push(url);
    else files[TOO_LARGE.test(url) ? 'whenUsed' : 'later'].push(url);
  }
  return files;
}

/** Adds the service worker, with Workbox and the list of files inside it, to an exported web app. */
export async function addServiceWorker(webBuild: string): Promise<void> {
  await build({
    entryPoints: [join(ROOT, 'apps/mobile/worker/serviceWorker.ts')],
    outfile: join(webBuild, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(await listFiles(webBuild)) },
    logLevel: 'warning',
  });
}
