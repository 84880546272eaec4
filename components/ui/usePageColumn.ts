import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';

import { useLayout } from './useLayout';

/** The space that the sidebar takes beside a page, or the dock over the bottom of it. */
export const NavigationBarSizeContext = createContext({ sidebarWidth: 0, bottomInset: 0 });

export interface PageColumn {
  width: number;
  paddingLeft: number;
  paddingRight: number;
  paddingBottom: number;
}

/** Measures the centered content column, clear of safe areas, the sidebar and the dock. */
export function usePageColumn(maxWidth: number = SIZES.formMaxWidth): PageColumn {
  const insets = useSafeAreaInsets();
  const { windowWidth, gutter } = useLayout();
  const { sidebarWidth, bottomInset } = useContext(NavigationBarSizeContext);
  const safeWidth = windowWidth - insets.left - insets.right - sidebarWidth;
  const width = Math.min(safeWidth - 2 * gutter, maxWidth);
  const margin = (safeWidth - width) / 2;
  return {
    width,
    paddingLeft: margin + (sidebarWidth > 0 ? 0 : insets.left),
    paddingRight: margin + insets.right,
    paddingBottom: insets.bottom + bottomInset + SPACING.lg,
  };
}
