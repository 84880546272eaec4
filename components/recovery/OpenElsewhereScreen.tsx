import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { takeOverStorage } from '@/store/startupThunks';

import { RecoveryScreen } from './RecoveryScreen';

export function OpenElsewhereScreen(): ReactNode {
  const { t } = useTranslation();
  const { runWrite, errorMessage } = useWriteAction();
  return (
    <RecoveryScreen
      icon={AppWindow}
      title={t('recovery.openElsewhere.title')}
      message={t('recovery.openElsewhere.message')}
    >
      <Button
        label={t('recovery.openElsewhere.takeOver')}
        onPress={() => runWrite(takeOverStorage())}
      />
      <FieldError message={errorMessage} />
    </RecoveryScreen>
  );
}
