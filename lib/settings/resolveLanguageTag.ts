import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@/constants/languages';

/** Captures the language and region subtags. Intl rejects some others that devices append. */
const TAG_PATTERN = /^([a-z]{2,3})(?:-([A-Z]{2}|\d{3})\b)?/;

/**
 * Returns the BCP 47 tag for text, dates and speech: `chosenCode`, or else the device's first
 * supported language. The device's region is kept, so a Mexican device gets a Mexican voice.
 */
export function resolveLanguageTag(
  chosenCode: LanguageCode | undefined,
  deviceTags: readonly string[],
): string {
  const allowedCodes = chosenCode ? [chosenCode] : LANGUAGE_CODES;
  for (const tag of deviceTags) {
    const [, language, region] = TAG_PATTERN.exec(tag) ?? [];
    const code = allowedCodes.find((allowedCode) => allowedCode === language);
    if (code) return region ? `${code}-${region}` : LANGUAGES[code].defaultTag;
  }
  return LANGUAGES[chosenCode ?? 'en'].defaultTag;
}
