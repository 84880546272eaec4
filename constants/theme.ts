export const LIGHT_COLORS = {
  background: '#F3F5F6',
  surface: '#FFFFFF',
  fill: '#E9EDEF',
  /** A control that stands above `fill`, so it is the lighter of the two in both themes. */
  raisedFill: '#FFFFFF',
  divider: '#DDE2E5',
  inputBorder: '#7F898F',
  text: '#22282B',
  secondaryText: '#566066',
  primary: '#0A7569',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F3F0',
  success: '#17753F',
  successContainer: '#E4F4EA',
  warning: '#92500A',
  warningContainer: '#FCF1E0',
  error: '#B8352D',
  errorContainer: '#FCEBE9',
  scrim: '#00000066',
  /** Images sit on white in both themes. */
  imageBackground: '#FFFFFF',
  onImageBackground: '#566066',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#000000',
  surface: '#171B1D',
  fill: '#23292C',
  raisedFill: '#3D464B',
  divider: '#30373B',
  inputBorder: '#737D83',
  text: '#EEF1F2',
  secondaryText: '#AAB3B8',
  primary: '#3CC4B3',
  onPrimary: '#06211D',
  primaryContainer: '#10302C',
  success: '#52C987',
  successContainer: '#153222',
  warning: '#EBA654',
  warningContainer: '#382916',
  error: '#F2857C',
  errorContainer: '#3A1D1B',
  scrim: '#000000A6',
};

export const FONTS = {
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 54 },
  largeTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  tileTitle: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The mean width of a bold Montserrat letter, as a fraction of the font size. */
export const BOLD_CHARACTER_WIDTH_FRACTION = 0.66;

/** The largest text scale inside a bar whose height or columns are fixed. */
export const BAR_MAX_TEXT_SCALE = 1.2;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  small: 8,
  control: 12,
  card: 16,
  sheet: 20,
  playerCard: 24,
  pill: 999,
} as const;

export const SIZES = {
  border: 1,
  thickBorder: 3,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 40,
  touchTarget: 44,
  thumbnail: 44,
  control: 52,
  row: 56,
  header: 60,
  studentTouchTarget: 64,
  categoryTarget: 96,
  dockHeight: 68,
  dockInset: 12,
  dockMaxWidth: 480,
  dockAddButton: 56,
  sidebarWidth: 248,
  dialogWidth: 560,
  formMaxWidth: 760,
  gridMaxWidth: 1280,
} as const;

export const BREAKPOINTS = { narrow: 360, dialog: 720, sidebar: 960, shortHeight: 500 } as const;

export const SHADOWS = {
  resting: '0 1px 2px rgba(0, 0, 0, 0.05)',
  floating: '0 6px 18px rgba(0, 0, 0, 0.1)',
} as const;

export const OPACITY = { hovered: 0.9, pressed: 0.8, disabled: 0.45, backdrop: 0.85 } as const;
