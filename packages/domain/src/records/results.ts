import { z } from 'zod';
import { disciplineSchema, type Discipline } from '../core/index.ts';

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

export const resultSchema = z
  .strictObject({
    discipline: disciplineSchema,
    value: z.number().min(0),
    penaltySec: z.number().min(0).max(MAX_PENALTY_SEC).optional(),
  })
  .refine(({ discipline, value }) => value <= RESULT_SCALES[discipline].max, {
    path: ['value'],
    message: "Beyond the discipline's scale",
  })
  .refine(({ discipline, value }) => value > 0 || !isTimed(discipline), {
    path: ['value'],
    message: 'A time must be above zero',
  })
  .refine(({ discipline, penaltySec }) => !penaltySec || isTimed(discipline), {
    path: ['penaltySec'],
    message: 'Only a timed run has penalty seconds',
  });
export type RideResult = z.infer<typeof resultSchema>;

function rounded(value: number, discipline: Discipline): number {
  return Number(value.toFixed(RESULT_SCALES[discipline].decimals));
}

/** The figure that counts: the score, or the time with its penalties. */
export function resultTotal({ discipline, value, penaltySec = 0 }: RideResult): number {
  return rounded(value + penaltySec, discipline);
}

/** How far `result` beats `other`: negative when it is worse, whichever way the scale runs. */
export function resultGain(result: RideResult, other: RideResult): number {
  const [better, worse] = isTimed(result.discipline) ? [other, result] : [result, other];
  return rounded(resultTotal(better) - resultTotal(worse), result.discipline);
}
