import { z } from 'zod';

/**
 * Control characters, line breaks, direction overrides and zero-width spaces. Zero-width joiners
 * are not here, as Persian and emoji need them.
 */
const HIDDEN = /[\p{Cc}\p{Bidi_Control}\u200b\u2028\u2029\u2060-\u2064\ufeff]/gu;
/** Anything but spaces, lone accents, and characters that draw nothing, such as a braille blank. */
const VISIBLE = /[^\s\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** A name without its hidden characters, on one line. Empty if none of it can be seen. */
export function cleanName(name: string): string {
  const shown = name
    .replace(/[\t\n\r]+/g, ' ')
    .replace(HIDDEN, '')
    .trim();
  return VISIBLE.test(shown) ? shown : '';
}

export const HIDDEN_CHARACTER = 'Holds a hidden character';

/** A name that others will read: it shows, and it cannot reorder or break the text around it. */
export function visibleName(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(max)
    .refine((name) => cleanName(name) === name, HIDDEN_CHARACTER);
}
