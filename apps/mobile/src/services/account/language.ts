import { languageSchema, type Language } from '@railside/domain/core';
import { setDocumentLanguage } from '../../device/ui/documentLanguage';
import { storage } from '../../device/storage/storage';
import { i18n } from '../../i18n';

const KEY = 'language';

setDocumentLanguage(i18n.language);
i18n.on('languageChanged', setDocumentLanguage);

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

/** The choice belongs to the device, and follows the system's language until one is made. */
export async function restoreLanguage(): Promise<void> {
  const chosen = languageSchema.safeParse(await storage.get(KEY)).data;
  if (chosen) await i18n.changeLanguage(chosen);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await storage.set(KEY, language);
}
