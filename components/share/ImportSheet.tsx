import noop from 'lodash/noop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/useAppStore';
import { hasChanges } from '@/lib/packages/importPlan';
import { planRedundantImport } from '@/lib/packages/mergeResults';
import { selectSessionSummaries } from '@/store/selectors';

import { ImportReport } from './ImportReport';
import { ImportReportActions } from './ImportReportActions';
import { listImportOmissions } from './listWarnings';
import { PackagePreview } from './PackagePreview';
import { ReadProgress } from './ReadProgress';
import { RejectedFileNotices } from './RejectedFiles';
import { usePackageCommit } from './usePackageCommit';
import type { PendingImport } from './useStagedImport';
import { WarningList } from './WarningList';

interface ImportSheetProps {
  fileCount: number;
  /** Absent while the files are read. */
  pendingImport: PendingImport | undefined;
  packageIndex: number;
  onNextPackage: () => void;
  onClose: () => void;
}

/**
 * The progress, the preview and the report of one package. Every step returns a Sheet, so React
 * keeps one modal open. Results with nothing new skip the preview.
 */
export function ImportSheet({
  fileCount,
  pendingImport,
  packageIndex,
  onNextPackage,
  onClose,
}: ImportSheetProps): ReactNode {
  const { t } = useTranslation();
  const summaries = useAppSelector(selectSessionSummaries);
  const commit = usePackageCommit();

  const staged = pendingImport?.packages[packageIndex];
  if (!staged) {
    return (
      <Sheet stepKey="progress" title={t('share.import.action')} onClose={onClose}>
        <ReadProgress fileCount={fileCount} onStop={onClose} />
      </Sheet>
    );
  }

  const { packages, rejectedFiles, transaction } = pendingImport;
  const { content, restoredMediaCount } = staged;
  const hasNextPackage = packageIndex + 1 < packages.length;
  const finishPackage = hasNextPackage ? onNextPackage : onClose;
  const reportTitle = t(`share.import.reportTitles.${content.packageType}`);
  const rejectionNotices = packageIndex === 0 && (
    <RejectedFileNotices title={t('share.import.skippedTitle')} files={rejectedFiles} />
  );
  const omissionsNotice = (
    <WarningList title={t('share.omissions.title')} warnings={listImportOmissions(staged, t)} />
  );
  const redundantPlan = commit.hasStarted ? undefined : planRedundantImport(summaries, content);
  const plan = commit.plan ?? redundantPlan;

  if (!plan) {
    return (
      <Sheet
        stepKey="preview"
        title={t(`share.import.previewTitles.${content.packageType}`)}
        onClose={commit.isSaving ? noop : onClose}
      >
        {rejectionNotices}
        {omissionsNotice}
        <PackagePreview
          content={content}
          restoredMediaCount={restoredMediaCount}
          commit={commit}
          commitOptions={{ transaction, undoMessage: reportTitle }}
          cancelLabel={t(hasNextPackage ? 'share.import.skipFile' : 'common.cancel')}
          onCancel={finishPackage}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      stepKey="report"
      title={
        hasChanges(plan) || restoredMediaCount > 0 ? reportTitle : t('share.import.nothingNew')
      }
      onClose={finishPackage}
      footer={
        <ImportReportActions plan={plan} hasNextPackage={hasNextPackage} onClose={finishPackage} />
      }
    >
      <ImportReport
        packageType={content.packageType}
        plan={plan}
        restoredMediaCount={restoredMediaCount}
      />
      {redundantPlan && rejectionNotices}
      {omissionsNotice}
    </Sheet>
  );
}
