import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { MAX_STUDENT_NAME_LENGTH } from '@/constants/limits';

import type { StudentNameForm } from './useStudentNameForm';

interface StudentNameInputProps {
  form: StudentNameForm;
  label: string;
  onSubmit: () => void;
}

export function StudentNameInput({ form, label, onSubmit }: StudentNameInputProps): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const isNameInUse = errors.name?.type === 'unique';
  return (
    <FormTextField
      control={form.control}
      name="name"
      label={label}
      characterLimit={MAX_STUDENT_NAME_LENGTH}
      requiredMessage={t(isNameInUse ? 'students.nameInUse' : 'students.nameRequired')}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
