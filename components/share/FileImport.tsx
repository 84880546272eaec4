import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { TaskProgress } from '@/components/ui/TaskProgress';
import type { InputFile } from '@/services/fileTransfer';

import { PackageImport } from './PackageImport';
import { RejectedFileNotices, RejectedFilesDialog } from './RejectedFiles';
import { useStagedImport } from './useStagedImport';

interface FileImportProps {
  files: InputFile[];
  onPickAgain: () => void;
  onClose: () => void;
}

/** Reads `files`, then takes the user through each package that they hold. */
export function FileImport({ files, onPickAgain, onClose }: FileImportProps): ReactNode {
  const { t } = useTranslation();
  const state = useStagedImport(files);
  const [packageIndex, setPackageIndex] = useState(0);

  if (state.status === 'starting') return null;
  if (state.status === 'reading') {
    return (
      <Sheet title={t('share.import.action')} onClose={onClose}>
        <TaskProgress
          label={t('share.import.progress', { count: files.length })}
          fraction={state.fraction}
          onStop={onClose}
        />
      </Sheet>
    );
  }

  const { packages, rejectedFiles, transaction } = state;
  const staged = packages[packageIndex];
  if (!staged)
    return (
      <RejectedFilesDialog files={rejectedFiles} onPickAgain={onPickAgain} onClose={onClose} />
    );
  const hasNextPackage = packageIndex + 1 < packages.length;
  return (
    <PackageImport
      key={packageIndex}
      staged={staged}
      transaction={transaction}
      notices={packageIndex === 0 && <RejectedFileNotices files={rejectedFiles} />}
      hasNextPackage={hasNextPackage}
      onClose={hasNextPackage ? () => setPackageIndex(packageIndex + 1) : onClose}
    />
  );
}
