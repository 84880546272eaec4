/** Each has a contrast of at least 3:1 on both backgrounds. Green and red are kept for feedback. */
export const CATEGORY_COLORS = {
  orange: '#D9650B',
  blue: '#2B72C4',
  purple: '#8455C9',
  pink: '#C63F86',
  cyan: '#0E8A9C',
  gold: '#A07A00',
  brown: '#8A5A3C',
  slate: '#5B6B7A',
} as const;

export type CategoryColorName = keyof typeof CATEGORY_COLORS;
