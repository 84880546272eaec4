import { BOLD_CHARACTER_WIDTH_FRACTION, TYPOGRAPHY } from '@/constants/theme';

const MIN_FONT_SIZE_PT = TYPOGRAPHY.title.fontSize;

/**
 * Returns the largest scale of `fontSize` at which every word of `label` fits in `width`. It never
 * reduces the size below MIN_FONT_SIZE_PT, so a very long word still wraps.
 */
export function calculateLabelScale(label: string, fontSize: number, width: number): number {
  const wordLength = Math.max(...label.split(' ').map((word) => word.length));
  const maxFontSize = width / (wordLength * BOLD_CHARACTER_WIDTH_FRACTION);
  return Math.max(maxFontSize, MIN_FONT_SIZE_PT) / fontSize;
}
