import { DAY } from '@railside/domain/core';
import { notificationsApi } from '@railside/domain/notifications';
import { operatorApi } from '@railside/domain/operator';
import { providersApi } from '@railside/domain/providers';
import { reviewsApi } from '@railside/domain/reviews';
import { safetyApi } from '@railside/domain/safety';
import { ITEM_KINDS, walletApi } from '@railside/domain/wallet';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { only } from '../platform/db/database.ts';
import { profileOf } from '../providers/profiles.ts';
import { editReview } from '../reviews/service.ts';
import { reviews } from '../reviews/tables.ts';
import { testCritique } from '../testing/critiques.ts';
import { startFromFormat } from '../testing/earlier-format.ts';
import { completedLesson } from '../testing/lessons.ts';
import { REASON } from '../testing/market.ts';
import { playableRide } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';
import { findCharge } from './charges.ts';

const server = await startTestServer();
const operator = await server.user('admin');
const NOTE = 'The sound was missing.';

describe.each(ITEM_KINDS)('a refunded %s', (kind) => {
  async function paidFor() {
    const rider = await server.user('rider', { credits: 40 });
    const provider = await testProvider(server, { displayName: 'Coach', critiquePrice: 40 });
    const itemId =
      kind === 'lesson'
        ? (await completedLesson(server, rider, provider)).id
        : await testCritique(
            { rider, provider, rideId: (await playableRide(server, rider)).id },
            'delivered',
          );
    await server.advance(DAY);
    return {
      rider,
      provider,
      itemId,
      refund: () => operator.call(operatorApi.refund, { body: { kind, itemId, note: NOTE } }),
      review: () => rider.call(reviewsApi.post, { body: { itemId, stars: 4 } }),
      report: () =>
        rider.call(safetyApi.report, { body: { kind, targetId: itemId, reason: REASON } }),
      profile: () => rider.call(providersApi.get, { params: provider }),
    };
  }

  it('keeps its review, which counts and can be edited', async () => {
    const { rider, review, refund, profile } = await paidFor();
    const { id } = await review();
    await refund();
    expect(await profile()).toMatchObject({ ratingCount: 1, ratingAvg: 4 });
    await rider.call(reviewsApi.edit, { params: { id }, body: { stars: 2 } });
    expect(await profile()).toMatchObject({ ratingCount: 1, ratingAvg: 2 });
  });

  it('can still be reviewed, but not reported', async () => {
    const { review, report, refund, profile } = await paidFor();
    await refund();
    await review();
    expect(await profile()).toMatchObject({ ratingCount: 1, ratingAvg: 4 });
    await expect(report()).rejects.toMatchObject({ code: 'already_refunded' });
  });

  it.each([false, true])(
    'gives only its rider the reason, once (reported: %s)',
    async (reported) => {
      const { rider, provider, itemId: id, report, refund } = await paidFor();
      if (reported) await report();
      await refund();

      const { items } = await rider.call(notificationsApi.list);
      expect(items.filter(({ body }) => body.includes(NOTE))).toMatchObject([
        { title: `Your ${kind} with Coach was refunded`, target: { kind, id } },
      ]);
      const refundedAt = server.clock.now().toISOString();
      for (const reader of [rider, operator]) {
        const { charge } = await reader.call(walletApi.charge, { params: { id } });
        expect(charge).toMatchObject({ kind, credits: 40, refund: { reason: NOTE, refundedAt } });
        expect(charge?.provider).toEqual({ id: provider.id, displayName: 'Coach' });
      }
      for (const other of [provider, await server.user('rider')]) {
        expect(await other.call(walletApi.charge, { params: { id } })).toEqual({ charge: null });
      }
      const told = JSON.stringify(await provider.call(notificationsApi.list));
      expect(told).toContain(`A ${kind} was refunded`);
      expect(told).not.toContain(NOTE);
    },
  );
});

it('shows the reason of a refund from format 5, whose review counts and can be edited', async () => {
  const { ctx } = await startFromFormat(
    5,
    `insert into reviews (rider_id, provider_id, item_id, item_kind, stars, text, created_at)
       select rider_id, provider_id, id, 'critique', 5, 'Refunded', '2100-01-01'
       from critique_requests where status = 'delivered' limit 1;
     create temp view item as select item_id, rider_id from reviews where text = 'Refunded';
     update critique_requests set status = 'refunded', closed_at = now() from item where id = item_id;
     insert into ledger_entries (user_id, type, credits, ref_kind, ref_id, created_at)
       select user_id, case type when 'capture' then 'refund' else 'reversal' end, credits, ref_kind, ref_id, now()
       from ledger_entries join item on ref_id = item_id::text
       where type in ('capture', 'earning') order by id;
     insert into operator_actions (operator_id, action, subject_id, ref_id, note, created_at)
       select id, 'refund', rider_id, item_id, '${NOTE}', now() from users, item where role = 'admin' limit 1`,
  );
  const { id, itemId, riderId, providerId } = only(
    await ctx.db.select().from(reviews).where(eq(reviews.text, 'Refunded')),
  );
  expect(await findCharge(ctx, itemId)).toMatchObject({ refund: { reason: NOTE } });
  const { ratingSum, ratingCount } = await profileOf(ctx, providerId);
  await editReview(ctx, riderId, id, { stars: 2 });
  expect(await profileOf(ctx, providerId)).toMatchObject({ ratingSum: ratingSum - 3, ratingCount });
});
