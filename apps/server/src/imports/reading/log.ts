import { Refusal } from '@railside/domain/core';
import {
  MAX_IMPORT_ROWS,
  type DateOrder,
  type DateQuestion,
  type LoggedRide,
  type Problem,
} from '@railside/domain/imports';
import { findHeader, type Header } from './columns.ts';
import { readCsv } from './csv.ts';
import { provenOrder, readDate } from './dates.ts';
import { problemAt } from './problems.ts';
import { tooManyRows } from './refusals.ts';
import { cellOf, readRide, type LogRow } from './ride.ts';
import type { Sheet } from './sheet.ts';
import { isWorkbook, readWorkbook } from './workbook.ts';

export interface RideLog {
  rides: LoggedRide[];
  problems: Problem[];
  ignoredColumns: string[];
  notedColumns: string[];
  dateQuestion: DateQuestion | null;
}

const TOTALS = /^(grand |sub ?)?total(s|es)?:?$/i;

/** Totals and the header again, as at the top of each printed page, hold no ride. */
function holdsRide(row: LogRow): boolean {
  const date = cellOf(row, 'date');
  const first = row.cells.find(Boolean);
  if (!first || date === cellOf({ ...row, cells: row.header.labels }, 'date')) return false;
  return !(TOTALS.test(first) && (!date || date === first));
}

function startsRide(row: LogRow, cells: string[]): boolean {
  const date = readDate(cellOf({ ...row, cells }, 'date'));
  return cells.length > 1 && date !== 'no_year' && (date.dmy ?? date.mdy) !== undefined;
}

/** Faults of hand-typed CSV. A separator inside the last column's note is mended instead. */
function layoutProblem(row: LogRow, separator: string): Problem | undefined {
  const width = row.header.labels.length;
  const swallowing = row.cells.find(
    (cell) =>
      cell.startsWith('"') &&
      cell
        .split('\n')
        .slice(1)
        .some((line) => startsRide(row, line.split(separator))),
  );
  if (swallowing) return problemAt(row, 'open_quote', swallowing.split('\n', 1).join());
  const extra = row.cells.slice(width).find(Boolean);
  if (!extra) return undefined;
  if (!row.header.places.note?.includes(width - 1)) return problemAt(row, 'extra_cells', extra);
  row.cells[width - 1] = row.cells
    .slice(width - 1)
    .filter(Boolean)
    .join(`${separator} `);
  return undefined;
}

function rowsOf(sheet: Sheet, header: Header, oneOfSeveral: boolean): LogRow[] {
  const name = oneOfSeveral ? sheet.name : undefined;
  const namesHorse =
    !header.places.horse && !/^(sheet|hoja)?\s*\d*$|\b(19|20)\d\d\b/i.test(name ?? '');
  return sheet.rows
    .map(({ row, cells }) => ({
      header,
      cells,
      row,
      sheet: name,
      sheetHorse: namesHorse ? name : undefined,
    }))
    .slice(header.index + 1)
    .filter(holdsRide);
}

/** Reads a file's rides. `chosenOrder` decides the dates that could be read either way. */
export function readRideLog(bytes: Buffer, chosenOrder?: DateOrder): RideLog {
  const sheets = isWorkbook(bytes) ? readWorkbook(bytes) : [readCsv(bytes)];
  const tables = sheets.flatMap((sheet) => {
    const header = findHeader(sheet.rows.map(({ cells }) => cells));
    return header ? [{ sheet, header }] : [];
  });
  if (tables.length === 0) {
    throw new Refusal(
      422,
      'import_no_header',
      'No column is headed Date. Add a header row such as: Date, Horse, Type, Minutes, Notes.',
    );
  }
  const rows = tables.flatMap(({ sheet, header }) => rowsOf(sheet, header, tables.length > 1));
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();

  const dates = new Map(
    [...new Set(rows.map((row) => cellOf(row, 'date')))].map((cell) => [cell, readDate(cell)]),
  );
  const proven = provenOrder(dates.values());
  const separator = tables[0]?.sheet.separator;
  const noted = new Set<string>();
  const log: Omit<RideLog, 'notedColumns'> = {
    rides: [],
    problems: [],
    ignoredColumns: [...new Set(tables.flatMap(({ header }) => header.ignored))],
    dateQuestion: null,
  };

  function read(row: LogRow): LoggedRide | Problem {
    const fault = separator && layoutProblem(row, separator);
    if (fault) return fault;
    const value = cellOf(row, 'date');
    const date = dates.get(value) ?? {};
    if (date === 'no_year') return problemAt(row, date, value);
    const { dmy, mdy } = date;
    const order = chosenOrder ?? proven ?? row.header.dateOrder;
    if (dmy && mdy && dmy !== mdy && !order) {
      log.dateQuestion ??= { value, dmy, mdy };
      return problemAt(row, 'ambiguous_date', value);
    }
    const rideDate = (order && date[order]) ?? dmy ?? mdy;
    return rideDate
      ? readRide(row, rideDate, noted)
      : problemAt(row, value ? 'bad_date' : 'no_date', value);
  }

  for (const outcome of rows.map(read)) {
    if ('code' in outcome) log.problems.push(outcome);
    else log.rides.push(outcome);
  }
  return { ...log, notedColumns: [...noted] };
}
