import type { NativeStackNavigationOptions } from 'expo-router';
import { Platform } from 'react-native';

import { useTheme } from '@/components/ui/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors, isMotionReduced } = useTheme();
  return {
    animation: isMotionReduced ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
    headerShown: false,
    // On web a screen under a card gets `display: none`. FlashList then measures each of its rows
    // as 0 high and mounts all of them. A screen under a transparent one keeps its layout.
    presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  };
}
