import { RECORD_LIMITS } from '@railside/domain/records';
import { minutesOfSpan } from './clockTimes.ts';
import { isEmptyCell, vocabulary } from './words.ts';

const MINUTES_IN = { hours: 60, minutes: 1, seconds: 1 / 60 };
export const UNIT_NAMES = {
  hours: 'h,hr,hrs,hour,hora,horas,std,stunde,stunden,heure,heures',
  minutes: 'm,mn,min,mins,minute,minuto,minutos,minuten',
  seconds: 's,sec,secs,second,seg,segundos',
};
const unitNamed = vocabulary(UNIT_NAMES);
export type Unit = keyof typeof MINUTES_IN;

/** Under a header with no unit, a smaller bare number may be hours, and a larger one seconds. */
const SURELY_MINUTES = { from: 5, to: 480 };
/** A column whose usual number is this or more counts seconds: nobody's usual ride is ten hours. */
const SURELY_SECONDS = 600;
/** In `a:bb`, an `a` below this is hours; from here on it is minutes, as a stopwatch shows them. */
const STOPWATCH_MINUTES = 10;

/** A number with a decimal point or comma, in ordinary or full-width digits. */
export function readNumber(typed: string): number | undefined {
  const cell = typed.replace(/[，-９]/g, (wide) => wide.normalize('NFKC'));
  return /^\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?$/i.test(cell)
    ? Number(cell.replace(',', '.'))
    : undefined;
}

export function median(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;
}

/** How a column writes its lengths. */
export interface LengthStyle {
  /** Of its bare numbers. */
  unit?: Unit;
  /** The heading or the rider stated the unit. Otherwise it is inferred, and a stray number is refused. */
  stated?: boolean;
  /** What the `a` of every `a:bb` in it counts. Left out, each cell is judged by itself. */
  clock?: 'hours' | 'minutes';
  /** Its hours are written as on a clock, so that 1.30 is an hour and a half. */
  dotted?: boolean;
}

const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d))?(?:[.,]\d+)?(?:\s*(?:h|hrs?|mins?))?$/i;

/** 1,200 and 1.200 are a thousand apart, depending on who wrote them. */
const GROUPED = /^[1-9]\d?[.,\s']\d{3}$/;

function unitOf(numbers: number[]): Unit | undefined {
  const usual = median(numbers);
  if (usual >= SURELY_SECONDS) return 'seconds';
  if (usual >= SURELY_MINUTES.from && usual <= SURELY_MINUTES.to) return 'minutes';
  const allSmall = numbers.every((number) => number < SURELY_MINUTES.from);
  return allSmall && !numbers.every(Number.isInteger) ? 'hours' : undefined;
}

/** Only a time such as 18:32 says. Among rides of a few hours it is a long one, as in endurance. */
function clockOf(cells: string[]): LengthStyle['clock'] {
  const times = cells.flatMap((cell) => {
    const [, first, second, third] = CLOCK.exec(cell) ?? [];
    return first && !third ? { first: Number(first), round: !Number(second) } : [];
  });
  if (times.every(({ first, round }) => round || first < STOPWATCH_MINUTES)) return undefined;
  const firsts = times.map(({ first }) => first);
  const inHours = median(firsts) < STOPWATCH_MINUTES && firsts.every((first) => first < 24);
  return inHours ? 'hours' : 'minutes';
}

/** Judges a column whose heading states no unit by all of its cells. */
export function lengthStyleOf(cells: string[]): LengthStyle {
  const clear = cells.flatMap((cell) => (GROUPED.test(cell) ? [] : readNumber(cell) || []));
  return { unit: unitOf(clear), clock: clockOf(cells) };
}

/** Nobody means 27 minutes by 0.45, in a column that has only quarters of a clock's hour. */
export function areDottedHours(cells: string[]): boolean {
  return (
    cells.length > 1 &&
    cells.every((cell) => /^\d?([.,](00?|15|30?|45))?$/.test(cell)) &&
    cells.some((cell) => /[.,](15|30|45)$/.test(cell))
  );
}

const FRACTIONS: Record<string, string> = { '1/4': '.25', '1/2': '.5', '3/4': '.75' };

/** "1 1/2" and "1½" as "1.5". */
export function withDecimals(cell: string): string {
  return cell
    .replace(/[¼½¾]/, (sign) => ` ${sign.normalize('NFKD').replace(/\D/, '/')}`)
    .replace(
      /^(?:(\d*) +)?(1\/[24]|3\/4)(?!\d)/,
      (_, whole: string | undefined, part: string) => (whole || 0) + String(FRACTIONS[part]),
    );
}

function readClock(cell: string, { unit, stated, clock }: LengthStyle): number | undefined {
  const [, first, second, third] = CLOCK.exec(cell) ?? [];
  if (!first) return undefined;
  const inHours = clock === 'hours' || (stated && unit === 'hours');
  const long = Number(first) >= STOPWATCH_MINUTES && !Number(third ?? 0);
  return !inHours && (long || (clock === 'minutes' && !third))
    ? Number(first) + Number(second) / 60
    : Number(first) * 60 + Number(second) + Number(third ?? 0) / 60;
}

/** "45 min", "1.5 hours", "1h 30m", "1h30". */
function readAmounts(cell: string): number | undefined {
  const amount = /(\d+(?:[.,]\d+)?)\s*(\p{L}*)[.,\s]*(?:(?:and|y)\s+)?/guy;
  let total = 0;
  let previous: Unit | undefined;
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

function readWritten(cell: string, style: LengthStyle): number | undefined {
  const amounts = withDecimals(cell)
    .replace(/^(~ ?|PT)/, '')
    .replace(/['’′]$/, 'min');
  return readClock(cell, style) ?? readAmounts(amounts) ?? minutesOfSpan(cell);
}

export function isLength(cell: string): boolean {
  if (cell.length > 40) return false;
  return GROUPED.test(cell) || (readNumber(cell) ?? readWritten(cell, {})) !== undefined;
}

/** Null for none. */
export function wholeMinutes(minutes: number | undefined): number | null | 'bad_duration' {
  if (minutes === undefined || minutes > RECORD_LIMITS.minutes) return 'bad_duration';
  return minutes === 0 ? null : Math.max(1, Math.round(minutes));
}

/** Whole minutes. Null for a cell that says there were none. */
export function readDuration(
  cell: string,
  style: LengthStyle,
): number | null | 'bad_duration' | 'no_unit' {
  if (isEmptyCell(cell)) return null;
  const { unit, stated } = style;
  if (GROUPED.test(cell)) {
    // No ride lasts 1.2 seconds or 1,200 hours, but either number of minutes is possible.
    if (unit === 'seconds') return wholeMinutes(Number(cell.replace(/\D/, '')) / 60);
    if (!unit) return 'no_unit';
    if (unit === 'minutes' && /^1(?!\.000)\D/.test(cell)) return 'bad_duration';
  }
  const bare = readNumber(cell);
  if (bare === undefined) return wholeMinutes(readWritten(cell, style));
  if (bare === 0) return null;
  if (unit === 'hours' && style.dotted)
    return wholeMinutes(Math.floor(bare) * 60 + (bare % 1) * 100);
  const stray = unit === 'minutes' && (bare < SURELY_MINUTES.from || bare > SURELY_MINUTES.to);
  return !unit || (stray && !stated) ? 'no_unit' : wholeMinutes(bare * MINUTES_IN[unit]);
}
