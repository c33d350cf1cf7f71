// A change that reaches more than 50 critiques leaves the rest to jobs.
import { randomUUID } from 'node:crypto';
import { critiquesApi } from '@railside/domain/critiques';
import { safetyApi } from '@railside/domain/safety';
import { and, eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { removeAccount } from '../accounts/deletion.ts';
import { writeRecords } from '../records/index.ts';
import { records } from '../records/tables.ts';
import { readyDelivery, testCritique } from '../testing/critiques.ts';
import { download, playableRide } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';
import { balancesOf, holdCredits } from '../wallet/ledger.ts';
import { isOpen } from './read.ts';
import { linkRide } from './ride.ts';
import { critiqueRequests as requests } from './tables.ts';

const server = await startTestServer();
const { ctx } = server;
const MANY = 60;
const CREDITS = 20 * (MANY + 1);

/** One real critique at `stage`, and many copies of it, on rides of their own, that sort before it. */
async function manyCritiques(stage: 'in_review' | 'delivered') {
  const rider = await server.user('rider', { credits: CREDITS });
  const provider = await testProvider(server, { displayName: 'COACH name' });
  const ride = await playableRide(server, rider);
  const id = await testCritique({ rider, provider, rideId: ride.id }, stage);
  const [row] = await ctx.db.select().from(requests).where(eq(requests.id, id));
  for (let n = 0; n < MANY; n++) {
    const copy = { ...row, id: `00000000${randomUUID().slice(8)}`, rideId: randomUUID() };
    const homework = { text: 'Eyes up', critiqueId: copy.id, coachName: 'COACH name' };
    await writeRecords(ctx, rider.id, [
      { kind: 'ride', recordId: copy.rideId, fields: { rideDate: '2026-05-04' } },
      { kind: 'checklist', recordId: randomUUID(), fields: homework },
    ]);
    await ctx.db.insert(requests).values(copy);
    await holdCredits(ctx, { userId: rider.id, credits: 20, refKind: 'critique', refId: copy.id });
    await linkRide(ctx, copy);
  }
  return { rider, provider, ride, id };
}

test.each([
  ['a block', (rider, { id }) => rider.call(safetyApi.block, { params: { id } })],
  ["the rider's deletion", ({ id }) => removeAccount(ctx, { id, role: 'rider' })],
])('after %s, work that is still to be expired cannot be seen or delivered', async (_, end) => {
  const { rider, provider, ride, id } = await manyCritiques('in_review');
  const delivery = { params: { id }, body: await readyDelivery(provider, id) };
  await end(rider, provider);
  expect(await ctx.db.$count(requests, and(eq(requests.id, id), isOpen))).toBe(1);

  expect(await provider.call(critiquesApi.get, { params: { id } })).toMatchObject({ video: null });
  await expect(download(provider, ride.videoKey)).rejects.toMatchObject({ status: 404 });
  await expect(provider.call(critiquesApi.deliver, delivery)).rejects.toMatchObject({
    status: 409,
  });
  await server.advance();
  expect(await balancesOf(ctx, rider.id)).toMatchObject({ available: CREDITS, held: 0 });
});

test("a deleted provider's name leaves 50 rides and their homework at once, and then the rest", async () => {
  const { rider, provider } = await manyCritiques('delivered');
  const naming = and(eq(records.ownerId, rider.id), sql`strpos(${records}::text, 'COACH') > 0`);
  await removeAccount(ctx, { id: provider.id, role: 'provider' });
  expect(await ctx.db.$count(records, naming)).toBeGreaterThan(0);
  await server.advance();
  expect(await ctx.db.$count(records, naming)).toBe(0);
});
