// Decides what each dated row becomes: a ride, a care entry, a plan, or nothing.
import { idSchema, type Discipline } from '@railside/domain/core';
import type {
  LoggedCare,
  LoggedPlan,
  LoggedRide,
  Problem,
  RowType,
  SkippedRow,
  SkipReason,
} from '@railside/domain/imports';
import { careFieldsSchema, daysBetween, RECORD_LIMITS } from '@railside/domain/records';
import { readNumber } from './durations.ts';
import { horseNameOf, readRide } from './ride.ts';
import { cellOf, valueOf, type LogRow } from './row.ts';
import {
  isCalledOff,
  isEquestrian,
  isUndone,
  kindNamed,
  readKind,
  type RowKind,
} from './rowKinds.ts';
import { fold, LONGEST_NAME } from './words.ts';

const MOST_TYPES_LISTED = 40;
/** A diary of at least this many days, with none missing, has a row for each day, ridden or not. */
const DIARY_DAYS = 5;

export interface DatedRow extends LogRow {
  date: string;
  dateCarried: boolean;
}

/** `exportedId` is the ride's id in the journal that it was exported from. */
export type FileRide = LoggedRide & { exportedId?: string };

export interface SortedRows {
  rides: FileRide[];
  care: LoggedCare[];
  plans: LoggedPlan[];
  skipped: SkippedRow[];
  problems: Problem[];
  types: RowType[];
  notedColumns: string[];
}

export interface SortingFacts {
  today: string;
  /** The rider's word on whether to import each type. */
  chosenTypes: Map<string, boolean>;
  disciplineOf: (horseName: string | null) => Discipline | undefined;
}

const typeOf = (row: LogRow): string => valueOf(row, 'type').slice(0, LONGEST_NAME).toWellFormed();

const hasLength = (row: LogRow): boolean =>
  (['duration', 'minutes', 'hours', 'seconds', 'end'] as const).some((role) =>
    /[1-9]/.test(cellOf(row, role)),
  );

