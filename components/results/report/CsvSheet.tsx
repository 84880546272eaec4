import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportActions } from '@/components/share/ExportActions';
import type { ExportRunner } from '@/components/share/useExportTask';
import { RowContent } from '@/components/ui/RowContent';
import { Sheet } from '@/components/ui/Sheet';
import { Surface } from '@/components/ui/Surface';
import { useAppDispatch } from '@/hooks/useAppStore';
import { joinDetails } from '@/lib/results/joinDetails';
import type { CsvType } from '@/lib/results/resultsCsv';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { exportCsv } from '@/store/exportCsv';

interface CsvSheetProps {
  type: CsvType;
  /** Absent for a file of all students. */
  studentName: string | undefined;
  summaries: SessionSummary[];
  onClose: () => void;
}

export function CsvSheet({ type, studentName, summaries, onClose }: CsvSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = studentName ?? t('results.allStudents');

  const runExport: ExportRunner = async (destination, reportProgress) => {
    const subject = t(`progress.csv.${type}.fileSubject`, { name });
    const { unreadableCount: count, ...delivery } = await dispatch(
      exportCsv(summaries, { type, subject, destination, reportProgress }, t),
    );
    return {
      ...delivery,
      omissions: count > 0 ? [t('results.unreadableSessions', { count })] : [],
    };
  };

  return (
    <Sheet
      title={t(`progress.csv.${type}.title`)}
      onClose={onClose}
      footer={<ExportActions runExport={runExport} onClose={onClose} />}
    >
      <Surface>
        <RowContent
          title={joinDetails(name, t('progress.report.sessionCount', { count: summaries.length }))}
          description={t(`progress.csv.${type}.description`)}
        />
      </Surface>
    </Sheet>
  );
}
