import { RECORD_LIMITS } from '@railside/domain/records';
import { vocabulary } from './words.ts';

export type DurationColumn = 'minutes' | 'hours' | 'duration';

const MINUTES_IN = { hours: 60, minutes: 1, seconds: 1 / 60 };
export const UNIT_NAMES = {
  hours: 'h,hr,hrs,hour,hora,horas',
  minutes: 'm,mn,min,mins,minute,minuto,minutos',
  seconds: 's,sec,secs,second,seg,segundos',
};
const unitNamed = vocabulary(UNIT_NAMES);

/** Under a header with no unit, a smaller bare number may be hours, and a larger one seconds. */
const SURELY_MINUTES = { from: 5, to: 480 };
/** In `a:bb`, an `a` below this is hours; from here on it is minutes, as a stopwatch shows them. */
const STOPWATCH_MINUTES = 10;

/** A number with a decimal point or comma, in ordinary or full-width digits. */
export function readNumber(typed: string): number | undefined {
  const cell = typed.replace(/[，-９]/g, (wide) => wide.normalize('NFKC'));
  return /^\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?$/i.test(cell)
    ? Number(cell.replace(',', '.'))
    : undefined;
}

function readClock(cell: string, column: DurationColumn): number | undefined {
  const [, first, second, third] =
    /^(\d+):([0-5]\d)(?::([0-5]\d))?(?:\s*(?:h|hrs?|mins?))?$/i.exec(cell) ?? [];
  if (!first) return undefined;
  const stopwatch = column !== 'hours' && Number(first) >= STOPWATCH_MINUTES && !Number(third ?? 0);
  return stopwatch
    ? Number(first) + Number(second) / 60
    : Number(first) * 60 + Number(second) + Number(third ?? 0) / 60;
}

/** "45 min", "1.5 hours", "1h 30m", "1h30". */
function readAmounts(cell: string): number | undefined {
  const amount = /(\d+(?:[.,]\d+)?)\s*(\p{L}*)[.,\s]*(?:(?:and|y)\s+)?/guy;
  let total = 0;
  let previous: keyof typeof MINUTES_IN | undefined;
  let read = 0;
  for (const [whole, number = '', word = ''] of cell.matchAll(amount)) {
    const unit = word ? unitNamed(word) : previous === 'hours' ? 'minutes' : undefined;
    if (!unit) return undefined;
    total += Number(readNumber(number)) * MINUTES_IN[unit];
    previous = unit;
    read += whole.length;
  }
  return read === cell.length ? total : undefined;
}

/** Whole minutes. Null for a cell that says there were none. */
export function readDuration(
  cell: string,
  column: DurationColumn,
): number | null | 'bad_duration' | 'no_unit' {
  if (/^([-–—?]|n\/?a|none|null|)$/i.test(cell)) return null;
  // 1,200 and 1.200 are a thousand apart, depending on who wrote them.
  if (column !== 'hours' && /^1[.,]\d{3}$/.test(cell) && !cell.endsWith('.000'))
    return 'bad_duration';
  const bare = readNumber(cell);
  if (bare && column === 'duration' && (bare < SURELY_MINUTES.from || bare > SURELY_MINUTES.to))
    return 'no_unit';
  const minutes =
    bare === undefined
      ? (readClock(cell, column) ?? readAmounts(cell))
      : bare * (column === 'hours' ? 60 : 1);
  if (minutes === undefined || minutes > RECORD_LIMITS.minutes) return 'bad_duration';
  return minutes === 0 ? null : Math.max(1, Math.round(minutes));
}
