// The part of the ride form that holds a result.
import { disciplineSchema, type Discipline } from '@railside/domain/core';
import {
  isTimed,
  resultSchema,
  sameValue,
  USUAL_DIVISION_GAPS_SEC,
  type RideResult,
} from '@railside/domain/records';
import { z } from 'zod';

/** What a number's field holds: null while it is blank, and NaN for a slip. */
export const typedNumber = z.number().or(z.nan()).nullable();

export const resultFormSchema = z.object({
  resultDiscipline: disciplineSchema.nullable(),
  resultValue: typedNumber,
  penaltySec: z.number(),
  noTime: z.boolean(),
  venue: z.string(),
  test: z.string(),
  placing: typedNumber,
  winningSec: typedNumber,
  division: z.number().nullable(),
  divisionGapsSec: z.array(typedNumber),
});
export type ResultValues = z.infer<typeof resultFormSchema>;

export function resultValues(
  result: RideResult | null | undefined,
  ofHorse: Discipline | null,
): ResultValues {
  const gaps = result?.divisionGapsSec ?? USUAL_DIVISION_GAPS_SEC;
  return {
    resultDiscipline: result?.discipline ?? ofHorse,
    resultValue: result?.value ?? null,
    penaltySec: result?.penaltySec ?? 0,
    noTime: result?.noTime ?? false,
    venue: result?.venue ?? '',
    test: result?.test ?? '',
    placing: result?.placing ?? null,
    winningSec: result?.winningSec ?? null,
    division: result?.division ?? null,
    divisionGapsSec: USUAL_DIVISION_GAPS_SEC.map((_, index) => gaps[index] ?? null),
  };
}

function timedParts(values: ResultValues): Partial<RideResult> {
  const { noTime, penaltySec, winningSec, division } = values;
  const gaps = values.divisionGapsSec.filter((gap) => gap !== null);
  return {
    ...(noTime ? { noTime, value: null } : penaltySec > 0 && { penaltySec }),
    ...(winningSec === null ? division && { division } : { winningSec }),
    ...(!sameValue(gaps, USUAL_DIVISION_GAPS_SEC) && { divisionGapsSec: gaps }),
  };
}

/** Unchecked, and without what the discipline hides. A show's test is in its title. */
function partsOf(values: ResultValues, isShow: boolean): Omit<RideResult, 'discipline'> {
  const { resultDiscipline: discipline, placing } = values;
  const [venue, test] = [values.venue.trim(), isShow ? '' : values.test.trim()];
  return {
    value: values.resultValue,
    ...(venue && { venue }),
    ...(test && { test }),
    ...(placing !== null && { placing }),
    ...(discipline && isTimed(discipline) && timedParts(values)),
  };
}

export function holdsResult(values: ResultValues, isShow: boolean): boolean {
  const { value, penaltySec: _penalty, ...rest } = partsOf(values, isShow);
  return value !== null || Object.keys(rest).length > 0;
}

/** A form's field, and the key of what to say beside it. */
export interface Fault {
  field: string;
  message: string;
}

const FAULTS: Record<string, Fault | undefined> = {
  venue: { field: 'venue', message: 'records.rideForm.titleInvalid' },
  test: { field: 'test', message: 'records.rideForm.titleInvalid' },
  placing: { field: 'placing', message: 'results.placingInvalid' },
  winningSec: { field: 'winningSec', message: 'results.winningInvalid' },
  divisionGapsSec: { field: 'divisionGapsSec.0', message: 'results.splitsInvalid' },
};

export function resultOf(values: ResultValues, isShow: boolean): RideResult | Fault | null {
  if (!holdsResult(values, isShow)) return null;
  const discipline = values.resultDiscipline;
  if (!discipline) return { field: 'resultDiscipline', message: 'common.form.required' };
  const { data, error } = resultSchema.safeParse({ discipline, ...partsOf(values, isShow) });
  const fault = FAULTS[String(error?.issues[0]?.path[0])];
  return data ?? fault ?? { field: 'resultValue', message: 'records.rideForm.valueInvalid' };
}
