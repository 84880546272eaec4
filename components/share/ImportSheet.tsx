import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import { planRedundantImport } from '@/lib/packages/mergeResults';
import type { StagedPackage } from '@/lib/packages/stagedPackage';
import type { ImportTransaction } from '@/store/importTransaction';
import { selectSessionSummaries } from '@/store/selectors';

import { BackupPreview } from './BackupPreview';
import { ImportReport } from './ImportReport';
import { LessonsPreview } from './LessonsPreview';
import { listImportOmissions } from './listWarnings';
import type { PreviewProps } from './PreviewSheet';
import { ResultsPreview } from './ResultsPreview';
import { usePackageCommit } from './usePackageCommit';
import { WarningList } from './WarningList';

interface PackageImportProps {
  staged: StagedPackage;
  transaction: ImportTransaction;
  /** Shown at the top of the preview. */
  notices: ReactNode;
  hasNextPackage: boolean;
  onClose: () => void;
}

/** The preview of one package, then its report. Results with nothing new skip the preview. */
export function PackageImport({
  staged,
  transaction,
  notices,
  hasNextPackage,
  onClose,
}: PackageImportProps): ReactNode {
  const { t } = useTranslation();
  const { content, restoredMediaCount } = staged;
  const reportTitle = t(`share.import.reportTitles.${content.packageType}`);
  const commit = usePackageCommit({ transaction, undoMessage: reportTitle });
  const summaries = useAppSelector(selectSessionSummaries);
  const [redundantPlan] = useState(() =>
    content.packageType === 'results'
      ? planRedundantImport(summaries, content.sessions)
      : undefined,
  );
  const omissionsNotice = (
    <WarningList title={t('share.omissions.title')} warnings={listImportOmissions(staged, t)} />
  );

  const plan = commit.plan ?? redundantPlan;
  if (plan) {
    return (
      <ImportReport
        title={reportTitle}
        packageType={content.packageType}
        plan={plan}
        restoredMediaCount={restoredMediaCount}
        hasNextPackage={hasNextPackage}
        onClose={onClose}
      >
        {redundantPlan && notices}
        {omissionsNotice}
      </ImportReport>
    );
  }

  const previewProps: PreviewProps = {
    commit,
    restoredMediaCount,
    onCancel: onClose,
    notices: (
      <>
        {notices}
        {omissionsNotice}
      </>
    ),
  };
  switch (content.packageType) {
    case 'lessons':
      return <LessonsPreview content={content} {...previewProps} />;
    case 'results':
      return <ResultsPreview content={content} {...previewProps} />;
    case 'backup':
      return <BackupPreview content={content} {...previewProps} />;
  }
}
