import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { recordsApi } from '@railside/domain/records';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { lockJournal } from '../../records/store.ts';
import { startTestServer } from '../../testing/server.ts';
import { POOL_SIZE, transact } from './database.ts';

const quiet = { environment: { LOG_LEVEL: 'silent' } };

/** Resolves only if the pool can have all of its connections in use at once. */
async function fillPool(ctx): Promise<number> {
  const full = Promise.withResolvers();
  let open = 0;
  await Promise.all(
    Array.from({ length: POOL_SIZE }, () =>
      transact(ctx, async () => (++open === POOL_SIZE ? full.resolve(undefined) : full.promise)),
    ),
  ).finally(() => full.resolve(undefined));
  return open;
}

test('the pool is whole after losing its connections seven times, and the server stops', async () => {
  const server = await startTestServer(quiet);
  const { ctx } = server;
  const others = `from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`;
  // The second pass waits for any that have not gone yet.
  const cutAll = `select pg_terminate_backend(pid) ${others}; select pg_sleep(0.1);
    select pg_terminate_backend(pid, 20000) ${others}`;
  for (let cuts = 0; cuts < 7; cuts++) {
    await expect.poll(() => fillPool(ctx).catch(() => 0), { timeout: 30_000 }).toBe(POOL_SIZE);
    // Blocking, so that the pool hands out a connection before it has heard of its loss.
    execFileSync('psql', [ctx.config.DATABASE_URL, '--command', cutAll]);
    await expect(transact(ctx, (tx) => tx.db.execute(sql`select 1`))).rejects.toThrow('begin');
  }
  await expect.poll(() => fillPool(ctx).catch(() => 0), { timeout: 30_000 }).toBe(POOL_SIZE);
  await server.stop();
});

test("requests that wait for their own account's lock leave the pool to others", async () => {
  const server = await startTestServer(quiet);
  const [importer, bystander] = [await server.user('rider'), await server.user('rider')];
  const addHorse = (rider) =>
    rider.call(recordsApi.push, {
      body: {
        changes: [
          { id: randomUUID(), kind: 'horse', recordId: randomUUID(), fields: { name: 'Test' } },
        ],
      },
    });
  const waitingForLocks = async () =>
    (
      await server.ctx.db.execute(
        sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      )
    ).rowCount;

  let waiting;
  await transact(server.ctx, async (tx) => {
    await lockJournal(tx, importer.id);
    waiting = Array.from({ length: 2 * POOL_SIZE }, () => addHorse(importer));
    await expect.poll(waitingForLocks, { timeout: 30_000 }).toBe(3);
    expect((await addHorse(bystander)).records).toHaveLength(1);
    expect(await waitingForLocks()).toBe(3);
  });
  expect(await Promise.all(waiting)).toHaveLength(2 * POOL_SIZE);
});
