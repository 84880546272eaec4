import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '@/components/ui/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors, isMotionReduced } = useTheme();
  return {
    animation: isMotionReduced ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
    headerShown: false,
  };
}
