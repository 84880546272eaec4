import once from 'lodash/once';
import {
  use,
  type ComponentProps,
  type ComponentType,
  type ElementType,
  type ReactNode,
} from 'react';

import { getLoadedScreens, loadDeferredScreens, type DeferredScreens } from './loadDeferredScreens';

type ScreenName = Exclude<keyof DeferredScreens, 'preloadAuthorMode'>;

/** `use` needs the same promise in every render. */
const getScreensPromise = once(loadDeferredScreens);

/**
 * Returns a component that suspends only until the deferred bundle has loaded. `React.lazy` would
 * suspend on every first render, and React keeps a fallback on screen for at least 300 ms.
 */
export function createDeferredScreen<Name extends ScreenName>(
  screenName: Name,
): ComponentType<ComponentProps<DeferredScreens[Name]>> {
  return function DeferredScreen(props): ReactNode {
    const Screen = (getLoadedScreens() ?? use(getScreensPromise()))[screenName] as ElementType;
    return <Screen {...(props as object)} />;
  };
}
