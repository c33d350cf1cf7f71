import { sideSchema, type Side } from '@railside/domain/lessons';
import { weekTimes, type SeriesEnding, type WAITING_STATES } from '@railside/domain/series';
import { tell, withCalendar } from '../lessons/notices.ts';
import type { LessonRow } from '../lessons/tables.ts';
import { worded, type Notice } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import type { NoticeKey, Values } from '../texts/translate.ts';
import type { ProposalRow, SeriesRow, WeekRow } from './tables.ts';

type Missing = (typeof WAITING_STATES)[number];

const otherThan = (side: Side): Side => (side === 'rider' ? 'provider' : 'rider');

/** The notice's text, followed by what the other person wrote, if they wrote anything. */
function withMessage(key: NoticeKey, values: Values): Notice['text'] {
  return (t) => {
    const [title, body] = worded(key, values)(t);
    return [title, values.message ? `${body} ${t('outcomes.message', values)}` : body];
  };
}

function tellOfWeek(
  tx: Context,
  week: Pick<WeekRow, 'id' | 'seriesId' | 'riderId' | 'providerId' | 'startAt'>,
  side: Side,
  key: NoticeKey,
  values?: Values,
): Promise<void> {
  const data = { kind: 'series', id: week.seriesId } as const;
  return tell(tx, week, side, (about) => withMessage(key, { ...about, ...values }), data);
}

export function tellStarted(tx: Context, series: SeriesRow, first: WeekRow): Promise<void> {
  const key = series.everyWeeks === 1 ? 'series.startedWeekly' : 'series.startedFortnightly';
  return tellOfWeek(tx, first, 'provider', key);
}

export function tellWeekBooked(tx: Context, lesson: LessonRow): Promise<void> {
  const price = lesson.priceCredits;
  return tell(
    tx,
    lesson,
    'rider',
    (about) => worded('series.booked', { ...about, price }),
    withCalendar(lesson),
  );
}

export function tellWaiting(
  tx: Context,
  week: WeekRow,
  missing: Missing,
  { series, asked }: { series: SeriesRow; asked: number },
): Promise<void> {
  const values = { price: asked, was: series.priceCredits, by: new Date(weekTimes(week).letGo) };
  return tellOfWeek(tx, week, 'rider', `series.waiting.${missing}`, values);
}

export async function tellLetGo(
  tx: Context,
  week: WeekRow,
  why: Missing | 'outage',
): Promise<void> {
  await tellOfWeek(tx, week, 'rider', `series.letGo.${why}`);
  await tellOfWeek(tx, week, 'provider', 'series.letGo.forProvider');
}

export function tellNotKept(tx: Context, week: WeekRow): Promise<void> {
  return tellOfWeek(tx, week, 'rider', 'series.notKept');
}

/** One notice for the weeks that were lost and one for those that are back, however many there are. */
export async function tellHoursChanged(
  tx: Context,
  lost: WeekRow[],
  back: WeekRow[],
): Promise<void> {
  for (const [news, weeks] of [['lost', lost] as const, ['back', back] as const]) {
    const [first] = weeks;
    const key = `series.${news}.${weeks.length > 1 ? 'several' : 'one'}` as const;
    if (first) await tellOfWeek(tx, first, 'rider', key, { weeks: weeks.length });
  }
}

export function tellZoneChanged(tx: Context, week: WeekRow, startAt: Date): Promise<void> {
  const values = { from: week.startAt };
  return tellOfWeek(tx, { ...week, startAt }, 'rider', 'series.zoneChanged', values);
}

export function tellSkipped(tx: Context, week: WeekRow, by: Side, message = ''): Promise<void> {
  return tellOfWeek(tx, week, otherThan(by), 'series.skipped', { message });
}

export function tellWeekMoved(tx: Context, week: WeekRow, from: Date): Promise<void> {
  const key = +from === +week.startAt ? 'series.back.one' : 'lessons.moved';
  return tellOfWeek(tx, week, 'provider', key, { from });
}

export async function tellEnded(tx: Context, series: SeriesRow, by: SeriesEnding): Promise<void> {
  const about = { ...series, seriesId: series.id, startAt: tx.clock.now() };
  const key = by === 'unavailable' ? 'series.stopped' : 'series.ended';
  for (const side of sideSchema.options.filter((one) => one !== by)) {
    await tellOfWeek(tx, about, side, key, { message: series.endMessage });
  }
}

export function tellOfProposal(
  tx: Context,
  proposal: ProposalRow,
  news: 'lesson' | 'move' | 'declined' | 'withdrawn',
): Promise<void> {
  const { id, fromAt: from, priceCredits: price, status } = proposal;
  const values = { from, price, message: status === 'open' ? proposal.message : '' };
  return tell(
    tx,
    proposal,
    news === 'declined' ? 'provider' : 'rider',
    (about) => withMessage(`series.proposal.${news}`, { ...about, ...values }),
    { kind: 'proposal', id },
  );
}
