import uniqueId from 'lodash/uniqueId';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinGate } from '@/components/pin/PinGate';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useServices } from '@/hooks/useServices';
import { releaseFiles } from '@/lib/releaseFiles';

import { FileImport } from './FileImport';
import { pickImportFiles, type ImportRequest } from './importRequest';
import { RejectedFilesDialog } from './RejectedFiles';

interface ImportFlowProps {
  initialRequest: ImportRequest;
  onClose: () => void;
}

export function ImportFlow({ initialRequest, onClose }: ImportFlowProps): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const [{ request, key }, setCurrent] = useState({ request: initialRequest, key: 'initial' });

  function pickFiles(): void {
    pickImportFiles(filePicker, (picked) => setCurrent({ request: picked, key: uniqueId() }));
  }

  function cancelUnreadRequest(): void {
    if (request.type === 'files') void releaseFiles(request.files);
    onClose();
  }

  return (
    <PinGate onCancel={cancelUnreadRequest}>
      {request.type === 'pick' && (
        <ConfirmDialog
          title={t('share.import.action')}
          message={t('share.import.chooseMessage')}
          confirmLabel={t('share.import.choose')}
          onConfirm={pickFiles}
          onCancel={onClose}
        />
      )}
      {request.type === 'error' && (
        <RejectedFilesDialog
          files={[{ fileName: '', error: request.error }]}
          onPickAgain={pickFiles}
          onClose={onClose}
        />
      )}
      {request.type === 'files' && (
        <FileImport key={key} files={request.files} onPickAgain={pickFiles} onClose={onClose} />
      )}
    </PinGate>
  );
}
