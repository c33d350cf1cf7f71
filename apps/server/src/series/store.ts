import { eq } from 'drizzle-orm';
import { announceToPairs, type Pair } from '../accounts/pairs.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { lessonSeries, seriesWeeks, type SeriesRow, type WeekRow } from './tables.ts';

export function announceToPair(tx: Context, pair: Pair): Promise<void> {
  return announceToPairs(tx, [pair], 'lessons');
}

export async function changeSeries(
  tx: Context,
  series: SeriesRow,
  change: Partial<SeriesRow>,
): Promise<SeriesRow> {
  await announceToPair(tx, series);
  return only(
    await tx.db.update(lessonSeries).set(change).where(eq(lessonSeries.id, series.id)).returning(),
  );
}

/** PostgreSQL folds a transaction's identical announcements into one. */
export async function changeWeek(
  tx: Context,
  week: WeekRow,
  change: Partial<WeekRow>,
): Promise<WeekRow> {
  await announceToPair(tx, week);
  return only(
    await tx.db
      .update(seriesWeeks)
      .set({ ...change, revision: week.revision + 1 })
      .where(eq(seriesWeeks.id, week.id))
      .returning(),
  );
}
