import { Refusal, type Discipline } from '@railside/domain/core';
import {
  MAX_IMPORT_ROWS,
  type ColumnRole,
  type DateQuestion,
  type FileColumn,
  type ImportOptions,
  type Problem,
} from '@railside/domain/imports';
import { horseKey } from '../identity.ts';
import { readCsv } from './csv.ts';
import { provenOrder, readDates } from './dates.ts';
import { findHeader, guessHeader, type Header } from './header.ts';
import { fillDittos, holdsRide, layoutProblem, sumsUp } from './layout.ts';
import { problemAt } from './problems.ts';
import { tooManyRows } from './refusals.ts';
import { cellOf, valueOf, type LogRow } from './row.ts';
import type { Sheet } from './sheet.ts';
import { sortRows, type DatedRow, type SortedRows } from './sorting.ts';
import { readTable, type Table } from './table.ts';
import { isWorkbook, readWorkbook } from './workbook.ts';

export interface RideLog extends SortedRows {
  columns: FileColumn[];
  columnQuestion: boolean;
  ignoredColumns: string[];
  dateQuestion: DateQuestion | null;
}

export interface ReadOptions extends Pick<ImportOptions, 'dateOrder' | 'columns' | 'types'> {
  today: string;
  /** Of all the rider's horses, by `horseKey`. They say what a bare score means. */
  disciplines?: Map<string, Discipline | undefined>;
}

/** The sheets whose headings name a date column. Failing that, any that holds dates. */
function headedSheets(sheets: Sheet[]): { sheet: Sheet; header: Header }[] {
  for (const find of [findHeader, guessHeader]) {
    const found = sheets.flatMap((sheet) => {
      const header = find(sheet.rows.map(({ cells }) => cells));
      return header ? [{ sheet, header }] : [];
    });
    if (found.length > 0) return found;
  }
  const message = 'No column holds dates. Each row needs one with its year, such as 2026-03-14.';
  throw new Refusal(422, 'import_no_header', message);
}

function rowsOf(sheet: Sheet, header: Header, table: Table, oneOfSeveral: boolean): LogRow[] {
  const name = oneOfSeveral ? sheet.name : undefined;
  const namesHorse =
    !table.places.horse && !/^(sheet|hoja|tabelle|feuil)?\s*\d*$|\b(19|20)\d\d\b/i.test(name ?? '');
  const sheetHorse = namesHorse ? name : undefined;
  const rows = sheet.rows
    .slice(header.index + 1)
    .map(({ row, cells }) => ({ table, cells, row, sheet: name, sheetHorse }))
    .filter(holdsRide);
  // Our own export means each cell as it stands.
  if (!table.places.id) fillDittos(rows);
  return rows;
}

/** A row with no date is another ride of the day above, if it says whose or what ride. A total does not. */
const continuesDay = (row: LogRow): boolean =>
  !sumsUp(row) &&
  (['horse', 'type', 'title', 'test', 'start'] as const).some((role) => valueOf(row, role));

function dateRows(
  rows: LogRow[],
  separator: string | undefined,
  { dateOrder: chosenOrder, today }: ReadOptions,
): { dated: DatedRow[]; problems: Problem[]; dateQuestion: DateQuestion | null } {
  const dates = readDates([...new Set(rows.map((row) => cellOf(row, 'date')))], today);
  const proven = provenOrder(dates.values());
  let dateQuestion: DateQuestion | null = null;

  function dateOf(row: LogRow, value: string): string | Problem {
    const fault = separator && layoutProblem(row, separator);
    if (fault) return fault;
    const date = dates.get(value) ?? {};
    if (date === 'no_year') return problemAt(row, date, value);
    const { dmy, mdy } = date;
    const order = chosenOrder ?? proven ?? row.table.dateOrder;
    if (dmy && mdy && dmy !== mdy && !order) {
      dateQuestion ??= { value, dmy, mdy };
      return problemAt(row, 'ambiguous_date', value);
    }
    const chosen = (order && date[order]) ?? dmy ?? mdy;
    return chosen ?? problemAt(row, value ? 'bad_date' : 'no_date', value);
  }

  const [dated, problems]: [DatedRow[], Problem[]] = [[], []];
  let above: { table: Table; value: string } | undefined;
  for (const row of rows) {
    const own = cellOf(row, 'date');
    const isDitto = /^["”〃]*$/.test(own);
    const carried = isDitto && above?.table === row.table && continuesDay(row) && above.value;
    const date = dateOf(row, carried || own);
    if (typeof date === 'string') dated.push({ ...row, date, dateCarried: !!carried });
    else problems.push(date);
    if (own && !carried)
      above = typeof date === 'string' ? { table: row.table, value: own } : undefined;
  }
  return { dated, problems, dateQuestion };
}

/** Reads a file's rows, and says how it read them. */
export function readRideLog(bytes: Buffer, options: ReadOptions): RideLog {
  const sheets = isWorkbook(bytes) ? readWorkbook(bytes) : [readCsv(bytes)];
  const chosen = new Map<string, ColumnRole>(Object.entries(options.columns ?? {}));
  const isOwnHorse = (name: string): boolean => !!options.disciplines?.has(horseKey(name));
  const headed = headedSheets(sheets).map(({ sheet, header }) => {
    const table = readTable(header, sheet.rows.slice(header.index + 1), chosen, isOwnHorse);
    return { sheet, header, table };
  });
  const rows = headed.flatMap(({ sheet, header, table }) =>
    rowsOf(sheet, header, table, headed.length > 1),
  );
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();

  const { dated, problems, dateQuestion } = dateRows(rows, sheets[0]?.separator, options);
  const sorted = sortRows(dated, {
    today: options.today,
    chosenTypes: new Map(Object.entries(options.types ?? {})),
    disciplineOf: (horseName) => options.disciplines?.get(horseKey(horseName)),
  });
  const everyColumn = headed.flatMap(({ table }) => table.columns);
  const columns = [...Map.groupBy(everyColumn, ({ name }) => name).values()].flatMap(
    (namesakes) => namesakes.find(({ role }) => role !== 'ignore') ?? namesakes[0] ?? [],
  );
  const ignored = columns.filter(({ role }) => role === 'ignore');
  // Knowing only "Date" among several columns is not understanding the table.
  const bare =
    ignored.length > 1 && columns.every(({ role }) => ['date', 'note', 'ignore'].includes(role));
  const guessed = bare || headed.some(({ header }) => header.known === 0);
  return {
    ...sorted,
    problems: [...problems, ...sorted.problems].sort(
      (a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || a.row - b.row,
    ),
    columns,
    columnQuestion: !options.columns && ignored.length > 0 && guessed,
    ignoredColumns: ignored.map(({ name }) => name),
    dateQuestion,
  };
}
