import { Refusal, notFound } from '@railside/domain/core';
import { REPORT_WINDOW_DAYS, isReportable } from '@railside/domain/safety';
import { isItemKind } from '@railside/domain/wallet';
import type { Context } from '../platform/context.ts';
import type { Reporting, ReportTarget } from '../safety/events.ts';
import { findEntry, lockBalances } from './ledger.ts';

/** A critique or lesson can be reported by the rider who was charged for it. */
export async function reportedCharge(
  tx: Context,
  { kind, targetId, reporterId }: Reporting,
): Promise<ReportTarget | null> {
  if (!isItemKind(kind)) return null;
  const capture = await findEntry(tx, targetId, 'capture');
  const earning = await findEntry(tx, targetId, 'earning');
  if (capture?.userId !== reporterId || capture.refKind !== kind || !earning) {
    throw notFound(`charged ${kind}`);
  }
  // Payout batches and refunds take this lock too, so each sees the report or comes before it.
  await lockBalances(tx, earning.userId);
  if (await findEntry(tx, targetId, 'refund')) {
    throw new Refusal(409, 'already_refunded', 'This has already been refunded.');
  }
  if (!isReportable(capture.createdAt, tx.clock.now())) {
    const days = REPORT_WINDOW_DAYS;
    throw new Refusal(409, 'report_too_late', `Problems can be reported for ${days} days.`, {
      days,
    });
  }
  return { subjectId: earning.userId, excerpt: null };
}
