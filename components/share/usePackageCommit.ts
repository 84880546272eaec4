import { useState } from 'react';

import { useWriteAction } from '@/components/forms/useWriteAction';
import type { ImportPlan } from '@/lib/packages/importPlan';
import type { CommitOptions, ImportThunk } from '@/store/importThunks';

export interface PackageCommit {
  /** What was written. Absent until the import has succeeded. */
  plan: ImportPlan | undefined;
  isSaving: boolean;
  errorMessage: string | undefined;
  startCommit: (createThunk: (options: CommitOptions) => ImportThunk) => void;
}

export function usePackageCommit(options: CommitOptions): PackageCommit {
  const { runWrite, errorMessage } = useWriteAction();
  const [hasStarted, setHasStarted] = useState(false);
  const [plan, setPlan] = useState<ImportPlan>();
  return {
    plan,
    errorMessage,
    isSaving: hasStarted && !plan && errorMessage === undefined,
    startCommit(createThunk) {
      setHasStarted(true);
      runWrite(createThunk(options), setPlan);
    },
  };
}
