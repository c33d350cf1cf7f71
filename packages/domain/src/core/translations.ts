import { z } from 'zod';
import type { Language } from './schemas.ts';

/** What the operator wrote, in each of the app's languages. One of them may be blank. */
export type Translations = Record<Language, string>;

export function translationsSchema(maxLength: number): z.ZodObject<Record<Language, z.ZodString>> {
  const text = z.string().trim().max(maxLength);
  return z.object({ en: text, es: text });
}

/** The reader's language where it was written, and otherwise the other. */
export function inLanguage(texts: Translations, language: Language): string {
  return texts[language] || texts.en || texts.es;
}

export function isWritten(texts: Translations): boolean {
  return inLanguage(texts, 'en') !== '';
}
