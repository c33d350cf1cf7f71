import type { AnyFields } from '@railside/domain/records';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';
import { instant, primaryId } from '../platform/db/columns.ts';

/** A ride that an import updated: the values that it replaced, and the version that it left. */
export interface Replaced {
  id: string;
  version: number;
  fields: AnyFields;
}

/** What each of a rider's latest imports wrote, so that it can be undone. */
export const imports = pgTable(
  'imports',
  {
    id: primaryId(),
    /** Orders imports that were made in the same millisecond. */
    position: integer().generatedAlwaysAsIdentity(),
    ownerId: userId(),
    createdAt: instant().notNull(),
    fileName: text(),
    addedIds: uuid().array().notNull(),
    horseIds: uuid().array().notNull(),
    replaced: jsonb().$type<Replaced[]>().notNull(),
  },
  (t) => [index().on(t.ownerId)],
);
