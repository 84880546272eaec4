import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS, SPACING } from '@/constants/theme';

import { useTheme } from './theme';

/** The window width, at 100% text size, below which a row's parts no longer fit side by side. */
const MIN_ROW_LAYOUT_WIDTH_PT = 280;

interface Layout {
  windowWidth: number;
  gutter: number;
  /** Sheets become dialogs. */
  isWide: boolean;
  hasSidebar: boolean;
  /** The smallest phones. */
  isNarrow: boolean;
  /** A phone in landscape, or a window as short. */
  isShort: boolean;
  /** The text is so large for the window that rows must stack their parts. */
  isStacked: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const { textScale } = useTheme();
  const isWide = width >= BREAKPOINTS.dialog;
  return {
    windowWidth: width,
    gutter: isWide ? SPACING.xxl : SPACING.lg,
    isWide,
    hasSidebar: width >= BREAKPOINTS.sidebar,
    isNarrow: width < BREAKPOINTS.narrow,
    isShort: height < BREAKPOINTS.shortHeight,
    isStacked: width / textScale < MIN_ROW_LAYOUT_WIDTH_PT,
  };
}
