import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { buildBackupExport } from '@/lib/packages/exportContent';
import type { ExportDestination } from '@/services/fileTransfer';
import { recordBackup } from '@/store/exportPackage';
import { selectSessionSummaries } from '@/store/selectors';

import { ExportSheet } from './ExportSheet';

/** Must be inside a `SummariesGate`. */
export function BackupSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const data = useAppSelector((state) => state.data);
  const summaries = useAppSelector(selectSessionSummaries);
  const isReadOnly = useAppSelector((state) => state.storage.status === 'readOnly');
  const [content] = useState(() => buildBackupExport(data, summaries));
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  const { runWrite, errorMessage } = useWriteAction();

  function handleDelivery(destination: ExportDestination, hasOmissions: boolean): void {
    if (isReadOnly) return;
    // A share sheet closes the same way whether or not the file was saved.
    const isDeliveryConfirmed = destination !== 'shareSheet' && !hasOmissions;
    setIsUnconfirmed(!isDeliveryConfirmed);
    if (isDeliveryConfirmed) runWrite(recordBackup());
  }

  return (
    <ExportSheet
      title={t('share.backup.title')}
      content={content}
      onDelivered={handleDelivery}
      outcomeAction={
        isUnconfirmed && (
          <Button
            label={t('share.backup.confirm')}
            onPress={() => runWrite(recordBackup(), onClose)}
          />
        )
      }
      onClose={onClose}
    >
      {isReadOnly && <Notice tone="warning" title={t('share.backup.readOnly')} isAnnounced />}
      {errorMessage !== undefined && <Notice tone="error" title={t('share.backup.dateNotSaved')} />}
      <Text color="secondaryText" isCentered>
        {t('share.backup.explanation')}
      </Text>
    </ExportSheet>
  );
}
