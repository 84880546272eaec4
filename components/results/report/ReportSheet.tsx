import PencilLine from 'lucide-react-native/icons/pencil-line';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatStudentName } from '@/components/students/formatStudentName';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getMasteryGoal } from '@/lib/results/masteryGoal';
import type { CsvType } from '@/lib/results/resultsCsv';
import { filterByPeriod, type Period } from '@/lib/results/sessionFilter';

import { PeriodControl } from '../progress/PeriodControl';
import { ResultFilters } from '../ResultFilters';
import type { FilteredResults } from '../useFilteredResults';
import { CsvSheet } from './CsvSheet';
import { PrintReportRow } from './PrintReportRow';

const CSV_TYPES: CsvType[] = ['sessions', 'attempts'];

export interface ReportSheetProps {
  results: FilteredResults;
  period: Period;
  todayMs: number;
  onChangePeriod: (period: Period) => void;
  onClose: () => void;
}

export function ReportSheet({
  results,
  period,
  todayMs,
  onChangePeriod,
  onClose,
}: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const [csvType, setCsvType] = useState<CsvType>();
  const [hasNotes, setHasNotes] = useState(false);
  const { studentGroup, summaries } = results;
  const periodSummaries = filterByPeriod(summaries, period, todayMs);
  const request = studentGroup && {
    studentName: formatStudentName(studentGroup.name, t),
    goal: getMasteryGoal(studentGroup.student),
    summaries,
    periodSummaries,
    hasNotes,
  };

  if (csvType) {
    return (
      <CsvSheet
        type={csvType}
        studentName={request?.studentName}
        summaries={periodSummaries}
        onClose={() => setCsvType(undefined)}
      />
    );
  }
  return (
    <Sheet
      title={t('progress.report.title')}
      onClose={onClose}
      footer={<Button label={t('common.close')} variant="plain" onPress={onClose} />}
    >
      <ResultFilters results={results} />
      <PeriodControl period={period} onChange={onChangePeriod} />
      <Section title={t('progress.report.sessionCount', { count: periodSummaries.length })}>
        <RowGroup>
          <PrintReportRow request={request} />
          {request && periodSummaries.some(({ note }) => note) && (
            <SwitchRow
              icon={PencilLine}
              title={t('share.results.includeNotes')}
              description={t('progress.report.notesDescription')}
              value={hasNotes}
              onChange={setHasNotes}
            />
          )}
          {CSV_TYPES.map((type) => (
            <ListRow
              key={type}
              icon={Table}
              title={t(`progress.csv.${type}.title`)}
              description={t(`progress.csv.${type}.description`)}
              hasChevron
              isDisabled={periodSummaries.length === 0}
              onPress={() => setCsvType(type)}
            />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
