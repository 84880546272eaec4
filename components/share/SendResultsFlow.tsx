import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinGate } from '@/components/pin/PinGate';
import { StudentNameGate } from '@/components/students/StudentNameGate';
import { useAppSelector } from '@/hooks/useAppStore';
import { buildResultsExport } from '@/lib/packages/exportContent';
import { selectActiveStudent, selectSessionSummaries, selectStudents } from '@/store/selectors';

import { ExportSheet } from './ExportSheet';
import { NoResultsDialog } from './NoResultsDialog';
import { SummariesGate } from './SummariesGate';

/** Exports all sessions of the active student and nobody else's, without the author's notes. */
export function SendResultsFlow({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <SummariesGate onCancel={onClose}>
      <ActiveStudentExport onClose={onClose} />
    </SummariesGate>
  );
}

function ActiveStudentExport({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const students = useAppSelector(selectStudents);
  const student = useAppSelector(selectActiveStudent);
  const summaries = useAppSelector(selectSessionSummaries);
  const ownSummaries = useMemo(
    () => summaries.filter(({ studentId }) => student && studentId === student.id),
    [student, summaries],
  );
  const content = useMemo(
    () => buildResultsExport(ownSummaries, students, { hasNotes: false }),
    [ownSummaries, students],
  );

  if (content.sessions.length === 0) return <NoResultsDialog onClose={onClose} />;
  const nameGate = (
    <StudentNameGate onCancel={onClose}>
      <ExportSheet
        title={t('share.results.sendTitle', { name: content.studentName })}
        content={content}
        onClose={onClose}
      />
    </StudentNameGate>
  );
  const hasImportedResults = ownSummaries.some(({ source }) => source === 'imported');
  const isSharedDevice = students.length > 1 || student?.isImported || hasImportedResults;
  return isSharedDevice ? <PinGate onCancel={onClose}>{nameGate}</PinGate> : nameGate;
}
