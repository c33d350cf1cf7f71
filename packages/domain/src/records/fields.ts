import { z } from 'zod';
import {
  calendarDateSchema,
  cleanName,
  disciplineSchema,
  idSchema,
  instantSchema,
} from '../core/index.ts';
import { CRITIQUE_STATUSES } from '../critiques/status.ts';
import { clipOriginSchema } from '../media/clips.ts';
import { DOCUMENT_FORMATS } from '../media/documents.ts';
import { EXERCISES } from './exercises.ts';
import { resultSchema } from './results.ts';
import { timingSchema } from './stopwatch.ts';
import { LABEL_LENGTH, storable } from './text.ts';

export const RECORD_KINDS = [
  'horse',
  'ride',
  'care',
  'checklist',
  'bookmark',
  'plan',
  'attachment',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const HORSE_SEXES = ['mare', 'gelding', 'stallion'] as const;
export const HEIGHT_UNITS = ['hands', 'cm'] as const;
export const RIDE_TYPES = ['schooling', 'lesson', 'trail', 'groundwork', 'show'] as const;
export const CARE_TYPES = [
  'farrier',
  'vet',
  'vaccination',
  'worming',
  'dental',
  'medication',
  'injury',
  'bodywork',
  'saddle_fit',
  'other',
] as const;
export const CARE_STATUSES = ['booked', 'done'] as const;
export const REPEAT_UNITS = ['week', 'month'] as const;
export const UPLOAD_STATES = ['queued', 'uploading', 'uploaded', 'failed'] as const;
export type HeightUnit = (typeof HEIGHT_UNITS)[number];
export type RideType = (typeof RIDE_TYPES)[number];
export type CareType = (typeof CARE_TYPES)[number];
export type CareStatus = (typeof CARE_STATUSES)[number];

export const RECORD_LIMITS = {
  horseName: 40,
  label: LABEL_LENGTH,
  note: 10_000,
  cautions: 1000,
  itemText: 500,
  minutes: 24 * 60,
  feel: 5,
  minHeightCm: 40,
  maxHeightCm: 230,
  firstYear: 1900,
  lastYear: 2200,
  repeatCount: 104,
  workedOn: 100,
  keptTexts: 20,
  cost: 100_000_000,
  courseDays: 366,
  dosesADay: 4,
} as const;

const text = (max: number): z.ZodString => storable.max(max);
const requiredText = (max: number): z.ZodString => storable.trim().min(1).max(max);

export const journalDateSchema = calendarDateSchema.refine((date) => {
  const year = Number(date.slice(0, 4));
  return year >= RECORD_LIMITS.firstYear && year <= RECORD_LIMITS.lastYear;
}, `Expected a year from ${RECORD_LIMITS.firstYear} to ${RECORD_LIMITS.lastYear}`);

/** A value that lost to a later edit whose sender never saw it. */
export const keptTextSchema = z.object({
  field: z.string(),
  /** A string is held in `text`, and any other value in `value`. */
  text: z.string().optional(),
  value: z.unknown().optional(),
  /** The record's version when the value was set aside. */
  version: z.int(),
  /** The edit that wrote the value, and when, in milliseconds. */
  editId: z.string().optional(),
  madeAt: z.int().optional(),
});
export type KeptText = z.infer<typeof keptTextSchema>;

const everyRecord = {
  createdAt: instantSchema.optional(),
  /** A phone sends the entries that it wants to stay. Only the server adds any. */
  keptText: z.array(keptTextSchema).max(RECORD_LIMITS.keptTexts).optional(),
};

export const horseFieldsSchema = z.strictObject({
  ...everyRecord,
  name: storable.overwrite(cleanName).min(1).max(RECORD_LIMITS.horseName),
  breed: text(RECORD_LIMITS.label).nullish(),
  birthYear: z.int().min(RECORD_LIMITS.firstYear).max(RECORD_LIMITS.lastYear).nullish(),
  discipline: disciplineSchema.nullish(),
  notes: text(RECORD_LIMITS.note).nullish(),
  photoKey: text(200).nullish(),
  sex: z.enum(HORSE_SEXES).nullish(),
  heightCm: z.number().min(RECORD_LIMITS.minHeightCm).max(RECORD_LIMITS.maxHeightCm).nullish(),
  heightUnit: z.enum(HEIGHT_UNITS).nullish(),
  level: text(RECORD_LIMITS.label).nullish(),
  cautions: text(RECORD_LIMITS.cautions).nullish(),
  retired: z.boolean().optional(),
});

export const rideFieldsSchema = z.strictObject({
  ...everyRecord,
  rideDate: journalDateSchema,
  horseId: idSchema.nullish(),
  type: z.enum(RIDE_TYPES).nullish(),
  title: text(RECORD_LIMITS.label).nullish(),
  minutes: z.int().min(1).max(RECORD_LIMITS.minutes).nullish(),
  feel: z.int().min(1).max(RECORD_LIMITS.feel).nullish(),
  note: text(RECORD_LIMITS.note).nullish(),
  exercises: z.array(z.enum(EXERCISES)).max(EXERCISES.length).nullish(),
  result: resultSchema.nullish(),
  /** What the stopwatch marked in the ride's video. */
  timing: timingSchema.nullish(),
  /** The checklist items practised on this ride. */
  workedOn: z.array(idSchema).max(RECORD_LIMITS.workedOn).nullish(),
});

/** A ride or show that is still to come. It is a kind of its own, so that no total can count it. */
export const planFieldsSchema = rideFieldsSchema
  .pick({ horseId: true, type: true, title: true, minutes: true, note: true })
  .extend({
    ...everyRecord,
    planDate: journalDateSchema,
    venue: text(RECORD_LIMITS.label).nullish(),
  });

/** A course of medication, which begins on its entry's day. */
export const courseSchema = z.strictObject({
  dose: text(RECORD_LIMITS.label),
  days: z.int().min(1).max(RECORD_LIMITS.courseDays),
  /** When to remind of a dose, as `HH:MM` on the phone's own clock. */
  times: z.array(z.iso.time({ precision: -1 })).max(RECORD_LIMITS.dosesADay),
});
export type Course = z.infer<typeof courseSchema>;

export const repeatSchema = z.strictObject({
  count: z.int().min(1).max(RECORD_LIMITS.repeatCount),
  unit: z.enum(REPEAT_UNITS),
});
export type Repeat = z.infer<typeof repeatSchema>;

export const careFieldsSchema = z.strictObject({
  ...everyRecord,
  horseId: idSchema,
  type: z.enum(CARE_TYPES),
  careDate: journalDateSchema,
  title: text(RECORD_LIMITS.label).nullish(),
  note: text(RECORD_LIMITS.note).nullish(),
  repeat: repeatSchema.nullish(),
  /** Read it with `careStatus`, which also knows entries that were saved without one. */
  status: z.enum(CARE_STATUSES).optional(),
  /** Nothing falls due after this visit. Without this, a visit that does not repeat is a one-off. */
  endsSchedule: z.boolean().optional(),
  /** In whatever currency the rider keeps their accounts. */
  cost: z.number().min(0).max(RECORD_LIMITS.cost).nullish(),
  course: courseSchema.nullish(),
});

export const checklistFieldsSchema = z.strictObject({
  ...everyRecord,
  horseId: idSchema.nullish(),
  text: requiredText(RECORD_LIMITS.itemText),
  done: z.boolean().optional(),
  /** Shown on the horse's card to whoever is coaching it. */
  shared: z.boolean().optional(),
});

export const bookmarkFieldsSchema = z.strictObject({
  ...everyRecord,
  rideId: idSchema,
  atSec: z.number().min(0).max(3600),
  note: text(RECORD_LIMITS.itemText).nullish(),
});

/** A photo or PDF of a care entry or a ride, or failing those of a horse. Its id is its file's key. */
export const attachmentFieldsSchema = z.strictObject({
  ...everyRecord,
  format: z.enum(DOCUMENT_FORMATS),
  name: text(RECORD_LIMITS.label).trim().nullish(),
  careId: idSchema.nullish(),
  rideId: idSchema.nullish(),
  horseId: idSchema.nullish(),
});

/** The fields that a phone may write, by kind. */
export const RIDER_FIELD_SCHEMAS = {
  horse: horseFieldsSchema,
  ride: rideFieldsSchema,
  care: careFieldsSchema,
  checklist: checklistFieldsSchema,
  bookmark: bookmarkFieldsSchema,
  plan: planFieldsSchema,
  attachment: attachmentFieldsSchema,
} satisfies Record<RecordKind, z.ZodObject>;

/** The lesson or critique that a record belongs with. */
const coachingLinks = {
  lessonId: idSchema.nullish(),
  critiqueId: idSchema.nullish(),
  coachName: z.string().nullish(),
};

const rideCritiqueSchema = z.object({
  id: idSchema,
  status: z.enum(CRITIQUE_STATUSES),
  providerId: idSchema,
  providerName: z.string(),
});
export type RideCritique = z.infer<typeof rideCritiqueSchema>;

export const rideServerFieldsSchema = z.object({
  ...coachingLinks,
  /** Its open and delivered critiques, newest first, so that they show with no signal. */
  critiques: z.array(rideCritiqueSchema).nullish(),
  /** The status of `critiqueId`: the newest open one of `critiques`, or else the newest. */
  critiqueStatus: z.enum(CRITIQUE_STATUSES).nullish(),
  videoKey: z.string().nullish(),
  sizeBytes: z.number().nullish(),
  durationSec: z.number().nullish(),
  uploadState: z.enum(UPLOAD_STATES).nullish(),
  uploadedBytes: z.number().nullish(),
  /** Why `uploadState` is `failed`, as a refusal's code, or why an uploaded video doesn't play yet. */
  uploadFault: z.string().nullish(),
  /** Set on a ride that was cut from another, which already counts the riding. */
  clip: clipOriginSchema.optional(),
  playable: z.boolean().optional(),
  thumbnailKey: z.string().nullish(),
  /** Absent until a close-up has been asked for. `none` is a video that has been looked at and has none. */
  closeUp: z.enum(['pending', 'ready', 'none']).nullish(),
  /** The ride had a video that the backup lacked when the server was restored. */
  videoLost: z.boolean().optional(),
  /** Its video is the replay of the lesson in `lessonId`. */
  replay: z.boolean().optional(),
});

export const checklistServerFieldsSchema = z.object({
  ...coachingLinks,
  /** The provider who set this item as homework. */
  providerId: idSchema.nullish(),
});

export type RiderFields<K extends RecordKind> = z.infer<(typeof RIDER_FIELD_SCHEMAS)[K]>;

export type HorseFields = RiderFields<'horse'>;
export type RideFields = RiderFields<'ride'> & z.infer<typeof rideServerFieldsSchema>;
export type CareFields = RiderFields<'care'>;
export type ChecklistFields = RiderFields<'checklist'> &
  z.infer<typeof checklistServerFieldsSchema>;
export type BookmarkFields = RiderFields<'bookmark'>;
export type PlanFields = RiderFields<'plan'>;
export type AttachmentFields = RiderFields<'attachment'>;

/** Everything that a stored record of each kind holds: the rider's fields and the server's. */
export interface FieldsByKind {
  horse: HorseFields;
  ride: RideFields;
  care: CareFields;
  checklist: ChecklistFields;
  bookmark: BookmarkFields;
  plan: PlanFields;
  attachment: AttachmentFields;
}

export type AnyFields = Record<string, unknown>;

/** The care entry, ride or horse that a record hangs from. */
export function parentOf(fields: AnyFields): string | null {
  const parent = fields.careId ?? fields.rideId ?? fields.horseId;
  return typeof parent === 'string' ? parent : null;
}
