// A table's columns, and how each of them is to be read.
import type { ColumnRole, DateOrder, FileColumn } from '@railside/domain/imports';
import { RECORD_LIMITS } from '@railside/domain/records';
import { areDottedHours, lengthStyleOf, readNumber, type LengthStyle } from './durations.ts';
import type { Header } from './header.ts';
import { readHeading, statedOrder } from './headings.ts';
import { assignRoles, type Candidate } from './roles.ts';
import type { SheetRow } from './sheet.ts';
import { fold, isEmptyCell, LONGEST_NAME } from './words.ts';

/** A column is judged by this many of its rows, spread over the whole table. */
const ROWS_SAMPLED = 300;
const SAMPLES_SHOWN = 3;
const SAMPLE_CHARACTERS = 40;
const MAX_COLUMNS = 256;

export interface Table {
  labels: string[];
  columns: FileColumn[];
  /** Where each role's column stands. Notes, a test and a length may have several. */
  places: Partial<Record<ColumnRole, number[]>>;
  /** A Type column beside no Horse column, or beside one that the rider picked, may list any sport. */
  headedHorse: boolean;
  /** The rider said which column holds the result, so its numbers are not second-guessed. */
  chosenResult: boolean;
  lengthStyle: LengthStyle;
  /** Its Feel is not out of five, so a 4 there is not Railside's 4. */
  otherFeelScale: boolean;
  /** It has the columns of eventing or show jumping, whose scores Railside has no scale for. */
  overFences: boolean;
  dateOrder: DateOrder | undefined;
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

export function readTable(
  header: Header,
  rows: SheetRow[],
  chosen: Map<string, ColumnRole>,
  isOwnHorse: (name: string) => boolean,
): Table {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const labels = header.labels.length > 0 ? header.labels : Array<string>(width).fill('');
  const candidates = candidatesOf(labels, rows, chosen);
  const roles = assignRoles(candidates, isOwnHorse);
  const places: Table['places'] = {};
  for (const { place } of candidates) (places[roles.get(place) ?? 'ignore'] ??= []).push(place);
  const columnOf = (role: ColumnRole): Candidate | undefined => candidates[places[role]?.[0] ?? -1];
  const lengthStyle = {
    ...lengthStyleOf(columnOf('duration')?.cells ?? []),
    dotted: areDottedHours((columnOf('hours') ?? columnOf('duration'))?.cells ?? []),
  };
  const { label: feelLabel = '', cells: feels = [] } = columnOf('feel') ?? {};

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
    otherFeelScale:
      /\b10\b/.test(feelLabel) ||
      feels.some((cell) => Number(readNumber(cell)) > RECORD_LIMITS.feel),
    overFences: labels.some((label) => /\b(xc|cross country|sj|stadium)\b/.test(fold(label))),
    dateOrder: statedOrder(columnOf('date')?.label ?? ''),
  };
}
