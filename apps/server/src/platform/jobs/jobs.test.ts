import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND, later } from '@railside/domain/core';
import { and, eq, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { startFromFormat } from '../../testing/earlier-format.ts';
import { startTestServer } from '../../testing/server.ts';
import { POOL_SIZE, transact } from '../db/database.ts';
import { defineJob, enqueue, retryDeadJobs, schedule, unschedule } from './jobs.ts';
import { allJobs, startSweeping, sweepNow } from './sweep.ts';
import { workersOf } from './workers.ts';
import { dueWork } from '../tables.ts';

const environment = { LOG_LEVEL: 'silent', RAILSIDE_METRICS_PORT: '0' };
const server = await startTestServer({ environment });
const other = await server.another();
const { ctx, clock } = server;
const wait = (milliseconds) => clock.set(later(clock.now(), milliseconds));
const PATIENT = { timeout: 20_000 };

const named = (name: string, length: number) =>
  Array.from({ length }, (_, n) => ({ name: name + n }));

function newJob(slots?: number, tries = 20) {
  const kind = randomUUID();
  const run = vi.fn(async (_ctx, _payload, _run) => {});
  const payload = z.object({ name: z.string() });
  const job = defineJob({ kind, queue: { name: kind, slots }, payload, tries, run });
  return { job, run, ran: () => run.mock.calls.map(([, { name }]) => name) };
}

describe.each([undefined, 1, 2])('a queue with %s slots', (slots) => {
  it('runs a job once at its latest time, on one of two servers', async () => {
    const { job, ran } = newJob(slots);
    const after = (milliseconds) => ({ dueAt: later(clock.now(), milliseconds) });
    for (const name of ['a', 'b', 'c']) await schedule(ctx, job, { name }, after(SECOND));
    await schedule(ctx, job, { name: 'b' }, after(MINUTE));
    await unschedule(ctx, job, { name: 'c' });
    const ranAfter = async (milliseconds) => {
      wait(milliseconds);
      await Promise.all([sweepNow(ctx, [job]), sweepNow(other.ctx, [job])]);
      return ran();
    };
    expect(await ranAfter(SECOND - 1)).toEqual([]);
    expect(await ranAfter(1)).toEqual(['a']);
    expect(await ranAfter(MINUTE)).toEqual(['a', 'b']);
  });

  it('never runs a job whose transaction rolled back', async () => {
    const { job, ran } = newJob(slots);
    const undone = transact(ctx, async (tx) => {
      await schedule(tx, job, { name: 'a' });
      throw new Error('undo');
    });
    await expect(undone).rejects.toThrow('undo');
    await sweepNow(ctx, [job]);
    expect(ran()).toEqual([]);
  });

  it('runs a job again later after a failure, without holding up the rest', async () => {
    const { job, run } = newJob(slots);
    run.mockRejectedValueOnce(new Error('once'));
    for (const name of ['a', 'b']) await schedule(ctx, job, { name });
    await sweepNow(ctx, [job]);
    expect(run).toHaveBeenCalledTimes(2);
    wait(2 * SECOND);
    await sweepNow(ctx, [job]);
    expect(run.mock.calls.map(([, , { attempt }]) => attempt)).toEqual([1, 1, 2]);
  });

  it('sets a job aside after its tries, where metrics show it, until it is retried', async () => {
    const { job, run } = newJob(slots, 3);
    run.mockRejectedValue(new Error('always'));
    await schedule(ctx, job, { name: 'a' });
    for (let hours = 0; hours < 5; hours++, wait(HOUR)) await sweepNow(ctx, [job]);
    expect(run).toHaveBeenCalledTimes(3);
    const metrics = async () => (await fetch(server.metricsUrl)).text();
    expect((await metrics()).split('\n').filter((line) => line.includes(job.kind))).toEqual([
      `railside_dead_jobs{kind="${job.kind}"} 1`,
    ]);

    run.mockResolvedValue(undefined);
    expect(await retryDeadJobs(ctx, job.kind)).toBe(1);
    await sweepNow(ctx, [job]);
    expect(run).toHaveBeenCalledTimes(4);
    expect(await metrics()).not.toContain(job.kind);
  });

  it('gives accounts turns', async () => {
    const { job, ran } = newJob(slots);
    const [a, b, c] = [randomUUID(), randomUUID(), randomUUID()].sort();
    await enqueue(ctx, job, named('nobody', 16));
    await enqueue(ctx, job, named('a', 16), { accountId: a });
    await enqueue(ctx, job, named('b', 2), { accountId: b });
    await enqueue(ctx, job, named('c', 1), { accountId: c });
    await sweepNow(ctx, [job]);
    expect(ran().slice(0, 9).join(' ')).toBe('a0 b0 c0 nobody0 a1 b1 nobody1 a2 nobody2');
    expect(ran()).toHaveLength(35);
  });
});

it('keeps a slot for others while one account has long jobs', async () => {
  const { job, run, ran } = newJob(2);
  const long = Promise.withResolvers<void>();
  run.mockImplementation((_, { name }) => (name === 'short' ? Promise.resolve() : long.promise));
  const stop = startSweeping(ctx, [job]);
  const accountId = randomUUID();
  for (const name of ['long', 'longer']) await schedule(ctx, job, { name }, { accountId });
  await expect.poll(ran, PATIENT).toEqual(['long']);
  await schedule(ctx, job, { name: 'short' }, { accountId: randomUUID() });
  await expect.poll(ran, PATIENT).toEqual(['long', 'short']);
  long.resolve();
  await expect.poll(ran, PATIENT).toEqual(['long', 'short', 'longer']);
  await stop();
});

it('reads a few rows to find the next job, however many are waiting', async () => {
  const { ctx: own } = await startTestServer({ environment });
  const [{ job, run, ran }, elsewhere] = [newJob(), newJob()];
  const dueAt = own.clock.now();
  await enqueue(own, elsewhere.job, named('elsewhere', 5000));
  await enqueue(own, job, named('later', 5000), { dueAt: later(dueAt, HOUR) });
  await enqueue(own, job, named('busy', 5000), { accountId: randomUUID() });
  const rowsRead: number[] = [];
  run.mockImplementation(async (tx) => {
    const { rows } = await tx.db.execute(sql`
      select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables
      where relname = 'due_work'`);
    rowsRead.push(Number(rows[0].read));
  });
  const [work] = workersOf(own, job.queue, [job]);
  // The planner has to choose well both before and after it has counted the rows.
  for (const statement of ['select', 'analyze due_work']) {
    await own.db.execute(statement);
    for (let turn = 0; turn < 3; turn++) await work(new AbortController().signal);
  }
  expect(ran()).toHaveLength(6);
  expect(Math.max(...rowsRead)).toBeLessThan(100);
});

it('runs a deadline while requests hold every connection', async () => {
  const { job, ran } = newJob();
  await schedule(ctx, job, { name: 'a' });
  const swept = Promise.withResolvers<void>();
  const requests = Array.from({ length: POOL_SIZE }, () => transact(ctx, () => swept.promise));
  await sweepNow(ctx, [job]);
  expect(ran()).toEqual(['a']);
  swept.resolve();
  await Promise.all(requests);
});

it('runs other deadlines while one waits for a lock, and spends none of its tries', async () => {
  const { job, run } = newJob(undefined, 1);
  const lock = sql`select pg_advisory_xact_lock(7)`;
  const done: string[] = [];
  run.mockImplementation(async (tx, { name }) => {
    if (name === 'locked') await tx.db.execute(lock);
    done.push(name);
  });
  const dueAt = later(clock.now(), -SECOND);
  await enqueue(ctx, job, [{ name: 'locked' }, { name: 'free' }], { dueAt });
  let sweeping;
  await transact(ctx, async (tx) => {
    await tx.db.execute(lock);
    sweeping = sweepNow(ctx, [job]);
    await expect.poll(() => done, PATIENT).toEqual(['free']);
  });
  await sweeping;
  expect(done).toEqual(['free', 'locked']);
});

it('leaves a job with the worker that took it over, when the one before then fails', async () => {
  const { job, run } = newJob(1);
  const [first, second] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
  run.mockReturnValueOnce(first.promise).mockReturnValueOnce(second.promise);
  const own = eq(dueWork.kind, job.kind);
  await schedule(ctx, job, { name: 'a' });
  const cutOff = sweepNow(ctx, [job]);
  await expect.poll(() => run.mock.calls.length, PATIENT).toBe(1);
  const takingOver: Promise<void>[] = [];
  // The first worker may renew its lease between these two steps.
  await vi.waitUntil(async () => {
    await ctx.db
      .update(dueWork)
      .set({ leasedUntil: new Date(0) })
      .where(and(own, eq(dueWork.attempts, 0)));
    takingOver.push(sweepNow(other.ctx, [job]));
    return run.mock.calls.length === 2;
  }, PATIENT);

  first.reject(new Error('cut off'));
  await cutOff;
  expect(await ctx.db.select().from(dueWork).where(own)).toMatchObject([
    { leasedUntil: expect.any(Date), lastError: null },
  ]);
  second.resolve();
  await Promise.all(takingOver);
  expect(run).toHaveBeenCalledTimes(2);
});

it('sets aside a job that ends its process on every try', async () => {
  const { job, run } = newJob(1, 3);
  await schedule(ctx, job, { name: 'a' });
  const own = eq(dueWork.kind, job.kind);
  await ctx.db
    .update(dueWork)
    .set({ attempts: 2, leasedUntil: new Date(0) })
    .where(own);
  await sweepNow(ctx, [job]);
  expect(run).not.toHaveBeenCalled();
  expect(await ctx.db.select().from(dueWork).where(own)).toMatchObject([{ deadAt: clock.now() }]);
});

it('runs every kind of job that format 5 stored', async () => {
  const [lesson, critique, upload, user] = ['lessons', 'critique_requests', 'uploads', 'users'].map(
    (table) => `(select id::text from ${table} order by id limit 1)`,
  );
  const stored = {
    'platform.tidy': `'all'`,
    'accounts.erase-again': user,
    'lessons.settle': lesson,
    'lessons.remind': lesson,
    'expire-critique': critique,
    'finish-upload': upload,
    'quick-copy': `'${randomUUID()}'`,
    'first-transcode': `'${randomUUID()}'`,
    'lean-copy': `'${randomUUID()}'`,
    'drop-quick-copy': `'${randomUUID()}'`,
    'delete-blob': `'${randomUUID()}'`,
    'drop-parts': `'${randomUUID()} ${randomUUID()}'`,
  };
  const rows = Object.entries(stored).map(([kind, key]) => `('${kind}', ${key}, 'epoch')`);
  const old = await startFromFormat(
    5,
    `delete from due_work; insert into due_work (kind, key, due_at) values ${rows.join()}`,
  );
  const queues = new Map(allJobs(old.ctx).map(({ kind, queue }) => [kind, queue.name]));
  for (const { kind, queue } of await old.ctx.db.select().from(dueWork))
    expect(queue).toBe(queues.get(kind));
  const jobs = allJobs(old.ctx).map((job) => ({ ...job, run: vi.fn(job.run) }));
  await sweepNow(old.ctx, jobs);
  const ran = jobs.filter(({ run }) => run.mock.calls.length > 0).map(({ kind }) => kind);
  expect(ran).toEqual(
    expect.arrayContaining(Object.keys(stored).filter((kind) => kind !== 'platform.tidy')),
  );
  const left = await old.ctx.db.select().from(dueWork);
  expect(left.filter(({ attempts }) => attempts > 0)).toEqual([]);
});
