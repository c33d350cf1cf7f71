import { z } from 'zod';

/** A form's list of short lines. Those that are untouched, cleared or only spaces are left out. */
export function writtenLines(maxLength: number): z.ZodType<string[], (string | undefined)[]> {
  return z
    .array(z.string().trim().max(maxLength).optional())
    .transform((lines) => lines.flatMap((line) => line || []));
}
