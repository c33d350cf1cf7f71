import { disciplineSchema } from '@railside/domain/core';
import {
  birthYearFrom,
  CARE_STATUSES,
  careFieldsSchema,
  checklistFieldsSchema,
  cmToHands,
  handsToCm,
  HEIGHT_UNITS,
  horseFieldsSchema,
  isTimed,
  RECORD_LIMITS,
  REPEAT_UNITS,
  repeatSchema,
  resultSchema,
  rideFieldsSchema,
  type HeightUnit,
} from '@railside/domain/records';
import dayjs from 'dayjs';
import { z } from 'zod';

// Each form's schema takes what its controls hold, and gives the record's fields. A custom message
// is the key of a string. A field that another choice hides is neither checked nor saved.

const NOT_TYPED = { createdAt: true, keptText: true } as const;

function refuse(context: z.RefinementCtx, field: string, message: string): never {
  context.addIssue({ code: 'custom', path: [field], message });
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

export const rideFormSchema = rideFieldsSchema
  .omit({ ...NOT_TYPED, result: true })
  .extend({
    title: z.string(),
    /** Stands in for the title while the ride is a show. */
    showClass: z.string(),
    resultDiscipline: disciplineSchema.nullable(),
    resultValue: z.number().nullable(),
    penaltySec: z.number(),
    nextTime: z.string().trim().max(RECORD_LIMITS.itemText),
  })
  .transform((values, context) => {
    const {
      showClass,
      resultDiscipline: discipline,
      resultValue: value,
      penaltySec,
      ...rest
    } = values;
    const titleField = rest.type === 'show' ? 'showClass' : 'title';
    const title = values[titleField];
    if (!rideFieldsSchema.shape.title.safeParse(title).success)
      return refuse(context, titleField, 'records.rideForm.titleInvalid');
    if (value === null) return { ...rest, title, result: null };
    if (!discipline) return refuse(context, 'resultDiscipline', 'common.form.required');
    const penalty = isTimed(discipline) && penaltySec > 0 && { penaltySec };
    const { data: result } = resultSchema.safeParse({ discipline, value, ...penalty });
    return result
      ? { ...rest, title, result }
      : refuse(context, 'resultValue', 'records.rideForm.valueInvalid');
  });

/** A visit on a day still to come can only be an appointment. */
export const isStillToCome = (careDate: string): boolean => dayjs().isBefore(careDate, 'day');

export const careFormSchema = careFieldsSchema
  .omit({ ...NOT_TYPED, repeat: true })
  .extend({
    status: z.enum(CARE_STATUSES),
    repeats: z.boolean(),
    count: z.number().or(z.nan()).nullable(),
    unit: z.enum(REPEAT_UNITS),
  })
  .transform(({ repeats, count, unit, ...typed }, context) => {
    const fields = { ...typed, status: isStillToCome(typed.careDate) ? 'booked' : typed.status };
    if (!repeats) return { ...fields, repeat: null };
    const { data: repeat } = repeatSchema.safeParse({ count, unit });
    return repeat
      ? { ...fields, repeat, endsSchedule: false }
      : refuse(context, 'count', 'records.care.countInvalid');
  });

export type CareFormValues = z.input<typeof careFormSchema>;
export type CareFormResult = z.output<typeof careFormSchema>;
export type HorseFormValues = z.input<typeof horseFormSchema>;
export type RideFormValues = z.input<typeof rideFormSchema>;
export type RideFormResult = z.output<typeof rideFormSchema>;
