// What a column's cells, taken together, say about its role.
import type { ColumnRole } from '@railside/domain/imports';
import { RECORD_LIMITS } from '@railside/domain/records';
import { readTimeOfDay } from './clockTimes.ts';
import { isDate } from './dates.ts';
import { isLength, median, readNumber } from './durations.ts';
import { statesSeconds, type HeadingRole } from './headings.ts';
import { isNoTime, readPlacing, readRunTime, readFigure } from './resultCells.ts';
import { isStatus, kindNamed, readKind } from './rowKinds.ts';

/** A barrel pattern takes from about 12 to 30 seconds, and a slow pole run a little more. */
const USUAL_RUN_SEC = { from: 8, to: 40 };
/** Under "Time", `a:bb` is a length if `a` is always below this, as nobody rides in the small hours. */
const SMALL_HOURS = 3;

export function mostly(cells: string[], test: (cell: string) => unknown): boolean {
  return cells.filter(test).length * 2 >= cells.length;
}

const holdsNumber = (cell: string): boolean => /\d/.test(cell) && cell.length <= 20;
const isWords = (cell: string): boolean => /\p{L}/u.test(cell);
const isTimeOfDay = (cell: string): boolean => readTimeOfDay(cell) !== undefined;

const CELL_TESTS: Partial<Record<HeadingRole, (cell: string) => unknown>> = {
  date: (cell) => isDate(cell) || /^\d{5}([.,]\d+)?$/.test(cell),
  horse: (cell) => isWords(cell) && cell.length <= RECORD_LIMITS.horseName,
  type: isWords,
  status: isStatus,
  title: isWords,
  venue: isWords,
  duration: isLength,
  minutes: isLength,
  hours: isLength,
  seconds: isLength,
  start: (cell) => isTimeOfDay(cell) || isDate(cell),
  end: isTimeOfDay,
  winning_time: readRunTime,
  cost: holdsNumber,
};

export function fitsRole(role: HeadingRole, cells: string[]): boolean {
  const test = CELL_TESTS[role];
  return !test || (cells.length > 0 && mostly(cells, test));
}

function areRunTimes(cells: string[], competitive: boolean): boolean {
  const times = cells.filter((cell) => !isNoTime(cell));
  if (times.length === 0) return cells.length > 0;
  // Much of Europe writes half past four as 16.30.
  const couldBeClock = times.every((cell) => /^[012]?\d[.,][0-5][05]$/.test(cell));
  if (!mostly(times, (cell) => /\d[.,]\d/.test(cell) && readRunTime(cell))) return false;
  const usual = median(times.flatMap((cell) => readRunTime(cell)?.value ?? []));
  const evidence = competitive || times.length < cells.length;
  const precise = times.some((cell) => /[.,]\d\d/.test(cell));
  const inRange = usual >= USUAL_RUN_SEC.from && usual <= USUAL_RUN_SEC.to;
  return inRange && (evidence || (precise && !couldBeClock));
}

function areLengths(cells: string[]): boolean {
  if (!mostly(cells, isLength)) return false;
  const firsts = cells.flatMap((cell) => /^(\d+):\d\d(:\d\d)?(\.\d+)?$/.exec(cell)?.[1] ?? []);
  // "0900" and "16.30" are times of day, though they read as numbers.
  if (firsts.length === 0) {
    // So are "930" and "1600", but 1500 and 1800 are whole minutes in seconds.
    const military = cells.every((cell) => /^([5-9]|1\d|2[0-3])[0-5][05]$/.test(cell));
    if (military && cells.some((cell) => Number(cell) % 60 > 0)) return false;
    return !mostly(cells, (cell) => /^(0\d{3}|\d\d?\.[0-5][05])$/.test(cell));
  }
  const hours = firsts.map(Number);
  return hours.some((hour) => hour === 0 || hour > 24) || hours.every((hour) => hour < SMALL_HOURS);
}

export const LENGTH_ROLES = ['duration', 'minutes', 'hours', 'seconds'] as const;

type Taken = (role: ColumnRole) => boolean;

