import { useState, type ReactNode } from 'react';

import type { InputFile } from '@/services/fileTransfer';

import { ImportSheet } from './ImportSheet';
import { ReadFractionContext } from './ReadProgress';
import { RejectedFilesDialog } from './RejectedFiles';
import { useStagedImport } from './useStagedImport';

interface FileImportProps {
  files: InputFile[];
  onPickAgain: () => void;
  onClose: () => void;
}

/** Reads `files`, then takes the user through each package that they hold. */
export function FileImport({ files, onPickAgain, onClose }: FileImportProps): ReactNode {
  const { state, readFraction } = useStagedImport(files);
  const [packageIndex, setPackageIndex] = useState(0);
  if (state.status === 'starting') return null;

  const pendingImport = state.status === 'staged' ? state : undefined;
  if (pendingImport?.packages.length === 0) {
    const { rejectedFiles } = pendingImport;
    return (
      <RejectedFilesDialog files={rejectedFiles} onPickAgain={onPickAgain} onClose={onClose} />
    );
  }
  return (
    <ReadFractionContext value={readFraction}>
      <ImportSheet
        key={packageIndex}
        fileCount={files.length}
        pendingImport={pendingImport}
        packageIndex={packageIndex}
        onNextPackage={() => setPackageIndex(packageIndex + 1)}
        onClose={onClose}
      />
    </ReadFractionContext>
  );
}
