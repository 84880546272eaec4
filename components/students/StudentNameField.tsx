import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/forms/DiscardDialog';
import { useWriteAction } from '@/components/forms/useWriteAction';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useExitGuard } from '@/hooks/useExitGuard';
import type { Student } from '@/lib/students/schemas';
import { addStudent, renameStudent, renameUnlessAmbiguous } from '@/store/studentThunks';

import { StudentNameInput } from './StudentNameInput';
import { useStudentNameForm } from './useStudentNameForm';

/** `student` is absent until a name is entered or a lesson is played. */
export function StudentNameField({ student }: { student: Student | undefined }): ReactNode {
  const { t } = useTranslation();
  const form = useStudentNameForm(student?.name ?? '');
  const { isDirty } = form.formState;
  const exitGuard = useExitGuard(isDirty);
  const { runWrite, errorMessage } = useWriteAction();
  const [ambiguousName, setAmbiguousName] = useState<string>();

  const submitName = form.handleSubmit(({ name }) =>
    runWrite(renameUnlessAmbiguous(student, name), (isRenamed) =>
      isRenamed ? form.reset({ name }) : setAmbiguousName(name),
    ),
  );

  const names = { oldName: student?.name ?? '', newName: ambiguousName ?? '' };
  return (
    <>
      <StudentNameInput form={form} label={t('students.name')} onSubmit={submitName} />
      <FieldError message={errorMessage} />
      {isDirty && <Button label={t('students.saveName')} onPress={submitName} />}
      {student && ambiguousName && (
        <ActionSheet
          title={t('students.rename.title', names)}
          actions={[
            {
              title: t('students.rename.same'),
              description: t('students.rename.sameDescription', names),
              onPress: () => runWrite(renameStudent(student.id, ambiguousName)),
            },
            {
              title: t('students.rename.new'),
              description: t('students.rename.newDescription', names),
              onPress: () =>
                runWrite(addStudent(ambiguousName, { isActive: true }), () => form.reset()),
            },
          ]}
          onClose={() => setAmbiguousName(undefined)}
        />
      )}
      <DiscardDialog exitGuard={exitGuard} />
    </>
  );
}