function roleOfTime(label: string, cells: string[], taken: Taken): ColumnRole | undefined {
  if (cells.length === 0) return 'duration';
  if (!taken('date') && mostly(cells, isDate)) return 'date';
  const competitive = taken('placing') || taken('winning_time') || taken('division');
  if (areRunTimes(cells, competitive)) return 'run_time';
  // Beside a placing, a time is a round's and not a ride's length. Like a start, it goes in the note.
  if (competitive && mostly(cells, (cell) => /^\d+[.,]\d\d/.test(cell))) return 'start';
  if (statesSeconds(label)) return 'seconds';
  const hasLength = LENGTH_ROLES.some(taken);
  if (!areLengths(cells) || (taken('end') && !taken('start'))) return 'start';
  return hasLength ? undefined : 'duration';
}

/** At a show, "Ride time" is when the test begins, and "Total time" a run's with its penalties. */
function roleOfLength(label: string, cells: string[], taken: Taken): ColumnRole {
  if (!/time|tiempo/i.test(label)) return 'duration';
  if (
    areRunTimes(cells, false) &&
    cells.some((cell) => /^\d\d[.,]\d{3}$/.test(cell)) &&
    !mostly(cells, (cell) => /[.,]\d{4}/.test(cell))
  )
    return 'run_time';
  const scheduled = taken('test') && mostly(cells, isTimeOfDay) && !areLengths(cells);
  return scheduled || mostly(cells, (cell) => /[ap]\.?m\.?$/i.test(cell)) ? 'start' : 'duration';
}

const NOT_A_PLACE = /^(grand |res(erve)?\b|champ|elim|scratch|withdr|retired)/i;

/**
 * Whether a column holds words such as Hack, Day off and Farrier, whatever its heading. Only the
 * `untimed` rows can be days off or care, so a column of each day's feed does not.
 */
export function holdsTypes(cells: string[], untimed: number): boolean {
  const kinds = cells.map((cell) => cell.split(' ').length <= 3 && readKind(cell)?.kind);
  const unridden = kinds.filter((kind) => kind === 'rest' || kind === 'care');
  return kinds.filter(Boolean).length * 2 >= cells.length && unridden.length <= untimed;
}

/** Whether a column is a total that grows with each row. */
export function isRunningTotal({ label, cells }: { label: string; cells: string[] }): boolean {
  const numbers = cells.map((cell) => readNumber(cell.replace(/:(\d\d)(:\d\d)?$/, '.$1')) ?? NaN);
  const grows = numbers.every((number, index) => number > (numbers[index - 1] ?? 0));
  return /total|cumul|to date|ytd/i.test(label) && numbers.length > 1 && grows;
}

/** Settles a heading that can mean several things. `taken` says which roles other columns have. */
export function roleByCells(
  { role, label, cells }: { role: HeadingRole; label: string; cells: string[] },
  taken: Taken,
): ColumnRole | undefined {
  if (role === 'time') return roleOfTime(label, cells, taken);
  if (cells.length === 0) return role;
  switch (role) {
    case 'duration':
      return roleOfLength(label, cells, taken);
    case 'status':
      return fitsRole(role, cells) ? role : undefined;
    case 'placing':
      return mostly(
        cells,
        (cell) => /^\p{L}.{3}/u.test(cell) && !readPlacing(cell) && !NOT_A_PLACE.test(cell),
      )
        ? 'venue'
        : role;
    case 'test':
    case 'exercises':
      return !taken('type') && mostly(cells, kindNamed) ? 'type' : role;
    case 'result':
      return mostly(cells, (cell) => (cell.includes('/') || !readFigure(cell)) && readPlacing(cell))
        ? 'placing'
        : role;
    case 'feel':
      // "How did it go?" is answered in words.
      return mostly(cells, (cell) => cell.split(' ').length > 2 && !/\d/.test(cell))
        ? 'note'
        : role;
    case 'start':
      return !taken('date') && mostly(cells, isDate) ? 'date' : role;
    default:
      return role;
  }
}
