import { whatIsMissing } from '../operator/setup.ts';
import { claimStore } from '../platform/blobs/claim.ts';
import { readConfig, type Config } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { serveMetrics } from '../platform/http/metrics.ts';
import { allJobs, startSweeping } from '../platform/jobs/sweep.ts';
import { openContext, startServer } from '../server.ts';
import { assertInstalled, assertOwnData, keepWebRelease } from './data.ts';
import { stopRequested } from './lifetime.ts';

async function prepare(ctx: Context): Promise<void> {
  await assertOwnData(ctx);
  await claimStore(ctx);
}

export async function serve(): Promise<void> {
  const stop = stopRequested();
  const config = readConfig(process.env, { demo: false });
  await using server = await startServer(config, { prepare });
  const { ctx, url, metricsUrl } = server;
  await keepWebRelease(ctx);
  for (const { text } of await whatIsMissing(ctx)) ctx.log.warn(text);
  if (!config.RAILSIDE_VIDEO_WORK) ctx.log.warn('Videos wait for a `railside worker` process.');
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
