import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/forms/DiscardDialog';
import { FormTextField } from '@/components/forms/FormTextField';
import { useWriteAction } from '@/components/forms/useWriteAction';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MAX_SESSION_NOTE_LENGTH } from '@/constants/limits';
import { sessionNoteFormSchema } from '@/lib/results/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { updateSession } from '@/store/resultThunks';

interface SessionNoteDialogProps {
  summary: SessionSummary;
  onClose: () => void;
}

export function SessionNoteDialog({ summary, onClose }: SessionNoteDialogProps): ReactNode {
  const { t } = useTranslation();
  const { runWrite, errorMessage } = useWriteAction();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(sessionNoteFormSchema),
    defaultValues: { note: summary.note ?? '' },
  });
  const { isDirty } = useFormState({ control });
  const [isExitPending, setIsExitPending] = useState(false);
  if (isExitPending) {
    const cancelExit = (): void => setIsExitPending(false);
    return <DiscardDialog exitGuard={{ isExitPending, confirmExit: onClose, cancelExit }} />;
  }
  return (
    <ConfirmDialog
      title={t('results.session.noteTitle')}
      message={t('results.session.noteHint')}
      confirmLabel={t('common.save')}
      errorMessage={errorMessage}
      onConfirm={handleSubmit(({ note }) =>
        runWrite(updateSession(summary.id, { note: note || undefined }), onClose),
      )}
      onCancel={isDirty ? () => setIsExitPending(true) : onClose}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('results.session.note')}
        characterLimit={MAX_SESSION_NOTE_LENGTH}
        multiline
        numberOfLines={4}
      />
    </ConfirmDialog>
  );
}
