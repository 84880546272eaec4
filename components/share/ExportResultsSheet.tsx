import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatStudentName } from '@/components/students/formatStudentName';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppSelector } from '@/hooks/useAppStore';
import { buildResultsExport } from '@/lib/packages/exportContent';
import { filterSessions } from '@/lib/results/sessionFilter';
import { groupByStudent } from '@/lib/results/sessionGroups';
import { sortByName } from '@/lib/students/sortByName';
import { selectSessionSummaries, selectStudents } from '@/store/selectors';

import { ExportSheet } from './ExportSheet';
import { NoResultsDialog } from './NoResultsDialog';

/** Must be inside a `SummariesGate`. */
export function ExportResultsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, i18n } = useTranslation();
  const students = useAppSelector(selectStudents);
  const summaries = useAppSelector(selectSessionSummaries);
  const [studentKey, setStudentKey] = useState<string>();
  const [hasNotes, setHasNotes] = useState(false);

  const content = useMemo(() => {
    const selectedSummaries = filterSessions(summaries, { studentKey });
    return buildResultsExport(selectedSummaries, students, { hasNotes });
  }, [hasNotes, studentKey, students, summaries]);
  const studentOptions = sortByName(groupByStudent(summaries, students), i18n.language).map(
    ({ key, name }) => ({ value: key, label: formatStudentName(name, t) }),
  );

  if (summaries.length === 0) return <NoResultsDialog onClose={onClose} />;
  return (
    <ExportSheet
      title={t('share.results.title')}
      content={content}
      selectionKey={`${studentKey} ${hasNotes}`}
      onClose={onClose}
    >
      {studentOptions.length > 1 && (
        <RadioGroup
          label={t('share.results.choose')}
          options={[{ value: undefined, label: t('share.results.allStudents') }, ...studentOptions]}
          value={studentKey}
          onChange={setStudentKey}
        />
      )}
      {summaries.some((summary) => summary.note) && (
        <RowGroup>
          <SwitchRow
            title={t('share.results.includeNotes')}
            value={hasNotes}
            onChange={setHasNotes}
          />
        </RowGroup>
      )}
    </ExportSheet>
  );
}
