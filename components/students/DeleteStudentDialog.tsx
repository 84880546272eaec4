import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '@/components/forms/DeleteDialog';
import { RadioGroup } from '@/components/ui/RadioGroup';
import type { Student } from '@/lib/students/schemas';
import { deleteStudent } from '@/store/studentThunks';

import { formatStudentName } from './formatStudentName';

const RESULT_CHOICES = ['keepResults', 'deleteResults'] as const;

interface DeleteStudentDialogProps {
  student: Student;
  sessionCount: number;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteStudentDialog({
  student,
  sessionCount,
  onDeleted,
  onCancel,
}: DeleteStudentDialogProps): ReactNode {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<(typeof RESULT_CHOICES)[number]>('keepResults');
  const name = formatStudentName(student.name, t);
  const options = {
    isDeletingResults: choice === 'deleteResults',
    undoMessage: t('students.delete.done', { name }),
  };
  return (
    <DeleteDialog
      title={t('students.delete.title', { name })}
      message={t('students.delete.message')}
      createThunk={() => deleteStudent(student.id, options)}
      onDeleted={onDeleted}
      onCancel={onCancel}
    >
      {sessionCount > 0 && (
        <RadioGroup
          label={t('students.delete.results')}
          options={RESULT_CHOICES.map((value) => ({
            value,
            label: t(`students.delete.${value}`, { count: sessionCount }),
          }))}
          value={choice}
          onChange={setChoice}
        />
      )}
    </DeleteDialog>
  );
}
