import { DAY, Refusal, notFound } from '@railside/domain/core';
import { REPORT_WINDOW_DAYS, isReportable, type NewReport } from '@railside/domain/safety';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { announce } from '../platform/realtime/announce.ts';
import { throttle } from '../platform/http/throttle.ts';
import { findProfile } from '../providers/profiles.ts';
import { reviews } from '../reviews/tables.ts';
import { findEntry, lockBalances } from '../wallet/ledger.ts';
import { tellOfEarning } from './notices.ts';
import { reports } from './tables.ts';

export type ReportRow = typeof reports.$inferSelect;
type Target = Pick<ReportRow, 'subjectId' | 'excerpt'>;

const ALLOWANCE = { tries: 30, windowMs: DAY };

async function chargedItem(tx: Context, riderId: string, report: NewReport): Promise<Target> {
  const { kind, targetId } = report;
  const capture = await findEntry(tx, targetId, 'capture');
  const earning = await findEntry(tx, targetId, 'earning');
  if (capture?.userId !== riderId || capture.refKind !== kind || !earning) {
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

async function targetOf(tx: Context, reporterId: string, report: NewReport): Promise<Target> {
  if (report.kind === 'review') {
    const [review] = await tx.db.select().from(reviews).where(eq(reviews.id, report.targetId));
    if (!review || review.hidden) throw notFound('review');
    return { subjectId: review.riderId, excerpt: `${'★'.repeat(review.stars)} ${review.text}` };
  }
  if (report.kind === 'profile') {
    const profile = await findProfile(tx, report.targetId);
    if (profile?.status !== 'approved') throw notFound('provider');
    return { subjectId: profile.userId, excerpt: `${profile.displayName}\n${profile.background}` };
  }
  return chargedItem(tx, reporterId, report);
}

export function fileReport(
  ctx: Context,
  reporterId: string,
  report: NewReport,
): Promise<ReportRow> {
  return transact(ctx, async (tx) => {
    const target = await targetOf(tx, reporterId, report);
    await throttle(tx, `report:${reporterId}`, ALLOWANCE);
    const [filed] = await tx.db
      .insert(reports)
      .values({ ...report, ...target, reporterId, createdAt: tx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!filed) throw new Refusal(409, 'already_reported', 'You have already reported this.');
    await tellOfEarning(tx, filed, 'open');
    await announce(tx, [reporterId], 'reports');
    return filed;
  });
}

export async function latestReport(
  ctx: Context,
  reporterId: string,
  targetId: string,
): Promise<ReportRow | null> {
  const [report = null] = await ctx.db
    .select()
    .from(reports)
    .where(and(eq(reports.reporterId, reporterId), eq(reports.targetId, targetId)))
    .orderBy(desc(reports.createdAt))
    .limit(1);
  return report;
}
