import { useState } from 'react';

import { useWriteAction } from '@/components/forms/useWriteAction';
import type { ImportPlan } from '@/lib/packages/importPlan';
import type { ImportThunk } from '@/store/importThunks';

export interface PackageCommit {
  /** What was written. Absent until the import has succeeded. */
  plan: ImportPlan | undefined;
  hasStarted: boolean;
  isSaving: boolean;
  errorMessage: string | undefined;
  startCommit: (thunk: ImportThunk) => void;
}

export function usePackageCommit(): PackageCommit {
  const { runWrite, errorMessage } = useWriteAction();
  const [hasStarted, setHasStarted] = useState(false);
  const [plan, setPlan] = useState<ImportPlan>();
  return {
    plan,
    errorMessage,
    hasStarted,
    isSaving: hasStarted && !plan && errorMessage === undefined,
    startCommit(thunk) {
      setHasStarted(true);
      runWrite(thunk, setPlan);
    },
  };
}
