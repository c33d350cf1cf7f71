import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountsApi } from '@railside/domain/accounts';
import { critiquesApi as api, type Critique } from '@railside/domain/critiques';
import { uploadsApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { walletApi } from '@railside/domain/wallet';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DEMO_HORSE_IDS } from '../demo/journal.ts';
import { DEMO_EMAILS } from '../demo/people.ts';
import { uploads } from '../media/tables.ts';
import { only } from '../platform/db/database.ts';
import { clientFor } from '../testing/client.ts';
import { testClip } from '../testing/clips.ts';
import { FIXTURE_PASSWORD, startFromFormat } from '../testing/earlier-format.ts';
import { auditBooks } from '../wallet/audit.ts';
import { critiqueRequests } from './tables.ts';
import { noticesOf } from './testing.ts';

/** The demo has one critique in each of four statuses. Here their questions name them. */
const NAMED = 'update critique_requests set questions = status;';
const rideOf = (name: string) =>
  `(select ride_id from critique_requests where questions = '${name}')`;

/** Asks for the same ride an hour later, at 5 credits, and marks the ride as release 0.1.0 did. */
function askAgain(after: string, name: string, status: string, closedAfterHours?: number): string {
  const entries = closedAfterHours ? ['hold', 'release'] : ['hold'];
  return `
    insert into critique_requests (rider_id, provider_id, ride_id, ride_date, horse_id, video_key,
      questions, price_credits, status, requested_at, accepted_at, closed_at)
    select rider_id, provider_id, ride_id, ride_date, horse_id, video_key, '${name}', 5, '${status}',
      requested_at + interval '1 hour', ${status === 'in_review' ? 'accepted_at' : 'null'},
      requested_at + interval '1 hour' * (1 + ${closedAfterHours ?? 'null::integer'})
    from critique_requests where questions = '${after}';
    insert into ledger_entries (user_id, type, credits, ref_kind, ref_id, created_at)
    select rider_id, type, 5, 'critique', id, requested_at
    from critique_requests, unnest('{${entries.join()}}'::text[]) type where questions = '${name}';
    update records set fields = fields || jsonb_build_object('critiqueId', again.id, 'critiqueStatus', status)
    from critique_requests again where questions = '${name}' and records.id = ride_id;`;
}

async function upgraded(setUp: string) {
  const server = await startFromFormat(5, NAMED + setUp);
  const rows = await server.ctx.db.select().from(critiqueRequests);
  const stored = (name: string) => only(rows.filter(({ questions }) => questions === name));
  // Before any of the stored deadlines, however old the fixture is.
  server.clock.set(stored('requested').requestedAt);
  const signIn = async (email: string) => {
    const body = { email, password: FIXTURE_PASSWORD };
    const { accessToken } = await server.anonymous.call(accountsApi.signIn, { body });
    return clientFor(server.url, accessToken);
  };
  const rider = await signIn(DEMO_EMAILS.rider);
  return {
    server,
    rider,
    signIn,
    stored,
    critique: (name: string) => rider.call(api.get, { params: { id: stored(name).id } }),
    ride: (name: string) => rider.call(recordsApi.ride, { params: { id: stored(name).rideId } }),
  };
}

const outcome = ({ status, expiryCause }: Critique) => expiryCause ?? status;

