import { safetyApi } from '@railside/domain/safety';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { erasureDue, dealingsAsked } from '../accounts/events.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { block, blockedBy, unblock } from './blocks.ts';
import { fileReport, latestReport } from './reports.ts';
import { blocks, reports } from './tables.ts';

export const safety: Subject = {
  routes: [
    serve(safetyApi.report, (ctx, { user, body }) => fileReport(ctx, user.id, body)),
    serve(safetyApi.myReport, async (ctx, { user, params }) => ({
      report: await latestReport(ctx, user.id, params.id),
    })),
    serve(safetyApi.blocked, (ctx, { user, query }) => blockedBy(ctx, user.id, query)),
    serve(safetyApi.block, (ctx, { user, params }) => block(ctx, user.id, params.id)),
    serve(safetyApi.unblock, (ctx, { user, params }) => unblock(ctx, user.id, params.id)),
  ],
  listeners: [
    on(dealingsAsked, (_ctx, { id }) => {
      const { targetId, reporterId, subjectId } = reports;
      return sql`select ${targetId}, ${reporterId} from ${reports} where ${subjectId} = ${id}`;
    }),
    on(erasureDue, async ({ db }, { id }) => {
      await db.delete(blocks).where(or(eq(blocks.blockerId, id), eq(blocks.blockedId, id)));
      // Their own reports go, which frees any earning that one held back.
      await db.delete(reports).where(eq(reports.reporterId, id));
      // So do reports of their profile, reviews and messages, which are gone. A dispute over money stays.
      await db
        .delete(reports)
        .where(
          and(eq(reports.subjectId, id), inArray(reports.kind, ['profile', 'review', 'message'])),
        );
    }),
  ],
};
