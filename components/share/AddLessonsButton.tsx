import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

import { useImport } from './useImport';

export function AddLessonsButton(props: Omit<ButtonProps, 'label' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const { pickAndImportFiles } = useImport();
  return (
    <Button
      label={t('share.import.addLessons')}
      variant="secondary"
      icon={FolderOpen}
      onPress={pickAndImportFiles}
      {...props}
    />
  );
}
