import type { ColumnRole } from '@railside/domain/imports';
import type { Place } from './problems.ts';
import type { Table } from './table.ts';
import { isEmptyCell } from './words.ts';

export interface LogRow extends Place {
  table: Table;
  cells: string[];
  /** The sheet's name, in a workbook that keeps a sheet for each horse. */
  sheetHorse: string | undefined;
}

export function cellsOf({ table, cells }: LogRow, role: ColumnRole): string[] {
  return (table.places[role] ?? []).map((place) => cells[place] ?? '').filter(Boolean);
}

/** The row's text in one role. Several notes are joined, and so are a level and its test. */
export function cellOf(row: LogRow, role: ColumnRole): string {
  return cellsOf(row, role).join(role === 'test' ? ' ' : '\n');
}

/** The same, without the dashes that people and watches write for "nothing". */
export function valueOf(row: LogRow, role: ColumnRole): string {
  const cell = cellOf(row, role);
  return isEmptyCell(cell) ? '' : cell;
}

export function labelOf({ table }: LogRow, role: ColumnRole): string {
  return table.labels[table.places[role]?.[0] ?? -1] || role;
}
