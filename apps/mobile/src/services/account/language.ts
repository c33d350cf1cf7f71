import { languageSchema, type Language } from '@railside/domain/core';
import { Linking } from 'react-native';
import { setDocumentLanguage } from '../../device/ui/documentLanguage';
import { storage } from '../../device/storage/storage';
import { i18n } from '../../i18n';

const KEY = 'language';

setDocumentLanguage(i18n.language);
i18n.on('languageChanged', setDocumentLanguage);

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

/** A provider's public page names, in its links, the language that it was read in. */
async function languageOfLink(): Promise<Language | undefined> {
  const link = await Linking.getInitialURL().catch(console.warn);
  return languageSchema.safeParse(/[?&]lang=(\w+)/.exec(link ?? '')?.[1]).data;
}

/** The choice belongs to the device, and follows the system's language until one is made. */
export async function restoreLanguage(): Promise<void> {
  const chosen = languageSchema.safeParse(await storage.get(KEY)).data;
  const linked = await languageOfLink();
  if (chosen) await i18n.changeLanguage(chosen);
  else if (linked && linked !== i18n.language) await chooseLanguage(linked);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await storage.set(KEY, language);
}
