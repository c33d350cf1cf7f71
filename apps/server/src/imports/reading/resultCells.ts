// The cells that make up a result, one at a time.
import { MAX_PLACING, timingSchema, type Timing } from '@railside/domain/records';
import { readNumber, withDecimals } from './durations.ts';
import { fold } from './words.ts';

/** With no Discipline column, a score up to this is the rider's own mark out of ten. */
export const OWN_MARK = 10;

/** Timers mark a knocked barrel with a 9 in front of the time, as in 916.004. */
export const isNoTime = (cell: string): boolean =>
  /^(n ?t|no ?time|dq|sin tiempo|9\d\d \d\d+|99 99+)$/.test(fold(cell.slice(0, 20)));

/** A number with the unit that a score or time may have. */
export function readFigure(cell: string): number | undefined {
  return readNumber(withDecimals(cell).replace(/\s*(%|s|secs?|pts|points)$/i, ''));
}

/** "17.482", "17.482+5", or "0:17.482" as a spreadsheet or stopwatch shows it. */
export function readRunTime(cell: string): { value: number; penaltySec?: number } | undefined {
  const [, minutes, seconds = '', penalty] =
    /^(?:(?:0?0:)?(\d\d?):)?([\d.,]+\s*(?:s|secs?)?)(?:\s*\(?\+\s*(\d+)\s*s?\)?)?$/i.exec(cell) ??
    [];
  const value = readFigure(seconds.trim());
  if (!value) return undefined;
  const total = Number((Number(minutes ?? 0) * 60 + value).toFixed(3));
  return { value: total, ...(penalty && { penaltySec: Number(penalty) }) };
}

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];
const PLACING =
  /^(?:(\d+)(?:st|nd|rd|th|o|a)?|([a-z]+))(?: place)?(?: (?:in )?(?:the )?([1-5])d| (?:of |de )?\d+)?$/;

/** "2", "2nd", "2º", "second", "T2" for a tie, or "2nd 3D". Of "2nd of 14" only the placing is kept. */
export function readPlacing(cell: string): { placing: number; division?: number } | undefined {
  if (cell.length > 30 || /%|\d[.,]\d*[1-9]/.test(cell)) return undefined;
  const [, number, word = '', division] =
    PLACING.exec(
      fold(cell)
        .replace(/^t ?(?=\d)/, '')
        .replace(/^([1-5]d) (.+)/, '$2 $1'),
    ) ?? [];
  const placing = number ? Number(number) : ORDINALS.indexOf(word) + 1;
  if (placing < 1 || placing > MAX_PLACING) return undefined;
  return { placing, ...(division && { division: Number(division) }) };
}

export function readDivision(cell: string): number | undefined {
  return Number(/^([1-5]) ?-?d?$/i.exec(cell)?.[1]) || undefined;
}

/** Numbers between semicolons, as the export writes them. */
export function readNumbers(cell: string): number[] {
  return cell.split(';').map((part) => readNumber(part.trim()) ?? NaN);
}

/** The export's form: "1.2; 5.36; 9.1 @ 25 fps". */
export function readTiming(cell: string): Timing | undefined {
  const [marks = '', fps = ''] = cell.replace(/fps$/, '').split('@');
  return timingSchema.safeParse({ marksSec: readNumbers(marks), fps: readNumber(fps.trim()) }).data;
}
