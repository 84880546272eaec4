import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ImportProvider } from '@/components/share/ImportProvider';
import { useScreenPreload } from '@/components/deferred/useScreenPreload';
import { useTheme } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/selectors';

import { renderScreenLayout } from './renderScreenLayout';
import { useStackOptions } from './useStackOptions';

export function RootNavigator(): ReactNode {
  const mode = useAppSelector((state) => selectSettings(state).mode);
  const { isDark } = useTheme();
  const stackOptions = useStackOptions();
  useScreenPreload();
  return (
    <ImportProvider>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenLayout={renderScreenLayout} screenOptions={stackOptions}>
        <Stack.Protected guard={mode === 'author'}>
          <Stack.Screen name="(author)" />
        </Stack.Protected>
        <Stack.Protected guard={mode === 'student'}>
          <Stack.Screen name="student" />
        </Stack.Protected>
      </Stack>
    </ImportProvider>
  );
}
