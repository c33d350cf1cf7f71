import { z } from 'zod';
import { route } from '../core/index.ts';
import { rideFieldsSchema } from '../records/index.ts';

export const MAX_IMPORT_BYTES = 20_000_000;
export const MAX_IMPORT_ROWS = 50_000;
/** One account's, of which one runs and the rest wait. */
export const MAX_IMPORTS_AT_ONCE = 3;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const place = { sheet: z.string().optional(), row: z.int() };

export const loggedRideSchema = z.object({
  ...place,
  ...rideFieldsSchema.pick({
    rideDate: true,
    type: true,
    title: true,
    minutes: true,
    feel: true,
    note: true,
    exercises: true,
    result: true,
  }).shape,
  horseName: z.string().nullable(),
});
export type LoggedRide = z.infer<typeof loggedRideSchema>;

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

export const importReportSchema = z.object({
  /** `duplicate` rides are in the journal already, and are not added again. */
  rides: z.array(loggedRideSchema.extend({ duplicate: z.boolean() })),
  problems: z.array(problemSchema),
  newRides: z.int(),
  duplicates: z.int(),
  problemRows: z.int(),
  newHorses: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
  /** Columns with a cell that fits no field, and so went into its ride's note. */
  notedColumns: z.array(z.string()),
  dateQuestion: dateQuestionSchema.nullable(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const exportCursor = z
  .string()
  .regex(
    /^\d{4}-\d\d-\d\d_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    'Expected a cursor from an earlier answer',
  );

/** Either end may be left open. */
export const exportRangeSchema = z.object({
  from: exportCursor.optional(),
  before: exportCursor.optional(),
});
export type ExportRange = z.infer<typeof exportRangeSchema>;

export const exportPartSchema = z.object({
  range: exportRangeSchema,
  rides: z.int(),
  firstDate: z.string(),
  lastDate: z.string(),
});
export type ExportPart = z.infer<typeof exportPartSchema>;

export const importsApi = {
  importRides: route({
    method: 'POST',
    path: '/records/imports',
    summary: 'Import a ride log from CSV or .xlsx, or preview what it would add',
    access: 'rider',
    query: z.object({
      preview: z.stringbool().default(false),
      dateOrder: z.enum(DATE_ORDERS).optional(),
      /** Lists only this many rides and problems. The counts stay whole. */
      limit: z.coerce.number<number>().int().min(0).optional(),
    }),
    fileBytes: MAX_IMPORT_BYTES,
    response: importReportSchema,
  }),
  exportRides: route({
    method: 'GET',
    path: '/records/export',
    summary: 'All your rides as CSV, or one range of them',
    access: 'rider',
    query: exportRangeSchema,
  }),
  exportParts: route({
    method: 'GET',
    path: '/records/export/parts',
    summary: 'Ranges of your rides, each small enough to import again',
    access: 'rider',
    response: z.object({ parts: z.array(exportPartSchema) }),
  }),
};
