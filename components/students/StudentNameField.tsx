import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/forms/DiscardDialog';
import { useWriteAction } from '@/components/forms/useWriteAction';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useExitGuard } from '@/hooks/useExitGuard';
import type { Student } from '@/lib/students/schemas';
import { addStudent, renameStudent, renameStudentIfUnambiguous } from '@/store/studentThunks';

import { StudentNameInput } from './StudentNameInput';
import { useStudentNameForm } from './useStudentNameForm';

/** Mounted only with unsaved text, because an exit guard also defers files from other apps. */
function UnsavedNameGuard(): ReactNode {
  return <DiscardDialog exitGuard={useExitGuard(true)} />;
}

interface StudentNameFieldProps {
  /** Absent until a name is entered or a lesson is played. */
  student: Student | undefined;
  /** Renders the controls below the field. */
  renderFooter?: (hasUnsavedName: boolean) => ReactNode;
}

export function StudentNameField({ student, renderFooter }: StudentNameFieldProps): ReactNode {
  const { t } = useTranslation();
  const form = useStudentNameForm(student);
  const { isDirty } = useFormState({ control: form.control });
  const { runWrite, errorMessage } = useWriteAction();
  const [ambiguousName, setAmbiguousName] = useState<string>();

  const submitName = form.handleSubmit(({ name }) =>
    runWrite(renameStudentIfUnambiguous(student, name), (isRenamed) =>
      isRenamed ? form.reset({ name }) : setAmbiguousName(name),
    ),
  );

  const question = student?.name ? 'rename' : 'firstName';
  const names = { oldName: student?.name ?? '', newName: ambiguousName ?? '' };
  return (
    <>
      <StudentNameInput form={form} label={t('students.name')} onSubmit={submitName} />
      <FieldError message={errorMessage} />
      {isDirty && <Button label={t('students.saveName')} onPress={submitName} />}
      {student && ambiguousName && (
        <ActionSheet
          title={t(`students.${question}.title`, names)}
          actions={[
            {
              icon: UserCheck,
              title: t('students.rename.same'),
              description: t(`students.${question}.sameDescription`, names),
              onPress: () => runWrite(renameStudent(student.id, ambiguousName)),
            },
            {
              icon: UserPlus,
              title: t('students.rename.new'),
              description: t(`students.${question}.newDescription`, names),
              onPress: () =>
                runWrite(addStudent(ambiguousName, { isActive: true }), () => form.reset()),
            },
          ]}
          onClose={() => setAmbiguousName(undefined)}
        />
      )}
      {isDirty && <UnsavedNameGuard />}
      {renderFooter?.(isDirty)}
    </>
  );
}
