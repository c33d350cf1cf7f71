// What an import says that it found in a file, and what it does with each row.
import { z } from 'zod';
import { careFieldsSchema, planFieldsSchema, rideFieldsSchema } from '../records/index.ts';
import { COLUMN_ROLES, SIMILAR_CHOICES } from './options.ts';

const place = { sheet: z.string().optional(), row: z.int() };

const loggedRow = {
  ...place,
  horseName: z.string().nullable(),
  /** The row's date was empty, so it takes that of the row above. */
  dateCarried: z.boolean().optional(),
};

const rideValuesSchema = rideFieldsSchema.pick({
  rideDate: true,
  type: true,
  title: true,
  minutes: true,
  feel: true,
  note: true,
  exercises: true,
  result: true,
  timing: true,
});

export const loggedRideSchema = z.object({ ...loggedRow, ...rideValuesSchema.shape });
export type LoggedRide = z.infer<typeof loggedRideSchema>;

export const loggedCareSchema = z.object({
  ...loggedRow,
  ...careFieldsSchema.pick({
    careDate: true,
    type: true,
    title: true,
    note: true,
    status: true,
    cost: true,
  }).shape,
});
export type LoggedCare = z.infer<typeof loggedCareSchema>;

export const loggedPlanSchema = z.object({
  ...loggedRow,
  ...planFieldsSchema.omit({ createdAt: true, keptText: true, horseId: true }).shape,
});
export type LoggedPlan = z.infer<typeof loggedPlanSchema>;

export const SKIP_REASONS = [
  'rest',
  'not_ridden',
  'other_sport',
  'empty_day',
  'no_horse',
  'chosen',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** A sound row that is not a ride, and that the journal has no other place for. */
export const skippedRowSchema = z.object({
  ...place,
  reason: z.enum(SKIP_REASONS),
  value: z.string(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

export const PROBLEM_CODES = [
  'no_date',
  'bad_date',
  'no_year',
  'ambiguous_date',
  'bad_duration',
  'no_unit',
  'long_horse_name',
  'long_note',
  'extra_cells',
  'open_quote',
] as const;
export type ProblemCode = (typeof PROBLEM_CODES)[number];

/** A row that was left out, and the cell that caused it. */
export const problemSchema = z.object({
  ...place,
  code: z.enum(PROBLEM_CODES),
  value: z.string(),
  message: z.string(),
});
export type Problem = z.infer<typeof problemSchema>;

/** The first date that reads two ways, in a file where no other date decides the order. */
export const dateQuestionSchema = z.object({ value: z.string(), dmy: z.string(), mdy: z.string() });
export type DateQuestion = z.infer<typeof dateQuestionSchema>;

export const fileColumnSchema = z.object({
  /** Its heading, numbered if another has the same. A column with none goes by its letter. */
  name: z.string(),
  role: z.enum(COLUMN_ROLES),
  samples: z.array(z.string()),
});
export type FileColumn = z.infer<typeof fileColumnSchema>;

/** One of the words in the file's Type column, and whether its rows are imported. */
export const rowTypeSchema = z.object({ name: z.string(), rows: z.int(), imported: z.boolean() });
export type RowType = z.infer<typeof rowTypeSchema>;

/** A row that is probably a ride in the journal, though the two differ. */
export const similarRideSchema = z.object({
  /** Names the row in `choices`. */
  key: z.string(),
  file: loggedRideSchema,
  journal: z.object({ ...rideValuesSchema.shape, horseName: z.string().nullable() }),
  choice: z.enum(SIMILAR_CHOICES),
});
export type SimilarRide = z.infer<typeof similarRideSchema>;

/** A `duplicate` is in the journal already, and is not added again. */
const duplicate = z.boolean();

export const importReportSchema = z.object({
  rides: z.array(loggedRideSchema.extend({ duplicate })),
  care: z.array(loggedCareSchema.extend({ duplicate })),
  plans: z.array(loggedPlanSchema.extend({ duplicate })),
  similar: z.array(similarRideSchema),
  skipped: z.array(skippedRowSchema),
  problems: z.array(problemSchema),
  newRides: z.int(),
  newCare: z.int(),
  newPlans: z.int(),
  /** Rides that are not added, the similar ones among them. */
  duplicates: z.int(),
  similarRows: z.int(),
  updatedRides: z.int(),
  skippedRows: z.int(),
  problemRows: z.int(),
  newHorses: z.array(z.string()),
  columns: z.array(fileColumnSchema),
  /** The headings were not understood, so nothing is saved until `columns` is sent. */
  columnQuestion: z.boolean(),
  types: z.array(rowTypeSchema),
  ignoredColumns: z.array(z.string()),
  /** Columns with a cell that fits no field, and so went into its row's note. */
  notedColumns: z.array(z.string()),
  dateQuestion: dateQuestionSchema.nullable(),
});
export type ImportReport = z.infer<typeof importReportSchema>;
