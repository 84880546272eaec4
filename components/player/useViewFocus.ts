import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/hooks/useServices';

/** Returns a ref whose view takes the screen reader and keyboard focus when `isFocused` turns true. */
export function useViewFocus(isFocused: boolean): RefObject<View | null> {
  const { screenReader } = useServices();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isFocused && viewRef.current) screenReader.focusView(viewRef.current);
  }, [isFocused, screenReader]);
  return viewRef;
}
