import { yupResolver } from '@hookform/resolvers/yup';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';

import { useExitGuard, type ExitGuard } from '@/hooks/useExitGuard';
import { useServices } from '@/hooks/useServices';
import type { InputFile } from '@/services/fileTransfer';

import { useEditorInput } from './editorInput';

export interface EditorForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  hasChanges: boolean;
  exitGuard: ExitGuard;
  closeAfterSave: () => void;
  /** An image that was picked for this editor before it opened. */
  initialFile: InputFile | undefined;
  setField: <Name extends FieldPath<Values>>(
    name: Name,
    value: FieldPathValue<Values, Name>,
  ) => void;
}

/** A validated form that asks before it is left with values other than `savedValues`. */
export function useEditorForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  getSavedValues: () => Values,
): EditorForm<Values> {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const input = useEditorInput<Values>();
  const [savedValues] = useState(getSavedValues);
  const form = useForm<Values>({
    resolver: yupResolver(schema),
    defaultValues: (input.restoredValues ?? {
      ...savedValues,
      ...input.initialValues,
    }) as DefaultValues<Values>,
  });
  const hasChanges = useWatch({
    control: form.control,
    compute: (values: Values) => !isEqual(values, savedValues),
  });
  const exitGuard = useExitGuard(hasChanges);

  return {
    form,
    hasChanges,
    exitGuard,
    closeAfterSave: () => {
      void screenReader.announceText(t('common.saved'));
      exitGuard.exitWithoutConfirmation();
    },
    initialFile: input.files?.[0],
    setField: (name, value) =>
      form.setValue(name, value, { shouldValidate: form.getFieldState(name).invalid }),
  };
}
