import { useNavigation, type NativeStackNavigationProp } from 'expo-router';
import type { ParamListBase } from 'expo-router/react-navigation';
import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/hooks/useServices';

/** Returns a ref whose view takes the screen reader and keyboard focus when `isFocused` turns true. */
export function useViewFocus(isFocused: boolean): RefObject<View | null> {
  const { screenReader } = useServices();
  const { addListener } = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!isFocused) return;
    function focusView(): void {
      if (viewRef.current) screenReader.focusView(viewRef.current);
    }
    // A phone mounts the native view only after the current JavaScript task.
    const frameId = requestAnimationFrame(focusView);
    // VoiceOver moves to a screen's first element when its transition ends.
    const removeListener = addListener('transitionEnd', ({ data }) => !data.closing && focusView());
    return () => {
      cancelAnimationFrame(frameId);
      removeListener();
    };
  }, [addListener, isFocused, screenReader]);

  return viewRef;
}
