import { sql } from 'drizzle-orm';
import {
  bigserial,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from './db/columns.ts';

/** Values made at first start and shared by every server process. */
export const installation = pgTable('installation', {
  name: text().primaryKey(),
  value: text().notNull(),
});

/** A job that is waiting, running or dead. A finished one has no row. */
export const dueWork = pgTable(
  'due_work',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    queue: text().notNull(),
    kind: text().notNull(),
    payload: jsonb().notNull(),
    accountId: uuid(),
    dueAt: instant().notNull(),
    attempts: integer().notNull().default(0),
    leasedUntil: instant(),
    deadAt: instant(),
    lastError: text(),
  },
  (t) => [
    index('due_work_waiting')
      .on(t.queue, t.accountId, t.dueAt, t.id)
      .where(sql`${t.deadAt} is null`),
    // Payload first, so that a search for the next job is never planned on this one.
    index().on(t.payload, t.kind),
  ],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    answer: json(),
    createdAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.key] }), index().on(t.createdAt)],
);

export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetAt: instant().notNull(),
});

/** Bus messages too large for a NOTIFY payload. */
export const busMessages = pgTable('bus_messages', {
  id: primaryId(),
  payload: text().notNull(),
  createdAt: instant().notNull().defaultNow(),
});
