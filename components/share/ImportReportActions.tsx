import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUndoAction } from '@/components/recovery/useUndoAction';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { hasChanges, type ImportPlan } from '@/lib/packages/importPlan';

interface ImportReportActionsProps {
  plan: ImportPlan;
  hasNextPackage: boolean;
  onClose: () => void;
}

export function ImportReportActions({
  plan,
  hasNextPackage,
  onClose,
}: ImportReportActionsProps): ReactNode {
  const { t } = useTranslation();
  const { undoEdit, errorMessage } = useUndoAction(onClose);
  const canUndo = useAppSelector((state) => state.undo !== null) && hasChanges(plan);
  return (
    <>
      {errorMessage !== undefined && <Notice tone="error" title={errorMessage} />}
      <Button
        label={t(hasNextPackage ? 'share.import.nextFile' : 'common.done')}
        onPress={onClose}
      />
      {canUndo && <Button label={t('share.import.undo')} variant="plain" onPress={undoEdit} />}
    </>
  );
}
