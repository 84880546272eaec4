import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { buildBackupExport } from '@/lib/packages/exportContent';
import { selectSessionSummaries } from '@/store/selectors';

import { ExportSheet } from './ExportSheet';

/** Must be inside a `SummariesGate`. */
export function BackupSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const data = useAppSelector((state) => state.data);
  const summaries = useAppSelector(selectSessionSummaries);
  const [content] = useState(() => buildBackupExport(data, summaries));
  return (
    <ExportSheet title={t('share.backup.title')} content={content} onClose={onClose}>
      <Text color="secondaryText" isCentered>
        {t('share.backup.explanation')}
      </Text>
    </ExportSheet>
  );
}
