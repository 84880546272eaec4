/** The choices for a student's scanning and prompt highlight. */
export const HIGHLIGHT_COLORS = {
  teal: '#12A594',
  yellow: '#FFD60A',
  red: '#F0302A',
  blue: '#2B7FE0',
  pink: '#F0409C',
} as const;

export const STAR_COLORS = { fill: '#FBC02D', outline: '#B87A00' } as const;
