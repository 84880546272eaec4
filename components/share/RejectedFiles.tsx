import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import type { RejectedFile } from '@/store/stageImportFiles';

import { describeImportError } from './errorMessages';

interface RejectedFileNoticesProps {
  files: RejectedFile[];
  /** Defaults to the cause of each rejection. */
  title?: string;
}

export function RejectedFileNotices({ files, title }: RejectedFileNoticesProps): ReactNode {
  const { t, i18n } = useTranslation();
  return files.map(({ fileName, error }, index) => {
    const { cause, advice } = describeImportError(error, i18n);
    const lines = [title && cause, advice, fileName && t('share.import.fileName', { fileName })];
    const message = lines.filter(Boolean).join('\n');
    return <Notice key={index} tone="error" title={title ?? cause} message={message} />;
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
