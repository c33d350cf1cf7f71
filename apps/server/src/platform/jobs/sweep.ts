import { SECOND } from '@railside/domain/core';
import type { Context } from '../context.ts';
import { workDueTopic, type Job, type Queue } from './jobs.ts';
import { workersOf } from './workers.ts';

const POLL_MS = SECOND;

const byQueue = (jobs: Job[]): [Queue, Job[]][] => [...Map.groupBy(jobs, (job) => job.queue)];

export function allJobs(ctx: Context): Job[] {
  return ctx.subjects.flatMap((subject) => subject.jobs ?? []);
}

/** Runs everything that is due, and whatever that makes due, to the end. */
export async function sweepNow(ctx: Context, jobs: Job[] = allJobs(ctx)): Promise<void> {
  const { signal } = new AbortController();
  const workers = byQueue(jobs).flatMap(([queue, own]) => workersOf(ctx, queue, own));
  while ((await Promise.all(workers.map((work) => work(signal)))).includes(true));
}

async function sweepQueue(
  ctx: Context,
  queue: Queue,
  jobs: Job[],
  stop: AbortSignal,
): Promise<void> {
  let woken = Promise.withResolvers<undefined>();
  const wake = (): void => {
    woken.resolve(undefined);
    woken = Promise.withResolvers();
  };
  const poll = setInterval(wake, POLL_MS);
  const unsubscribe = ctx.bus.subscribe(workDueTopic(queue), wake);
  stop.addEventListener('abort', wake);

  const loops = workersOf(ctx, queue, jobs).map(async (work) => {
    while (!stop.aborted) {
      // Taken before looking, so that a wake during the look is not missed.
      const nextWake = woken.promise;
      const worked = await work(stop).catch((error: unknown) => {
        ctx.log.error({ err: error, queue: queue.name }, 'due work could not be read');
        return false;
      });
      if (!worked) await nextWake;
    }
  });
  await Promise.all(loops);
  clearInterval(poll);
  unsubscribe();
}

/** Keeps running due work. The returned function stops it, handing back long work in progress. */
export function startSweeping(ctx: Context, jobs: Job[] = allJobs(ctx)): () => Promise<void> {
  const queues = byQueue(jobs).map(([queue, own]) => {
    const stopping = new AbortController();
    return { stopping, stopped: sweepQueue(ctx, queue, own, stopping.signal) };
  });
  return async () => {
    for (const { stopping } of queues) stopping.abort();
    await Promise.all(queues.map(({ stopped }) => stopped));
  };
}
