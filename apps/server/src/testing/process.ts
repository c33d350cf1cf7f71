import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Role } from '@railside/domain/accounts';
import getPort from 'get-port';
import pLimit from 'p-limit';
import { SERVER_ENVIRONMENT, SERVER_FLAGS } from '../../../../bin/lib/runtime.js';
import { bundleServer } from '../../../../scripts/lib/bundle.ts';
import { readConfig } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { openContext } from '../server.ts';
import { clientFor, type Client } from './client.ts';
import { newDatabase, startCluster, temporaryFolder } from './cluster.ts';
import { newUser, type TestUser, type UserOptions } from './people.ts';
import type { Launch, Question } from './process-main.ts';

export interface LaunchOptions {
  /** Settings. Without DATABASE_URL and RAILSIDE_DATA the server gets new, temporary ones. */
  environment?: Record<string, string>;
  /** A running PostgreSQL to make the new database in. Without it, a durable one is started. */
  clusterUrl?: string;
  /** False runs as `railside serve` does. */
  demo?: boolean;
  demoData?: boolean;
  /** Serves metrics on a free port, which `environment` then names. */
  metrics?: boolean;
  nodeOptions?: string[];
}

/** A real server in a process of its own. Disposing of it removes all that it was given. */
export interface ServerProcess extends AsyncDisposable {
  /** The same after a restart. */
  url: string;
  /** Pass these to `launchServer` for a second server on the same database and files. */
  environment: Record<string, string>;
  /** This process's own way into the server's database and store, on the server's clock. */
  ctx: Context;
  anonymous: Client;
  pid(): number;
  /** The most bytes that the running process has held. */
  peakMemory(): Promise<number>;
  /** What the server has logged, over all its lives. */
  output(): string;
  user(role: Role | null, options?: UserOptions): Promise<TestUser>;
  /** Moves the clock, which keeps ticking, and runs the work that falls due. */
  advance(milliseconds: number): Promise<void>;
  setClock(instant: Date | string): Promise<void>;
  /** Back to the real time. */
  resetClock(): Promise<void>;
  kill(signal?: NodeJS.Signals): Promise<void>;
  /** Starts the server again if it is not running. */
  start(): Promise<void>;
}

export async function launchServer(options: LaunchOptions = {}): Promise<ServerProcess> {
  const { demo = true, demoData = false, nodeOptions = [] } = options;
  const main = await bundleServer('testing');
  await using starting = new AsyncDisposableStack();
  const environment: Record<string, string> = { LOG_LEVEL: 'warn', ...options.environment };
  if (options.metrics)
    environment.RAILSIDE_METRICS_PORT = `${await getPort({ host: '127.0.0.1' })}`;
  environment.RAILSIDE_DATA ??= await temporaryFolder(starting);
  environment.DATABASE_URL ??= await newDatabase(
    options.clusterUrl ?? starting.use(await startCluster({ durable: true })).url,
  );
  const launch: Launch = { demo, demoData, clockOffset: 0 };
  const clock = { now: () => new Date(Date.now() + launch.clockOffset) };
  let child: ChildProcess | undefined;
  let port = '0';
  let output = '';

  function reply(from: ChildProcess): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const ended = (): void => reject(new Error(`The server ended:\n${output.slice(-4000)}`));
      from.once('close', ended).once('message', (message) => {
        from.off('close', ended);
        resolve(message);
      });
    });
  }

  async function start(): Promise<void> {
    if (child) return;
    child = fork(main, [JSON.stringify(launch)], {
      env: { PATH: process.env.PATH, ...SERVER_ENVIRONMENT, PORT: port, ...environment },
      execArgv: [...SERVER_FLAGS, ...nodeOptions],
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    }).once('exit', () => (child = undefined));
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
    }
    port = new URL((await reply(child)) as string).port;
  }

  async function kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    if (child?.kill(signal)) await once(child, 'exit');
  }

  /** One at a time, so that each answer reaches its own asker. */
  const oneAtATime = pLimit(1);
  function ask(question: Question): Promise<unknown> {
    return oneAtATime(() => child?.send(question) && reply(child));
  }

  async function setOffset(clockOffset: number): Promise<void> {
    launch.clockOffset = clockOffset;
    await ask({ clockOffset });
  }

  starting.defer(() => kill('SIGTERM'));
  await start();
  const quiet = readConfig({ ...environment, LOG_LEVEL: 'silent' }, { demo });
  const ctx = await openContext(quiet, starting, clock);
  const url = `http://127.0.0.1:${port}`;
  const running = starting.move();
  return {
    url,
    environment,
    ctx,
    anonymous: clientFor(url),
    pid() {
      if (!child?.pid) throw new Error('The server is not running.');
      return child.pid;
    },
    peakMemory: () => ask('peak-memory') as Promise<number>,
    output: () => output,
    user: (role, details) => newUser({ ctx, url }, role, details),
    advance: (milliseconds) => setOffset(launch.clockOffset + milliseconds),
    setClock: (instant) => setOffset(new Date(instant).getTime() - Date.now()),
    resetClock: async () => (launch.clockOffset === 0 ? undefined : setOffset(0)),
    kill,
    start,
    [Symbol.asyncDispose]: () => running.disposeAsync(),
  };
}
