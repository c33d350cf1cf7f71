// Gives each column of a table its role: by the rider's choice, or by its heading and its cells.
import type { ColumnRole, DateOrder, FileColumn } from '@railside/domain/imports';
import { fitsRole, roleByCells } from './columnCells.ts';
import { isDate } from './dates.ts';
import { lengthStyleOf, type LengthStyle } from './durations.ts';
import type { Header } from './header.ts';
import { readHeading, statedOrder, type Heading } from './headings.ts';
import type { SheetRow } from './sheet.ts';
import { isEmptyCell, LONGEST_NAME } from './words.ts';

/** A column is judged by this many of its rows, spread over the whole table. */
const ROWS_SAMPLED = 300;
const SAMPLES_SHOWN = 3;
const SAMPLE_CHARACTERS = 40;
const MAX_COLUMNS = 256;

export interface Table {
  labels: string[];
  columns: FileColumn[];
  /** Where each role's column stands. Only notes may have several. */
  places: Partial<Record<ColumnRole, number[]>>;
  /** A Type column beside no Horse column, or beside one that the rider picked, may list any sport. */
  headedHorse: boolean;
  /** The rider said which column holds the result, so its numbers are not second-guessed. */
  chosenResult: boolean;
  lengthStyle: LengthStyle;
  dateOrder: DateOrder | undefined;
}

interface Candidate {
  place: number;
  label: string;
  name: string;
  cells: string[];
  heading: Heading | undefined;
  chosen: ColumnRole | undefined;
}

function letterOf(place: number): string {
  const letter = String.fromCharCode(65 + (place % 26));
  return place < 26 ? letter : letterOf(Math.floor(place / 26) - 1) + letter;
}

function candidatesOf(
  labels: string[],
  rows: SheetRow[],
  chosen: Map<string, ColumnRole>,
): Candidate[] {
  const step = Math.ceil(rows.length / ROWS_SAMPLED);
  const sample = rows.filter((_, index) => index % step === 0);
  const used = new Map<string, number>();
  return labels.slice(0, MAX_COLUMNS).map((label, place) => {
    const base = label.slice(0, LONGEST_NAME).toWellFormed() || letterOf(place);
    const nth = (used.get(base) ?? 0) + 1;
    used.set(base, nth);
    const name = nth > 1 ? `${base} (${nth})` : base;
    const cells = sample
      .map((row) => row.cells[place] ?? '')
      .filter((cell) => !isEmptyCell(cell) && cell !== label);
    return { place, label, name, cells, heading: readHeading(label), chosen: chosen.get(name) };
  });
}

/** Each role goes to the column with the surest heading, of those whose cells fit it. */
function assignRoles(candidates: Candidate[]): Map<number, ColumnRole> {
  const roles = new Map<number, ColumnRole>();
  const taken = (role: ColumnRole): boolean => [...roles.values()].includes(role);
  const give = (place: number, role: ColumnRole | undefined): void => {
    if (role && (role === 'note' || role === 'ignore' || !taken(role))) roles.set(place, role);
  };
  for (const { place, chosen } of candidates) give(place, chosen);

  const headed = candidates.flatMap(({ heading, chosen, ...column }) => {
    if (!heading || chosen) return [];
    const fits = fitsRole(heading.role, column.cells);
    const rank = heading.certainty + (fits ? 3 : 0);
    return fits || heading.certainty === 2 ? { ...column, role: heading.role, rank } : [];
  });
  // "Time" is read last, as the other columns say much about what it means.
  const isTime = ({ role }: { role: string }): number => Number(role === 'time');
  headed.sort((a, b) => isTime(a) - isTime(b) || b.rank - a.rank);
  for (const column of headed) give(column.place, roleByCells(column, taken));

  if (!taken('date')) {
    const unchosen = candidates.filter(({ chosen }) => !chosen);
    const dates = ({ cells }: Candidate): number => cells.filter(isDate).length;
    const [best] = unchosen.toSorted((a, b) => dates(b) - dates(a));
    if (best && dates(best) > 0) roles.set(best.place, 'date');
  }
  return roles;
}

export function readTable(
  header: Header,
  rows: SheetRow[],
  chosen: Map<string, ColumnRole>,
): Table {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const labels = header.labels.length > 0 ? header.labels : Array<string>(width).fill('');
  const candidates = candidatesOf(labels, rows, chosen);
  const roles = assignRoles(candidates);
  const places: Table['places'] = {};
  for (const { place } of candidates) (places[roles.get(place) ?? 'ignore'] ??= []).push(place);
  const columnOf = (role: ColumnRole): Candidate | undefined => candidates[places[role]?.[0] ?? -1];
  const lengthStyle = lengthStyleOf(columnOf('duration')?.cells ?? []);

  const columns = candidates
    .filter(({ label, cells }) => label || cells.length > 0)
    .map(({ place, name, cells }): FileColumn => {
      const role = roles.get(place) ?? 'ignore';
      const samples = [...new Set(cells)].slice(0, SAMPLES_SHOWN);
      return {
        name,
        role: role === 'duration' ? (lengthStyle.unit ?? role) : role,
        samples: samples.map((cell) => cell.slice(0, SAMPLE_CHARACTERS).toWellFormed()),
      };
    });
  return {
    labels,
    columns,
    places,
    headedHorse: columnOf('horse')?.heading?.role === 'horse',
    chosenResult: !!columnOf('result')?.chosen,
    lengthStyle,
    dateOrder: statedOrder(columnOf('date')?.label ?? ''),
  };
}
