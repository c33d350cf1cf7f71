import type { Language } from '@railside/domain/core';
import { createInstance } from 'i18next';
import { en } from './en/index.ts';
import { es } from './es/index.ts';

/** The dotted paths to the parts of a catalogue that have this shape. */
type PathsTo<Shape, Catalogue = typeof en> = {
  [Key in keyof Catalogue & string]: Catalogue[Key] extends Shape
    ? Key
    : Catalogue[Key] extends string
      ? never
      : `${Key}.${PathsTo<Shape, Catalogue[Key]>}`;
}[keyof Catalogue & string];

export type TextKey = PathsTo<string | { rider: string; provider: string }>;
export type NoticeKey = PathsTo<{ title: string; body: string }>;

/** What fills a text's placeholders. `side` also picks the text, where each side has its own. */
export type Values = Record<string, string | number | Date | null>;

export type Translate = (key: TextKey, values?: Values) => string;

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  // These texts are never HTML.
  interpolation: { escapeValue: false },
});

export function isTextKey(key: string): key is TextKey {
  return i18n.exists(key, { lng: 'en' });
}

export function isNoticeKey(key: string): key is NoticeKey {
  return isTextKey(`${key}.title`);
}

/** Writes texts for one reader: in their language, with instants on their clock. */
export function translatorFor(reader: { language: Language; timezone: string }): Translate {
  const written = (value: Values[string]): unknown =>
    value instanceof Date
      ? value.toLocaleString(reader.language, {
          timeZone: reader.timezone,
          weekday: 'short',
          month: 'short',
          day: 'numeric',
          hour: 'numeric',
          minute: '2-digit',
          timeZoneName: 'short',
        })
      : value;
  return (key, { side, ...values } = {}) => {
    const replace = Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, written(value)]),
    );
    return i18n.t(side ? [`${key}.${String(side)}`, key] : key, { lng: reader.language, replace });
  };
}
