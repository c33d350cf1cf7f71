import {
  birthYearFrom,
  CARE_STATUSES,
  careFieldsSchema,
  checklistFieldsSchema,
  cmToHands,
  handsToCm,
  HEIGHT_UNITS,
  horseFieldsSchema,
  RECORD_LIMITS,
  REPEAT_UNITS,
  repeatSchema,
  rideFieldsSchema,
  type HeightUnit,
  courseSchema,
  planFieldsSchema,
  shiftDate,
} from '@railside/domain/records';
import dayjs from 'dayjs';
import { z } from 'zod';
import { asOneRun, fieldOfRun, runFormSchema, type Run } from './outing';
import { resultFormSchema, resultOf, typedNumber, type Fault } from './resultForm';

// Each form's schema takes what its controls hold, and gives the record's fields. A custom message
// is the key of a string. A field that another choice hides is neither checked nor saved.

const NOT_TYPED = { createdAt: true, keptText: true } as const;

function refuse(context: z.RefinementCtx, field: string, message: string): never {
  context.addIssue({ code: 'custom', path: field.split('.'), message });
  return z.NEVER;
}

export function heightText(cm: number | null | undefined, unit: HeightUnit): string {
  if (!cm) return '';
  return unit === 'cm' ? String(Math.round(cm)) : cmToHands(cm);
}

/** Null for a height that no horse has. */
export function heightFrom(text: string, unit: HeightUnit): number | null {
  const cm = unit === 'cm' ? Number(text.replace(',', '.')) : handsToCm(text.trim());
  return horseFieldsSchema.shape.heightCm.safeParse(cm).data ?? null;
}

export const horseFormSchema = horseFieldsSchema
  .omit({ ...NOT_TYPED, birthYear: true, heightCm: true })
  .extend({ age: z.string().trim(), height: z.string().trim(), heightUnit: z.enum(HEIGHT_UNITS) })
  .transform(({ age, height, ...fields }, context) => {
    const birthYear = birthYearFrom(age, new Date().getFullYear());
    const heightCm = heightFrom(height, fields.heightUnit);
    if (age && !birthYear) refuse(context, 'age', 'records.horseForm.ageInvalid');
    if (height && !heightCm) refuse(context, 'height', 'records.horseForm.heightInvalid');
    return { ...fields, birthYear, heightCm, heightUnit: heightCm ? fields.heightUnit : null };
  });

export const checklistFormSchema = checklistFieldsSchema.pick({
  text: true,
  shared: true,
  horseId: true,
});

const rideValuesSchema = rideFieldsSchema
  .omit({ ...NOT_TYPED, result: true, timing: true })
  .extend({
    ...resultFormSchema.shape,
    title: z.string(),
    /** Stands in for the title while the ride is a show. */
    showClass: z.string(),
    nextTime: z.string().trim().max(RECORD_LIMITS.itemText),
    /** Empty unless several clips were picked. Each then has its own result, in place of the one. */
    runs: z.array(runFormSchema),
  });

function outcomeOf(values: z.output<typeof rideValuesSchema>): Omit<Run, 'clipId'> | Fault {
  const field = values.type === 'show' ? 'showClass' : 'title';
  const title = values[field];
  if (!rideFieldsSchema.shape.title.safeParse(title).success)
    return { field, message: 'records.rideForm.titleInvalid' };
  const result = resultOf(values, values.type === 'show');
  return result && 'field' in result ? result : { title, result };
}

export const rideFormSchema = rideValuesSchema.transform((values, context) => {
  const runs: Run[] = [];
  for (const [index, run] of values.runs.entries()) {
    const own = outcomeOf(asOneRun(values, run));
    if ('field' in own) return refuse(context, fieldOfRun(own.field, index), own.message);
    runs.push({ ...own, clipId: run.clipId });
  }
  const first = runs[0] ?? outcomeOf(values);
  if ('field' in first) return refuse(context, first.field, first.message);
  const { rideDate, horseId, type, minutes, feel, note, exercises, workedOn, nextTime } = values;
  const fields = { rideDate, horseId, type, minutes, feel, note, exercises, workedOn };
  return { ...fields, title: first.title, result: first.result, nextTime, runs };
});

export const planFormSchema = planFieldsSchema
  .omit(NOT_TYPED)
  /** Further days on which a new plan is made too. */
  .extend({ alsoOn: z.array(z.string()) })
  .transform(({ venue, alsoOn, ...fields }) => ({
    ...fields,
    venue: fields.type === 'show' ? venue : null,
    alsoOn: alsoOn.filter((date) => date !== fields.planDate && inWeekFrom(fields.planDate, date)),
  }));

function inWeekFrom(first: string, date: string): boolean {
  return date >= first && date < shiftDate(first, 1, 'week');
}

/** A visit on a day still to come can only be an appointment. */
export const isStillToCome = (careDate: string): boolean => dayjs().isBefore(careDate, 'day');

export const careFormSchema = careFieldsSchema
  .omit({ ...NOT_TYPED, repeat: true, course: true })
  .extend({
    status: z.enum(CARE_STATUSES),
    repeats: z.boolean(),
    count: typedNumber,
    unit: z.enum(REPEAT_UNITS),
    dose: z.string(),
    days: typedNumber,
    times: z.array(z.string()),
    /** The ids of the attachments that a new entry will take. */
    attached: z.array(z.string()).optional(),
  })
  .transform(({ repeats, count, unit, dose, days, times, ...typed }, context) => {
    const course =
      typed.type === 'medication'
        ? courseSchema.safeParse({ dose, days, times: [...times].sort() })
        : null;
    const slip = String(course?.error?.issues[0]?.path[0]);
    if (course?.error) return refuse(context, slip, `records.care.course.${slip}Invalid`);
    const status = isStillToCome(typed.careDate) ? 'booked' : typed.status;
    const fields = { ...typed, status, course: course?.data ?? null };
    if (!repeats) return { ...fields, repeat: null };
    const { data: repeat } = repeatSchema.safeParse({ count, unit });
    return repeat
      ? { ...fields, repeat, endsSchedule: false }
      : refuse(context, 'count', 'records.care.countInvalid');
  });

export type CareFormValues = z.input<typeof careFormSchema>;
export type CareFormResult = z.output<typeof careFormSchema>;
export type PlanFormValues = z.input<typeof planFormSchema>;
export type HorseFormValues = z.input<typeof horseFormSchema>;
export type RideFormValues = z.input<typeof rideFormSchema>;
export type RideFormResult = z.output<typeof rideFormSchema>;
