import { useEffect, useState } from 'react';

import { SPINNER_DELAY_MS } from '@/constants/motion';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { InputFile } from '@/services/fileTransfer';
import { beginImport, type ImportTransaction } from '@/store/importTransaction';
import { stageImportFiles, type StagedImport } from '@/store/stageImportFiles';

import { createProgressReporter } from './createProgressReporter';

export interface PendingImport extends StagedImport {
  transaction: ImportTransaction;
}

/** `starting` lasts at most SPINNER_DELAY_MS, so that a small file shows no progress bar. */
type StagingState =
  { status: 'starting' } | { status: 'reading' } | ({ status: 'staged' } & PendingImport);

/** Reads `files` once. Unmounting stops the read and deletes the media that were not imported. */
export function useStagedImport(files: InputFile[]): { state: StagingState; readFraction: number } {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [state, setState] = useState<StagingState>({ status: 'starting' });
  const [readFraction, setReadFraction] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const transaction = dispatch(beginImport());
    const reportProgress = createProgressReporter(controller.signal, setReadFraction);

    async function stageFiles(): Promise<void> {
      const releaseDisplay = device.keepDisplayAwake();
      const timerId = setTimeout(() => setState({ status: 'reading' }), SPINNER_DELAY_MS);
      try {
        const staged = await dispatch(stageImportFiles(files, transaction, reportProgress));
        if (staged.packages.length === 0) await transaction.closeImport();
        setState({ status: 'staged', transaction, ...staged });
      } catch (error) {
        if (!controller.signal.aborted) throw error;
      } finally {
        clearTimeout(timerId);
        releaseDisplay();
      }
    }

    const staging = stageFiles();
    return () => {
      controller.abort();
      void staging.finally(() => transaction.closeImport());
    };
  }, [device, dispatch, files]);

  return { state, readFraction };
}
