import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { UndoBar } from '@/components/recovery/UndoBar';

import { useStackOptions } from './useStackOptions';

export function AuthorNavigator(): ReactNode {
  return (
    <>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <UndoBar />
    </>
  );
}
