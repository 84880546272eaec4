// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES } from '@/constants/languages';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(languageTag: string = LANGUAGES.en.defaultTag): i18n {
  const instance = createInstance();
  // With inline resources, init completes before it returns.
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React escapes on screen, and the HTML builders escape for print.
    interpolation: { escapeValue: false },
  });
  return instance;
}
