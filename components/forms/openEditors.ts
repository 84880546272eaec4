import { useEffect, useRef, useSyncExternalStore, type RefObject } from 'react';

import { createRegistry } from '@/hooks/createRegistry';
import type { EditorCheckpoint } from '@/store/checkpointThunks';

interface EditorHandlers {
  getCheckpoint: () => EditorCheckpoint;
  /** Receives the cards that "Add pictures" saves while this editor is open. */
  onCardsSaved?: (cardIds: string[]) => void;
  /** Receives a category that is created while this editor is open. */
  onCategoryCreated?: (categoryId: string) => void;
}

type EditorRef = RefObject<EditorHandlers>;

/** Outermost first: a lesson editor can open a category editor, which can open "Add pictures". */
const editorRegistry = createRegistry<EditorRef>();

/** Counts an editor as open until the returned function is called. */
export const registerEditor = editorRegistry.addEntry;

export function useEditorRegistration(handlers: EditorHandlers): void {
  const editorRef = useRef(handlers);
  useEffect(() => {
    editorRef.current = handlers;
  });
  useEffect(() => registerEditor(editorRef), []);
}

/** Returns the open editor that has the named handler. */
export function useEnclosingEditor(handlerName: keyof EditorHandlers): EditorRef | undefined {
  return useSyncExternalStore(editorRegistry.addListener, () =>
    editorRegistry.listEntries().find(({ current }) => current[handlerName]),
  );
}

export function listCheckpoints(): EditorCheckpoint[] {
  return editorRegistry.listEntries().map(({ current }) => current.getCheckpoint());
}
