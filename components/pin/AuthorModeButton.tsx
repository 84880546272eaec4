import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { Chip } from '@/components/ui/Chip';
import { MessageDialog } from '@/components/ui/MessageDialog';
import { BAR_MAX_TEXT_SCALE } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/selectors';
import { updateSettings } from '@/store/settingsThunks';

import { PinPrompt } from './PinPrompt';

export function AuthorModeButton(): ReactNode {
  const { t } = useTranslation();
  const lock = useAppSelector((state) => selectSettings(state).pinLock);
  const { runWrite, errorMessage, clearError } = useWriteAction();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function enterAuthorMode(): void {
    setIsPromptOpen(false);
    runWrite(updateSettings({ mode: 'author' }));
  }

  return (
    <>
      <Chip
        icon={lock ? Lock : Pencil}
        label={t('pin.authorMode')}
        color="secondaryText"
        maxTextScale={BAR_MAX_TEXT_SCALE}
        onPress={lock ? () => setIsPromptOpen(true) : enterAuthorMode}
      />
      {isPromptOpen && lock && (
        <PinPrompt lock={lock} onUnlock={enterAuthorMode} onCancel={() => setIsPromptOpen(false)} />
      )}
      {errorMessage && (
        <MessageDialog title={t('pin.authorMode')} message={errorMessage} onClose={clearError} />
      )}
    </>
  );
}
