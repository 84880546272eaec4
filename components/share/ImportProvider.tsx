import uniqueId from 'lodash/uniqueId';
import { Suspense, useCallback, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';

import { createDeferredScreen } from '@/components/deferred/createDeferredScreen';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCanInterrupt } from '@/hooks/useInterruptionLock';
import { useServices } from '@/hooks/useServices';
import { selectSettings } from '@/store/selectors';

import { pickImportFiles, type ImportRequest } from './importRequest';
import { ImportContext, type ImportActions } from './useImport';

const ImportFlow = createDeferredScreen('ImportFlow');

interface QueuedRequest {
  id: string;
  request: ImportRequest;
}

/** Runs every import, one at a time, over whichever screen is open. */
export function ImportProvider({ children }: { children: ReactNode }): ReactNode {
  const { filePicker, incomingFiles } = useServices();
  const hasPin = useAppSelector((state) => selectSettings(state).pinLock !== undefined);
  const canInterrupt = useCanInterrupt();
  const [[first], setQueue] = useState<QueuedRequest[]>([]);
  // The flow's own sheets take the interruption lock, so a started request stays open.
  const [startedId, setStartedId] = useState<string>();
  if (first && first.id !== startedId && canInterrupt) setStartedId(first.id);

  const enqueueRequest = useCallback((request: ImportRequest) => {
    const id = uniqueId();
    setQueue((queue) => [...queue, { id, request }]);
  }, []);

  const actions = useMemo(
    (): ImportActions => ({
      importFiles: (files) => enqueueRequest({ type: 'files', files }),
      reportError: (error) => enqueueRequest({ type: 'error', error }),
      pickAndImportFiles: () =>
        hasPin ? enqueueRequest({ type: 'pick' }) : pickImportFiles(filePicker, enqueueRequest),
    }),
    [enqueueRequest, filePicker, hasPin],
  );

  // Subscribes before any screen's effect, because only the newest listener receives files.
  useLayoutEffect(
    () => incomingFiles.addFilesListener(actions.importFiles, actions.reportError),
    [actions, incomingFiles],
  );

  return (
    <ImportContext value={actions}>
      {children}
      {first && first.id === startedId && (
        <Suspense>
          <ImportFlow
            key={first.id}
            initialRequest={first.request}
            onClose={() => setQueue((queue) => queue.filter((queued) => queued !== first))}
          />
        </Suspense>
      )}
    </ImportContext>
  );
}
