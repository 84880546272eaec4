import { useEffect, useRef, useSyncExternalStore, type RefObject } from 'react';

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
let editorRefs: readonly EditorRef[] = [];
const listeners = new Set<() => void>();

function setEditorRefs(nextRefs: readonly EditorRef[]): void {
  editorRefs = nextRefs;
  listeners.forEach((notifyListener) => notifyListener());
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts an editor as open until the returned function is called. */
export function registerEditor(editorRef: EditorRef): () => void {
  setEditorRefs([...editorRefs, editorRef]);
  return () => setEditorRefs(editorRefs.filter((other) => other !== editorRef));
}

export function useEditorRegistration(handlers: EditorHandlers): void {
  const editorRef = useRef(handlers);
  useEffect(() => {
    editorRef.current = handlers;
  });
  useEffect(() => registerEditor(editorRef), []);
}

/** Returns the open editor that has the named handler. */
export function useEnclosingEditor(handlerName: keyof EditorHandlers): EditorRef | undefined {
  return useSyncExternalStore(addListener, () =>
    editorRefs.find(({ current }) => current[handlerName]),
  );
}

export function listCheckpoints(): EditorCheckpoint[] {
  return editorRefs.map(({ current }) => current.getCheckpoint());
}
