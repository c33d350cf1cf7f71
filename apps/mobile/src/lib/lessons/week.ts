import { MINUTES_A_DAY, type Scheduled, type Span } from '@railside/domain/lessons';
import dayjs from 'dayjs';

/** A week's grid always shows these hours, and grows to take in every lesson. */
const USUAL_HOURS = { from: 9, to: 16 };
const EMPTY_HOUR = 1 / 4;

/** Minutes since midnight, by this device's clock. A lesson that runs past midnight is cut there. */
export function spanInDay({ startAt, durationMin }: Scheduled): Span {
  const start = dayjs(startAt);
  const from = start.hour() * 60 + start.minute();
  return { from, to: Math.min(from + durationMin, MINUTES_A_DAY) };
}

export interface HourRow {
  hour: number;
  /** Both are in hours at full size. */
  top: number;
  height: number;
}

/** The rows of a grid of these lessons. An hour that none touches is thin, so that a whole day fits. */
export function hourRows(lessons: readonly Scheduled[]): HourRow[] {
  const spans = lessons.map(spanInDay);
  const first = Math.min(USUAL_HOURS.from, ...spans.map(({ from }) => Math.floor(from / 60)));
  const end = Math.max(USUAL_HOURS.to, ...spans.map(({ to }) => Math.ceil(to / 60)));
  const rows: HourRow[] = [];
  for (let hour = first, top = 0; hour < end; hour++) {
    const taught = spans.some(({ from, to }) => from < (hour + 1) * 60 && to > hour * 60);
    const height = taught ? 1 : EMPTY_HOUR;
    rows.push({ hour, top, height });
    top += height;
  }
  return rows;
}

/** Where one of those lessons lies on their grid. */
export function placeAmong(rows: readonly HourRow[], lesson: Scheduled): Omit<HourRow, 'hour'> {
  const { from, to } = spanInDay(lesson);
  const row = rows.find(({ hour }) => hour === Math.floor(from / 60));
  return { top: (row?.top ?? 0) + (from % 60) / 60, height: (to - from) / 60 };
}
