import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { hasChanges, hasSettingsChanges } from '@/lib/packages/importPlan';
import { selectSettings } from '@/store/selectors';
import { undoLastEdit } from '@/store/undoLastEdit';

import { ImportChangeList, type ImportOutcome } from './ImportChangeList';

interface ImportReportProps extends ImportOutcome {
  title: string;
  hasNextPackage: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function ImportReport({
  title,
  packageType,
  plan,
  restoredMediaCount,
  hasNextPackage,
  onClose,
  children,
}: ImportReportProps): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { runWrite, errorMessage } = useWriteAction();
  const canUndo = useAppSelector((state) => state.undo !== null) && hasChanges(plan);
  const { pinLock } = useAppSelector(selectSettings);

  function undoImport(): void {
    runWrite(undoLastEdit(), () => {
      void screenReader.announceText(t('recovery.undo.done'));
      onClose();
    });
  }

  return (
    <Sheet
      title={hasChanges(plan) || restoredMediaCount > 0 ? title : t('share.import.nothingNew')}
      onClose={onClose}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="error" title={errorMessage} />}
          <Button
            label={t(hasNextPackage ? 'share.import.nextFile' : 'common.done')}
            onPress={onClose}
          />
          {canUndo && (
            <Button label={t('share.import.undo')} variant="plain" onPress={undoImport} />
          )}
        </>
      }
    >
      <ImportChangeList
        packageType={packageType}
        plan={plan}
        restoredMediaCount={restoredMediaCount}
      />
      {hasSettingsChanges(plan) && (
        <Notice tone="info" title={t('share.import.settingsRestored')} />
      )}
      {packageType === 'backup' && !pinLock && (
        <Notice
          tone="info"
          title={t('share.import.pinNotRestored')}
          message={t('share.import.pinNotRestoredAdvice')}
        />
      )}
      {children}
    </Sheet>
  );
}
