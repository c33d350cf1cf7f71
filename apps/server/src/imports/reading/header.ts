// Finds the row that heads a table, below any title rows.
import { isDate } from './dates.ts';
import { readHeading } from './headings.ts';

/** Title rows may push the header down this far. */
export const HEADER_SEARCH_ROWS = 100;
const ROWS_CHECKED = 20;

export interface Header {
  /** Where the header stands among its sheet's rows: -1 if the table has none. */
  index: number;
  labels: string[];
  /** How many of the labels are understood. Zero if none of them names the dates. */
  known: number;
}

function headerAt(rows: string[][], index: number): Header {
  const labels = rows[index] ?? [];
  const headings = labels.map(readHeading);
  const below = rows.slice(index + 1, index + 1 + ROWS_CHECKED);
  const namesDates = headings.some((heading, place) => {
    if (heading?.role === 'date' && heading.certainty === 2) return true;
    const mayDate =
      heading?.role === 'date' || heading?.role === 'start' || heading?.role === 'time';
    return mayDate && below.some((cells) => isDate(cells[place] ?? ''));
  });
  // A row that holds a date is a ride, whatever words its note has.
  const isHeader = namesDates && !labels.some(isDate);
  const known = new Set(headings.flatMap((heading) => heading?.role ?? [])).size;
  return { index, labels, known: isHeader ? known : 0 };
}

/** The row that names a column of dates and the most other columns. */
export function findHeader(rows: string[][]): Header | undefined {
  const [best] = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((_, index) => headerAt(rows, index))
    .sort((a, b) => b.known - a.known || b.labels.length - a.labels.length);
  return best?.known ? best : undefined;
}

const widthOf = (cells: string[] = []): number => cells.filter(Boolean).length;

/** For a table in unknown words: the row above its first date, or no row if it starts with one. */
export function guessHeader(rows: string[][]): Header | undefined {
  const opening = rows.slice(0, HEADER_SEARCH_ROWS);
  // A title row may hold a date too, but the next row then has none in that column.
  const first = opening.findIndex((cells, index) =>
    cells.some(
      (cell, place) =>
        isDate(cell) && (!opening[index + 1]?.[place] || isDate(opening[index + 1]?.[place] ?? '')),
    ),
  );
  if (first < 0) return undefined;
  const above = opening[first - 1];
  const isTitle = widthOf(above) < Math.min(2, widthOf(opening[first]));
  return { index: first - 1, labels: isTitle ? [] : (above ?? []), known: 0 };
}
