import { Refusal, notFound, type Page, type PageQuery } from '@railside/domain/core';
import type { NotificationTarget } from '@railside/domain/notifications';
import {
  OUTCOMES_BY_KIND,
  type Refund,
  type ReportCase,
  type ReportOutcome,
} from '@railside/domain/operator';
import type { QuotedMessage } from '@railside/domain/threads';
import { isItemKind } from '@railside/domain/wallet';
import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { refundCritique } from '../critiques/index.ts';
import { refundLesson } from '../lessons/index.ts';
import { notify, worded } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { announce } from '../platform/realtime/announce.ts';
import { pageBy } from '../platform/db/paging.ts';
import { hideReview } from '../reviews/service.ts';
import { tellOfEarning } from '../safety/notices.ts';
import { closeReports, type ReportRow } from '../safety/reports.ts';
import { reports } from '../safety/tables.ts';
import { messageInContext, removeMessage } from '../threads/reported.ts';
import { findCharge, tellOfRefund } from './charges.ts';
import { subjects, type Deed } from './log.ts';

function selectCases({ db }: Context) {
  return db
    .select({
      ...getTableColumns(reports),
      reporter: { id: users.id, displayName: users.displayName },
      subject: { id: subjects.id, displayName: subjects.displayName },
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .innerJoin(subjects, eq(subjects.id, reports.subjectId));
}

export async function listCases(
  ctx: Context,
  query: PageQuery & { state: 'open' | 'closed' },
): Promise<Page<Answer<ReportCase>>> {
  const pager = pageBy(query, 'desc', reports.createdAt, reports.id);
  const rows = await selectCases(ctx)
    .where(and((query.state === 'open' ? eq : ne)(reports.status, 'open'), pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(rows, (row) => [row.createdAt, row.id]);
}

export async function caseOf(ctx: Context, id: string): Promise<Answer<ReportCase>> {
  const [report] = await selectCases(ctx).where(eq(reports.id, id));
  if (!report) throw notFound('report');
  return report;
}

/** An operator reads messages only through a report of one. */
export async function reportedMessages(
  ctx: Context,
  id: string,
): Promise<Page<Answer<QuotedMessage>>> {
  const ofMessage = and(eq(reports.id, id), eq(reports.kind, 'message'));
  const [report] = await ctx.db.select().from(reports).where(ofMessage);
  if (!report) throw notFound('report');
  return { items: await messageInContext(ctx, report), nextCursor: null };
}

function targetOf({ kind, targetId }: ReportRow): NotificationTarget {
  return { kind: isItemKind(kind) ? kind : `reported_${kind}`, id: targetId };
}

async function answerReporters(tx: Context, closed: ReportRow[], answer: string): Promise<void> {
  for (const report of closed) {
    await notify(tx, report.reporterId, {
      data: targetOf(report),
      text: worded('people.reportAnswered', { answer }),
    });
    await announce(tx, [report.reporterId], 'reports');
  }
}

/** The refund's notice also answers the rider's report, if they made one. */
export async function refund(tx: Context, { kind, itemId, note }: Refund): Promise<Deed> {
  const charge = await findCharge(tx, itemId);
  if (charge?.kind !== kind) throw notFound(`charged ${kind}`);
  if (charge.refund) throw new Refusal(409, 'already_refunded', 'This has already been refunded.');
  await (kind === 'critique' ? refundCritique : refundLesson)(tx, itemId);
  await closeReports(tx, { targetId: itemId }, 'refunded', note);
  await tellOfRefund(tx, charge, note);
  const { rider, credits } = charge;
  await announce(tx, [rider.id], 'reports');
  return { action: 'refund', subjectId: rider.id, refId: itemId, credits, note };
}

export async function decideReport(
  tx: Context,
  id: string,
  { outcome, note }: { outcome: ReportOutcome; note: string },
): Promise<Deed> {
  const [report] = await tx.db.select().from(reports).where(eq(reports.id, id)).for('update');
  if (!report) throw notFound('report');
  const { kind, targetId, subjectId, status } = report;
  if (status !== 'open')
    throw new Refusal(409, 'report_closed', `This report is already ${status}.`);
  if (!OUTCOMES_BY_KIND[kind].includes(outcome)) {
    throw new Refusal(422, 'wrong_outcome', `A reported ${kind} cannot be ${outcome}.`);
  }

  if (outcome === 'dismissed') {
    await answerReporters(tx, await closeReports(tx, { id }, outcome, note), note);
    await tellOfEarning(tx, report, outcome);
    return { action: 'dismiss_report', subjectId, refId: id, note };
  }
  if (isItemKind(kind)) return refund(tx, { kind, itemId: targetId, note });
  await (kind === 'message' ? removeMessage(tx, report) : hideReview(tx, targetId));
  await answerReporters(tx, await closeReports(tx, { targetId }, outcome, note), note);
  const action = kind === 'message' ? 'hide_message' : 'hide_review';
  return { action, subjectId, refId: targetId, note };
}
