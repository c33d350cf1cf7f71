// Reads the values on one row, as those of a ride. Care and plans take theirs from these.
import { cleanName, type Discipline } from '@railside/domain/core';
import type { ColumnRole, LoggedRide, Problem } from '@railside/domain/imports';
import {
  EXERCISES,
  RECORD_LIMITS,
  rideFieldsSchema,
  type Exercise,
} from '@railside/domain/records';
import { minutesBetween, readTimeOfDay } from './clockTimes.ts';
import { readDuration, readNumber, wholeMinutes } from './durations.ts';
import { problemAt } from './problems.ts';
import { readResult, RESULT_ROLES } from './result.ts';
import { readTiming } from './resultCells.ts';
import { cellOf, cellsOf, labelOf, valueOf, type LogRow } from './row.ts';
import type { RowKind } from './rowKinds.ts';
import { vocabulary } from './words.ts';

const exerciseNamed = vocabulary(
  Object.fromEntries(EXERCISES.map((name) => [name, ''])) as Record<Exercise, string>,
);

/** A cell in one of these columns goes into the note unless a field takes it. */
const KEPT_ROLES: ColumnRole[] = [
  'type',
  'title',
  'start',
  'end',
  'feel',
  'exercises',
  ...RESULT_ROLES,
  'stopwatch',
  'cost',
];

function readExercises(cell: string): Exercise[] | undefined {
  const named = cell.split(/[,;|]/).map(exerciseNamed);
  return named.every((name) => name !== undefined) ? [...new Set(named)] : undefined;
}

function readFeel(cell: string): number | undefined {
  const feel = readNumber(cell.replace(/\s*(\/|of)\s*5$/, ''));
  return rideFieldsSchema.shape.feel.safeParse(feel).data ?? undefined;
}

export function horseNameOf(row: LogRow): string | null {
  // In our own export, even "None" is a name.
  const written = (row.table.places.id ? cellOf : valueOf)(row, 'horse') || (row.sheetHorse ?? '');
  return cleanName(written).normalize().replace(/\s+/g, ' ') || null;
}

function readLength(row: LogRow): number | null | Problem {
  let minutes: number | null = null;
  for (const role of ['seconds', 'hours', 'minutes', 'duration'] as const) {
    const { lengthStyle } = row.table;
    const style =
      role === 'duration' ? lengthStyle : { unit: role, stated: true, dotted: lengthStyle.dotted };
    let read = 0;
    for (const cell of cellsOf(row, role)) {
      const part = readDuration(cell, style);
      if (typeof part === 'string') return problemAt(row, part, cell);
      read += part ?? 0;
    }
    // "1" and "30" under Hours and Minutes add up; "1.5" and "90" say the same thing twice.
    const adds: boolean = role === 'minutes' && read < 60 && (minutes ?? 0) % 60 === 0;
    if (read) minutes = read + (adds ? (minutes ?? 0) : 0);
  }
  const tooLong = (minutes ?? 0) > RECORD_LIMITS.minutes;
  return tooLong ? problemAt(row, 'bad_duration', cellOf(row, 'hours')) : minutes;
}

/** From the start and the end. A date that has its time stands in for the start. */
function lengthByClock(row: LogRow): number | null | Problem {
  const [start, end] = [valueOf(row, 'start') || cellOf(row, 'date'), valueOf(row, 'end')];
  if (!readTimeOfDay(start) || !readTimeOfDay(end)) return null;
  const minutes = wholeMinutes(minutesBetween(start, end));
  return minutes === 'bad_duration' ? problemAt(row, minutes, `${start}–${end}`) : minutes;
}

export interface RowFacts {
  rideDate: string;
  kind: RowKind | undefined;
  disciplineOf: (horseName: string | null) => Discipline | undefined;
  /** Columns that the caller has read, and that the note need not keep. */
  taken: ColumnRole[];
  /** Gains the label of each column whose cell went into the note. */
  noted: Set<string>;
}

export function readRide(row: LogRow, facts: RowFacts): LoggedRide | Problem {
  const { rideDate, kind, noted } = facts;
  const used = [...facts.taken];
  /** Reads a column, and remembers if that worked. */
  function take<T>(role: ColumnRole, read: (cell: string) => T | undefined): T | null {
    const cell = used.includes(role) ? '' : valueOf(row, role);
    const value = cell ? read(cell) : undefined;
    if (value !== undefined) used.push(role);
    return value ?? null;
  }
  const asLabel = (cell: string): string | undefined =>
    cell.length <= RECORD_LIMITS.label ? cell : undefined;

  const written = readLength(row);
  const minutes = written ?? lengthByClock(row);
  if (typeof minutes === 'object' && minutes) return minutes;
  if (minutes && !written) used.push('start', 'end');

  const horseName = horseNameOf(row);
  if (horseName && horseName.length > RECORD_LIMITS.horseName)
    return problemAt(row, 'long_horse_name', horseName);

  if (kind && 'plain' in kind && kind.plain) used.push('type');
  const outcome = ['run_time', 'result'] as const;
  const competed =
    !!valueOf(row, 'placing') || (!!valueOf(row, 'test') && outcome.some((r) => valueOf(row, r)));
  // Our own export has ids, and says exactly which rides are shows.
  const inferred = competed && !valueOf(row, 'id') ? 'show' : null;
  const type = (kind?.kind === 'ride' ? kind.type : null) ?? inferred;
  const isShow = type === 'show';
  // A show's title is its class.
  const title =
    (isShow && !valueOf(row, 'id') ? take('test', asLabel) : null) ??
    (cellOf(row, 'title') ? asLabel(cellOf(row, 'title')) : take('type', asLabel)) ??
    null;
  if (title === cellOf(row, 'title')) used.push('title');

  const feel = row.table.otherFeelScale ? null : take('feel', readFeel);
  const exercises = take('exercises', readExercises);
  const timing = take('stopwatch', readTiming);
  const horse = facts.disciplineOf(horseName);
  const { result, used: inResult } = readResult(row, { horse, isShow, without: used });
  used.push(...inResult);

  const kept = KEPT_ROLES.filter((role) => !used.includes(role) && valueOf(row, role));
  const lines = kept.map((role) => `${labelOf(row, role)}: ${cellOf(row, role)}`);
  const note = [cellOf(row, 'note'), ...lines].filter(Boolean).join('\n');
  if (note.length > RECORD_LIMITS.note) return problemAt(row, 'long_note', note);
  for (const role of kept) noted.add(labelOf(row, role));

  const values = { type, title, minutes, feel, note, exercises, result };
  return {
    sheet: row.sheet,
    row: row.row,
    rideDate,
    horseName,
    ...values,
    ...(timing && { timing }),
  };
}
