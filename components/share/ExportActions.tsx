import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';

import { getExportErrorMessage } from './errorMessages';
import { useExportTask, type ExportRunner, type ExportState } from './useExportTask';
import { WarningList } from './WarningList';

const DESTINATION_ICONS = { shareSheet: Share, directory: FolderDown, download: Download };

interface ExportActionsProps {
  runExport: ExportRunner;
  isDisabled?: boolean;
  /** Shown below the outcome once a file is delivered. */
  outcomeAction?: ReactNode;
  /** Adds a button that closes the enclosing sheet. */
  onClose?: () => void;
}

/** One button for each destination that this platform has, with progress and the outcome. */
export function ExportActions({
  runExport,
  isDisabled,
  outcomeAction,
  onClose,
}: ExportActionsProps): ReactNode {
  const { t } = useTranslation();
  const { fileExporter } = useServices();
  const { state, startExport, stopExport } = useExportTask(runExport);
  useAnnouncement(state.status === 'running' ? t('share.export.progress') : undefined);

  if (state.status === 'running') {
    return (
      <TaskProgress
        label={t('share.export.progress')}
        fraction={state.fraction}
        onStop={stopExport}
      />
    );
  }
  const isDelivered = state.status === 'delivered';
  return (
    <>
      <ExportOutcome state={state} />
      {isDelivered && outcomeAction}
      {fileExporter.destinations.map((destination, index) => (
        <Button
          key={destination}
          label={t(`share.export.destinations.${destination}`)}
          icon={DESTINATION_ICONS[destination]}
          variant={index === 0 && !isDelivered ? 'primary' : 'secondary'}
          isDisabled={isDisabled}
          onPress={() => void startExport(destination)}
        />
      ))}
      {onClose && (
        <Button
          label={t(isDelivered ? 'common.done' : 'common.cancel')}
          variant="plain"
          onPress={onClose}
        />
      )}
    </>
  );
}

function ExportOutcome({ state }: { state: ExportState }): ReactNode {
  const { t, i18n } = useTranslation();
  if (state.status === 'failed') {
    return <Notice tone="error" title={getExportErrorMessage(state.error, i18n)} />;
  }
  if (state.status !== 'delivered') return null;
  return (
    <>
      <WarningList title={t('share.export.incomplete')} warnings={state.omissions} />
      <Notice
        // A share sheet does not report whether the file was sent.
        tone={state.destination === 'shareSheet' ? 'info' : 'success'}
        title={t(`share.export.delivered.${state.destination}`)}
        message={state.fileName}
        isAnnounced
      />
    </>
  );
}
