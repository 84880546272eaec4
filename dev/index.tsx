import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppRegistry, Platform } from 'react-native';

import { registerApp } from '@/components/app/registerApp';

import { createDevEnvironment } from './createDevEnvironment';
import { DevStatePicker } from './DevStatePicker';
import { parseDevOptions } from './devStates';

const { services, applyOptions, hasAppliedOptions } = createDevEnvironment();

/** React Native also wraps later roots, such as LogBox, which must not show the picker again. */
function DevStateGate({ children }: PropsWithChildren): ReactNode {
  const [isReady, setIsReady] = useState(hasAppliedOptions);
  if (isReady) return children;
  return (
    <DevStatePicker
      onLayout={() => services.device.hideSplashScreen()}
      onSubmit={(states) => void applyOptions({ states }).then(() => setIsReady(true))}
    />
  );
}

if (Platform.OS === 'web') {
  void applyOptions(parseDevOptions(window.location.search)).then(() => registerApp(services));
} else {
  // A phone needs its root component registered synchronously, so the picker wraps it.
  AppRegistry.setWrapperComponentProvider(() => DevStateGate);
  registerApp(services);
}
