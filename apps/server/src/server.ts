import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { localPushSender } from './notifications/push.ts';
import { diskBlobStore } from './platform/blobs/disk.ts';
import { openBus } from './platform/bus.ts';
import { systemClock, type Clock } from './platform/clock.ts';
import type { Config } from './platform/config.ts';
import type { Context } from './platform/context.ts';
import { migrateDatabase, openDatabase } from './platform/database.ts';
import { buildHttp } from './platform/http.ts';
import { installationSecret } from './platform/installation.ts';
import { createLog } from './platform/log.ts';
import { startPostgres } from './platform/postgres.ts';
import { startSweeping } from './platform/sweep.ts';
import { SUBJECTS } from './subjects.ts';

export interface ServerOptions {
  clock?: Clock;
  /** False leaves due work to the caller's `sweepNow`. */
  sweep?: boolean;
  /** Runs before the first request or job: the demo seeds here. */
  prepare?: (ctx: Context) => Promise<void>;
}

export interface Server {
  ctx: Context;
  app: FastifyInstance;
  url: string;
  stop(): Promise<void>;
}

/** Opens the database and everything that rests on it. Disposing of `cleanup` closes it all. */
export async function openContext(
  config: Config,
  cleanup: AsyncDisposableStack,
  clock: Clock = systemClock,
): Promise<Context> {
  const log = createLog(config);
  const databaseUrl =
    config.DATABASE_URL ??
    cleanup.adopt(await startPostgres(join(config.RAILSIDE_DATA, 'postgres')), (own) => own.stop())
      .url;
  await migrateDatabase(databaseUrl);
  const { db } = cleanup.adopt(openDatabase(databaseUrl, log), (pool) => pool.close());
  const bus = cleanup.adopt(await openBus(databaseUrl, log), (opened) => opened.close());
  const secret = await installationSecret(db, 'secret');
  const blobs = diskBlobStore(join(config.RAILSIDE_DATA, 'blobs'));
  return {
    config,
    db,
    blobs,
    clock,
    bus,
    log,
    secret,
    pushSender: localPushSender,
    subjects: SUBJECTS,
  };
}

export async function startServer(
  config: Config,
  { clock, sweep = true, prepare }: ServerOptions = {},
): Promise<Server> {
  await using starting = new AsyncDisposableStack();
  const ctx = await openContext(config, starting, clock);
  await prepare?.(ctx);
  const stopped = starting.adopt(new AbortController(), (controller) => controller.abort());
  for (const subject of ctx.subjects) await subject.start?.(ctx, stopped.signal);
  if (sweep) starting.defer(startSweeping(ctx));
  const app = starting.adopt(await buildHttp(ctx), (http) => http.close());
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  const running = starting.move();
  return { ctx, app, url, stop: () => running.disposeAsync() };
}
