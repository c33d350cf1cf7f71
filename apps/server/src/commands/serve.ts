import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { claimStore } from '../platform/blobs/claim.ts';
import { readConfig, type Config } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { trustedProxies } from '../platform/http/edge.ts';
import { serveMetrics } from '../platform/http/metrics.ts';
import { allJobs, startSweeping } from '../platform/jobs/sweep.ts';
import { openContext, startServer } from '../server.ts';
import { receiptVerifier } from '../wallet/billing.ts';
import { assertInstalled, assertOwnData } from './data.ts';
import { stopRequested } from './lifetime.ts';

async function whatIsMissing(ctx: Context): Promise<string[]> {
  const { db, config } = ctx;
  const operators = await db.$count(users, and(eq(users.role, 'admin'), isNull(users.deletedAt)));
  return [
    operators === 0 &&
      'There is no operator, so no provider can be approved. Run: railside operator add EMAIL',
    config.TURN_URLS.length === 0 &&
      'There is no TURN relay, so lessons will fail on many mobile networks. See docs/turn.md.',
    !receiptVerifier(ctx) &&
      'No billing adapter is installed, so riders cannot buy credits. An operator can grant them.',
    !trustedProxies(config) &&
      'Railside speaks plain HTTP. Put a TLS proxy in front, and name it in RAILSIDE_TRUSTED_PROXIES.',
    !config.RAILSIDE_VIDEO_WORK && 'Videos wait for a `railside worker` process.',
  ].filter((line) => line !== false);
}

async function prepare(ctx: Context): Promise<void> {
  await assertOwnData(ctx);
  await claimStore(ctx);
}

export async function serve(): Promise<void> {
  const stop = stopRequested();
  const config = readConfig(process.env, { demo: false });
  await using server = await startServer(config, { prepare });
  const { ctx, url, metricsUrl } = server;
  for (const line of await whatIsMissing(ctx)) ctx.log.warn(line);
  ctx.log.info({ url, metricsUrl, data: config.RAILSIDE_DATA }, `Railside is serving at ${url}`);
  await stop;
  ctx.log.info('Stopping');
}

/** Runs only the video work, and serves no one. */
export async function worker(config: Config): Promise<void> {
  assertInstalled(config);
  const stop = stopRequested();
  await using cleanup = new AsyncDisposableStack();
  const ctx = await openContext(config, cleanup);
  await claimStore(ctx);
  const metricsUrl = await serveMetrics(ctx, cleanup);
  const videoJobs = allJobs(ctx).filter((job) => job.queue.forWorkers);
  cleanup.defer(startSweeping(ctx, videoJobs));
  ctx.log.info({ metricsUrl }, 'Railside is doing video work');
  await stop;
  ctx.log.info('Stopping');
}
