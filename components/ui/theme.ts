import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT_COLORS, type Colors } from '@/constants/theme';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The app's text size multiplied by the system's, at most MAX_TEXT_SCALE. */
  textScale: number;
  isMotionReduced: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  textScale: 1,
  isMotionReduced: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme's colors. Each palette is built once. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T,
): () => T {
  const stylesByColors = new WeakMap<Colors, T>();

  function getStyles(colors: Colors): T {
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  }

  return function useStyles(): T {
    return getStyles(useTheme().colors);
  };
}

/** Returns `color` (#RRGGBB) at 13% opacity, or 24% in the dark theme. */
export function getTintColor(color: string, isDark: boolean): string {
  return `${color}${isDark ? '3D' : '21'}`;
}
