import { DAY, Refusal, notFound } from '@railside/domain/core';
import { type NewReport } from '@railside/domain/safety';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { announce } from '../platform/realtime/announce.ts';
import { throttle } from '../platform/http/throttle.ts';
import { reportTargetAsked } from './events.ts';
import { tellOfEarning } from './notices.ts';
import { reports } from './tables.ts';

export type ReportRow = typeof reports.$inferSelect;

const ALLOWANCE = { tries: 30, windowMs: DAY };

export function fileReport(
  ctx: Context,
  reporterId: string,
  report: NewReport,
): Promise<ReportRow> {
  return transact(ctx, async (tx) => {
    const target = (await emit(tx, reportTargetAsked, { ...report, reporterId })).find(Boolean);
    if (!target) throw notFound(report.kind);
    await throttle(tx, `report:${reporterId}`, ALLOWANCE);
    const [filed] = await tx.db
      .insert(reports)
      .values({ ...report, ...target, reporterId, createdAt: tx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!filed) throw new Refusal(409, 'already_reported', 'You have already reported this.');
    await tellOfEarning(tx, filed, 'reported');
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

/** Closes the open reports that match, and returns them. */
export function closeReports(
  tx: Context,
  which: { id: string } | { targetId: string },
  status: Exclude<ReportRow['status'], 'open'>,
  answer: string,
): Promise<ReportRow[]> {
  const match = 'id' in which ? eq(reports.id, which.id) : eq(reports.targetId, which.targetId);
  return tx.db
    .update(reports)
    .set({ status, answer })
    .where(and(match, eq(reports.status, 'open')))
    .returning();
}
