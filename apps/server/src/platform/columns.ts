import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, like a JavaScript `Date`, so that an instant in a page cursor compares equal. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
