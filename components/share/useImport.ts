import { createContext, useContext } from 'react';

import type { InputFile } from '@/services/fileTransfer';

export interface ImportActions {
  /** Opens the import flow as soon as no lesson, editor or sheet is open. Releases `files`. */
  importFiles: (files: InputFile[]) => void;
  pickAndImportFiles: () => void;
  /** Tells the user that an incoming file could not be read. */
  reportError: (error: unknown) => void;
}

export const ImportContext = createContext<ImportActions | null>(null);

export function useImport(): ImportActions {
  const actions = useContext(ImportContext);
  if (!actions) throw new Error('useImport was called outside ImportProvider');
  return actions;
}
