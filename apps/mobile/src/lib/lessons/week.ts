import { MINUTES_A_DAY, type Scheduled, type Span } from '@railside/domain/lessons';
import dayjs from 'dayjs';

/** A week's grid always shows these hours, and grows to take in every lesson. */
const USUAL_HOURS = { from: 9, to: 16 };

/** Minutes since midnight, by this device's clock. A lesson that runs past midnight is cut there. */
export function spanInDay({ startAt, durationMin }: Scheduled): Span {
  const start = dayjs(startAt);
  const from = start.hour() * 60 + start.minute();
  return { from, to: Math.min(from + durationMin, MINUTES_A_DAY) };
}

/** The hours of the day that a grid of these lessons has rows for. */
export function hoursAround(lessons: readonly Scheduled[]): number[] {
  const spans = lessons.map(spanInDay);
  const first = Math.min(USUAL_HOURS.from, ...spans.map(({ from }) => Math.floor(from / 60)));
  const end = Math.max(USUAL_HOURS.to, ...spans.map(({ to }) => Math.ceil(to / 60)));
  return Array.from({ length: end - first }, (_, index) => first + index);
}
