// What a rider can tell an import about their file.
import { z } from 'zod';
import { calendarDateSchema } from '../core/index.ts';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a column can hold. `duration` is a length whose cells say their own unit, as "1:30" does. */
export const COLUMN_ROLES = [
  'ignore',
  'date',
  'horse',
  'type',
  'status',
  'title',
  'note',
  'duration',
  'minutes',
  'hours',
  'seconds',
  'start',
  'end',
  'feel',
  'exercises',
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
  'stopwatch',
  'cost',
  'id',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Keep the journal's ride, give it the file's values, or add the row as another ride. */
export const SIMILAR_CHOICES = ['skip', 'update', 'add'] as const;
export type SimilarChoice = (typeof SIMILAR_CHOICES)[number];

/** A query parameter that holds a JSON object. */
function jsonRecord<Value extends z.ZodType>(value: Value) {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue({ code: 'custom', message: 'Expected a JSON object' });
        return z.NEVER;
      }
    })
    .pipe(z.record(z.string(), value));
}

export const importOptionsSchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  /** The rider's own date. Later rows are plans. */
  today: calendarDateSchema.optional(),
  /** By a column's `name`. Columns that are not named here are read by their headings. */
  columns: jsonRecord(z.enum(COLUMN_ROLES)).optional(),
  /** By a row type's `name`: whether to import its rows. */
  types: jsonRecord(z.boolean()).optional(),
  /** What to do with similar rides, apart from those that `choices` names. */
  similar: z.enum(SIMILAR_CHOICES).optional(),
  choices: jsonRecord(z.enum(SIMILAR_CHOICES)).optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;
