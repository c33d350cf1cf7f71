// Rows that belong to a file's layout, and the slips of typing CSV by hand.
import type { Problem } from '@railside/domain/imports';
import { isDate } from './dates.ts';
import { problemAt } from './problems.ts';
import { cellOf, type LogRow } from './row.ts';

const TOTALS = /^(grand |sub ?)?total(s|es)?:?$/i;

/** Totals and the header again, as at the top of each printed page, hold no ride. */
export function holdsRide(row: LogRow): boolean {
  const date = cellOf(row, 'date');
  const first = row.cells.find(Boolean);
  const heading = cellOf({ ...row, cells: row.table.labels }, 'date');
  if (!first || (!!heading && date === heading)) return false;
  return !(TOTALS.test(first) && (!date || date === first));
}

/** Whether a row with no date begins like "September total" or "Average". */
export function sumsUp({ cells }: LogRow): boolean {
  return /\b((sub)?total(s|es)?|sum|average|avg|promedio|summe)\b/i.test(cells.find(Boolean) ?? '');
}

const DITTO = /^(["”〃]|''|same|ditto|[ií]dem)$/i;

/** A ditto mark repeats the cell above. So does an empty horse beside an empty date, as under merged cells. */
export function fillDittos(rows: LogRow[]): void {
  for (const [index, row] of rows.entries()) {
    for (const role of ['horse', 'type', 'title', 'venue', 'test'] as const) {
      for (const place of row.table.places[role] ?? []) {
        const cell = row.cells[place] ?? '';
        const merged = !cell && ['horse', 'venue'].includes(role) && isAnotherClass(row);
        if (merged || DITTO.test(cell)) row.cells[place] = rows[index - 1]?.cells[place] ?? '';
      }
    }
  }
}

const isAnotherClass = (row: LogRow): boolean =>
  !cellOf(row, 'date') && !!(cellOf(row, 'test') || cellOf(row, 'type')) && !sumsUp(row);

function startsRide(row: LogRow, cells: string[]): boolean {
  return cells.length > 1 && isDate(cellOf({ ...row, cells }, 'date'));
}

/** Faults of hand-typed CSV. A separator inside the last column's note is mended instead. */
export function layoutProblem(row: LogRow, separator: string): Problem | undefined {
  const width = row.table.labels.length;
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
  if (!row.table.places.note?.includes(width - 1)) return problemAt(row, 'extra_cells', extra);
  row.cells[width - 1] = row.cells
    .slice(width - 1)
    .filter(Boolean)
    .join(`${separator} `);
  return undefined;
}
