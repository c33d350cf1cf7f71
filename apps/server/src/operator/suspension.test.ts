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

const [LESSONS, RIDERS, PRICE] = [5000, 10, 40];
const CREDITS_EACH = (LESSONS / RIDERS) * PRICE;

const server = await startTestServer();
const { db } = server.ctx;

test(
  'suspending a provider with 5,000 lessons closes every room at once, and then releases every hold',
  async () => {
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
        from generate_series(0, ${LESSONS - 1}::int) n,
          lateral (select ${now}::timestamptz + n * interval '30 minutes' as start_at) times
        returning *)
      insert into ledger_entries (user_id, type, credits, ref_kind, ref_id, created_at)
      select rider_id, 'hold', price_credits, 'lesson', id, created_at from booked`);
    await db.execute('analyze');

    await decideOn(operator, provider, 'suspend');
    // The request itself called off only the 50 soonest, which reach past the next 24 hours.
    const open = await db
      .select()
      .from(lessons)
      .where(isNull(lessons.reason))
      .orderBy(asc(lessons.startAt));
    expect(open).toHaveLength(LESSONS - 50);
    expect(open[0].startAt).toEqual(later(now, 50 * 30 * MINUTE));

    // Even if the rest were still waiting when their time came, none could be taught.
    server.clock.set(open[0].startAt);
    const entering = provider.call(roomsApi.ice, { params: { roomName: open[0].roomName } });
    await expect(entering).rejects.toMatchObject({ code: 'room_closed' });

    await server.advance();
    expect(await db.$count(lessons, eq(lessons.reason, 'provider_suspended'))).toBe(LESSONS);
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
