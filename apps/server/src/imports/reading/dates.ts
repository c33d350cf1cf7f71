import { DAY } from '@railside/domain/core';
import type { DateOrder } from '@railside/domain/imports';
import { journalDateSchema } from '@railside/domain/records';
import { fold } from './words.ts';

/** What a cell means if days come first, and if months do. A clear date has the same for both. */
export type DateReadings = Partial<Record<DateOrder, string>>;

/** No name of a month in one of these is another month's in the next. */
const LOCALES = ['en', 'en-GB', 'es', 'de', 'fr', 'it', 'nl', 'pt', 'sv', 'da', 'nb'];
/** Day 0 of a spreadsheet's date serials. */
export const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
/** 69 to 99 are last century's, as spreadsheets and POSIX have it. */
const CENTURY_PIVOT = 69;

function namesOf(part: 'month' | 'weekday', dates: Date[]): [string, number][] {
  return LOCALES.flatMap((locale) =>
    (['long', 'short'] as const).flatMap((length) => {
      const { format } = new Intl.DateTimeFormat(locale, { [part]: length, timeZone: 'UTC' });
      return dates.flatMap((date, n) =>
        fold(format(date))
          .split(' ')
          .map((word): [string, number] => [word, n + 1]),
      );
    }),
  );
}

function learnWords(): { months: Map<string, number>; fillers: Set<string> } {
  const months = Array.from({ length: 12 }, (_, n) => new Date(Date.UTC(2001, n)));
  const days = Array.from({ length: 7 }, (_, n) => new Date(n * DAY));
  return {
    months: new Map(namesOf('month', months)),
    fillers: new Set([
      ...namesOf('weekday', days).map(([name]) => name),
      ...'tues weds thur thurs st nd rd th of the at de del er den le'.split(' '),
      ...fold('年 月 日 년 월 일').split(' '),
    ]),
  };
}

let learnt: ReturnType<typeof learnWords> | undefined;
/** Learnt when a date first has a word in it, as that takes longer than reading a small file. */
const dateWords = (): ReturnType<typeof learnWords> => (learnt ??= learnWords());

/** A time of day and all that follows it. The date counts as written, whatever the zone. */
const TIME_OF_DAY = /[T\s]\s*\d{1,2}(:\d\d|\s*[ap]\.?m\b).*$/i;

function dateOf(year: string, month: string | number, day: string): string | undefined {
  const fullYear = year.length === 2 ? `${Number(year) < CENTURY_PIVOT ? 20 : 19}${year}` : year;
  const date = `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return journalDateSchema.safeParse(date).data;
}

const clear = (date: string | undefined): DateReadings => ({ dmy: date, mdy: date });

export function readDate(cell: string): DateReadings | 'no_year' {
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(cell)) {
    return clear(new Date(SERIAL_EPOCH + parseInt(cell, 10) * DAY).toISOString().slice(0, 10));
  }
  const written = fold(cell.slice(0, 100).replace(TIME_OF_DAY, '')).replace(
    /^(\d{4})(\d\d)(\d\d)$/,
    '$1 $2 $3',
  );
  const numbers = written.match(/\d+/g) ?? [];
  if (numbers.length === 0) return {};
  const words = written.match(/\p{L}+/gu) ?? [];
  const monthNamed = (word: string): number | undefined => dateWords().months.get(word);
  if (!words.every((word) => monthNamed(word) ?? dateWords().fillers.has(word))) return {};
  // The last, since "mar" before a month's name is martes.
  const month = numbers.length < 3 ? words.map(monthNamed).findLast(Boolean) : undefined;
  const [a = '', b = '', c = ''] = numbers;

  if (numbers.length === (month ? 1 : 2) && numbers.every((number) => number.length <= 2))
    return 'no_year';
  if (numbers.length !== (month ? 2 : 3)) return {};
  if (month) return clear(a.length === 4 ? dateOf(a, month, b) : dateOf(b, month, a));
  if (a.length === 4) return clear(dateOf(a, b, c));
  return { dmy: dateOf(c, b, a), mdy: dateOf(c, a, b) };
}

const THREE_PAIRS = /^(\d\d)[-/.]\d\d[-/.](\d\d)$/;
const DECADE = 10;

/** As in 26-09-13: the first numbers are a few recent years, and the last run like days of a month. */
function yearsComeFirst(cells: string[], today: string): boolean {
  const pairs = cells.filter(Boolean).map((cell) => THREE_PAIRS.exec(cell));
  const [firsts = [], lasts = []] = [1, 2].map((part) => [
    ...new Set(pairs.map((pair) => Number(pair?.[part]))),
  ]);
  const year = Number(today.slice(2, 4));
  return (
    firsts.every((first) => first <= year + 1 && first > year - DECADE) &&
    lasts.length > 2 * firsts.length &&
    Math.max(...lasts) - Math.min(...lasts) >= DECADE
  );
}

/** A column's different cells, each with its readings. */
export function readDates(cells: string[], today: string): Map<string, DateReadings | 'no_year'> {
  const century = yearsComeFirst(cells, today) ? today.slice(0, 2) : '';
  return new Map(cells.map((cell) => [cell, readDate(cell && century + cell)]));
}

/** Whether a cell is surely a date. A bare number may be one under a Date heading, but not elsewhere. */
export function isDate(cell: string): boolean {
  if (cell.length > 60 || !/\d\d/.test(cell) || /^(\d{0,7}|\d+[.,]\d+|[\d:.]*:[\d:.]*)$/.test(cell))
    return false;
  const date = readDate(cell);
  return date !== 'no_year' && (date.dmy ?? date.mdy) !== undefined;
}

/** The order that a file's dates prove, if some can only be read that way and none the other. */
export function provenOrder(dates: Iterable<DateReadings | 'no_year'>): DateOrder | undefined {
  const proven = new Set<DateOrder>();
  for (const date of dates) {
    if (date !== 'no_year' && !date.dmy !== !date.mdy) proven.add(date.dmy ? 'dmy' : 'mdy');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}
