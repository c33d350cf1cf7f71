import { languageSchema, type Language } from '@railside/domain/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { en } from './en';
import type { orders } from './en/orders';
import { firstTexts } from './firstTexts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & { orders: typeof orders } };
  }
}

const deviceLocale = getLocales()[0];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: firstTexts.en }, es: { translation: firstTexts.es } },
  lng: languageSchema.catch('en').parse(deviceLocale.languageCode),
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws strings as text, so escaping would show as "&amp;".
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return languageSchema.parse(i18n.language);
}

/** The app's language, with the device's region where the two agree: en-GB keeps its own dates. */
export function currentLocale(): string {
  return deviceLocale.languageCode === i18n.language ? deviceLocale.languageTag : i18n.language;
}

export { useTranslation } from 'react-i18next';
