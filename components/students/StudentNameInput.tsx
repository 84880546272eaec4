import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { MAX_STUDENT_NAME_LENGTH } from '@/constants/limits';

import type { StudentNameForm } from './useStudentNameForm';

interface StudentNameInputProps {
  form: StudentNameForm;
  onSubmit: () => void;
}

export function StudentNameInput({ form, onSubmit }: StudentNameInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name="name"
      label={t('students.name')}
      characterLimit={MAX_STUDENT_NAME_LENGTH}
      requiredMessage={t('students.nameRequired')}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
