import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

interface FormTextFieldProps<T extends FieldValues> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<T>;
  name: FieldPathByValue<T, string | undefined>;
  characterLimit: number;
  requiredMessage?: string;
  /** Called for Enter on desktop. On a phone the return key only closes the keyboard. */
  onSubmit?: () => void;
}

/** A TextField bound to a form field whose schema comes from `createTextSchema`. */
export function FormTextField<T extends FieldValues>({
  control,
  name,
  requiredMessage,
  onSubmit,
  ...props
}: FormTextFieldProps<T>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const tooLongMessage = t('common.textTooLong', { maxLength: props.characterLimit });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      enterKeyHint="done"
      onSubmitEditing={Platform.OS === 'web' ? onSubmit : undefined}
      errorMessage={error && (error.type === 'maxLength' ? tooLongMessage : requiredMessage)}
      {...props}
    />
  );
}
