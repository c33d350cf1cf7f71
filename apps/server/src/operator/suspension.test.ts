import { later, MINUTE } from '@railside/domain/core';
import { roomsApi } from '@railside/domain/rooms';
import { walletApi } from '@railside/domain/wallet';
import { asc, eq, isNull, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { lessons } from '../lessons/tables.ts';
import { decideOn } from '../testing/market.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';
import { auditBooks } from '../wallet/audit.ts';

const [RIDERS, PRICE, CREDITS_EACH] = [10, 40, 20_000];
/** More than two batches. Calling off thousands takes minutes, so only the soak does. */
const CALLED_OFF = process.env.SOAK ? 5000 : 130;

/** Each test has a server of its own, so that none runs the work that another left waiting. */
async function suspendWithLessons(count: number) {
  const server = await startTestServer();
  const { db } = server.ctx;
  const [operator, provider] = [await server.user('admin'), await testProvider(server)];
  const riders = await Promise.all(
    Array.from({ length: RIDERS }, () => server.user('rider', { credits: CREDITS_EACH })),
  );
  const [now, riderIds] = [server.clock.now(), sql.param(riders.map(({ id }) => id))];
  // Back to back from now. Booking them one by one would take longer than the rest of the test.
  await db.execute(sql`
      with booked as (
        insert into lessons
          (rider_id, provider_id, start_at, end_at, duration_min, price_credits, room_name, created_at)
        select (${riderIds}::uuid[])[n % ${RIDERS} + 1], ${provider.id}, start_at,
          start_at + interval '30 minutes', 30, ${PRICE}, 'lesson-' || gen_random_uuid(), ${now}
        from generate_series(0, ${count - 1}::int) n,
          lateral (select ${now}::timestamptz + n * interval '30 minutes' as start_at) times
        returning *)
      insert into ledger_entries (user_id, type, credits, ref_kind, ref_id, created_at)
      select rider_id, 'hold', price_credits, 'lesson', id, created_at from booked`);
  await db.execute('analyze');

  await decideOn(operator, provider, 'suspend');
  return { server, db, provider, riders, now };
}

test('suspending a provider with 5,000 lessons closes every room at once', async () => {
  const { server, db, provider, now } = await suspendWithLessons(5000);
  // The request itself called off only the 50 soonest, which reach past the next 24 hours.
  const open = await db
    .select()
    .from(lessons)
    .where(isNull(lessons.reason))
    .orderBy(asc(lessons.startAt));
  expect(open).toHaveLength(4950);
  expect(open[0].startAt).toEqual(later(now, 50 * 30 * MINUTE));

  // Even if the rest were still waiting when their time came, none could be taught.
  server.clock.set(open[0].startAt);
  const entering = provider.call(roomsApi.ice, { params: { roomName: open[0].roomName } });
  await expect(entering).rejects.toMatchObject({ code: 'room_closed' });
});

test(
  "all of a suspended provider's lessons are then called off, and every hold is released",
  async () => {
    const { server, db, riders } = await suspendWithLessons(CALLED_OFF);
    await server.advance();
    expect(await db.$count(lessons, eq(lessons.reason, 'provider_suspended'))).toBe(CALLED_OFF);
    for (const rider of riders) {
      expect(await rider.call(walletApi.wallet)).toMatchObject({
        available: CREDITS_EACH,
        held: 0,
      });
    }
    expect((await auditBooks(db)).faults).toEqual([]);
  },
  10 * MINUTE,
);
