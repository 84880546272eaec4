import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import type { RejectedFile } from '@/store/stageImportFiles';

import { describeImportError } from './errorMessages';

export function RejectedFileNotices({ files }: { files: RejectedFile[] }): ReactNode {
  const { t, i18n } = useTranslation();
  return files.map(({ fileName, error }, index) => {
    const { cause, advice } = describeImportError(error, i18n);
    const lines = [advice, fileName && t('share.import.fileName', { fileName })];
    return (
      <Notice key={index} tone="error" title={cause} message={lines.filter(Boolean).join('\n')} />
    );
  });
}

interface RejectedFilesDialogProps {
  files: RejectedFile[];
  onPickAgain: () => void;
  onClose: () => void;
}

export function RejectedFilesDialog({
  files,
  onPickAgain,
  onClose,
}: RejectedFilesDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('share.import.rejectedTitle')}
      confirmLabel={t('share.import.chooseAnother')}
      cancelLabel={t('common.close')}
      onConfirm={onPickAgain}
      onCancel={onClose}
    >
      <RejectedFileNotices files={files} />
    </ConfirmDialog>
  );
}
