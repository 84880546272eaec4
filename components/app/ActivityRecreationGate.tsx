import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { DeviceService } from '@/services/device';
import { logFailure } from '@/services/shared/createFailureLogger';

const devicesWithDestroyedActivity = new WeakSet<DeviceService>();

/** Reloads the app when the root mounts again, which means that Android recreated the activity. */
export function ActivityRecreationGate({
  device,
  children,
}: PropsWithChildren<{ device: DeviceService }>): ReactNode {
  const [isReloading, setIsReloading] = useState(() => devicesWithDestroyedActivity.has(device));

  useEffect(() => {
    if (!device.reloadNativeModules) return;
    if (devicesWithDestroyedActivity.has(device)) {
      device.reloadNativeModules().catch((error: unknown) => {
        logFailure('reloadNativeModules', error);
        setIsReloading(false);
      });
    }
    return () => {
      devicesWithDestroyedActivity.add(device);
    };
  }, [device]);

  return isReloading ? null : children;
}
