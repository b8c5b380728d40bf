// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { PROBLEMS, type Language } from '@takhti/domain';
import { mapValues } from 'es-toolkit';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import * as en from './en';
import * as hi from './hi';

const problemsIn = (language: Language) => mapValues(PROBLEMS, (texts) => texts[language]);

export const resources = {
  en: { ...en, problems: problemsIn('en') },
  hi: { ...hi, problems: problemsIn('hi') },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

void i18next.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it draws, and documents escape their own text.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language) {
  if (i18next.language !== language) void i18next.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

export { i18next as i18n };
