import {
  LOG_GRAIN_MS,
  PRESENCE_LAPSE_MS,
  type HeardSpan,
  type Seat,
} from '@railside/domain/lessons';
import { and, eq, exists, gt, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { prepared } from '../platform/db/database.ts';
import { attendance, lessons } from './tables.ts';

const { placeholder } = sql;
const moment = (name: string): SQL => sql`to_timestamp(${placeholder(name)}::float8 / 1000)`;

const lengthen = prepared((db) => {
  const { lessonId, seat, kind, fromAt, toAt, open, reported } = attendance;
  const beingTaught = db
    .select({ id: lessons.id })
    .from(lessons)
    .where(
      and(
        eq(lessons.id, placeholder('lessonId')),
        isNull(lessons.reason),
        gt(lessons.talkedSec, 0),
      ),
    )
    .for('no key update');
  const isStay = eq(kind, 'present');
  const stay = and(isStay, open, not(reported), sql`${toAt} >= ${moment('seenSince')}`);
  const sound = and(
    eq(kind, placeholder('kind')),
    sql`${fromAt} <= ${moment('from')} and ${toAt} >= ${moment('heardSince')}`,
  );
  const until = sql`case when ${isStay} then ${moment('now')} else ${moment('to')} end`;
  return db
    .update(attendance)
    .set({ toAt: sql`greatest(${toAt}, ${until})` })
    .where(
      and(
        eq(lessonId, placeholder('lessonId')),
        eq(seat, placeholder('seat')),
        or(stay, sound),
        exists(beingTaught),
      ),
    )
    .prepare('lengthen_call');
});

/**
 * Logs a heartbeat from the middle of a working call, as nearly all of them are, in one statement.
 * Such a heartbeat only lengthens its seat's two latest lines, and can decide nothing. Answers false
 * for any other, which then goes to `recordAttendance`.
 */
export async function logCallProgress(
  ctx: Context,
  lessonId: string,
  seat: Seat,
  voice: readonly HeardSpan[],
): Promise<boolean> {
  const [heard, ...afterBreak] = voice;
  if (!heard || afterBreak.length > 0) return false;
  const now = ctx.clock.now().getTime();
  const from = Math.min(heard.from, now);
  const { rowCount } = await lengthen(ctx).execute({
    ...{ lessonId, seat, now, from, to: Math.min(heard.to, now) },
    kind: heard.muted ? 'muted' : 'voice',
    seenSince: now - PRESENCE_LAPSE_MS,
    heardSince: from - LOG_GRAIN_MS,
  });
  return rowCount === 2;
}
