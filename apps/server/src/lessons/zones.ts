import type { Language } from '@railside/domain/core';
import type { NamedZone } from '@railside/domain/lessons';

const byLanguage = new Map<Language, NamedZone[]>();

function everydayName(timeZone: string, language: Language): string {
  const format = new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'longGeneric' });
  return format.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

/** The server lists them because a phone's JavaScript engine can't. Naming them is slow, so once. */
export function namedZones(language: Language): NamedZone[] {
  const zones =
    byLanguage.get(language) ??
    Intl.supportedValuesOf('timeZone').map((id) => ({ id, name: everydayName(id, language) }));
  byLanguage.set(language, zones);
  return zones;
}
