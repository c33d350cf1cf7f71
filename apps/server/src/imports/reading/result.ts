// Puts a row's result together, in the terms of its discipline.
import type { Discipline } from '@railside/domain/core';
import type { ColumnRole } from '@railside/domain/imports';
import {
  BARREL_PENALTY_SEC,
  isTimed,
  RESULT_SCALES,
  resultSchema,
  type RideResult,
} from '@railside/domain/records';
import { countsBarrels, includesPenalty } from './headings.ts';
import { asPercent } from './numberCells.ts';
import {
  isNoTime,
  OWN_MARK,
  readDivision,
  readFigure,
  readNumbers,
  readPlacing,
  readRunTime,
} from './resultCells.ts';
import { labelOf, valueOf, type LogRow } from './row.ts';
import { keywords, LONGEST_NAME, readAnswer } from './words.ts';

const disciplineIn = keywords<Discipline>({
  dressage: 'dressage,doma clasica,dressur',
  hunters: 'hunters?',
  reining: 'reining',
  cutting: 'cutting',
  barrel_racing: 'barrels?,barriles,barrelracing',
  ranch: 'ranch',
});

/** Timed or scored, but on no scale that Railside has. A run of poles is no barrel time. */
const otherEvent = keywords({
  other:
    'poles?,pole ?bending,keyhole,goats?,flags,(flag|stakes?) race,figure (8|eight),roping,breakaway,jumpers?,show ?jumping,jump ?off,eventing,horse trials?,combined test',
});

export const RESULT_ROLES = [
  'discipline',
  'result',
  'run_time',
  'penalty',
  'venue',
  'test',
  'placing',
  'winning_time',
  'division',
  'division_gaps',
] as const satisfies ColumnRole[];
type ResultRole = (typeof RESULT_ROLES)[number];

type Part = Partial<RideResult>;

function disciplineOf(row: LogRow, ofHorse: Discipline | undefined): Discipline | undefined {
  const named = (role: ColumnRole): Discipline | undefined =>
    disciplineIn(valueOf(row, role).slice(0, LONGEST_NAME));
  // A discipline that Railside lacks, such as show jumping, must not be scored as the horse's own.
  if (valueOf(row, 'discipline')) return named('discipline');
  const score = valueOf(row, 'result');
  const event = (valueOf(row, 'test') || valueOf(row, 'type')).slice(0, LONGEST_NAME);
  if (!disciplineIn(event) && (otherEvent(event) || row.table.overFences)) return undefined;
  const byWords = named('test') ?? named('type') ?? named('title');
  const isRun = !!valueOf(row, 'run_time') || isNoTime(score);
  // A hunter's time is that of a round over fences.
  if (isRun && (byWords === 'barrel_racing' || (ofHorse ?? byWords) !== 'hunters'))
    return 'barrel_racing';
  return byWords ?? (score.endsWith('%') ? 'dressage' : ofHorse);
}

function readScore(row: LogRow, cell: string, discipline: Discipline): Part | undefined {
  const sure = !!valueOf(row, 'discipline') || !!valueOf(row, 'run_time') || row.table.chosenResult;
  const { unit } = RESULT_SCALES[discipline];
  if (unit === 'seconds') {
    if (isNoTime(cell)) return { noTime: true };
    const run = readRunTime(cell);
    return sure || !Number.isInteger(run?.value) ? run : undefined;
  }
  const value = readFigure(cell);
  if (value === undefined) return undefined;
  // A spreadsheet holds 68.5% as 0.685, which shows once the cell has lost its format.
  if (unit === 'percent' && (value < 1 || (sure && value === 1)))
    return { value: asPercent(value) };
  return sure || value > OWN_MARK ? { value } : undefined;
}

function readPenalty(row: LogRow, cell: string): Part {
  const answer = readAnswer(cell);
  const figure = readFigure(cell) ?? (answer === undefined ? NaN : Number(answer));
  if (figure === 0) return {};
  const inBarrels = answer ?? countsBarrels(labelOf(row, 'penalty'));
  const penaltySec = inBarrels ? figure * BARREL_PENALTY_SEC : figure;
  const total = includesPenalty(labelOf(row, 'run_time')) && readFigure(valueOf(row, 'run_time'));
  const timed = total && !isNoTime(valueOf(row, 'run_time'));
  return { penaltySec, ...(timed && { value: Number((total - penaltySec).toFixed(3)) }) };
}

function readPart(row: LogRow, role: ResultRole, discipline: Discipline): Part | undefined {
  const cell = valueOf(row, role);
  switch (role) {
    case 'discipline':
      return {};
    case 'result':
    case 'run_time': {
      const counts = isTimed(discipline) && valueOf(row, 'run_time') ? 'run_time' : 'result';
      return role === counts ? readScore(row, cell, discipline) : undefined;
    }
    case 'penalty':
      return readPenalty(row, cell);
    case 'placing':
      return readPlacing(cell);
    case 'winning_time':
      return { winningSec: readRunTime(cell)?.value ?? NaN };
    case 'division':
      return { division: readDivision(cell) ?? NaN };
    case 'division_gaps':
      return { divisionGapsSec: readNumbers(cell) };
    default:
      return { [role]: cell };
  }
}

export interface ReadResult {
  result: RideResult | null;
  /** The columns that it took in. The others' cells are kept in the note. */
  used: ResultRole[];
}

/**
 * `without` names the columns that the ride has used already. A venue alone makes a result only for
 * a show, or where the row names its discipline.
 */
export function readResult(
  row: LogRow,
  { horse, isShow, without }: { horse?: Discipline; isShow: boolean; without: ColumnRole[] },
): ReadResult {
  const filled = RESULT_ROLES.filter((role) => !without.includes(role) && valueOf(row, role));
  const discipline = filled.length > 0 && disciplineOf(row, horse);
  if (!discipline) return { result: null, used: [] };

  let result: RideResult = { discipline, value: null };
  const used: ResultRole[] = [];
  for (const role of filled) {
    const part = readPart(row, role, discipline);
    const next = part && resultSchema.safeParse({ ...result, ...part }).data;
    if (!next) continue;
    result = next;
    used.push(role);
  }
  const isOutcome = result.value !== null || !!result.noTime || !!result.placing;
  const says = Object.keys(result).length > 2 && (isShow || used.includes('discipline'));
  return isOutcome || says ? { result, used } : { result: null, used: [] };
}
