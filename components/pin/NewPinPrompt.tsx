import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { setPin } from '@/store/pinThunks';

import { PinKeypad } from './PinKeypad';

type Step = { type: 'choose' | 'mismatch' } | { type: 'repeat'; pin: string };

/** Asks for a new PIN twice, and stores it when both entries agree. */
export function NewPinPrompt({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { runWrite, errorMessage: writeError } = useWriteAction();
  const [step, setStep] = useState<Step>({ type: 'choose' });
  const errorMessage = step.type === 'mismatch' ? t('pin.mismatch') : writeError;
  useAnnouncement(errorMessage ?? (step.type === 'repeat' ? t('pin.repeat') : undefined));

  function submitPin(pin: string): void {
    if (step.type !== 'repeat') return setStep({ type: 'repeat', pin });
    if (pin !== step.pin) return setStep({ type: 'mismatch' });
    runWrite(setPin(pin), () => {
      void screenReader.announceText(t('pin.saved'));
      onClose();
    });
  }

  return (
    <FullScreenModal
      title={t(step.type === 'repeat' ? 'pin.repeat' : 'pin.choose')}
      icon={KeyRound}
      onClose={onClose}
    >
      <PinKeypad errorMessage={errorMessage} onComplete={submitPin} />
    </FullScreenModal>
  );
}
