// The proxy samples of docs/deployment.md, run as they are written but for their addresses and files.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { temporaryFolder } from '../../../apps/server/src/testing/cluster.ts';
import { freePort } from '../../../apps/server/src/testing/ports.ts';
import { ROOT } from '../../../scripts/lib/root.ts';
import { LOOPBACK } from './proxies.ts';

export type ProxyName = 'caddy' | 'nginx';

export interface TlsProxy {
  port: number;
  /** The proxy's own certificate, which no authority has signed. */
  ca: string;
}

interface Place {
  folder: string;
  port: number;
}

const POLL_MS = 50;

async function sample(language: string, upstream: string): Promise<string> {
  const page = await readFile(join(ROOT, 'docs/deployment.md'), 'utf8');
  const found = new RegExp(`\`\`\`${language}\\n([^\`]+)\`\`\``).exec(page)?.[1];
  if (!found) throw new Error(`docs/deployment.md has no ${language} sample.`);
  return found.replaceAll('127.0.0.1:8080', upstream);
}

/** Each writes its configuration, and gives the arguments that run it. */
const CONFIGURE: Record<ProxyName, (place: Place, upstream: string) => Promise<string[]>> = {
  async caddy({ folder, port }, upstream) {
    // With a certificate of its own and automatic HTTPS off, Caddy asks no authority for one.
    const site = `https://${LOOPBACK}:${port} {\nbind ${LOOPBACK}\ntls fullchain.pem privkey.pem`;
    const text = (await sample('caddyfile', upstream))
      .replace('{', '{\nadmin off\nauto_https off\nocsp_stapling off')
      .replace('railside.example.com {', site);
    await writeFile(join(folder, 'Caddyfile'), text);
    return ['run', '--config', 'Caddyfile'];
  },

  async nginx({ folder, port }, upstream) {
    const site = (await sample('nginx', upstream))
      .replace('listen 443', `listen ${LOOPBACK}:${port}`)
      .replaceAll('/etc/ssl/railside', folder);
    const paths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
      .map((kind) => `${kind}_temp_path ${folder};`)
      .join('\n');
    const alone = 'daemon off; master_process off; pid nginx.pid; error_log stderr; events {}';
    const text = `${alone}\nhttp { access_log off;\n${paths}\n${site} }`;
    await writeFile(join(folder, 'nginx.conf'), text);
    return ['-p', folder, '-c', 'nginx.conf'];
  },
};

async function listens(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK);
  return once(socket, 'connect').then(
    () => !!socket.destroy(),
    () => false,
  );
}

/** Starts a proxy from `PATH` on loopback, in front of `upstream` (a host and port). */
export async function startTlsProxy(
  cleanup: AsyncDisposableStack,
  name: ProxyName,
  upstream: string,
): Promise<TlsProxy> {
  const folder = await temporaryFolder(cleanup);
  const port = await freePort();
  await promisify(execFile)(
    'openssl',
    [
      ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', `/CN=${LOOPBACK}`],
      ...['-addext', `subjectAltName=IP:${LOOPBACK}`],
      ...['-keyout', 'privkey.pem', '-out', 'fullchain.pem'],
    ],
    { cwd: folder },
  );

  const proxy = spawn(name, await CONFIGURE[name]({ folder, port }, upstream), {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: folder },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  proxy.stderr.setEncoding('utf8').on('data', (text: string) => (log += text));
  await once(proxy, 'spawn').catch((cause: unknown) => {
    throw new Error(`${name} must be on PATH. On Debian: sudo apt-get install ${name}`, { cause });
  });
  cleanup.defer(async () => {
    if (proxy.kill('SIGKILL')) await once(proxy, 'exit');
  });
  while (!(await listens(port))) {
    if (proxy.exitCode !== null) throw new Error(`${name} ended:\n${log}`);
    await sleep(POLL_MS);
  }
  return { port, ca: await readFile(join(folder, 'fullchain.pem'), 'utf8') };
}
