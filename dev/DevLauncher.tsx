import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DevEnvironment } from './createDevEnvironment';
import { DevStatePicker } from './DevStatePicker';
import { parseDevOptions, type DevOptions } from './devStates';

interface DevLauncherProps {
  environment: DevEnvironment;
  children: ReactNode;
}

function readUrlOptions(): DevOptions | undefined {
  return Platform.OS === 'web' ? parseDevOptions(window.location.search) : undefined;
}

/** Mounts the app once the options, from a browser's URL or a phone's picker, have been applied. */
export function DevLauncher({ environment, children }: DevLauncherProps): ReactNode {
  const [options, setOptions] = useState(readUrlOptions);
  // On a phone this also wraps later roots, such as LogBox, which must not show the picker again.
  const [isReady, setIsReady] = useState(environment.isReady);

  useEffect(() => {
    if (options) void environment.applyOptions(options).then(() => setIsReady(true));
  }, [environment, options]);

  if (isReady) return children;
  if (options) return null;
  return (
    <DevStatePicker
      onLayout={() => environment.services.device.hideSplashScreen()}
      onSubmit={(states) => setOptions({ states })}
    />
  );
}
