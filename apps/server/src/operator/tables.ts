import type { OperatorActionKind } from '@railside/domain/operator';
import { bigserial, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userId, users } from '../accounts/tables.ts';
import { instant } from '../platform/db/columns.ts';

export const operatorActions = pgTable(
  'operator_actions',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    operatorId: userId(),
    action: text().$type<OperatorActionKind>().notNull(),
    subjectId: uuid().references(() => users.id),
    refId: text(),
    credits: integer(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.subjectId)],
);
