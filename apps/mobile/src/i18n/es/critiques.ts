import type { critiques as english } from '../en/critiques';

export const critiques: typeof english = { errors: {} };
