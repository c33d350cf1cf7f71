import { cleanName, type Discipline } from '@railside/domain/core';
import type { LoggedRide, Problem } from '@railside/domain/imports';
import {
  EXERCISES,
  RECORD_LIMITS,
  RESULT_SCALES,
  resultSchema,
  rideFieldsSchema,
  type Exercise,
  type RideType,
} from '@railside/domain/records';
import type { Column, Header } from './columns.ts';
import { readDuration, readNumber } from './durations.ts';
import { asPercent } from './numberCells.ts';
import { problemAt, type Place } from './problems.ts';
import { vocabulary } from './words.ts';

const typeNamed = vocabulary<RideType>({
  schooling: 'school,schooled,training,practice,arena,entrenamiento',
  lesson: 'lessons,clinic,clase,leccion',
  trail: 'trails,trail ride,trail riding,hack,hacking,hack out,paseo,ruta,campo',
  groundwork: 'lunge,lunging,lungeing,longe,longeing,in hand,pie a tierra,cuerda',
  show: 'competition,comp,horse show,concurso,competicion',
});
const disciplineNamed = vocabulary<Discipline>({
  dressage: 'doma clasica',
  hunters: 'hunter',
  reining: '',
  cutting: '',
  barrel_racing: 'barrels,barriles',
  ranch: 'ranch work,ranch riding',
});
const exerciseNamed = vocabulary(
  Object.fromEntries(EXERCISES.map((name) => [name, ''])) as Record<Exercise, string>,
);

export interface LogRow extends Place {
  header: Header;
  cells: string[];
  /** The sheet's name, in a workbook that keeps a sheet for each horse. */
  sheetHorse: string | undefined;
}

export function cellOf({ header, cells }: LogRow, column: Column): string {
  return (header.places[column] ?? [])
    .map((place) => cells[place])
    .filter(Boolean)
    .join('\n');
}

function readExercises(cell: string): Exercise[] | undefined {
  const named = cell.split(/[,;|]/).map(exerciseNamed);
  return named.every((name) => name !== undefined) ? [...new Set(named)] : undefined;
}

function readResult(row: LogRow): LoggedRide['result'] {
  if (!cellOf(row, 'result')) return undefined;
  const figure = (column: Column): number =>
    readNumber(cellOf(row, column).replace(/\s*(%|s|sec)$/, '')) ?? NaN;
  const [discipline, value] = [disciplineNamed(cellOf(row, 'discipline')), figure('result')];
  // A spreadsheet holds 68.5% as 0.685, which shows once the cell has lost its format.
  const isFraction = discipline && RESULT_SCALES[discipline].unit === 'percent' && value <= 1;
  return resultSchema.safeParse({
    discipline,
    value: isFraction ? asPercent(value) : value,
    ...(cellOf(row, 'penalty') && { penaltySec: figure('penalty') }),
  }).data;
}

/**
 * The ride on a row whose date is known. A cell that fits no field is kept in the note, and its
 * column's label is added to `noted`.
 */
export function readRide(row: LogRow, rideDate: string, noted: Set<string>): LoggedRide | Problem {
  const cell = (column: Column): string => cellOf(row, column);

  let minutes: number | null = null;
  for (const column of ['hours', 'minutes', 'duration'] as const) {
    const read = readDuration(cell(column), column);
    if (typeof read === 'string') return problemAt(row, read, cell(column));
    // "1" and "30" under Hours and Minutes add up; "1.5" and "90" say the same thing twice.
    if (read)
      minutes =
        column === 'minutes' && read < 60 && minutes && minutes % 60 === 0 ? minutes + read : read;
  }
  // Under "Time", 16:30 is when the ride began and 45 is how long it took.
  const time =
    minutes || /^[1-9]\d?[:.]\d\d|^0[4-9]:/.test(cell('time'))
      ? null
      : readDuration(cell('time'), 'duration');
  if (typeof time === 'number') minutes = time;
  if (minutes && minutes > RECORD_LIMITS.minutes)
    return problemAt(row, 'bad_duration', cell('hours'));

  const horseName =
    cleanName(cell('horse') || (row.sheetHorse ?? ''))
      .normalize()
      .replace(/\s+/g, ' ') || null;
  if (horseName && horseName.length > RECORD_LIMITS.horseName)
    return problemAt(row, 'long_horse_name', horseName);

  const type = typeNamed(cell('type'));
  const titleColumn = cell('title') || type ? 'title' : 'type';
  const title = cell(titleColumn).length <= RECORD_LIMITS.label ? cell(titleColumn) : '';
  const feel = cell('feel')
    ? rideFieldsSchema.shape.feel.safeParse(readNumber(cell('feel').replace(/\s*(\/|of)\s*5$/, '')))
        .data
    : undefined;
  const exercises = readExercises(cell('exercises'));
  const result = readResult(row);

  const understood = {
    type: type ?? (titleColumn === 'type' && title),
    title,
    time: typeof time === 'number',
    feel,
    exercises,
    discipline: result,
    result,
    penalty: result,
  };
  const kept = (Object.keys(understood) as (keyof typeof understood)[])
    .filter((column) => !understood[column] && cell(column))
    .map((column) => ({
      label: row.header.labels[row.header.places[column]?.[0] ?? 0] ?? '',
      text: cell(column),
    }));
  const note = [cell('note'), ...kept.map(({ label, text }) => `${label}: ${text}`)]
    .filter(Boolean)
    .join('\n');
  if (note.length > RECORD_LIMITS.note) return problemAt(row, 'long_note', note);
  for (const { label } of kept) noted.add(label);

  return {
    sheet: row.sheet,
    row: row.row,
    rideDate,
    horseName,
    type: type ?? null,
    title: title || null,
    minutes,
    feel: feel ?? null,
    note,
    exercises: exercises ?? null,
    result: result ?? null,
  };
}
