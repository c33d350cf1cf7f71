import { Refusal } from '@railside/domain/core';
import type { ReportKind } from '@railside/domain/safety';
import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { critiqueRequests } from '../critiques/tables.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { databaseError } from '../platform/db/database.ts';
import { reviews } from '../reviews/tables.ts';
import { seriesWeeks } from '../series/tables.ts';

/** A kept week already has the id of the lesson that it will become. */
const REPORTABLE: Record<Exclude<ReportKind, 'message'>, PgTable[]> = {
  critique: [critiqueRequests],
  lesson: [lessons, seriesWeeks],
  review: [reviews],
  profile: [users],
};

const idTaken = (): Refusal => new Refusal(409, 'message_id_taken', 'Something else has this id.');

/**
 * Reports find their target by its id alone, and a sender chooses a message's. With a lesson's id,
 * a report of the message would stand in for the dispute over that lesson.
 */
export async function assertFreshId({ db }: Context, id: string): Promise<void> {
  const lookups = Object.values(REPORTABLE)
    .flat()
    .map((table) => sql`select from ${table} where id = ${id}`);
  const { rows } = await db.execute(sql.join(lookups, sql` union all `));
  if (rows.length > 0) throw idTaken();
}

export function refuseTakenId(error: unknown): never {
  throw databaseError(error)?.constraint === 'messages_pkey' ? idTaken() : error;
}
