import { once } from 'node:events';
import { glob, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { dirname, extname, join } from 'node:path';
import { pipeline } from 'node:stream';
import { keepRelease } from '../../apps/server/src/platform/http/web-releases.ts';
import { WEB_APP } from '../../apps/server/src/platform/paths.ts';
import { temporaryFolder } from '../../apps/server/src/testing/cluster.ts';
import type { ServerProcess } from './fixtures.ts';
import { LOOPBACK } from './network/proxies.ts';

/** Ends the name of each script of the earlier release. */
export const EARLIER = '-earlier.js';

export interface Site extends AsyncDisposable {
  url: string;
  /** The path of every request so far, a service worker's too. */
  requests: string[];
  /** Restarts the server as the present release. */
  upgrade(): Promise<void>;
}

/** The present build, with every script under another name. */
async function writeEarlierRelease(folder: string): Promise<void> {
  for await (const path of glob('**/*.{html,js}', { cwd: WEB_APP })) {
    const renamed = (text: string): string => text.replace(/(-[0-9a-f]{32})\.js/g, `$1${EARLIER}`);
    const text = renamed(await readFile(join(WEB_APP, path), 'utf8'));
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, renamed(path)), text.replace('revision:"', 'revision:"earlier'));
  }
}

/** The server as it was one release ago. Only the page and the worker differ: it keeps the rest. */
export async function siteOfEarlierRelease(server: ServerProcess): Promise<Site> {
  const cleanup = new AsyncDisposableStack();
  const earlier = await temporaryFolder(cleanup);
  const restart = (): Promise<void> => server.kill().then(server.start);
  await writeEarlierRelease(earlier);
  await keepRelease(server.ctx.config.RAILSIDE_DATA, new Date(), earlier);
  await restart();

  const target = { host: LOOPBACK, port: Number(new URL(server.url).port) };
  const requests: string[] = [];
  let upgraded = false;

  function replacementFor(path: string): string | undefined {
    if (upgraded || !path.startsWith('/app')) return undefined;
    if (path.endsWith('/service-worker.js')) return 'service-worker.js';
    return ['', '.html'].includes(extname(path)) ? 'index.html' : undefined;
  }

  const front = createServer((asked, answer) => {
    const { url: path = '', method } = asked;
    requests.push(path);
    const file = replacementFor(path);
    const passed = request({ ...target, path, method, headers: file ? {} : asked.headers });
    passed.on('error', () => answer.destroy());
    passed.on('response', async (reply) => {
      const { etag, 'content-length': length, 'last-modified': time, ...others } = reply.headers;
      answer.writeHead(Number(reply.statusCode), file ? others : reply.headers);
      if (file) answer.end(await readFile(join(earlier, file)));
      else reply.pipe(answer);
      reply.resume();
    });
    asked.pipe(passed);
  });
  front.on('upgrade', ({ url, headers }, socket) => {
    const passed = connect(target);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    passed.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(socket, passed, socket, () => undefined);
    cleanup.defer(() => void socket.destroy());
  });
  await once(front.listen(0, LOOPBACK), 'listening');
  cleanup.defer(() => front.close().closeAllConnections());

  return {
    url: `http://${LOOPBACK}:${(front.address() as AddressInfo).port}`,
    requests,
    async upgrade() {
      await restart();
      upgraded = true;
    },
    [Symbol.asyncDispose]: () => cleanup.disposeAsync(),
  };
}
