import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { hasSettingsChanges } from '@/lib/packages/importPlan';
import { selectSettings } from '@/store/selectors';

import { ImportChangeList, type ImportOutcome } from './ImportChangeList';

export function ImportReport(outcome: ImportOutcome): ReactNode {
  const { t } = useTranslation();
  const { pinLock } = useAppSelector(selectSettings);
  return (
    <>
      <ImportChangeList {...outcome} />
      {hasSettingsChanges(outcome.plan) && (
        <Notice tone="info" title={t('share.import.settingsRestored')} />
      )}
      {outcome.packageType === 'backup' && !pinLock && (
        <Notice
          tone="info"
          title={t('share.import.pinNotRestored')}
          message={t('share.import.pinNotRestoredAdvice')}
        />
      )}
    </>
  );
}
