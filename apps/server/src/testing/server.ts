import type { Role } from '@railside/domain/accounts';
import { later } from '@railside/domain/core';
import { inject } from 'vitest';
import type { Clock } from '../platform/clock.ts';
import { readConfig } from '../platform/config.ts';
import type { Job } from '../platform/jobs/jobs.ts';
import { allJobs, sweepNow } from '../platform/jobs/sweep.ts';
import { startServer, type Server } from '../server.ts';
import { clientFor, type Client } from './client.ts';
import { newDatabase, temporaryFolder } from './cluster.ts';
import { newUser, type TestUser, type UserOptions } from './people.ts';

export type { TestUser };

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string;
  }
}

export interface TestClock extends Clock {
  set(instant: Date | string): void;
}

export interface TestServer extends Server {
  /** Stands still until it is set or advanced. */
  clock: TestClock;
  anonymous: Client;
  user(role: Role | null, options?: UserOptions): Promise<TestUser>;
  /** Moves the clock on, and runs the work that falls due. */
  advance(milliseconds?: number): Promise<void>;
  /** Another server process's worth of state, on the same database, data folder and clock. */
  another(): Promise<TestServer>;
}

interface Options {
  demo: boolean;
  environment: NodeJS.ProcessEnv;
  /** Slow jobs that the test is not about, which `advance` leaves waiting. */
  skipping: Job[];
}

let cleanup = new AsyncDisposableStack();

export async function stopTestServers(): Promise<void> {
  await cleanup.disposeAsync();
  cleanup = new AsyncDisposableStack();
}

function stoppedClock(): TestClock {
  let now = new Date();
  return { now: () => now, set: (instant) => (now = new Date(instant)) };
}

async function start(options: Options, clock: TestClock): Promise<TestServer> {
  const { demo, environment, skipping } = options;
  const server = await startServer(readConfig(environment, { demo }), { clock, sweep: false });
  cleanup.defer(() => server.stop());
  const { ctx, url } = server;
  return {
    ...server,
    clock,
    anonymous: clientFor(url),
    user: (role, options) => newUser(server, role, options),
    async advance(milliseconds = 0) {
      clock.set(later(clock.now(), milliseconds));
      await sweepNow(
        ctx,
        allJobs(ctx).filter((job) => !skipping.includes(job)),
      );
    },
    another: () => start(options, clock),
  };
}

/** A real server on a loopback port, over a new database. It stops after the file's last test. */
export async function startTestServer({
  demo = true,
  environment = {},
  skipping = [],
}: Partial<Options> = {}): Promise<TestServer> {
  const settings = {
    PORT: '0',
    LOG_LEVEL: 'error',
    RAILSIDE_DATA: await temporaryFolder(cleanup),
    DATABASE_URL: await newDatabase(inject('postgresUrl')),
  };
  return start({ demo, environment: { ...settings, ...environment }, skipping }, stoppedClock());
}
