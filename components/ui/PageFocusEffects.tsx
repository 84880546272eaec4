import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useWindowTitle } from '@/hooks/useWindowTitle';

interface PageFocusEffectsProps {
  title: string;
  titleRef: RefObject<View | null>;
}

/**
 * Sets the window title and moves a screen reader into the page when that gains focus. It is a
 * component, because `useFocusEffect` renders its caller a second time after mounting.
 */
export function PageFocusEffects({ title, titleRef }: PageFocusEffectsProps): ReactNode {
  const { screenReader } = useServices();
  useWindowTitle(title);
  useFocusEffect(
    useCallback(() => {
      const focusPage = screenReader.focusPage ?? screenReader.focusView;
      if (titleRef.current) focusPage(titleRef.current);
    }, [screenReader, titleRef]),
  );
  return null;
}
