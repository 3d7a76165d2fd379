// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import type { Language } from '../api/generated/lanyard.schemas';
import { en } from './en';
import { es } from './es';
import { getIssueMessage } from './validation-messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'es' ? 'es' : 'en';
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // Strings go to native text views, and the PDF builder escapes its own input.
  interpolation: { escapeValue: false },
});

z.config({ customError: getIssueMessage });

export { i18next };
