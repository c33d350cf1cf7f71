import type { ReportKind, ReportStatus } from '@railside/domain/safety';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';
import { instant, primaryId } from '../platform/db/columns.ts';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    kind: text().$type<ReportKind>().notNull(),
    targetId: uuid().notNull(),
    reporterId: userId(),
    subjectId: userId(),
    reason: text().notNull(),
    excerpt: text(),
    status: text().$type<ReportStatus>().notNull().default('open'),
    answer: text(),
    createdAt: instant().notNull(),
  },
  (t) => [
    // An item's dispute is heard once. A profile or review can change, and be reported again.
    uniqueIndex('report_once')
      .on(t.targetId, t.reporterId)
      .where(sql`${t.status} = 'open' or ${t.kind} in ('critique', 'lesson')`),
    index().on(t.reporterId, t.targetId),
    index().on(t.subjectId),
    index('reports_open')
      .on(t.createdAt, t.id)
      .where(sql`${t.status} = 'open'`),
    index().on(t.createdAt, t.id),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: userId(), blockedId: userId(), createdAt: instant().notNull() },
  (t) => [primaryKey({ columns: [t.blockerId, t.blockedId] }), index().on(t.blockedId)],
);
