// Hermes has no Intl.PluralRules, and i18next reads it during initialization.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGE_NAMES, type Language } from '@/constants/languages';
import { resources } from '@/locales/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}

export const NAMESPACES = Object.keys(resources.en);

export const AVAILABLE_LANGUAGES = (Object.keys(LANGUAGE_NAMES) as Language[]).filter(
  (language) => language in resources,
);

/** Returns the first of `codes` that has a translation, or English. */
export function resolveLanguage(...codes: (string | null | undefined)[]): Language {
  const matches = codes.map((code) => AVAILABLE_LANGUAGES.find((language) => language === code));
  return matches.find(Boolean) ?? 'en';
}

export function getDeviceLanguage(): Language {
  // Before Android 15, `languageCode` is the obsolete "in" for Indonesian; the tag has "id".
  return resolveLanguage(...getLocales().map((locale) => locale.languageTag.split('-')[0]));
}

export const i18n = i18next;

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  // React escapes on render.
  interpolation: { escapeValue: false },
});

/** Switches to `preferredLanguage`, or to the device's language if there is none. */
export function applyLanguage(preferredLanguage: string | undefined): void {
  const language = resolveLanguage(preferredLanguage, getDeviceLanguage());
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
