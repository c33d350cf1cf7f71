import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { temporaryFolder } from '../../../apps/server/src/testing/cluster.ts';
import { bindUdp, LOOPBACK } from './proxies.ts';

export interface Coturn extends AsyncDisposable {
  port: number;
  /** The settings of a server whose calls all go through this relay. */
  environment: { TURN_URLS: string; TURN_SECRET: string; TURN_ONLY: string };
}

const STUN_BINDING_REQUEST = Buffer.from(`000100002112a442${'00'.repeat(12)}`, 'hex');

async function freePort(): Promise<number> {
  await using socket = await bindUdp();
  return socket.address().port;
}

/** A coturn that listens on loopback and relays to nothing else. */
export async function startCoturn(): Promise<Coturn> {
  await using starting = new AsyncDisposableStack();
  const folder = await temporaryFolder(starting);
  const port = await freePort();
  const secret = randomBytes(16).toString('hex');
  const child = spawn(
    'turnserver',
    [
      '-n',
      `--listening-ip=${LOOPBACK}`,
      `--relay-ip=${LOOPBACK}`,
      `--listening-port=${port}`,
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=localhost',
      '--no-tcp',
      '--no-tls',
      '--no-dtls',
      '--no-cli',
      '--relay-threads=1',
      '--allow-loopback-peers',
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      `--allowed-peer-ip=${LOOPBACK}`,
      `--userdb=${join(folder, 'turn.db')}`,
      `--pidfile=${join(folder, 'turn.pid')}`,
      '--log-file=stdout',
    ],
    { stdio: 'ignore' },
  );
  const exited = once(child, 'exit');
  starting.defer(async () => {
    if (child.kill('SIGKILL')) await exited;
  });

  await using probe = await bindUdp();
  const asking = setInterval(() => probe.send(STUN_BINDING_REQUEST, port, LOOPBACK), 50);
  const stopped = exited.then(() => false);
  const answered = await Promise.race([once(probe, 'message'), stopped]).finally(() =>
    clearInterval(asking),
  );
  if (!answered) throw new Error('turnserver stopped as it started.');

  const running = starting.move();
  return {
    port,
    environment: { TURN_URLS: `turn:${LOOPBACK}:${port}`, TURN_SECRET: secret, TURN_ONLY: 'true' },
    [Symbol.asyncDispose]: () => running.disposeAsync(),
  };
}
