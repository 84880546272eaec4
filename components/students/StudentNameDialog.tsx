import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { AppThunk } from '@/store/types';

import { StudentNameInput } from './StudentNameInput';
import { useStudentNameForm } from './useStudentNameForm';

interface StudentNameDialogProps {
  title: string;
  message?: string;
  saveName: (name: string) => AppThunk<Promise<unknown>>;
  onSaved: () => void;
  onCancel: () => void;
}

export function StudentNameDialog({
  saveName,
  onSaved,
  ...dialogProps
}: StudentNameDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useStudentNameForm();
  const { runWrite, errorMessage } = useWriteAction();
  const submitName = form.handleSubmit(({ name }) => runWrite(saveName(name), onSaved));
  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel={t('common.save')}
      errorMessage={errorMessage}
      onConfirm={submitName}
    >
      <StudentNameInput form={form} label={t('students.shortName')} onSubmit={submitName} />
    </ConfirmDialog>
  );
}
