import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useEditorRecovery } from '@/components/forms/useEditorRecovery';

import { renderScreenLayout } from './renderScreenLayout';
import { useStackOptions } from './useStackOptions';

export function AuthorNavigator(): ReactNode {
  useEditorRecovery();
  return (
    <Stack screenLayout={renderScreenLayout} screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
