import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createDeferredScreen } from '@/components/deferred/createDeferredScreen';
import { useWriteAction } from '@/components/forms/useWriteAction';
import { MessageDialog } from '@/components/ui/MessageDialog';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/selectors';
import { switchToAuthorMode } from '@/store/settingsThunks';

const PinPrompt = createDeferredScreen('PinPrompt');

interface AuthorModeRequest {
  isLocked: boolean;
  /** True from the request until it is cancelled or its failure is dismissed. */
  isRequested: boolean;
  /** Enters Author mode, after the PIN if one is set. */
  requestAuthorMode: () => void;
  /** The PIN prompt or the message of a failed write, which the caller renders. */
  dialog: ReactNode;
}

export function useAuthorModeRequest(): AuthorModeRequest {
  const { t } = useTranslation();
  const lock = useAppSelector((state) => selectSettings(state).pinLock);
  const { runWrite, errorMessage, clearError } = useWriteAction();
  const [status, setStatus] = useState<'idle' | 'prompting' | 'writing'>('idle');

  function enterAuthorMode(): void {
    setStatus('writing');
    runWrite(switchToAuthorMode());
  }

  function cancelRequest(): void {
    clearError();
    setStatus('idle');
  }

  function renderDialog(): ReactNode {
    if (status === 'prompting' && lock) {
      return (
        <Suspense>
          <PinPrompt lock={lock} onUnlock={enterAuthorMode} onCancel={cancelRequest} />
        </Suspense>
      );
    }
    if (!errorMessage) return null;
    return (
      <MessageDialog title={t('pin.authorMode')} message={errorMessage} onClose={cancelRequest} />
    );
  }

  return {
    isLocked: lock !== undefined,
    isRequested: status !== 'idle',
    requestAuthorMode: lock ? () => setStatus('prompting') : enterAuthorMode,
    dialog: renderDialog(),
  };
}
