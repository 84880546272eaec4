import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { formatStudentName } from '@/components/students/formatStudentName';
import { useSortedStudents } from '@/components/students/useSortedStudents';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { updateSession } from '@/store/resultThunks';

import { SessionNoteDialog } from './SessionNoteDialog';

/** What an author can change about a session: its student, its note and whether it counts. */
export function SessionOptions({ summary }: { summary: SessionSummary }): ReactNode {
  const { t } = useTranslation();
  const students = useSortedStudents();
  const { runWrite, errorMessage } = useWriteAction();
  const [openDialog, setOpenDialog] = useState<'student' | 'note'>();
  const closeDialog = (): void => setOpenDialog(undefined);

  function reassignSession(studentId: string | undefined): void {
    const student = students.find(({ id }) => id === studentId);
    if (student) runWrite(updateSession(summary.id, { studentId, studentName: student.name }));
  }

  const studentRow = {
    title: t('results.student'),
    description: formatStudentName(summary.studentName, t),
  };
  const canReassign = students.some(({ id }) => id !== summary.studentId);
  return (
    <>
      <RowGroup>
        {canReassign ? (
          <ListRow {...studentRow} hasChevron onPress={() => setOpenDialog('student')} />
        ) : (
          <RowContent {...studentRow} />
        )}
        <ListRow
          title={t(summary.note ? 'results.session.note' : 'results.session.addNote')}
          description={summary.note}
          hasChevron
          onPress={() => setOpenDialog('note')}
        />
        <SwitchRow
          title={t('results.session.exclude')}
          description={t('results.session.excludeDescription')}
          value={summary.isExcludedFromProgress ?? false}
          onChange={(isExcludedFromProgress) =>
            runWrite(updateSession(summary.id, { isExcludedFromProgress }))
          }
        />
      </RowGroup>
      <FieldError message={errorMessage} />
      {openDialog === 'student' && (
        <OptionSheet
          label={t('results.session.reassign')}
          options={students.map(({ id, name }) => ({
            value: id,
            label: formatStudentName(name, t),
          }))}
          value={summary.studentId}
          onChange={reassignSession}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'note' && <SessionNoteDialog summary={summary} onClose={closeDialog} />}
    </>
  );
}
