import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '@/components/forms/DeleteDialog';
import type { Student } from '@/lib/students/schemas';
import { mergeStudent } from '@/store/mergeStudent';

import { formatStudentName } from './formatStudentName';

interface MergeStudentDialogProps {
  source: Student;
  target: Student;
  onMerged: () => void;
  onCancel: () => void;
}

export function MergeStudentDialog({
  source,
  target,
  onMerged,
  onCancel,
}: MergeStudentDialogProps): ReactNode {
  const { t } = useTranslation();
  const names = {
    sourceName: formatStudentName(source.name, t),
    targetName: formatStudentName(target.name, t),
  };
  return (
    <DeleteDialog
      title={t('students.merge.title', names)}
      message={t('students.merge.message', names)}
      confirmLabel={t('students.merge.confirm')}
      stepKey="confirmation"
      createThunk={() => mergeStudent(source.id, target.id, t('students.merge.done', names))}
      onDeleted={onMerged}
      onCancel={onCancel}
    />
  );
}
