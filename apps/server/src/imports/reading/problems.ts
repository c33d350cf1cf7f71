import type { Problem, ProblemCode } from '@railside/domain/imports';
import { RECORD_LIMITS } from '@railside/domain/records';

const QUOTED_CHARACTERS = 60;

const CAUSES: Record<ProblemCode, (value: string) => string> = {
  no_date: () => 'the date is empty.',
  bad_date: (value) => `"${value}" is not a date. Write it like 2026-01-31.`,
  no_year: (value) => `the date "${value}" has no year.`,
  ambiguous_date: (value) =>
    `the date "${value}" is ambiguous: it could be day first or month first. Choose dateOrder=dmy or mdy.`,
  bad_duration: (value) =>
    `"${value}" is not a duration of up to 24 hours. Write it like 45 or 1h 30m.`,
  no_unit: (value) =>
    `the duration "${value}" needs a unit. Write it like 45 min, or say whether its column holds hours, minutes or seconds.`,
  long_horse_name: (value) =>
    `the horse's name "${value}" is over ${RECORD_LIMITS.horseName} characters.`,
  long_note: () => `the note is over ${RECORD_LIMITS.note} characters.`,
  extra_cells: (value) =>
    `"${value}" stands beyond the last column. Put text that holds the separator in quotes.`,
  open_quote: (value) =>
    `the quotation mark in ${value} is not closed, and takes in the rows below it.`,
};

export type Place = Pick<Problem, 'sheet' | 'row'>;

export function problemAt({ sheet, row }: Place, code: ProblemCode, cell: string): Problem {
  const value = cell.slice(0, QUOTED_CHARACTERS).toWellFormed();
  return {
    sheet,
    row,
    code,
    value,
    message: `${sheet ? `${sheet}, row` : 'Row'} ${row}: ${CAUSES[code](value)}`,
  };
}
