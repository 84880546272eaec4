import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { MessageDialog } from '@/components/ui/MessageDialog';
import { useLayout } from '@/components/ui/useLayout';
import { BAR_MAX_TEXT_SCALE } from '@/constants/theme';
import { updateSettings } from '@/store/settingsThunks';

export function StudentModeButton({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { hasSidebar } = useLayout();
  const { runWrite, errorMessage, clearError } = useWriteAction();
  const controlProps = {
    icon: Smile,
    label: t('navigation.studentMode'),
    onPress: () => runWrite(updateSettings({ mode: 'student', isStudentChoicePending: true })),
  };

  function renderControl(): ReactNode {
    if (isCompact) return <IconButton {...controlProps} isOutlined />;
    if (hasSidebar)
      return <Button {...controlProps} variant="secondary" maxTextScale={BAR_MAX_TEXT_SCALE} />;
    return <Chip {...controlProps} color="primary" maxTextScale={BAR_MAX_TEXT_SCALE} />;
  }

  return (
    <>
      {renderControl()}
      {errorMessage && (
        <MessageDialog title={controlProps.label} message={errorMessage} onClose={clearError} />
      )}
    </>
  );
}
