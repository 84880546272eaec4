/** `name` is in the language itself. `defaultTag` applies when the device names no region for it. */
export const LANGUAGES = {
  en: { name: 'English', defaultTag: 'en-GB' },
  es: { name: 'Español', defaultTag: 'es-ES' },
} as const;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];
