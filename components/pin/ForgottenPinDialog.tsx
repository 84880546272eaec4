import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MessageDialog } from '@/components/ui/MessageDialog';
import { TextField } from '@/components/ui/TextField';
import type { PinResetState } from '@/lib/pin/pinLock';
import { formatDate } from '@/locales/formatDate';
import { completePinReset, requestPinReset } from '@/store/pinThunks';

interface ForgottenPinDialogProps {
  reset: PinResetState;
  onPinRemoved: () => void;
  onClose: () => void;
}

export function ForgottenPinDialog({
  reset,
  onPinRemoved,
  onClose,
}: ForgottenPinDialogProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { runWrite, errorMessage } = useWriteAction();
  switch (reset.status) {
    case 'none':
      return <ResetRequestDialog onCancel={onClose} />;
    case 'waiting':
      return (
        <MessageDialog
          title={t('pin.reset.pendingTitle')}
          message={t('pin.reset.waiting', {
            time: formatDate(reset.availableAtMs, 'dateAndTime', i18n.language),
          })}
          onClose={onClose}
        />
      );
    case 'available':
      return (
        <ConfirmDialog
          title={t('pin.removeTitle')}
          message={t('pin.reset.removeMessage')}
          confirmLabel={t('pin.remove')}
          errorMessage={errorMessage}
          onConfirm={() => runWrite(completePinReset(), onPinRemoved)}
          onCancel={onClose}
        />
      );
  }
}

function ResetRequestDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const { runWrite, errorMessage } = useWriteAction();
  const [text, setText] = useState('');
  const [isMismatched, setIsMismatched] = useState(false);
  const word = t('pin.reset.confirmationWord');

  function submitRequest(): void {
    const isMatch = text.trim().toUpperCase() === word;
    setIsMismatched(!isMatch);
    if (isMatch) runWrite(requestPinReset());
  }

  return (
    <ConfirmDialog
      title={t('pin.forgot')}
      message={t('pin.reset.explanation')}
      confirmLabel={t('pin.reset.start')}
      errorMessage={errorMessage}
      onConfirm={submitRequest}
      onCancel={onCancel}
    >
      <TextField
        label={t('pin.reset.confirmationLabel', { word })}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitRequest}
        autoCapitalize="characters"
        autoCorrect={false}
        errorMessage={isMismatched ? t('pin.reset.confirmationError', { word }) : undefined}
      />
    </ConfirmDialog>
  );
}
