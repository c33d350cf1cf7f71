import type { AnyFields, RecordKind, Stamp } from '@railside/domain/records';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';
import { instant } from '../platform/db/columns.ts';

/** One row a rider. Every writer locks it, so positions are handed out in the order of commits. */
export const journals = pgTable('journals', {
  ownerId: userId().primaryKey(),
  position: bigint({ mode: 'number' }).notNull().default(0),
  /** New with every write. Positions come round again after a restore, but a mark never does. */
  mark: uuid().notNull().defaultRandom(),
});

/** The marks that each journal has had lately. A phone that holds any other may have seen writes since lost. */
export const earlierMarks = pgTable(
  'earlier_marks',
  { ownerId: userId(), mark: uuid().notNull(), replacedAt: instant().notNull() },
  (t) => [primaryKey({ columns: [t.ownerId, t.mark] }), index().on(t.replacedAt)],
);

/** Every kind of record, as it now stands. A deleted one keeps its row, emptied, for phones to pull. */
export const records = pgTable(
  'records',
  {
    id: uuid().primaryKey(),
    ownerId: userId(),
    kind: text().$type<RecordKind>().notNull(),
    /** The horse, or for a bookmark the ride. No foreign key: a child may arrive first. */
    parentId: uuid(),
    version: integer().notNull(),
    position: bigint({ mode: 'number' }).notNull(),
    fields: jsonb().$type<AnyFields>().notNull(),
    stamps: jsonb().$type<Record<string, Stamp>>().notNull(),
    history: jsonb().$type<string[]>().notNull().default([]),
    deleted: boolean().notNull(),
  },
  (t) => [
    uniqueIndex().on(t.ownerId, t.position),
    index().on(t.parentId, t.kind),
    index('records_ride_date_index')
      .on(t.ownerId, sql`(${t.fields} ->> 'rideDate')`)
      .where(sql`${t.kind} = 'ride'`),
    index('records_homework_index')
      .on(sql`(${t.fields} ->> 'providerId')`, t.ownerId, sql`(${t.fields} @> '{"done": true}')`)
      .where(sql`${t.kind} = 'checklist'`),
  ],
);

/** The ids of changes already applied, so that a phone may send any of them again. */
export const appliedChanges = pgTable(
  'applied_changes',
  { ownerId: userId(), changeId: uuid().notNull() },
  (t) => [primaryKey({ columns: [t.ownerId, t.changeId] })],
);
