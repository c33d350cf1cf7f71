import type { Availability } from '@railside/domain/lessons';
import { CLOSED_STATES, isKeeping, KEEPING_STATES, weekTimes } from '@railside/domain/series';
import { closure, occurrence } from '@railside/domain/slots';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { availabilityOf } from '../lessons/availability.ts';
import type { Context } from '../platform/context.ts';
import { retryLater } from './falling-due.ts';
import { judge, saveWeek, type Candidate } from './keeping.ts';
import { tellHoursChanged, tellZoneChanged } from './notices.ts';
import { isOn } from './reading.ts';
import { announceToPair, changeSeries, changeWeek } from './store.ts';
import { lessonSeries, seriesWeeks, type SeriesRow, type WeekRow } from './tables.ts';

type Affected = Candidate & { week: WeekRow };

/** The weeks that the coach's availability now puts at another time, closes, or opens again. */
function affected(
  series: SeriesRow,
  weeks: WeekRow[],
  availability: Availability,
  now: number,
): Affected[] {
  const pattern = { ...series, timezone: availability.timezone };
  return weeks.flatMap((week) => {
    const { moved, durationMin } = week;
    const time = moved ? { start: +week.startAt, exists: true } : occurrence(pattern, week.number);
    const closed = closure(availability, { ...time, moved, durationMin });
    const unchanged =
      time.start === +week.startAt && closed === (isKeeping(week) ? undefined : week.state);
    // A week comes back only while the rider has time to hear of it and skip it.
    const tooLate = !isKeeping(week) && now >= weekTimes(week).letGo;
    return unchanged || tooLate ? [] : [{ ...time, moved, week }];
  });
}

async function keepAgain(
  tx: Context,
  series: SeriesRow,
  availability: Availability,
  weeks: Affected[],
): Promise<void> {
  const lost: WeekRow[] = [];
  const back: WeekRow[] = [];
  for (const { week, start, state } of await judge(tx, series, availability, weeks)) {
    const revision = week.revision + 1;
    const saved = await saveWeek(tx, { ...week, startAt: new Date(start), state, revision });
    if (isKeeping(saved) !== isKeeping(week)) (isKeeping(saved) ? back : lost).push(saved);
  }
  await tellHoursChanged(tx, lost, back);
  await announceToPair(tx, series);
}

/**
 * Brings a coach's weeks that are not yet bookings into line with their zone, hours and days off.
 * It is part of the change's own commit, so nobody can book a time that a week is about to take.
 */
export async function followAvailability(tx: Context, providerId: string): Promise<void> {
  const now = tx.clock.now();
  const availability = await availabilityOf(tx, providerId);
  const all = await tx.db
    .select()
    .from(lessonSeries)
    .where(and(eq(lessonSeries.providerId, providerId), isOn))
    .orderBy(lessonSeries.createdAt)
    .for('no key update');
  const { state, startAt } = seriesWeeks;
  const unbooked = inArray(state, [...KEEPING_STATES, ...CLOSED_STATES]);
  const weeks = await tx.db
    .select()
    .from(seriesWeeks)
    .where(and(eq(seriesWeeks.providerId, providerId), gt(startAt, now), unbooked))
    .orderBy(startAt);
  const bySeries = Map.groupBy(weeks, (week) => week.seriesId);
  const changes = all.map((series) => ({
    series,
    weeks: affected(series, bySeries.get(series.id) ?? [], availability, +now),
  }));

  // All give up their times first, since a change of zone can put one where another just was.
  for (const { week } of changes.flatMap((change) => change.weeks)) {
    if (isKeeping(week)) await changeWeek(tx, week, { state: 'outside_hours' });
  }
  for (const { series, weeks } of changes) {
    const { timezone } = availability;
    if (timezone !== series.timezone) {
      await changeSeries(tx, series, { timezone });
      const first = weeks.find(({ week, start }) => start !== +week.startAt);
      if (first) await tellZoneChanged(tx, first.week, new Date(first.start));
    } else if (weeks.length === 0) {
      continue;
    }
    await keepAgain(tx, series, availability, weeks);
    await retryLater(tx, [{ seriesId: series.id }]);
  }
}
