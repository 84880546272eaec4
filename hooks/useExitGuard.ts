import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { useBrowserBack } from './useBrowserBack';
import { useInterruptionLock } from './useInterruptionLock';
import { useNavigateBack } from './useNavigateBack';
import { useServices } from './useServices';

export interface ExitGuard {
  /** True while an intercepted exit waits for `confirmExit` or `cancelExit`. */
  isExitPending: boolean;
  confirmExit: () => void;
  cancelExit: () => void;
  exitWithoutConfirmation: () => void;
}

/** While `isEnabled`, intercepts every exit: back button, swipe, browser back and page unload. */
export function useExitGuard(isEnabled: boolean): ExitGuard {
  const { device } = useServices();
  const navigation = useNavigation();
  const navigateBack = useNavigateBack();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  const isBypassedRef = useRef(false);

  useInterruptionLock();
  useBrowserBack(useIsFocused() && isEnabled, navigateBack);
  usePreventRemove(isEnabled, ({ data }) => {
    if (isBypassedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  useEffect(() => (isEnabled ? device.preventUnload() : undefined), [device, isEnabled]);

  return {
    isExitPending: pendingAction !== undefined,
    confirmExit: () => {
      setPendingAction(undefined);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelExit: () => setPendingAction(undefined),
    exitWithoutConfirmation: () => {
      isBypassedRef.current = true;
      // The second click would press whatever the previous screen has under the pointer.
      device.ignoreDoubleClick?.();
      navigateBack();
    },
  };
}
