import pull from 'lodash/pull';

import type { DeviceService } from '../device';

/**
 * The router cannot be relied on to guard the browser's Back button: it restores a partial state,
 * which skips `usePreventRemove`, and it leaves the URL changed. So an intercepted traversal is
 * hidden from the router and reversed. This must run before the router adds its popstate listener.
 */
export function createBackInterceptor(): DeviceService['interceptBrowserBack'] {
  const handlers: (() => void)[] = [];
  let traversal: { originKey: string; isBackward: boolean } | undefined;

  window.navigation?.addEventListener(
    'navigate',
    ({ navigationType, userInitiated, destination }) => {
      const origin = window.navigation.currentEntry;
      const isUserTraversal =
        navigationType === 'traverse' && userInitiated && destination.sameDocument;
      if (origin && isUserTraversal && handlers.length > 0) {
        traversal ??= { originKey: origin.key, isBackward: destination.index < origin.index };
      }
    },
  );

  window.addEventListener('popstate', (event) => {
    if (!traversal) return;
    event.stopImmediatePropagation();
    const { originKey, isBackward } = traversal;
    if (window.navigation.currentEntry?.key !== originKey) {
      window.navigation.traverseTo(originKey);
      return;
    }
    traversal = undefined;
    if (isBackward) handlers.at(-1)?.();
  });

  return (onBack) => {
    handlers.push(onBack);
    return () => void pull(handlers, onBack);
  };
}
