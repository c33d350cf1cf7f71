import { z } from 'zod';

export const DISCIPLINES = [
  'dressage',
  'hunters',
  'reining',
  'cutting',
  'barrel_racing',
  'ranch',
] as const;
export const disciplineSchema = z.enum(DISCIPLINES);
export type Discipline = z.infer<typeof disciplineSchema>;

export const LANGUAGES = ['en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Lower-cased, as the database returns it, so that ids compare equal as text. */
export const idSchema = z.uuid().toLowerCase();
export const idParams = z.object({ id: idSchema });

export const instantSchema = z.iso.datetime({ offset: true });

/** A day on the calendar, `YYYY-MM-DD`. It never shifts with the time zone. */
export const calendarDateSchema = z.iso.date();

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Expected an IANA time zone, such as America/Denver');

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
