import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { MessageDialog } from '@/components/ui/MessageDialog';
import { useLayout } from '@/components/ui/useLayout';
import { BAR_MAX_TEXT_SCALE } from '@/constants/theme';
import { updateSettings } from '@/store/settingsThunks';

export function StudentModeButton(): ReactNode {
  const { t } = useTranslation();
  const { hasSidebar } = useLayout();
  const { runWrite, errorMessage, clearError } = useWriteAction();
  const controlProps = {
    icon: Smile,
    label: t('navigation.studentMode'),
    maxTextScale: BAR_MAX_TEXT_SCALE,
    onPress: () => runWrite(updateSettings({ mode: 'student', isStudentChoicePending: true })),
  };
  return (
    <>
      {hasSidebar ? (
        <Button {...controlProps} variant="secondary" />
      ) : (
        <Chip {...controlProps} color="primary" />
      )}
      {errorMessage && (
        <MessageDialog title={controlProps.label} message={errorMessage} onClose={clearError} />
      )}
    </>
  );
}