test('repeated requests are released, rides get their links, and old expiries their cause', async () => {
  const { server, rider, stored, critique, ride } = await upgraded(
    askAgain('requested', 'repeat', 'requested') +
      askAgain('accepted', 'started', 'in_review') +
      askAgain('delivered', 'lapsed', 'expired', 72) +
      askAgain('delivered', 'cut short', 'expired', 2),
  );
  const { nextCursor } = await rider.call(recordsApi.pull, { query: {} });
  const { held } = await rider.call(walletApi.wallet);
  await server.advance();

  const names = ['requested', 'repeat', 'accepted', 'started', 'lapsed', 'cut short'];
  expect((await Promise.all(names.map(critique))).map(outcome)).toEqual([
    ...['requested', 'duplicate', 'duplicate', 'in_review'],
    ...['unanswered', 'suspended'],
  ]);
  const plain = await upgraded('');
  const withoutRepeats = await plain.rider.call(walletApi.wallet);
  expect(held).toBe(withoutRepeats.held - stored('accepted').priceCredits + 5);
  expect(await rider.call(walletApi.wallet)).toMatchObject({
    held,
    balance: withoutRepeats.balance,
  });
  expect((await auditBooks(server.ctx.db)).faults).toEqual([]);
  expect(await noticesOf(rider, stored('repeat').id)).toEqual(['A repeated request was cancelled']);

  expect(await Promise.all(['requested', 'accepted', 'delivered'].map(ride))).toMatchObject([
    { critiques: [{ id: stored('requested').id }] },
    { critiques: [{ id: stored('started').id }] },
    { critiques: [{ id: stored('delivered').id }], critiqueStatus: 'delivered' },
  ]);
  const { items } = await rider.call(recordsApi.pull, { query: { cursor: nextCursor ?? '' } });
  expect(items.map(({ recordId }) => recordId)).toContain(stored('delivered').rideId);
});

test('an earlier block takes effect, and an earlier correction of the horse is followed', async () => {
  const { atlas } = DEMO_HORSE_IDS;
  const { server, rider, signIn, stored, critique } = await upgraded(`
    insert into blocks (blocker_id, blocked_id, created_at)
    select rider_id, provider_id, now() from critique_requests where questions = 'accepted';
    update records set fields = fields || '{"horseId": "${atlas}"}', parent_id = '${atlas}'
    where id = ${rideOf('delivered')};`);
  await server.advance();

  expect(outcome(await critique('accepted'))).toBe('blocked');
  const { id } = stored('delivered');
  const provider = await signIn(DEMO_EMAILS.provider);
  expect(await provider.call(api.get, { params: { id } })).toMatchObject({
    video: null,
    horse: null,
  });
  expect(await critique('delivered')).toMatchObject({ status: 'delivered', horseName: 'Atlas' });
  const { items } = await rider.call(recordsApi.pull, { query: {} });
  const homework = items.filter(
    ({ kind, fields }) => kind === 'checklist' && fields.critiqueId === id,
  );
  expect(homework.map(({ fields }) => fields.horseId)).toEqual([atlas, atlas]);
  expect((await auditBooks(server.ctx.db)).faults).toEqual([]);
});

test('a lesson’s ride gets back the coach’s name that a critique had replaced', async () => {
  const { server, ride } = await upgraded(`
    update critique_requests request set ride_id = (
      select ride_id from lessons where rider_id = request.rider_id and ride_id is not null limit 1)
    where questions = 'requested';
    update records set fields = fields || jsonb_build_object('critiqueId', request.id, 'coachName', 'A judge')
    from critique_requests request where questions = 'requested' and records.id = ride_id;`);
  await server.advance();
  // In the demo, one trainer does both.
  const { coachName, critiques } = await ride('requested');
  expect(critiques).toMatchObject([{ providerName: coachName }]);
});

test('a video that was called damaged after failed transcodes is kept, and made to play', async () => {
  const refused = {
    uploadState: 'failed',
    uploadFault: 'video_damaged',
    videoKey: null,
    playable: false,
  };
  const { server, rider, stored, ride } = await upgraded(`
    delete from media using uploads
    where root_key = video_key and kind <> 'original' and ride_id = ${rideOf('declined')};
    update uploads set state = 'failed', fault = 'video_damaged' where ride_id = ${rideOf('declined')};
    update records set fields = fields || '${JSON.stringify(refused)}' where id = ${rideOf('declined')};`);
  const { db, blobs } = server.ctx;
  const id = stored('declined').rideId;
  const { videoKey } = only(await db.select().from(uploads).where(eq(uploads.rideId, id)));
  await blobs.withScratch(async (folder) => {
    await copyFile(await testClip({ seconds: 12 }), join(folder, 'original'));
    await blobs.putFile(videoKey, join(folder, 'original'));
  });

  await expect(
    rider.call(uploadsApi.open, { params: { id }, body: { sizeBytes: 10 } }),
  ).rejects.toMatchObject({ code: 'ride_has_video' });
  await server.advance();
  expect(await ride('declined')).toMatchObject({
    uploadState: 'uploaded',
    uploadFault: null,
    videoKey,
    playable: true,
  });
});
