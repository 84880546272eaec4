import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { useImport } from './useImport';

export function ImportFileButton(): ReactNode {
  const { t } = useTranslation();
  const { pickAndImportFiles } = useImport();
  return <Button label={t('share.import.action')} variant="plain" onPress={pickAndImportFiles} />;
}
