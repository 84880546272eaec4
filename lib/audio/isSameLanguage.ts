function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.toLowerCase().split(/[-_]/)[0];
}

/** Compares two language tags without their regions. */
export function isSameLanguage(firstTag: string, secondTag: string): boolean {
  return getPrimarySubtag(firstTag) === getPrimarySubtag(secondTag);
}
