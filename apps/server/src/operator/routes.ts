import { operatorApi as api } from '@railside/domain/operator';
import { walletApi } from '@railside/domain/wallet';
import { deletionStarted } from '../accounts/events.ts';
import { publishTerms } from '../accounts/terms.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import { retryDeadJobs } from '../platform/jobs/jobs.ts';
import type { Subject } from '../platform/subject.ts';
import { decide } from '../providers/profiles.ts';
import { batchCsv, batchOf, listBatches, listPayouts } from '../wallet/payouts/lists.ts';
import { applicantOf, listApplicants } from './applicants.ts';
import { chargeFor } from './charges.ts';
import { findUsers } from './find-users.ts';
import { caseOf, decideReport, listCases, refund, reportedMessages } from './disputes.ts';
import { eraseNotes, listActions, logged } from './log.ts';
import { orderRoutes } from './orders.ts';
import { overview } from './overview.ts';
import { markPayout, runPayouts } from './payouts.ts';
import { accountOf, grantCredits, ledgerOf, resetCodeFor } from './people.ts';

export const operator: Subject = {
  routes: [
    serve(api.overview, overview),
    serve(api.retryJobs, async (ctx, { user, body: { kind } }) => {
      await logged(ctx, user.id, async (tx) => ({
        action: 'retry_jobs',
        note: `${kind}: ${await retryDeadJobs(tx, kind)}`,
      }));
    }),

    serve(api.providers, (ctx, { query }) => listApplicants(ctx, query)),
    serve(api.provider, (ctx, { params }) => applicantOf(ctx, params.id)),
    serve(api.decideProvider, async (ctx, { user, params, body: { decision, note } }) => {
      await logged(ctx, user.id, async (tx) => {
        await decide(tx, params.id, decision, note);
        return { action: decision, subjectId: params.id, note };
      });
    }),

    serve(api.reports, (ctx, { query }) => listCases(ctx, query)),
    serve(api.report, (ctx, { params }) => caseOf(ctx, params.id)),
    serve(api.reportedMessages, (ctx, { params }) => reportedMessages(ctx, params.id)),
    serve(api.decideReport, async (ctx, { user, params, body }) => {
      await logged(ctx, user.id, (tx) => decideReport(tx, params.id, body));
    }),
    serve(walletApi.charge, async (ctx, { user, params }) => ({
      charge: await chargeFor(ctx, user, params.id),
    })),
    serve(api.refund, async (ctx, { user, body }) => {
      await logged(ctx, user.id, (tx) => refund(tx, body));
    }),

    ...orderRoutes,

    serve(api.batches, (ctx, { query }) => listBatches(ctx, query)),
    serve(api.runBatch, async (ctx, { user }) => {
      const { refId } = await logged(ctx, user.id, runPayouts);
      return batchOf(ctx, refId);
    }),
    serve(api.payouts, (ctx, { params, query }) => listPayouts(ctx, params.week, query)),
    serve(api.exportBatch, async (ctx, { user, params: { week }, reply }) => {
      const { csv } = await logged(ctx, user.id, async (tx) => ({
        action: 'export_payouts',
        refId: week,
        csv: await batchCsv(tx, week),
      }));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="payouts-${week}.csv"`)
        .send(csv);
    }),
    serve(api.settlePayout, async (ctx, { user, params, body: { status } }) => {
      await logged(ctx, user.id, (tx) => markPayout(tx, params.id, status));
    }),

    serve(api.findUsers, (ctx, { query }) => findUsers(ctx, query)),
    serve(api.user, (ctx, { params }) => accountOf(ctx, params.id)),
    serve(api.ledger, (ctx, { params, query }) => ledgerOf(ctx, params.id, query)),
    serve(api.grant, async (ctx, { user, params, body }) => {
      await logged(ctx, user.id, (tx) => grantCredits(tx, params.id, body));
    }),
    serve(api.issueResetCode, (ctx, { user, params, body: { note } }) =>
      logged(ctx, user.id, async (tx) => ({
        action: 'issue_reset_code',
        subjectId: params.id,
        note,
        ...(await resetCodeFor(tx, params.id)),
      })),
    ),

    serve(api.publishTerms, async (ctx, { user, body }) => {
      await logged(ctx, user.id, async (tx) => ({
        action: 'publish_terms',
        note: `Version ${await publishTerms(tx, body)}`,
      }));
    }),

    serve(api.actions, (ctx, { query }) => listActions(ctx, query)),
  ],
  listeners: [on(deletionStarted, eraseNotes)],
};
