import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Role } from '@railside/domain/accounts';
import { later } from '@railside/domain/core';
import pg from 'pg';
import { afterAll, inject } from 'vitest';
import { openSession } from '../accounts/sessions.ts';
import { users } from '../accounts/tables.ts';
import type { Clock } from '../platform/clock.ts';
import { readConfig } from '../platform/config.ts';
import { only } from '../platform/database.ts';
import { sweepNow } from '../platform/sweep.ts';
import { startServer, type Server } from '../server.ts';
import { appendEntry } from '../wallet/ledger.ts';
import { clientFor, type Client } from './client.ts';

export interface TestClock extends Clock {
  set(instant: Date | string): void;
}

export interface TestUser extends Client {
  id: string;
  email: string;
  token: string;
}

export interface TestServer extends Server {
  /** Stands still until it is set or advanced. */
  clock: TestClock;
  anonymous: Client;
  /** A new signed-in user, who has no password: hashing one would slow every test. */
  user(role: Role | null, options?: { credits?: number; displayName?: string }): Promise<TestUser>;
  /** Moves the clock on, and runs the work that falls due. */
  advance(milliseconds?: number): Promise<void>;
  /** Another server process's worth of state, on the same database, data folder and clock. */
  another(): Promise<TestServer>;
}

const cleanup = new AsyncDisposableStack();
afterAll(() => cleanup.disposeAsync());

function stoppedClock(): TestClock {
  let now = new Date();
  return { now: () => now, set: (instant) => (now = new Date(instant)) };
}

async function newDatabase(): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(inject('postgresUrl'));
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return inject('postgresUrl').replace(/postgres$/, name);
}

async function start(
  environment: NodeJS.ProcessEnv,
  demo: boolean,
  clock: TestClock,
): Promise<TestServer> {
  const server = await startServer(readConfig(environment, { demo }), { clock, sweep: false });
  cleanup.defer(() => server.stop());
  const { ctx, url } = server;
  return {
    ...server,
    clock,
    anonymous: clientFor(url),
    async user(role, { credits, displayName = `Test ${role ?? 'user'}` } = {}) {
      const email = `${randomUUID()}@example.com`;
      const user = only(
        await ctx.db
          .insert(users)
          .values({ email, role, displayName, passwordHash: '', createdAt: clock.now() })
          .returning(),
      );
      if (credits)
        await appendEntry(ctx, {
          userId: user.id,
          type: 'topup',
          credits,
          refKind: 'grant',
          refId: randomUUID(),
        });
      const token = (await openSession(ctx, user)).accessToken;
      return { id: user.id, email, token, ...clientFor(url, token) };
    },
    async advance(milliseconds = 0) {
      clock.set(later(clock.now(), milliseconds));
      await sweepNow(ctx);
    },
    another: () => start(environment, demo, clock),
  };
}

/** A real server on a loopback port, over a new database. It stops after the file's last test. */
export async function startTestServer({
  demo = true,
  environment = {},
}: { demo?: boolean; environment?: NodeJS.ProcessEnv } = {}): Promise<TestServer> {
  const folder = await mkdtemp(join(tmpdir(), 'railside-data-'));
  cleanup.defer(() => rm(folder, { recursive: true, force: true }));
  const settings = {
    PORT: '0',
    LOG_LEVEL: 'error',
    RAILSIDE_DATA: folder,
    DATABASE_URL: await newDatabase(),
  };
  return start({ ...settings, ...environment }, demo, stoppedClock());
}
