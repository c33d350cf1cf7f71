import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountsApi } from '@railside/domain/accounts';
import { mediaApi, uploadsApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { statusApi } from '@railside/domain/status';
import { walletApi } from '@railside/domain/wallet';
import { eq } from 'drizzle-orm';
import { afterAll, expect, inject, test } from 'vitest';
import { backup, restore } from './commands/backup.ts';
import { claimStore } from './platform/blobs/claim.ts';
import { readConfig, type Config } from './platform/config.ts';
import { dueWork } from './platform/tables.ts';
import { startServer } from './server.ts';
import { railside, type Command } from './testing/cli.ts';
import { clientFor } from './testing/client.ts';
import { testClip } from './testing/clips.ts';
import { newDatabase, temporaryFolder } from './testing/cluster.ts';
import { playableRide } from './testing/media.ts';
import { createRecord } from './testing/records.ts';
import { startTestServer } from './testing/server.ts';
import { wallets } from './wallet/tables.ts';

const cleanup = new AsyncDisposableStack();
afterAll(() => cleanup.disposeAsync());

async function serve(settings: NodeJS.ProcessEnv): Promise<Command & { url: string }> {
  const command = railside(['serve'], settings);
  cleanup.defer(async () => void (await command.stop()));
  return { ...command, url: await command.printed(/serving at (http:[^"]+)/) };
}

test('a real deployment says what it lacks, outlasts a kill, and stops clean', async () => {
  // Too long a path for a socket, with a space, inside a folder that only its owner can enter.
  const RAILSIDE_DATA = join(await temporaryFolder(cleanup), 'my data', 'x'.repeat(80));
  const lockFile = join(RAILSIDE_DATA, 'postgres/postmaster.pid');
  const postgresPid = async (): Promise<number> => parseInt(await readFile(lockFile, 'utf8'));

  const first = await serve({ RAILSIDE_DATA });
  for (const gap of [/no operator/, /no TURN relay/, /No billing/, /no contact/])
    await first.printed(gap);
  const stranger = clientFor(first.url);
  expect(await stranger.call(statusApi.info)).toMatchObject({ demo: false, billing: false });
  expect((await stranger.send(accountsApi.demoSignIn, { body: { role: 'rider' } })).status).toBe(
    404,
  );
  const added = railside(['operator', 'add', 'Boss@example.com'], { RAILSIDE_DATA });
  const body = { email: 'boss@example.com', password: await added.printed(/Password: (\S+)\n/) };
  expect((await added.ended).code).toBe(0);
  await stranger.call(accountsApi.signIn, { body });
  body.password = 'one of my own';
  const reset = ['operator', 'reset', body.email, '--password-stdin'];
  expect(await railside(reset, { RAILSIDE_DATA }, { input: `${body.password}\n` }).ended).toEqual({
    code: 0,
    output: 'boss@example.com can now sign in at /console.\n',
  });

  const orphan = await postgresPid();
  await first.stop('SIGKILL');
  const second = await serve({ RAILSIDE_DATA });
  expect(await postgresPid()).toBe(orphan);
  const anonymous = clientFor(second.url);
  expect((await anonymous.call(accountsApi.signIn, { body })).user.role).toBe('admin');

  expect(await railside(['demo'], { RAILSIDE_DATA }).ended).toMatchObject({
    code: 1,
    output: expect.stringContaining('holds real data'),
  });

  process.kill(orphan, 'SIGQUIT');
  await expect
    .poll(postgresPid, { timeout: 30_000 })
    .toSatisfy((pid: number) => pid > 0 && pid !== orphan);
  await expect
    .poll(() => anonymous.call(statusApi.ready), { timeout: 30_000 })
    .toEqual({ status: 'ok' });

  const { code, output } = await second.stop('SIGINT');
  expect(code).toBe(0);
  expect(output).not.toContain('no operator');
  expect(existsSync(lockFile)).toBe(false);
}, 180_000);

test('a running server is backed up, and restored elsewhere with its media and sessions', async () => {
  const server = await startTestServer();
  await claimStore(server.ctx);
  const rider = await server.user('rider', { credits: 70 });
  const ride = await playableRide(server, rider);
  const unfinished = await createRecord(rider, 'ride', { rideDate: '2026-05-05' });
  const ticket = await rider.call(uploadsApi.open, {
    params: { id: unfinished },
    body: { sizeBytes: 9 },
  });
  const scratch = await temporaryFolder(cleanup);
  const folder = join(scratch, 'backup');
  await backup(server.ctx.config, folder);
  await expect(backup(server.ctx.config, folder)).rejects.toThrow('is not empty');
  await expect(restore(server.ctx.config, folder)).rejects.toThrow('never overwrites');

  const elsewhere = async (name: string): Promise<Config> => {
    const DATABASE_URL = await newDatabase(inject('postgresUrl'), { empty: true });
    const settings = { DATABASE_URL, RAILSIDE_DATA: join(scratch, name), PORT: '0' };
    return readConfig({ ...settings, LOG_LEVEL: 'error' }, { demo: true });
  };
  const config = await elsewhere('restored');
  // Restored over the live store, the unfinished upload's cancelling would delete the live video.
  const { RAILSIDE_DATA } = server.ctx.config;
  await expect(restore({ ...config, RAILSIDE_DATA }, folder)).rejects.toThrow(
    'keeps its media here',
  );
  await restore(config, folder);
  await using restored = await startServer(config, { sweep: false, prepare: claimStore });
  const again = clientFor(restored.url, rider.token);
  expect(await again.call(walletApi.wallet)).toMatchObject({ available: 70 });
  expect(await again.call(recordsApi.ride, { params: { id: ride.id } })).toEqual(ride);
  const { url } = await again.call(mediaApi.link, {
    params: { key: ride.videoKey ?? '' },
    query: { copy: 'original' },
  });
  expect(hash('sha256', await (await fetch(new URL(url, restored.url))).bytes())).toBe(
    hash('sha256', await readFile(await testClip({ seconds: 1 }))),
  );
  expect((await again.send(uploadsApi.status, { params: { id: ticket.id } })).status).toBe(404);

  const [file = ''] = await readdir(join(folder, 'media'));
  await appendFile(join(folder, 'media', file), 'rot');
  await expect(restore(await elsewhere('rotten'), folder)).rejects.toThrow(
    `damaged (media/${file})`,
  );

  await server.ctx.blobs.delete(file);
  await expect(backup(server.ctx.config, join(scratch, 'later'))).rejects.toThrow(file);
  expect(existsSync(join(scratch, 'later/manifest.json'))).toBe(true);
});

test('the audit passes sound books and fails on a planted error', async () => {
  const server = await startTestServer();
  const rider = await server.user('rider', { credits: 70 });
  const audit = (): Command['ended'] =>
    railside(['audit'], { DATABASE_URL: server.ctx.config.DATABASE_URL }).ended;
  expect(await audit()).toEqual({
    code: 0,
    output: 'The books balance: 1 ledger entries, 0 faults.\n',
  });
  await server.ctx.db.update(wallets).set({ available: 71 }).where(eq(wallets.userId, rider.id));
  expect(await audit()).toMatchObject({ code: 1, output: expect.stringContaining(rider.id) });
});

test('dead jobs are listed by kind with their error, and can be retried or discarded', async () => {
  const { ctx } = await startTestServer({ demo: false });
  const settings = {
    DATABASE_URL: ctx.config.DATABASE_URL,
    RAILSIDE_DATA: ctx.config.RAILSIDE_DATA,
  };
  const jobs = async (...args: string[]) =>
    (await railside(['jobs', ...args], settings).ended).output;
  const dead = { payload: {}, dueAt: new Date(), deadAt: new Date(), lastError: 'Error: refused' };
  await ctx.db
    .insert(dueWork)
    .values(['a', 'a', 'b', 'c'].map((kind) => ({ ...dead, queue: kind, kind })));
  expect(await jobs('dead')).toBe(
    'a: 2 dead. Error: refused\nb: 1 dead. Error: refused\nc: 1 dead. Error: refused\n',
  );
  expect(await jobs('retry', 'a')).toBe('Dead jobs that will run again: 2.\n');
  expect(await jobs('discard', 'a')).toBe('Dead jobs discarded: 0.\n');
  expect(await jobs('discard', 'c')).toBe('Dead jobs discarded: 1.\n');
  expect(await jobs('retry')).toBe('Dead jobs that will run again: 1.\n');
  expect(await jobs('dead')).toBe('No job is dead.\n');
});
