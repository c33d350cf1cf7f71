import { z } from 'zod';
import { disciplineSchema, type Discipline } from '../core/index.ts';
import { LABEL_LENGTH, storable } from './text.ts';

export interface ResultScale {
  unit: 'percent' | 'score' | 'seconds';
  max: number;
  decimals: number;
}

/** High enough for the total of a five-judge panel. */
const JUDGED: ResultScale = { unit: 'score', max: 500, decimals: 2 };

export const RESULT_SCALES: Record<Discipline, ResultScale> = {
  dressage: { unit: 'percent', max: 100, decimals: 3 },
  hunters: JUDGED,
  reining: JUDGED,
  cutting: JUDGED,
  ranch: JUDGED,
  barrel_racing: { unit: 'seconds', max: 300, decimals: 3 },
};

/** What one knocked barrel adds to a run. */
export const BARREL_PENALTY_SEC = 5;
export const MAX_PENALTY_SEC = 60;

export function isTimed(discipline: Discipline): boolean {
  return RESULT_SCALES[discipline].unit === 'seconds';
}

/** How far behind the winner 2D, 3D, 4D and 5D begin, unless the race says otherwise. */
export const USUAL_DIVISION_GAPS_SEC = [0.5, 1, 1.5, 2];
export const MAX_DIVISION = USUAL_DIVISION_GAPS_SEC.length + 1;
export const MAX_PLACING = 9999;

const runSeconds = z.number().positive().max(RESULT_SCALES.barrel_racing.max);

export const divisionGapsSchema = z
  .array(runSeconds)
  .min(1)
  .max(MAX_DIVISION - 1)
  .refine(
    (gaps) => gaps.every((gap, index) => gap > (gaps[index - 1] ?? 0)),
    'Each division begins later than the one before',
  );

/** What only a timed run has. */
const timedFields = {
  penaltySec: z.number().min(0).max(MAX_PENALTY_SEC).optional(),
  /** The run was not given a time, as after a broken pattern. */
  noTime: z.literal(true).optional(),
  winningSec: runSeconds.optional(),
  divisionGapsSec: divisionGapsSchema.optional(),
  /** For a rider who knows their division but not the winning time. Read it with `divisionOf`. */
  division: z.int().min(1).max(MAX_DIVISION).optional(),
};
const TIMED_FIELDS = Object.keys(timedFields) as (keyof typeof timedFields)[];

const name = storable.trim().min(1).max(LABEL_LENGTH);

const resultFields = z.strictObject({
  discipline: disciplineSchema,
  /** Null for a no-time, a class that is placed but not scored, or a result that is not yet known. */
  value: z.number().min(0).nullable(),
  venue: name.optional(),
  /** The test or class. Read it with `testOf`, as a show keeps it in its title. */
  test: name.optional(),
  placing: z.int().min(1).max(MAX_PLACING).optional(),
  ...timedFields,
});
export type RideResult = z.infer<typeof resultFields>;
export type ScoredResult = RideResult & { value: number };

export function isScored(result: RideResult | null | undefined): result is ScoredResult {
  return typeof result?.value === 'number';
}

function rounded(value: number, discipline: Discipline): number {
  return Number(value.toFixed(RESULT_SCALES[discipline].decimals));
}

/** The figure that counts: the score, or the time with its penalties. */
export function resultTotal({ discipline, value, penaltySec = 0 }: ScoredResult): number {
  return rounded(value + penaltySec, discipline);
}

/** How far `result` beats `other`: negative when it is worse, whichever way the scale runs. */
export function resultGain(result: ScoredResult, other: ScoredResult): number {
  const [better, worse] = isTimed(result.discipline) ? [other, result] : [result, other];
  return rounded(resultTotal(better) - resultTotal(worse), result.discipline);
}

/** Seconds behind the winner. Unlike a time, it can be compared from one arena to another. */
export function gapToWinner(result: RideResult | null | undefined): number | null {
  if (!isScored(result) || result.winningSec === undefined) return null;
  return rounded(resultTotal(result) - result.winningSec, result.discipline);
}

/** 1 for 1D, and so on. A run that is exactly on a split falls in the slower division. */
export function divisionOf(result: RideResult): number | null {
  const gap = gapToWinner(result);
  if (gap === null) return result.division ?? null;
  const splits = result.divisionGapsSec ?? USUAL_DIVISION_GAPS_SEC;
  return 1 + splits.filter((split) => gap >= split).length;
}

export const resultSchema = resultFields.superRefine((result, context) => {
  const { discipline, value } = result;
  const refuse = (field: keyof RideResult, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });

  if ((value ?? 0) > RESULT_SCALES[discipline].max)
    refuse('value', "Beyond the discipline's scale");
  if (!isTimed(discipline)) {
    const stray = TIMED_FIELDS.find((field) => result[field]);
    if (stray) refuse(stray, 'Only a timed run has this');
  } else if (value === 0) refuse('value', 'A time must be above zero');
  else if (result.noTime && value !== null) refuse('value', 'A no-time has no time');
  else if ((gapToWinner(result) ?? 0) < 0) refuse('winningSec', "Slower than the run's own time");
});

const SCORE_FIELDS = ['discipline', 'value', 'penaltySec'];

/** Whether a result says more than its score, which is all that release 0.1.0 knows of one. */
export function hasDetails(result: RideResult | null | undefined): result is RideResult {
  return Object.keys(result ?? {}).some((field) => !SCORE_FIELDS.includes(field));
}

/** `result` with another score, or with none. Undefined if its details don't fit that score. */
export function withScore(result: RideResult, score: RideResult | null): RideResult | undefined {
  if (!score && result.value === null) return result;
  const { penaltySec: _penalty, noTime: _noTime, ...details } = result;
  return resultSchema.safeParse({ ...details, value: null, ...score }).data;
}
