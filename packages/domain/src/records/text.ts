import { z } from 'zod';

/** The longest title, venue, breed or level. */
export const LABEL_LENGTH = 80;

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const storable = z
  .string()
  .refine((value) => !UNSTORABLE.test(value), 'Holds a character that is not text');
