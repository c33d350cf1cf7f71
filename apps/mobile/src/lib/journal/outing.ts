// Several runs that are logged in one form, each with its clip.
import type { RideResult, RiderFields } from '@railside/domain/records';
import { z } from 'zod';
import { resultFormSchema } from './resultForm';

/** What differs from one run to the next. The form's other fields hold for all of them. */
export const runFormSchema = resultFormSchema
  .pick({ resultValue: true, penaltySec: true, noTime: true, placing: true, winningSec: true })
  .extend({ clipId: z.string(), test: z.string() });
export type RunValues = z.infer<typeof runFormSchema>;

export interface Run {
  clipId: string;
  title: string;
  result: RideResult | null;
}

type OwnValues = Omit<RunValues, 'clipId'>;

interface OutingValues extends OwnValues, z.infer<typeof resultFormSchema> {
  type?: RiderFields<'ride'>['type'];
  showClass: string;
  runs: RunValues[];
}

const BLANK: OwnValues = {
  resultValue: null,
  penaltySec: 0,
  noTime: false,
  placing: null,
  winningSec: null,
  test: '',
};

/** The form as it would stand for this run alone. */
export function asOneRun<Values extends OutingValues>(
  values: Values,
  { clipId: _clipId, ...own }: RunValues,
): Values {
  return { ...values, ...own, showClass: own.test, division: null, runs: [] };
}

/** Where a fault that was found in `asOneRun`'s values is shown. */
export function fieldOfRun(field: string, index: number): string {
  const own = field === 'showClass' ? 'test' : field;
  return own in BLANK ? `runs.${index}.${own}` : field;
}

/** Whether a run holds more than its time or score, so that its other fields have to be shown. */
export function hasDetails({ penaltySec, placing, winningSec, test }: RunValues): boolean {
  return penaltySec > 0 || placing !== null || winningSec !== null || test !== '';
}

/**
 * Gives the form a run for each clip, or none for a single one. What was typed follows its clip,
 * also between the one result and the first run. Returns `values` itself if nothing changes.
 */
export function followClips<Values extends OutingValues>(
  values: Values,
  clipIds: readonly string[],
): Values {
  const { runs } = values;
  const runOf = (id?: string): RunValues | undefined => runs.find(({ clipId }) => clipId === id);
  if (clipIds.length < 2) {
    const last = runOf(clipIds[0]) ?? runs[0];
    return last ? asOneRun(values, last) : values;
  }
  if (runs.map(({ clipId }) => clipId).join() === clipIds.join()) return values;
  const { resultValue, penaltySec, noTime, placing, winningSec } = values;
  const test = values.type === 'show' ? values.showClass : values.test;
  const typed = { resultValue, penaltySec, noTime, placing, winningSec, test };
  return {
    ...values,
    runs: clipIds.map(
      (clipId, index) =>
        runOf(clipId) ?? { ...(index === 0 && runs.length === 0 ? typed : BLANK), clipId },
    ),
  };
}

/**
 * A run after the first. Minutes, feel, the note and homework stay with the first, so that they
 * count once. Its `createdAt` keeps the day's runs in the order filmed. It has the venue of the
 * first, which may have come from a plan and not from the form.
 */
export function laterRun(
  { rideDate, horseId, type, createdAt, result: first }: RiderFields<'ride'>,
  run: Run | undefined,
  index: number,
): RiderFields<'ride'> {
  const result = first?.venue
    ? { discipline: first.discipline, value: null, ...run?.result, venue: first.venue }
    : run?.result;
  return {
    ...{ rideDate, horseId, type, title: run?.title, result },
    ...(createdAt && { createdAt: new Date(Date.parse(createdAt) + index).toISOString() }),
  };
}
