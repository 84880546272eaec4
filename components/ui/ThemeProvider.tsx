import { StyledProvider } from '@gluestack-style/react';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from '@/constants/limits';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import type { Preferences } from '@/lib/settings/settings';

import { ThemeContext } from './theme';

/** gluestack supplies behavior only. All styling comes from constants/theme. */
const GLUESTACK_CONFIG = { aliases: {}, tokens: {} };

interface ThemeProviderProps extends Pick<Preferences, 'theme' | 'textScale' | 'reduceMotion'> {
  children: ReactNode;
}

function useSystemReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export function ThemeProvider({ children, ...preferences }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useSystemReduceMotion() || preferences.reduceMotion;
  const colorScheme = preferences.theme === 'system' ? systemColorScheme : preferences.theme;
  const isDark = colorScheme === 'dark';
  const textScale = Math.min(preferences.textScale * fontScale, MAX_TEXT_SCALE);
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, textScale, isMotionReduced }),
    [isDark, textScale, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <StyledProvider config={GLUESTACK_CONFIG}>{children}</StyledProvider>
    </ThemeContext>
  );
}
