import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { openStorage } from '@/store/startupThunks';

/** Loads the stored data, then renders `children`. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const status = useAppSelector((state) => state.storage.status);
  const isLoading = status === 'loading';

  useEffect(() => {
    void dispatch(openStorage());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) device.hideSplashScreen();
  }, [device, isLoading]);

  return status === 'ready' || status === 'readOnly' ? children : null;
}
