import { Refusal } from '@railside/domain/core';
import { canWaive } from '@railside/domain/lessons';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { announce } from '../platform/realtime/announce.ts';
import { closeReports } from '../safety/reports.ts';
import { balancesOf, refundCapture } from '../wallet/ledger.ts';
import { lessonChanged } from './events.ts';
import { tellWaived } from './notices.ts';
import { changeLesson, lockLesson, viewOf, type LessonView, type Person } from './reading.ts';

/** The ledger refuses a lesson that was never charged, or is already refunded. */
export function refundLesson(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const lesson = await lockLesson(tx, id);
    await refundCapture(tx, id);
    await changeLesson(tx, lesson, { refunded: true });
  });
}

/** A provider's own refund of a late cancellation. It also answers the rider's report, if they made one. */
export function waiveFee(ctx: Context, provider: Person, id: string): Promise<LessonView> {
  return transact(ctx, async (tx) => {
    const charged = await lockLesson(tx, id, provider);
    const view = await viewOf(tx, id);
    if (charged.waived) return view;
    if (charged.refunded) {
      throw new Refusal(409, 'already_refunded', 'This has already been refunded.');
    }
    if (!canWaive(view)) throw new Refusal(409, 'no_fee', 'This lesson has no fee to waive.');
    await refundCapture(tx, id);
    // Otherwise a provider could be paid for a fee and hand it back too, at the operator's cost.
    if ((await balancesOf(tx, provider.id)).pending < 0) {
      const message =
        'This fee has been paid out. You can waive it once you have earned as much again.';
      throw new Refusal(409, 'fee_paid_out', message);
    }
    const lesson = await changeLesson(tx, charged, { refunded: true, waived: true });
    await closeReports(tx, { targetId: id }, 'refunded', '');
    await announce(tx, [lesson.riderId], 'reports');
    await tellWaived(tx, lesson);
    await emit(tx, lessonChanged, { lesson, what: 'waived' });
    return viewOf(tx, id);
  });
}
