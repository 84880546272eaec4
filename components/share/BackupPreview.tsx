import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { BackupContent } from '@/lib/packages/packageContent';
import { restoreBackup } from '@/store/importThunks';

import { PreviewSheet, type PreviewProps } from './PreviewSheet';

export function BackupPreview({
  content,
  ...props
}: PreviewProps & { content: BackupContent }): ReactNode {
  const { t } = useTranslation();
  return (
    <PreviewSheet
      {...props}
      content={content}
      createThunk={(options) => restoreBackup(content, options)}
    >
      <Text color="secondaryText" isCentered>
        {t('share.import.backupEffect')}
      </Text>
    </PreviewSheet>
  );
}
