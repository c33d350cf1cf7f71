import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  timestamp,
  uuid,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export type IdColumn = NotNull<PgUUIDBuilderInitial<''>>;

export const primaryId = (): HasDefault<IsPrimaryKey<IdColumn>> =>
  uuid().primaryKey().defaultRandom();

/** Milliseconds, like a JavaScript `Date`, so that an instant in a page cursor compares equal. */
export const instant = (): PgTimestampBuilderInitial<''> =>
  timestamp({ withTimezone: true, precision: 3 });
