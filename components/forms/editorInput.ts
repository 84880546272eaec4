import { useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { InputFile } from '@/services/fileTransfer';
import type { ImageSource } from '@/services/images';

/** What an editor starts with that a URL cannot carry. */
interface EditorInput<Values = unknown> {
  /** Fields that differ from those of the saved or blank record. */
  initialValues?: Partial<Values>;
  /** The whole form, from a checkpoint. */
  restoredValues?: Values;
  files?: InputFile[];
  source?: ImageSource;
}

type OpenEditor = (
  pathname: string,
  input: EditorInput,
  method?: 'push' | 'replace' | 'navigate',
) => void;

const inputsById = new Map<string, EditorInput>();

export function useOpenEditor(): OpenEditor {
  const router = useRouter();
  const { crypto } = useServices();
  return useCallback(
    (pathname, input, method = 'push') => {
      const inputId = crypto.createId();
      inputsById.set(inputId, input);
      router[method]({ pathname, params: { inputId } });
    },
    [crypto, router],
  );
}

/** Returns what `useOpenEditor` passed to this screen. Empty after a page reload. */
export function useEditorInput<Values>(): EditorInput<Values> {
  const { inputId = '' } = useLocalSearchParams<{ inputId?: string }>();
  const [input] = useState(() => inputsById.get(inputId) ?? {});
  useEffect(() => {
    inputsById.delete(inputId);
  }, [inputId]);
  return input as EditorInput<Values>;
}
