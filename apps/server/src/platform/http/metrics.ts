import { SECOND } from '@railside/domain/core';
import { count, lte, min, or } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import type { Context } from '../context.ts';
import { isDead } from '../jobs/jobs.ts';
import { dueWork } from '../tables.ts';

const REQUEST_BUCKETS = [0.005, 0.025, 0.1, 0.25, 1, 5, 30];

function measureRequests(app: FastifyInstance, registry: Registry): void {
  const requests = new Histogram({
    name: 'railside_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: REQUEST_BUCKETS,
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / SECOND);
    done();
  });
  new Gauge({
    name: 'railside_open_sockets',
    help: 'WebSockets open on this process',
    registers: [registry],
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });
}

/** Returns the function that takes a new reading. */
function measureDueWork(ctx: Context, registry: Registry): () => Promise<void> {
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const up = gauge('railside_database_up', '1 if the database answered this scrape');
  const waiting = gauge('railside_due_work', 'Jobs that are due, over all processes', ['kind']);
  const delay = gauge('railside_due_work_delay_seconds', 'Age of the oldest due job', ['kind']);
  const dead = gauge('railside_dead_jobs', 'Jobs that have failed all their tries', ['kind']);
  return async () => {
    const now = ctx.clock.now();
    const rows = await ctx.db
      .select({ kind: dueWork.kind, isDead, jobs: count(), oldest: min(dueWork.dueAt) })
      .from(dueWork)
      .where(or(isDead, lte(dueWork.dueAt, now)))
      .groupBy(dueWork.kind, isDead)
      .catch(() => undefined);
    up.set(rows ? 1 : 0);
    for (const each of [waiting, delay, dead]) each.reset();
    for (const { kind, jobs, oldest, ...group } of rows ?? []) {
      (group.isDead ? dead : waiting).set({ kind }, jobs);
      if (group.isDead) continue;
      delay.set({ kind }, (now.getTime() - (oldest ?? now).getTime()) / SECOND);
    }
  };
}

/**
 * Serves Prometheus metrics if a port is set for them, and returns their address. They have a port
 * of their own so that no proxy rule can expose them by mistake. Call it before `app` listens.
 */
export async function serveMetrics(
  ctx: Context,
  cleanup: AsyncDisposableStack,
  app?: FastifyInstance,
): Promise<string | undefined> {
  const { RAILSIDE_METRICS_HOST: host, RAILSIDE_METRICS_PORT: port } = ctx.config;
  if (port === undefined) return undefined;
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  if (app) measureRequests(app, registry);
  const readDueWork = measureDueWork(ctx, registry);
  const metrics = cleanup.adopt(Fastify(), (http) => http.close());
  metrics.get('/metrics', async (_request, reply) => {
    await readDueWork();
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  return `${await metrics.listen({ host, port })}/metrics`;
}
