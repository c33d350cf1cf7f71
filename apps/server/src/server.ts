import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { authenticate } from './accounts/callers.ts';
import { loadAdapters, type Adapters } from './platform/adapters.ts';
import { openBlobStore } from './platform/blobs/open.ts';
import { openBus } from './platform/realtime/bus.ts';
import { systemClock, type Clock } from './platform/clock.ts';
import type { Config } from './platform/config.ts';
import type { Context } from './platform/context.ts';
import {
  JOBS_POOL_SIZE,
  migrateDatabase,
  openDatabase,
  POOL_SIZE,
  type Database,
} from './platform/db/database.ts';
import { closeGracefully } from './platform/http/edge.ts';
import { buildHttp } from './platform/http/app.ts';
import { installationSecret } from './platform/db/installation.ts';
import type { Job } from './platform/jobs/jobs.ts';
import { createLog } from './platform/log.ts';
import { serveMetrics } from './platform/http/metrics.ts';
import { startPostgres } from './platform/db/postgres.ts';
import { localPushSender } from './platform/push-sender.ts';
import { allJobs, startSweeping } from './platform/jobs/sweep.ts';
import { SUBJECTS } from './subjects.ts';

export interface ServerOptions {
  clock?: Clock;
  /** False leaves due work to the caller's `sweepNow`. */
  sweep?: boolean;
  /** Runs before the first request or job: the demo seeds here. */
  prepare?: (ctx: Context) => Promise<void>;
}

export interface Server extends AsyncDisposable {
  ctx: Context;
  app: FastifyInstance;
  url: string;
  metricsUrl: string | undefined;
  stop(): Promise<void>;
}

/** The database's address: DATABASE_URL, or that of a PostgreSQL run in the data folder. */
export async function reachDatabase(
  config: Config,
  cleanup: AsyncDisposableStack,
): Promise<string> {
  if (config.DATABASE_URL) return config.DATABASE_URL;
  const own = await startPostgres(join(config.RAILSIDE_DATA, 'postgres'));
  cleanup.defer(() => own.stop());
  return own.url;
}

/** Opens the database and everything that rests on it. Disposing of `cleanup` closes it all. */
export async function openContext(
  config: Config,
  cleanup: AsyncDisposableStack,
  clock: Clock = systemClock,
  adapters: Adapters = {},
): Promise<Context> {
  const log = createLog(config);
  const databaseUrl = await reachDatabase(config, cleanup);
  await migrateDatabase(databaseUrl);
  const poolOf = (size: number): Database =>
    cleanup.adopt(openDatabase(databaseUrl, log, size), (pool) => pool.close()).db;
  const [db, jobsDb] = [poolOf(POOL_SIZE), poolOf(JOBS_POOL_SIZE)];
  const bus = cleanup.adopt(await openBus(databaseUrl, log), (opened) => opened.close());
  const secret = await installationSecret(db, 'secret');
  const blobs = await openBlobStore(config);
  return {
    config,
    db,
    jobsDb,
    blobs,
    clock,
    bus,
    log,
    secret,
    adapters,
    pushSender: adapters.pushSender ?? localPushSender(log),
    authenticate,
    subjects: SUBJECTS,
  };
}

/** A server leaves the video work to workers if it is told to. */
export function jobsOfServer(ctx: Context): Job[] {
  return allJobs(ctx).filter((job) => ctx.config.RAILSIDE_VIDEO_WORK || !job.queue.forWorkers);
}

export async function startServer(
  config: Config,
  { clock, sweep = true, prepare }: ServerOptions = {},
): Promise<Server> {
  await using starting = new AsyncDisposableStack();
  const ctx = await openContext(config, starting, clock, await loadAdapters(config));
  await prepare?.(ctx);
  const stopped = starting.adopt(new AbortController(), (controller) => controller.abort());
  for (const subject of ctx.subjects) await subject.start?.(ctx, stopped.signal);
  if (sweep) starting.defer(startSweeping(ctx, jobsOfServer(ctx)));
  const app = starting.adopt(await buildHttp(ctx), closeGracefully);
  const metricsUrl = await serveMetrics(ctx, starting, app);
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  const running = starting.move();
  const stop = (): Promise<void> => running.disposeAsync();
  return { ctx, app, url, metricsUrl, stop, [Symbol.asyncDispose]: stop };
}