/** "$1,250.50" or "1.250,50 €". */
function readCost(cell: string): number | undefined {
  const digits = cell.replace(/^[\p{Sc}A-Z\s]{0,5}|[\p{Sc}A-Z\s]{0,5}$/gu, '');
  const cost = readNumber(digits.replace(/[.,\s'](?=\d{3}(\D|$))/g, ''));
  return careFieldsSchema.shape.cost.safeParse(cost).data ?? undefined;
}

function isDiary(rows: DatedRow[]): boolean {
  const days = [...new Set(rows.map(({ date }) => date))].sort();
  const span = daysBetween(days[0] ?? '', days.at(-1) ?? '') + 1;
  const someFilled = rows.some(({ cells }) => cells.filter(Boolean).length > 1);
  return someFilled && days.length >= DIARY_DAYS && span === days.length;
}

/** Whether the row holds only what a diary prints for every day: its date, and perhaps its horse. */
function isBlankDay(row: LogRow): boolean {
  const { date = [], horse = [], ignore = [] } = row.table.places;
  const printed = new Set([...date, ...horse, ...ignore]);
  return row.cells.every((cell, place) => !cell || printed.has(place));
}

/** Reads each of the file's Type words once. */
function kindsOf(rows: DatedRow[]): (row: LogRow) => RowKind | undefined {
  const names = [...new Set(rows.map(typeOf))];
  const kinds = new Map(names.map((name) => [name, readKind(name)]));
  const namesRiding = names.some(isEquestrian);
  const measuresRider = !!rows[0]?.table.labels.some((label) =>
    /^activity (id|gear)|calori[ea]s|kcal|kalorien|\b(avg|max) hr\b/.test(fold(label)),
  );
  const isTracker =
    namesRiding ||
    measuresRider ||
    [...kinds.values()].some((kind) => kind?.kind === 'sport' && !kind.unsure);
  // A watch that has a word for riding means something else by every other word.
  if (namesRiding && (measuresRider || names.some((name) => name.startsWith('HK')))) {
    for (const name of names.filter((each) => each && !isEquestrian(each)))
      kinds.set(name, { kind: 'sport', unsure: false });
  }

  return (row) => {
    const name = typeOf(row);
    if (!name) {
      // With no Type, a title or note that is just "Rest" or "Farrier" says the same.
      const word = hasLength(row)
        ? undefined
        : kindNamed(cellOf(row, 'title') || cellOf(row, 'note'));
      return word?.kind === 'rest' || word?.kind === 'care' ? word : undefined;
    }
    if (row.table.places.cost && /^(other|otro)$/i.test(name) && !hasLength(row))
      return { kind: 'care', type: 'other', plain: true };
    const kind = kinds.get(name);
    const unridden = kind?.kind === 'care' || kind?.kind === 'rest';
    if (unridden && !kindNamed(name) && hasLength(row)) return undefined;
    if (kind?.kind !== 'sport') return kind;
    // A tracker's "Ride" is on a bicycle, but riders pick it where it has nothing for horses.
    if (fold(name) === 'ride' && !namesRiding) return { kind: 'ride', type: null, plain: true };
    const withHorse = (row.table.headedHorse || !!row.sheetHorse) && !!horseNameOf(row);
    return withHorse || (kind.unsure && !isTracker) ? undefined : kind;
  };
}

export function sortRows(rows: DatedRow[], facts: SortingFacts): SortedRows {
  const { today, chosenTypes, disciplineOf } = facts;
  const sorted = { rides: [], care: [], plans: [], skipped: [], problems: [] } as Omit<
    SortedRows,
    'types' | 'notedColumns'
  >;
  const [noted, types] = [new Set<string>(), new Map<string, RowType>()];
  const kindOf = kindsOf(rows);
  const calledOff = new Set([...new Set(rows.map(typeOf))].filter(isCalledOff));
  const diary = isDiary(rows) && !rows.every(isBlankDay);

  function reasonToSkip(row: DatedRow, kind: RowKind | undefined): SkipReason | undefined {
    const wanted = chosenTypes.get(typeOf(row));
    if (wanted === false) return 'chosen';
    if (kind?.kind === 'care' && !horseNameOf(row)) return 'no_horse';
    const status = cellOf(row, 'status');
    // A plan, a farrier's visit and groundwork are all rightly marked "No" under "Ridden?".
    const isRiding =
      row.date <= today &&
      kind?.kind !== 'care' &&
      !(kind?.kind === 'ride' && kind.type === 'groundwork');
    if (status && (isCalledOff(status) || (isRiding && isUndone(status)))) return 'not_ridden';
    if (wanted) return undefined;
    if (calledOff.has(typeOf(row))) return 'not_ridden';
    if (kind?.kind === 'rest') return 'rest';
    if (kind?.kind === 'sport') return 'other_sport';
    return diary && isBlankDay(row) ? 'empty_day' : undefined;
  }

  function add(row: DatedRow, kind: RowKind | undefined, exportedId: string | undefined): void {
    const { date } = row;
    const isCare = kind?.kind === 'care';
    const isPlan = !isCare && !exportedId && date > today;
    const cost = isCare ? readCost(valueOf(row, 'cost')) : undefined;
    const venue = valueOf(row, 'venue');
    const planVenue = isPlan && venue && venue.length <= RECORD_LIMITS.label ? venue : undefined;
    const taken = [
      ...(cost === undefined ? [] : ['cost' as const]),
      ...(planVenue ? ['venue' as const] : []),
    ];
    const read = readRide(row, { rideDate: date, kind, disciplineOf, taken, noted });
    if ('code' in read) return void sorted.problems.push(read);

    const ride = { ...read, ...(row.dateCarried && { dateCarried: true }) };
    const { sheet, horseName, dateCarried, type, title, minutes, note } = ride;
    const shared = { sheet, row: row.row, horseName, dateCarried, title, note };
    if (isCare) {
      const status = date > today ? 'booked' : 'done';
      sorted.care.push({ ...shared, careDate: date, type: kind.type, status, cost });
    } else if (isPlan)
      sorted.plans.push({ ...shared, planDate: date, type, minutes, venue: planVenue });
    else sorted.rides.push(exportedId ? { ...ride, exportedId } : ride);
  }

  for (const row of rows) {
    const found = kindOf(row);
    // Whatever our own export holds is a ride, unless it is the archive's sheet of care.
    const idPlaces = found?.kind === 'care' && typeOf(row) ? undefined : row.table.places.id;
    const exportedId = idPlaces && idSchema.safeParse(cellOf(row, 'id')).data?.toLowerCase();
    const kind = exportedId && found?.kind !== 'ride' ? undefined : found;
    const reason =
      exportedId && !chosenTypes.has(typeOf(row)) ? undefined : reasonToSkip(row, kind);
    const name = typeOf(row);
    if (reason) sorted.skipped.push({ sheet: row.sheet, row: row.row, reason, value: name });
    else add(row, kind, exportedId);

    if (!name) continue;
    const type = types.get(name) ?? { name, rows: 0, imported: false };
    types.set(name, { name, rows: type.rows + 1, imported: type.imported || !reason });
  }
  const listed = [...types.values()].sort((a, b) => b.rows - a.rows).slice(0, MOST_TYPES_LISTED);
  return { ...sorted, types: listed, notedColumns: [...noted] };
}
