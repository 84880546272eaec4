import { useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { InputFile } from '@/services/fileTransfer';
import type { ImageSource } from '@/services/images';
import type { EditorDraft } from '@/store/editorDraftThunks';

/** What an editor starts with that a URL cannot carry. */
export interface EditorInput<Values = unknown> {
  values?: Values;
  files?: InputFile[];
  source?: ImageSource;
}

interface EditorHandlers {
  getValues: () => unknown;
  /** Receives the ids of the records that an editor opened from this one has saved. */
  onNestedSave?: (ids: string[]) => void;
}

interface OpenEditor {
  pathname: string;
  handlersRef: { current: EditorHandlers };
}

const inputsById = new Map<string, EditorInput>();
/** Outermost first: a lesson editor can open a category editor, which can open "Add pictures". */
const openEditors: OpenEditor[] = [];

export function listEditorDrafts(): EditorDraft[] {
  return openEditors.map(({ pathname, handlersRef }) => ({
    pathname,
    values: handlersRef.current.getValues(),
  }));
}

export function useOpenEditor(): (
  pathname: string,
  input: EditorInput,
  method?: 'push' | 'replace',
) => void {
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

/** Registers the editor as open. The returned function calls the enclosing one's `onNestedSave`. */
export function useEditorRegistration(
  pathname: string,
  handlers: EditorHandlers,
): (ids: string[]) => void {
  const handlersRef = useRef(handlers);

  useEffect(() => {
    handlersRef.current = handlers;
  });

  useEffect(() => {
    const editor = { pathname, handlersRef };
    openEditors.push(editor);
    return () => {
      openEditors.splice(openEditors.indexOf(editor), 1);
    };
  }, [pathname]);

  return (ids) => {
    const index = openEditors.findIndex((editor) => editor.handlersRef === handlersRef);
    openEditors[index - 1]?.handlersRef.current.onNestedSave?.(ids);
  };
}
