import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { Button } from '@/components/ui/Button';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PinLock } from '@/lib/settings/settings';
import { verifyPin } from '@/store/pinThunks';

import { ForgottenPinDialog } from './ForgottenPinDialog';
import { PinKeypad } from './PinKeypad';
import { usePinTimeouts } from './usePinTimeouts';

interface PinPromptProps {
  lock: PinLock;
  /** Called after the correct PIN, or after a reset has removed the PIN. */
  onUnlock: () => void;
  onCancel: () => void;
}

export function PinPrompt({ lock, onUnlock, onCancel }: PinPromptProps): ReactNode {
  const { t } = useTranslation();
  const { runWrite, errorMessage: writeError } = useWriteAction();
  const { lockoutSeconds, reset } = usePinTimeouts(lock);
  const [isRejected, setIsRejected] = useState(false);
  const [isRecoveryOpen, setIsRecoveryOpen] = useState(false);

  const isLockedOut = lockoutSeconds > 0;
  const errorMessage = isRejected && lock.failureCount > 0 ? t('pin.wrong') : writeError;
  useAnnouncement(isLockedOut ? t('pin.lockoutAnnouncement') : errorMessage);

  function submitPin(pin: string): void {
    setIsRejected(false);
    runWrite(verifyPin(pin), (isAccepted) => (isAccepted ? onUnlock() : setIsRejected(true)));
  }

  if (isRecoveryOpen) {
    return (
      <ForgottenPinDialog
        reset={reset}
        onPinRemoved={onUnlock}
        onClose={() => setIsRecoveryOpen(false)}
      />
    );
  }
  return (
    <FullScreenModal
      title={t('pin.enter')}
      icon={LockKeyhole}
      onClose={onCancel}
      footer={
        <Button label={t('pin.forgot')} variant="plain" onPress={() => setIsRecoveryOpen(true)} />
      }
    >
      <PinKeypad
        errorMessage={isLockedOut ? t('pin.lockout', { seconds: lockoutSeconds }) : errorMessage}
        isDisabled={isLockedOut}
        onComplete={submitPin}
      />
    </FullScreenModal>
  );
}
