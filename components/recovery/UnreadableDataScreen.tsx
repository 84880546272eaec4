import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch } from '@/hooks/useAppStore';
import { loadStoredData, openReadOnly } from '@/store/startupThunks';

import { RecoveryScreen } from './RecoveryScreen';

export function UnreadableDataScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [failedRetryCount, setFailedRetryCount] = useState(0);

  async function retryLoad(): Promise<void> {
    await dispatch(loadStoredData());
    // A successful load has unmounted this screen.
    setFailedRetryCount((count) => count + 1);
  }

  return (
    <RecoveryScreen
      icon={HardDrive}
      title={t('recovery.unreadable.title')}
      message={t('recovery.unreadable.message')}
    >
      {failedRetryCount > 0 && (
        // The key has each failure announced.
        <Notice key={failedRetryCount} tone="error" title={t('recovery.unreadable.retryFailed')} />
      )}
      <Button label={t('recovery.retry')} onPress={() => void retryLoad()} />
      <Button
        label={t('recovery.unreadable.openReadOnly')}
        variant="plain"
        onPress={() => void dispatch(openReadOnly())}
      />
    </RecoveryScreen>
  );
}
