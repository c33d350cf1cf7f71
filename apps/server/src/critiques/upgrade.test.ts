import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { accountsApi } from '@railside/domain/accounts';
import { critiquesApi as api } from '@railside/domain/critiques';
import { uploadsApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { walletApi } from '@railside/domain/wallet';
import { expect, inject, test } from 'vitest';
import { runClient } from '../backup/programs.ts';
import { DEMO_EMAILS } from '../demo/people.ts';
import { connectOnce } from '../platform/database.ts';
import { clientFor } from '../testing/client.ts';
import { testClip } from '../testing/clips.ts';
import { newDatabase } from '../testing/cluster.ts';
import { startTestServer } from '../testing/server.ts';
import { auditBooks } from '../wallet/audit.ts';
import { noticesOf, sees } from './testing.ts';

const FIXTURE = join(import.meta.dirname, '../../fixtures/format-5.dump');

interface Stored {
  id: string;
  ride_id: string;
  video_key: string;
}

/** The demo as release 0.1.0 stored it, with one critique in each of four statuses. */
async function firstRelease() {
  const DATABASE_URL = await newDatabase(inject('postgresUrl'), { empty: true });
  await runClient('pg_restore', DATABASE_URL, ['--no-owner', FIXTURE], text);
  const database = await connectOnce(DATABASE_URL);
  const run = async <Row extends object>(statement: string, ...values: unknown[]) =>
    (await database.query<Row>(statement, values)).rows[0] as Row;
  const { now } = await run<{ now: Date }>(
    'select max(requested_at) as now from critique_requests',
  );

  return {
    run,
    critique: (status: string) =>
      run<Stored>('select * from critique_requests where status = $1', status),

    /** Asks for the same ride again, an hour later, and marks the ride as 0.1.0 did. */
    async askAgain({ id, ride_id }: Stored, status: string, closedAfterHours?: number) {
      const again = await run<Stored>(
        `insert into critique_requests (rider_id, provider_id, ride_id, ride_date, horse_id, video_key,
           questions, price_credits, status, requested_at, accepted_at, closed_at)
         select rider_id, provider_id, ride_id, ride_date, horse_id, video_key, '', 5, $2,
           requested_at + interval '1 hour', case when $2 = 'in_review' then requested_at end,
           requested_at + interval '1 hour' * (1 + $3::integer)
         from critique_requests where id = $1 returning *`,
        ...[id, status, closedAfterHours],
      );
      for (const type of closedAfterHours ? ['hold', 'release'] : ['hold']) {
        await run(
          `insert into ledger_entries (user_id, type, credits, ref_kind, ref_id, created_at)
           select rider_id, $2, 5, 'critique', id, requested_at from critique_requests where id = $1`,
          ...[again.id, type],
        );
      }
      const mark = { critiqueId: again.id, critiqueStatus: status };
      await run('update records set fields = fields || $2 where id = $1', ride_id, mark);
      return again.id;
    },

    async upgrade() {
      await database.end();
      const server = await startTestServer({ environment: { DATABASE_URL } });
      server.clock.set(now);
      const signIn = async (email: string) => {
        const body = { email, password: 'fixture-password' };
        const { accessToken } = await server.anonymous.call(accountsApi.signIn, { body });
        return clientFor(server.url, accessToken);
      };
      const rider = await signIn(DEMO_EMAILS.rider);
      return {
        server,
        rider,
        signIn,
        get: (id: string) => rider.call(api.get, { params: { id } }),
        ride: ({ ride_id: id }: Stored) => rider.call(recordsApi.ride, { params: { id } }),
      };
    },
  };
}

test('repeated requests are released, rides get their links, and old expiries their cause', async () => {
  const old = await firstRelease();
  const [requested, accepted, delivered] = [
    await old.critique('requested'),
    await old.critique('accepted'),
    await old.critique('delivered'),
  ];
  const repeat = await old.askAgain(requested, 'requested');
  const started = await old.askAgain(accepted, 'in_review');
  const lapsed = await old.askAgain(delivered, 'expired', 72);
  const cutShort = await old.askAgain(delivered, 'expired', 2);
  const before = await old.run<{ available: number; held: number }>(
    'select * from wallets where user_id = (select rider_id from critique_requests where id = $1)',
    repeat,
  );
  const { server, rider, get, ride } = await old.upgrade();
  const { nextCursor } = await rider.call(recordsApi.pull, { query: {} });
  await server.advance();

  const outcomes = await Promise.all(
    [requested.id, repeat, accepted.id, started, lapsed, cutShort].map(get),
  );
  expect(outcomes.map(({ status, expiryCause }) => expiryCause ?? status)).toEqual([
    ...['requested', 'duplicate', 'duplicate', 'in_review'],
    ...['unanswered', 'suspended'],
  ]);
  const returned = 5 + (await get(accepted.id)).priceCredits;
  expect(await rider.call(walletApi.wallet)).toMatchObject({
    available: before.available + returned,
    held: before.held - returned,
  });
  expect((await auditBooks(server.ctx.db)).faults).toEqual([]);
  expect(await noticesOf(rider, repeat)).toEqual(['A repeated request was cancelled']);

  expect(await Promise.all([requested, accepted, delivered].map(ride))).toMatchObject([
    { critiques: [{ id: requested.id }] },
    { critiques: [{ id: started }] },
    { critiques: [{ id: delivered.id }], critiqueStatus: 'delivered' },
  ]);
  const { items } = await rider.call(recordsApi.pull, { query: { cursor: nextCursor ?? '' } });
  expect(items.map(({ recordId }) => recordId)).toContain(delivered.ride_id);
});

test('an earlier block takes effect, and an earlier correction of the horse is followed', async () => {
  const old = await firstRelease();
  const [accepted, delivered] = [await old.critique('accepted'), await old.critique('delivered')];
  await old.run(
    `insert into blocks (blocker_id, blocked_id, created_at)
     select rider_id, provider_id, now() from critique_requests where id = $1`,
    accepted.id,
  );
  const atlas = await old.run<{ id: string }>(
    `select id from records where fields ->> 'name' = 'Atlas'`,
  );
  await old.run(
    'update records set fields = fields || $2, parent_id = $3 where id = $1',
    delivered.ride_id,
    { horseId: atlas.id },
    atlas.id,
  );
  const { server, rider, get, signIn } = await old.upgrade();
  await server.advance();

  expect((await get(accepted.id)).expiryCause).toBe('blocked');
  expect(await sees(await signIn(DEMO_EMAILS.trainer), delivered.video_key)).toBe(false);
  expect(await get(delivered.id)).toMatchObject({ status: 'delivered', horseName: 'Atlas' });
  const { items } = await rider.call(recordsApi.pull, { query: {} });
  const homework = items.filter(
    ({ kind, fields }) => kind === 'checklist' && fields.critiqueId === delivered.id,
  );
  expect(homework.map(({ fields }) => fields.horseId)).toEqual([atlas.id, atlas.id]);
  expect((await auditBooks(server.ctx.db)).faults).toEqual([]);
});

test('a video that was called damaged after failed transcodes is kept, and made to play', async () => {
  const old = await firstRelease();
  const filmed = await old.critique('declined');
  const { ride_id: id, video_key: videoKey } = filmed;
  await old.run(`delete from media where root_key = $1 and kind <> 'original'`, videoKey);
  await old.run(
    `update uploads set state = 'failed', fault = 'video_damaged' where ride_id = $1`,
    id,
  );
  const refused = {
    uploadState: 'failed',
    uploadFault: 'video_damaged',
    videoKey: null,
    playable: false,
  };
  await old.run('update records set fields = fields || $2 where id = $1', id, refused);
  const { server, rider, ride } = await old.upgrade();
  await server.ctx.blobs.withScratch(async (folder) => {
    await copyFile(await testClip({ seconds: 12 }), join(folder, 'original'));
    await server.ctx.blobs.putFile(videoKey, join(folder, 'original'));
  });

  await expect(
    rider.call(uploadsApi.open, { params: { id }, body: { sizeBytes: 10 } }),
  ).rejects.toMatchObject({ code: 'ride_has_video' });
  await server.advance();
  expect(await ride(filmed)).toMatchObject({
    uploadState: 'uploaded',
    uploadFault: null,
    videoKey,
    playable: true,
  });
});
