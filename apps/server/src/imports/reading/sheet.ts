/** A row that holds something, under the number that a spreadsheet shows beside it. */
export interface SheetRow {
  row: number;
  cells: string[];
}

export interface Sheet {
  name?: string;
  separator?: string;
  rows: SheetRow[];
}

export function tidy(cell: string): string {
  return cell.toWellFormed().replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();
}
