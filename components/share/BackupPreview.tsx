import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { planBackupRestore } from '@/lib/packages/mergeBackup';
import type { BackupContent } from '@/lib/packages/packageContent';
import { previewImport } from '@/lib/packages/previewImport';
import { restoreBackup } from '@/store/importThunks';
import { selectSessionSummaries } from '@/store/selectors';

import { describeImportPlan } from './describeImportPlan';
import { listImportWarnings } from './listWarnings';
import { PreviewLayout, type PreviewProps } from './PreviewLayout';
import { WarningList } from './WarningList';

export function BackupPreview({
  content,
  ...props
}: PreviewProps & { content: BackupContent }): ReactNode {
  const { t } = useTranslation();
  const data = useAppSelector((state) => state.data);
  const summaries = useAppSelector(selectSessionSummaries);
  const [preview] = useState(() =>
    previewImport(data, planBackupRestore(data, summaries, content)),
  );
  return (
    <PreviewLayout
      {...props}
      content={content}
      createThunk={(options) => restoreBackup(content, options)}
    >
      <WarningList
        title={t('share.import.restoreWarning')}
        warnings={listImportWarnings(preview, t)}
      />
      <Text variant="bodyStrong" isCentered>
        {describeImportPlan(preview.plan, props.restoredMediaCount, t)}
      </Text>
      <Text color="secondaryText" isCentered>
        {t('share.import.backupEffect')}
      </Text>
    </PreviewLayout>
  );
}
