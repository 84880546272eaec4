import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';

import { OpenElsewhereScreen } from './OpenElsewhereScreen';
import { RecoveryScreen } from './RecoveryScreen';
import { UnreadableDataScreen } from './UnreadableDataScreen';

/** Renders `children` once the stored data has loaded, or a recovery screen if it cannot be used. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const status = useAppSelector((state) => state.storage.status);

  useEffect(() => {
    if (status === 'ready') device.hideSplashScreen();
  }, [device, status]);

  switch (status) {
    case 'loading':
      return null;
    case 'ready':
    case 'readOnly':
      return children;
    case 'unreadable':
      return <UnreadableDataScreen />;
    case 'openElsewhere':
      return <OpenElsewhereScreen />;
    case 'newerVersion':
      return (
        <RecoveryScreen
          icon={CircleArrowUp}
          title={t('recovery.newerVersion.title')}
          message={t('recovery.newerVersion.message')}
        />
      );
  }
}
