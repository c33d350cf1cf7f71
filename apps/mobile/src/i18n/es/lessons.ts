import type { lessons as english } from '../en/lessons';

export const lessons: typeof english = { errors: {} };
