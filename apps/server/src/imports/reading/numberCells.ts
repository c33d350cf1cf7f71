import { DAY, HOUR, SECOND } from '@railside/domain/core';
import { isDateFormat, isPercentFormat } from 'numfmt';
import { SERIAL_EPOCH } from './dates.ts';
import type { WorkbookParts } from './workbookParts.ts';

/** A workbook stores dates and percentages as plain numbers. Only the cell's format tells them apart. */
export type NumberKind = 'plain' | 'date' | 'percent';

/** The formats that a workbook names by number alone, as ranges of those numbers. */
const BUILT_IN: [first: number, last: number, NumberKind][] = [
  [9, 10, 'percent'],
  [14, 22, 'date'],
  [27, 36, 'date'],
  [45, 47, 'date'],
  [50, 58, 'date'],
  [67, 68, 'percent'],
  [71, 81, 'date'],
];

/** A time, or a length of time, is stored as a date in the epoch's first days. */
const LAST_DURATION = 32;
const DAYS_FROM_1900_TO_1904 = 1462;
/** A number's digits beyond these are the noise of binary fractions. */
const SIGNIFICANT_DIGITS = 15;

function kindOfPattern(pattern: string): NumberKind {
  if (isDateFormat(pattern)) return 'date';
  return isPercentFormat(pattern) ? 'percent' : 'plain';
}

/** What a number means under each of the workbook's cell styles, by the style's index. */
export function readNumberKinds(parts: WorkbookParts, stylesPath: string): NumberKind[] {
  const own = new Map<number, NumberKind>();
  const kinds: NumberKind[] = [];
  let list = '';
  parts.read(stylesPath, {
    open(tag, { numFmtId, formatCode = '' }) {
      const id = Number(numFmtId);
      if (tag === 'numFmts' || tag === 'cellXfs') list = tag;
      if (tag === 'numFmt' && list === 'numFmts') own.set(id, kindOfPattern(formatCode));
      if (tag !== 'xf' || list !== 'cellXfs') return;
      const builtIn = BUILT_IN.find(([first, last]) => id >= first && id <= last);
      kinds.push(own.get(id) ?? builtIn?.[2] ?? 'plain');
    },
    close(tag) {
      if (tag === list) list = '';
    },
  });
  return kinds;
}

const digitsOf = (value: number): string => String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));

export const asPercent = (fraction: number): number => Number(digitsOf(fraction * 100));

/** "1:30", with seconds and their fraction only if there are any. */
function lengthText(milliseconds: number): string {
  const rest = new Date(milliseconds).toISOString().slice(13, 23);
  return Math.floor(milliseconds / HOUR) + rest.replace(/(:00)?\.000$/, '');
}

/** A number as its owner sees it, in a form that the readers of dates and durations know. */
export function numberText(value: number, kind: NumberKind, countsFrom1904: boolean): string {
  if (kind === 'percent') return `${asPercent(value)}%`;
  if (kind === 'plain' || value < 0) return digitsOf(value);
  if (value <= LAST_DURATION) return lengthText(Math.round(value * DAY));
  const days = value + (countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0);
  const date = new Date(SERIAL_EPOCH + Math.round((days * DAY) / SECOND) * SECOND);
  if (Number.isNaN(date.getTime())) return digitsOf(value);
  return date.toISOString().slice(0, 19).replace('T00:00:00', '').replace('T', ' ');
}
