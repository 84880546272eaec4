import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { ProgressReporter } from '@/lib/packages/packageContent';
import type { ExportDestination } from '@/services/fileTransfer';
import type { FileDelivery } from '@/store/exportFile';

import { createProgressReporter } from './createProgressReporter';

export type ExportRunner = (
  destination: ExportDestination,
  reportProgress: ProgressReporter,
) => Promise<FileDelivery & { omissions?: string[] }>;

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'delivered'; destination: ExportDestination; fileName: string; omissions: string[] }
  | { status: 'failed'; error: unknown };

interface ExportTask {
  state: ExportState;
  startExport: (destination: ExportDestination) => Promise<void>;
  stopExport: () => void;
}

/** Runs one export at a time, and stops it on unmount. */
export function useExportTask(runExport: ExportRunner): ExportTask {
  const { device } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(destination: ExportDestination): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const releaseDisplay = device.keepDisplayAwake();
    const showProgress = (fraction: number): void => setState({ status: 'running', fraction });
    showProgress(0);
    try {
      const reportProgress = createProgressReporter(signal, showProgress);
      const { status, fileName, omissions = [] } = await runExport(destination, reportProgress);
      if (status === 'canceled') setState({ status: 'idle' });
      else setState({ status: 'delivered', destination, fileName, omissions });
    } catch (error) {
      if (!signal.aborted) console.warn(`Export to "${destination}" failed`, error);
      setState(signal.aborted ? { status: 'idle' } : { status: 'failed', error });
    } finally {
      controllerRef.current = null;
      releaseDisplay();
    }
  }

  return { state, startExport, stopExport: () => controllerRef.current?.abort() };
}
