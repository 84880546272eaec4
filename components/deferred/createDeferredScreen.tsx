import { use, type ComponentType, type ReactNode } from 'react';

import { getLoadedScreens, loadDeferredScreens, type DeferredScreens } from './loadDeferredScreens';

/** Unlike `React.lazy`, does not suspend once the bundle is loaded: a fallback lasts 300 ms. */
export function createDeferredScreen(screenName: keyof DeferredScreens): ComponentType {
  return function DeferredScreen(): ReactNode {
    const Screen = (getLoadedScreens() ?? use(loadDeferredScreens()))[screenName];
    return <Screen />;
  };
}
